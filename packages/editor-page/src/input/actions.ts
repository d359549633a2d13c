import {
  acceptCompletion,
  moveCompletionSelection,
  nextSnippetField,
  startCompletion,
} from '@codemirror/autocomplete';
import {
  copyLineDown,
  cursorCharLeft,
  cursorCharRight,
  cursorLineDown,
  cursorLineUp,
  deleteLine,
  indentLess,
  indentMore,
  moveLineDown,
  moveLineUp,
  redo,
  toggleLineComment,
  undo,
} from '@codemirror/commands';
import { findNext, findPrevious, replaceAll, replaceNext } from '@codemirror/search';
import type { Command } from '@codemirror/view';
import type { EditingAction } from '@twosharp/protocol/editor-page';

/** Returns a command that runs `commands` in order until one applies. */
function runFirst(...commands: Command[]): Command {
  return (view) => commands.some((command) => command(view));
}

/** The commands behind the key row, the find bar and the menu. Each does what its hardware key does. */
export const ACTIONS: Record<EditingAction, Command> = {
  undo,
  redo,
  indent: runFirst(acceptCompletion, nextSnippetField, indentMore),
  outdent: indentLess,
  toggleComment: toggleLineComment,
  moveLineUp,
  moveLineDown,
  duplicateLine: copyLineDown,
  deleteLine,
  cursorLeft: cursorCharLeft,
  cursorRight: cursorCharRight,
  cursorUp: runFirst(moveCompletionSelection(false), cursorLineUp),
  cursorDown: runFirst(moveCompletionSelection(true), cursorLineDown),
  startCompletion,
  findNext,
  findPrevious,
  replaceNext,
  replaceAll,
  focus(view) {
    if (!view.hasFocus) view.focus();
    return true;
  },
  blur(view) {
    view.contentDOM.blur();
    return true;
  },
};
