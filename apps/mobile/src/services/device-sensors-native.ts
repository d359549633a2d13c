import type { SensorName } from '@twosharp/protocol/devices';
import { addOrientationChangeListener, getOrientationAsync, Orientation } from 'expo-screen-orientation';
import {
  Accelerometer,
  DeviceMotion,
  type DeviceMotionMeasurement,
  Gyroscope,
  Magnetometer,
} from 'expo-sensors';
import { Platform } from 'react-native';

import { rotateToScreen, scaleVector, subtractVectors } from './device-sensor-axes';
import type { Sensors, Vector } from './device-services';

// These sensors need no system permission. `DeviceMotion.requestPermissionsAsync` asks for fitness tracking,
// which only the pedometer uses.
const sensorModules = {
  accelerometer: Accelerometer,
  gyroscope: Gyroscope,
  magnetometer: Magnetometer,
  motion: DeviceMotion,
};

const ROTATION_INTERVAL_MS = 250;

/** iOS reports acceleration towards the ground, and Android away from it. */
const ACCELERATION_SIGN = Platform.OS === 'android' ? -1 : 1;

/** How far the device is turned anticlockwise, in degrees, in each of iOS's interface orientations. */
const orientationDegrees: Record<Orientation, number> = {
  [Orientation.UNKNOWN]: 0,
  [Orientation.PORTRAIT_UP]: 0,
  [Orientation.LANDSCAPE_RIGHT]: 90,
  [Orientation.PORTRAIT_DOWN]: 180,
  [Orientation.LANDSCAPE_LEFT]: -90,
};

/**
 * Reports the screen's rotation from the sensors' axes. `DeviceMotion` has it on Android, where some tablets'
 * axes are landscape; on iOS it reports the device's posture instead, which ignores the rotation lock.
 */
function subscribeToRotation(listener: (degrees: number) => void): { remove: () => void } {
  if (Platform.OS === 'android') {
    if (!DeviceMotion.hasListeners()) DeviceMotion.setUpdateInterval(ROTATION_INTERVAL_MS);
    return DeviceMotion.addListener(({ orientation }) => listener(orientation));
  }
  void getOrientationAsync().then((orientation) => listener(orientationDegrees[orientation]));
  return addOrientationChangeListener((event) =>
    listener(orientationDegrees[event.orientationInfo.orientation]),
  );
}

function convertMotion({
  acceleration,
  accelerationIncludingGravity,
}: Partial<DeviceMotionMeasurement>): Vector[] | null {
  // Android's first events lack the fields whose sensors have not yet reported.
  if (!acceleration || !accelerationIncludingGravity) return null;
  const gravity = subtractVectors(accelerationIncludingGravity, acceleration);
  return [
    scaleVector(gravity, 1 / DeviceMotion.Gravity),
    scaleVector(acceleration, ACCELERATION_SIGN / DeviceMotion.Gravity),
  ];
}

function addSensorListener(sensor: SensorName, listener: (reading: Vector[] | null) => void) {
  if (sensor === 'motion')
    return DeviceMotion.addListener((measurement) => listener(convertMotion(measurement)));
  const sign = sensor === 'accelerometer' ? ACCELERATION_SIGN : 1;
  return sensorModules[sensor].addListener((measurement) => listener([scaleVector(measurement, sign)]));
}

export const nativeSensors: Sensors = {
  isAvailable: (sensor) => sensorModules[sensor].isAvailableAsync(),
  subscribe(sensor, intervalMs, listener) {
    let rotationDegrees: number | undefined;
    let pendingReading: Vector[] | null = null;

    /** The rotation arrives asynchronously, and a program may calibrate with its first reading. */
    function reportReading(): void {
      const [reading, degrees] = [pendingReading, rotationDegrees];
      if (!reading || degrees === undefined) return;
      pendingReading = null;
      listener(reading.map((vector) => rotateToScreen(vector, degrees)));
    }

    const rotationSubscription = subscribeToRotation((degrees) => {
      rotationDegrees = degrees;
      reportReading();
    });
    sensorModules[sensor].setUpdateInterval(intervalMs);
    const subscription = addSensorListener(sensor, (reading) => {
      pendingReading = reading;
      reportReading();
    });
    return () => {
      pendingReading = null;
      subscription.remove();
      rotationSubscription.remove();
    };
  },
};
