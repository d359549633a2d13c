import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { type ColorName, useTheme } from '@/theme';

const FADE_HEIGHT = 28;

interface BottomFadeProps {
  /** The height, from the parent's bottom edge, that is covered completely. */
  solidHeight: number;
  color?: ColorName;
}

/** Fades scrolling content out towards the controls at the bottom of its parent. */
export function BottomFade({ solidHeight, color = 'windowBackground' }: BottomFadeProps) {
  const gradientId = useId();
  const stopColor = useTheme().colors[color];
  const height = solidHeight + FADE_HEIGHT;
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={stopColor} stopOpacity={0} />
            <Stop offset={FADE_HEIGHT / height} stopColor={stopColor} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
