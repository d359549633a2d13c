import { StyleSheet, View } from 'react-native';

import { IconButton } from './button';
import { playSelectionHaptic } from './haptics';
import { Text } from './text';

interface StepperProps {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  step: number;
  /** Follows the number, such as ` ms`. */
  suffix?: string;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, minimum, maximum, step, suffix = '', onChange }: StepperProps) {
  const changeBy = (difference: number) => {
    playSelectionHaptic();
    onChange(Math.min(maximum, Math.max(minimum, value + difference)));
  };
  return (
    <View style={styles.stepper}>
      <IconButton
        label={`Decrease ${label}`}
        icon="remove"
        variant="secondary"
        disabled={value <= minimum}
        onPress={() => changeBy(-step)}
      />
      <Text variant="code" aria-live="polite" style={styles.value}>{`${value}${suffix}`}</Text>
      <IconButton
        label={`Increase ${label}`}
        icon="add"
        variant="secondary"
        disabled={value >= maximum}
        onPress={() => changeBy(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', marginRight: -8 },
  value: { minWidth: 28, textAlign: 'center' },
});
