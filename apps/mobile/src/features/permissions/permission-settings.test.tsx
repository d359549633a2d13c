import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getProjectsStore } from '@/features/projects/projects-store';

import { createTestServices } from '../../../test/create-test-services';
import { createFaultyFileStore } from '../../../test/faulty-file-store';
import { renderWithServices } from '../../../test/render-with-services';
import { PermissionSettings } from './permission-settings';
import { getPermissionsStore } from './permissions-store';

test('Try again saves a decision that a full disk refused', async () => {
  const fileStore = createFaultyFileStore();
  const services = createTestServices({ fileStore });
  const { id } = await getProjectsStore(services).getState().createProject('Steps', 'csharp', 'script');
  const decision = { projectId: id, permission: 'health', isAllowed: false } as const;
  fileStore.isDiskFull = true;
  await getPermissionsStore(services).getState().decide(decision);
  renderWithServices(<PermissionSettings />, services);

  fileStore.isDiskFull = false;
  fireEvent.press(screen.getByText('Try again'));

  await waitFor(() => expect(screen.queryByText('The permissions aren’t saved')).toBeNull());
  const { data } = JSON.parse(Buffer.from(await fileStore.read('app/permissions.json')).toString());
  expect(data).toEqual([decision]);
});
