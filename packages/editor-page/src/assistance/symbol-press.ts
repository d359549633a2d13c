import { EditorView } from '@codemirror/view';

import { getFileContext } from '../app-connection';
import { detectLongPress } from '../input/long-press';
import { getTokenAt, isIdentifierToken } from '../languages/syntax';
import { toCursor } from '../positions';

/** Longer than the system's delay, so that a press which goes on to drag the cursor opens nothing. */
const LONG_PRESS_MS = 650;

/** Reports a long press on a name, for which the app opens Docs. */
export const symbolPress = EditorView.domEventObservers({
  pointerdown(event, view) {
    // Only a token's own element counts: the line's element also covers the empty space after its text.
    if (!(event.target instanceof HTMLSpanElement)) return;
    const offset = view.posAtDOM(event.target);
    detectLongPress(event, LONG_PRESS_MS, () => {
      const { state } = view;
      const token = getTokenAt(state, offset, 1);
      if (!isIdentifierToken(token) && token.name !== 'keyword') return;
      const { app, fileId } = getFileContext(state);
      app.emit({ type: 'symbolPressed', fileId, position: toCursor(state.doc, token.from) });
    });
  },
});
