import { findNext, findPrevious, searchPanelOpen } from '@codemirror/search';
import { keymap } from '@codemirror/view';
import type { EditorView, KeyBinding } from '@codemirror/view';
import type { Shortcut } from '@twosharp/protocol/editor-page';

import { getFileContext } from '../app-connection';

const MAX_SELECTED_TEXT_LENGTH = 100;

/** The keys whose commands the app carries out. Tablet keyboards have no function row, so each has another key. */
const SHORTCUT_KEYS: Record<Shortcut, string[]> = {
  find: ['Mod-f'],
  searchProject: ['Mod-Shift-f'],
  goToLine: ['Mod-l'],
  goToDefinition: ['F12', 'Mod-b'],
  findReferences: ['Shift-F12', 'Mod-Shift-b'],
  renameSymbol: ['F2', 'Mod-Shift-e'],
  showProblems: ['F8', 'Mod-Shift-m'],
  showDocs: ['F1', 'Mod-i'],
  showFiles: ['Mod-p'],
  run: ['Mod-Enter'],
  nextTab: ['Mod-Alt-ArrowRight'],
  previousTab: ['Mod-Alt-ArrowLeft'],
  closeFind: [],
};

function emitShortcut({ state }: EditorView, shortcut: Shortcut): boolean {
  const { from, to } = state.selection.main;
  const isShort = to - from <= MAX_SELECTED_TEXT_LENGTH && to <= state.doc.lineAt(from).to;
  const selectedText = isShort ? state.sliceDoc(from, to) : '';
  getFileContext(state).app.emit({ type: 'shortcut', shortcut, selectedText });
  return true;
}

const appBindings = Object.entries(SHORTCUT_KEYS).flatMap(([shortcut, keys]) =>
  keys.map((key): KeyBinding => ({ key, run: (view) => emitShortcut(view, shortcut as Shortcut) })),
);

export const shortcuts = keymap.of([
  ...appBindings,
  {
    key: 'Mod-g',
    run: (view) => searchPanelOpen(view.state) && findNext(view),
    shift: (view) => searchPanelOpen(view.state) && findPrevious(view),
  },
  { key: 'Escape', run: (view) => searchPanelOpen(view.state) && emitShortcut(view, 'closeFind') },
]);
