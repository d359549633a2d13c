import { closeBrackets, closeBracketsKeymap } from '@codemirror/autocomplete';
import { defaultKeymap, history, historyKeymap, indentWithTab } from '@codemirror/commands';
import { bracketMatching, indentOnInput, syntaxHighlighting } from '@codemirror/language';
import type { Extension } from '@codemirror/state';
import {
  EditorView,
  highlightActiveLine,
  highlightActiveLineGutter,
  highlightSpecialChars,
  keymap,
  lineNumbers,
  tooltips,
} from '@codemirror/view';
import { tagHighlighter, tags } from '@lezer/highlight';
import type { Language } from '@twosharp/protocol';

import { bubbles } from './annotations/bubbles';
import { inlineValues } from './annotations/inline-values';
import { lookalikeCharacters } from './annotations/lookalike-characters';
import { semanticColors } from './annotations/semantic-colors';
import { visibleColumns } from './annotations/visible-columns';
import { completion } from './assistance/completion';
import { signatureHelp } from './assistance/signature-help';
import { symbolPress } from './assistance/symbol-press';
import { closingBrace } from './input/closing-brace';
import { numberDragging } from './input/number-dragging';
import { shortcuts } from './input/shortcuts';
import { straightQuotes } from './input/typing';
import { LANGUAGE_SUPPORT, SCRIPT_PLACEHOLDERS } from './languages/language-support';
import { searching } from './search';
import { wrapping } from './wrapping';

const TOOLTIP_INSET = 8;

const highlighter = tagHighlighter([
  { tag: tags.keyword, class: 'syntax-keyword' },
  { tag: tags.typeName, class: 'syntax-type' },
  { tag: tags.function(tags.variableName), class: 'syntax-method' },
  { tag: tags.propertyName, class: 'syntax-property' },
  { tag: tags.variableName, class: 'syntax-local' },
  { tag: tags.string, class: 'syntax-string' },
  { tag: tags.number, class: 'syntax-number' },
  { tag: tags.comment, class: 'syntax-comment' },
]);

const textEditing = [
  lineNumbers(),
  highlightActiveLine(),
  highlightActiveLineGutter(),
  highlightSpecialChars(),
  history({ minDepth: 500 }),
  wrapping,
  searching,
  shortcuts,
  keymap.of([...closeBracketsKeymap, ...defaultKeymap, ...historyKeymap, indentWithTab]),
  EditorView.contentAttributes.of({ 'aria-label': 'Code' }),
  // Keeps room under the cursor for the line's value or the start of its bubble.
  EditorView.scrollMargins.of(() => ({ bottom: Math.min(48, innerHeight / 5), right: 32 })),
  tooltips({
    tooltipSpace: () => ({
      top: TOOLTIP_INSET,
      left: TOOLTIP_INSET,
      bottom: innerHeight - TOOLTIP_INSET,
      right: innerWidth - TOOLTIP_INSET,
    }),
  }),
];

const codeEditing = [
  syntaxHighlighting(highlighter),
  bracketMatching(),
  closeBrackets(),
  closingBrace,
  indentOnInput(),
  straightQuotes,
  visibleColumns,
  inlineValues.field,
  bubbles,
  lookalikeCharacters,
  semanticColors,
  completion,
  signatureHelp,
  symbolPress,
  numberDragging,
];

/** Returns the extensions for a source file, or for a data file when `language` is null. */
export function getExtensions(language: Language | null, isScript = false): Extension {
  if (!language) return textEditing;
  return [
    LANGUAGE_SUPPORT[language],
    isScript ? SCRIPT_PLACEHOLDERS[language] : [],
    codeEditing,
    textEditing,
  ];
}
