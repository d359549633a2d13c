import type { Position, SymbolDescription } from '@twosharp/protocol';
import {
  type EditingAction,
  type EditorAppearance,
  type EditorCommand,
  type EditorEvent,
  type EditorEventOf,
  editorEventSchema,
  type FileRange,
} from '@twosharp/protocol/editor-page';
import { router } from 'expo-router';

import { playSelectionHaptic } from '@/components/haptics';
import { getDocsStore } from '@/features/docs/docs-store';
import { getWorkspaceStore } from '@/features/projects/workspace-store';
import { getRunStore } from '@/features/run/run-store';
import { getWatchStore } from '@/features/watch/watch-store';
import type { PageViewHandle } from '@/services/core-services';
import type { Services } from '@/services/services';

import { selectActiveFile } from './active-file';
import { runCommand } from './editor-commands';
import { createEditorStore, type EditorSheet, type Notice } from './editor-state';
import { showSymbolDocs } from './navigation/symbol-commands';
import { AnnotationSync } from './page/annotation-sync';
import { FileSync } from './page/file-sync';
import { LanguageQueries } from './page/language-queries';

/** Connects one Editor screen's page to the workspace and the run, and holds the screen's own state. */
export class EditorController {
  readonly store = createEditorStore();
  readonly workspace;
  readonly files: FileSync;
  private readonly annotations: AnnotationSync;
  private readonly queries: LanguageQueries;
  private page: PageViewHandle | null = null;
  private appearance: EditorAppearance | null = null;

  constructor(
    readonly services: Services,
    readonly projectId: string,
  ) {
    this.workspace = getWorkspaceStore(services);
    this.files = new FileSync(this.workspace, this.send);
    this.annotations = new AnnotationSync(services, this.files, this.send);
    this.queries = new LanguageQueries(services, projectId, this.files, this.send);
  }

  /** Follows the stores until the returned function is called. */
  connect(): () => void {
    const unsubscribeFromWorkspace = this.workspace.subscribe((state, previous) => {
      if (
        !this.isActive() ||
        (state.files === previous.files && state.activeFileId === previous.activeFileId)
      )
        return;
      this.files.synchronize();
      if (state.activeFileId !== previous.activeFileId) this.annotations.synchronize();
    });
    const unsubscribeFromRun = getRunStore(this.services).subscribe((_, previous) => {
      if (this.isActive()) this.annotations.synchronize(previous);
    });
    return () => {
      unsubscribeFromWorkspace();
      unsubscribeFromRun();
      this.annotations.dispose();
      this.queries.dispose();
    };
  }

  attachPage(page: PageViewHandle | null): void {
    this.page = page;
  }

  setAppearance(appearance: EditorAppearance): void {
    this.appearance = appearance;
    this.send({ type: 'setAppearance', appearance });
  }

  /** Does nothing before the page is ready: a new page gets the whole state then. */
  readonly send = (command: EditorCommand): void => {
    if (this.store.getState().isPageReady) this.page?.postMessage(JSON.stringify(command));
  };

  receiveMessage(text: string): void {
    this.handleEvent(editorEventSchema.parse(JSON.parse(text)));
  }

  runAction(action: EditingAction): void {
    this.send({ type: 'runAction', action });
  }

  focusCode(): void {
    this.page?.requestFocus();
    this.runAction('focus');
  }

  getCursorPosition(): Position | null {
    const state = this.workspace.getState();
    const file = selectActiveFile(state);
    const tab = state.tabs.find(({ fileId }) => fileId === file?.id);
    return file && tab ? { path: file.path, line: tab.cursorLine, column: tab.cursorColumn } : null;
  }

  /** Returns false when the project has no such file. */
  readonly openPath = (path: string): boolean => {
    const { files, openFile } = this.workspace.getState();
    const file = files.find((candidate) => candidate.path === path);
    this.closeSheet();
    if (file) openFile(file.id);
    return file !== undefined;
  };

  readonly revealRange = ({ path, ...range }: FileRange & { path: string }): void => {
    if (!this.openPath(path)) return;
    this.send({ type: 'selectRange', range });
    this.focusCode();
  };

  openSheet(sheet: EditorSheet): void {
    this.runAction('blur');
    this.store.setState({ sheet });
  }

  readonly closeSheet = (): void => this.store.setState({ sheet: null });

  closeFind(): void {
    this.store.setState({ findRequest: null, searchResult: null });
    this.send({ type: 'setSearch', options: null });
    this.focusCode();
  }

  showNotice(notice: Notice | null): void {
    this.store.setState({ notice });
  }

  showDocs(name: string, symbol: SymbolDescription): void {
    this.runAction('blur');
    getDocsStore(this.services)
      .getState()
      .openSymbol({ ...symbol, name });
  }

  readonly openProjectScreen = (): void => this.openRoute(`/project/${this.projectId}`);

  openRoute(route: string): void {
    this.closeSheet();
    this.runAction('blur');
    router.push(route);
  }

  /** The workspace may hold another project while this screen is lower in the stack. */
  private isActive(): boolean {
    const { status, projectId } = this.workspace.getState();
    return this.store.getState().isPageReady && status === 'ready' && projectId === this.projectId;
  }

  private handleEvent(event: EditorEvent): void {
    switch (event.type) {
      case 'ready':
        return this.initializePage();
      case 'changed':
        return this.handleChange(event);
      case 'status':
        this.workspace.getState().setCursor(event.fileId, event.cursor.line, event.cursor.column);
        if (event.fileId !== this.workspace.getState().activeFileId) return;
        return this.store.setState({ canUndo: event.canUndo, canRedo: event.canRedo });
      case 'focusChanged':
        return this.store.setState({ hasFocus: event.hasFocus });
      case 'query':
        return void this.queries.answer(event);
      case 'shortcut':
        return runCommand(this, event.shortcut, event.selectedText);
      case 'searchResult':
        return this.store.setState({ searchResult: event });
      case 'symbolPressed': {
        const path = this.workspace.getState().files.find(({ id }) => id === event.fileId)?.path;
        return void showSymbolDocs(this, path === undefined ? null : { path, ...event.position });
      }
      case 'completionPressed': {
        const item = this.queries.getCompletionItem(event);
        return item && this.showDocs(item.label, item);
      }
      case 'fixPressed':
        return this.annotations.applyFix(event);
      case 'stackFramePressed':
        return this.revealRange({ path: event.path, line: event.line, column: 1 });
      case 'valuePressed':
        this.runAction('blur');
        return getWatchStore(this.services).getState().inspectInlineValue(event.value);
    }
  }

  private initializePage(): void {
    this.store.setState({ isPageReady: true, notice: null });
    if (this.appearance) this.setAppearance(this.appearance);
    this.files.reset();
    if (!this.isActive()) return;
    this.files.synchronize();
    this.annotations.synchronize();
    void this.queries.restoreSemanticTokens();
    // There is nothing to read in an empty file, so the keyboard opens at once.
    const isCovered = this.store.getState().sheet !== null || getDocsStore(this.services).getState().isOpen;
    if (!isCovered && selectActiveFile(this.workspace.getState())?.content === '') this.focusCode();
  }

  private handleChange(event: EditorEventOf<'changed'>): void {
    this.files.receiveChanges(event);
    if (event.isLive) {
      playSelectionHaptic();
      getRunStore(this.services).getState().buildNow();
    }
    const { notice } = this.store.getState();
    if (!notice) return;
    const { pendingChangeCount = 0 } = notice;
    this.showNotice(
      pendingChangeCount > 0 ? { ...notice, pendingChangeCount: pendingChangeCount - 1 } : null,
    );
  }
}
