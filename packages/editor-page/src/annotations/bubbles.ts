import { StateEffect, StateField } from '@codemirror/state';
import type { ChangeDesc, Range, Text } from '@codemirror/state';
import { Decoration, EditorView } from '@codemirror/view';
import type { DecorationSet } from '@codemirror/view';
import type { Bubble } from '@twosharp/protocol/editor-page';

import { getFileContext } from '../app-connection';
import { toOffsets } from '../positions';
import { BubbleWidget } from './bubble-widget';
import type { BubbleAction } from './bubble-widget';
import { createAnchors, defineLineAnnotations } from './line-annotations';

type IndexedBubble = Bubble & { bubbleIndex: number };

const MAX_STACK_FRAME_COUNT = 5;

function createFixes({ fixes = [], bubbleIndex }: IndexedBubble): BubbleAction[] {
  return fixes.map((title, fixIndex) => ({
    title,
    run({ state }) {
      const { app, fileId } = getFileContext(state);
      app.emit({ type: 'fixPressed', fileId, bubbleIndex, fixIndex });
    },
  }));
}

function createStackFrameLinks({ stackFrames = [] }: Bubble): BubbleAction[] {
  return stackFrames.slice(0, MAX_STACK_FRAME_COUNT).map(({ method, path, line }) => ({
    title: `${method} · ${path}:${line}`,
    run: ({ state }) => getFileContext(state).app.emit({ type: 'stackFramePressed', path, line }),
  }));
}

function getPriority({ severity, fixes }: Bubble): number {
  return (severity === 'error' ? 2 : 0) + (fixes?.length ? 1 : 0);
}

/** One bubble a line: the later errors of a line mostly follow from the first, and the problems list has them all. */
const lineBubbles = defineLineAnnotations<IndexedBubble>({
  decorateLine(line, bubbles) {
    const bubble = bubbles.reduce((best, next) =>
      (getPriority(next) - getPriority(best) || best.column - next.column) > 0 ? next : best,
    );
    const code = bubbles.length > 1 ? `${bubble.code} · ${bubbles.length - 1} more` : bubble.code;
    const content = { ...bubble, code, links: createStackFrameLinks(bubble), fixes: createFixes(bubble) };
    const widget = new BubbleWidget(content, JSON.stringify([bubble, code]));
    return [
      Decoration.line({ class: `has-${bubble.severity}` }).range(line.from),
      Decoration.widget({ widget, side: 3, block: true }).range(line.to),
    ];
  },
});

const setUnderlines = StateEffect.define<DecorationSet>();

const underlinesField = StateField.define<DecorationSet>({
  create: () => Decoration.none,
  update: (underlines, { effects, changes }) =>
    effects.findLast((effect) => effect.is(setUnderlines))?.value ?? underlines.map(changes),
  provide: (self) => EditorView.decorations.from(self),
});

function createUnderline(bubble: Bubble, doc: Text): Range<Decoration>[] {
  if (bubble.stackFrames) return [];
  const range = toOffsets(doc, bubble);
  const line = doc.lineAt(range.from);
  // An empty range, as for a missing semicolon, underlines the character next to it.
  const to = Math.min(Math.max(range.to, range.from + 1), line.to);
  const from = Math.max(Math.min(range.from, to - 1), line.from);
  return from < to ? [Decoration.mark({ class: `underline is-${bubble.severity}` }).range(from, to)] : [];
}

/** Returns the effects that show `bubbles`, whose positions refer to `doc` before `changes`. */
export function createBubbleEffects(
  bubbles: Bubble[],
  doc: Text,
  changes: ChangeDesc,
): StateEffect<unknown>[] {
  const shownBubbles = bubbles
    .map((bubble, bubbleIndex) => ({ ...bubble, bubbleIndex }))
    .filter(({ severity }) => severity !== 'info');
  const underlines = bubbles.flatMap((bubble) => createUnderline(bubble, doc));
  return [
    lineBubbles.setAnchors.of(createAnchors(shownBubbles, doc, changes)),
    setUnderlines.of(Decoration.set(underlines, true).map(changes)),
  ];
}

export function hasNewBubbles(effects: readonly StateEffect<unknown>[]): boolean {
  return effects.some((effect) => effect.is(setUnderlines));
}

export const bubbles = [lineBubbles.field, underlinesField];
