import { getStorageStore } from '@/features/projects/storage/storage-store';

import { createImportApp } from '../../../test/create-import-app';
import { getImportStore } from './import-store';

test('a second tap on Import leaves the open picker and its selection alone', async () => {
  const app = createImportApp();
  const step = app.pickFiles({ 'Main.cs': '' });
  app.filePicker.pickFiles.mockRejectedValue(new Error('Different document picking in progress'));

  getImportStore(app.services).getState().startImport();

  expect(await step).toMatchObject({ type: 'chooseDestination', paths: ['Main.cs'] });
});

test('a clash that differs in letter case is a clash, and each copy gets a free name', async () => {
  const app = createImportApp();
  const { id } = await app.createProject('App', { 'Main.cs': 'old', 'Main-1.cs': 'older' });

  expect(await app.pickFiles({ 'MAIN.CS': 'new' }, id)).toMatchObject({ clash: { copyPath: 'MAIN-2.CS' } });
  await app.answer({ choice: 'keepBoth' });

  expect((await app.readStoredProjects()).App).toEqual({
    'Main.cs': 'old',
    'Main-1.cs': 'older',
    'MAIN-2.CS': 'new',
  });
});

test('a replaced file keeps its old text in its history', async () => {
  const app = createImportApp();
  const record = await app.createProject('App', { 'Main.cs': 'old' });
  await app.pickFiles({ 'Main.cs': 'new' }, record.id);
  await app.answer({ choice: 'replace' });

  const { repository } = getStorageStore(app.services).getState();
  const [file] = (await repository.read(record)).files;
  expect(file.content).toBe('new');
  expect(await repository.readHistory(record.id, file.id)).toMatchObject([{ file: { content: 'old' } }]);
});

test('only projects that can compile a file are offered', async () => {
  const app = createImportApp();
  await app.createProject('C# project', { 'A.cs': '' });
  await app.createProject('F# script', { 'A.fsx': '' });
  await app.createProject('F# project', { 'A.fs': '' });

  expect(await app.pickFiles({ 'B.fs': '' })).toMatchObject({ projects: [{ name: 'F# project' }] });
});

test('a failure at any step leaves the project as it was, or completely imported', async () => {
  const before = { 'A.cs': 'old A', 'B.cs': 'old B' };
  const imported = { 'A.cs': 'new A', 'B.cs': 'new B', 'C.cs': 'new C' };
  const outcomes = new Set();
  for (let changeCount = 0; changeCount < 60; changeCount++) {
    const app = createImportApp();
    await app.pickFiles(imported, (await app.createProject('App', before)).id);
    app.fileStore.changesUntilFailure = changeCount;

    const { type } = await app.answer({ choice: 'replace', isForAll: true });

    app.fileStore.changesUntilFailure = Infinity;
    expect((await app.readStoredProjects()).App).toEqual(type === 'result' ? imported : before);
    outcomes.add(type);
  }
  expect(outcomes).toEqual(new Set(['failure', 'result']));
});
