import { strToU8, unzipSync, zipSync } from 'fflate';

import { getProjectsStore } from '@/features/projects/projects-store';
import { getStorageStore } from '@/features/projects/storage/storage-store';
import { getSettingsStore } from '@/features/settings/settings-store';
import { entriesDocument } from '@/features/watch/watch-store';

import { createTestServices } from '../../../test/create-test-services';
import { createFaultyFileStore } from '../../../test/faulty-file-store';
import { shareBackup } from './backup-actions';
import { getImportStore } from './import-store';
import { shareProject } from './share';

const PROJECT_XML = '<Project Sdk="Microsoft.NET.Sdk" />';
const PNG_BYTES = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0, 13, 10, 255);

const toBytes = (content) => (typeof content === 'string' ? strToU8(content) : content);
const createZip = (files, options = {}) =>
  zipSync(
    Object.fromEntries(Object.entries(files).map(([path, content]) => [path, toBytes(content)])),
    options,
  );

function createApp() {
  const fileStore = createFaultyFileStore();
  const shareFile = jest.fn();
  const filePicker = { pickFiles: jest.fn(), pickDirectory: jest.fn() };
  const services = createTestServices({ fileStore, filePicker, shareFile });
  const store = getImportStore(services);

  /** Resolves to the next step that waits for the user. */
  function runUntilIdle(action) {
    return new Promise((resolve) => {
      const unsubscribe = store.subscribe(({ step }) => {
        if (step && 'progress' in step) return;
        unsubscribe();
        resolve(step);
      });
      action();
    });
  }

  return {
    services,
    fileStore,
    filePicker,
    getSharedBytes: () => shareFile.mock.lastCall[0].bytes,
    answer: (value?) => runUntilIdle(() => store.getState().step.answer(value)),
    pickFiles(files, destinationId?) {
      filePicker.pickFiles.mockResolvedValue(
        Object.entries(files).map(([path, content]) => ({
          path,
          size: content.length,
          read: async () => toBytes(content),
        })),
      );
      return runUntilIdle(() => store.getState().startImport(destinationId));
    },
    createProject: (name, files) =>
      getProjectsStore(services)
        .getState()
        .createProjectFromFiles(
          name,
          Object.entries(files).map(([path, content]) => ({ path, content })),
        ),
    /** Reads each project's files as the next launch would. */
    async readStoredProjects() {
      const { repository } = getStorageStore({ ...services }).getState();
      const projects = {};
      for (const record of await repository.readRecords()) {
        const { files } = await repository.read(record);
        projects[record.name] = Object.fromEntries(files.map(({ path, content }) => [path, content]));
      }
      return projects;
    },
  };
}

describe('rejections', () => {
  const storedZip = createZip({ 'A.cs': 'class Original {}' }, { level: 0 });
  const corruptedZip = storedZip.slice();
  corruptedZip[Buffer.from(storedZip).indexOf('Original')] = 88;
  const tooManyFiles = Object.fromEntries(Array.from({ length: 2001 }, (_, index) => [`${index}.cs`, '']));

  test.each([
    ['an unsupported type', { 'Tool.exe': 'MZ' }, /Unsupported file type.*Tool\.exe/],
    ['a file over 2 MB', { 'Big.cs': new Uint8Array(2 * 1024 * 1024 + 1) }, /Big\.cs is larger than 2 MB/],
    ['binary data named as source', { 'Fake.cs': PNG_BYTES }, /Not text/],
    ['malformed XML', { 'App.csproj': '<Project>\n<A>' }, /valid project file.*App\.csproj: line/],
    [
      'a zip entry that leaves the project',
      { 'a.zip': createZip({ '../A.cs': '' }) },
      /\.\.\/A\.cs points outside/,
    ],
    ['a zip entry with an absolute path', { 'a.zip': createZip({ 'C:\\A.cs': '' }) }, /points outside/],
    ['a truncated zip', { 'a.zip': storedZip.slice(0, 50) }, /damaged/],
    ['a zip with a corrupted byte', { 'a.zip': corruptedZip }, /damaged/],
    ['an empty zip', { 'a.zip': createZip({}) }, /Nothing to import/],
    ['a zip over 100 MB', { 'a.zip': { length: 100 * 1024 * 1024 + 1 } }, /larger than 100 MB/],
    ['too many files', tooManyFiles, /2000 files/],
    [
      'a backup with a missing index',
      { 'a.zip': createZip({ 'twosharp-backup.json': '{', 'A/A.cs': '' }) },
      /backup can’t/,
    ],
  ])('%s is refused with its cause', async (_, files, cause) => {
    const app = createApp();

    const { type, title, message } = await app.pickFiles(files);

    expect(type).toBe('failure');
    expect(`${title} ${message}`).toMatch(cause);
    expect(await app.readStoredProjects()).toEqual({});
  });
});

describe('loose files', () => {
  test('a second tap on Import leaves the open picker and its selection alone', async () => {
    const app = createApp();
    const step = app.pickFiles({ 'Main.cs': '' });
    app.filePicker.pickFiles.mockRejectedValue(new Error('Different document picking in progress'));

    getImportStore(app.services).getState().startImport();

    expect(await step).toMatchObject({ type: 'chooseDestination', paths: ['Main.cs'] });
  });

  test('a clash that differs in letter case is a clash, and each copy gets a free name', async () => {
    const app = createApp();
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
    const app = createApp();
    const record = await app.createProject('App', { 'Main.cs': 'old' });
    await app.pickFiles({ 'Main.cs': 'new' }, record.id);
    await app.answer({ choice: 'replace' });

    const { repository } = getStorageStore(app.services).getState();
    const [file] = (await repository.read(record)).files;
    expect(file.content).toBe('new');
    expect(await repository.readHistory(record.id, file.id)).toMatchObject([{ file: { content: 'old' } }]);
  });

  test('only projects that can compile a file are offered', async () => {
    const app = createApp();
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
      const app = createApp();
      await app.pickFiles(imported, (await app.createProject('App', before)).id);
      app.fileStore.changesUntilFailure = changeCount;

      const { type } = await app.answer({ choice: 'replace', isForAll: true });

      app.fileStore.changesUntilFailure = Infinity;
      expect((await app.readStoredProjects()).App).toEqual(type === 'result' ? imported : before);
      outcomes.add(type);
    }
    expect(outcomes).toEqual(new Set(['failure', 'result']));
  });
});

