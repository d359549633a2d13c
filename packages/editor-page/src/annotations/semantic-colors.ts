import { syntaxTree } from '@codemirror/language';
import { Prec, RangeSetBuilder, StateEffect, StateField } from '@codemirror/state';
import type { ChangeDesc, EditorState, Text } from '@codemirror/state';
import { Decoration, ViewPlugin } from '@codemirror/view';
import type { DecorationSet, EditorView, ViewUpdate } from '@codemirror/view';
import type { SemanticToken } from '@twosharp/protocol';

import { getFileContext } from '../app-connection';
import { isIdentifierToken } from '../languages/syntax';
import { toOffsets } from '../positions';
import { hasNewBubbles } from './bubbles';

const MARKS: Record<SemanticToken['kind'], Decoration> = {
  type: Decoration.mark({ class: 'syntax-type' }),
  method: Decoration.mark({ class: 'syntax-method' }),
  property: Decoration.mark({ class: 'syntax-property' }),
  parameter: Decoration.mark({ class: 'syntax-parameter' }),
  local: Decoration.mark({ class: 'syntax-local' }),
};

/** Lines requested above and below the viewport, so that short scrolls need no request. */
const MARGIN_LINE_COUNT = 100;
const SCROLL_DELAY_MS = 200;

interface SemanticMarks {
  byPosition: DecorationSet;
  /** Colours a name that was typed after the compiler last saw the file. */
  byName: Map<string, Decoration>;
}

const setSemanticMarks = StateEffect.define<SemanticMarks>();

const semanticMarksField = StateField.define<SemanticMarks>({
  create: () => ({ byPosition: Decoration.none, byName: new Map() }),
  update(marks, { effects, changes }) {
    const replacement = effects.findLast((effect) => effect.is(setSemanticMarks));
    if (replacement) return replacement.value;
    return changes.empty ? marks : { ...marks, byPosition: marks.byPosition.map(changes) };
  },
});

/** Returns the effect that shows `tokens`, whose positions refer to `doc` before `changes`. */
export function createSemanticTokenEffect(tokens: SemanticToken[], doc: Text, changes: ChangeDesc) {
  const byName = new Map<string, Decoration>();
  const ranges = tokens.flatMap((token) => {
    const { from, to } = toOffsets(doc, { ...token, endColumn: token.column + token.length });
    byName.set(doc.sliceString(from, to), MARKS[token.kind]);
    return from < to ? [MARKS[token.kind].range(from, to)] : [];
  });
  return setSemanticMarks.of({ byPosition: Decoration.set(ranges, true).map(changes), byName });
}

/** Colours whole lexical tokens only, so that a name keeps its colour while it grows and loses it in a comment. */
export function getSemanticDecorations(state: EditorState, ranges: readonly { from: number; to: number }[]) {
  const { byPosition, byName } = state.field(semanticMarksField);
  const builder = new RangeSetBuilder<Decoration>();
  const marks = byPosition.iter(ranges[0]?.from);
  let decoratedEnd = 0;
  for (const range of ranges) {
    syntaxTree(state).iterate({
      ...range,
      enter({ name, from, to }) {
        const isIdentifier = isIdentifierToken({ name });
        // The compiler knows when a contextual keyword, such as `group`, is a name.
        if (from < decoratedEnd || (!isIdentifier && name !== 'keyword')) return;
        while (marks.value && marks.to <= from) marks.next();
        const positionMark =
          marks.from < to && (isIdentifier || marks.value !== MARKS.type) ? marks.value : null;
        const mark = positionMark ?? (isIdentifier ? byName.get(state.sliceDoc(from, to)) : null);
        if (mark) builder.add(from, to, mark);
        decoratedEnd = to;
      },
    });
  }
  return builder.finish();
}

class SemanticColorPlugin {
  decorations: DecorationSet;
  private requestedLines = { startLine: 0, endLine: 0 };
  /** The edits made since the pending request was sent, or null when none is pending. */
  private changesSinceRequest: ChangeDesc | null = null;
  private isRequestQueued = false;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isDestroyed = false;

  constructor(private readonly view: EditorView) {
    this.decorations = getSemanticDecorations(view.state, view.visibleRanges);
  }

  update(update: ViewUpdate): void {
    const { state, startState, view } = update;
    this.changesSinceRequest &&= this.changesSinceRequest.composeDesc(update.changes);
    if (
      update.viewportChanged ||
      syntaxTree(state) !== syntaxTree(startState) ||
      state.field(semanticMarksField) !== startState.field(semanticMarksField)
    ) {
      this.decorations = getSemanticDecorations(state, view.visibleRanges);
    }
    // Diagnostics arrive when a build ends, so a request sent then does not delay that build.
    if (update.transactions.some(({ effects }) => hasNewBubbles(effects))) this.scheduleRequest(0);
    else if (update.viewportMoved && !update.docChanged && this.hasLeftRequestedLines()) {
      this.scheduleRequest(SCROLL_DELAY_MS);
    }
  }

  destroy(): void {
    this.isDestroyed = true;
    clearTimeout(this.timer);
  }

  private getViewportLines(margin: number) {
    const { viewport, state } = this.view;
    return {
      startLine: Math.max(1, state.doc.lineAt(viewport.from).number - margin),
      endLine: Math.min(state.doc.lines, state.doc.lineAt(viewport.to).number + margin),
    };
  }

  private hasLeftRequestedLines(): boolean {
    const { startLine, endLine } = this.getViewportLines(0);
    const requested = this.requestedLines;
    return requested.endLine > 0 && (startLine < requested.startLine || endLine > requested.endLine);
  }

  private scheduleRequest(delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.requestTokens(), delayMs);
  }

  private async requestTokens(): Promise<void> {
    this.isRequestQueued = this.changesSinceRequest !== null;
    if (this.isRequestQueued) return;
    const { state } = this.view;
    const { app, fileId } = getFileContext(state);
    this.requestedLines = this.getViewportLines(MARGIN_LINE_COUNT);
    this.changesSinceRequest = state.changes().desc;
    const result = await app.sendQuery(fileId, { type: 'getSemanticTokens', ...this.requestedLines }).result;
    const changes = this.changesSinceRequest;
    this.changesSinceRequest = null;
    if (this.isDestroyed) return;
    if (result) this.view.dispatch({ effects: createSemanticTokenEffect(result.tokens, state.doc, changes) });
    if (this.isRequestQueued) this.scheduleRequest(0);
  }
}

export const semanticColors = [
  semanticMarksField,
  // The decoration of the highest precedence is the innermost element, whose colour wins.
  Prec.highest(ViewPlugin.fromClass(SemanticColorPlugin, { decorations: (plugin) => plugin.decorations })),
];
