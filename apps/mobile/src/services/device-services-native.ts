import { Platform, Share } from 'react-native';

import { playHaptic } from '@/components/haptics';

import { nativeControls } from './device-controls-native';
import { createHealthConnect } from './device-health-connect';
import { healthKit } from './device-healthkit';
import { nativeSensors } from './device-sensors-native';
import type { DeviceServices } from './device-services';

export function createNativeDeviceServices(): DeviceServices {
  return {
    sensors: nativeSensors,
    health: Platform.OS === 'ios' ? healthKit : createHealthConnect(),
    nativeControls,
    // expo-sharing shares only files.
    shareText: async (message) => void (await Share.share({ message })),
    playHaptic,
  };
}
