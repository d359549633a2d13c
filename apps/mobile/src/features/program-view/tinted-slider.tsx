import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';

import type { ControlProps } from '@/services/device-controls';
import { metrics } from '@/theme';

import { ACCENT_COLOR, CONTROL_COLOR, useColorResolver } from './view-colors';

/** A slider from 0 to 1 in the colours of `Twosharp.UI`. */
export function TintedSlider({ label, value, isDisabled, onChange }: ControlProps<number>) {
  const resolveColor = useColorResolver();
  return (
    <Slider
      accessibilityLabel={label}
      value={value}
      disabled={isDisabled}
      tapToSeek
      thumbSize={24}
      thumbTintColor={resolveColor(ACCENT_COLOR)}
      minimumTrackTintColor={resolveColor(ACCENT_COLOR)}
      maximumTrackTintColor={resolveColor(CONTROL_COLOR)}
      style={[styles.slider, isDisabled && styles.disabled]}
      onValueChange={onChange}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: metrics.touchTarget }, disabled: { opacity: 0.4 } });
