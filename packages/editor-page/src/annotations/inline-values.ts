import { countColumn } from '@codemirror/state';
import { Decoration, WidgetType } from '@codemirror/view';
import type { EditorView } from '@codemirror/view';
import type { InlineValue } from '@twosharp/protocol';

import { getIndentWidth } from '../positions';
import { getFileContext } from '../app-connection';
import { createElement } from '../dom';
import { defineLineAnnotations } from './line-annotations';
import { setVisibleColumnCount, visibleColumnCountField } from './visible-columns';

/** The gap between a line and its value, in characters. */
const GAP_COLUMN_COUNT = 2;
/** As in `annotations.css`. */
const VALUE_FONT_SCALE = 0.9;
const MAX_ROW_INDENT = 12;

class ValueWidget extends WidgetType {
  constructor(
    readonly value: InlineValue,
    /** The column at which the value starts on a row of its own, or null when it follows the line. */
    readonly rowIndent: number | null,
  ) {
    super();
  }

  override eq({ value, rowIndent }: ValueWidget): boolean {
    return rowIndent === this.rowIndent && JSON.stringify(value) === JSON.stringify(this.value);
  }

  toDOM(view: EditorView): HTMLElement {
    const { value } = this;
    const label = createElement('span', 'inline-value', value.text);
    label.setAttribute('role', 'button');
    label.setAttribute('aria-label', `Value: ${value.text}`);
    label.addEventListener('mousedown', (event) => event.preventDefault());
    label.addEventListener('click', () =>
      getFileContext(view.state).app.emit({ type: 'valuePressed', value }),
    );
    if (this.rowIndent === null) return label;

    const row = createElement('div', 'value-row', label);
    row.style.setProperty('--indent', `${this.rowIndent}ch`);
    return row;
  }

  override ignoreEvent(event: Event): boolean {
    // A press on the empty part of a value's row places the cursor, as it does beside any line.
    return !(event.target instanceof Element && event.target.matches('.value-row'));
  }
}

/** Shows a value after its line when both fit on screen, and otherwise on a row beneath it that never scrolls away. */
export const inlineValues = defineLineAnnotations<InlineValue>({
  needsRedraw: ({ effects }) => effects.some((effect) => effect.is(setVisibleColumnCount)),
  decorateLine(line, [value], state) {
    const valueColumnCount = GAP_COLUMN_COUNT + value.text.length * VALUE_FONT_SCALE;
    const isBeside =
      countColumn(line.text, state.tabSize) + valueColumnCount <= state.field(visibleColumnCountField);
    const lineIndent = getIndentWidth(line.text, state.tabSize);
    const rowIndent = isBeside ? null : Math.min(lineIndent, MAX_ROW_INDENT);
    const widget = new ValueWidget(value, rowIndent);
    return [Decoration.widget({ widget, side: 1, block: !isBeside }).range(line.to)];
  },
});
