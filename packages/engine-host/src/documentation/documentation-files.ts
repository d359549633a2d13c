import type { DocumentationLink } from '@twosharp/protocol';

/** Each library is generated and cached separately. */
export type LibraryName = 'dotnet' | 'fsharp' | 'twosharp';

export interface DocumentationEntry extends Omit<DocumentationLink, 'documentationId'> {
  markdown: string;
}

/** A type and all its members are in one shard, by documentation id. */
export type Shard = Record<string, DocumentationEntry>;

/** The summary of every type, because one completion list names types from every shard. */
export type TypeSummaries = Record<string, string>;

/** One row for each name, whatever its number of overloads. */
export type SearchIndex = [name: string, documentationId: string][];

export const SHARD_COUNTS: Record<LibraryName, number> = { dotnet: 128, fsharp: 8, twosharp: 1 };

export const DOCUMENTATION_DIRECTORY = 'documentation';
export const TYPE_SUMMARIES_FILE_NAME = 'types.json';
export const SEARCH_INDEX_FILE_NAME = 'search.json';

export const isTypeId = (documentationId: string) => documentationId.startsWith('T:');

/** Returns the id without its parameter list and generic arity, which overloads share. */
export const getOverloadKey = (documentationId: string) => documentationId.replace(/(``\d+)?(\(.*)?$/, '');

/** Returns the id of a member's type, or the id itself for a type. */
export function getTypeId(documentationId: string): string {
  if (isTypeId(documentationId)) return documentationId;
  const overloadKey = getOverloadKey(documentationId);
  return `T:${overloadKey.slice(2, overloadKey.lastIndexOf('.'))}`;
}

export function getLibraryName(documentationId: string): LibraryName {
  if (documentationId.startsWith('Microsoft.FSharp.', 2)) return 'fsharp';
  return documentationId.startsWith('Twosharp.', 2) ? 'twosharp' : 'dotnet';
}

export function getShardIndex(documentationId: string, libraryName: LibraryName): number {
  let hash = 0;
  for (const character of getTypeId(documentationId)) hash = (hash * 31 + character.charCodeAt(0)) >>> 0;
  return hash % SHARD_COUNTS[libraryName];
}
