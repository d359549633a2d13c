import type { EditingAction } from '@twosharp/protocol/editor-page';

const POINTS_PER_COLUMN = 8;
const POINTS_PER_LINE = 22;

/** Turns finger movements into cursor steps. A step on one axis discards the drift on the other. */
export function createCursorDrag() {
  let x = 0;
  let y = 0;
  const repeat = (action: EditingAction, count: number) =>
    Array.from({ length: Math.abs(count) }, () => action);
  return {
    reset() {
      x = y = 0;
    },
    move(changeX: number, changeY: number): EditingAction[] {
      x += changeX;
      y += changeY;
      const lineCount = Math.trunc(y / POINTS_PER_LINE);
      if (lineCount !== 0) {
        x = 0;
        y %= POINTS_PER_LINE;
        return repeat(lineCount > 0 ? 'cursorDown' : 'cursorUp', lineCount);
      }
      const columnCount = Math.trunc(x / POINTS_PER_COLUMN);
      if (columnCount !== 0) y = 0;
      x %= POINTS_PER_COLUMN;
      return repeat(columnCount > 0 ? 'cursorRight' : 'cursorLeft', columnCount);
    },
  };
}
