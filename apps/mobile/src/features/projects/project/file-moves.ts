import { PathSet, getFilePathError, getPathError } from '../model/names';
import { isInDirectory } from '../model/paths';
import type { ProjectType } from '../model/program';

/** Maps the old path of each file to its new one, when the file or directory at `path` becomes `newPath`. */
export function getMovedPaths(paths: string[], path: string, newPath: string): Map<string, string> {
  const movedPaths = paths.filter((other) => other === path || isInDirectory(other, path));
  return new Map(movedPaths.map((other) => [other, newPath + other.slice(path.length)]));
}

/** Returns the message for a rename or move that is not possible, or null. */
export function getMoveError(
  project: ProjectType,
  paths: string[],
  path: string,
  newPath: string,
): string | null {
  const movedPaths = getMovedPaths(paths, path, newPath);
  const otherPaths = paths.filter((other) => !movedPaths.has(other));
  if (movedPaths.has(path)) return getFilePathError(newPath, project, otherPaths, path);
  const pathSet = new PathSet(otherPaths);
  const errors = [...movedPaths.values()].map((moved) => getPathError(moved) ?? pathSet.getClashError(moved));
  return getPathError(newPath) ?? errors.find((error) => error !== null) ?? null;
}
