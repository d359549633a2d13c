// For a longer search: TWOSHARP_SEED=7 TWOSHARP_EDIT_COUNT=500 npm run test:engine -- incremental-builds
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { CSHARP_CLASSES } from './incremental/csharp-classes';
import { CSHARP_PROGRAMS } from './incremental/csharp-programs';
import { applyEdit, editArbitrary, repeatLiteralEdit, type Files } from './incremental/edits';
import { FSHARP_PROGRAMS } from './incremental/fsharp-programs';
import { createSharedEngine } from './support';

const SEED = Number(process.env.TWOSHARP_SEED ?? 1);
const EDIT_COUNT = Number(process.env.TWOSHARP_EDIT_COUNT ?? 16);
const TIMEOUT_MS_PER_EDIT = 20_000;

const engine = createSharedEngine();
// A runner keeps assemblies between runs, so the full builds must not come between the others.
const fullBuildEngine = createSharedEngine();

async function observeRun(files: Files, fullBuild: boolean) {
  const { built, diagnostics, output, inlineValues, runState } = await (
    fullBuild ? fullBuildEngine : engine
  ).run({ files, fullBuild });
  const outcome = built.assemblyRef && { ...runState, buildId: undefined };
  return { strategy: built.strategy, result: { diagnostics, output, inlineValues, outcome } };
}

it.for([...CSHARP_PROGRAMS, CSHARP_CLASSES, ...FSHARP_PROGRAMS])(
  'gives the results of a full build after every edit of a $name',
  { timeout: EDIT_COUNT * TIMEOUT_MS_PER_EDIT },
  async (program) => {
    const strategies = new Set();
    const runBothWays = async (files: Files) => {
      const incremental = await observeRun(files, false);
      const full = await observeRun(files, true);
      const context = `After a ${incremental.strategy} build of:\n${Object.values(files).join('\n----\n')}\n`;
      expect(incremental.result, context).toEqual(full.result);
      strategies.add(incremental.strategy);
      return full.result.outcome?.state === 'running';
    };
    expect(await runBothWays(program.files)).toBe(true);

    let files = program.files;
    let workingFiles = files;
    const edits = fc.sample(fc.noBias(editArbitrary), { seed: SEED, numRuns: EDIT_COUNT });
    for (const edit of edits.flatMap(repeatLiteralEdit)) {
      files = applyEdit(program, files, edit);
      if (await runBothWays(files)) workingFiles = files;
      // Most errors are mended by the next edit, or the program would soon never run again.
      else if (edit.choice % 3 > 0) files = workingFiles;
    }
    strategies.delete('full');
    expect(strategies.size, 'the number of shortcuts taken').toBeGreaterThan(0);
  },
);

it('reports a deleted semicolon on its own line', async () => {
  const [, { files }] = CSHARP_PROGRAMS;
  await engine.build({ files });
  const content = files['Shelf.cs'].replace('* item.Count;', '* item.Count');
  const { errors } = await engine.build({ files: { ...files, 'Shelf.cs': content } });
  expect(errors).toMatchObject([{ code: 'CS1002', line: 13 }]);
});
