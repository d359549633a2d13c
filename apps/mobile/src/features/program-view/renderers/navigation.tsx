import { createContext, use } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/shallow';

import { IconButton } from '@/components/button';
import { Presence } from '@/components/presence';
import { Text } from '@/components/text';
import { metrics } from '@/theme';

import { useSurfaceStyle } from '../view-colors';
import { ContentInsetsContext, type RendererProps, useTapEvent, useViewSource } from '../view-context';
import { ActionSheetRenderer, DialogRenderer } from './dialog';

const MAX_CONTENT_WIDTH = 560;

/** Returns to the previous page. It is null on the first page. */
const GoBackContext = createContext<(() => void) | null>(null);

/** Shows the top page and the top dialog. Covered pages stay mounted, which keeps their scroll positions. */
export function WindowRenderer({ node, renderChild }: RendererProps<'window'>) {
  const sendEvent = useTapEvent(node.id);
  const pageIds = useViewSource(
    useShallow(({ tree }) => node.childIds.filter((id) => tree?.nodes.get(id)?.type === 'page')),
  );
  const dialogId = node.childIds.filter((id) => !pageIds.includes(id)).at(-1);
  const dialog = useViewSource(({ tree }) =>
    dialogId === undefined ? undefined : tree?.nodes.get(dialogId),
  );
  const goBack = () => sendEvent('back');
  return (
    <View style={styles.window}>
      {pageIds.map((id, index) => (
        <View
          key={id}
          aria-hidden={dialogId !== undefined}
          style={[StyleSheet.absoluteFill, index < pageIds.length - 1 && styles.coveredPage]}
        >
          <GoBackContext value={index > 0 ? goBack : null}>{renderChild(id, 'content')}</GoBackContext>
        </View>
      ))}
      {/* A dialog gets its node as a prop, because it animates out after it has left the tree. */}
      <Presence>
        {dialog?.type === 'actionSheet' ? (
          <ActionSheetRenderer key={dialog.id} node={dialog} />
        ) : (
          dialog?.type === 'dialog' && <DialogRenderer key={dialog.id} node={dialog} />
        )}
      </Presence>
    </View>
  );
}

export function PageRenderer({ node, renderChild }: RendererProps<'page'>) {
  const { title } = node.properties;
  const goBack = use(GoBackContext);
  const insets = use(ContentInsetsContext);
  const { backgroundColor, ...paddingStyle } = useSurfaceStyle(node.style);
  const hasHeader = title !== '' || goBack !== null;
  const isEdgeToEdge = !node.style.padding;
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor }]}>
      {hasHeader && (
        <View style={[styles.header, !isEdgeToEdge && styles.column, { paddingRight: 16 + insets.top }]}>
          {goBack && (
            <IconButton label="Previous page" icon="chevron-back" onPress={goBack} style={styles.back} />
          )}
          <Text role="heading" variant="screenTitle" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
        </View>
      )}
      <ScrollView
        nestedScrollEnabled
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          !isEdgeToEdge && { paddingTop: hasHeader ? 0 : insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <View
          style={[
            styles.content,
            !isEdgeToEdge && styles.column,
            paddingStyle,
            hasHeader && !isEdgeToEdge && styles.underHeader,
          ]}
        >
          {node.childIds.map((id) => renderChild(id, 'page'))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flexGrow: 1 },
  coveredPage: { display: 'none' },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: metrics.pageMargin,
    paddingTop: 6,
  },
  back: { marginLeft: -14 },
  title: { flex: 1 },
  content: { flexGrow: 1 },
  underHeader: { paddingTop: 6 },
});
