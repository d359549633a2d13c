// An exported project compiles against these. They are a separate asset because export works without the engine.
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { FRAMEWORK_NAMES } from '@twosharp/protocol';

import { getAssemblyPath } from '../../packages/engine-host/src/engine-manifest';
import { ENGINE_DIRECTORY } from '../../packages/engine-host/src/node/engine-paths';
import { writeGeneratedJson } from '../support/generated-file';

/** The frameworks' public types derive from types in these. */
const BASE_ASSEMBLY_NAMES = ['Twosharp.Hosting', 'Twosharp.Scenes'];

const assemblies: Record<string, string> = {};
for (const name of [...FRAMEWORK_NAMES, ...BASE_ASSEMBLY_NAMES]) {
  const assemblyPath = path.join(ENGINE_DIRECTORY, getAssemblyPath(name));
  // A partial engine build leaves out the parts that it was not asked for.
  if (existsSync(assemblyPath)) assemblies[`${name}.dll`] = await readFile(assemblyPath, 'base64');
}
await writeGeneratedJson(
  'apps/mobile/src/features/import-export/generated/framework-assemblies.json',
  assemblies,
);
