import { Text as NativeText, View } from 'react-native';

import { addBreakHints } from '@/components/break-hints';
import { Text } from '@/components/text';
import { type ColorName, createStyles, metrics, useTheme } from '@/theme';

type Token = [text: string, color: ColorName];

const SAMPLE_LINES: Token[][] = [
  [
    ['var ', 'syntaxKeyword'],
    ['side = ', 'syntaxLocal'],
    ['Math', 'syntaxType'],
    ['.', 'syntaxLocal'],
    ['Sqrt', 'syntaxMethod'],
    ['(', 'syntaxLocal'],
    ['49', 'syntaxNumber'],
    [');', 'syntaxLocal'],
    ['  7', 'inlineValueForeground'],
  ],
  [
    ['Console', 'syntaxType'],
    ['.', 'syntaxLocal'],
    ['WriteLine', 'syntaxMethod'],
    ['(', 'syntaxLocal'],
    ['$"Each side is {side} metres long."', 'syntaxString'],
    [');', 'syntaxLocal'],
  ],
];

/** Shows code as the editor will draw it. */
export function CodeSample({ fontSize, isWrapped }: { fontSize: number; isWrapped: boolean }) {
  const { colors } = useTheme();
  return (
    <View
      testID="code-sample"
      accessible
      aria-label={`Sample code at size ${fontSize}`}
      style={useStyles().sample}
    >
      {SAMPLE_LINES.map((tokens, lineIndex) => (
        <Text
          key={lineIndex}
          variant="code"
          allowFontScaling={false}
          numberOfLines={isWrapped ? undefined : 1}
          style={{ fontSize, lineHeight: Math.round(fontSize * 1.55) }}
        >
          {tokens.map(([text, color], tokenIndex) => (
            <NativeText key={tokenIndex} style={{ color: colors[color] }}>
              {addBreakHints(text)}
            </NativeText>
          ))}
        </Text>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  sample: { padding: metrics.pageMargin, backgroundColor: colors.editorBackground },
}));
