import { motion } from '@/theme';

// Styles for Reanimated's `Animated.View`. Each plays once, when the view mounts.

const timing = { animationDuration: motion.enterMs, animationTimingFunction: 'ease-out' } as const;

export const fadeIn = { ...timing, animationName: { from: { opacity: 0 }, to: { opacity: 1 } } } as const;

/** For content that replaces other content. */
export const swapIn = { ...fadeIn, animationDuration: motion.swapMs } as const;

/** Use `fadeIn` instead while motion is reduced. */
export const slideIn = {
  ...timing,
  animationName: {
    from: { opacity: 0, transform: [{ translateY: 40 }] },
    to: { opacity: 1, transform: [{ translateY: 0 }] },
  },
} as const;
