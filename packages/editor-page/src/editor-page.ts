import { undo } from '@codemirror/commands';
import type { ChangeSet, StateEffect, Text, Transaction, TransactionSpec } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import type {
  EditorAppearance,
  EditorCommand,
  FileRange,
  SearchOptions,
} from '@twosharp/protocol/editor-page';

import { createBubbleEffects } from './annotations/bubbles';
import { inlineValues } from './annotations/inline-values';
import { createAnchors } from './annotations/line-annotations';
import { createSemanticTokenEffect } from './annotations/semantic-colors';
import type { AppConnection } from './app-connection';
import { isCursorVisible, revealCursor } from './cursor-visibility';
import { getExtensions } from './extensions';
import { FileSession } from './file-session';
import { ACTIONS } from './input/actions';
import { endComposition } from './input/composition';
import { typeText } from './input/typing';
import { toOffsets } from './positions';
import { setSearch } from './search';
import { createWrappingEffect } from './wrapping';

const EDITING_COMMAND_TYPES = new Set<EditorCommand['type']>([
  'loadFile',
  'showFile',
  'applyEdits',
  'undoFile',
  'selectRange',
  'typeText',
  'runAction',
]);

/** Holds the loaded files, shows one of them, and carries out the app's commands. */
export class EditorPage {
  private readonly sessions = new Map<string, FileSession>();
  private readonly scrollPositions = new WeakMap<FileSession, StateEffect<unknown>>();
  private shown: { session: FileSession; view: EditorView } | null = null;
  private height = innerHeight;
  private isWrapping = false;
  private searchOptions: SearchOptions | null = null;

  constructor(
    private readonly root: HTMLElement,
    private readonly app: AppConnection,
  ) {}

  get hasFocus(): boolean {
    return this.shown?.view.hasFocus ?? false;
  }

  handleCommand(command: EditorCommand): void {
    const view = this.shown?.view;
    if (view && EDITING_COMMAND_TYPES.has(command.type)) endComposition(view);
    switch (command.type) {
      case 'setAppearance':
        return this.setAppearance(command.appearance);
      case 'loadFile':
        return this.loadFile(command);
      case 'unloadFile':
        return void this.sessions.delete(command.fileId);
      case 'showFile':
        return this.showFile(command.fileId);
      case 'setBubbles':
        return this.annotate(command, (doc, changes) => createBubbleEffects(command.bubbles, doc, changes));
      case 'setValues':
        return this.annotate(command, (doc, changes) => [
          inlineValues.setAnchors.of(createAnchors(command.values, doc, changes)),
        ]);
      case 'setSemanticTokens':
        return this.annotate(command, (doc, changes) => [
          createSemanticTokenEffect(command.tokens, doc, changes),
        ]);
      case 'applyEdits':
        return this.updateFile(command.fileId, (session) =>
          session.createEditTransaction(command.revision, command.edits),
        );
      case 'undoFile':
        return this.undoFile(command.fileId);
      case 'setStale':
        return void this.root.classList.toggle('is-stale', command.isStale);
      case 'selectRange':
        return this.selectRange(command.range);
      case 'typeText':
        return view && typeText(view, command.text);
      case 'runAction':
        return view && void ACTIONS[command.action](view);
      case 'setSearch':
        this.searchOptions = command.options;
        return view && setSearch(view, command.options);
      case 'queryResult':
        return this.app.resolveQuery(command.queryId, command.result);
    }
  }

  /** Keeps the cursor's line in view when the keyboard, a sheet or the console has made the page shorter. */
  handleResize(): void {
    const view = this.shown?.view;
    if (view && innerHeight < this.height && isCursorVisible(view, this.height)) revealCursor(view);
    this.height = innerHeight;
  }

  private setAppearance({ colors, colorScheme, fontSize, isWrapping }: EditorAppearance): void {
    const { style } = this.root;
    for (const [name, color] of Object.entries(colors)) style.setProperty(`--${name}`, color);
    style.setProperty('--font-size', `${fontSize}px`);
    this.root.dataset.colorScheme = style.colorScheme = colorScheme;
    this.isWrapping = isWrapping;
    this.shown?.view.dispatch({ effects: createWrappingEffect(isWrapping) });
    this.shown?.view.requestMeasure();
  }

  private loadFile(command: Extract<EditorCommand, { type: 'loadFile' }>): void {
    if (this.sessions.has(command.fileId))
      this.updateFile(command.fileId, (session) => session.reload(command));
    else
      this.sessions.set(
        command.fileId,
        new FileSession(command, getExtensions(command.language, command.isScript), this.app),
      );
  }

  /**
   * Each file gets a view of its own, bound to its session. Input that the keyboard delivers late, such as the
   * end of a composition, therefore cannot reach another file.
   */
  private showFile(fileId: string): void {
    const session = this.sessions.get(fileId);
    const previous = this.shown;
    if (!session || session === previous?.session) return;
    const hadFocus = previous?.view.hasFocus;
    if (previous) this.scrollPositions.set(previous.session, previous.view.scrollSnapshot());

    session.commit(session.state.update({ effects: createWrappingEffect(this.isWrapping) }));
    const { head } = session.state.selection.main;
    const view = new EditorView({
      parent: this.root,
      state: session.state,
      scrollTo: this.scrollPositions.get(session) ?? EditorView.scrollIntoView(head, { y: 'center' }),
      dispatchTransactions: (transactions, target) => {
        if (target !== this.shown?.view) return;
        for (const transaction of transactions) session.commit(transaction);
        target.update(transactions);
      },
    });
    // Moving the focus before the old view goes keeps the keyboard open.
    if (hadFocus) view.focus();
    previous?.view.destroy();
    this.shown = { session, view };
    setSearch(view, this.searchOptions);
    session.emitStatus();
  }

  private dispatch(session: FileSession, transaction: Transaction): void {
    if (session === this.shown?.session) this.shown.view.dispatch(transaction);
    else session.commit(transaction);
  }

  private updateFile(fileId: string, createSpec: (session: FileSession) => TransactionSpec | null): void {
    const session = this.sessions.get(fileId);
    const spec = session && createSpec(session);
    if (spec) this.dispatch(session, session.state.update(spec));
  }

  private annotate(
    { fileId, revision }: { fileId: string; revision: number },
    createEffects: (doc: Text, changes: ChangeSet) => StateEffect<unknown>[],
  ): void {
    const view = this.shown?.view;
    const wasCursorVisible = view?.hasFocus && isCursorVisible(view);
    this.updateFile(fileId, (session) => {
      const base = session.getRevision(revision);
      return base && { effects: createEffects(base.doc, base.changes) };
    });
    // New rows above the cursor can push it under the keyboard.
    if (wasCursorVisible && !isCursorVisible(view)) revealCursor(view);
  }

  private undoFile(fileId: string): void {
    const session = this.sessions.get(fileId);
    if (session)
      undo({ state: session.state, dispatch: (transaction) => this.dispatch(session, transaction) });
  }

  private selectRange(range: FileRange): void {
    const view = this.shown?.view;
    if (!view) return;
    const { from, to } = toOffsets(view.state.doc, range);
    view.dispatch({
      selection: { anchor: to, head: from },
      effects: EditorView.scrollIntoView(from, { y: 'center' }),
    });
  }
}
