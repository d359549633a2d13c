import { renderHook } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { useNotificationHaptic } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(() => Promise.reject(new Error('No haptic engine'))),
}));

test('an outcome plays one haptic, however often it renders', () => {
  const { rerender } = renderHook(useNotificationHaptic, { initialProps: null });
  for (const type of ['error', 'error', null, 'success']) rerender(type);
  expect(jest.mocked(notificationAsync).mock.calls).toEqual([['error'], ['success']]);
});
