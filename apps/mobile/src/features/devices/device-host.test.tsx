import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { ANSWER_DELAY_MS } from '@/features/permissions/permission-card';
import { PermissionSettings } from '@/features/permissions/permission-settings';
import { getPermissionsStore } from '@/features/permissions/permissions-store';
import { getProgramViewStore } from '@/features/program-view/program-view-store';
import { getProjectsStore } from '@/features/projects/projects-store';
import { getConsoleStore } from '@/features/run/console/console-store';
import { getRunStore } from '@/features/run/run-store';
import type { Vector } from '@/services/device-services';
import type { Services } from '@/services/services';

import { createFakeHealth } from '../../../dev/device-health';
import { createFakeEngine } from '../../../dev/fake-engine';
import { createTestServices } from '../../../test/create-test-services';
import { renderWithServices } from '../../../test/render-with-services';
import { DeviceHost } from './device-host';

const READ_STEPS = { method: 'readHealth', metric: 'steps', startMs: 0, endMs: Date.now() };
const START_SENSOR = { method: 'startSensor', sensor: 'accelerometer', intervalMs: 1 };
const SHARE_TEXT = { method: 'shareText', text: 'Hello' };

const advanceTime = (milliseconds = 100) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

async function startProgram(overrides: Partial<Services> = {}) {
  const engine = createFakeEngine('silent');
  const sensorListeners = new Set<(reading: Vector[]) => void>();
  const services = createTestServices({
    engine,
    shareText: jest.fn(async () => {}),
    sensors: {
      isAvailable: async (sensor) => sensor !== 'gyroscope',
      subscribe(_sensor, _intervalMs, listener) {
        sensorListeners.add(listener);
        return () => sensorListeners.delete(listener);
      },
    },
    ...overrides,
  });
  const project = await getProjectsStore(services).getState().createProject('Walk', 'csharp', 'script');
  getRunStore(services).setState({ projectId: project.id });
  renderWithServices(
    <>
      <DeviceHost />
      <PermissionSettings />
    </>,
    services,
  );

  const program = {
    engine,
    services,
    sensorListeners,
    projectId: project.id,
    restart: () => act(() => engine.emit({ type: 'runState', state: 'running', error: null })),
    async call(request: object, callId = 'call') {
      engine.emit({ type: 'programMessage', channel: 'devices', payload: JSON.stringify(request), callId });
      await advanceTime();
    },
    async answerPrompt(label: string) {
      await advanceTime(ANSWER_DELAY_MS);
      fireEvent.press(screen.getByText(label));
      await advanceTime();
    },
    getPayloads: (channel = 'devices') =>
      engine.requests.flatMap((request) =>
        request.type === 'programEvent' && request.channel === channel ? request.payload : [],
      ),
    getConsoleText: () => JSON.stringify(getConsoleStore(services).getState().lines),
  };
  program.restart();
  return program;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the permission prompt', () => {
  test('ignores an answer during its first 400 ms', async () => {
    const program = await startProgram();
    await program.call(READ_STEPS);
    fireEvent.press(screen.getByText('Allow'));
    await advanceTime();
    expect(screen.getByText('“Walk” wants to read your health data')).toBeTruthy();
    expect(program.getPayloads()).toEqual([]);
  });

  test('opens once across reruns, and answers only the current run', async () => {
    const program = await startProgram();
    await program.call(READ_STEPS, 'old');
    program.restart();
    await program.call(READ_STEPS, 'new');
    await program.answerPrompt('Don’t allow');
    expect(program.engine.requests).toMatchObject([
      { callId: 'new', payload: expect.stringMatching(/^denied /) },
    ]);

    program.restart();
    await program.call(READ_STEPS);
    expect(screen.queryByTestId('permission-card')).toBeNull();
    expect(program.getConsoleText()).toContain('Permission denied');
  });

  test('is remembered after a relaunch, for its project only', async () => {
    const program = await startProgram();
    await program.call(READ_STEPS);
    await program.answerPrompt('Allow');
    const store = getPermissionsStore(createTestServices({ fileStore: program.services.fileStore }));
    expect(await store.getState().requestPermission(program.projectId, 'health')).toBe(true);

    void store.getState().requestPermission('other', 'health');
    await advanceTime();
    expect(store.getState().requests).toEqual([{ projectId: 'other', permission: 'health' }]);
  });

  test('closes without a decision when the project closes', async () => {
    const program = await startProgram();
    await program.call(READ_STEPS);
    act(() => getRunStore(program.services).setState({ projectId: null }));
    expect(screen.queryByTestId('permission-card')).toBeNull();
    expect(getPermissionsStore(program.services).getState().decisions).toEqual([]);
  });
});

