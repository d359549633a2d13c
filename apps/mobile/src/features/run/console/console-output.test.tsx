import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { createTestServices } from '../../../../test/create-test-services';
import { renderWithServices } from '../../../../test/render-with-services';
import { ConsoleOutput } from './console-output';
import { getConsoleStore } from './console-store';

/** Renders a console that is scrolled to the end of its output. */
function renderConsole() {
  const services = createTestServices();
  const store = getConsoleStore(services);
  store.setState({ lines: [{ id: 0, spans: [{ text: 'Hello' }] }] });
  renderWithServices(<ConsoleOutput />, services);
  const output = screen.getByTestId('console-output');
  const scrollTo = (y: number) =>
    fireEvent.scroll(output, {
      nativeEvent: {
        contentOffset: { y },
        contentSize: { height: 1000 },
        layoutMeasurement: { height: 100 },
      },
    });
  function isFollowing() {
    const scrollToEnd = jest.mocked(ScrollView.prototype.scrollToEnd).mockClear();
    fireEvent(output, 'contentSizeChange', 100, 2000);
    return scrollToEnd.mock.calls.length > 0;
  }
  scrollTo(900);
  return { output, store, scrollTo, isFollowing };
}

test('a scroll upwards stops following the output', () => {
  const { scrollTo, isFollowing } = renderConsole();
  scrollTo(200);
  expect(isFollowing()).toBe(false);
});

test('the lower offset after a clear keeps following the output', () => {
  const { store, scrollTo, isFollowing } = renderConsole();
  act(store.getState().clear);
  scrollTo(200);
  expect(isFollowing()).toBe(true);
});

test('the lower offset after the oldest line is dropped keeps following the output', () => {
  const { store, scrollTo, isFollowing } = renderConsole();
  act(() => store.setState({ lines: [{ id: 1, spans: [] }] }));
  scrollTo(200);
  expect(isFollowing()).toBe(true);
});

test('a drag stops following, even while lines are dropped', () => {
  const { output, store, scrollTo, isFollowing } = renderConsole();
  fireEvent(output, 'scrollBeginDrag');
  act(() => store.setState({ lines: [{ id: 1, spans: [] }] }));
  scrollTo(200);
  fireEvent(output, 'scrollEndDrag');
  expect(isFollowing()).toBe(false);
});
