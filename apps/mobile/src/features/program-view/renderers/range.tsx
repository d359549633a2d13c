import { use } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/button';
import { Text } from '@/components/text';
import { useServices } from '@/services/services';
import { radius } from '@/theme';

import { TintedSlider } from '../tinted-slider';
import { CONTROL_COLOR, useColorResolver } from '../view-colors';
import { IsDisabledContext, type RendererProps, useInputValue } from '../view-context';

/** Removes the binary rounding error of repeated steps, as in 0.1 + 0.2. */
function roundStepError(value: number): number {
  return Number(value.toPrecision(12));
}

export function SliderRenderer({ node }: RendererProps<'slider' | 'nativeSlider'>) {
  const { nativeControls } = useServices();
  const isDisabled = use(IsDisabledContext);
  const { minimum, maximum, increment } = node.properties;
  const [value, sendValue] = useInputValue(node, 'number', node.properties.value);
  const Slider = node.type === 'slider' ? TintedSlider : nativeControls.Slider;

  // The control always runs from 0 to 1: native sliders are single-precision, and throw on an invalid range.
  const range = maximum - minimum;
  const fraction = Math.min(1, Math.max(0, (value - minimum) / range || 0));
  function sendFraction(nextFraction: number): void {
    const distance = nextFraction * range;
    const snappedDistance = increment > 0 ? Math.round(distance / increment) * increment : distance;
    const nextValue = roundStepError(minimum + snappedDistance);
    if (nextValue !== value && Number.isFinite(nextValue)) sendValue(nextValue);
  }

  return (
    <Slider
      label={node.style.accessibilityLabel ?? 'Value'}
      value={fraction}
      isDisabled={isDisabled}
      onChange={sendFraction}
    />
  );
}

export function StepperRenderer({ node }: RendererProps<'stepper'>) {
  const isDisabled = use(IsDisabledContext);
  const resolveColor = useColorResolver();
  const { minimum, maximum, increment } = node.properties;
  const [value, sendValue] = useInputValue(node, 'number', node.properties.value);
  const label = node.style.accessibilityLabel ?? 'value';
  const changeBy = (difference: number) =>
    sendValue(Math.min(maximum, Math.max(minimum, roundStepError(value + difference))));
  return (
    <View style={[styles.stepper, { backgroundColor: resolveColor(CONTROL_COLOR) }]}>
      <IconButton
        label={`Decrease ${label}`}
        icon="remove"
        disabled={isDisabled || value <= minimum}
        onPress={() => changeBy(-increment)}
      />
      <Text variant="headline" aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        label={`Increase ${label}`}
        icon="add"
        disabled={isDisabled || value >= maximum}
        onPress={() => changeBy(increment)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.field },
  value: { flexGrow: 1, minWidth: 28, textAlign: 'center' },
});
