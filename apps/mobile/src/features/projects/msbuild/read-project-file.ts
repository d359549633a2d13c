import { FRAMEWORK_NAMES } from '@twosharp/protocol/program';
import type { CompilerOptions, FrameworkName, LangVersion, Language } from '@twosharp/protocol/program';

import { PathSet } from '../model/names';
import { isCompilableIn } from '../model/paths';
import { evaluateProject } from './evaluate-project';
import type { EvaluatedItem, EvaluatedProject } from './evaluate-project';
import { hasWildcard, matchItemSpec, splitItemSpecs, toSpecPath } from './item-specs';

export interface ProjectFileInput {
  source: string;
  /** The text of `Directory.Build.props`. */
  sharedSource?: string;
  language: Language;
  /** Every file of the project. */
  paths: string[];
}

/** Something in the project file that the app cannot honour. */
interface ProjectProblem {
  code: 'TWO101' | 'TWO102';
  line: number;
  message: string;
}

export interface ProjectSettings {
  langVersion: LangVersion;
  references: FrameworkName[];
  options: CompilerOptions;
  /** In compilation order. */
  compilePaths: string[];
  /** The C# directives that the project's `Using` items stand for. */
  globalUsings: string[];
  problems: ProjectProblem[];
}

/** The .NET 10 SDK refuses F# 4.7 (error FS3880), so that choice is kept in a property that only the app reads. */
export const APP_LANG_VERSION_PROPERTY = 'TwosharpLangVersion';

const UNSUPPORTED_ITEM_LABELS = new Map([
  ['packagereference', 'The package'],
  ['projectreference', 'The referenced project'],
  ['reference', 'The assembly'],
  ['frameworkreference', 'The framework'],
  ['comreference', 'The COM reference'],
  ['embeddedresource', 'The embedded resource'],
]);
const UNSUPPORTED_PROPERTIES = ['UseWPF', 'UseWindowsForms', 'UseMaui', 'CheckForOverflowUnderflow'];
const STANDARD_ASSEMBLY =
  /^(System(\.(?!Windows|Web\b|Drawing).+)?|mscorlib|netstandard|Microsoft\.CSharp)$/i;

const isTrue = (value: string | undefined) => /^(true|enable)$/i.test(value ?? '');

/** Returns the names in an item's `Include`, without an assembly's version and culture. */
function getItemNames(item: EvaluatedItem): string[] {
  return splitItemSpecs(item.getValue('Include')).map((spec) => spec.replace(/,.*/, ''));
}

export function findFramework(name: string): FrameworkName | undefined {
  return FRAMEWORK_NAMES.find((framework) => framework.toLowerCase() === name.toLowerCase());
}

function readLangVersion(project: EvaluatedProject, language: Language): LangVersion {
  const value = project.getProperty(APP_LANG_VERSION_PROPERTY) || project.getProperty('LangVersion');
  const version = /^iso-/i.test(value) ? 1 : parseFloat(value);
  if (language === 'fsharp') return version < 5 ? '4' : 'latest';
  if (version < 7) return '6';
  return version < 8 ? '7' : 'latest';
}

function readOptions(project: EvaluatedProject): CompilerOptions {
  const nullable = project.getProperty('Nullable').toLowerCase();
  const outputType = project.getProperty('OutputType') || (/Web|Worker/.test(project.sdk ?? '') ? 'Exe' : '');
  const assemblyName = project.getProperty('AssemblyName');
  return {
    ...(/^\w[\w.-]*$/.test(assemblyName) && { assemblyName }),
    outputKind: /exe$/i.test(outputType) ? 'executable' : 'library',
    nullable:
      (['enable', 'warnings', 'annotations'] as const).find((value) => value === nullable) ?? 'disable',
    implicitUsings: isTrue(project.getProperty('ImplicitUsings')),
    defineConstants: project
      .getProperty('DefineConstants')
      .split(/[;,\s]+/)
      .filter((symbol) => /^[a-z_]\w*$/i.test(symbol)),
    allowUnsafeBlocks: isTrue(project.getProperty('AllowUnsafeBlocks')),
  };
}

