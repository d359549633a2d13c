import { use, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { createStyles, metrics } from '@/theme';

import { IsDisabledContext, type RendererProps, useTapEvent, useViewSource } from '../view-context';

/** Rows are requested in blocks of this size, with one spare block on each side of the visible ones. */
const BLOCK_ROW_COUNT = 8;

/** Shows the rows that the program has created, and asks it for others as the list scrolls. */
export function ListRenderer({ node, renderChild }: RendererProps<'list'>) {
  const styles = useStyles();
  const { itemCount, firstIndex, rowHeight, emptyText, handlesItemTap } = node.properties;
  const isDisabled = use(IsDisabledContext);
  const sendTapEvent = useTapEvent(node.id);
  const sendEvent = useViewSource((source) => source.sendEvent);
  const treeVersion = useViewSource((source) => source.treeVersion);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [visibleBlockIndex, setVisibleBlockIndex] = useState(0);

  const blockHeight = BLOCK_ROW_COUNT * rowHeight;
  const requestedIndex = Math.max(0, visibleBlockIndex - 1) * BLOCK_ROW_COUNT;
  const requestedCount = (Math.ceil(viewportHeight / blockHeight) + 3) * BLOCK_ROW_COUNT;

  // `treeVersion` repeats the request after a rerun, because the new run starts with the first rows.
  useEffect(() => {
    sendEvent({ viewId: node.id, name: 'range', value: `${requestedIndex} ${requestedCount}` });
  }, [sendEvent, node.id, requestedIndex, requestedCount, treeVersion]);

  return (
    <View style={styles.fill}>
      {itemCount === 0 && (
        <Text color="tertiaryForeground" style={styles.emptyText}>
          {emptyText}
        </Text>
      )}
      <ScrollView
        role="list"
        aria-label={node.style.accessibilityLabel}
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        style={StyleSheet.absoluteFill}
        contentContainerStyle={{ height: itemCount * rowHeight }}
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        onScroll={(event) =>
          setVisibleBlockIndex(Math.floor(event.nativeEvent.contentOffset.y / blockHeight))
        }
      >
        {node.childIds.map((id, offset) => {
          const index = firstIndex + offset;
          const style = [
            styles.row,
            index > 0 && styles.laterRow,
            { top: index * rowHeight, height: rowHeight },
          ];
          return handlesItemTap ? (
            <Touchable
              key={id}
              feedback="fill"
              disabled={isDisabled}
              style={style}
              onPress={() => sendTapEvent('itemTap', index)}
            >
              {renderChild(id, 'content')}
            </Touchable>
          ) : (
            <View key={id} role="listitem" style={style}>
              {renderChild(id, 'content')}
            </View>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flexGrow: 1, justifyContent: 'center' },
  emptyText: { textAlign: 'center' },
  row: { position: 'absolute', left: 0, right: 0, justifyContent: 'center', overflow: 'hidden' },
  laterRow: { borderTopWidth: metrics.hairline, borderColor: colors.outlineColor },
}));
