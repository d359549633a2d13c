import { acceptCompletion, currentCompletions, setSelectedCompletion } from '@codemirror/autocomplete';
import type { Completion } from '@codemirror/autocomplete';
import type { EditorView } from '@codemirror/view';
import type { SymbolKind } from '@twosharp/protocol';

import { getFileContext } from '../app-connection';
import { createElement } from '../dom';
import { endComposition } from '../input/composition';
import { detectLongPress } from '../input/long-press';
import { isCompilerCompletion } from './completion-source';
import type { CompilerCompletion } from './completion-source';

const LONG_PRESS_MS = 450;

const KIND_BADGES: Record<SymbolKind, [glyph: string, color: string]> = {
  namespace: ['N', 'local'],
  module: ['M', 'type'],
  class: ['C', 'type'],
  struct: ['S', 'type'],
  interface: ['I', 'type'],
  enum: ['E', 'type'],
  delegate: ['D', 'type'],
  typeParameter: ['T', 'type'],
  method: ['ƒ', 'method'],
  property: ['P', 'property'],
  field: ['F', 'property'],
  event: ['e', 'property'],
  constant: ['c', 'number'],
  enumMember: ['e', 'number'],
  local: ['v', 'local'],
  parameter: ['p', 'parameter'],
  keyword: ['k', 'keyword'],
  snippet: ['{}', 'string'],
};

function showDocs(view: EditorView, { queryId, itemIndex }: CompilerCompletion): void {
  getFileContext(view.state).app.emit({ type: 'completionPressed', queryId, itemIndex });
}

function applyCompletion(view: EditorView, completion: Completion): void {
  endComposition(view);
  const index = currentCompletions(view.state).indexOf(completion);
  if (index < 0) return;
  view.dispatch({ effects: setSelectedCompletion(index) });
  acceptCompletion(view);
}

/** Renders a whole row: the kind, the name with its signature, and the summary beneath. */
export function renderCompletionRow(view: EditorView, completion: Completion): HTMLElement {
  const item = isCompilerCompletion(completion) ? completion.item : null;
  const [glyph, color] = KIND_BADGES[item?.kind ?? 'snippet'];
  const signature = item && item.signature !== item.label ? item.signature : '';
  const summary = item ? item.summary : completion.detail;
  const otherOverloadCount = (item?.overloadCount ?? 1) - 1;

  const badge = createElement('span', `completion-badge syntax-${color}`, glyph);
  badge.setAttribute('aria-hidden', 'true');
  const heading = createElement(
    'span',
    'completion-heading',
    createElement('span', 'completion-label', completion.label),
    createElement('span', 'completion-signature', signature),
    createElement('span', 'completion-overloads', otherOverloadCount > 0 ? `+${otherOverloadCount}` : ''),
  );
  const text = createElement('span', 'completion-text', heading);
  if (summary) text.append(createElement('span', 'completion-summary', summary));
  const row = createElement('div', 'completion-row', badge, text);

  let wasLongPressed = false;
  // CodeMirror applies an option on `mousedown`, which leaves no time for a long press.
  row.addEventListener('mousedown', (event) => {
    event.preventDefault();
    event.stopPropagation();
  });
  row.addEventListener('contextmenu', (event) => event.preventDefault());
  row.addEventListener('click', () => {
    if (!wasLongPressed) applyCompletion(view, completion);
  });
  row.addEventListener('pointerdown', (event) => {
    wasLongPressed = false;
    if (!isCompilerCompletion(completion) || completion.item.kind === 'keyword') return;
    detectLongPress(event, LONG_PRESS_MS, () => {
      wasLongPressed = true;
      showDocs(view, completion);
    });
  });
  return row;
}
