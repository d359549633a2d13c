import { act, fireEvent, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { Dimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { deleteFiles, replaceFileContent } from '@/features/projects/model/edit-contents';
import { createTextContent } from '@/features/projects/model/file-content';
import { getProjectsStore } from '@/features/projects/projects-store';
import { getWorkspaceStore } from '@/features/projects/workspace-store';
import { getSettingsStore } from '@/features/settings/settings-store';

import { createFakeEngine } from '../../../dev/fake-engine';
import { createTestServices } from '../../../test/create-test-services';
import { renderWithServices } from '../../../test/render-with-services';
import { EditorScreen } from './editor-screen';

jest.mock('expo-router', () => ({
  router: { push: jest.fn() },
  useIsFocused: () => true,
  useFocusEffect: (effect) => jest.requireActual('react').useEffect(effect, [effect]),
}));

const setKeyboardHeight = (height) =>
  jest.mocked(useKeyboardState).mockImplementation((select) => select({ isVisible: height > 0, height }));
const setWindowSize = (width, height) =>
  act(() => Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } }));
const advanceTime = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
const expectRunState = (label) => expect(screen.getByTestId('run-state')).toHaveTextContent(label);

beforeEach(() => {
  jest.useFakeTimers();
  setKeyboardHeight(0);
  setWindowSize(390, 844);
});

/** Renders the Editor over a page that records its commands and sends the events that a test gives it. */
async function openEditor(engineMode, { autoRun = true } = {}) {
  const commands = [];
  const pageProps = jest.fn();
  function PageView(props) {
    pageProps(props);
    useImperativeHandle(props.ref, () => ({
      postMessage: (text) => commands.push(JSON.parse(text)),
      requestFocus: jest.fn(),
    }));
    return null;
  }
  const engine = createFakeEngine(engineMode);
  const services = createTestServices({ engine, PageView });
  await getSettingsStore(services).getState().updateSettings({ autoRun });
  const files = [
    { path: 'Main.csx', content: 'var x = 5;' },
    { path: 'Other.csx', content: 'other' },
  ];
  const project = await getProjectsStore(services).getState().createProjectFromFiles('Sample', files);
  renderWithServices(<EditorScreen projectId={project.id} />, services);
  await advanceTime(10);

  const emit = (event) => act(() => pageProps.mock.lastCall[0].onMessage(JSON.stringify(event)));
  await emit({ type: 'ready' });
  const getWorkspace = () => getWorkspaceStore(services).getState();
  const [mainId, otherId] = getWorkspace().files.map(({ id }) => id);
  return {
    engine,
    emit,
    getWorkspace,
    mainId,
    otherId,
    getTexts: () => getWorkspace().files.map(({ content }) => content),
    getLastCommand: (type) => commands.findLast((command) => command.type === type),
    typeAtStart: (text) =>
      emit({
        type: 'changed',
        fileId: mainId,
        loadId: 1,
        changes: [{ from: 0, to: 0, text }],
        isLive: false,
      }),
  };
}

describe('engine replies', () => {
  test('a slow build shows Building, and its values name the revision that was built', async () => {
    const editor = await openEditor('slow');
    expectRunState(/Building|Starting/);
    await advanceTime(2800);
    await editor.typeAtStart('\n');
    await advanceTime(250);
    expectRunState('Running');
    expect(editor.getLastCommand('setValues')).toMatchObject({
      revision: 0,
      values: [{ line: 1, text: '5' }],
    });
  });

  test('a refused build shows Error, a bubble and the problem, and dims the values', async () => {
    const editor = await openEditor('canned');
    editor.engine.mode = 'refusing';
    await editor.typeAtStart('x');
    await advanceTime(500);
    expectRunState('Error');
    expect(editor.getLastCommand('setBubbles')).toMatchObject({ revision: 1, bubbles: [{ code: 'CS1002' }] });
    expect(editor.getLastCommand('setStale').isStale).toBe(true);

    fireEvent.press(screen.getByRole('button', { name: 'Problems: 1 error' }));
    fireEvent.press(screen.getByRole('button', { name: 'Error in Main.csx, line 1: ; expected' }));
    expect(editor.getLastCommand('selectRange').range).toMatchObject({ line: 1, column: 1 });
  });

  test('a silent engine leaves the state at Building and the last values stale', async () => {
    const editor = await openEditor('canned');
    await act(() => editor.engine.emit({ type: 'compilerState', language: 'csharp', state: 'ready' }));
    editor.engine.mode = 'silent';
    await editor.typeAtStart('x');
    await advanceTime(60_000);
    expectRunState('Building');
    expect(editor.getLastCommand('setStale').isStale).toBe(true);
  });

  test('a failed language request is reported, and a failed query still gets its answer', async () => {
    const editor = await openEditor('canned');
    const query = { type: 'getCompletions', line: 1, column: 1 };
    await editor.emit({ type: 'query', queryId: 7, fileId: editor.mainId, query });
    await editor.emit({ type: 'shortcut', shortcut: 'goToDefinition', selectedText: '' });
    await advanceTime(10);
    expect(editor.getLastCommand('queryResult')).toMatchObject({ queryId: 7, result: null });
    expect(screen.getByText('The compiler didn’t answer')).toBeOnTheScreen();
  });

  test('with auto-run off, nothing runs until Run is pressed', async () => {
    await openEditor('canned', { autoRun: false });
    expectRunState('Not running');
    fireEvent.press(screen.getByRole('button', { name: 'Run' }));
    await advanceTime(10);
    expectRunState('Running');
  });
});

