import type { z } from 'zod';

import type { DeviceServices } from '@/services/device-services';

import { browserControls } from './device-controls';
import { createFakeHealth, fakeHealthModeSchema } from './device-health';
import { createSimulatedSensors } from './device-sensors';

/** Returns the mode that `?health=` selects in the browser preview. */
function getHealthMode(): z.infer<typeof fakeHealthModeSchema> {
  const query = new URLSearchParams(typeof location === 'undefined' ? '' : location.search);
  return fakeHealthModeSchema.catch('granted').parse(query.get('health'));
}

export function createDevDeviceServices(): DeviceServices {
  return {
    sensors: createSimulatedSensors(),
    health: createFakeHealth(getHealthMode()),
    nativeControls: browserControls,
    shareText: (text) => Promise.resolve(console.info(`Shared text: ${text}`)),
    playHaptic: (kind) => Promise.resolve(console.info(`Haptic: ${kind}`)),
  };
}
