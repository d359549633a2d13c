import type { Language } from '@twosharp/protocol';
import type { EditingAction, EditorCommand } from '@twosharp/protocol/editor-page';

import type { IconName } from '@/components/icon';

export interface KeyFace {
  /** What a screen reader says. */
  label: string;
  glyph: { text: string } | { icon: IconName };
  command: EditorCommand;
}

export interface KeyDefinition {
  primary: KeyFace;
  /** Reached by a swipe up or down, or a long press. */
  alternate: KeyFace;
}

/** Each pair is a key's symbol and its alternate, most used first: a phone shows five keys without scrolling. */
const SYMBOL_PAIRS: Record<Language, string> = {
  csharp: `; :  ( )  { }  = =>  " '  . ,  [ ]  < >  + -  * /  ! ?  & |  $ @  _ #  % \\`,
  fsharp: `= <-  ( )  -> |>  | _  " '  . ,  [ ]  ; :  < >  + -  * /  { }  % $  & !  @ #  ? \\`,
};

const SYMBOL_NAMES: Record<string, string> = {
  ';': 'Semicolon',
  ':': 'Colon',
  '(': 'Opening parenthesis',
  ')': 'Closing parenthesis',
  '{': 'Opening brace',
  '}': 'Closing brace',
  '[': 'Opening bracket',
  ']': 'Closing bracket',
  '<': 'Less than',
  '>': 'Greater than',
  '=': 'Equals',
  '=>': 'Lambda arrow',
  '->': 'Arrow',
  '<-': 'Assignment arrow',
  '|>': 'Pipe',
  '"': 'Double quote',
  "'": 'Single quote',
  '.': 'Dot',
  ',': 'Comma',
  '+': 'Plus',
  '-': 'Minus',
  '*': 'Asterisk',
  '/': 'Slash',
  '\\': 'Backslash',
  '!': 'Exclamation mark',
  '?': 'Question mark',
  '&': 'Ampersand',
  '|': 'Vertical bar',
  $: 'Dollar sign',
  '@': 'At sign',
  _: 'Underscore',
  '#': 'Number sign',
  '%': 'Percent sign',
};

function createSymbolFace(text: string): KeyFace {
  return { label: SYMBOL_NAMES[text] ?? text, glyph: { text }, command: { type: 'typeText', text } };
}

function createActionFace(label: string, glyph: KeyFace['glyph'], action: EditingAction): KeyFace {
  return { label, glyph, command: { type: 'runAction', action } };
}

const INDENT_KEY: KeyDefinition = {
  primary: createActionFace('Indent', { text: 'tab' }, 'indent'),
  alternate: createActionFace('Outdent', { icon: 'arrow-back' }, 'outdent'),
};

const LINE_KEYS: KeyDefinition[] = [
  {
    primary: createActionFace('Toggle comment', { text: '//' }, 'toggleComment'),
    alternate: createActionFace('Show completions', { icon: 'list' }, 'startCompletion'),
  },
  {
    primary: createActionFace('Move line down', { icon: 'arrow-down' }, 'moveLineDown'),
    alternate: createActionFace('Move line up', { icon: 'arrow-up' }, 'moveLineUp'),
  },
  {
    primary: createActionFace('Duplicate line', { icon: 'copy-outline' }, 'duplicateLine'),
    alternate: createActionFace('Delete line', { icon: 'trash-outline' }, 'deleteLine'),
  },
];

export function getKeys(language: Language): KeyDefinition[] {
  const symbolKeys = SYMBOL_PAIRS[language].split('  ').map((pair) => {
    const [primary = '', alternate = ''] = pair.split(' ');
    return { primary: createSymbolFace(primary), alternate: createSymbolFace(alternate) };
  });
  // Indentation is syntax in F#, so its key comes first there.
  const indentKeyIndex = language === 'fsharp' ? 0 : 5;
  return [
    ...symbolKeys.slice(0, indentKeyIndex),
    INDENT_KEY,
    ...symbolKeys.slice(indentKeyIndex),
    ...LINE_KEYS,
  ];
}
