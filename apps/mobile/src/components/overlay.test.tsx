import { screen } from '@testing-library/react-native';
import { Keyboard, Text } from 'react-native';

import { createTestServices } from '../../test/create-test-services';
import { renderWithServices } from '../../test/render-with-services';
import { Overlay } from './overlay';

test('dismisses the keyboard when it opens, and not when its own field changes its content', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  const createOverlay = (text: string) => (
    <Overlay>
      <Text>{text}</Text>
    </Overlay>
  );
  renderWithServices(createOverlay('a'), createTestServices());
  screen.rerender(createOverlay('ab'));

  expect(screen.getByText('ab')).toBeOnTheScreen();
  expect(dismiss).toHaveBeenCalledTimes(1);
});
