import {
  isHealthDataAvailableAsync,
  queryQuantitySamples,
  queryStatisticsForQuantity,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import { type Health, MAX_HEART_RATE_SAMPLE_COUNT, type TimeRange } from './device-services';

const quantityTypes = {
  steps: 'HKQuantityTypeIdentifierStepCount',
  distance: 'HKQuantityTypeIdentifierDistanceWalkingRunning',
  heartRate: 'HKQuantityTypeIdentifierHeartRate',
} as const;

function createFilter({ start, end }: TimeRange) {
  // Without `strictStartDate`, a sample that spans midnight would match both days.
  return { date: { startDate: start, endDate: end, strictStartDate: true } };
}

export const healthKit: Health = {
  isAvailable: () => isHealthDataAvailableAsync(),
  // HealthKit shows its sheet only for types that the user has not yet been asked about.
  requestAccess: () => requestAuthorization({ toRead: Object.values(quantityTypes) }),
  async readTotal(metric, range) {
    // A statistics query counts a walk once even if both a watch and the phone recorded it.
    const { sumQuantity } = await queryStatisticsForQuantity(quantityTypes[metric], ['cumulativeSum'], {
      filter: createFilter(range),
      unit: metric === 'steps' ? 'count' : 'm',
    });
    return sumQuantity?.quantity ?? 0;
  },
  async readHeartRate(range) {
    const samples = await queryQuantitySamples(quantityTypes.heartRate, {
      filter: createFilter(range),
      unit: 'count/min',
      ascending: false,
      limit: MAX_HEART_RATE_SAMPLE_COUNT,
    });
    return samples
      .map((sample) => ({ timeMs: sample.startDate.getTime(), beatsPerMinute: sample.quantity }))
      .reverse();
  },
  // The app's page in Settings has no switches for health data. They are in the Health app, under Sharing.
  openSettings: () => void Linking.openURL('x-apple-health://').catch(() => Linking.openSettings()),
};
