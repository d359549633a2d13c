import { getBaseName, getDirectory } from '../model/paths';

export interface TreeRow {
  path: string;
  name: string;
  depth: number;
  isDirectory: boolean;
  isExpanded: boolean;
}

/** Pads numbers, so that `Level2` sorts before `Level10`. `localeCompare` is a slow native call on Hermes. */
function getSortKey(path: string): string {
  return path.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(10, '0'));
}

export function getDirectories(paths: string[]): string[] {
  const directories = new Set<string>();
  for (const path of paths) {
    for (let directory = getDirectory(path); directory; directory = getDirectory(directory)) {
      directories.add(directory);
    }
  }
  return sortPaths([...directories]);
}

function sortPaths(paths: string[]): string[] {
  return paths
    .map((path) => ({ path, key: getSortKey(path) }))
    .sort((first, second) => (first.key < second.key ? -1 : 1))
    .map(({ path }) => path);
}

/** Returns the visible rows of the tree: in each directory, its subdirectories and then its files. */
export function getTreeRows(paths: string[], isExpanded: (directory: string) => boolean): TreeRow[] {
  const directories = new Set(getDirectories(paths));
  const childrenByDirectory = new Map<string, string[]>(['', ...directories].map((path) => [path, []]));
  for (const path of [...directories, ...sortPaths(paths)])
    childrenByDirectory.get(getDirectory(path))?.push(path);

  const getRows = (directory: string, depth: number): TreeRow[] =>
    (childrenByDirectory.get(directory) ?? []).flatMap((path) => {
      const isDirectory = directories.has(path);
      const row = {
        path,
        name: getBaseName(path),
        depth,
        isDirectory,
        isExpanded: isDirectory && isExpanded(path),
      };
      return row.isExpanded ? [row, ...getRows(path, depth + 1)] : [row];
    });
  return getRows('', 0);
}
