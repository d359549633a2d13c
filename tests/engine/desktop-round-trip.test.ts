import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { FRAMEWORK_NAMES } from '@twosharp/protocol';
import { unzipSync } from 'fflate';
import { glob } from 'tinyglobby';
import { afterAll, expect, test } from 'vitest';

import { createProjectArchive } from '../../apps/mobile/src/features/import-export/export-project';
import { createFileSource } from '../../apps/mobile/src/features/import-export/import-source';
import {
  findProjectPaths,
  openSource,
  readProject,
} from '../../apps/mobile/src/features/import-export/read-import';
import { createBlankDraft, instantiateDraft } from '../../apps/mobile/src/features/projects/model/drafts';
import * as edits from '../../apps/mobile/src/features/projects/model/edit-contents';
import { createTextContent } from '../../apps/mobile/src/features/projects/model/file-content';
import { createProgram } from '../../apps/mobile/src/features/projects/model/program';
import { runDotnet } from '../../scripts/support/run-dotnet';
import { createSharedEngine } from './support';

const engine = createSharedEngine();
const rootDirectory = await mkdtemp(path.join(tmpdir(), 'twosharp-round-trip-'));
afterAll(() => rm(rootDirectory, { recursive: true, force: true }));

/** Runs `dotnet build` or `dotnet run` without the network, and leaves no build server behind. */
function runBuildCommand(directory: string, ...commandArguments: string[]) {
  return runDotnet([...commandArguments, '--disable-build-servers'], {
    cwd: directory,
    env: { NuGetAudit: 'false' },
  });
}

/** Starts from a new project, as the app's screens do. The last of `files` replaces the entry file's text. */
function createProject(name, language, langVersion, files: Record<string, string>) {
  const { record, contents } = instantiateDraft(createBlankDraft(name, language, 'project'));
  const drafts = Object.entries(files).map(([filePath, text]) => ({
    path: filePath,
    ...createTextContent(text),
  }));
  const withEntry = edits.setFileText(contents, contents.entryFileId, drafts.pop().content);
  return {
    record,
    contents: edits.setLangVersion(record, edits.addFiles(record, withEntry, drafts), langVersion),
  };
}

async function exportProject(project) {
  const archive = await createProjectArchive(project);
  for (const [entryPath, bytes] of Object.entries(unzipSync(archive))) {
    await mkdir(path.dirname(path.join(rootDirectory, entryPath)), { recursive: true });
    await writeFile(path.join(rootDirectory, entryPath), bytes);
  }
  return { archive, directory: path.join(rootDirectory, project.record.name) };
}

async function importProject(source) {
  const { draft, ...report } = await readProject(source, findProjectPaths(source)[0]);
  return { project: instantiateDraft(draft), report };
}

test.each([
  [
    'csharp',
    '6',
    {
      'R&D/Greeter;1.cs': 'static class Greeter { public static string Text = "From two files"; }',
      'Program.cs': 'class Program { static void Main() { System.Console.WriteLine(Greeter.Text); } }',
    },
  ],
  [
    'fsharp',
    '4',
    {
      'R&D/Greeter;1.fs': 'module Greeter\nlet text = "From two files"',
      'Program.fs': '[<EntryPoint>]\nlet main _ =\n    printfn "%s" Greeter.text\n    0',
    },
  ],
])('an exported %s project at version %s runs with dotnet run', async (language, langVersion, files) => {
  const { directory } = await exportProject(
    createProject(`My ${language} app`, language, langVersion, files),
  );

  expect(await runBuildCommand(directory, 'run')).toMatch(/^From two files\s*$/);
});

test.each([
  [
    'csharp',
    {
      'Program.cs': `Twosharp.UI.View label = new Twosharp.UI.Label("Hello");
      var scene = new Twosharp.Game2D.Scene(100, 100);
      Console.WriteLine((label, scene, new Twosharp.Drawing.Canvas(10, 10)));`,
    },
  ],
  [
    'fsharp',
    {
      // The project's own targets must apply beside the generated ones.
      'Directory.Build.targets':
        '<Project><PropertyGroup><DefineConstants>OWN</DefineConstants></PropertyGroup></Project>',
      'Program.fs': `open Twosharp.UI
let button = Button("Hello")
button.Clicked.Add(fun _ -> Twosharp.Devices.Health.GetStepsAsync(System.DateTime.Today, System.DateTime.Now) |> ignore)
#if OWN
let scenes = Twosharp.Game2D.Scene(100, 100), Twosharp.Game3D.Scene()
#endif
printfn "%A" (scenes, Twosharp.Drawing.Canvas(10, 10), Twosharp.NativeUI.DatePicker())`,
    },
  ],
])(
  'a %s project with the frameworks builds with dotnet build, and imports again unchanged',
  async (language, files) => {
    const project = createProject(`${language}Frameworks`, language, 'latest', files);
    for (const name of FRAMEWORK_NAMES)
      project.contents = edits.setFrameworkReference(project.contents, name, true);
    const { archive, directory } = await exportProject(project);

    expect(await runBuildCommand(directory, 'build', '-warnaserror')).toContain('Frameworks.dll');

    const imported = await importProject(
      await openSource([{ path: 'Frameworks.zip', size: archive.length, read: async () => archive }]),
    );
    expect(imported.report).toEqual({ skipped: [], warnings: [] });
    expect(unzipSync(await createProjectArchive(imported.project))).toEqual(unzipSync(archive));
  },
);

test.each([
  ['C#', 'Hello, World!\n'],
  ['F#', 'Hello from F#\n'],
])('a %s project made by dotnet new console imports and runs', async (language, expectedOutput) => {
  const directory = path.join(rootDirectory, `Template${language[0]}`);
  await runDotnet(
    ['new', 'console', '--language', language, '--output', directory, '--no-restore', '--no-update-check'],
    { cwd: rootDirectory },
  );
  const files = (await glob('**', { cwd: directory })).map((filePath) => ({
    path: filePath,
    size: 0,
    read: () => readFile(path.join(directory, filePath)),
  }));

  const { project, report } = await importProject(createFileSource('Template', files));
  const result = await engine.run(createProgram(project.record, project.contents));

  expect(report).toEqual({ skipped: [], warnings: [] });
  expect(result.errors).toEqual([]);
  expect(result.output).toBe(expectedOutput);
});
