import type { DeviceServices } from '@/services/device-services';

export function createDevDeviceServices(): DeviceServices {
  return {};
}
