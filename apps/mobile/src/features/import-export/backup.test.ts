import { getProjectsStore } from '@/features/projects/projects-store';
import { getSettingsStore } from '@/features/settings/settings-store';
import { entriesDocument } from '@/features/watch/watch-store';

import { createImportApp, createZip } from '../../../test/create-import-app';
import { shareBackup } from './backup-actions';

async function createBackup() {
  const app = createImportApp();
  await app.createProject('bin', { 'Z.fs': 'z', 'A.fs': 'a' });
  await app.createProject('a/b', { 'Main.csx': '1', 'data/Cafe\u0301.csv': '2' });
  await app.createProject('a?b', { 'Main.csx': '3' });
  await shareBackup(app.services);
  return { bytes: app.getSharedBytes(), projects: await app.readStoredProjects() };
}

async function restoreBackup(bytes, app = createImportApp()) {
  await app.pickFiles({ 'backup.zip': bytes });
  await app.answer();
  return app;
}

const getSettings = (app) => getSettingsStore(app.services).getState();

async function createSettingsBackup(settings) {
  const app = createImportApp();
  await getSettings(app).updateSettings(settings);
  await app.createProject('App', { 'Main.csx': '' });
  await shareBackup(app.services);
  return app.getSharedBytes();
}

test('a restore gives each project its Watch entries', async () => {
  const app = createImportApp();
  const entries = [{ entryId: '1', kind: 'instance', expression: 'new Point(1, 2)', name: 'point' }];
  await entriesDocument.write(
    app.services,
    (await app.createProject('Watched', { 'Main.csx': '' })).id,
    entries,
  );
  await app.createProject('Other', { 'Main.csx': '' });
  await shareBackup(app.services);

  const { services } = await restoreBackup(app.getSharedBytes());

  const restored = {};
  for (const { id, name } of getProjectsStore(services).getState().projects)
    restored[name] = await entriesDocument.read(services, id);
  expect(restored).toEqual({ Watched: entries, Other: null });
});

test('a restore on a new device applies the settings, except consent', async () => {
  const app = await restoreBackup(await createSettingsBackup({ fontSize: 20, crashReportingOptIn: true }));

  expect(getSettings(app)).toMatchObject({ fontSize: 20, crashReportingOptIn: false });
});

test('a restore leaves settings that the user has changed', async () => {
  const app = createImportApp();
  await getSettings(app).updateSettings({ theme: 'light' });

  await restoreBackup(await createSettingsBackup({ fontSize: 20 }), app);

  expect(getSettings(app)).toMatchObject({ fontSize: 14, theme: 'light' });
});

test('a backup of version 1 is restored', async () => {
  const project = {
    name: 'Old',
    language: 'csharp',
    kind: 'script',
    entryPath: 'Main.csx',
    projectFileName: null,
    createdAt: 1,
    updatedAt: 2,
    lastOpenedAt: 3,
    directory: 'Old',
    scriptLangVersion: '6',
    paths: ['Main.csx'],
  };

  const app = await restoreBackup(
    createZip({
      'twosharp-backup.json': JSON.stringify({ version: 1, data: [project] }),
      'Old/Main.csx': '1 + 1',
    }),
  );

  expect(await app.readStoredProjects()).toEqual({ Old: { 'Main.csx': '1 + 1' } });
});

test('a restore brings back every project or, after a failure at any step, none', async () => {
  const backup = await createBackup();
  const outcomes = new Set();
  for (let changeCount = 0; changeCount < 24; changeCount++) {
    const app = createImportApp();
    expect(await app.pickFiles({ 'backup.zip': backup.bytes })).toMatchObject({ projectCount: 3 });
    app.fileStore.changesUntilFailure = changeCount;

    const { type } = await app.answer();

    app.fileStore.changesUntilFailure = Infinity;
    expect(await app.readStoredProjects()).toEqual(type === 'result' ? backup.projects : {});
    outcomes.add(type);
  }
  expect(outcomes).toEqual(new Set(['failure', 'result']));
});
