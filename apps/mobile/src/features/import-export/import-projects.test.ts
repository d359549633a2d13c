import { createImportApp, createZip } from '../../../test/create-import-app';

const PROJECT_XML = '<Project Sdk="Microsoft.NET.Sdk" />';

test('a repository download lists what was skipped or is missing', async () => {
  const app = createImportApp();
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

  const result = await createImportApp().pickFiles({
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
  const app = createImportApp();
  await app.pickFiles({ 'App.csproj': PROJECT_XML });
  app.filePicker.pickDirectory.mockResolvedValue({ name: 'Photos', files: [], skippedDirectoryPaths: [] });

  expect(await app.answer()).toMatchObject({
    type: 'chooseDirectory',
    error: expect.stringContaining('Photos'),
  });
});
