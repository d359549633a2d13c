import { Linking, NativeModules } from 'react-native';

import '../native-modules/health-connect';
import { healthStore } from '../native-modules/health-store';
import '../native-modules/healthkit';
import { openUrl } from '../native-modules/linking';
import { isAndroid } from '../native-modules/registry';

import { createHealthConnect } from '@/services/device-health-connect';
import { healthKit } from '@/services/device-healthkit';
import { type Health, MAX_HEART_RATE_SAMPLE_COUNT } from '@/services/device-services';

import { createFakeHealth } from '../../dev/device-health';

type Answer = 'granted' | 'refused' | 'unavailable';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** On the hour, and a Wednesday in nearly every time zone. */
const NOON_MS = Date.UTC(2026, 5, 10, 12);
jest.useFakeTimers({ now: NOON_MS + 2 * DAY_MS });

const createRange = (startOffsetMs: number, endOffsetMs: number) => ({
  start: new Date(NOON_MS + startOffsetMs),
  end: new Date(NOON_MS + endOffsetMs),
});
const HOUR = createRange(0, 60 * MINUTE_MS);

function createNativeHealth(answer: Answer): Health {
  healthStore.isAvailable = answer !== 'unavailable';
  healthStore.showPrompt.mockReturnValue(answer === 'granted');
  return isAndroid ? createHealthConnect() : healthKit;
}

function createStandIn(answer: Answer): Health {
  const refusalMode = isAndroid ? 'denied' : 'hidden';
  return createFakeHealth(answer === 'refused' ? refusalMode : answer);
}

describe.each([
  ['the native adapter', createNativeHealth],
  ['the stand-in', createStandIn],
])('%s', (_, createHealth) => {
  async function createGrantedHealth(): Promise<Health> {
    const health = createHealth('granted');
    for (const metric of ['steps', 'distance', 'heartRate'] as const)
      expect(await health.requestAccess(metric)).toBe(true);
    return health;
  }

  test('refuses access on a device without a health store', async () => {
    const health = createHealth('unavailable');

    expect(await health.isAvailable()).toBe(false);
    await expect(health.requestAccess('steps')).rejects.toThrow(/available/);
  });

  test('refuses a read before access was requested', async () => {
    const health = createHealth('granted');

    expect(await health.isAvailable()).toBe(true);
    await expect(health.readTotal('steps', HOUR)).rejects.toThrow();
    await expect(health.readHeartRate(HOUR)).rejects.toThrow();
  });

  test(
    isAndroid ? 'reports a refusal, and rejects reads' : 'hides a refusal, and finds nothing',
    async () => {
      const health = createHealth('refused');

      expect(await health.requestAccess('steps')).toBe(!isAndroid);
      expect(await health.readTotal('steps', HOUR).catch(() => 'rejected')).toBe(isAndroid ? 'rejected' : 0);
    },
  );

  test('totals steps, and distance in metres', async () => {
    const health = await createGrantedHealth();

    // A Wednesday's hour has 12 samples of 26 steps.
    expect([await health.readTotal('steps', HOUR), await health.readTotal('distance', HOUR)]).toEqual([
      12 * 26,
      12 * 26 * 0.75,
    ]);
  });

  test('counts a sample in only one of two adjacent ranges', async () => {
    const health = await createGrantedHealth();
    const readSteps = (startMs, endMs) => health.readTotal('steps', createRange(startMs, endMs));

    expect((await readSteps(-DAY_MS, 0)) + (await readSteps(0, DAY_MS))).toBe(
      await readSteps(-DAY_MS, DAY_MS),
    );
  });

  test('finds nothing in the future', async () => {
    const health = await createGrantedHealth();
    const range = createRange(3 * DAY_MS, 4 * DAY_MS);

    expect([await health.readTotal('distance', range), await health.readHeartRate(range)]).toEqual([0, []]);
  });

  test('lists the heart rate samples of a short range, oldest first', async () => {
    const samples = await (
      await createGrantedHealth()
    ).readHeartRate(createRange(10 * MINUTE_MS, 25 * MINUTE_MS));

    expect(samples.map(({ timeMs }) => (timeMs - NOON_MS) / MINUTE_MS)).toEqual([10, 15, 20]);
    expect(samples.filter(({ beatsPerMinute }) => beatsPerMinute >= 60 && beatsPerMinute <= 84)).toHaveLength(
      3,
    );
  });

  test('limits a long range to the latest heart rate samples', async () => {
    const samples = await (await createGrantedHealth()).readHeartRate(createRange(-25 * DAY_MS, 0));

    expect(samples).toHaveLength(MAX_HEART_RATE_SAMPLE_COUNT);
    expect(samples.at(-1).timeMs).toBe(NOON_MS - 5 * MINUTE_MS);
  });
});

describe('the native adapter', () => {
  test('prompts once for concurrent and repeated requests', async () => {
    const health = createNativeHealth('refused');

    await Promise.all([health.requestAccess('steps'), health.requestAccess('distance')]);
    await health.requestAccess('heartRate');

    expect(healthStore.showPrompt).toHaveBeenCalledTimes(1);
  });

  test('opens the app that holds the switches for health data', () => {
    jest.mocked(Linking.openURL).mockResolvedValue(true);

    createNativeHealth('refused').openSettings();

    if (isAndroid) expect(NativeModules.HealthConnect.openHealthConnectSettings).toHaveBeenCalled();
    else expect(Linking.openURL).toHaveBeenCalledWith('x-apple-health://');
  });

  if (isAndroid) {
    test('prompts again after the privacy policy link closed the prompt', async () => {
      const health = createNativeHealth('refused');
      await health.requestAccess('steps');
      openUrl('twosharp://privacy');
      healthStore.showPrompt.mockReturnValue(true);

      expect(await health.requestAccess('steps')).toBe(true);
    });
  }
});
