import type { Shortcut } from '@twosharp/protocol/editor-page';

import { getRunStore } from '@/features/run/run-store';

import type { EditorController } from './editor-controller';
import { findReferences, goToDefinition, showSymbolDocs, startRename } from './navigation/symbol-commands';

function switchTab({ workspace }: EditorController, step: number): void {
  const { tabs, activeFileId, openFile } = workspace.getState();
  const tab = tabs.at((tabs.findIndex(({ fileId }) => fileId === activeFileId) + step) % tabs.length);
  if (tab) openFile(tab.fileId);
}

const COMMANDS: Record<Shortcut, (editor: EditorController, selectedText: string) => void> = {
  find: (editor, initialText) => editor.store.setState({ findRequest: { initialText } }),
  closeFind: (editor) => editor.closeFind(),
  searchProject: (editor, initialQuery) => editor.openSheet({ type: 'search', initialQuery }),
  goToLine: (editor) => editor.openSheet({ type: 'goToLine' }),
  goToDefinition: (editor) => void goToDefinition(editor),
  findReferences: (editor) => void findReferences(editor),
  renameSymbol: (editor) => void startRename(editor),
  showProblems: (editor) => editor.openSheet({ type: 'problems' }),
  showDocs: (editor) => void showSymbolDocs(editor, editor.getCursorPosition()),
  showFiles: (editor) => editor.openSheet({ type: 'files' }),
  run: (editor) => getRunStore(editor.services).getState().run(),
  nextTab: (editor) => switchTab(editor, 1),
  previousTab: (editor) => switchTab(editor, -1),
};

/** Runs a command that has both a hardware shortcut and a button. */
export function runCommand(editor: EditorController, command: Shortcut, selectedText = ''): void {
  COMMANDS[command](editor, selectedText);
}
