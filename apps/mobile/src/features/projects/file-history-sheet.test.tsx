import { fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '../../../test/create-test-services';
import { renderWithServices } from '../../../test/render-with-services';
import { FileHistorySheet } from './file-history-sheet';
import { getProjectsStore } from './projects-store';
import { getWorkspaceStore } from './workspace-store';

test('Try again reads the history after a failed read', async () => {
  const services = createTestServices();
  const { id } = await getProjectsStore(services).getState().createProject('Shop', 'csharp', 'script');
  await getWorkspaceStore(services).getState().openProject(id);
  await getWorkspaceStore(services).getState().save();
  const [file] = getWorkspaceStore(services).getState().files;
  jest.spyOn(services.fileStore, 'list').mockRejectedValueOnce(new Error('Input/output error'));
  renderWithServices(<FileHistorySheet fileId={file.id} onClose={jest.fn()} />, services);

  fireEvent.press(await screen.findByText('Try again'));

  expect(await screen.findByText('No earlier versions')).toBeOnTheScreen();
});
