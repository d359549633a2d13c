import { waitFor } from '@testing-library/react-native';

import { getProjectsStore } from '@/features/projects/projects-store';

import { createTestServices } from '../../../test/create-test-services';
import { getPermissionsStore } from './permissions-store';

/** Creates two projects that may read health data. */
async function createApp() {
  const services = createTestServices();
  const ids: string[] = [];
  for (const name of ['Deleted', 'Kept']) {
    const { id } = await getProjectsStore(services).getState().createProject(name, 'csharp', 'script');
    await getPermissionsStore(services)
      .getState()
      .decide({ projectId: id, permission: 'health', isAllowed: true });
    ids.push(id);
  }
  async function readStoredIds() {
    const { data } = JSON.parse(
      Buffer.from(await services.fileStore.read('app/permissions.json')).toString(),
    );
    return data.map(({ projectId }) => projectId);
  }
  return { services, deletedId: ids[0], keptId: ids[1], readStoredIds };
}

test('deleting a project deletes its decisions', async () => {
  const { services, deletedId, keptId, readStoredIds } = await createApp();

  await getProjectsStore(services).getState().deleteProject(deletedId);

  await waitFor(async () => expect(await readStoredIds()).toEqual([keptId]));
});

test('a launch deletes the decisions that an earlier deletion left', async () => {
  const { services, deletedId, keptId, readStoredIds } = await createApp();
  await services.fileStore.delete(`projects/${deletedId}`);
  expect(await readStoredIds()).toEqual([deletedId, keptId]);

  getPermissionsStore({ ...services });

  await waitFor(async () => expect(await readStoredIds()).toEqual([keptId]));
});
