// Follows CoreModule.swift and QuantityTypeModule.swift of @kingstinct/react-native-healthkit.
import { listHealthSamples } from '../../dev/health-samples';
import { healthStore } from './health-store';

const QUANTITY_TYPES = {
  HKQuantityTypeIdentifierStepCount: { metric: 'steps', unit: 'count' },
  HKQuantityTypeIdentifierDistanceWalkingRunning: { metric: 'distance', unit: 'm' },
  HKQuantityTypeIdentifierHeartRate: { metric: 'heartRate', unit: 'count/min' },
};

function querySamples(identifier: string, { unit, filter: { date } }) {
  const type = QUANTITY_TYPES[identifier];
  if (unit !== type.unit) throw new Error(`Unit ${unit} is incompatible with ${identifier}`);
  if (!healthStore.answers.has(identifier)) throw new Error('Authorization not determined');
  if (!healthStore.answers.get(identifier)) return [];
  // Without this option, a sample that starts earlier and overlaps the range matches too.
  const startMs = date.startDate.getTime() - (date.strictStartDate ? 0 : 5 * 60_000);
  return listHealthSamples(startMs, date.endDate.getTime()).map((sample) => ({
    startDate: new Date(sample.timeMs),
    quantity: sample[type.metric],
  }));
}

const mockFunctions = {
  isHealthDataAvailableAsync: async () => healthStore.isAvailable,
  async requestAuthorization({ toRead }) {
    if (!healthStore.isAvailable) throw new Error('Health data is unavailable on this device');
    const newTypes = toRead.filter((type) => !healthStore.answers.has(type));
    const isAllowed = newTypes.length > 0 && healthStore.showPrompt();
    newTypes.forEach((type) => healthStore.answers.set(type, isAllowed));
    return true;
  },
  async queryStatisticsForQuantity(identifier, statistics, options) {
    const samples = querySamples(identifier, options);
    if (samples.length === 0 || !statistics.includes('cumulativeSum')) return { sources: [] };
    return { sumQuantity: { quantity: samples.reduce((total, { quantity }) => total + quantity, 0) } };
  },
  async queryQuantitySamples(identifier, options) {
    const samples = querySamples(identifier, options);
    return (options.ascending ? samples : samples.reverse()).slice(
      0,
      options.limit > 0 ? options.limit : undefined,
    );
  },
};

// The library binds every function of every Nitro module when it loads.
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: () => new Proxy({}, { get: (_, name) => mockFunctions[name] ?? jest.fn() }),
  },
}));
