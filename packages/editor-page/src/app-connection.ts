import { Facet } from '@codemirror/state';
import type { EditorState } from '@codemirror/state';
import type { EditorEvent, LanguageQuery, LanguageResults } from '@twosharp/protocol/editor-page';

type QueryResult = LanguageResults[LanguageQuery['type']] | null;

/** The page's side of the bridge to the app. */
export class AppConnection {
  private readonly pendingQueries = new Map<number, (result: QueryResult) => void>();
  private lastQueryId = 0;

  constructor(readonly emit: (event: EditorEvent) => void) {}

  /** Asks the compiler about the file's current text. The result is null when the engine could not answer. */
  sendQuery<Query extends LanguageQuery>(
    fileId: string,
    query: Query,
  ): { queryId: number; result: Promise<LanguageResults[Query['type']] | null> } {
    const queryId = ++this.lastQueryId;
    const result = new Promise<QueryResult>((resolve) => this.pendingQueries.set(queryId, resolve));
    this.emit({ type: 'query', queryId, fileId, query });
    return { queryId, result: result as Promise<LanguageResults[Query['type']] | null> };
  }

  resolveQuery(queryId: number, result: QueryResult): void {
    this.pendingQueries.get(queryId)?.(result);
    this.pendingQueries.delete(queryId);
  }
}

interface FileContext {
  fileId: string;
  app: AppConnection;
}

export const fileContextFacet = Facet.define<FileContext, FileContext | undefined>({
  combine: (contexts) => contexts[0],
});

export function getFileContext(state: EditorState): FileContext {
  const context = state.facet(fileContextFacet);
  if (!context) throw new Error('The editor state was created without fileContextFacet.');
  return context;
}
