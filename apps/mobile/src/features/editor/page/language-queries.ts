import type { CompletionItem } from '@twosharp/protocol';
import type { EditorCommand, EditorEventOf } from '@twosharp/protocol/editor-page';

import { getWorkspaceStore } from '@/features/projects/workspace-store';
import { requestLanguageService } from '@/features/run/request-engine';
import type { Services } from '@/services/services';

/** Passes the page's questions about a file on to the engine. */
export class LanguageQueries {
  private lastCompletions: { queryId: number; items: CompletionItem[] } | null = null;

  constructor(
    private readonly services: Services,
    private readonly send: (command: EditorCommand) => void,
  ) {}

  async answer({ queryId, fileId, query: { type, ...fields } }: EditorEventOf<'query'>): Promise<void> {
    const { files, compilePaths } = getWorkspaceStore(this.services).getState();
    const path = files.find(({ id }) => id === fileId)?.path;
    // The editor works without the engine, so a request that fails only leaves its list or its colours out.
    const result =
      path !== undefined && compilePaths.includes(path)
        ? await requestLanguageService(this.services, type, { path, ...fields }).catch(() => null)
        : null;
    if (result?.type === 'completions') this.lastCompletions = { queryId, items: result.items };
    this.send({ type: 'queryResult', queryId, result });
  }

  getCompletionItem({ queryId, itemIndex }: EditorEventOf<'completionPressed'>): CompletionItem | undefined {
    return this.lastCompletions?.queryId === queryId ? this.lastCompletions.items[itemIndex] : undefined;
  }
}
