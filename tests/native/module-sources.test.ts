import { readFileSync } from 'node:fs';
import { extname, join } from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { globSync } from 'tinyglobby';
import { describe, expect, it } from 'vitest';

import { APP_DIRECTORY, LAUNCH_INTENTS_DIRECTORY, MODULE_DIRECTORY } from './support';

registerDynamicLanguage({ '.kt': kotlin, '.swift': swift });

const readModuleFile = (path: string) => readFileSync(join(MODULE_DIRECTORY, path), 'utf8');
const listMatches = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map((match) => match[1]).sort();

/** Tree-sitter marks what it cannot parse with an ERROR node, and a token that it had to assume with an empty one. */
function findSyntaxErrors(language: string, source: string): string[] {
  const errors: string[] = [];
  const pendingNodes = [parse(language, source).root()];
  for (const node of pendingNodes) {
    if (node.kind() === 'ERROR' || (node.text() === '' && !node.isNamed())) {
      errors.push(`line ${node.range().start.line + 1}: ${node.kind()} ${node.text()}`);
    }
    pendingNodes.push(...node.children());
  }
  return errors;
}

describe.each([
  { platform: 'iOS', pattern: 'ios/*.swift' },
  { platform: 'Android', pattern: 'android/src/**/*.kt' },
])('the $platform module', ({ pattern }) => {
  const paths = globSync(pattern, { cwd: MODULE_DIRECTORY });
  const source = paths.map(readModuleFile).join('\n');
  const clientSource = readFileSync(join(APP_DIRECTORY, 'src/services/engine-services-native.ts'), 'utf8');

  it.each(paths)('parses %s', (path) => {
    expect(findSyntaxErrors(extname(path), readModuleFile(path))).toEqual([]);
  });

  it('would not parse with a parenthesis missing', () => {
    expect(findSyntaxErrors(extname(pattern), source.replace(')', ''))).not.toEqual([]);
  });

  it('defines the functions that the app calls', () => {
    expect(listMatches(source, /AsyncFunction(?:<\w+>)?\("(\w+)"\)/g)).toEqual(
      listMatches(clientSource, /^ {2}(\w+)\(.*\): Promise/gm),
    );
  });

  it('declares and sends the events that the app listens for', () => {
    const expectedNames = listMatches(clientSource, /addListener\('(\w+)'/g);
    expect(listMatches(source, /sendEvent\("(\w+)"/g)).toEqual(expectedNames);
    expect(listMatches(source.match(/Events\(.*\)/)![0], /"(\w+)"/g)).toEqual(expectedNames);
  });

  it("sends the engine page's content security policy with every file", () => {
    const [policy] = readModuleFile('generated/engine/index.html').match(/default-src[^"]+/)!;
    expect(source).toContain(`"${policy}"`);
  });
});

it.each(globSync('**/*.kt', { cwd: LAUNCH_INTENTS_DIRECTORY }))('parses %s', (path) => {
  expect(findSyntaxErrors('.kt', readFileSync(join(LAUNCH_INTENTS_DIRECTORY, path), 'utf8'))).toEqual([]);
});

it('packages no file that Android would drop or unpack', () => {
  const paths = globSync('**', { cwd: join(MODULE_DIRECTORY, 'generated'), dot: true });
  expect(paths).toEqual(
    expect.arrayContaining([
      'engine/index.html',
      'engine/snapshots/csharp-0.bin',
      'engine/snapshots/fsharp-0.bin',
    ]),
  );
  expect(paths.filter((path) => /(^|\/)[._]|\.(gz|br)$/.test(path))).toEqual([]);
});
