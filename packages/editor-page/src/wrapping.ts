import { Compartment, RangeSetBuilder } from '@codemirror/state';
import type { Extension, StateEffect } from '@codemirror/state';
import { Decoration, EditorView } from '@codemirror/view';

import { visibleColumnCountField } from './annotations/visible-columns';
import { getIndentWidth } from './positions';

const CONTINUATION_INDENT = 2;
const MAX_HANGING_INDENT = 16;

/** Indents the continuation rows of a wrapped line, so that the code's shape stays readable. */
const hangingIndent = EditorView.decorations.of(({ state, viewport }) => {
  const builder = new RangeSetBuilder<Decoration>();
  const columnCount = state.field(visibleColumnCountField, false) ?? Infinity;
  for (let offset = viewport.from; offset <= viewport.to;) {
    const line = state.doc.lineAt(offset);
    const indent = getIndentWidth(line.text, state.tabSize);
    const style = `--hanging-indent: ${Math.min(indent + CONTINUATION_INDENT, MAX_HANGING_INDENT)}ch`;
    // A first word that overflows would move to the next row, and leave only its indentation on the first.
    const firstWordLength = /\S+/.exec(line.text)?.[0].length ?? 0;
    const wordBreak = indent > 0 && indent + firstWordLength > columnCount ? '; word-break: break-all' : '';
    builder.add(line.from, line.from, Decoration.line({ attributes: { style: style + wordBreak } }));
    offset = line.to + 1;
  }
  return builder.finish();
});

const wrappingCompartment = new Compartment();
const wrappedLines = [EditorView.lineWrapping, hangingIndent];

export const wrapping: Extension = wrappingCompartment.of([]);

export function createWrappingEffect(isWrapping: boolean): StateEffect<unknown> {
  return wrappingCompartment.reconfigure(isWrapping ? wrappedLines : []);
}
