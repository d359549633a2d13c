import { act, fireEvent, screen } from '@testing-library/react-native';
import { experimental_LayoutConformance as LayoutConformance } from 'react-native';

import { getRunStore } from '@/features/run/run-store';

import { createFakeEngine } from '../../../dev/fake-engine';
import { createTestServices } from '../../../test/create-test-services';
import { renderWithServices } from '../../../test/render-with-services';
import { ProgramView } from './program-view';
import { BUSY_RUN_TIMEOUT_MS, RETURNED_RUN_TIMEOUT_MS } from './program-view-store';
import { arrangeGridRows } from './renderers/grid-rows';
import { ViewPreview } from './view-preview';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

const createPatch = (type: string, properties: object, sequence = 0) =>
  JSON.stringify({ rootId: 1, views: [{ id: 1, type, sequence, style: {}, properties, childIds: [] }] });
const createButtonPatch = (text: string) =>
  createPatch('button', { text, icon: '', variant: 0, fontSize: 17 });
const createEntryPatch = (text: string, sequence?: number) =>
  createPatch('entry', { text, placeholder: 'Name', keyboard: 0, isPassword: false }, sequence);

function renderProgram(firstPatch: string) {
  const engine = createFakeEngine('silent');
  const services = createTestServices({ engine });
  renderWithServices(<ProgramView />, services);
  const startRun = () => act(() => engine.emit({ type: 'runState', state: 'running', error: null }));
  const sendPatch = (payload: string) =>
    act(() => engine.emit({ type: 'programMessage', channel: 'views', payload }));
  const getEvents = () =>
    engine.requests.flatMap((request) => (request.type === 'programEvent' ? request.payload : []));
  startRun();
  sendPatch(firstPatch);
  return { engine, services, startRun, sendPatch, getEvents };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('keeps the old view until the new run draws, and sends none of its events to that run', () => {
  const { startRun, sendPatch, getEvents } = renderProgram(createButtonPatch('Old'));
  startRun();
  fireEvent.press(screen.getByText('Old'));
  expect(getEvents()).toEqual([]);

  sendPatch(createButtonPatch('New'));
  act(() => jest.advanceTimersByTime(BUSY_RUN_TIMEOUT_MS));
  fireEvent.press(screen.getByText('New'));
  expect(getEvents()).toEqual(['1 0 click ']);
});

test('removes the old view when the new run returns without one', () => {
  const { engine, startRun } = renderProgram(createButtonPatch('Old'));
  startRun();
  engine.emit({ type: 'entryPointReturned', buildId: 'build', exitCode: 0 });
  act(() => jest.advanceTimersByTime(RETURNED_RUN_TIMEOUT_MS));
  expect(screen.queryByText('Old')).toBeNull();
});

test("lays a view out by Yoga's strict rules, under which a button in a row keeps its height", () => {
  renderProgram(createButtonPatch('Go'));
  expect(screen.UNSAFE_getByType(LayoutConformance).props.mode).toBe('strict');
});

test('removes the view when another project opens', () => {
  const { services } = renderProgram(createButtonPatch('Old'));
  act(() => getRunStore(services).setState({ projectId: 'other' }));
  expect(screen.queryByText('Old')).toBeNull();
});

test('shows why a patch was refused, ignores the rest of that run, and recovers in the next', () => {
  const { startRun, sendPatch } = renderProgram('{');
  sendPatch(createButtonPatch('Late'));
  expect(screen.getByText('Its description is not valid JSON.')).toBeTruthy();

  startRun();
  sendPatch(createButtonPatch('Fresh'));
  expect(screen.getByText('Fresh')).toBeTruthy();
});

test('an entry keeps newer typing when a late patch arrives, then takes the program’s text', () => {
  const { sendPatch, getEvents } = renderProgram(createEntryPatch(''));
  fireEvent.changeText(screen.getByLabelText('Name'), 'a');
  fireEvent.changeText(screen.getByLabelText('Name'), 'ab');
  const [firstSequence, secondSequence] = getEvents().map((event) => Number(event.split(' ')[1]));

  sendPatch(createEntryPatch('A', firstSequence));
  expect(screen.getByDisplayValue('ab')).toBeTruthy();
  sendPatch(createEntryPatch('AB', secondSequence));
  expect(screen.getByDisplayValue('AB')).toBeTruthy();
});

test('an entry drops unacknowledged typing when a new run draws', () => {
  const { startRun, sendPatch } = renderProgram(createEntryPatch(''));
  fireEvent.changeText(screen.getByLabelText('Name'), 'typed');
  startRun();
  sendPatch(createEntryPatch('initial'));
  expect(screen.getByDisplayValue('initial')).toBeTruthy();
});

test('a preview draws its snapshot', () => {
  renderWithServices(<ViewPreview payload={createButtonPatch('Snapshot')} />, createTestServices());
  expect(screen.getByText('Snapshot')).toBeTruthy();
});

test('a grid starts a new row for a cell that does not fit, and pads the short rows', () => {
  const cells = [2, 2, 9].map((span, id) => ({ id, span }));
  expect(arrangeGridRows(cells, 3)).toEqual([
    [
      { id: 0, span: 2 },
      { id: null, span: 1 },
    ],
    [
      { id: 1, span: 2 },
      { id: null, span: 1 },
    ],
    [{ id: 2, span: 3 }],
  ]);
});
