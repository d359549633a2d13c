import { utf8fromString } from '@exodus/bytes/utf8.js';
import { AppState } from 'react-native';
import { z } from 'zod';

import { createTestServices } from '../../../test/create-test-services';
import { createFaultyFileStore } from '../../../test/faulty-file-store';
import { deleteFiles, moveFiles, replaceFileContent } from './model/edit-contents';
import { createTextContent } from './model/file-content';
import { getProjectsStore } from './projects-store';
import { defineProjectDocument } from './storage/documents';
import { getStorageStore } from './storage/storage-store';
import { getWorkspaceStore } from './workspace-store';

const FILES = { 'Program.cs': 'class Program {}', 'Models/Item.cs': 'class Item {}', 'data.csv': 'a\r\nb' };

async function openWorkspace(services, projectId) {
  const store = getWorkspaceStore(services);
  await store.getState().openProject(projectId);
  const getFile = (path) => store.getState().files.find((file) => file.path === path);
  const { repository } = getStorageStore(services).getState();
  return {
    services,
    getState: store.getState,
    getFile,
    getNotices: () => getStorageStore(services).getState().damageNotices,
    readHistory: async (path) =>
      (await repository.readHistory(projectId, getFile(path).id)).map(({ file }) => file.content),
    /** Another services object has new stores over the same files. */
    restart: () => openWorkspace({ ...services }, projectId),
  };
}