describe('files', () => {
  test('a keystroke that arrives after a tab switch goes to its own file', async () => {
    const editor = await openEditor('silent');
    await act(() => editor.getWorkspace().openFile(editor.otherId));
    await editor.typeAtStart('!');
    expect(editor.getTexts()).toEqual(['!var x = 5;', 'other']);
  });

  test('a text replaced from outside reaches the page, and voids a keystroke in the old one', async () => {
    const editor = await openEditor('silent');
    await act(() =>
      editor
        .getWorkspace()
        .applyEdit((contents) => replaceFileContent(contents, editor.mainId, createTextContent('restored'))),
    );
    await editor.typeAtStart('!');
    expect(editor.getLastCommand('loadFile')).toMatchObject({ fileId: editor.mainId, text: 'restored' });
    expect(editor.getTexts()).toEqual(['restored', 'other']);
  });

  test('deleting the open file unloads it and offers the others', async () => {
    const editor = await openEditor('silent');
    await act(() =>
      editor.getWorkspace().applyEdit((contents, project) => deleteFiles(project, contents, [editor.mainId])),
    );
    expect(editor.getLastCommand('unloadFile').fileId).toBe(editor.mainId);
    fireEvent.press(screen.getByRole('button', { name: 'Open a file' }));
    fireEvent.press(screen.getByRole('button', { name: 'Open Other.csx' }));
    expect(editor.getLastCommand('showFile').fileId).toBe(editor.otherId);
  });
});

test('above a keyboard, the key row shows only while the code has the focus', async () => {
  setKeyboardHeight(300);
  const editor = await openEditor('silent');
  expect(screen.queryByTestId('key-row')).toBeNull();
  await editor.emit({ type: 'focusChanged', hasFocus: true });
  fireEvent.press(screen.getByRole('button', { name: 'Semicolon' }));
  expect(editor.getLastCommand('typeText').text).toBe(';');
  fireEvent.press(screen.getByRole('button', { name: 'Hide keyboard' }));
  expect(editor.getLastCommand('runAction').action).toBe('blur');
});

test.each([
  [1024, 768, true],
  [390, 844, false],
  [844, 390, false],
])('in a window of %i by %i, whether Watch starts open is %s', async (width, height, isOpen) => {
  setWindowSize(width, height);
  await openEditor('canned');
  expect(screen.queryByTestId('watch-panel') !== null).toBe(isOpen);
});

test('Watch stays closed after the user closes it, whatever the window size', async () => {
  setWindowSize(1024, 768);
  await openEditor('canned');
  fireEvent.press(screen.getByLabelText('Close Watch'));
  setWindowSize(1180, 820);
  expect(screen.queryByTestId('watch-panel')).toBeNull();
});

test('an empty Watch offers a top-level variable, which becomes an entry', async () => {
  setWindowSize(1024, 768);
  await openEditor('canned');
  fireEvent.press(screen.getByLabelText('Watch x'));
  await advanceTime(10);
  expect(screen.getByTestId('watch-entry')).toHaveTextContent(/^xint.*5/);
});

test('the Values sheet opens a value in Watch, as a tap on the value does', async () => {
  setWindowSize(1180, 820);
  await openEditor('canned');
  fireEvent.press(screen.getByLabelText('More'));
  fireEvent.press(screen.getByText('Values'));
  fireEvent.press(screen.getByLabelText('Line 1: 5'));
  await advanceTime(10);
  expect(screen.getByTestId('watch-entry')).toHaveTextContent(/^xint.*5/);
});

test('typing above a keyboard shrinks the Watch sheet to a strip of values, until the code loses the focus', async () => {
  setKeyboardHeight(340);
  const { emit } = await openEditor('canned');
  await emit({ type: 'valuePressed', value: { line: 1, path: 'Main.csx', text: '5', watchExpression: 'x' } });
  await advanceTime(10);
  await emit({ type: 'focusChanged', hasFocus: true });
  expect(screen.queryByTestId('watch-panel')).toBeNull();
  expect(screen.getByTestId('watch-strip')).toHaveTextContent(/^x = 5/);
  await emit({ type: 'focusChanged', hasFocus: false });
  expect(screen.getByTestId('watch-panel')).toBeOnTheScreen();
});

test('a new file opens with the cursor in it', async () => {
  const { getLastCommand, getWorkspace } = await openEditor('canned');
  fireEvent.press(screen.getByLabelText('Files'));
  fireEvent.press(screen.getByLabelText('New file'));
  fireEvent.changeText(screen.getByLabelText('Name'), 'Helpers');
  fireEvent.press(screen.getByLabelText('Add'));
  await advanceTime(10);
  expect(getLastCommand('showFile').fileId).toBe(getWorkspace().files.at(-1).id);
  expect(getLastCommand('runAction').action).toBe('focus');
});

test('a program that waits for input behind the Watch sheet gets a way to the console', async () => {
  const { engine } = await openEditor('canned');
  fireEvent.press(screen.getByLabelText('Watch'));
  fireEvent(screen.getByTestId('watch-panel'), 'layout', { nativeEvent: { layout: { height: 800 } } });
  expect(screen.queryByTestId('console-capsule')).toBeNull();
  act(() => engine.emit({ type: 'inputRequested' }));
  fireEvent.press(screen.getByTestId('console-capsule'));
  expect(screen.queryByTestId('watch-panel')).toBeNull();
  expect(screen.getByPlaceholderText('Type a line')).toBeOnTheScreen();
});
