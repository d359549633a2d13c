import { AppState } from 'react-native';

import { getProjectsStore } from '@/features/projects/projects-store';
import { getWorkspaceStore } from '@/features/projects/workspace-store';
import { getSettingsStore } from '@/features/settings/settings-store';

import { createFakeEngine } from '../../../dev/fake-engine';
import { createTestServices } from '../../../test/create-test-services';
import { getConsoleText } from './console/console-lines';
import { getConsoleStore } from './console/console-store';
import { loadLastRun, saveLastRun } from './last-run';
import { setProjectGuarded } from './launch-guard';
import { getRunStatus } from './run-state';
import { getRunStore, STALE_DELAY_MS } from './run-store';

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
});
afterEach(() => jest.useRealTimers());

async function startProject(restored = {}) {
  const engine = createFakeEngine('canned');
  const services = createTestServices({ engine });
  const { id } = await getProjectsStore(services).getState().createProject('Test', 'csharp', 'script');
  const workspace = getWorkspaceStore(services);
  await workspace.getState().openProject(id);
  getConsoleStore(services);
  getRunStore(services).getState().startSession(id, restored);
  await jest.advanceTimersByTimeAsync(100);
  return {
    id,
    engine,
    services,
    getRun: () => getRunStore(services).getState(),
    getCompiles: () => engine.requests.filter((request) => request.type === 'compile'),
    getProgram: () => workspace.getState().getProgram(),
    edit: (text) => workspace.getState().setFileContent(workspace.getState().files[0].id, text),
  };
}

it('runs a project when its session starts', async () => {
  const { getRun } = await startProject();
  expect(getRunStatus(getRun())).toBe('running');
  expect(getRun().inlineValues).toMatchObject([{ line: 1, text: '5' }]);
});

it('compiles once, 400 ms after the last of several edits', async () => {
  const { edit, getCompiles } = await startProject();
  edit('a');
  await jest.advanceTimersByTimeAsync(300);
  edit('ab');
  await jest.advanceTimersByTimeAsync(399);
  expect(getCompiles()).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(getCompiles().map(({ files }) => files[0].content)).toEqual(['', 'ab']);
});

it('runs an edit that still waits for the debounce, and leaves a current run alone', async () => {
  const { edit, getRun, getCompiles } = await startProject();
  getRun().runIfOutdated();
  edit('new');
  getRun().runIfOutdated();
  expect(getCompiles()).toMatchObject([{}, { files: [{ content: 'new' }], run: true }]);
});

it('with auto-run off, stops reporting a crash once the code has changed', async () => {
  const { engine, services, edit, getRun } = await startProject();
  await getSettingsStore(services).getState().updateSettings({ autoRun: false });
  engine.emit({ type: 'runState', state: 'crashed', error: 'Exception' });
  expect(getRunStatus(getRun())).toBe('error');
  edit('fixed');
  await jest.advanceTimersByTimeAsync(500);
  expect(getRunStatus(getRun())).toBe('idle');
});

it('runs a stopped program when it is played', async () => {
  const { getRun, getCompiles } = await startProject();
  getRun().stop();
  getRun().runIfOutdated();
  expect(getCompiles()).toMatchObject([{ run: true }, { run: true }]);
});

it('with auto-run off, restarts the code as it is now', async () => {
  const { services, edit, getRun } = await startProject();
  await getSettingsStore(services).getState().updateSettings({ autoRun: false });
  edit('fixed');
  await jest.advanceTimersByTimeAsync(500);
  getRun().rerun();
  await jest.advanceTimersByTimeAsync(100);
  expect([...getRun().runSources.values()]).toEqual(['fixed']);
});

it('keeps the previous program, marked stale, after a failed build', async () => {
  const { engine, edit, getRun } = await startProject();
  engine.mode = 'refusing';
  edit('x');
  await jest.advanceTimersByTimeAsync(500);
  expect(getRun()).toMatchObject({ runState: 'running', isStale: true, diagnostics: [{ code: 'CS1002' }] });
});

it('shows Building and marks the program stale when the engine never replies', async () => {
  const { engine, edit, getRun } = await startProject();
  engine.mode = 'silent';
  edit('x');
  await jest.advanceTimersByTimeAsync(400 + STALE_DELAY_MS);
  expect(getRunStatus(getRun())).toBe('building');
  expect(getRun().isStale).toBe(true);
});

