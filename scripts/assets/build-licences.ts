// Lists the third-party components that the app contains, with their licence texts, for Settings.
import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { glob } from 'tinyglobby';

import { writeGeneratedJson } from '../support/generated-file';
import { ROOT_DIRECTORY } from '../support/root-directory';

interface Component {
  name: string;
  version: string;
  licence: string;
  text: string;
}

interface PackageManifest {
  name: string;
  version: string;
  license?: unknown;
  dependencies?: Record<string, string>;
}

const NUGET_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules/.cache/nuget');
const BUILD_TIME_PROJECTS = ['engine/Twosharp.SymbolExport'];
const RUNTIME_PACKAGE_ID = 'microsoft.netcore.app.runtime.mono.browser-wasm';

/** Dependencies that run only on the build machine, together with their own dependencies. */
const BUILD_TOOL =
  /^(@types\/|@babel\/(?!runtime)|@testing-library\/|@jest\/|jest-|babel-|metro(?!-runtime)|hermes-compiler|@react-native\/(codegen|community-cli|gradle|babel)|@expo\/(cli|config|env|fingerprint|image-utils|local-build|metro(?!-runtime)|plist|prebuild|schema)|expo-modules-autolinking|(yargs|commander|glob|tinyglobby|chalk|ws)$)/;

/** React Native compiles these into the app. npm does not distribute them. */
const NATIVE_COMPONENTS = [
  ['Hermes', 'MIT', 'facebook/hermes'],
  ['Folly', 'Apache-2.0', 'facebook/folly'],
  ['Boost', 'BSL-1.0', 'boostorg/boost'],
  ['fmt', 'MIT', 'fmtlib/fmt'],
  ['glog', 'BSD-3-Clause', 'google/glog'],
  ['double-conversion', 'BSD-3-Clause', 'google/double-conversion'],
  ['fast_float', 'MIT', 'fastfloat/fast_float'],
  ['Fresco', 'MIT', 'facebook/fresco'],
  ['OkHttp', 'Apache-2.0', 'square/okhttp'],
  ['AndroidX', 'Apache-2.0', 'androidx/androidx'],
].map(([name = '', licence = '', repository]): Component => ({
  name,
  version: 'Native library',
  licence,
  text: `Used under the ${licence} licence. Its text and copyright notices are at https://github.com/${repository}.`,
}));

async function readJson<Value>(filePath: string): Promise<Value> {
  return JSON.parse(await readFile(filePath, 'utf8')) as Value;
}

async function readLicenceText(directory: string, licence: string, copyright = ''): Promise<string> {
  const fileNames = (await readdir(directory, { withFileTypes: true }))
    .filter((entry) => entry.isFile() && /^(licen[cs]e|notice|third-party-notices)/i.test(entry.name))
    .map(({ name }) => name);
  const texts = await Promise.all(
    fileNames.sort().map((name) => readFile(path.join(directory, name), 'utf8')),
  );
  const text =
    texts.join('\n\n') || `${copyright}\n\nUsed under the ${licence} licence: https://spdx.org/licenses/`;
  // The screen wraps the text, so line breaks inside a paragraph become spaces.
  return text
    .replace(/\r/g, '')
    .replace(/(?<=\S)[ \t]*\n[ \t]*(?=[\w("'])/g, ' ')
    .trim();
}

function resolvePackageDirectory(name: string, fromDirectory: string): string | undefined {
  const candidate = path.join(fromDirectory, 'node_modules', name);
  if (existsSync(candidate)) return candidate;
  const parent = path.dirname(fromDirectory);
  return parent === fromDirectory ? undefined : resolvePackageDirectory(name, parent);
}

async function collectNpmComponents(): Promise<Component[]> {
  const workspaceDirectories = await glob(['apps/mobile', 'packages/*'], {
    cwd: ROOT_DIRECTORY,
    absolute: true,
    onlyDirectories: true,
    expandDirectories: false,
  });
  const directories = new Set(workspaceDirectories);
  const components: Component[] = [];
  for (const directory of directories) {
    const manifest = await readJson<PackageManifest>(path.join(directory, 'package.json'));
    for (const dependency of Object.keys(manifest.dependencies ?? {})) {
      if (BUILD_TOOL.test(dependency) || dependency.startsWith('@twosharp/')) continue;
      const dependencyDirectory = resolvePackageDirectory(dependency, directory);
      if (dependencyDirectory) directories.add(dependencyDirectory);
    }
    if (workspaceDirectories.includes(directory)) continue;
    const licence = typeof manifest.license === 'string' ? manifest.license : 'See text';
    const { name, version } = manifest;
    components.push({ name, version, licence, text: await readLicenceText(directory, licence) });
  }
  return components;
}

async function readNuGetComponent(id: string, version: string): Promise<Component> {
  const directory = path.join(NUGET_DIRECTORY, id, version);
  const nuspec = await readFile(path.join(directory, `${id}.nuspec`), 'utf8');
  const getElement = (name: string) =>
    new RegExp(`<${name}(?: type="expression")?>([^<]+)<`).exec(nuspec)?.[1];
  const licence = getElement('license') ?? 'See text';
  const notice = [getElement('copyright') ?? `© ${getElement('authors')}`, getElement('projectUrl')].join(
    '\n\n',
  );
  const name = id === RUNTIME_PACKAGE_ID ? '.NET runtime and libraries' : (getElement('id') ?? id);
  return { name, version, licence, text: await readLicenceText(directory, licence, notice) };
}

/** Reads the packages that the engine's build has restored. Those without a `lib` directory are build tools. */
async function collectNuGetComponents(): Promise<Component[]> {
  const packagePaths = await glob(`${RUNTIME_PACKAGE_ID}/*`, { cwd: NUGET_DIRECTORY, onlyDirectories: true });
  const versions = new Map(
    packagePaths.sort().map((packagePath) => packagePath.split('/') as [string, string]),
  );
  for (const lockPath of await glob('engine/*/packages.lock.json', {
    cwd: ROOT_DIRECTORY,
    absolute: true,
    ignore: BUILD_TIME_PROJECTS,
  })) {
    const lock = await readJson<{ dependencies: Record<string, Record<string, { resolved?: string }>> }>(
      lockPath,
    );
    for (const [name, { resolved }] of Object.values(lock.dependencies).flatMap((target) =>
      Object.entries(target),
    )) {
      const id = name.toLowerCase();
      if (resolved && existsSync(path.join(NUGET_DIRECTORY, id, resolved, 'lib'))) versions.set(id, resolved);
    }
  }
  return Promise.all([...versions].map(([id, version]) => readNuGetComponent(id, version)));
}

const sortByName = (components: Component[]) =>
  [...new Map(components.map((component) => [component.name + component.version, component])).values()].sort(
    (first, second) => first.name.localeCompare(second.name, 'en'),
  );

const allComponents = [
  ...sortByName(await collectNuGetComponents()),
  ...sortByName([...(await collectNpmComponents()), ...NATIVE_COMPONENTS]),
];
const texts = [...new Set(allComponents.map(({ text }) => text))];
await writeGeneratedJson('apps/mobile/src/features/settings/generated/licences.json', {
  components: allComponents.map(({ text, ...component }) => ({
    ...component,
    textIndex: texts.indexOf(text),
  })),
  texts,
});
