import { useIsFocused } from 'expo-router';
import { BackHandler, Platform } from 'react-native';

import { createTestServices } from '../../test/create-test-services';
import { renderWithServices } from '../../test/render-with-services';
import { PanelSheet } from './panel-sheet';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

test.each([
  { isFocused: true, closeCount: 1 },
  { isFocused: false, closeCount: 0 },
])("Android's back button closes the sheet only on the focused screen: %j", ({ isFocused, closeCount }) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(useIsFocused).mockReturnValue(isFocused);
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  renderWithServices(<PanelSheet label="Watch" testID="sheet" onClose={onClose} />, createTestServices());

  addListener.mock.calls.forEach(([, pressBack]) => pressBack());

  expect(onClose).toHaveBeenCalledTimes(closeCount);
});
