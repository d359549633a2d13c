import type { HapticKind, HealthMetric, SensorName } from '@twosharp/protocol/devices';

import type { NativeControls } from './device-controls';

export interface Vector {
  x: number;
  y: number;
  z: number;
}

export interface Sensors {
  isAvailable(sensor: SensorName): Promise<boolean>;
  /**
   * Reports readings in the axes and units of `Twosharp.Devices.Sensors`: one vector, or gravity and
   * acceleration for `motion`. Returns a function that stops the sensor.
   */
  subscribe(sensor: SensorName, intervalMs: number, listener: (reading: Vector[]) => void): () => void;
}

export const MAX_HEART_RATE_SAMPLE_COUNT = 5000;

export interface HeartRateSample {
  timeMs: number;
  beatsPerMinute: number;
}

export interface TimeRange {
  start: Date;
  end: Date;
}

/** Read-only health data. A read rejects unless `requestAccess` has resolved to true for its metric. */
export interface Health {
  isAvailable(): Promise<boolean>;
  /**
   * Opens the system's prompt if it is needed, at most once per launch. HealthKit hides a refusal: there,
   * this resolves to true and reads find nothing. Rejects unless `isAvailable`.
   */
  requestAccess(metric: HealthMetric): Promise<boolean>;
  /** Resolves to a step count, or to metres. */
  readTotal(metric: 'steps' | 'distance', range: TimeRange): Promise<number>;
  /** Resolves to the latest `MAX_HEART_RATE_SAMPLE_COUNT` samples, oldest first. */
  readHeartRate(range: TimeRange): Promise<HeartRateSample[]>;
  /** Opens the place where the system lets the user change access. */
  openSettings(): void;
}

export interface DeviceServices {
  sensors: Sensors;
  health: Health;
  nativeControls: NativeControls;
  /** Opens the system's share sheet. */
  shareText: (text: string) => Promise<void>;
  playHaptic: (kind: HapticKind) => Promise<void>;
}
