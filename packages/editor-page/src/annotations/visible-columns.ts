import { StateEffect, StateField } from '@codemirror/state';
import { EditorView } from '@codemirror/view';

export const setVisibleColumnCount = StateEffect.define<number>();

/** The number of characters that fit beside the gutter without scrolling. */
export const visibleColumnCountField = StateField.define<number>({
  create: () => 80,
  update: (count, { effects }) =>
    effects.findLast((effect) => effect.is(setVisibleColumnCount))?.value ?? count,
});

/** The horizontal padding of a line, as in `code.css`. */
const LINE_PADDING = 16;

const measureColumns = EditorView.updateListener.of(({ view, geometryChanged }) => {
  if (!geometryChanged) return;
  view.requestMeasure({
    key: visibleColumnCountField,
    read: () => ({ gutterWidth: view.contentDOM.offsetLeft, width: view.scrollDOM.clientWidth }),
    write({ gutterWidth, width }) {
      if (width === 0) return;
      view.dom.style.setProperty('--gutter-width', `${gutterWidth}px`);
      view.dom.style.setProperty('--code-width', `${width - gutterWidth}px`);
      const count = Math.floor((width - gutterWidth - LINE_PADDING) / view.defaultCharacterWidth);
      if (count === view.state.field(visibleColumnCountField)) return;
      // A view refuses transactions while it measures.
      queueMicrotask(() => view.dispatch({ effects: setVisibleColumnCount.of(count) }));
    },
  });
});

export const visibleColumns = [visibleColumnCountField, measureColumns];