it('ignores the reply to a build that a newer one superseded', async () => {
  const { engine, edit, getRun, getCompiles } = await startProject();
  engine.mode = 'silent';
  edit('x');
  await jest.advanceTimersByTimeAsync(400);
  const { buildId } = getCompiles()[0];
  engine.emit({ type: 'built', buildId, diagnostics: [], inlineValues: [], assemblyRef: buildId });
  expect(getRun()).toMatchObject({ isBuilding: true, inlineValues: [{ text: '5' }] });
});

it('queues one build while a number is dragged during a slow build', async () => {
  const { engine, edit, getRun, getCompiles } = await startProject();
  engine.mode = 'silent';
  for (const text of ['1', '2', '3']) {
    edit(text);
    getRun().buildNow();
  }
  engine.emit({
    type: 'built',
    buildId: getCompiles()[1].buildId,
    diagnostics: [],
    inlineValues: [],
    assemblyRef: 'a',
  });
  expect(getCompiles().map(({ files }) => files[0].content)).toEqual(['', '1', '3']);
});

it('builds without running while auto-run is off', async () => {
  const { services, edit, getCompiles } = await startProject();
  await getSettingsStore(services).getState().updateSettings({ autoRun: false });
  edit('x');
  await jest.advanceTimersByTimeAsync(400);
  expect(getCompiles().at(-1).run).toBe(false);
});

it('does not run a project that was open when the app died, until the user asks', async () => {
  const { getRun, getCompiles } = await startProject({ isAutoRunSuspended: true });
  getRun().run();
  expect(getCompiles().map(({ run }) => run)).toEqual([false, true]);
});

it('reports a project that is still guarded when it opens', async () => {
  const { services, id } = await startProject();
  const wasGuarded = [];
  for (const isGuarded of [true, true, false, true])
    wasGuarded.push(await setProjectGuarded(services, id, isGuarded));
  expect(wasGuarded).toEqual([false, true, true, false]);
});

it('runs again after the engine dies, but not when the same code kills it twice', async () => {
  const { engine, getRun, getCompiles } = await startProject();
  for (let count = 0; count < 2; count++) {
    engine.emit({ type: 'engineRestarted', reason: 'crashed' });
    await jest.advanceTimersByTimeAsync(100);
  }
  expect(getCompiles()).toHaveLength(2);
  expect(getRun().runState).toBe('crashed');
});

it('runs again each time the system terminates the engine in the background', async () => {
  const { engine, getRun, getCompiles } = await startProject();
  AppState.currentState = 'background';
  for (let count = 0; count < 2; count++) {
    engine.emit({ type: 'engineRestarted', reason: 'crashed' });
    await jest.advanceTimersByTimeAsync(100);
  }
  expect(getCompiles()).toHaveLength(3);
  expect(getRun().runState).toBe('running');
});

it('runs when Run was pressed just before the session started', async () => {
  const { id, services, getRun, getCompiles } = await startProject();
  await getSettingsStore(services).getState().updateSettings({ autoRun: false });
  getRun().endSession();
  getRun().run();
  getRun().startSession(id, {});
  expect(getCompiles().map(({ run }) => run)).toEqual([true, true]);
});

it('restores the last values and console lines as stale', async () => {
  const { services, getProgram } = await startProject();
  await saveLastRun(services);
  const { session, consoleLines } = await loadLastRun(services, getProgram());
  expect(session).toMatchObject({ isStale: true, inlineValues: [{ text: '5' }] });
  expect(getConsoleText(consoleLines)).toBe('Hello from the fake engine\n');
});

it('restores no values for a file that has changed since', async () => {
  const { services, edit, getProgram } = await startProject();
  await saveLastRun(services);
  edit('other');
  expect((await loadLastRun(services, getProgram())).session.inlineValues).toEqual([]);
});

it('stores nothing from a run that read health data', async () => {
  const { services, getRun, getProgram } = await startProject();
  getRun().markHealthDataRead();
  await saveLastRun(services);
  expect(await loadLastRun(services, getProgram())).toMatchObject({
    consoleLines: [],
    session: { inlineValues: [] },
  });
});

it('stores nothing of that run while the next one starts', async () => {
  const { engine, services, getRun, getProgram } = await startProject();
  getRun().markHealthDataRead();
  engine.emit({ type: 'runState', state: 'running', error: null });
  await saveLastRun(services);
  expect(await loadLastRun(services, getProgram())).toMatchObject({
    consoleLines: [],
    session: { inlineValues: [] },
  });
});
