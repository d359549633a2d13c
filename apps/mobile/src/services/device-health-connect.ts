import type { HealthMetric } from '@twosharp/protocol/devices';
import {
  aggregateRecord,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import {
  type Health,
  type HeartRateSample,
  MAX_HEART_RATE_SAMPLE_COUNT,
  type TimeRange,
} from './device-services';

const recordTypes = { steps: 'Steps', distance: 'Distance', heartRate: 'HeartRate' } as const;

function createFilter({ start, end }: TimeRange) {
  return { operator: 'between', startTime: start.toISOString(), endTime: end.toISOString() } as const;
}

async function hasAccess(metric: HealthMetric): Promise<boolean> {
  const permissions = await getGrantedPermissions();
  return permissions.some(
    ({ accessType, recordType }) => accessType === 'read' && recordType === recordTypes[metric],
  );
}

async function readHeartRate(range: TimeRange): Promise<HeartRateSample[]> {
  const samples: HeartRateSample[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords('HeartRate', {
      timeRangeFilter: createFilter(range),
      ascendingOrder: false,
      pageToken,
    });
    // A record is a series, and may have samples outside the range.
    for (const { time, beatsPerMinute } of page.records.flatMap((record) => record.samples)) {
      const timeMs = Date.parse(time);
      if (timeMs >= range.start.getTime() && timeMs < range.end.getTime())
        samples.push({ timeMs, beatsPerMinute });
    }
    pageToken = page.pageToken;
  } while (pageToken && samples.length < MAX_HEART_RATE_SAMPLE_COUNT);
  return samples.sort((first, second) => first.timeMs - second.timeMs).slice(-MAX_HEART_RATE_SAMPLE_COUNT);
}

export function createHealthConnect(): Health {
  let systemPrompt: Promise<unknown> | undefined;
  return {
    isAvailable: async () => (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE,
    async requestAccess(metric) {
      await initialize();
      if (await hasAccess(metric)) return true;
      systemPrompt ??= requestPermission(
        Object.values(recordTypes).map((recordType) => ({ accessType: 'read', recordType })),
      );
      try {
        await systemPrompt;
      } catch (error) {
        // The user gave no answer, so the next request may ask again.
        systemPrompt = undefined;
        throw error;
      }
      return hasAccess(metric);
    },
    async readTotal(metric, range) {
      const timeRangeFilter = createFilter(range);
      if (metric === 'steps')
        return (await aggregateRecord({ recordType: 'Steps', timeRangeFilter })).COUNT_TOTAL;
      return (await aggregateRecord({ recordType: 'Distance', timeRangeFilter })).DISTANCE.inMeters;
    },
    readHeartRate,
    openSettings: () => openHealthConnectSettings(),
  };
}
