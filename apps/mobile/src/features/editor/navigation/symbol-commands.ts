import type { MessageOf, Position } from '@twosharp/protocol';

import { requestLanguageService } from '@/features/run/request-engine';

import type { EditorController } from '../editor-controller';

type CodeSymbol = NonNullable<MessageOf<'symbol'>['symbol']>;

const ENGINE_FAILURE = 'The compiler didn’t answer';
/** A lookup that is quicker than this shows no progress, which would only flicker. */
const PROGRESS_DELAY_MS = 500;

let latestLookupNumber = 0;

/** Finds the symbol at `position` and hands it to `handleSymbol`. An answer that comes after an edit is dropped. */
async function lookUpSymbol(
  editor: EditorController,
  position: Position | null,
  handleSymbol: (symbol: CodeSymbol, position: Position) => void | Promise<void>,
): Promise<void> {
  if (!position) return;
  const lookupNumber = ++latestLookupNumber;
  const program = editor.workspace.getState().getProgram();
  const progressTimer = setTimeout(
    () => editor.showNotice({ tone: 'neutral', title: 'Waiting for the compiler…' }),
    PROGRESS_DELAY_MS,
  );
  try {
    const { symbol } = await requestLanguageService(editor.services, 'getSymbol', position).finally(() =>
      clearTimeout(progressTimer),
    );
    editor.showNotice(null);
    if (lookupNumber !== latestLookupNumber || program !== editor.workspace.getState().getProgram()) return;
    if (symbol) await handleSymbol(symbol, position);
    else editor.showNotice({ tone: 'neutral', title: 'There’s no name here that the compiler knows.' });
  } catch {
    editor.showNotice({
      tone: 'error',
      title: ENGINE_FAILURE,
      action: { label: 'Try again', onPress: () => void lookUpSymbol(editor, position, handleSymbol) },
    });
  }
}

export function showSymbolDocs(editor: EditorController, position: Position | null): Promise<void> {
  return lookUpSymbol(editor, position, (symbol) => editor.showDocs(symbol.name, symbol));
}

/** A library symbol has no source, so its documentation opens instead. */
export function goToDefinition(editor: EditorController): Promise<void> {
  return lookUpSymbol(editor, editor.getCursorPosition(), (symbol) =>
    symbol.definition ? editor.revealRange(symbol.definition) : editor.showDocs(symbol.name, symbol),
  );
}

export function findReferences(editor: EditorController): Promise<void> {
  return lookUpSymbol(editor, editor.getCursorPosition(), async ({ name }, position) => {
    const { references } = await requestLanguageService(editor.services, 'getReferences', position);
    if (references.length > 0) editor.openSheet({ type: 'references', name, references });
    else editor.showNotice({ tone: 'neutral', title: `Nothing refers to ${name}.` });
  });
}

export function startRename(editor: EditorController): Promise<void> {
  return lookUpSymbol(editor, editor.getCursorPosition(), ({ name, definition }, position) => {
    if (definition) editor.openSheet({ type: 'rename', name, position });
    else
      editor.showNotice({ tone: 'neutral', title: `${name} is part of a library, so it can’t be renamed.` });
  });
}

/** Resolves to the reason why the symbol was not renamed, or to null. */
export async function renameSymbol(
  editor: EditorController,
  position: Position,
  newName: string,
): Promise<string | null> {
  const { sheet } = editor.store.getState();
  const reply = await requestLanguageService(editor.services, 'getRenameEdits', {
    ...position,
    newName,
  }).catch(() => null);
  if (!reply || reply.error) return reply?.error ?? `${ENGINE_FAILURE}. Try again.`;
  // Closing the sheet cancels the rename. While it is open, the text cannot have changed.
  if (editor.store.getState().sheet !== sheet) return null;

  const fileIds = editor.files.applyEdits(reply.edits);
  editor.closeSheet();
  editor.focusCode();
  // The Undo key acts on one file, so a wider rename gets an Undo of its own.
  if (fileIds.length > 1) {
    const undoRename = () => fileIds.forEach((fileId) => editor.send({ type: 'undoFile', fileId }));
    editor.showNotice({
      tone: 'success',
      title: `Renamed to ${newName} in ${fileIds.length} files`,
      action: { label: 'Undo rename', onPress: undoRename },
      pendingChangeCount: fileIds.length,
    });
  }
  return null;
}
