import { Text as NativeText } from 'react-native';

import { type ColorName, useTheme } from '@/theme';

import { addBreakHints } from './break-hints';
import { Text, type TextProps } from './text';

const KEYWORDS =
  'abstract|and|async|await|bool|break|byte|case|catch|char|class|const|decimal|delegate|do|double|elif|else|enum|event|false|float|for|foreach|fun|function|get|if|in|int|interface|is|let|long|match|member|module|mutable|new|null|object|of|open|out|override|params|private|public|readonly|rec|record|ref|return|set|static|string|struct|switch|then|this|throw|to|true|try|type|using|val|var|virtual|void|when|while|with|yield';

/** The first pattern that matches a whole token gives its colour. */
const TOKEN_RULES: [pattern: string, color: ColorName][] = [
  ['//.*', 'syntaxComment'],
  ['\\$?"(?:[^"\\\\\\n]|\\\\.)*"', 'syntaxString'],
  [`\\b(?:${KEYWORDS})\\b`, 'syntaxKeyword'],
  ['\\b\\d[\\w.]*', 'syntaxNumber'],
  ['\\b\\w+(?=\\()', 'syntaxMethod'],
  ['\\b[A-Z]\\w*', 'syntaxType'],
];
const TOKEN_PATTERN = new RegExp(
  [...TOKEN_RULES.map(([pattern]) => `(${pattern})`), '\\w+|\\s+|.'].join('|'),
  'g',
);

/** A short piece of C# or F# with approximate colours, for places outside the editor. */
export function HighlightedCode({ code, ...props }: { code: string } & TextProps) {
  const { colors } = useTheme();
  const text = props.selectable ? code : addBreakHints(code);
  return (
    <Text variant="code" color="syntaxLocal" {...props}>
      {[...text.matchAll(TOKEN_PATTERN)].map(([token, ...groups], index) => {
        const color = TOKEN_RULES[groups.findIndex((group) => group !== undefined)]?.[1];
        return color ? (
          <NativeText key={index} style={{ color: colors[color] }}>
            {token}
          </NativeText>
        ) : (
          token
        );
      })}
    </Text>
  );
}
