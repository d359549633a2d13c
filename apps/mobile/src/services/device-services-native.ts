import type { HapticKind } from '@twosharp/protocol/devices';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import { Platform, Share } from 'react-native';

import { nativeControls } from './device-controls-native';
import { createHealthConnect } from './device-health-connect';
import { healthKit } from './device-healthkit';
import { nativeSensors } from './device-sensors-native';
import type { DeviceServices } from './device-services';

const hapticPlayers: Record<HapticKind, () => Promise<void>> = {
  selection: selectionAsync,
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  medium: () => impactAsync(ImpactFeedbackStyle.Medium),
  heavy: () => impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function createNativeDeviceServices(): DeviceServices {
  return {
    sensors: nativeSensors,
    health: Platform.OS === 'ios' ? healthKit : createHealthConnect(),
    nativeControls,
    // expo-sharing shares only files.
    shareText: async (message) => void (await Share.share({ message })),
    playHaptic: (kind) => hapticPlayers[kind](),
  };
}
