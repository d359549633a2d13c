import { useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, { type CSSTransitionProperties, useReducedMotion } from 'react-native-reanimated';

import { createStyles, motion } from '@/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const TIMING = { transitionDuration: motion.pressMs, transitionTimingFunction: 'ease-out' } as const;
const TRANSITIONS = {
  fade: { ...TIMING, transitionProperty: ['opacity', 'transform'] },
  fill: { ...TIMING, transitionProperty: 'backgroundColor' },
} satisfies Record<string, CSSTransitionProperties>;

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** Controls fade and shrink while pressed; full-width rows fill. */
  feedback?: keyof typeof TRANSITIONS;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ feedback = 'fade', style, onPressIn, onPressOut, ...props }: TouchableProps) {
  const styles = useStyles();
  const canShrink = !useReducedMotion() && feedback === 'fade';
  // Reanimated flattens `style`, so it cannot be Pressable's function of the pressed state.
  const [isPressed, setIsPressed] = useState(false);
  return (
    <AnimatedPressable
      role="button"
      style={[
        style,
        TRANSITIONS[feedback],
        isPressed && styles[feedback],
        isPressed && canShrink && styles.shrink,
        props.disabled && styles.disabled,
      ]}
      onPressIn={(event) => {
        setIsPressed(true);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        setIsPressed(false);
        onPressOut?.(event);
      }}
      {...props}
    />
  );
}

/** Makes its whole parent a target, without containing the parent's other controls. */
export function TouchableOverlay(props: Omit<TouchableProps, 'children' | 'feedback' | 'style'>) {
  return <Touchable feedback="fill" style={useStyles().overlay} {...props} />;
}

const useStyles = createStyles(({ colors }) => ({
  fade: { opacity: 0.7 },
  shrink: { transform: [{ scale: 0.98 }] },
  fill: { backgroundColor: colors.selectionBackground },
  overlay: { ...StyleSheet.absoluteFill, opacity: 0.5 },
  disabled: { opacity: 0.4 },
}));
