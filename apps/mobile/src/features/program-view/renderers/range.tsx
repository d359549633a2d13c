import { use } from 'react';

import { Stepper } from '@/components/stepper';
import { useServices } from '@/services/services';

import { TintedSlider } from '../tinted-slider';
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
      label={node.style.accessibilityLabel ?? ''}
      value={fraction}
      isDisabled={isDisabled}
      onChange={sendFraction}
    />
  );
}

export function StepperRenderer({ node }: RendererProps<'stepper'>) {
  const isDisabled = use(IsDisabledContext);
  const { minimum, maximum, increment } = node.properties;
  const [value, sendValue] = useInputValue(node, 'number', node.properties.value);
  return (
    <Stepper
      label={node.style.accessibilityLabel ?? 'value'}
      value={value}
      minimum={isDisabled ? value : minimum}
      maximum={isDisabled ? value : maximum}
      step={increment}
      onChange={(nextValue) => sendValue(roundStepError(nextValue))}
    />
  );
}
