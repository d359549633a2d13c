import type { DocumentationLink, DocumentationPage, Language } from '@twosharp/protocol';

import { type EngineFiles, readJsonFile } from '../platform';
import {
  DOCUMENTATION_DIRECTORY,
  type DocumentationEntry,
  getLibraryName,
  getOverloadKey,
  getShardIndex,
  getTypeId,
  isTypeId,
  type LibraryName,
  SEARCH_INDEX_FILE_NAME,
  type SearchIndex,
  type Shard,
  TYPE_SUMMARIES_FILE_NAME,
  type TypeSummaries,
} from './documentation-files';
import { searchIndex } from './search-index';

const SEARCHED_LIBRARIES: Record<Language, LibraryName[]> = {
  csharp: ['twosharp', 'dotnet'],
  fsharp: ['fsharp', 'twosharp', 'dotnet'],
};

function createLink(
  documentationId: string,
  { name, namespace, signature, summary }: DocumentationEntry,
): DocumentationLink {
  return { documentationId, name, namespace, signature, summary };
}

/** Reads the generated documentation, a file at a time. */
export class DocumentationLibrary {
  private readonly loadedFiles = new Map<string, Promise<unknown>>();

  constructor(private readonly files: EngineFiles) {}

  async getSummary(documentationId: string): Promise<string> {
    const summary = isTypeId(documentationId)
      ? (await this.loadFile<TypeSummaries>(getLibraryName(documentationId), TYPE_SUMMARIES_FILE_NAME))[
          documentationId
        ]
      : (await this.loadShard(documentationId))[documentationId]?.summary;
    return summary ?? '';
  }

  async getPage(documentationId: string): Promise<DocumentationPage | null> {
    const shard = await this.loadShard(documentationId);
    const entry = shard[documentationId];
    if (!entry) return null;
    const getGroupKey = isTypeId(documentationId) ? getTypeId : getOverloadKey;
    const related = Object.entries(shard)
      .filter(([id]) => id !== documentationId && getGroupKey(id) === getGroupKey(documentationId))
      .map(([id, relatedEntry]) => createLink(id, relatedEntry));
    return {
      symbol: createLink(documentationId, entry),
      markdown: entry.markdown,
      containingType: isTypeId(documentationId) ? null : await this.getLink(getTypeId(documentationId)),
      related,
    };
  }

  async search(query: string, language: Language): Promise<DocumentationLink[]> {
    const indexes = await Promise.all(
      SEARCHED_LIBRARIES[language].map((libraryName) =>
        this.loadFile<SearchIndex>(libraryName, SEARCH_INDEX_FILE_NAME),
      ),
    );
    const links = await Promise.all(searchIndex(indexes.flat(), query).map((id) => this.getLink(id)));
    return links.filter((link) => link !== null);
  }

  private async getLink(documentationId: string): Promise<DocumentationLink | null> {
    const entry = (await this.loadShard(documentationId))[documentationId];
    return entry ? createLink(documentationId, entry) : null;
  }

  private loadShard(documentationId: string): Promise<Shard> {
    const libraryName = getLibraryName(documentationId);
    return this.loadFile<Shard>(libraryName, `${getShardIndex(documentationId, libraryName)}.json`);
  }

  private loadFile<Content>(libraryName: LibraryName, fileName: string): Promise<Content> {
    const path = `${DOCUMENTATION_DIRECTORY}/${libraryName}/${fileName}`;
    const content =
      this.loadedFiles.get(path) ??
      readJsonFile(this.files, path).catch((error: unknown) => {
        this.loadedFiles.delete(path);
        throw error;
      });
    this.loadedFiles.set(path, content);
    return content as Promise<Content>;
  }
}
