import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { parseXml } from '@rgrove/parse-xml';
import { glob } from 'tinyglobby';

import {
  DOCUMENTATION_DIRECTORY,
  type DocumentationEntry,
  getOverloadKey,
  getShardIndex,
  isTypeId,
  type LibraryName,
  SEARCH_INDEX_FILE_NAME,
  type SearchIndex,
  type Shard,
  SHARD_COUNTS,
  TYPE_SUMMARIES_FILE_NAME,
  type TypeSummaries,
} from '../../packages/engine-host/src/documentation/documentation-files';
import {
  findElements,
  renderMember,
} from '../../packages/engine-host/src/documentation/render-documentation';
import { ROOT_DIRECTORY } from '../support/root-directory';
import { runDotnet } from '../support/run-dotnet';
import { createLibraryPart } from './dotnet-parts';
import { addFSharpSymbols, type ExportedSymbols } from './documentation-symbols';
import { computeKey, ensurePart } from './part-cache';

const EXPORT_TOOL_NAME = 'Twosharp.SymbolExport';
const GENERATOR_SOURCES = [
  'scripts/engine/{build-documentation,documentation-symbols}.ts',
  'packages/engine-host/src/documentation/{documentation-files,render-documentation}.ts',
  `engine/${EXPORT_TOOL_NAME}/*.cs`,
];

/** These instruction sets do not exist in WebAssembly, and are a sixth of the documentation. */
const EXCLUDED_NAMESPACE_PATTERN = /^System\.Runtime\.Intrinsics\.(X86|Arm)/;

const getXmlPath = (assemblyPath: string) => assemblyPath.replace(/\.dll$/, '.xml');

async function exportSymbols(
  assemblyPaths: string[],
  standardLibraryDirectory: string,
  outputDirectory: string,
): Promise<ExportedSymbols> {
  const projectPath = join(ROOT_DIRECTORY, 'engine', EXPORT_TOOL_NAME, `${EXPORT_TOOL_NAME}.csproj`);
  const toolDirectory = await ensurePart(await createLibraryPart('symbol-export', projectPath));
  const outputPath = join(outputDirectory, 'symbols.json');
  await runDotnet([
    join(toolDirectory, `${EXPORT_TOOL_NAME}.dll`),
    outputPath,
    standardLibraryDirectory,
    ...assemblyPaths,
  ]);
  const symbols = JSON.parse(await readFile(outputPath, 'utf8')) as ExportedSymbols;
  await rm(outputPath);
  return symbols;
}

async function readEntries(
  assemblyPaths: string[],
  symbols: ExportedSymbols,
): Promise<Map<string, DocumentationEntry>> {
  const entries = new Map<string, DocumentationEntry>();
  for (const assemblyPath of assemblyPaths) {
    const { root } = parseXml(await readFile(getXmlPath(assemblyPath), 'utf8'));
    const members = root
      ? findElements(root, ['members']).flatMap((list) => findElements(list, ['member']))
      : [];
    const assemblySymbols =
      getAssemblyLibraryName(assemblyPath) === 'fsharp'
        ? addFSharpSymbols(
            symbols,
            members.map(({ attributes }) => attributes.name ?? ''),
          )
        : symbols;
    for (const member of members) {
      const documentationId = member.attributes.name ?? '';
      const symbol = assemblySymbols[documentationId];
      if (symbol && !EXCLUDED_NAMESPACE_PATTERN.test(symbol.namespace)) {
        entries.set(documentationId, { ...symbol, ...renderMember(member) });
      }
    }
  }
  return entries;
}

async function writeLibrary(
  libraryName: LibraryName,
  entries: Map<string, DocumentationEntry>,
  outputDirectory: string,
): Promise<void> {
  const shards = Array.from({ length: SHARD_COUNTS[libraryName] }, (): Shard => ({}));
  const typeSummaries: TypeSummaries = {};
  const searchRows = new Map<string, SearchIndex[number]>();
  for (const [id, entry] of [...entries].sort(([, left], [, right]) =>
    left.name.localeCompare(right.name, 'en'),
  )) {
    Object.assign(shards[getShardIndex(id, libraryName)] ?? {}, { [id]: entry });
    if (isTypeId(id)) typeSummaries[id] = entry.summary;
    if (!searchRows.has(getOverloadKey(id))) searchRows.set(getOverloadKey(id), [entry.name, id]);
  }
  const writeJson = (fileName: string, value: unknown) =>
    writeFile(join(outputDirectory, fileName), JSON.stringify(value));
  await Promise.all(shards.map((shard, index) => writeJson(`${index}.json`, shard)));
  await writeJson(TYPE_SUMMARIES_FILE_NAME, typeSummaries);
  await writeJson(SEARCH_INDEX_FILE_NAME, [...searchRows.values()]);
}

function getAssemblyLibraryName(assemblyPath: string): LibraryName {
  if (basename(assemblyPath) === 'FSharp.Core.dll') return 'fsharp';
  return basename(assemblyPath).startsWith('Twosharp.') ? 'twosharp' : 'dotnet';
}

/**
 * Turns the XML documentation beside each of `referencePaths` into the JSON files that the engine host reads.
 * Returns the directory of each library's files.
 */
export async function ensureDocumentation(
  referencePaths: string[],
  standardLibraryDirectory: string,
): Promise<Map<LibraryName, string>> {
  const generatorPaths = await glob(GENERATOR_SOURCES, { cwd: ROOT_DIRECTORY, absolute: true });
  const partDirectories = new Map<LibraryName, string>();
  for (const libraryName of Object.keys(SHARD_COUNTS) as LibraryName[]) {
    const assemblyPaths = referencePaths.filter(
      (path) => getAssemblyLibraryName(path) === libraryName && existsSync(getXmlPath(path)),
    );
    const xmlHash = createHash('sha1');
    for (const path of assemblyPaths) xmlHash.update(await readFile(getXmlPath(path)));
    const partDirectory = await ensurePart({
      name: `documentation-${libraryName}`,
      key: await computeKey(generatorPaths, [xmlHash.digest('hex')]),
      async build(outputDirectory) {
        const symbols = await exportSymbols(assemblyPaths, standardLibraryDirectory, outputDirectory);
        await writeLibrary(libraryName, await readEntries(assemblyPaths, symbols), outputDirectory);
      },
    });
    partDirectories.set(libraryName, partDirectory);
  }
  return partDirectories;
}

/** Copies each of `partDirectories` into `engineDirectory`, unless that version is already there. */
export async function copyDocumentation(
  engineDirectory: string,
  partDirectories: Map<LibraryName, string>,
): Promise<void> {
  for (const [libraryName, partDirectory] of partDirectories) {
    const directory = join(engineDirectory, DOCUMENTATION_DIRECTORY, libraryName);
    const stampPath = join(directory, `${basename(partDirectory)}.key`);
    if (existsSync(stampPath)) continue;
    await rm(directory, { recursive: true, force: true });
    await cp(partDirectory, directory, { recursive: true });
    await writeFile(stampPath, '');
  }
}
