import type { DeviceServices } from './device-services';

export function createNativeDeviceServices(): DeviceServices {
  return {};
}
