// Follows HapticsModule.swift and HapticsModule.kt, which reject any other name.
import { defineExpoModule } from './registry';

export const playedHaptics: string[] = [];

const createPlayer = (names: string[]) => async (name: string) => {
  if (!names.includes(name)) throw new Error(`'${name}' must be one of ${names.join(', ')}.`);
  playedHaptics.push(name);
};

defineExpoModule('ExpoHaptics', {
  notificationAsync: createPlayer(['success', 'warning', 'error']),
  impactAsync: createPlayer(['light', 'medium', 'heavy', 'soft', 'rigid']),
  async selectionAsync(...extraArguments: unknown[]) {
    if (extraArguments.length > 0) throw new Error('Received arguments, but 0 were expected.');
    playedHaptics.push('selection');
  },
});
