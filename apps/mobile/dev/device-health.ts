import type { HealthMetric } from '@twosharp/protocol/devices';
import { z } from 'zod';

import { type Health, MAX_HEART_RATE_SAMPLE_COUNT, type TimeRange } from '@/services/device-services';

import { type HealthSample, listHealthSamples } from './health-samples';

/** `denied` refuses as Health Connect does. `hidden` refuses as HealthKit does: it grants, and finds nothing. */
export const fakeHealthModeSchema = z.enum(['granted', 'denied', 'hidden', 'unavailable']);

export function createFakeHealth(mode: z.infer<typeof fakeHealthModeSchema>): Health {
  const grantedMetrics = new Set<HealthMetric>();

  function readSamples(metric: HealthMetric, { start, end }: TimeRange): Promise<HealthSample[]> {
    if (!grantedMetrics.has(metric)) return Promise.reject(new Error(`Access to ${metric} was not granted.`));
    return Promise.resolve(mode === 'hidden' ? [] : listHealthSamples(start.getTime(), end.getTime()));
  }

  return {
    isAvailable: () => Promise.resolve(mode !== 'unavailable'),
    requestAccess(metric) {
      if (mode === 'unavailable') return Promise.reject(new Error('Health data is unavailable.'));
      if (mode !== 'denied') grantedMetrics.add(metric);
      return Promise.resolve(grantedMetrics.has(metric));
    },
    readTotal: async (metric, range) =>
      (await readSamples(metric, range)).reduce((total, sample) => total + sample[metric], 0),
    readHeartRate: async (range) =>
      (await readSamples('heartRate', range))
        .slice(-MAX_HEART_RATE_SAMPLE_COUNT)
        .map(({ timeMs, heartRate }) => ({ timeMs, beatsPerMinute: heartRate })),
    openSettings: () => console.info('Opened the system’s health settings.'),
  };
}
