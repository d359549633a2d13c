import type { WatchPreview } from '@twosharp/protocol';
import { ScrollView, View } from 'react-native';

import { Text } from '@/components/text';
import { ViewPreview } from '@/features/program-view/view-preview';
import { createStyles, metrics, radius } from '@/theme';

import { ValueChart } from './value-chart';

export function ColorSwatch({ color }: { color: string }) {
  return (
    <View
      role="img"
      aria-label={`Colour ${color}`}
      style={[useStyles().swatch, { backgroundColor: color }]}
    />
  );
}

function ValueTable({ columns, rows }: Extract<WatchPreview, { kind: 'table' }>) {
  const styles = useStyles();
  return (
    <ScrollView horizontal testID="watch-table" contentContainerStyle={styles.table}>
      {columns.map((column, columnIndex) => (
        <View key={column} style={styles.column}>
          <Text variant="codeSmall" color="syntaxProperty" numberOfLines={1} style={styles.cell}>
            {column}
          </Text>
          {rows.map((row, rowIndex) => (
            <Text
              key={rowIndex}
              variant="codeSmall"
              color="syntaxLocal"
              numberOfLines={1}
              style={[styles.cell, styles.bodyCell]}
            >
              {row[columnIndex] || ' '}
            </Text>
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

/** The picture of an entry's value. A colour has none here: its swatch is part of its row. */
export function ValuePreview({ preview }: { preview: WatchPreview }) {
  const styles = useStyles();
  if (preview.kind === 'color') return null;
  return (
    <View style={styles.preview}>
      {preview.kind === 'view' && <ViewPreview payload={preview.payload} />}
      {preview.kind === 'chart' && <ValueChart values={preview.values} />}
      {preview.kind === 'table' && <ValueTable {...preview} />}
      {preview.kind !== 'view' && preview.isPartial && (
        <Text variant="caption" color="tertiaryForeground" style={styles.note}>
          {`The first ${(preview.kind === 'chart' ? preview.values : preview.rows).length} items`}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  swatch: {
    width: 20,
    height: 20,
    borderRadius: radius.tag,
    borderWidth: 1,
    borderColor: colors.checkboxBorderColor,
  },
  preview: {
    margin: 10,
    marginTop: 2,
    borderRadius: radius.code,
    backgroundColor: colors.editorBackground,
    overflow: 'hidden',
  },
  note: { paddingHorizontal: 10, paddingBottom: 8 },
  table: { flexGrow: 1 },
  column: { flexGrow: 1 },
  cell: { paddingHorizontal: 10, paddingVertical: 4 },
  bodyCell: { borderTopWidth: metrics.hairline, borderColor: colors.dividerColor },
}));
