import type { FrameworkName, LangVersion } from '@twosharp/protocol/program';

import { getComparisonKey } from '../model/paths';
import { evaluateProject, parseProjectXml } from './evaluate-project';
import { splitItemSpecs, toItemSpec, toSpecPath } from './item-specs';
import { APP_LANG_VERSION_PROPERTY, findFramework, readProjectFile } from './read-project-file';
import type { ProjectFileInput } from './read-project-file';
import {
  appendChild,
  applyEdits,
  escapeXml,
  insertBefore,
  removeElement,
  setAttribute,
  setContent,
} from './xml-source';
import type { TextEdit, XmlElement } from './xml-source';

// Each function returns the new text of the project file, and changes only the elements that it must.

const LANG_VERSION_VALUES: Record<LangVersion, string> = {
  '4': '4.7',
  '6': '6',
  '7': '7.3',
  latest: 'latest',
};
const ITEM_ATTRIBUTES = ['Include', 'Update', 'Remove', 'Exclude'];

/** C# 6 and 7 reject implicit usings and nullable reference types, so these properties carry a condition. */
export const MODERN_CSHARP_CONDITION = "'$(LangVersion)' != '6' and '$(LangVersion)' != '7.3'";

const isUnconditional = (element: XmlElement) => element.attributes.Condition === undefined;

function findGroups(root: XmlElement, name: string): XmlElement[] {
  return root.children.filter((child) => child.name === name && isUnconditional(child));
}

function findItems(parent: XmlElement): XmlElement[] {
  if (parent.name === 'ItemGroup') return parent.children;
  return parent.children.filter(({ name }) => name !== 'Target').flatMap(findItems);
}

function appendGroup(source: string, root: XmlElement, name: string, lines: string[]): TextEdit {
  const markup = [`<${name}>`, ...lines.map((line) => `  ${line}`), `</${name}>`];
  // A legacy project imports its targets last, and they must see the new group.
  const lastChild = root.children.at(-1);
  return lastChild?.name === 'Import'
    ? insertBefore(source, lastChild, markup)
    : appendChild(source, root, markup);
}

function appendItems(source: string, type: string, attribute: string, specs: string[]): string {
  if (specs.length === 0) return source;
  const root = parseProjectXml(source);
  const lines = specs.map((spec) => `<${type} ${attribute}="${escapeXml(spec)}" />`);
  const group = findGroups(root, 'ItemGroup')
    .filter(({ children }) => children.length === 0 || children.some(({ name }) => name === type))
    .at(-1);
  return applyEdits(source, [
    group ? appendChild(source, group, lines) : appendGroup(source, root, 'ItemGroup', lines),
  ]);
}

/** Replaces each item spec with the result of `mapSpec`. Null removes it, and an item left without any. */
function mapItemSpecs(source: string, mapSpec: (spec: string, item: XmlElement) => string | null): string {
  const edits = findItems(parseProjectXml(source)).flatMap((item) => {
    const itemEdits: TextEdit[] = [];
    for (const attribute of ITEM_ATTRIBUTES) {
      const specs = splitItemSpecs(item.attributes[attribute]);
      const value = specs.flatMap((spec) => mapSpec(spec, item) ?? []).join(';');
      if (value === specs.join(';')) continue;
      if (value === '' && attribute !== 'Exclude') return [removeElement(source, item)];
      itemEdits.push(setAttribute(source, item, attribute, value));
    }
    return itemEdits;
  });
  return applyEdits(source, edits);
}

const getSpecKey = (spec: string) => getComparisonKey(toSpecPath(spec) ?? '');

/** A new property comes first in its group, so that the conditions after it can read it. */
function setProperty(source: string, name: string, value: string): string {
  const project = evaluateProject(source);
  const element = project.getPropertyElement(name);
  if (element) return applyEdits(source, [setContent(element, value)]);
  const lines = [`<${name}>${value}</${name}>`];
  const firstProperty = findGroups(project.root, 'PropertyGroup')[0]?.children[0];
  return applyEdits(source, [
    firstProperty
      ? insertBefore(source, firstProperty, lines)
      : appendGroup(source, project.root, 'PropertyGroup', lines),
  ]);
}

function setFSharpLangVersion(input: ProjectFileInput, langVersion: LangVersion): string {
  if (langVersion === '4')
    return setProperty(input.source, APP_LANG_VERSION_PROPERTY, LANG_VERSION_VALUES['4']);
  const element = evaluateProject(input.source).getPropertyElement(APP_LANG_VERSION_PROPERTY);
  const source = applyEdits(input.source, element ? [removeElement(input.source, element)] : []);
  const isLatest = readProjectFile({ ...input, source }).langVersion === 'latest';
  return isLatest ? source : setProperty(source, 'LangVersion', LANG_VERSION_VALUES.latest);
}

