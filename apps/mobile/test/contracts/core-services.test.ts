import { sendMemoryWarning } from '../native-modules/app-state';
import { clipboard } from '../native-modules/clipboard';
import { isAndroid } from '../native-modules/registry';

import { createNativeCoreServices } from '@/services/core-services-native';

import { createDevCoreServices } from '../../dev/core-services';

jest.mock('react-native-webview', () => ({}));

// jsdom has no clipboard.
Object.assign(navigator, { clipboard: { writeText: async (text: string) => void (clipboard.text = text) } });

describe.each([
  ['the native adapter', createNativeCoreServices(), sendMemoryWarning],
  ['the stand-in', createDevCoreServices(), () => window.dispatchEvent(new Event('memorywarning'))],
])('%s', (_, { copyText, subscribeToMemoryWarnings }, warnOfLowMemory) => {
  test('copies text', async () => {
    clipboard.text = '';

    expect(await copyText('line 1\nline 2')).toBe(true);
    expect(clipboard.text).toBe('line 1\nline 2');
  });

  if (isAndroid) {
    test('leaves the clipboard alone when the text is too long for it', async () => {
      clipboard.text = 'earlier';

      expect(await copyText('x'.repeat(600_000))).toBe(false);
      expect(clipboard.text).toBe('earlier');
    });
  } else {
    test('reports memory warnings until the listener is removed', () => {
      const listener = jest.fn();
      const unsubscribe = subscribeToMemoryWarnings(listener);

      warnOfLowMemory();
      unsubscribe();
      warnOfLowMemory();

      expect(listener).toHaveBeenCalledTimes(1);
    });
  }
});
