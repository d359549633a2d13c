import { getTypeId, type SearchIndex } from './documentation-files';

const MAX_RESULT_COUNT = 30;

/** Lower is better: the whole name, then the member's name, then a prefix of either, then any part. */
function rankMatch(name: string, query: string): number {
  if (name === query) return 0;
  if (name.endsWith(`.${query}`)) return 1;
  if (name.startsWith(query)) return 2;
  return name.includes(`.${query}`) ? 3 : 4;
}

/** Matches the ids of the types that most programs use. */
const COMMON_TYPE_PATTERN =
  /^T:(Twosharp\..*|Microsoft\.FSharp\.(Core|Collections)|System|System\.(Collections\.Generic|Linq|IO|Text|Threading\.Tasks))\.[^.]+$/;
const UNCOMMON_TYPE_PENALTY = 2.5;

/** Returns the ids of the best matches. The words of `query` may be separated by spaces or dots. */
export function searchIndex(index: SearchIndex, query: string): string[] {
  const words = query
    .toLowerCase()
    .split(/[\s.]+/)
    .filter(Boolean);
  if (words.length === 0) return [];
  const matches = index.flatMap(([name, id]) => {
    const lowerCaseName = name.toLowerCase();
    if (!words.every((word) => lowerCaseName.includes(word))) return [];
    const rank =
      rankMatch(lowerCaseName, words.join('.')) +
      (COMMON_TYPE_PATTERN.test(getTypeId(id)) ? 0 : UNCOMMON_TYPE_PENALTY);
    return [{ id, rank, length: name.length }];
  });
  matches.sort((left, right) => left.rank - right.rank || left.length - right.length);
  return matches.slice(0, MAX_RESULT_COUNT).map(({ id }) => id);
}
