import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import { useEffect } from 'react';

const NOTIFICATION_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

// Haptics are decoration, so a device that cannot play them is not an error.
const ignoreFailure = (): void => undefined;

export function playSelectionHaptic(): void {
  selectionAsync().catch(ignoreFailure);
}

export function playImpactHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Medium).catch(ignoreFailure);
}

/** Plays a haptic when `type` appears or changes. */
export function useNotificationHaptic(type: keyof typeof NOTIFICATION_TYPES | null): void {
  useEffect(() => {
    if (type) notificationAsync(NOTIFICATION_TYPES[type]).catch(ignoreFailure);
  }, [type]);
}
