import { inlineValueSchema, type Program } from '@twosharp/protocol';
import { z } from 'zod';

import { defineProjectDocument } from '@/features/projects/storage/documents';
import type { Services } from '@/services/services';
import { hashText } from '@/state/hash-text';

import { consoleLineSchema } from './console/console-lines';
import { getConsoleStore } from './console/console-store';
import type { RunSession } from './run-state';
import { getRunStore } from './run-store';

const lastRunDocument = defineProjectDocument({
  name: 'last-run',
  label: 'results of the last run',
  version: 1,
  schema: z.object({
    consoleLines: z.array(consoleLineSchema),
    inlineValues: z.array(inlineValueSchema),
    /** By path. A file's values are restored only if its text is still the same. */
    sourceHashes: z.record(z.string(), z.number()),
  }),
});

export async function saveLastRun(services: Services): Promise<void> {
  const { projectId, runState, inlineValues, runSources, hasReadHealthData } =
    getRunStore(services).getState();
  if (!projectId || runState === 'idle' || hasReadHealthData) return;
  const paths = [...new Set(inlineValues.map(({ path }) => path))];
  await lastRunDocument.write(services, projectId, {
    consoleLines: getConsoleStore(services).getState().getLatestLines(),
    inlineValues,
    sourceHashes: Object.fromEntries(paths.map((path) => [path, hashText(runSources.get(path) ?? '')])),
  });
}

export async function loadLastRun(services: Services, program: Program) {
  const lastRun = await lastRunDocument.read(services, program.projectId);
  const unchangedFiles = program.files.filter(
    ({ path, content }) =>
      lastRun && path in lastRun.sourceHashes && lastRun.sourceHashes[path] === hashText(content),
  );
  const runSources = new Map(unchangedFiles.map(({ path, content }) => [path, content]));
  const inlineValues = lastRun?.inlineValues.filter(({ path }) => runSources.has(path)) ?? [];
  const consoleLines = lastRun?.consoleLines ?? [];
  const session: Partial<RunSession> = {
    inlineValues,
    runSources,
    isStale: inlineValues.length + consoleLines.length > 0,
  };
  return { session, consoleLines };
}
