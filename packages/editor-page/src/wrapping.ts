import { Compartment, RangeSetBuilder } from '@codemirror/state';
import type { Extension, StateEffect } from '@codemirror/state';
import { Decoration, EditorView } from '@codemirror/view';

import { visibleColumnCountField } from './annotations/visible-columns';
import { findBreakOffsets } from './break-offsets';
import { getIndentWidth } from './positions';

const CONTINUATION_INDENT = 2;
const MAX_HANGING_INDENT = 16;
/** A longer line is data rather than code, and is left to the browser's wrapping. */
const MAX_LINE_LENGTH = 1000;

const breakMark = Decoration.mark({ class: 'break-after' });

/** Indents the continuation rows of a wrapped line, and lets a long word wrap between its parts. */
const lineLayout = EditorView.decorations.of(({ state, viewport }) => {
  const builder = new RangeSetBuilder<Decoration>();
  const columnCount = state.field(visibleColumnCountField, false) ?? Infinity;
  for (let offset = viewport.from; offset <= viewport.to;) {
    const { from, to, text } = state.doc.lineAt(offset);
    const indent = getIndentWidth(text, state.tabSize);
    // Tab stops count from the end of the hanging indent, so a line with tabs needs one of whole stops.
    const step = text.includes('\t') ? state.tabSize : 1;
    const maxIndent = Math.min(MAX_HANGING_INDENT, columnCount / 3);
    const hangingIndent =
      step * Math.min(Math.ceil((indent + CONTINUATION_INDENT) / step), Math.floor(maxIndent / step));
    const rowLength = columnCount - Math.max(indent, hangingIndent);
    const breakOffsets = text.length > MAX_LINE_LENGTH ? [] : findBreakOffsets(text, rowLength);
    builder.add(
      from,
      from,
      Decoration.line({ attributes: { style: `--hanging-indent: ${hangingIndent}ch` } }),
    );
    for (const breakOffset of breakOffsets)
      builder.add(from + breakOffset - 1, from + breakOffset, breakMark);
    offset = to + 1;
  }
  return builder.finish();
});

const wrappingCompartment = new Compartment();
const wrappedLines = [EditorView.lineWrapping, lineLayout];

export const wrapping: Extension = wrappingCompartment.of([]);

export function createWrappingEffect(isWrapping: boolean): StateEffect<unknown> {
  return wrappingCompartment.reconfigure(isWrapping ? wrappedLines : []);
}
