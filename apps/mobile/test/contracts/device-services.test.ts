import { HAPTIC_KINDS } from '@twosharp/protocol/devices';

import { playedHaptics } from '../native-modules/haptics';
import '../native-modules/healthkit';
import '../native-modules/linking';
import '../native-modules/sensors';
import { sharedTexts } from '../native-modules/system-sheets';

import { createNativeDeviceServices } from '@/services/device-services-native';

import { createDevDeviceServices } from '../../dev/device-services';

const logMessage = jest.spyOn(console, 'info').mockImplementation();
const getLoggedValue = () => logMessage.mock.lastCall[0].split(': ')[1];

describe.each([
  ['the native adapter', createNativeDeviceServices(), () => playedHaptics.at(-1), () => sharedTexts.at(-1)],
  ['the stand-in', createDevDeviceServices(), getLoggedValue, getLoggedValue],
])('%s', (_, { playHaptic, shareText }, getLastHaptic, getLastSharedText) => {
  test.each(HAPTIC_KINDS)('plays the %s haptic', async (kind) => {
    await playHaptic(kind);

    expect(getLastHaptic()).toBe(kind);
  });

  test('shares text, and tells the program nothing about the outcome', async () => {
    expect(await shareText('Score 12')).toBeUndefined();
    expect(getLastSharedText()).toBe('Score 12');
  });
});
