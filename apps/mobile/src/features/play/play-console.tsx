import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Pill } from '@/components/chip';
import { FloatingSurface } from '@/components/floating-surface';
import { Icon } from '@/components/icon';
import { Presence } from '@/components/presence';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { TransitionView } from '@/components/transition-view';
import { useBackButton } from '@/components/use-back-button';
import { formatCount } from '@/features/projects/format';
import { useConsoleStore } from '@/features/run/console/console-store';
import { ConsoleView } from '@/features/run/console/console-view';
import { createStyles, metrics, radius } from '@/theme';

/** A capsule over the program's view, which opens the console as a drawer. `children` stand beside the capsule. */
export function PlayConsole({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const isWide = useWindowDimensions().width > metrics.contentMaxWidth;
  const [size, setSize] = useState<'closed' | '40%' | '90%'>('closed');
  const lineCount = useConsoleStore((state) => state.lines.length);
  const needsInput = useConsoleStore((state) => state.inputKind !== null);
  const actionLabel = useConsoleStore((state) => state.action?.label);
  useBackButton(() => setSize('closed'), size !== 'closed');

  const attentionLabel = needsInput ? 'needs input' : actionLabel;
  return (
    <View style={styles.layer}>
      {size === 'closed' && (
        <TransitionView effect="swap" style={styles.capsuleRow}>
          <Touchable
            aria-label={`Show console, ${formatCount(lineCount, 'line')}`}
            testID="run-console-capsule"
            style={styles.capsuleTarget}
            onPress={() => setSize('40%')}
          >
            <FloatingSurface style={styles.capsule}>
              <Icon name="terminal-outline" size={15} color="secondaryForeground" />
              <Text variant="labelStrong" color="secondaryForeground">
                Console
              </Text>
              <Text variant="codeSmall" color="tertiaryForeground">
                {lineCount}
              </Text>
              {attentionLabel && <Pill label={attentionLabel} tone="warning" />}
            </FloatingSurface>
          </Touchable>
          {children}
        </TransitionView>
      )}
      <Presence>
        {size !== 'closed' && (
          <TransitionView
            effect="slide"
            testID="run-console-drawer"
            style={[styles.drawer, isWide && styles.wideDrawer, { height: size }]}
          >
            <ConsoleView
              onClose={() => setSize('closed')}
              resize={{ isExpanded: size === '90%', onToggle: () => setSize(size === '90%' ? '40%' : '90%') }}
            />
          </TransitionView>
        )}
      </Presence>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  layer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  capsuleRow: { flexDirection: 'row', alignItems: 'center', gap: 8, marginBottom: 4 },
  capsuleTarget: { minHeight: metrics.touchTarget, justifyContent: 'center' },
  capsule: { minHeight: 34, flexDirection: 'row', alignItems: 'center', gap: 7, paddingHorizontal: 14 },
  drawer: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    maxWidth: metrics.contentMaxWidth,
    minHeight: 140,
    overflow: 'hidden',
    borderTopLeftRadius: radius.group,
    borderTopRightRadius: radius.group,
    borderTopWidth: metrics.hairline,
    borderColor: colors.outlineColor,
    boxShadow: `0 0 24px ${colors.backdropColor}`,
  },
  wideDrawer: { borderLeftWidth: metrics.hairline, borderRightWidth: metrics.hairline },
}));
