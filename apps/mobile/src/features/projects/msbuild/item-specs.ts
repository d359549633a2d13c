import { getComparisonKey, normalizePath } from '../model/paths';
import type { PathSet } from '../model/names';

/** More wildcards than this match nothing, which bounds the backtracking of the regular expression. */
const MAX_WILDCARD_COUNT = 6;

/** Splits the value of `Include`, `Exclude`, `Remove` or `Update`. */
export function splitItemSpecs(value: string | undefined): string[] {
  return (value ?? '')
    .split(';')
    .map((spec) => spec.trim())
    .filter((spec) => spec !== '');
}

export function hasWildcard(spec: string): boolean {
  return /[*?]/.test(spec);
}

/** Returns the project-relative path of a spec, or null if it leaves the project's directory. */
export function toSpecPath(spec: string): string | null {
  return normalizePath(
    spec.replace(/%([0-9a-f]{2})/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16))),
  );
}

/** Escapes the characters that MSBuild would interpret in a path. */
export function toItemSpec(path: string): string {
  return path.replace(/[%$@';]/g, (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`);
}

const WILDCARD_PATTERNS: Record<string, string> = {
  '**/': '(?:.*/)?',
  '**': '.*',
  '*': '[^/]*',
  '?': '[^/]',
};

/** Returns the members of `paths` that a spec matches, without regard to letter case. */
export function matchItemSpec(spec: string, paths: string[], pathSet: PathSet): string[] {
  const specPath = toSpecPath(spec);
  if (specPath === null) return [];
  if (!hasWildcard(specPath)) {
    const path = pathSet.findFile(specPath);
    return path === undefined ? [] : [path];
  }
  if ((specPath.match(/\*\*?/g)?.length ?? 0) > MAX_WILDCARD_COUNT) return [];
  const pattern = getComparisonKey(specPath).replace(
    /\*\*\/|\*\*|[*?.+^${}()|[\]\\]/g,
    (token) => WILDCARD_PATTERNS[token] ?? `\\${token}`,
  );
  const expression = new RegExp(`^${pattern}$`);
  return paths.filter((path) => expression.test(getComparisonKey(path)));
}
