import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { getProjectsStore } from '@/features/projects/projects-store';

import { createTestServices } from '../../../test/create-test-services';
import { renderWithServices } from '../../../test/render-with-services';
import { ExamplesScreen } from './examples-screen';

jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));
beforeEach(() => jest.mocked(router.push).mockClear());

function renderExamples() {
  const services = createTestServices();
  renderWithServices(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ExamplesScreen />
    </SafeAreaInsetsContext>,
    services,
  );
  return { services, getProjects: () => getProjectsStore(services).getState().projects };
}

const pressExample = (name: string) => fireEvent.press(screen.getByTestId(`example-${name}`));

test('the chips filter by category and by language', () => {
  renderExamples();
  fireEvent.press(screen.getByLabelText('Games'));
  fireEvent.press(screen.getByLabelText('Only F#'));
  const names = screen.getAllByTestId(/^example-/).map((row) => row.props.testID);
  expect(names).toContain('example-solar-system');
  expect(names).not.toContain('example-brick-breaker');
  expect(names).not.toContain('example-unions');
  expect(screen.getByLabelText(`Games, ${names.length}`)).toBeTruthy();
});

test('each opening makes one copy under a unique name, even after a double tap', async () => {
  const { getProjects } = renderExamples();
  pressExample('card-game');
  pressExample('card-game');
  await waitFor(() => expect(router.push).toHaveBeenCalledTimes(1));
  pressExample('card-game');
  await waitFor(() => expect(router.push).toHaveBeenCalledTimes(2));

  expect(getProjects()).toMatchObject([
    { name: 'Card game 2', kind: 'project', entryPath: 'Program.cs' },
    { name: 'Card game' },
  ]);
  expect(router.push).toHaveBeenLastCalledWith(`/editor/${getProjects()[0].id}`);
});

test('a failed copy shows an error and can be tried again', async () => {
  const { services, getProjects } = renderExamples();
  const write = jest.spyOn(services.fileStore, 'write').mockRejectedValue(new Error('The disk is full.'));
  pressExample('unions');
  await screen.findByText('Couldn’t copy “Unions”');
  expect(screen.getByText('The disk is full.')).toBeOnTheScreen();
  expect(getProjects()).toEqual([]);

  write.mockRestore();
  fireEvent.press(screen.getByLabelText('Try again'));
  await waitFor(() => expect(getProjects()).toMatchObject([{ name: 'Unions', language: 'fsharp' }]));
});
