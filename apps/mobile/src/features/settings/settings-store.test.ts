import { utf8fromString } from '@exodus/bytes/utf8.js';

import { getStorageStore } from '@/features/projects/storage/storage-store';

import { createTestServices } from '../../../test/create-test-services';
import { getSettingsStore } from './settings-store';

async function loadSettings(services) {
  const store = getSettingsStore(services);
  await new Promise((resolve) => store.subscribe(resolve));
  return store.getState();
}

async function createServicesWithSettings(text) {
  const services = createTestServices();
  await services.fileStore.createDirectory('app');
  await services.fileStore.write('app/settings.json', utf8fromString(text));
  return services;
}

test('settings survive a restart', async () => {
  const services = createTestServices();
  await getSettingsStore(services).getState().updateSettings({ fontSize: 20, theme: 'light' });

  expect(await loadSettings({ ...services })).toMatchObject({ fontSize: 20, theme: 'light', autoRun: true });
});

test('an invalid field takes its default and leaves the others', async () => {
  const data = { fontSize: 400, debounceMs: 800, theme: 'sepia' };
  const services = await createServicesWithSettings(JSON.stringify({ version: 1, data }));

  expect(await loadSettings(services)).toMatchObject({ fontSize: 14, debounceMs: 800, theme: 'system' });
});

test('damaged settings are set aside and reported', async () => {
  const services = await createServicesWithSettings('{"version":1,"da');

  expect(await loadSettings(services)).toMatchObject({ fontSize: 14, isLoaded: true });
  expect(await services.fileStore.list('set-aside')).toHaveLength(1);
  expect(getStorageStore(services).getState().damageNotices).toEqual([expect.stringContaining('settings')]);
});

test('a change made while loading keeps the other stored fields', async () => {
  const services = await createServicesWithSettings(
    JSON.stringify({ version: 1, data: { debounceMs: 800 } }),
  );
  await getSettingsStore(services).getState().updateSettings({ autoRun: false });

  expect(await loadSettings({ ...services })).toMatchObject({ debounceMs: 800, autoRun: false });
});
