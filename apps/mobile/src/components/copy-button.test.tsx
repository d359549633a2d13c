import { fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '../../test/create-test-services';
import { renderWithServices } from '../../test/render-with-services';
import { CopyButton } from './copy-button';

test('a refused copy is shown, and can be tried again', async () => {
  const copyText = jest.fn().mockResolvedValueOnce(false).mockResolvedValueOnce(true);
  renderWithServices(<CopyButton label="Copy" getText={() => 'text'} />, createTestServices({ copyText }));

  fireEvent.press(screen.getByLabelText('Copy'));
  fireEvent.press(await screen.findByText('Not copied'));

  expect(await screen.findByLabelText('Copied')).toBeOnTheScreen();
});
