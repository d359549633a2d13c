import { build } from 'esbuild';

import { writeGeneratedJson } from '../support/generated-file';
import { ROOT_DIRECTORY } from '../support/root-directory';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; img-src data: blob:; font-src data:";

/**
 * Bundles `entryPoint`, with the styles, fonts and images that it imports, into one page that loads nothing.
 * Writes `{ html }` to `outputPath`. Both paths are relative to the repository.
 */
export async function bundlePage(entryPoint: string, outputPath: string): Promise<void> {
  const { outputFiles } = await build({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: [entryPoint],
    outdir: 'page',
    write: false,
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['safari16.4', 'chrome97'],
    loader: { '.ttf': 'dataurl', '.woff2': 'dataurl', '.png': 'dataurl', '.svg': 'dataurl' },
  });
  // esbuild escapes `</script` and `</style` in its output.
  const getOutput = (extension: string) =>
    outputFiles.find((file) => file.path.endsWith(extension))?.text ?? '';
  const html = [
    '<!doctype html><html lang="en"><head><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">`,
    '<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no">',
    `<style>${getOutput('.css')}</style></head><body><script>${getOutput('.js')}</script></body></html>`,
  ].join('');
  await writeGeneratedJson(outputPath, { html });
}
