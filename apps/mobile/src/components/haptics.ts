import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

// Haptics are decoration, so a device that cannot play them is not an error.
const ignoreFailure = (): void => undefined;

export function playSelectionHaptic(): void {
  selectionAsync().catch(ignoreFailure);
}

export function playImpactHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Medium).catch(ignoreFailure);
}