function readCompilePaths(project: EvaluatedProject, { language, paths }: ProjectFileInput): string[] {
  const sourcePaths = paths.filter((path) => isCompilableIn(path, { language, kind: 'project' })).sort();
  const pathSet = new PathSet(sourcePaths);
  const matchSpecs = (value: string | undefined) =>
    splitItemSpecs(value).flatMap((spec) => matchItemSpec(spec, sourcePaths, pathSet));

  const defaultItems = project.getProperty('EnableDefaultCompileItems') || String(language === 'csharp');
  const hasDefaultItems =
    project.sdk !== null &&
    isTrue(defaultItems) &&
    isTrue(project.getProperty('EnableDefaultItems') || 'true');
  const compilePaths = new Set(hasDefaultItems ? sourcePaths : []);
  matchSpecs(project.getProperty('DefaultItemExcludes')).forEach((path) => compilePaths.delete(path));

  for (const item of project.items.filter(({ type }) => type === 'compile')) {
    const excludedPaths = new Set(matchSpecs(item.getValue('Exclude')));
    matchSpecs(item.getValue('Include')).forEach((path) => excludedPaths.has(path) || compilePaths.add(path));
    matchSpecs(item.getValue('Remove')).forEach((path) => compilePaths.delete(path));
  }
  return [...compilePaths];
}

function readGlobalUsings({ items }: EvaluatedProject): string[] {
  return items
    .filter(({ type }) => type === 'using')
    .flatMap((item) => {
      const alias = item.getValue('Alias');
      const prefix = isTrue(item.getValue('Static')) ? 'static ' : alias ? `${alias} = ` : '';
      return splitItemSpecs(item.getValue('Include')).map((name) => `global using ${prefix}global::${name};`);
    });
}

function findUnsupportedFeatures(project: EvaluatedProject): ProjectProblem[] {
  const describeFeature = (line: number, subject: string): ProjectProblem => ({
    code: 'TWO101',
    line,
    message: `${subject} isn’t available in Twosharp. It stays in the project file.`,
  });
  const isBundled = (type: string, name: string) =>
    name === 'FSharp.Core' ||
    findFramework(name) !== undefined ||
    (type === 'reference' && STANDARD_ASSEMBLY.test(name));

  const itemProblems = project.items.flatMap((item) => {
    const label = UNSUPPORTED_ITEM_LABELS.get(item.type);
    const names = label ? getItemNames(item).filter((name) => !isBundled(item.type, name)) : [];
    return names.map((name) => describeFeature(item.element.line, `${label} ${name}`));
  });
  const propertyProblems = UNSUPPORTED_PROPERTIES.filter((name) => isTrue(project.getProperty(name))).map(
    (name) => describeFeature(project.getPropertyElement(name)?.line ?? 1, `The setting ${name}`),
  );
  const isStandardSdk = project.sdk === null || /^Microsoft\.NET\.Sdk(\/|$)/i.test(project.sdk);
  const sdkProblems = isStandardSdk ? [] : [describeFeature(project.root.line, `The SDK ${project.sdk}`)];
  return [...sdkProblems, ...propertyProblems, ...itemProblems];
}

function findMissingFiles({ items }: EvaluatedProject, paths: string[]): ProjectProblem[] {
  const pathSet = new PathSet(paths);
  return items
    .filter(({ type }) => type === 'compile')
    .flatMap((item) =>
      splitItemSpecs(item.getValue('Include')).flatMap((spec): ProjectProblem[] => {
        const path = toSpecPath(spec);
        if (path !== null && (hasWildcard(path) || pathSet.findFile(path))) return [];
        const message =
          path === null
            ? `${spec} is outside the project’s folder, so it is left out.`
            : `${path} is listed in the project file, but is missing.`;
        return [{ code: 'TWO102', line: item.element.line, message }];
      }),
    );
}

/** Reads an SDK-style or a legacy `.csproj` or `.fsproj` file. Throws `MalformedXmlError`. */
export function readProjectFile(input: ProjectFileInput): ProjectSettings {
  const project = evaluateProject(input.source, input.sharedSource);
  const referenceNames = project.items.filter(({ type }) => type.endsWith('reference')).flatMap(getItemNames);
  return {
    langVersion: readLangVersion(project, input.language),
    references: FRAMEWORK_NAMES.filter((name) => referenceNames.map(findFramework).includes(name)),
    options: readOptions(project),
    compilePaths: readCompilePaths(project, input),
    globalUsings: input.language === 'csharp' ? readGlobalUsings(project) : [],
    problems: [...findUnsupportedFeatures(project), ...findMissingFiles(project, input.paths)],
  };
}
