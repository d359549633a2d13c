import { matchBrackets } from '@codemirror/language';
import { MapMode, Prec, StateField } from '@codemirror/state';
import type { EditorState, Transaction, TransactionSpec } from '@codemirror/state';
import { EditorView } from '@codemirror/view';

const MAX_TRACKED_PAIR_COUNT = 20;

interface BracePair {
  open: number;
  close: number;
}

function mapPairs(pairs: BracePair[], { changes }: Transaction): BracePair[] {
  return pairs.flatMap((pair) => {
    const open = changes.mapPos(pair.open, 1, MapMode.TrackAfter);
    const close = changes.mapPos(pair.close, 1, MapMode.TrackAfter);
    return open === null || close === null ? [] : [{ open, close }];
  });
}

/** The pairs whose closing brace the editor inserted, and that the cursor has not left since. */
const insertedPairsField = StateField.define<BracePair[]>({
  create: () => [],
  update(previousPairs, transaction) {
    const { head } = transaction.newSelection.main;
    const pairs = mapPairs(previousPairs, transaction);
    if (transaction.isUserEvent('input.type')) {
      transaction.changes.iterChanges((_fromA, _toA, from, _toB, text) => {
        if (text.length === 2 && text.toString() === '{}') pairs.push({ open: from, close: from + 1 });
      });
    }
    return pairs.filter(({ open, close }) => open < head && head <= close).slice(-MAX_TRACKED_PAIR_COUNT);
  },
});

/**
 * CodeMirror types over an inserted brace only on the line where it appeared. This does so after Return has moved
 * it down too, so that a block typed in full, as from a book, does not end in two braces.
 */
export function stepOverClosingBrace(state: EditorState): TransactionSpec | null {
  const { head, empty } = state.selection.main;
  const pair = state.field(insertedPairsField, false)?.at(-1);
  if (!pair || !empty || !/^\s*\n\s*$/.test(state.sliceDoc(head, pair.close))) return null;
  if (matchBrackets(state, pair.close + 1, -1)?.end?.from !== pair.open) return null;
  const line = state.doc.lineAt(head);
  const changes = state.changes(line.text.trim() === '' ? { from: line.from, to: line.to + 1 } : []);
  return {
    changes,
    selection: { anchor: changes.mapPos(pair.close + 1) },
    scrollIntoView: true,
    userEvent: 'input',
  };
}

export const closingBrace = [
  insertedPairsField,
  Prec.high(
    EditorView.inputHandler.of((view, _from, _to, text) => {
      const spec = text === '}' && !view.composing ? stepOverClosingBrace(view.state) : null;
      if (spec) view.dispatch(spec);
      return spec !== null;
    }),
  ),
];
