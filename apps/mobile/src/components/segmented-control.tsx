import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles, metrics, radius } from '@/theme';

import { playSelectionHaptic } from './haptics';
import { Text } from './text';
import { Touchable } from './touchable';

export interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            style={styles.target}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="detailStrong"
                color={isSelected ? 'primaryButtonForeground' : 'secondaryForeground'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: radius.capsule, backgroundColor: colors.controlBackground },
  target: { flex: 1, minHeight: metrics.touchTarget, padding: 4 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: radius.capsule,
  },
  selectedSegment: { backgroundColor: colors.primaryButtonBackground },
}));
