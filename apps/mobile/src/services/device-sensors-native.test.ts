import type { Vector } from './device-services';

function createSensorModule() {
  const listeners = new Set<(measurement: object) => void>();
  return {
    Gravity: 10,
    setUpdateInterval: jest.fn(),
    hasListeners: () => listeners.size > 0,
    addListener(listener: (measurement: object) => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emit: (measurement: object) => listeners.forEach((listener) => listener(measurement)),
  };
}

/** Loads the service for one platform, with an iOS interface orientation. Readings are as the native sources compute them. */
async function subscribeOn(platform: string, sensor: string, orientation = 'PORTRAIT_UP') {
  const modules = { Accelerometer: createSensorModule(), DeviceMotion: createSensorModule() };
  const Orientation: Record<string, number> = {
    UNKNOWN: 0,
    PORTRAIT_UP: 1,
    PORTRAIT_DOWN: 2,
    LANDSCAPE_LEFT: 3,
    LANDSCAPE_RIGHT: 4,
  };
  jest.resetModules();
  jest.doMock('react-native', () => ({ Platform: { OS: platform } }));
  jest.doMock('expo-sensors', () => modules);
  jest.doMock('expo-screen-orientation', () => ({
    Orientation,
    getOrientationAsync: async () => Orientation[orientation],
    addOrientationChangeListener: () => ({ remove() {} }),
  }));
  const readings: number[][] = [];
  const { nativeSensors } = jest.requireActual('./device-sensors-native');
  const unsubscribe = nativeSensors.subscribe(sensor, 33, (reading: Vector[]) =>
    // Adding 0 turns -0 into 0.
    readings.push(reading.flatMap(({ x, y, z }) => [x + 0, y + 0, z + 0])),
  );
  await Promise.resolve();
  return { ...modules, readings, unsubscribe };
}

test.each([
  ['ios', -1],
  ['android', 1],
])('a flat device reads (0, 0, -1) on %s', async (platform, z) => {
  const { Accelerometer, readings } = await subscribeOn(platform, 'accelerometer');
  Accelerometer.emit({ x: 0, y: 0, z });
  expect(readings).toEqual([[0, 0, -1]]);
});

test('an upright landscape screen reads (0, -1, 0) on iOS', async () => {
  const { Accelerometer, readings } = await subscribeOn('ios', 'accelerometer', 'LANDSCAPE_RIGHT');
  Accelerometer.emit({ x: -1, y: 0, z: 0 });
  expect(readings).toEqual([[0, -1, 0]]);
});

test('an upright landscape screen reads (0, -1, 0) on Android', async () => {
  const { Accelerometer, DeviceMotion, readings } = await subscribeOn('android', 'accelerometer');
  DeviceMotion.emit({ orientation: 90 });
  Accelerometer.emit({ x: 1, y: 0, z: 0 });
  expect(readings).toEqual([[0, -1, 0]]);
});

test('motion skips Android’s incomplete first event, and separates gravity', async () => {
  const { DeviceMotion, readings, unsubscribe } = await subscribeOn('android', 'motion');
  DeviceMotion.emit({ orientation: 0 });
  DeviceMotion.emit({
    orientation: 0,
    acceleration: { x: 5, y: 0, z: 0 },
    accelerationIncludingGravity: { x: 5, y: 0, z: -10 },
  });
  unsubscribe();
  expect(readings).toEqual([[0, 0, -1, -0.5, 0, 0]]);
  expect(DeviceMotion.hasListeners()).toBe(false);
});
