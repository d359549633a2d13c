import type { HealthMetric } from '@twosharp/protocol/devices';
import { addEventListener } from 'expo-linking';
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

/** `modules/launch-intents` opens this URL for the privacy policy link in the system's prompt. */
const PRIVACY_URL = 'twosharp://privacy';

/** Watches write heart rate as series of a minute to a day. */
const MAX_SERIES_DURATION_MS = 24 * 60 * 60 * 1000;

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
  // The filter matches a series by its start, which may precede the range.
  const seriesRange = { ...range, start: new Date(range.start.getTime() - MAX_SERIES_DURATION_MS) };
  let pageToken: string | undefined;
  do {
    const page = await readRecords('HeartRate', {
      timeRangeFilter: createFilter(seriesRange),
      ascendingOrder: false,
      pageToken,
    });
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
  // The link brings the app's activity forward, which closes the prompt above it without an answer.
  addEventListener('url', ({ url }) => {
    if (url === PRIVACY_URL) systemPrompt = undefined;
  });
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
