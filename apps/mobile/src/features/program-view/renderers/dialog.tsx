import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { useIsExiting } from '@/components/presence';
import { Text } from '@/components/text';
import { TransitionView } from '@/components/transition-view';
import { useServices } from '@/services/services';
import { createStyles, metrics, radius } from '@/theme';

import { type RendererProps, useTapEvent, useViewSource } from '../view-context';

/** A dialog inside the program's view, so that a rerun never covers the editor with one. */
export function DialogRenderer({ node }: Pick<RendererProps<'dialog' | 'actionSheet'>, 'node'>) {
  const styles = useStyles();
  const sendEvent = useTapEvent(node.id);
  const { title, message, buttons } = node.properties;
  return (
    <TransitionView effect="fade" style={styles.backdrop}>
      <View role="alertdialog" aria-label={title} style={styles.card}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <View style={styles.texts}>
            <Text role="heading" variant="headline">
              {title}
            </Text>
            {message !== '' && (
              <Text variant="detail" color="secondaryForeground">
                {message}
              </Text>
            )}
          </View>
          {buttons.map((label, index) => (
            <Button
              key={index}
              label={label}
              size="medium"
              variant={index === 0 && node.type === 'dialog' ? 'primary' : 'secondary'}
              onPress={() => sendEvent('answer', index)}
            />
          ))}
        </ScrollView>
      </View>
    </TransitionView>
  );
}

/** The system's sheet when a tap asked for it, and a dialog otherwise. The last button cancels. */
export function ActionSheetRenderer({ node }: Pick<RendererProps<'actionSheet'>, 'node'>) {
  const { ActionSheet } = useServices().nativeControls;
  const sendEvent = useTapEvent(node.id);
  const isLive = useViewSource((source) => source.isLive);
  const consumeUserActivation = useViewSource((source) => source.consumeUserActivation);
  const treeVersion = useViewSource((source) => source.treeVersion);
  const isExiting = useIsExiting();
  const [tappedTreeVersion] = useState(() => (consumeUserActivation() ? treeVersion : null));
  const { title, buttons } = node.properties;
  if (tappedTreeVersion !== treeVersion || !isLive) return <DialogRenderer node={node} />;
  // The system animates its own sheet.
  if (isExiting) return null;
  return (
    <ActionSheet
      title={title}
      actions={buttons.slice(0, -1)}
      onSelect={(index) => sendEvent('answer', index ?? buttons.length - 1)}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    padding: metrics.pageMargin,
    backgroundColor: colors.backdropColor,
  },
  card: {
    width: '100%',
    maxWidth: 300,
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radius.prompt,
    borderWidth: metrics.hairline,
    borderColor: colors.outlineColor,
    backgroundColor: colors.panelBackground,
  },
  content: { gap: 8, padding: metrics.pageMargin },
  texts: { gap: 4, padding: 4, paddingBottom: 8 },
}));