export function setLangVersion(input: ProjectFileInput, langVersion: LangVersion): string {
  if (input.language === 'fsharp') return setFSharpLangVersion(input, langVersion);
  const source = setProperty(input.source, 'LangVersion', LANG_VERSION_VALUES[langVersion]);
  if (langVersion === 'latest') return source;
  const project = evaluateProject(source, input.sharedSource);
  return ['ImplicitUsings', 'Nullable']
    .filter((name) => !/^(|disable|false)$/i.test(project.getProperty(name)))
    .reduce(disableForOldCSharp, source);
}

function disableForOldCSharp(source: string, propertyName: string): string {
  const project = evaluateProject(source);
  const element = project.getPropertyElement(propertyName);
  const versionElement = project.getPropertyElement('LangVersion');
  if (element && versionElement && isUnconditional(element) && versionElement.start < element.start) {
    return applyEdits(source, [setAttribute(source, element, 'Condition', MODERN_CSHARP_CONDITION)]);
  }
  const line = `<${propertyName} Condition="!(${MODERN_CSHARP_CONDITION})">disable</${propertyName}>`;
  return applyEdits(source, [appendGroup(source, project.root, 'PropertyGroup', [line])]);
}

export function setFrameworkReference(
  source: string,
  framework: FrameworkName,
  isReferenced: boolean,
): string {
  if (isReferenced) return appendItems(source, 'Reference', 'Include', [framework]);
  return mapItemSpecs(source, (spec, item) =>
    item.name.endsWith('Reference') && findFramework(spec.replace(/,.*/, '')) === framework ? null : spec,
  );
}

/** Renames the items that name a file. `newPaths` maps each old path to its new one, or to null if deleted. */
export function renameItems(source: string, newPaths: Map<string, string | null>): string {
  const newPathsByKey = new Map([...newPaths].map(([path, newPath]) => [getComparisonKey(path), newPath]));
  return mapItemSpecs(source, (spec) => {
    const newPath = newPathsByKey.get(getSpecKey(spec));
    if (newPath === undefined) return spec;
    if (newPath === null) return null;
    return toItemSpec(spec.includes('\\') ? newPath.replace(/\//g, '\\') : newPath);
  });
}

/** Makes the project compile exactly `compilePaths`: for F#, in that order. */
export function setCompilePaths(input: ProjectFileInput, compilePaths: string[]): string {
  const currentPaths = readProjectFile(input).compilePaths;
  const [current, expected] = [new Set(currentPaths), new Set(compilePaths)];
  const addedPaths = compilePaths.filter((path) => !current.has(path));
  const removedPaths = currentPaths.filter((path) => !expected.has(path));
  let source = appendItems(input.source, 'Compile', 'Include', addedPaths.map(toItemSpec));
  source = appendItems(source, 'Compile', 'Remove', removedPaths.map(toItemSpec));
  if (input.language === 'csharp') return source;

  const isInOrder = (text: string) =>
    readProjectFile({ ...input, source: text }).compilePaths.join('\n') === compilePaths.join('\n');
  if (isInOrder(source)) return source;
  const reordered = reorderCompileItems(source, compilePaths);
  if (isInOrder(reordered)) return reordered;
  // Wildcards or conditions decide the order, so the files are listed one by one after them.
  const lines = [RESET_ITEM, ...compilePaths.map(formatCompileItem)];
  return applyEdits(source, [appendGroup(source, parseProjectXml(source), 'ItemGroup', lines)]);
}

const RESET_ITEM = '<Compile Remove="**" />';
const formatCompileItem = (path: string) => `<Compile Include="${escapeXml(toItemSpec(path))}" />`;

/** Permutes the `Compile` elements that name one file each, with their metadata. */
function reorderCompileItems(source: string, compilePaths: string[]): string {
  const indexes = new Map(compilePaths.map((path, index) => [getComparisonKey(path), index]));
  const getIndex = (item: XmlElement) => indexes.get(getSpecKey(item.attributes.Include ?? '')) ?? -1;
  const resetOffset = source.lastIndexOf(RESET_ITEM);
  const items = findItems(parseProjectXml(source)).filter(
    (item) => item.name === 'Compile' && item.start > resetOffset && getIndex(item) >= 0,
  );
  const sortedMarkup = [...items]
    .sort((first, second) => getIndex(first) - getIndex(second))
    .map(({ start, end }) => source.slice(start, end));
  return applyEdits(
    source,
    items.map(({ start, end }, index) => ({ start, end, text: sortedMarkup[index] ?? '' })),
  );
}
