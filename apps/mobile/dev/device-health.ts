import type { HealthMetric } from '@twosharp/protocol/devices';
import { z } from 'zod';

import { type Health, MAX_HEART_RATE_SAMPLE_COUNT, type TimeRange } from '@/services/device-services';

/** `denied` refuses as Health Connect does. `hidden` refuses as HealthKit does: it grants, and finds nothing. */
export const fakeHealthModeSchema = z.enum(['granted', 'denied', 'hidden', 'unavailable']);

const DAY_MS = 24 * 60 * 60 * 1000;
const SAMPLE_INTERVAL_MS = 10 * 60 * 1000;
const STEP_LENGTH_METRES = 0.74;
const STEPS_BY_WEEKDAY = [11_240, 6820, 9150, 7430, 10_380, 5960, 12_710];

function countSteps({ start, end }: TimeRange): number {
  const dayCount = (end.getTime() - start.getTime()) / DAY_MS;
  return Math.round((STEPS_BY_WEEKDAY[start.getDay()] ?? 0) * dayCount);
}

export function createFakeHealth(mode: z.infer<typeof fakeHealthModeSchema>): Health {
  const grantedMetrics = new Set<HealthMetric>();

  function read<Value>(metric: HealthMetric, value: Value, emptyValue: Value): Promise<Value> {
    if (!grantedMetrics.has(metric)) return Promise.reject(new Error(`Access to ${metric} was not granted.`));
    return Promise.resolve(mode === 'hidden' ? emptyValue : value);
  }

  return {
    isAvailable: () => Promise.resolve(mode !== 'unavailable'),
    requestAccess(metric) {
      if (mode === 'granted' || mode === 'hidden') grantedMetrics.add(metric);
      return Promise.resolve(grantedMetrics.has(metric));
    },
    readTotal: (metric, range) =>
      read(metric, countSteps(range) * (metric === 'steps' ? 1 : STEP_LENGTH_METRES), 0),
    readHeartRate({ start, end }) {
      const fullCount = Math.floor((end.getTime() - start.getTime()) / SAMPLE_INTERVAL_MS);
      const count = Math.min(fullCount, MAX_HEART_RATE_SAMPLE_COUNT);
      const samples = Array.from({ length: count }, (_, index) => ({
        timeMs: end.getTime() - (count - index) * SAMPLE_INTERVAL_MS,
        beatsPerMinute: Math.round(72 + 12 * Math.sin(index / 9)),
      }));
      return read('heartRate', samples, []);
    },
    openSettings: () => console.info('Opened the system’s health settings.'),
  };
}
