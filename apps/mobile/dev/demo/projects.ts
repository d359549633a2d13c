import bundledExamples from '@/features/examples/generated/examples.json';
import { createDraft, instantiateDraft, toFileDraft } from '@/features/projects/model/drafts';
import type { StoredProject } from '@/features/projects/storage/project-repository';

import { DESKTOP_PROJECT_XML, LONG_NAMES_PROGRAM, SAVINGS_SCRIPT, SHAPES_SCRIPT } from './programs';

const HOUR_MS = 3_600_000;

export interface DemoProjectOptions {
  /** Replaces the code of the project `script`. */
  script?: string;
  /** The name of a bundled example, which replaces the project `script`. */
  example?: string;
  /** Further files of the project `shop`, by path. */
  shopFiles?: Record<string, string>;
}

/** `files` holds text by path, and base64 for a `.jpg` or `.resx` path. */
function createProject(
  id: string,
  name: string,
  ageMs: number,
  files: Record<string, string>,
): StoredProject {
  const drafts = Object.entries(files).map(([path, content]) =>
    toFileDraft({ path, content, encoding: /\.(jpg|resx)$/.test(path) ? 'base64' : undefined }),
  );
  const time = Date.now() - ageMs;
  const times = { createdAt: time, updatedAt: time, lastOpenedAt: time };
  const draft = createDraft(name, drafts, {
    entryPath: Object.keys(files).find((path) => /Program|EntryPoint/.test(path)),
  });
  const { record, contents } = instantiateDraft({ ...draft, times });
  return { record: { ...record, id }, contents };
}

function createScriptProject(options: DemoProjectOptions): StoredProject {
  const example = bundledExamples.find(({ name }) => name === options.example);
  if (!example)
    return createProject('script', 'Savings', 0, { 'Main.csx': options.script ?? SAVINGS_SCRIPT });
  const files = Object.fromEntries(example.files.map(({ path, content }) => [path, content]));
  return createProject('script', example.title, 0, files);
}

/** The ids are fixed, so that a demo state can name its route. */
export function createDemoProjects(options: DemoProjectOptions): StoredProject[] {
  const thumbnailUri = bundledExamples.find(({ name }) => name === 'island')?.thumbnailUri ?? '';
  return [
    createScriptProject(options),
    createProject('shop', 'Shop', HOUR_MS, {
      'Program.cs': 'var total = new Cart(5).Total;\n\nConsole.WriteLine(total);\n',
      'Models/Cart.cs': 'record Cart(decimal Total);\n',
      'logo.jpg': thumbnailUri.slice(thumbnailUri.indexOf(',') + 1),
      ...options.shopFiles,
    }),
    createProject('parser', 'Parser', 5 * HOUR_MS, {
      'Tokens.fs': '',
      'Syntax/Parser.fs': '',
      'Program.fs': '',
    }),
    createProject('fsharp', 'Shapes', 30 * HOUR_MS, { 'Main.fsx': SHAPES_SCRIPT }),
    createProject(
      'long-names',
      'An inventory from the desktop, with a name of sixty letters',
      900 * HOUR_MS,
      {
        'Source/Infrastructure/Persistence/InventoryApplicationEntryPoint.cs': LONG_NAMES_PROGRAM,
        'Source/Infrastructure/Persistence/Repositories/WarehouseStockLevelRepository.cs':
          'class WarehouseStockLevelRepository { }\n',
        'Old/Draft.cs': '',
        'Inventory.csproj': DESKTOP_PROJECT_XML,
      },
    ),
  ];
}
