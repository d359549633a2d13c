import type { DeviceServices } from '@/services/device-services';

import { browserControls } from './device-controls';
import { createFakeHealth, fakeHealthModeSchema } from './device-health';
import { createSimulatedSensors } from './device-sensors';

export function createDevDeviceServices(): DeviceServices {
  const query = new URLSearchParams(typeof location === 'undefined' ? '' : location.search);
  return {
    sensors: createSimulatedSensors({ hasGyroscope: query.get('gyroscope') !== 'none' }),
    health: createFakeHealth(fakeHealthModeSchema.catch('granted').parse(query.get('health'))),
    nativeControls: browserControls,
    shareText: (text) => Promise.resolve(console.info(`Shared text: ${text}`)),
    playHaptic: (kind) => Promise.resolve(console.info(`Haptic: ${kind}`)),
  };
}
