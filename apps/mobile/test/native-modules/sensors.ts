// Follows the Swift and Kotlin modules of expo-sensors, for a device at rest.
import { defineExpoModule, isAndroid } from './registry';

const GRAVITY = 9.80665;
const ZERO = { x: 0, y: 0, z: 0 };

/** expo-screen-orientation's `Orientation` for each anticlockwise turn of the device, in degrees. */
const ORIENTATIONS = { 0: 1, 180: 2, [-90]: 3, 90: 4 };
const ORIENTATION_DELAY_MS = 50;

const FLAT_DEVICE = { hasGyroscope: true, gravity: { x: 0, y: 0, z: -1 }, rotationDegrees: 0 };

/** `gravity` points to the ground, in the device's axes and in multiples of g. */
export const device = { ...FLAT_DEVICE };
afterEach(() => void Object.assign(device, FLAT_DEVICE));

const scaleVector = ({ x, y, z }, factor: number) => ({ x: x * factor, y: y * factor, z: z * factor });

function defineSensor(
  name: string,
  eventName: string,
  isAvailable: () => boolean,
  measure: (eventIndex: number) => object,
) {
  const listeners = new Set<(measurement: object) => void>();
  let intervalMs = 100;
  let eventCount = 0;
  let timer: ReturnType<typeof setInterval> | undefined;

  function restartTimer(): void {
    clearInterval(timer);
    if (listeners.size === 0) return void (eventCount = 0);
    timer = setInterval(() => {
      const measurement = measure(eventCount++);
      if (measurement) [...listeners].forEach((listener) => listener(measurement));
    }, intervalMs);
  }

  defineExpoModule(name, {
    Gravity: GRAVITY,
    isAvailableAsync: async () => isAvailable(),
    async setUpdateInterval(newIntervalMs: number) {
      intervalMs = newIntervalMs;
      restartTimer();
    },
    listenerCount: () => listeners.size,
    addListener(listenedName: string, listener: (measurement: object) => void) {
      if (listenedName === eventName) listeners.add(listener);
      restartTimer();
      return { remove: () => listeners.delete(listener) && restartTimer() };
    },
  });
}

function measureMotion(eventIndex: number) {
  const motion = { acceleration: ZERO, accelerationIncludingGravity: scaleVector(device.gravity, GRAVITY) };
  if (!isAndroid) return device.hasGyroscope ? motion : null;
  // Android sends events from a frame callback, with only the fields whose sensors have reported.
  return { orientation: device.rotationDegrees, ...(device.hasGyroscope && eventIndex > 0 && motion) };
}

const hasGyroscope = () => device.hasGyroscope;
defineSensor(
  'ExponentAccelerometer',
  'accelerometerDidUpdate',
  () => true,
  () => scaleVector(device.gravity, isAndroid ? -1 : 1),
);
defineSensor('ExponentGyroscope', 'gyroscopeDidUpdate', hasGyroscope, () => (hasGyroscope() ? ZERO : null));
defineSensor(
  'ExponentMagnetometer',
  'magnetometerDidUpdate',
  () => true,
  () => ({ x: 0, y: 20, z: -44 }),
);
defineSensor('ExponentDeviceMotion', 'deviceMotionDidUpdate', hasGyroscope, measureMotion);

// expo-sensors requires this one on Android when it loads.
defineExpoModule('ExpoLightSensor', {});

defineExpoModule('ExpoScreenOrientation', {
  getOrientationAsync: () =>
    new Promise((resolve) => setTimeout(resolve, ORIENTATION_DELAY_MS, ORIENTATIONS[device.rotationDegrees])),
});
