import { Image, View } from 'react-native';

import { Pill } from '@/components/chip';
import { Icon } from '@/components/icon';
import { ProgressRing } from '@/components/progress-ring';
import { Text } from '@/components/text';
import { LANGUAGE_NAMES, LanguageTile } from '@/components/tile';
import { Touchable } from '@/components/touchable';
import { createStyles, metrics } from '@/theme';

import type { Example } from './example';

const TILE_SIZE = 44;

interface ExampleRowProps {
  example: Example;
  isOpening: boolean;
  hasSeparator?: boolean;
  onPress: () => void;
  testID?: string;
}

export function ExampleRow({ example, isOpening, hasSeparator, onPress, testID }: ExampleRowProps) {
  const styles = useStyles();
  const { title, description, language, thumbnailUri } = example;
  return (
    <Touchable
      feedback="fill"
      testID={testID}
      aria-label={`${title}, ${LANGUAGE_NAMES[language]}. ${description}`}
      aria-busy={isOpening}
      accessibilityHint="Opens your own copy in the editor"
      style={styles.row}
      onPress={onPress}
    >
      {thumbnailUri ? (
        <Image source={{ uri: thumbnailUri }} style={styles.thumbnail} accessibilityIgnoresInvertColors />
      ) : (
        <LanguageTile language={language} size={TILE_SIZE} />
      )}
      <View style={[styles.body, hasSeparator && styles.separator]}>
        <View style={styles.texts}>
          <View style={styles.titleLine}>
            <Text variant="bodyStrong" style={styles.title}>
              {title}
            </Text>
            {thumbnailUri && <Pill label={LANGUAGE_NAMES[language]} />}
          </View>
          <Text variant="label" color="tertiaryForeground">
            {description}
          </Text>
        </View>
        {isOpening ? (
          <ProgressRing size={16} />
        ) : (
          <Icon name="chevron-forward" size={16} color="tertiaryForeground" />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: metrics.pageMargin,
  },
  thumbnail: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: 12,
    borderWidth: metrics.hairline,
    borderColor: colors.outlineColor,
    backgroundColor: colors.controlBackground,
  },
  body: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 9,
    paddingRight: metrics.pageMargin,
  },
  separator: { borderBottomWidth: metrics.hairline, borderColor: colors.dividerColor },
  texts: { flex: 1, gap: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
}));
