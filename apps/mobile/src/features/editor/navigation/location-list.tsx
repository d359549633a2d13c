import type { Range } from '@twosharp/protocol';
import { FlatList, View } from 'react-native';

import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useWorkspaceStore } from '@/features/projects/workspace-store';
import { createStyles, metrics } from '@/theme';

import { createExcerpts } from './text-search';

/** Lists ranges with their line's text, under a heading for each file. */
export function LocationList({ ranges, onSelect }: { ranges: Range[]; onSelect: (range: Range) => void }) {
  const styles = useStyles();
  const files = useWorkspaceStore((state) => state.files);
  return (
    <FlatList
      data={createExcerpts(files, ranges)}
      keyExtractor={({ range }) => `${range.path}:${range.line}:${range.column}`}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
      renderItem={({ item: { range, before, match, after }, index }) => (
        <View>
          {ranges[index - 1]?.path !== range.path && (
            <Text role="heading" variant="labelStrong" color="secondaryForeground" style={styles.heading}>
              {range.path}
            </Text>
          )}
          <Touchable
            aria-label={`${range.path}, line ${range.line}: ${before}${match}${after}`}
            feedback="fill"
            onPress={() => onSelect(range)}
            style={styles.row}
          >
            <Text variant="codeSmall" color="tertiaryForeground" style={styles.lineNumber}>
              {range.line}
            </Text>
            <Text variant="code" color="secondaryForeground" numberOfLines={1} style={styles.excerpt}>
              {before}
              <Text variant="code" color="warningForeground" style={styles.match}>
                {match}
              </Text>
              {after}
            </Text>
          </Touchable>
        </View>
      )}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { paddingBottom: metrics.pageMargin },
  heading: { paddingHorizontal: metrics.pageMargin, paddingTop: 14, paddingBottom: 2 },
  row: {
    minHeight: metrics.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: metrics.pageMargin,
  },
  lineNumber: { minWidth: 24, textAlign: 'right' },
  excerpt: { flex: 1 },
  match: { backgroundColor: colors.warningBackground },
}));
