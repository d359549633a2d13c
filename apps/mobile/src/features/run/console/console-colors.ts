import type { TextStyle } from 'react-native';

import type { ColorName, Colors } from '@/theme';

import type { ConsoleSpan } from './console-lines';

/** For each `System.ConsoleColor`: the terminal's own colour, and the nearest one that is legible in both themes. */
const CONSOLE_COLORS: [exact: string, legible: ColorName][] = [
  ['#0C0C0C', 'defaultForeground'],
  ['#0037DA', 'syntaxKeyword'],
  ['#13A10E', 'successForeground'],
  ['#3A96DD', 'syntaxType'],
  ['#C50F1F', 'errorForeground'],
  ['#881798', 'syntaxProperty'],
  ['#C19C00', 'warningForeground'],
  ['#CCCCCC', 'secondaryForeground'],
  ['#767676', 'tertiaryForeground'],
  ['#3B78FF', 'syntaxKeyword'],
  ['#16C60C', 'syntaxString'],
  ['#61D6D6', 'syntaxType'],
  ['#E74856', 'errorForeground'],
  ['#B4009E', 'syntaxProperty'],
  ['#F9F1A5', 'warningForeground'],
  ['#F2F2F2', 'defaultForeground'],
];
const WHITE = 15;

const SOURCE_COLORS = {
  error: 'errorForeground',
  input: 'syntaxParameter',
  notice: 'warningForeground',
} as const;

export function getSpanStyle({ source, foreground, background }: ConsoleSpan, colors: Colors): TextStyle {
  if (background !== undefined) {
    return {
      backgroundColor: CONSOLE_COLORS[background]?.[0],
      color: CONSOLE_COLORS[foreground ?? WHITE]?.[0],
    };
  }
  const colorName =
    foreground === undefined ? source && SOURCE_COLORS[source] : CONSOLE_COLORS[foreground]?.[1];
  // Colour alone must not tell standard error from standard output.
  const textDecorationLine = source === 'error' ? 'underline' : 'none';
  return {
    color: colors[colorName ?? 'defaultForeground'],
    textDecorationLine,
    textDecorationStyle: 'dotted',
  };
}