describe('projects', () => {
  test('a repository download lists what was skipped or is missing', async () => {
    const app = createApp();
    const archive = createZip({
      'repo/Directory.Build.props': '<Project />',
      'repo/src/Игра.CSPROJ':
        '<Project><ItemGroup><Compile Include="Уровень.cs;Gone.cs" /></ItemGroup></Project>',
      'repo/src/Уровень.cs': 'class Level {}',
      'repo/src/.env': '',
      'repo/src/bin/Debug/Copy.cs': '',
      '__MACOSX/repo/src/._Игра.CSPROJ': '',
    });

    const result = await app.pickFiles({ 'repo.zip': archive });

    expect(result.skipped.map(({ path }) => path)).toEqual(['bin/', '.env']);
    expect(result.warnings).toEqual([expect.stringContaining('Gone.cs')]);
    expect(await app.readStoredProjects()).toEqual({
      Игра: { 'Directory.Build.props': '<Project />', 'Уровень.cs': 'class Level {}' },
    });
  });

  test('files that only desktop tools use give way when the project is full', async () => {
    const sources = Object.fromEntries(Array.from({ length: 1999 }, (_, index) => [`${index}.cs`, '']));

    const result = await createApp().pickFiles({
      'A.resx': '',
      'B.resx': '',
      'App.csproj': PROJECT_XML,
      ...sources,
    });

    expect(result).toMatchObject({
      type: 'result',
      skipped: [{ path: 'B.resx', reason: 'No room left in the project' }],
    });
  });

  test('a directory without the picked project file is asked for again', async () => {
    const app = createApp();
    await app.pickFiles({ 'App.csproj': PROJECT_XML });
    app.filePicker.pickDirectory.mockResolvedValue({ name: 'Photos', files: [], skippedDirectoryPaths: [] });

    expect(await app.answer()).toMatchObject({
      type: 'chooseDirectory',
      error: expect.stringContaining('Photos'),
    });
  });

  test('an untouched project exports byte for byte', async () => {
    const app = createApp();
    const files = {
      'App/App.csproj': Uint8Array.from(
        Buffer.from(`\uFEFF<Project  Sdk='Microsoft.NET.Sdk'>\r\n<X/>\n</Project>`, 'utf16le'),
      ),
      'App/Legacy.cs': Uint8Array.of(0x2f, 0x2f, 0xe9, 13, 10),
      'App/art/logo.PNG': PNG_BYTES,
      'App/App.sln': toBytes('\uFEFF\r\nMicrosoft Visual Studio Solution File\r\n'),
      'App/Properties/Strings.resx': toBytes('<root />'),
      'App/app.ico': PNG_BYTES,
      'App/.gitignore': toBytes('bin/\n'),
    };
    const { project } = await app.pickFiles({ 'App.zip': createZip(files) });

    await shareProject(app.services, project.id);

    expect(unzipSync(app.getSharedBytes())).toEqual(files);
  });
});

test('on a full disk, a script is shared as text', async () => {
  const app = createApp();
  const { id } = await app.createProject('Sum', { 'Main.csx': '1 + 1' });
  app.services.shareFile.mockRejectedValue(new Error('ENOSPC'));
  app.services.shareText = jest.fn();

  await shareProject(app.services, id);

  expect(app.services.shareText).toHaveBeenCalledWith('1 + 1');
});

describe('backups', () => {
  async function createBackup() {
    const app = createApp();
    await app.createProject('bin', { 'Z.fs': 'z', 'A.fs': 'a' });
    await app.createProject('a/b', { 'Main.csx': '1', 'data/Cafe\u0301.csv': '2' });
    await app.createProject('a?b', { 'Main.csx': '3' });
    await shareBackup(app.services);
    return { bytes: app.getSharedBytes(), projects: await app.readStoredProjects() };
  }

  async function restoreBackup(bytes, app = createApp()) {
    await app.pickFiles({ 'backup.zip': bytes });
    await app.answer();
    return app;
  }

  const getSettings = (app) => getSettingsStore(app.services).getState();

  async function createSettingsBackup(settings) {
    const app = createApp();
    await getSettings(app).updateSettings(settings);
    await app.createProject('App', { 'Main.csx': '' });
    await shareBackup(app.services);
    return app.getSharedBytes();
  }

  test('a restore gives each project its Watch entries', async () => {
    const app = createApp();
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
    const app = createApp();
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
      const app = createApp();
      expect(await app.pickFiles({ 'backup.zip': backup.bytes })).toMatchObject({ projectCount: 3 });
      app.fileStore.changesUntilFailure = changeCount;

      const { type } = await app.answer();

      app.fileStore.changesUntilFailure = Infinity;
      expect(await app.readStoredProjects()).toEqual(type === 'result' ? backup.projects : {});
      outcomes.add(type);
    }
    expect(outcomes).toEqual(new Set(['failure', 'result']));
  });
});
