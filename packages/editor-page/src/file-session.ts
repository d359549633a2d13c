import { isolateHistory, redoDepth, undoDepth } from '@codemirror/commands';
import { indentUnit } from '@codemirror/language';
import { Annotation, ChangeSet, EditorState } from '@codemirror/state';
import type { Extension, Text, Transaction, TransactionSpec } from '@codemirror/state';
import type { EditorCommand, FileEdit, TextChange } from '@twosharp/protocol/editor-page';

import { fileContextFacet } from './app-connection';
import type { AppConnection } from './app-connection';
import { detectIndentUnit } from './indent-unit';
import { liveEdit } from './input/number-dragging';
import { toCursor, toOffset, toOffsets } from './positions';

type LoadCommand = Extract<EditorCommand, { type: 'loadFile' }>;

/** A build that is more edits behind than this has been superseded, so its results are dropped. */
const MAX_LOGGED_EDIT_COUNT = 1000;

const fromApp = Annotation.define<true>();

function toTextChanges(changes: ChangeSet): TextChange[] {
  const textChanges: TextChange[] = [];
  changes.iterChanges((from, to, _fromB, _toB, text) =>
    textChanges.push({ from, to, text: text.toString() }),
  );
  return textChanges;
}

/** Returns one change that spans everything in which the texts differ. */
function getDifference(oldText: string, newText: string) {
  const commonLength = Math.min(oldText.length, newText.length);
  let from = 0;
  while (from < commonLength && oldText[from] === newText[from]) from++;
  let suffixLength = 0;
  while (
    suffixLength < commonLength - from &&
    oldText.at(-1 - suffixLength) === newText.at(-1 - suffixLength)
  ) {
    suffixLength++;
  }
  return {
    from,
    to: oldText.length - suffixLength,
    insert: newText.slice(from, newText.length - suffixLength),
  };
}

/** One file's editor state, with its undo history, and the log that relates its revisions to each other. */
export class FileSession {
  readonly fileId: string;
  state: EditorState;
  private loadId: number;
  private revision = 0;
  /** The latest edits, oldest first, each with the text that it was applied to. */
  private log: { doc: Text; changes: ChangeSet }[] = [];

  constructor(
    { fileId, loadId, language, text, cursor }: LoadCommand,
    extensions: Extension,
    private readonly app: AppConnection,
  ) {
    this.fileId = fileId;
    this.loadId = loadId;
    const state = EditorState.create({
      doc: text,
      extensions: [
        fileContextFacet.of({ fileId, app }),
        indentUnit.of(detectIndentUnit(text, language)),
        extensions,
      ],
    });
    this.state = state.update({ selection: { anchor: toOffset(state.doc, cursor) } }).state;
  }

  /** Starts a new series of revisions, and returns the transaction that brings the text up to date. */
  reload({ loadId, text }: LoadCommand): TransactionSpec {
    this.loadId = loadId;
    this.revision = 0;
    this.log = [];
    return {
      changes: getDifference(this.state.doc.toString(), text),
      annotations: [fromApp.of(true), isolateHistory.of('full')],
    };
  }

  /** Adopts the state of `transaction`, and reports the edit to the app. */
  commit(transaction: Transaction): void {
    const { startState, state, changes, docChanged } = transaction;
    const { fileId, loadId } = this;
    this.state = state;
    if (docChanged && !transaction.annotation(fromApp)) {
      this.revision++;
      this.log.push({ doc: startState.doc, changes });
      if (this.log.length > MAX_LOGGED_EDIT_COUNT) this.log.shift();
      const isLive = transaction.annotation(liveEdit) ?? false;
      this.app.emit({ type: 'changed', fileId, loadId, changes: toTextChanges(changes), isLive });
    }
    if (docChanged || transaction.selection) this.emitStatus();
  }

  emitStatus(): void {
    const { state, fileId } = this;
    const cursor = toCursor(state.doc, state.selection.main.head);
    this.app.emit({
      type: 'status',
      fileId,
      cursor,
      canUndo: undoDepth(state) > 0,
      canRedo: redoDepth(state) > 0,
    });
  }

  /** Returns the text at `revision` and the changes made since, or null when the log does not reach that far. */
  getRevision(revision: number): { doc: Text; changes: ChangeSet } | null {
    const editCount = this.revision - revision;
    if (editCount === 0) return { doc: this.state.doc, changes: this.state.changes() };
    if (editCount < 0 || editCount > this.log.length) return null;
    return this.log
      .slice(-editCount)
      .reduce((earlier, later) => ({ doc: earlier.doc, changes: earlier.changes.compose(later.changes) }));
  }

  /** Returns the transaction for `edits` that were computed for `revision`. It is one undo step. */
  createEditTransaction(revision: number, edits: FileEdit[]): TransactionSpec | null {
    const base = this.getRevision(revision);
    if (!base) return null;
    const specs = edits.map((edit) => ({ ...toOffsets(base.doc, edit), insert: edit.text }));
    const changes = ChangeSet.of(specs, base.doc.length).map(base.changes);
    return { changes, annotations: isolateHistory.of('full') };
  }
}
