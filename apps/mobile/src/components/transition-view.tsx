import type { ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { motion } from '@/theme';

import { useIsExiting } from './presence';

const SLIDE_DISTANCE = 40;

function createAnimations<Keyframe>(hidden: Keyframe, visible: Keyframe, enterMs: number) {
  return {
    enter: {
      animationName: { from: hidden, to: visible },
      animationDuration: enterMs,
      animationTimingFunction: 'ease-out',
    },
    exit: {
      animationName: { from: visible, to: hidden },
      animationDuration: motion.exitMs,
      animationTimingFunction: 'ease-in',
      animationFillMode: 'forwards',
    },
  } as const;
}

const EFFECTS = {
  fade: createAnimations({ opacity: 0 }, { opacity: 1 }, motion.enterMs),
  /** For content that replaces other content. Give the view a `key` that changes with it. */
  swap: createAnimations({ opacity: 0 }, { opacity: 1 }, motion.swapMs),
  slide: createAnimations(
    { opacity: 0, transform: [{ translateY: SLIDE_DISTANCE }] },
    { opacity: 1, transform: [{ translateY: 0 }] },
    motion.enterMs,
  ),
};

interface TransitionViewProps extends ViewProps {
  effect: keyof typeof EFFECTS;
}

/**
 * A view that animates in when it mounts. Inside a `Presence` it also animates out, and meanwhile takes no input.
 * Reduced motion turns a slide into a fade.
 */
export function TransitionView({ effect, style, pointerEvents, ...props }: TransitionViewProps) {
  const isExiting = useIsExiting();
  const { enter, exit } = EFFECTS[useReducedMotion() && effect === 'slide' ? 'fade' : effect];
  return (
    <Animated.View
      aria-hidden={isExiting}
      // On the web, Reanimated makes every style inline, where `box-none` has no effect. The prop works everywhere.
      pointerEvents={isExiting ? 'none' : pointerEvents}
      style={[style, isExiting ? exit : enter]}
      {...props}
    />
  );
}
