import type { EditorView } from '@codemirror/view';

/**
 * Commits the word that the keyboard is composing. Call it before an edit that the keyboard did not make.
 * Chrome's EditContext, which CodeMirror uses on Android, keeps its composition range across such an edit, so the
 * next letter would overwrite the word (codemirror/dev#1504). Leaving and retaking the focus within one task ends
 * the composition.
 */
export function endComposition(view: EditorView): void {
  if (!view.compositionStarted || !view.hasFocus) return;
  view.contentDOM.blur();
  view.focus();
}
