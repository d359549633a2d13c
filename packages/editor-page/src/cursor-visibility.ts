import { EditorView } from '@codemirror/view';

/** Returns true when the cursor is within the top `height` pixels of the page. */
export function isCursorVisible(view: EditorView, height = innerHeight): boolean {
  const rectangle = view.coordsAtPos(view.state.selection.main.head);
  return rectangle !== null && rectangle.top >= 0 && rectangle.bottom <= height;
}

export function revealCursor(view: EditorView): void {
  view.dispatch({ effects: EditorView.scrollIntoView(view.state.selection.main.head) });
}
