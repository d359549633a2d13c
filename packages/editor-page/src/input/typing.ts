import { insertBracket } from '@codemirror/autocomplete';
import { Prec } from '@codemirror/state';
import { EditorView } from '@codemirror/view';

import { straightenQuote } from '../annotations/lookalike-characters';
import { stepOverClosingBrace } from './closing-brace';

/** Inserts `text` as the keyboard would: brackets pair up, the line reindents, and completion opens. */
export function typeText(view: EditorView, text: string): void {
  const { state } = view;
  const braceStep = text === '}' ? stepOverClosingBrace(state) : null;
  if (braceStep) return view.dispatch(braceStep);
  const bracketPair = text.length === 1 ? insertBracket(state, text) : null;
  view.dispatch(
    bracketPair ??
      state.update(state.replaceSelection(text), { scrollIntoView: true, userEvent: 'input.type' }),
  );
}

/** iOS Smart Punctuation turns a typed quote into a curly one. Pasted text does not pass through here. */
export const straightQuotes = Prec.highest(
  EditorView.inputHandler.of((view, from, to, text) => {
    const quote = straightenQuote(text);
    const { main } = view.state.selection;
    if (quote === text || view.composing || from !== main.from || to !== main.to) return false;
    typeText(view, quote);
    return true;
  }),
);
