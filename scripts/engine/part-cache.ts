import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, readFile, rename, rm, stat, utimes } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { lock } from 'proper-lockfile';

import { ROOT_DIRECTORY } from '../support/root-directory';

const CACHE_DIRECTORY = join(ROOT_DIRECTORY, 'node_modules/.cache/twosharp');

/** The number of versions of each part that the cache keeps. */
const MAX_VERSION_COUNT = 8;

/** A lock that its process has not renewed for this long was left by a process that was killed. */
const STALE_LOCK_MS = 60_000;
const LOCK_POLL_MS = 200;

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

const getPartDirectory = (part: Part) => join(CACHE_DIRECTORY, part.name, part.key);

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

/** Runs `action` while no other process does so under the same `name`. */
export async function runExclusively(name: string, action: () => Promise<void>): Promise<void> {
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const releaseLock = await lock(join(CACHE_DIRECTORY, name), {
    realpath: false,
    stale: STALE_LOCK_MS,
    retries: { forever: true, retries: 1, minTimeout: LOCK_POLL_MS },
  });
  await action().finally(releaseLock);
}

/** An interrupted build leaves no entry in the cache. */
async function buildPart(part: Part): Promise<void> {
  console.error(`Building the engine: ${part.name}`);
  await mkdir(join(CACHE_DIRECTORY, part.name), { recursive: true });
  const outputDirectory = await mkdtemp(join(CACHE_DIRECTORY, 'incomplete-'));
  try {
    await part.build(outputDirectory);
    if (!isPartCached(part)) await rename(outputDirectory, getPartDirectory(part));
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
  await removeOldVersions(part);
}

/** Builds `part` unless it is cached, and returns its directory. */
export async function ensurePart(part: Part): Promise<string> {
  if (!isPartCached(part)) {
    // Checkouts may share the cache, and another one may be building the same part.
    await runExclusively(`${part.name}-${part.key}`, async () => {
      if (!isPartCached(part)) await buildPart(part);
    });
  }
  const directory = getPartDirectory(part);
  await utimes(directory, new Date(), new Date());
  return directory;
}
