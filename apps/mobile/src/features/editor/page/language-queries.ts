import type { CompletionItem } from '@twosharp/protocol';
import type { EditorCommand, EditorEventOf } from '@twosharp/protocol/editor-page';

import { getWorkspaceStore } from '@/features/projects/workspace-store';
import { requestLanguageService } from '@/features/run/request-engine';
import type { Services } from '@/services/services';

import { selectActiveFile } from '../active-file';
import type { FileSync } from './file-sync';
import { SemanticTokenCache } from './semantic-token-cache';

/** Passes the page's requests about a file on to the engine. */
export class LanguageQueries {
  private readonly tokenCache: SemanticTokenCache;
  private lastCompletions: { queryId: number; items: CompletionItem[] } | null = null;

  constructor(
    private readonly services: Services,
    projectId: string,
    private readonly files: FileSync,
    private readonly send: (command: EditorCommand) => void,
  ) {
    this.tokenCache = new SemanticTokenCache(services, projectId);
  }

  async answer({ queryId, fileId, query: { type, ...fields } }: EditorEventOf<'query'>): Promise<void> {
    const { files, compilePaths } = getWorkspaceStore(this.services).getState();
    const file = files.find(({ id, path }) => id === fileId && compilePaths.includes(path));
    if (!file) return this.send({ type: 'queryResult', queryId, result: null });

    // The editor works without the engine, so a request that fails only leaves its list or its colours out.
    const result = await requestLanguageService(this.services, type, { path: file.path, ...fields }).catch(
      () => null,
    );
    if (result?.type === 'completions') this.lastCompletions = { queryId, items: result.items };
    if (result?.type === 'semanticTokens') this.tokenCache.write(fileId, file.content, result.tokens);
    this.send({ type: 'queryResult', queryId, result });
  }

  getCompletionItem({ queryId, itemIndex }: EditorEventOf<'completionPressed'>): CompletionItem | undefined {
    return this.lastCompletions?.queryId === queryId ? this.lastCompletions.items[itemIndex] : undefined;
  }

  /** Shows the active file's stored colours, if its text is still the one that they were computed for. */
  async restoreSemanticTokens(): Promise<void> {
    const file = selectActiveFile(getWorkspaceStore(this.services).getState());
    const tokens = file && (await this.tokenCache.read(file.id, file.content));
    if (!tokens) return;
    const revision = this.files.getLoadedFile(file.id)?.findRevision(file.content) ?? null;
    if (revision !== null) this.send({ type: 'setSemanticTokens', fileId: file.id, revision, tokens });
  }

  dispose(): void {
    this.tokenCache.flush();
  }
}
