import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Pill } from '@/components/chip';
import { FloatingSurface } from '@/components/floating-surface';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { createStyles, metrics } from '@/theme';

import { useRunStore } from '../run-store';
import { getLineText } from './console-lines';
import { useConsoleStore } from './console-store';
import { ConsoleView } from './console-view';

const HEIGHT_RATIOS = { normal: 0.24, expanded: 0.6 };
const MIN_OPEN_HEIGHT = 150;
const MIN_OUTPUT_HEIGHT = 30;
const TOOLBAR_HEIGHT = metrics.touchTarget + 1;

/**
 * The console under the code, no higher than its output.
 * `isCompact` collapses it while the keyboard leaves little room for the code.
 */
export function ConsoleDrawer({ isCompact = false }: { isCompact?: boolean }) {
  const styles = useStyles();
  const windowHeight = useWindowDimensions().height;
  const isOpen = useConsoleStore((state) => state.drawerState === 'open');
  const setDrawerOpen = useConsoleStore((state) => state.setDrawerOpen);
  const [isExpanded, setIsExpanded] = useState(false);
  const hasInput = useConsoleStore((state) => state.inputKind !== null || state.hasRecordedInput);
  // Never decreases, so that the drawer stays still while each run replaces the output.
  const [maxOutputHeight, setMaxOutputHeight] = useState(MIN_OUTPUT_HEIGHT);

  if (!isOpen || isCompact) {
    const open = () => {
      if (isCompact) void KeyboardController.dismiss();
      setDrawerOpen(true);
    };
    return <ConsoleCapsule onPress={open} />;
  }
  const fullHeight = Math.max(
    MIN_OPEN_HEIGHT,
    windowHeight * HEIGHT_RATIOS[isExpanded ? 'expanded' : 'normal'],
  );
  const height = isExpanded || hasInput ? fullHeight : Math.min(fullHeight, TOOLBAR_HEIGHT + maxOutputHeight);
  return (
    <View style={[styles.drawer, { height }]}>
      <ConsoleView
        onClose={() => setDrawerOpen(false)}
        onOutputHeightChange={(outputHeight) => setMaxOutputHeight(Math.max(maxOutputHeight, outputHeight))}
        resize={{ isExpanded, onToggle: () => setIsExpanded(!isExpanded) }}
      />
    </View>
  );
}

export function ConsoleCapsule({ onPress }: { onPress: () => void }) {
  const styles = useStyles();
  const lastLine = useConsoleStore((state) => state.lines.at(-1));
  const isWaitingForInput = useConsoleStore((state) => state.inputKind !== null);
  const isStale = useRunStore((state) => state.isStale);
  return (
    <Touchable
      aria-label="Show console"
      accessibilityHint={
        isWaitingForInput ? 'The program is waiting for input' : lastLine && getLineText(lastLine)
      }
      testID="console-capsule"
      onPress={onPress}
      style={styles.capsuleTarget}
    >
      <FloatingSurface style={styles.capsule}>
        <Icon name="terminal-outline" size={15} color="tertiaryForeground" />
        <Text
          variant={lastLine ? 'codeSmall' : 'label'}
          color={lastLine ? 'secondaryForeground' : 'tertiaryForeground'}
          numberOfLines={1}
          style={styles.lastLine}
        >
          {lastLine ? getLineText(lastLine) : 'Console'}
        </Text>
        {isWaitingForInput && <Pill label="needs input" tone="warning" />}
        {isStale && <Pill label="stale" tone="warning" />}
        <Icon name="chevron-up" size={15} color="tertiaryForeground" />
      </FloatingSurface>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  drawer: { flexShrink: 1, borderTopWidth: metrics.hairline, borderColor: colors.outlineColor },
  capsuleTarget: {
    minHeight: metrics.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: metrics.floatingInset,
  },
  capsule: { minHeight: 34, flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 12 },
  lastLine: { flex: 1 },
}));
