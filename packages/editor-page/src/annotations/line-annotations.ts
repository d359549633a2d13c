import { RangeSet, RangeValue, StateEffect, StateField } from '@codemirror/state';
import type { ChangeDesc, EditorState, Line, Range, Text, Transaction } from '@codemirror/state';
import { Decoration, EditorView } from '@codemirror/view';
import type { DecorationSet } from '@codemirror/view';

import { clamp } from '../positions';

/** Ties an item to the text of its line: it moves with that text, and disappears when all of it is deleted. */
class LineAnchor<Item> extends RangeValue {
  override startSide = 1;
  override endSide = -1;

  constructor(readonly item: Item) {
    super();
  }
}

type AnchorSet<Item> = RangeSet<LineAnchor<Item>>;

/** Anchors each item to its line of `doc`, and maps the anchors through the `changes` made to `doc` since. */
export function createAnchors<Item extends { line: number }>(
  items: readonly Item[],
  doc: Text,
  changes?: ChangeDesc,
): AnchorSet<Item> {
  const ranges = items.map((item) => {
    const line = doc.line(clamp(item.line, 1, doc.lines));
    const indentLength = line.text.search(/\S/);
    // A blank line has no text to follow, so its anchor spans the line break, or is empty at the end of the file.
    if (indentLength < 0) return new LineAnchor(item).range(line.to, Math.min(line.to + 1, doc.length));
    return new LineAnchor(item).range(line.from + indentLength, line.to);
  });
  const anchors = RangeSet.of(ranges, true);
  return changes ? anchors.map(changes) : anchors;
}

interface LineAnnotationOptions<Item> {
  /** Returns the decorations for the items of one line. They must lie within that line. */
  decorateLine: (line: Line, items: [Item, ...Item[]], state: EditorState) => Range<Decoration>[];
  /** Returns true when `transaction` changes something that `decorateLine` reads, other than the text. */
  needsRedraw?: (transaction: Transaction) => boolean;
}

/** Defines a state field of items that belong to lines. An edit redraws only the lines that it touches. */
export function defineLineAnnotations<Item>({ decorateLine, needsRedraw }: LineAnnotationOptions<Item>) {
  const setAnchors = StateEffect.define<AnchorSet<Item>>();

  function createDecorations(anchors: AnchorSet<Item>, state: EditorState, from: number, to: number) {
    const itemsByLine = new Map<number, [Item, ...Item[]]>();
    anchors.between(from, to, (anchorFrom, _, { item }) => {
      if (anchorFrom < from) return;
      const { number } = state.doc.lineAt(anchorFrom);
      const items = itemsByLine.get(number);
      if (items) items.push(item);
      else itemsByLine.set(number, [item]);
    });
    return [...itemsByLine].flatMap(([number, items]) => decorateLine(state.doc.line(number), items, state));
  }

  const field = StateField.define<{ anchors: AnchorSet<Item>; decorations: DecorationSet }>({
    create: () => ({ anchors: RangeSet.empty as AnchorSet<Item>, decorations: Decoration.none }),
    update(value, transaction) {
      const { state, changes } = transaction;
      const replacement = transaction.effects.findLast((effect) => effect.is(setAnchors));
      const anchors = replacement ? replacement.value : value.anchors.map(changes);
      if (replacement || needsRedraw?.(transaction)) {
        return {
          anchors,
          decorations: Decoration.set(createDecorations(anchors, state, 0, state.doc.length), true),
        };
      }
      if (changes.empty || value.anchors.size === 0) return value;

      let decorations = value.decorations.map(changes);
      changes.iterChangedRanges((_fromA, _toA, fromB, toB) => {
        const filterFrom = state.doc.lineAt(fromB).from;
        const filterTo = state.doc.lineAt(toB).to;
        const add = createDecorations(anchors, state, filterFrom, filterTo);
        decorations = decorations.update({ filterFrom, filterTo, filter: () => false, add, sort: true });
      });
      return { anchors, decorations };
    },
    provide: (self) => EditorView.decorations.from(self, ({ decorations }) => decorations),
  });

  return { field, setAnchors };
}
