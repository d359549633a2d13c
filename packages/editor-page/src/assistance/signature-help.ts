import { currentCompletions } from '@codemirror/autocomplete';
import { Prec, StateEffect, StateField } from '@codemirror/state';
import type { EditorState, Transaction } from '@codemirror/state';
import { EditorView, keymap, showTooltip, ViewPlugin } from '@codemirror/view';
import type { Tooltip, ViewUpdate } from '@codemirror/view';
import type { LanguageResults } from '@twosharp/protocol/editor-page';

import { getFileContext } from '../app-connection';
import { createButton, createElement } from '../dom';
import { isInProse } from '../languages/syntax';
import { toCursor } from '../positions';

type SignatureHelp = LanguageResults['getSignatureHelp'];

/** A request waits for a gap in typing, so that it does not queue up in front of completions and builds. */
const REQUEST_DELAY_MS = 120;

const setSignatureHelp = StateEffect.define<SignatureHelp | null>();

function renderSignatureHelp(view: EditorView, help: SignatureHelp): HTMLElement {
  const { signatures, activeSignature, activeParameter } = help;
  const { signature = '', summary = '', parameters = [] } = signatures[activeSignature] ?? {};
  const { start = 0, end = 0 } = parameters[activeParameter] ?? {};
  const text = createElement(
    'div',
    'signature-text',
    createElement(
      'div',
      'signature-code',
      signature.slice(0, start),
      createElement('mark', 'signature-parameter', signature.slice(start, end)),
      signature.slice(end),
    ),
    createElement('div', 'signature-summary', summary),
  );
  const card = createElement('div', 'signature-help', text);
  card.setAttribute('role', 'tooltip');
  if (signatures.length > 1) {
    const next = { ...help, activeSignature: (activeSignature + 1) % signatures.length };
    const button = createButton('signature-overload', `${activeSignature + 1}/${signatures.length}`, () =>
      view.dispatch({ effects: setSignatureHelp.of(next) }),
    );
    button.setAttribute(
      'aria-label',
      `Overload ${activeSignature + 1} of ${signatures.length}. Show the next`,
    );
    card.append(button);
  }
  return card;
}

const signatureTooltipField = StateField.define<Tooltip | null>({
  create: () => null,
  update(tooltip, { effects, newDoc, newSelection, changes }) {
    const help = effects.findLast((effect) => effect.is(setSignatureHelp))?.value;
    const pos = newDoc.lineAt(newSelection.main.head).from;
    if (help) return { pos, above: true, create: (view) => ({ dom: renderSignatureHelp(view, help) }) };
    if (help === null || !tooltip) return null;
    return changes.empty && pos === tooltip.pos ? tooltip : { ...tooltip, pos };
  },
  provide: (self) => showTooltip.from(self),
});

function isShown(state: EditorState): boolean {
  return state.field(signatureTooltipField) !== null;
}

function startsArgument(transaction: Transaction): boolean {
  if (!transaction.isUserEvent('input.type')) return false;
  const { state } = transaction;
  const { head } = state.selection.main;
  return /[(,]/.test(state.sliceDoc(head - 1, head)) && !isInProse(state, head);
}

/** Returns true when the update may have moved the cursor to another argument or out of the call. */
function mayChangeArgument({ startState, state, changes, selectionSet }: ViewUpdate): boolean {
  if (changes.empty) return selectionSet;
  let changedText = '';
  changes.iterChanges((fromA, toA, fromB, toB) => {
    changedText += startState.sliceDoc(fromA, toA) + state.sliceDoc(fromB, toB);
  });
  return /[(),;\n]/.test(changedText);
}

function hideSignatureHelp(view: EditorView): boolean {
  if (!isShown(view.state)) return false;
  view.dispatch({ effects: setSignatureHelp.of(null) });
  return true;
}

const requestSignatureHelp = ViewPlugin.define((view) => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  /** Counts the reasons to request again. A reply to an earlier request is dropped. */
  let requestNumber = 0;
  let isPending = false;

  async function sendRequest(number: number) {
    const { state } = view;
    const { app, fileId } = getFileContext(state);
    const cursor = toCursor(state.doc, state.selection.main.head);
    const help = view.hasFocus
      ? await app.sendQuery(fileId, { type: 'getSignatureHelp', ...cursor }).result
      : null;
    if (number !== requestNumber) return;
    isPending = false;
    view.dispatch({ effects: setSignatureHelp.of(help?.signatures.length ? help : null) });
  }

  return {
    update(update: ViewUpdate) {
      const isActive = isPending || isShown(update.state);
      const needsUpdate = isActive && (update.focusChanged || mayChangeArgument(update));
      if (!needsUpdate && !update.transactions.some(startsArgument)) return;
      clearTimeout(timer);
      isPending = true;
      const number = ++requestNumber;
      timer = setTimeout(() => void sendRequest(number), REQUEST_DELAY_MS);
    },
    destroy() {
      clearTimeout(timer);
      requestNumber++;
    },
  };
});

/** Lets the style sheet hide the card while the completion list needs its space. */
const completionClass = EditorView.editorAttributes.of(({ state }) =>
  isShown(state) && currentCompletions(state).length > 0 ? { class: 'has-completions' } : null,
);

export const signatureHelp = [
  completionClass,
  signatureTooltipField,
  requestSignatureHelp,
  Prec.high(keymap.of([{ key: 'Escape', run: hideSignatureHelp }])),
];
