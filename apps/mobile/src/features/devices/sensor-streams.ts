import { SENSOR_CHANNEL_PREFIX, type SensorName } from '@twosharp/protocol/devices';
import { AppState } from 'react-native';

import type { Services } from '@/services/services';

const INTERVAL_RANGE_MS = { min: 16, max: 60_000 };

/** A reading that is not acknowledged within this time counts as lost, so that the stream cannot stall. */
const ACKNOWLEDGEMENT_TIMEOUT_MS = 5000;

interface Stream {
  sensor: SensorName;
  intervalMs: number;
  /** When the reading that the program has not yet acknowledged was sent. */
  sendTime: number;
  /** Absent while the app is in the background. */
  unsubscribe?: () => void;
}

/** The sensors that one run has started. Readings are dropped, never queued, while the program is busy. */
export class SensorStreams {
  private readonly streams = new Map<string, Stream>();
  private appStateSubscription?: { remove: () => void };

  constructor(private readonly services: Pick<Services, 'engine' | 'sensors'>) {}

  start(sensor: SensorName, requestedIntervalMs: number): void {
    this.stop(sensor);
    const intervalMs = Math.round(
      Math.min(INTERVAL_RANGE_MS.max, Math.max(INTERVAL_RANGE_MS.min, requestedIntervalMs)),
    );
    this.streams.set(SENSOR_CHANNEL_PREFIX + sensor, { sensor, intervalMs, sendTime: -Infinity });
    this.appStateSubscription ??= AppState.addEventListener('change', (state) =>
      this.setActive(state !== 'background'),
    );
    this.setActive(AppState.currentState !== 'background');
  }

  stop(sensor: SensorName): void {
    this.streams.get(SENSOR_CHANNEL_PREFIX + sensor)?.unsubscribe?.();
    this.streams.delete(SENSOR_CHANNEL_PREFIX + sensor);
  }

  stopAll(): void {
    this.setActive(false);
    this.streams.clear();
    this.appStateSubscription?.remove();
    this.appStateSubscription = undefined;
  }

  acknowledgeReading(channel: string): void {
    const stream = this.streams.get(channel);
    if (stream) stream.sendTime = -Infinity;
  }

  private setActive(isActive: boolean): void {
    for (const [channel, stream] of this.streams) {
      if (isActive) {
        stream.unsubscribe ??= this.services.sensors.subscribe(
          stream.sensor,
          stream.intervalMs,
          (reading) => {
            if (Date.now() - stream.sendTime < ACKNOWLEDGEMENT_TIMEOUT_MS) return;
            stream.sendTime = Date.now();
            const payload = reading
              .flatMap(({ x, y, z }) => [x, y, z].map((value) => value.toFixed(4)))
              .join(' ');
            this.services.engine.send({ type: 'programEvent', channel, payload });
          },
        );
      } else {
        stream.unsubscribe?.();
        stream.unsubscribe = undefined;
      }
    }
  }
}
