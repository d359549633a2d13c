import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, readFile, rename, rm, stat, utimes } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const CACHE_DIRECTORY = join(ROOT_DIRECTORY, 'node_modules/.cache/twosharp');

/** The number of versions of each part that the cache keeps. */
const MAX_VERSION_COUNT = 12;

/** One separately built and cached piece of the engine. */
export interface Part {
  name: string;
  /** A hash of everything that determines the output. */
  key: string;
  build(outputDirectory: string): Promise<void>;
}

/** Hashes `values` and the paths and contents of `filePaths`. */
export async function computeKey(filePaths: string[], values: string[] = []): Promise<string> {
  const hash = createHash('sha256').update(JSON.stringify(values));
  for (const path of [...new Set(filePaths)].sort()) {
    hash.update(relative(ROOT_DIRECTORY, path)).update(await readFile(path));
  }
  return hash.digest('hex').slice(0, 20);
}

export const getPartDirectory = (part: Part) => join(CACHE_DIRECTORY, part.name, part.key);

export const isPartCached = (part: Part) => existsSync(getPartDirectory(part));

async function removeOldVersions(part: Part): Promise<void> {
  const parentDirectory = join(CACHE_DIRECTORY, part.name);
  const versions = await Promise.all(
    (await readdir(parentDirectory)).map(async (key) => {
      const directory = join(parentDirectory, key);
      return { directory, lastUseTime: (await stat(directory)).mtimeMs };
    }),
  );
  versions.sort((left, right) => right.lastUseTime - left.lastUseTime);
  for (const { directory } of versions.slice(MAX_VERSION_COUNT)) {
    await rm(directory, { recursive: true, force: true });
  }
}

/** Builds `part` unless it is cached, and returns its directory. An interrupted build leaves no entry. */
export async function ensurePart(part: Part): Promise<string> {
  const directory = getPartDirectory(part);
  if (isPartCached(part)) {
    await utimes(directory, new Date(), new Date());
    return directory;
  }
  console.error(`Building the engine: ${part.name}`);
  await mkdir(join(CACHE_DIRECTORY, part.name), { recursive: true });
  const outputDirectory = await mkdtemp(join(CACHE_DIRECTORY, 'incomplete-'));
  try {
    await part.build(outputDirectory);
    // A concurrent build may have stored the same part meanwhile.
    if (!isPartCached(part)) await rename(outputDirectory, directory);
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
  await removeOldVersions(part);
  return directory;
}
