import { device } from '../native-modules/sensors';

import { nativeSensors } from '@/services/device-sensors-native';
import type { Sensors } from '@/services/device-services';

import { createSimulatedSensors } from '../../dev/device-sensors';

jest.useFakeTimers();

function createNativeSensors(options: { hasGyroscope: boolean }): Sensors {
  Object.assign(device, options);
  return nativeSensors;
}

/** Returns the readings of one second, each as a flat list of numbers. */
async function recordReadings(sensors: Sensors, sensor, intervalMs = 20): Promise<number[][]> {
  const readings: number[][] = [];
  const unsubscribe = sensors.subscribe(sensor, intervalMs, (reading) =>
    // Adding 0 turns -0 into 0.
    readings.push(reading.flatMap(({ x, y, z }) => [x, y, z].map((value) => Number(value.toFixed(6)) + 0))),
  );
  await jest.advanceTimersByTimeAsync(1000);
  unsubscribe();
  return readings;
}

describe.each([
  ['the native adapter', createNativeSensors],
  ['the stand-in', createSimulatedSensors],
])('%s', (_, createSensors) => {
  test.each([
    ['accelerometer', [0, 0, -1]],
    ['gyroscope', [0, 0, 0]],
    ['magnetometer', [0, 20, -44]],
    ['motion', [0, 0, -1, 0, 0, 0]],
  ])('reads the %s of a device that lies flat and points north', async (sensor, expectedReading) => {
    const [firstReading] = await recordReadings(createSensors({ hasGyroscope: true }), sensor);

    expect(firstReading).toEqual(expectedReading);
  });

  test('reports at the requested interval', async () => {
    expect(await recordReadings(createSensors({ hasGyroscope: true }), 'accelerometer', 300)).toHaveLength(3);
  });

  test('has no motion or gyroscope readings on a device without a gyroscope', async () => {
    const sensors = createSensors({ hasGyroscope: false });

    for (const sensor of ['accelerometer', 'gyroscope', 'motion'] as const) {
      const isExpected = sensor === 'accelerometer';
      expect(await sensors.isAvailable(sensor)).toBe(isExpected);
      expect((await recordReadings(sensors, sensor)).length > 0).toBe(isExpected);
    }
  });

  test('stops one sensor and leaves another running', async () => {
    const sensors = createSensors({ hasGyroscope: true });
    const listener = jest.fn();
    const unsubscribe = sensors.subscribe('motion', 20, listener);
    const readings = recordReadings(sensors, 'accelerometer');

    unsubscribe();

    expect(await readings).not.toEqual([]);
    expect(listener).not.toHaveBeenCalled();
  });

  test('leaves nothing running after the last sensor stops', async () => {
    await recordReadings(createSensors({ hasGyroscope: true }), 'gyroscope');

    expect(jest.getTimerCount()).toBe(0);
  });
});

test.each([
  [90, { x: -1, y: 0, z: 0 }],
  [-90, { x: 1, y: 0, z: 0 }],
  [180, { x: 0, y: 1, z: 0 }],
])(
  'the native adapter gives even its first reading in the axes of a screen turned by %i degrees',
  async (rotationDegrees, gravity) => {
    Object.assign(device, { rotationDegrees, gravity });

    const [firstReading] = await recordReadings(nativeSensors, 'accelerometer');

    expect(firstReading).toEqual([0, -1, 0]);
  },
);
