import fc from 'fast-check';

import { createMemoryFileStore } from '../../../dev/file-store';
import { createTestServices } from '../../../test/create-test-services';
import { createFaultyFileStore } from '../../../test/faulty-file-store';
import { addFiles, deleteFiles, moveFiles, replaceFileContent } from './model/edit-contents';
import { createTextContent } from './model/file-content';
import { getProjectSettings } from './model/program';
import { getProjectsStore } from './projects-store';
import { DocumentStore } from './storage/document-store';
import { ProjectRepository } from './storage/project-repository';
import { getWorkspaceStore } from './workspace-store';

const commandArbitrary = fc.record({
  type: fc.constantFrom(
    'edit',
    'edit',
    'replace',
    'switchTab',
    'rename',
    'delete',
    'add',
    'save',
    'fail',
    'switchProject',
  ),
  index: fc.nat(11),
  /** How far pending writes advance before the next command. */
  tickCount: fc.nat(60),
});

/** A file's text names its owner and counts its edits, so a stale or misplaced text is recognizable. */
const formatText = (owner: string, version: number) => `// ${owner} ${version}`;
const parseText = (text: string) => ({ owner: text.split(' ')[1], version: Number(text.split(' ')[2]) });

async function runCommands(commands) {
  /** Each file's versions, by owner. `saved` is null until its first save; Infinity stands for deleted. */
  const model = new Map<string, { latest: number; saved: number | null; paths: string[] }>();
  const crashStates = [];
  let isRecording = false;
  const fileStore = createFaultyFileStore(() => {
    if (!isRecording) return;
    const expected = [...model].map(([owner, file]) => ({ owner, ...file, paths: [...file.paths] }));
    crashStates.push({ records: fileStore.getRecords(), expected });
  });
  const services = createTestServices({ fileStore });
  const workspace = getWorkspaceStore(services);
  let nameCount = 0;

  function createFile() {
    const owner = `File${nameCount++}`;
    model.set(owner, { latest: 0, saved: null, paths: [`${owner}.fs`] });
    return { path: `${owner}.fs`, content: formatText(owner, 0) };
  }

  async function save() {
    await workspace.getState().save();
    if (workspace.getState().saveError !== null) return;
    for (const file of model.values())
      Object.assign(file, { saved: file.latest, paths: file.paths.slice(-1) });
  }

  const { createProjectFromFiles } = getProjectsStore(services).getState();
  const projects = [
    await createProjectFromFiles('First', [createFile(), createFile(), createFile()]),
    await createProjectFromFiles('Second', [createFile()]),
  ];
  await workspace.getState().openProject(projects[0].id);
  await save();
  isRecording = true;

  for (const { type, index, tickCount } of commands) {
    const state = workspace.getState();
    const file = state.files[index % state.files.length];
    const { owner } = parseText(file?.content ?? '');
    const expected = model.get(owner);
    if (type === 'save') await save();
    else if (type === 'fail') fileStore.changesUntilFailure = index;
    else if (type === 'switchProject') await state.openProject(projects[index % 2].id);
    else if (type === 'add' || !file) {
      const { path, content } = createFile();
      state.applyEdit((contents, project) =>
        addFiles(project, contents, [{ path, ...createTextContent(content) }]),
      );
    } else if (type === 'edit') state.setFileContent(file.id, formatText(owner, ++expected.latest));
    else if (type === 'replace')
      state.applyEdit((contents) =>
        replaceFileContent(contents, file.id, createTextContent(formatText(owner, ++expected.latest))),
      );
    else if (type === 'switchTab') state.openFile(file.id);
    else if (type === 'rename') {
      // A small set of names makes one file take the former name of another.
      const path = [`Shared${index % 3}.fs`, `Moved/${nameCount++}.fs`].find((candidate) =>
        state.files.every((other) => other.path !== candidate),
      );
      expected.paths.push(path);
      state.applyEdit((contents, project) => moveFiles(project, contents, new Map([[file.path, path]])));
    } else {
      expected.latest = Infinity;
      state.applyEdit((contents, project) => deleteFiles(project, contents, [file.id]));
    }
    for (let tick = 0; tick < tickCount; tick++) await Promise.resolve();
  }

  fileStore.changesUntilFailure = Infinity;
  await save();
  expect(workspace.getState().saveError).toBeNull();
  await fileStore.createDirectory('final-state');
  return crashStates;
}

/** Starts on `records` as after a kill, and returns every way in which the result is wrong. */
async function findViolations({ records, expected }) {
  const violations: string[] = [];
  const repository = new ProjectRepository(new DocumentStore(createMemoryFileStore(records)), (notice) =>
    violations.push(notice),
  );
  const storedFiles = [];
  for (const record of await repository.readRecords()) {
    const contents = await repository.read(record);
    const { compilePaths, problems } = getProjectSettings(record, contents);
    if (problems.length > 0 || compilePaths.length !== contents.files.length) {
      violations.push('The project file disagrees with the files');
    }
    storedFiles.push(...contents.files.map(({ path, content }) => ({ path, ...parseText(content) })));
  }
  for (const { owner, latest, saved, paths } of expected) {
    const [file, duplicate] = storedFiles.filter((stored) => stored.owner === owner);
    if (duplicate) violations.push(`Two files hold the text of ${owner}`);
    if (!file && saved !== null && latest !== Infinity) violations.push(`${owner} was lost`);
    if (file && file.version < (saved ?? 0))
      violations.push(`${owner} is at ${file.version}, before ${saved}`);
    if (file && !paths.includes(file.path)) violations.push(`${file.path} holds the text of ${owner}`);
  }
  return violations;
}

test('after a kill at any file operation, each file holds its last saved text or a newer one', async () => {
  let crashStateCount = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(commandArbitrary, { minLength: 8, maxLength: 24, size: 'max' }),
      async (commands) => {
        for (const crashState of await runCommands(commands)) {
          crashStateCount++;
          expect(await findViolations(crashState)).toEqual([]);
        }
      },
    ),
    { seed: 20270110, numRuns: Number(process.env.PROPERTY_RUNS ?? 15) },
  );
  expect(crashStateCount).toBeGreaterThan(1000);
});
