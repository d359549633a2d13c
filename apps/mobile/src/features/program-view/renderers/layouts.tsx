import { ScrollView, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/shallow';

import { type RendererProps, useViewSource } from '../view-context';
import { arrangeGridRows } from './grid-rows';

const mainAxisAlignments = ['flex-start', 'center', 'flex-end', 'space-between'] as const;
const crossAxisAlignments = ['flex-start', 'center', 'flex-end', 'stretch'] as const;

export function ContentRenderer({ node, renderChild }: RendererProps<'content'>) {
  return <>{node.childIds.map((id) => renderChild(id, 'content'))}</>;
}

export function StackRenderer({ node, renderChild }: RendererProps<'stack'>) {
  const { spacing, isHorizontal, horizontalAlignment, verticalAlignment } = node.properties;
  const direction = isHorizontal ? 'row' : 'column';
  return (
    <View
      style={{
        flexGrow: 1,
        flexDirection: direction,
        gap: spacing,
        justifyContent: mainAxisAlignments[isHorizontal ? horizontalAlignment : verticalAlignment],
        alignItems: crossAxisAlignments[isHorizontal ? verticalAlignment : horizontalAlignment],
      }}
    >
      {node.childIds.map((id) => renderChild(id, direction))}
    </View>
  );
}

export function GridRenderer({ node, renderChild }: RendererProps<'grid'>) {
  const { spacing, columnCount } = node.properties;
  const spans = useViewSource(
    useShallow(({ tree }) => node.childIds.map((id) => tree?.nodes.get(id)?.style.columnSpan ?? 1)),
  );
  const cells = node.childIds.map((id, index) => ({ id, span: spans[index] ?? 1 }));
  return (
    <View style={{ flexGrow: 1, gap: spacing }}>
      {arrangeGridRows(cells, columnCount).map((row, rowIndex) => (
        <View key={rowIndex} style={{ flexGrow: 1, flexDirection: 'row', gap: spacing }}>
          {row.map(({ id, span }) => (
            // The basis covers the gaps inside a span, which keeps the columns of all rows aligned.
            <View
              key={id ?? 'empty'}
              style={{ flexGrow: span, flexBasis: (span - 1) * spacing, minWidth: 0 }}
            >
              {id !== null && renderChild(id, 'cell')}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

export function ScrollRenderer({ node, renderChild }: RendererProps<'scroll'>) {
  const { isHorizontal } = node.properties;
  const scrollView = (
    <ScrollView
      horizontal={isHorizontal}
      nestedScrollEnabled
      keyboardShouldPersistTaps="handled"
      style={!isHorizontal && StyleSheet.absoluteFill}
    >
      {node.childIds.map((id) => renderChild(id, 'column'))}
    </ScrollView>
  );
  // A vertical one is out of the flow, or its content's height would make the page scroll instead.
  return isHorizontal ? scrollView : <View style={styles.fill}>{scrollView}</View>;
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