async function createWorkspace() {
  const fileStore = createFaultyFileStore();
  const services = createTestServices({ fileStore });
  const projects = getProjectsStore(services).getState();
  const files = Object.entries(FILES).map(([path, content]) => ({ path, content }));
  const { id } = await projects.createProjectFromFiles('Sample', files);
  return { ...(await openWorkspace(services, id)), fileStore, projects, id };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('saving', () => {
  test('typing is saved after the debounce', async () => {
    const { getState, getFile, restart } = await createWorkspace();
    getState().setFileContent(getFile('Program.cs').id, 'edited');

    await jest.advanceTimersByTimeAsync(399);
    expect((await restart()).getFile('Program.cs').content).toBe(FILES['Program.cs']);
    await jest.advanceTimersByTimeAsync(1);
    expect((await restart()).getFile('Program.cs').content).toBe('edited');
  });

  test('typing that never pauses is saved too', async () => {
    const { getState, getFile, restart } = await createWorkspace();
    for (let count = 0; count < 31; count++) {
      getState().setFileContent(getFile('Program.cs').id, `edit ${count}`);
      await jest.advanceTimersByTimeAsync(100);
    }

    expect((await restart()).getFile('Program.cs').content).toBe('edit 29');
  });

  test('going to the background saves at once', async () => {
    const { getState, getFile, restart } = await createWorkspace();
    getState().setFileContent(getFile('Program.cs').id, 'edited');

    jest.mocked(AppState.addEventListener).mock.lastCall[1]('background');
    await jest.advanceTimersByTimeAsync(0);

    expect((await restart()).getFile('Program.cs').content).toBe('edited');
  });

  test('an autosave writes only the edited file and the edit time', async () => {
    const { getState, getFile, fileStore, id } = await createWorkspace();
    const fileId = getFile('Program.cs').id;
    getState().setFileContent(fileId, 'class Program {} // 1');
    await getState().save();
    fileStore.writtenPaths = [];

    getState().setFileContent(fileId, 'class Program {} // 12');
    await getState().save();

    expect(fileStore.writtenPaths).toEqual([
      `projects/${id}/files/${fileId}-0.json.tmp`,
      `projects/${id}/project.json.tmp`,
    ]);
  });

  test('text that could not be saved survives opening another project', async () => {
    const { getState, getFile, fileStore, projects, restart } = await createWorkspace();
    const other = await projects.createProject('Other', 'csharp', 'script');
    fileStore.isDiskFull = true;
    getState().setFileContent(getFile('Program.cs').id, 'precious');
    await getState().openProject(other.id);
    expect(getState().saveError).toMatch(/out of storage/);

    fileStore.isDiskFull = false;
    await getState().save();

    expect(getState().saveError).toBeNull();
    expect((await restart()).getFile('Program.cs').content).toBe('precious');
  });

  test('tabs and cursors come back after a restart', async () => {
    const { getState, getFile, restart } = await createWorkspace();
    const fileId = getFile('Models/Item.cs').id;
    getState().openFile(fileId);
    getState().setCursor(fileId, 1, 7);
    await getState().save();

    expect((await restart()).getState()).toMatchObject({
      activeFileId: fileId,
      tabs: [{ fileId: getFile('Program.cs').id }, { fileId, cursorLine: 1, cursorColumn: 7 }],
    });
  });

  test('moving a file keeps its unsaved edits and its tab', async () => {
    const { getState, getFile, restart } = await createWorkspace();
    const fileId = getFile('Models/Item.cs').id;
    getState().openFile(fileId);
    getState().setFileContent(fileId, 'edited');
    getState().applyEdit((contents, project) =>
      moveFiles(project, contents, new Map([['Models/Item.cs', 'Data/Item.cs']])),
    );
    await getState().save();

    const restarted = await restart();
    expect(restarted.getFile('Data/Item.cs').content).toBe('edited');
    expect(restarted.getState().activeFileId).toBe(fileId);
  });
});

describe('deleting', () => {
  test('deleting the open entry file closes its tab and chooses another entry', async () => {
    const { getState, getFile } = await createWorkspace();
    const fileId = getFile('Program.cs').id;

    getState().applyEdit((contents, project) => deleteFiles(project, contents, [fileId]));

    expect(getState()).toMatchObject({
      tabs: [],
      activeFileId: null,
      project: { entryFileId: getFile('Models/Item.cs').id },
    });
  });

  test('a deleted project leaves no file, even with writes still to come', async () => {
    const { services, getState, getFile, fileStore, projects, id } = await createWorkspace();
    const notes = defineProjectDocument({ name: 'notes', label: 'notes', version: 1, schema: z.string() });
    await notes.write(services, id, 'before');
    getState().setFileContent(getFile('Program.cs').id, 'unsaved');

    await projects.deleteProject(id);
    await notes.write(services, id, 'after');
    await jest.runAllTimersAsync();

    expect(getState().status).toBe('missing');
    expect(
      fileStore
        .getRecords()
        .map(([path]) => path)
        .sort(),
    ).toEqual(['projects', 'staging']);
  });
});

describe('the program', () => {
  test('holds the sources, and data files with their own line endings', async () => {
    const { getState } = await createWorkspace();

    expect(
      Object.fromEntries(
        getState()
          .getProgram()
          .files.map(({ path, content }) => [path, content]),
      ),
    ).toEqual(FILES);
  });

  test('keeps its identity until a build input changes', async () => {
    const { getState, getFile } = await createWorkspace();
    const program = getState().getProgram();

    getState().setCursor(getFile('Program.cs').id, 1, 3);
    await getState().save();
    expect(getState().getProgram()).toBe(program);

    getState().setLangVersion('6');
    expect(getState().getProgram()).toMatchObject({ langVersion: '6', options: { implicitUsings: false } });
  });
});

describe('history', () => {
  test('keeps the text before the first edit and before a large deletion, but not every save', async () => {
    const { getState, getFile, readHistory } = await createWorkspace();
    const longText = 'class Program {}'.repeat(20);
    for (const text of [`${longText}1`, `${longText}12`, '']) {
      getState().setFileContent(getFile('Program.cs').id, text);
      await getState().save();
    }

    expect(await readHistory('Program.cs')).toEqual([`${longText}12`, FILES['Program.cs']]);
  });

  test('a replacement keeps even text that was not saved yet', async () => {
    const { getState, getFile, readHistory } = await createWorkspace();
    getState().setFileContent(getFile('Program.cs').id, 'just typed');

    getState().applyEdit((contents) =>
      replaceFileContent(contents, getFile('Program.cs').id, createTextContent('replacement')),
    );
    await getState().save();

    expect(await readHistory('Program.cs')).toContain('just typed');
  });

  test('stays within 50 versions, and reaches back one a day', async () => {
    const { getState, getFile, readHistory } = await createWorkspace();
    jest.setSystemTime(new Date('2030-01-01T00:00:00Z'));
    for (let count = 0; count < 160; count++) {
      jest.setSystemTime(Date.now() + 6 * 60 * 60 * 1000);
      getState().setFileContent(getFile('Program.cs').id, String(count));
      await getState().save();
    }

    const versions = (await readHistory('Program.cs')).map(Number);
    expect(versions).toHaveLength(50);
    expect(versions[0] - versions[19]).toBe(19);
    expect(versions[48] - versions[49]).toBe(4);
  });
});

describe('damaged storage', () => {
  const GARBAGE = utf8fromString('{"version":1,"data":');

  test('a damaged file is set aside and replaced by its latest version', async () => {
    const { getState, getFile, fileStore, id, restart } = await createWorkspace();
    getState().setFileContent(getFile('Program.cs').id, 'lost edit');
    await getState().save();
    await fileStore.write(`projects/${id}/files/${getFile('Program.cs').id}-0.json`, GARBAGE);

    const restarted = await restart();

    expect(restarted.getState().files.map(({ content }) => content)).toEqual([
      'class Program {}',
      'class Item {}',
      'a\nb',
    ]);
    expect(restarted.getNotices()).toEqual([expect.stringContaining('Program.cs')]);
    expect(await fileStore.list('set-aside')).toHaveLength(1);
    expect((await restart()).getNotices()).toEqual([]);
  });

  test.each(['manifest.json', 'project.json', 'tabs.json'])('a damaged %s loses no file', async (name) => {
    const { fileStore, id, restart } = await createWorkspace();
    await fileStore.write(`projects/${id}/${name}`, GARBAGE);

    const restarted = await restart();

    expect(
      restarted
        .getState()
        .getProgram()
        .files.map(({ path }) => path)
        .sort(),
    ).toEqual(Object.keys(FILES).sort());
    expect(restarted.getState().activeFileId).toBe(restarted.getFile('Program.cs').id);
    expect(restarted.getNotices()).toHaveLength(1);
  });

  test('a project in a newer format is left untouched', async () => {
    const { fileStore, id, restart } = await createWorkspace();
    const bytes = utf8fromString('{"version":2,"data":{}}');
    await fileStore.write(`projects/${id}/manifest.json`, bytes);

    expect((await restart()).getState()).toMatchObject({
      status: 'failed',
      openError: expect.stringContaining('newer version'),
    });
    expect(await fileStore.read(`projects/${id}/manifest.json`)).toEqual(bytes);
  });
});
