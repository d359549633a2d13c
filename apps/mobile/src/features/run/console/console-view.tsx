import { useState } from 'react';
import { type StyleProp, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { IconButton } from '@/components/button';
import { Chip, Pill } from '@/components/chip';
import { CopyButton } from '@/components/copy-button';
import { Text } from '@/components/text';
import { createStyles } from '@/theme';

import { useRunStore } from '../run-store';
import { ConsoleInput } from './console-input';
import { getConsoleText } from './console-lines';
import { ConsoleOutput } from './console-output';
import { useConsoleStore } from './console-store';

/** A narrower toolbar has room only for the icon of Clear input. It grows with the system's text size. */
const MIN_WIDTH_FOR_LABEL = 360;

interface ConsoleViewProps {
  /** Adds a button that hides the console. */
  onClose?: () => void;
  /** Adds a button that switches between two heights. */
  resize?: { isExpanded: boolean; onToggle: () => void };
  onOutputHeightChange?: (contentHeight: number) => void;
  style?: StyleProp<ViewStyle>;
}

/** The console's toolbar, output and input field. It fills its parent. */
export function ConsoleView({ onClose, resize, onOutputHeightChange, style }: ConsoleViewProps) {
  const styles = useStyles();
  const { lines, inputKind, hasRecordedInput, clear } = useConsoleStore((state) => state);
  const isStale = useRunStore((state) => state.isStale);
  const rerun = useRunStore((state) => state.rerun);
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth);
  const clearInput = () => rerun({ clearInput: true });
  const isEmpty = lines.length === 0;
  return (
    <View testID="console" style={[styles.console, style]}>
      <View style={styles.toolbar} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <View style={styles.title}>
          <Text
            role="heading"
            variant="labelStrong"
            color="secondaryForeground"
            numberOfLines={1}
            style={styles.heading}
          >
            Console
          </Text>
          {isStale && <Pill label="stale" tone="warning" />}
        </View>
        {hasRecordedInput &&
          (width >= MIN_WIDTH_FOR_LABEL * fontScale ? (
            <Chip label="Clear input" onPress={clearInput} />
          ) : (
            <IconButton label="Clear input" icon="backspace-outline" iconSize={20} onPress={clearInput} />
          ))}
        <CopyButton label="Copy console" getText={() => getConsoleText(lines)} disabled={isEmpty} />
        <IconButton
          label="Clear console"
          icon="trash-outline"
          iconSize={18}
          onPress={clear}
          disabled={isEmpty}
        />
        {resize && (
          <IconButton
            label={resize.isExpanded ? 'Shrink console' : 'Expand console'}
            icon={resize.isExpanded ? 'contract-outline' : 'expand-outline'}
            iconSize={18}
            onPress={resize.onToggle}
          />
        )}
        {onClose && <IconButton label="Hide console" icon="chevron-down" iconSize={18} onPress={onClose} />}
      </View>
      <ConsoleOutput onHeightChange={onOutputHeightChange} />
      {inputKind && <ConsoleInput kind={inputKind} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  console: { flex: 1, backgroundColor: colors.editorBackground },
  toolbar: { flexDirection: 'row', alignItems: 'center', paddingLeft: 14, paddingRight: 2 },
  title: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  heading: { flexShrink: 1 },
}));
