import { indentService, matchBrackets } from '@codemirror/language';
import type { IndentContext } from '@codemirror/language';
import type { Extension } from '@codemirror/state';

import { getIndentWidth } from '../positions';
import { getCodeText } from './syntax';

interface CodeLine {
  /** The line without comments and surrounding white space. */
  code: string;
  indent: number;
}

export interface IndentationInput {
  /** The line to indent. Its indent is the previous line's when the line is being created. */
  current: CodeLine;
  /** The preceding lines that hold code, nearest first. */
  preceding: [CodeLine, ...CodeLine[]];
  unit: number;
}

const MAX_PRECEDING_LINE_COUNT = 100;

/** Aligns a closing bracket with the line that opened it, and leaves every other line to `getIndent`. */
export function createIndentation(getIndent: (input: IndentationInput) => number): Extension {
  return indentService.of((context, offset) => {
    const line = context.lineAt(offset, 1);
    const openerIndent = getOpenerIndent(context, line);
    if (openerIndent !== null) return openerIndent;

    const [previous, ...earlier] = getPrecedingLines(context, line.from);
    if (!previous) return 0;
    // A new line continues at the depth of the line that is split, which the user may have outdented.
    const splitLine = context.state.doc.lineAt(line.from);
    const indent = getIndentWidth(splitLine.text, context.state.tabSize);
    if (
      context.simulatedBreak !== null &&
      splitLine.text.slice(0, line.from - splitLine.from).trim() === ''
    ) {
      return indent;
    }
    const code = context.textAfterPos(line.from).trim();
    return getIndent({ current: { code, indent }, preceding: [previous, ...earlier], unit: context.unit });
  });
}

function getOpenerIndent(context: IndentContext, line: { from: number }): number | null {
  const closer = /^\s*\|?[)\]}]/.exec(context.textAfterPos(line.from));
  const match = closer && matchBrackets(context.state, line.from + closer[0].length, -1);
  return match?.end
    ? getIndentWidth(context.state.doc.lineAt(match.end.from).text, context.state.tabSize)
    : null;
}

function getPrecedingLines(context: IndentContext, end: number): CodeLine[] {
  const { state } = context;
  const lines: CodeLine[] = [];
  const lastNumber = state.doc.lineAt(end).number;
  for (let number = lastNumber; number > Math.max(0, lastNumber - MAX_PRECEDING_LINE_COUNT); number--) {
    const line = state.doc.line(number);
    const code = getCodeText(state, line.from, Math.min(line.to, end));
    if (code) lines.push({ code, indent: getIndentWidth(line.text, context.state.tabSize) });
  }
  return lines;
}
