import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Chip } from '@/components/chip';
import { Text } from '@/components/text';
import { useRunStore } from '@/features/run/run-store';

import { useWatchStore } from './watch-store';

const MAX_SUGGESTION_COUNT = 8;

/** Watch's empty state. It offers the program's top-level variables as first entries. */
export function WatchSuggestions() {
  const putEntry = useWatchStore((state) => state.putEntry);
  const expressions = useRunStore(
    useShallow(({ inlineValues }) =>
      [...new Set(inlineValues.flatMap(({ watchExpression }) => watchExpression ?? []))].slice(
        0,
        MAX_SUGGESTION_COUNT,
      ),
    ),
  );
  return (
    <View style={styles.container}>
      <Text variant="label" color="tertiaryForeground" style={styles.hint}>
        {expressions.length > 0
          ? 'Look inside the running program: choose a variable, or add an expression.'
          : 'Look inside the running program: add an expression, or tap a grey value beside your code.'}
      </Text>
      <View style={styles.chips}>
        {expressions.map((expression) => (
          <Chip
            key={expression}
            label={expression}
            isCode
            aria-label={`Watch ${expression}`}
            style={styles.chip}
            onPress={() => putEntry({ kind: 'expression', expression })}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 4, padding: 8 },
  hint: { textAlign: 'center' },
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 6 },
  chip: { maxWidth: '100%' },
});
