import type { HapticKind } from '@twosharp/protocol/devices';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import { useEffect } from 'react';

const hapticPlayers: Record<HapticKind, () => Promise<void>> = {
  selection: selectionAsync,
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  medium: () => impactAsync(ImpactFeedbackStyle.Medium),
  heavy: () => impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

// The app's own haptics are decoration, so a device that cannot play them is not an error.
const ignoreFailure = (): void => undefined;

export function playHaptic(kind: HapticKind): Promise<void> {
  return hapticPlayers[kind]();
}

export function playSelectionHaptic(): void {
  playHaptic('selection').catch(ignoreFailure);
}

export function playImpactHaptic(): void {
  playHaptic('medium').catch(ignoreFailure);
}

/** Plays a haptic when `type` appears or changes. */
export function useNotificationHaptic(type: 'success' | 'warning' | 'error' | null): void {
  useEffect(() => {
    if (type) playHaptic(type).catch(ignoreFailure);
  }, [type]);
}
