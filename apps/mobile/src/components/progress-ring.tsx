import Animated, { useReducedMotion } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { type ColorName, motion, useTheme } from '@/theme';

const rotation = {
  animationName: { from: { transform: [{ rotate: '0deg' }] }, to: { transform: [{ rotate: '360deg' }] } },
  animationDuration: motion.ringMs,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'linear',
} as const;

const pulse = {
  ...rotation,
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDirection: 'alternate',
} as const;

export function ProgressRing({ size = 13, color = 'linkForeground' }: { size?: number; color?: ColorName }) {
  const stroke = useTheme().colors[color];
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View aria-hidden style={[{ width: size, height: size }, isMotionReduced ? pulse : rotation]}>
      <Svg width={size} height={size} viewBox="0 0 24 24" fill="none" stroke={stroke} strokeWidth={3}>
        <Circle cx={12} cy={12} r={10} opacity={0.25} />
        <Circle cx={12} cy={12} r={10} strokeDasharray="18 100" strokeLinecap="round" />
      </Svg>
    </Animated.View>
  );
}
