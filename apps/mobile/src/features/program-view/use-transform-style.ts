import type { ViewNodeStyle } from '@twosharp/protocol/views';
import { useEffect, useState } from 'react';
import { Easing, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

type Pose = readonly [opacity: number, x: number, y: number, rotation: number, scale: number];

interface Transition {
  start: Pose;
  end: Pose;
  durationMs: number;
}

const ease = Easing.inOut(Easing.quad);

function getPose({
  opacity = 1,
  translationX = 0,
  translationY = 0,
  rotation = 0,
  scale = 1,
}: ViewNodeStyle): Pose {
  return [opacity, translationX, translationY, rotation, scale];
}

function interpolatePose({ start, end }: Transition, progress: number): Pose {
  if (progress >= 1) return end;
  const interpolateValue = (index: 0 | 1 | 2 | 3 | 4) =>
    start[index] + (end[index] - start[index]) * ease(progress);
  return [
    interpolateValue(0),
    interpolateValue(1),
    interpolateValue(2),
    interpolateValue(3),
    interpolateValue(4),
  ];
}

/**
 * Returns a view's opacity and transform, animating a change that has `transitionMs`. Animation is done by
 * rendering, so that the thousands of views that never animate can be plain, cheap `View`s.
 */
export function useTransformStyle(style: ViewNodeStyle): ViewStyle {
  const isMotionReduced = useReducedMotion();
  const target = getPose(style);
  const [transition, setTransition] = useState<Transition>({ start: target, end: target, durationMs: 0 });
  const [progress, setProgress] = useState(1);
  const pose = interpolatePose(transition, progress);

  if (target.some((value, index) => value !== transition.end[index])) {
    const durationMs = isMotionReduced ? 0 : (style.transitionMs ?? 0);
    setTransition({ start: pose, end: target, durationMs });
    setProgress(durationMs > 0 ? 0 : 1);
  }

  useEffect(() => {
    if (transition.durationMs === 0) return;
    const startTime = Date.now();
    let frameId = requestAnimationFrame(function advance() {
      const nextProgress = Math.min(1, (Date.now() - startTime) / transition.durationMs);
      setProgress(nextProgress);
      if (nextProgress < 1) frameId = requestAnimationFrame(advance);
    });
    return () => cancelAnimationFrame(frameId);
  }, [transition]);

  const [opacity, translateX, translateY, rotation, scale] = pose;
  if (translateX === 0 && translateY === 0 && rotation === 0 && scale === 1) return { opacity };
  return {
    opacity,
    transform: [{ translateX }, { translateY }, { rotate: `${rotation.toFixed(3)}deg` }, { scale }],
  };
}
