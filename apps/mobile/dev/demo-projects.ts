import bundledExamples from '@/features/examples/generated/examples.json';
import { createDraft, instantiateDraft, toFileDraft } from '@/features/projects/model/drafts';
import type { StoredProject } from '@/features/projects/storage/project-repository';

const HOUR_MS = 3_600_000;

const SCRIPT = `var x = 2 + 3;

for (var step = 1; step <= x; step++)
{
    Console.WriteLine($"Step {step}");
}
`;

/** `files` holds text by path, and base64 for a `.jpg` path. */
function createProject(
  id: string,
  name: string,
  ageMs: number,
  files: Record<string, string>,
): StoredProject {
  const drafts = Object.entries(files).map(([path, content]) =>
    toFileDraft({ path, content, encoding: path.endsWith('.jpg') ? 'base64' : undefined }),
  );
  const time = Date.now() - ageMs;
  const times = { createdAt: time, updatedAt: time, lastOpenedAt: time };
  const { record, contents } = instantiateDraft({ ...createDraft(name, drafts), times });
  return { record: { ...record, id }, contents };
}

/** The ids are fixed, so that a demo state can name its route. */
export function createDemoProjects(): StoredProject[] {
  const thumbnailUri = bundledExamples.find((example) => example.thumbnailUri)?.thumbnailUri ?? '';
  return [
    createProject('script', 'Steps', 0, { 'Main.csx': SCRIPT }),
    createProject('shop', 'Shop', HOUR_MS, {
      'Program.cs': 'var total = new Cart(5).Total;\nConsole.WriteLine(total);\n',
      'Models/Cart.cs': 'record Cart(decimal Total);\n',
      'logo.jpg': thumbnailUri.slice(thumbnailUri.indexOf(',') + 1),
    }),
    createProject('fsharp', 'Squares', 30 * HOUR_MS, { 'Main.fsx': 'let x = 2 + 3\nx * x\n' }),
    createProject(
      'long-names',
      'An inventory from the desktop, with a name of sixty letters',
      900 * HOUR_MS,
      {
        'Source/Infrastructure/Persistence/InventoryApplicationEntryPoint.cs': SCRIPT,
        'Source/Infrastructure/Persistence/Repositories/WarehouseStockLevelRepository.cs':
          'class WarehouseStockLevelRepository { }\n',
      },
    ),
  ];
}
