import { Annotation, StateField, Transaction } from '@codemirror/state';
import { Decoration, EditorView, showTooltip } from '@codemirror/view';
import type { Tooltip } from '@codemirror/view';

import { createButton, createElement } from '../dom';
import { endComposition } from './composition';
import { findNumberLiteral, separateSign, stepNumberLiteral } from './number-literal';

const PIXELS_PER_STEP = 8;
const SELECTION_DELAY_MS = 50;

/** Marks an edit that the program should follow at once. */
export const liveEdit = Annotation.define<true>();

const tap = Annotation.define<true>();

/** The number that the user has tapped. Any other edit releases it, as does moving the cursor away. */
const activeNumberField = StateField.define<{ from: number; to: number } | null>({
  create: () => null,
  update(range, transaction) {
    const { changes, state } = transaction;
    if (range && transaction.annotation(liveEdit)) {
      const to = changes.mapPos(range.to, 1);
      return { from: to - state.sliceDoc(range.from, to).trimStart().length, to };
    }
    if (transaction.annotation(tap)) return findNumberLiteral(state, state.selection.main.head);
    const isCursorInside =
      range &&
      state.selection.main.empty &&
      state.selection.main.head >= range.from &&
      state.selection.main.head <= range.to;
    return changes.empty && isCursorInside ? range : null;
  },
  provide: (self) => [
    EditorView.decorations.from(self, (range) =>
      range ? Decoration.set(activeNumberMark.range(range.from, range.to)) : Decoration.none,
    ),
    showTooltip.from(
      self,
      (range): Tooltip | null => range && { pos: range.from, above: true, create: createDial },
    ),
  ],
});

const activeNumberMark = Decoration.mark({ class: 'active-number' });

function getActiveLiteral({ state }: EditorView): string | null {
  const range = state.field(activeNumberField);
  return range && state.sliceDoc(range.from, range.to);
}

/** Edits with the same `time` are one undo step. */
function setActiveLiteral(view: EditorView, literal: string, time = Date.now()): void {
  const range = view.state.field(activeNumberField);
  if (!range || literal === getActiveLiteral(view)) return;
  endComposition(view);
  view.dispatch({
    changes: { ...range, insert: separateSign(view.state, range.from, literal) },
    annotations: [liveEdit.of(true), Transaction.time.of(time)],
  });
}

function stepActiveLiteral(view: EditorView, stepCount: number): void {
  const literal = getActiveLiteral(view);
  if (literal) setActiveLiteral(view, stepNumberLiteral(literal, stepCount));
}

function startDrag(view: EditorView, start: PointerEvent): void {
  const literal = getActiveLiteral(view);
  if (!literal || start.button !== 0) return;
  // Each step redraws the number's element, so a stable element holds the pointer.
  view.dom.setPointerCapture(start.pointerId);
  const startTime = Date.now();
  const listeners = new AbortController();
  const options = { signal: listeners.signal };
  const drag = ({ clientX }: PointerEvent) =>
    setActiveLiteral(
      view,
      stepNumberLiteral(literal, Math.trunc((clientX - start.clientX) / PIXELS_PER_STEP)),
      startTime,
    );
  view.dom.addEventListener('pointermove', drag, options);
  view.dom.addEventListener('pointerup', () => listeners.abort(), options);
  view.dom.addEventListener('pointercancel', () => listeners.abort(), options);
}

function createDial(view: EditorView) {
  const createStepButton = (glyph: string, label: string, stepCount: number) => {
    const button = createButton('number-step', glyph, () => stepActiveLiteral(view, stepCount));
    button.setAttribute('aria-label', label);
    return button;
  };
  const ruler = createElement('div', 'number-ruler', 'Drag');
  ruler.setAttribute('aria-hidden', 'true');
  ruler.addEventListener('mousedown', (event) => event.preventDefault());
  ruler.addEventListener('pointerdown', (event) => startDrag(view, event));
  const dom = createElement(
    'div',
    'number-dial',
    createStepButton('−', 'Decrease number', -1),
    ruler,
    createStepButton('+', 'Increase number', 1),
  );
  return { dom, offset: { x: -84, y: 6 } };
}

function isOnActiveNumber({ target }: Event): boolean {
  return target instanceof Element && target.closest('.active-number') !== null;
}

/** A tap on a number shows a dial. Dragging the dial or the number sideways changes its last digit. */
export const numberDragging = [
  activeNumberField,
  EditorView.domEventHandlers({
    pointerdown(event, view) {
      if (isOnActiveNumber(event)) startDrag(view, event);
    },
    // A touch moves the cursor natively, which CodeMirror reports like any other selection change, and later.
    click({ target }, view) {
      const isOnNumber = target instanceof Element && target.closest('.syntax-number') !== null;
      if (isOnNumber)
        setTimeout(
          () => view.state.selection.main.empty && view.dispatch({ annotations: tap.of(true) }),
          SELECTION_DELAY_MS,
        );
    },
    // Keeps a mouse drag from selecting text. A double click still selects the number.
    mousedown: (event) => event.detail === 1 && isOnActiveNumber(event),
  }),
];
