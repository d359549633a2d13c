import type { InlineValue } from '@twosharp/protocol';
import { FlatList, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import { Separator } from '@/components/group';
import { Icon } from '@/components/icon';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useRunStore } from '@/features/run/run-store';
import { useWatchStore } from '@/features/watch/watch-store';
import { metrics } from '@/theme';

function RowSeparator() {
  return <Separator inset={52} />;
}

function ValueRow({ value, code, onPress }: { value: InlineValue; code: string; onPress: () => void }) {
  return (
    <Touchable
      aria-label={`Line ${value.line}: ${value.text}`}
      accessibilityHint="Opens the value in Watch"
      feedback="fill"
      onPress={onPress}
      style={styles.row}
    >
      <Text variant="codeSmall" color="tertiaryForeground" style={styles.lineNumber}>
        {value.line}
      </Text>
      <View style={styles.texts}>
        <Text variant="codeSmall" color="tertiaryForeground" numberOfLines={1}>
          {code}
        </Text>
        <Text variant="code">{value.text}</Text>
      </View>
      <Icon name="eye-outline" size={18} color="tertiaryForeground" />
    </Touchable>
  );
}

/** Lists the inline values of the file at `path`. In the code, a value is only one line high, and so a small target. */
export function ValuesSheet({ path, onClose }: { path: string; onClose: () => void }) {
  const inlineValues = useRunStore((state) => state.inlineValues);
  const lines = useRunStore((state) => state.runSources.get(path))?.split('\n');
  const inspectInlineValue = useWatchStore((state) => state.inspectInlineValue);
  return (
    <Sheet title="Values" testID="values-sheet" isScrollable={false} onClose={onClose}>
      <FlatList
        data={inlineValues
          .filter((value) => value.path === path)
          .sort((left, right) => left.line - right.line)}
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={RowSeparator}
        renderItem={({ item }) => (
          <ValueRow
            value={item}
            code={lines?.[item.line - 1]?.trim() ?? ''}
            onPress={() => {
              onClose();
              inspectInlineValue(item);
            }}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="eye-outline"
            title="No values"
            message="Each line of this file that runs appears here."
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: 4, paddingBottom: metrics.pageMargin },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: metrics.pageMargin,
    paddingVertical: 8,
  },
  lineNumber: { minWidth: 24, textAlign: 'right' },
  texts: { flex: 1 },
});
