import { View } from 'react-native';

import { createStyles, metrics, radius, type Tone, toneColors, useTheme } from '@/theme';

import { playSelectionHaptic } from './haptics';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  isSelected?: boolean;
  isCode?: boolean;
}

export function Chip({ label, isSelected, isCode, style, onPress, ...props }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'primaryButtonForeground' : 'secondaryForeground';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      style={[styles.target, style]}
      onPress={(event) => {
        playSelectionHaptic();
        onPress?.(event);
      }}
      {...props}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <Text variant={isCode ? 'codeSmall' : 'labelStrong'} color={color} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** A short status or tag. */
export function Pill({ label, tone = 'neutral' }: { label: string; tone?: Tone }) {
  const { foreground, background } = toneColors[tone];
  return (
    <View style={[useStyles().pill, { backgroundColor: useTheme().colors[background] }]}>
      <Text variant="micro" color={foreground} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { minHeight: metrics.touchTarget, minWidth: metrics.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: radius.capsule,
    backgroundColor: colors.controlBackground,
  },
  selectedChip: { backgroundColor: colors.primaryButtonBackground },
  pill: { minHeight: 20, justifyContent: 'center', paddingHorizontal: 8, borderRadius: radius.capsule },
}));
