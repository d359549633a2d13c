// Follows HealthConnectManager.kt and the record classes of react-native-health-connect.
import { NativeModules } from 'react-native';

import { listHealthSamples } from '../../dev/health-samples';
import { healthStore } from './health-store';
import { createCodedError } from './registry';

const SERIES_DURATION_MS = 60 * 60_000;
const PAGE_SIZE = 100;

let isInitialized = false;
beforeEach(() => void (isInitialized = false));

function getGrantedPermissions() {
  if (!isInitialized)
    throw createCodedError('CLIENT_NOT_INITIALIZED', 'Health Connect client is not initialized');
  return [...healthStore.answers]
    .filter(([, isAllowed]) => isAllowed)
    .map(([recordType]) => ({ accessType: 'read', recordType }));
}

function parseRequest(recordType: string, { startTime, endTime }): [startMs: number, endMs: number] {
  if (!getGrantedPermissions().some((permission) => permission.recordType === recordType))
    throw createCodedError('PERMISSION_ERROR', `Caller doesn't have permission to read ${recordType}`);
  if (startTime >= endTime)
    throw createCodedError('ARGUMENT_VALIDATION_ERROR', 'end time needs be after start time');
  return [Date.parse(startTime), Date.parse(endTime)];
}

NativeModules.HealthConnect = {
  getSdkStatus: async () => (healthStore.isAvailable ? 3 : 1),
  async initialize() {
    if (!healthStore.isAvailable) throw createCodedError('SERVICE_UNAVAILABLE', 'Service not available');
    return (isInitialized = true);
  },
  getGrantedPermissions: async () => getGrantedPermissions(),
  async requestPermission(permissions) {
    const isAllowed = healthStore.showPrompt();
    permissions.forEach(({ recordType }) => healthStore.answers.set(recordType, isAllowed));
    return getGrantedPermissions();
  },
  async aggregateRecord({ recordType, timeRangeFilter }) {
    const samples = listHealthSamples(...parseRequest(recordType, timeRangeFilter));
    const getTotal = (metric) => samples.reduce((total, sample) => total + sample[metric], 0);
    return recordType === 'Steps'
      ? { COUNT_TOTAL: getTotal('steps') }
      : { DISTANCE: { inMeters: getTotal('distance') } };
  },
  /** Each record is an hour's series, and matches by its start. */
  async readRecords(recordType, { timeRangeFilter, ascendingOrder = true, pageToken }) {
    const records = listHealthSamples(...parseRequest(recordType, timeRangeFilter))
      .filter(({ timeMs }) => timeMs % SERIES_DURATION_MS === 0)
      .map(({ timeMs: startMs }) => ({
        samples: listHealthSamples(startMs, startMs + SERIES_DURATION_MS).map(({ timeMs, heartRate }) => ({
          time: new Date(timeMs).toISOString(),
          beatsPerMinute: heartRate,
        })),
      }));
    if (!ascendingOrder) records.reverse();
    const endIndex = Number(pageToken ?? 0) + PAGE_SIZE;
    return {
      records: records.slice(endIndex - PAGE_SIZE, endIndex),
      pageToken: endIndex < records.length ? String(endIndex) : null,
    };
  },
  openHealthConnectSettings: jest.fn(),
};
