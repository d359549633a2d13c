import {
  acceptCompletion,
  autocompletion,
  closeCompletion,
  completionKeymap,
  currentCompletions,
  selectedCompletion,
  selectedCompletionIndex,
} from '@codemirror/autocomplete';
import { Prec } from '@codemirror/state';
import { EditorView, keymap } from '@codemirror/view';

import { renderCompletionRow } from './completion-row';
import { getCompletions } from './completion-source';

/**
 * Return is the only way to start a line on a phone, so it completes only where that is clearly meant:
 * an unfinished member name, or a row chosen with the arrow keys.
 */
function acceptCompletionOnEnter(view: EditorView): boolean {
  const { state } = view;
  if (!selectedCompletion(state)) return false;
  if (selectedCompletionIndex(state) !== 0) return acceptCompletion(view);
  const { head } = state.selection.main;
  const typedMember = /\.([\p{L}\p{N}_]*)$/u.exec(state.sliceDoc(Math.max(0, head - 200), head))?.[1];
  if (typedMember === undefined) return false;
  return !currentCompletions(state).some(({ label }) => label === typedMember) && acceptCompletion(view);
}

export const completion = [
  autocompletion({
    override: [getCompletions],
    activateOnTypingDelay: 0,
    interactionDelay: 0,
    // `endComposition` blurs for an instant, which must not close the list. The listener below closes it instead.
    closeOnBlur: false,
    defaultKeymap: false,
    icons: false,
    addToOptions: [{ position: 0, render: (option, _state, view) => renderCompletionRow(view, option) }],
  }),
  EditorView.updateListener.of(({ view, focusChanged }) => {
    if (focusChanged) setTimeout(() => view.hasFocus || closeCompletion(view));
  }),
  Prec.highest(
    keymap.of([
      ...completionKeymap.filter(({ key }) => key !== 'Enter'),
      { key: 'Enter', run: acceptCompletionOnEnter },
      { key: 'Tab', run: acceptCompletion },
    ]),
  ),
];