describe('health', () => {
  test('marks the run when it reads data', async () => {
    const program = await startProgram();
    await program.call(READ_STEPS);
    await program.answerPrompt('Allow');
    expect(program.getPayloads()).toEqual([expect.stringMatching(/^ok [1-9]\d+$/)]);
    expect(getRunStore(program.services).getState().hasReadHealthData).toBe(true);
  });

  test.each([
    ['denied', /^denied /, 'Allow it in the system settings'],
    ['hidden', /^ok 0$/, 'access may be off in the Health app'],
  ] as const)('points to the system settings when the system’s answer is %s', async (mode, reply, notice) => {
    const program = await startProgram({ health: createFakeHealth(mode) });
    await program.call(READ_STEPS);
    await program.answerPrompt('Allow');
    expect(program.getPayloads()).toEqual([expect.stringMatching(reply)]);
    expect(program.getConsoleText()).toContain(notice);
  });
});

describe('a sensor', () => {
  async function startSensor() {
    const program = await startProgram();
    await program.call(START_SENSOR);
    await program.answerPrompt('Allow');
    expect(program.sensorListeners.size).toBe(1);
    return program;
  }

  test('drops readings until the program acknowledges the last one', async () => {
    const program = await startSensor();
    const report = (x: number) =>
      program.sensorListeners.forEach((listener) => listener([{ x, y: 0, z: -1 }]));
    report(0.1);
    report(0.2);
    program.engine.emit({ type: 'programMessage', channel: 'sensor.accelerometer', payload: '' });
    report(0.3);
    expect(program.getPayloads('sensor.accelerometer')).toEqual([
      '0.1000 0.0000 -1.0000',
      '0.3000 0.0000 -1.0000',
    ]);
  });

  test('stops when the program stops', async () => {
    const program = await startSensor();
    act(() => program.engine.emit({ type: 'runState', state: 'crashed', error: 'No luck' }));
    expect(program.sensorListeners.size).toBe(0);
  });

  test('stops when Settings revokes the permission', async () => {
    const program = await startSensor();
    fireEvent(screen.getByLabelText('Motion sensors'), 'valueChange', false);
    await advanceTime();
    expect(program.sensorListeners.size).toBe(0);
  });

  test('rests while the app is in the background', async () => {
    const program = await startSensor();
    const changeAppState = jest.mocked(AppState.addEventListener).mock.lastCall![1] as (
      state: AppStateStatus,
    ) => void;
    changeAppState('background');
    expect(program.sensorListeners.size).toBe(0);
    changeAppState('active');
    expect(program.sensorListeners.size).toBe(1);
  });

  test('that the device lacks is reported without a prompt', async () => {
    const program = await startProgram();
    await program.call({ ...START_SENSOR, sensor: 'gyroscope' });
    expect(program.getPayloads()).toEqual(['unavailable This device has no gyroscope.']);
  });
});

describe('sharing', () => {
  test('offers a console button when no tap asked for it', async () => {
    const program = await startProgram();
    await program.call(SHARE_TEXT);
    await program.answerPrompt('Allow');
    expect(program.services.shareText).not.toHaveBeenCalled();

    getConsoleStore(program.services).getState().action!.onPress();
    expect(program.services.shareText).toHaveBeenCalledWith('Hello');
  });

  test('opens one sheet for one tap', async () => {
    const program = await startProgram();
    getProgramViewStore(program.services).setState({ isLive: true });
    getProgramViewStore(program.services).getState().recordUserActivation();
    await program.call(SHARE_TEXT);
    await program.answerPrompt('Allow');
    await program.call(SHARE_TEXT);
    expect(program.services.shareText).toHaveBeenCalledTimes(1);
  });
});

test.each([{ method: 'erase' }, { ...READ_STEPS, endMs: 1e300 }, { method: 'shareImage', picture: 7 }])(
  'fails the malformed request %j without a prompt',
  async (request) => {
    const program = await startProgram();
    await program.call(request);
    expect(program.getPayloads()).toEqual([expect.stringMatching(/^failed /)]);
  },
);
