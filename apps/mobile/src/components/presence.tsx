import { createContext, type ReactNode, use, useEffect, useEffectEvent, useState } from 'react';

import { motion } from '@/theme';

const IsExitingContext = createContext(false);

interface PresenceProps {
  onExited?: () => void;
  children: ReactNode;
}

/** Keeps the last `children` mounted for `motion.exitMs` after they become falsy, so that they can animate out. */
export function Presence({ onExited, children }: PresenceProps) {
  const [state, setState] = useState({ content: children, isExiting: false, key: 0 });
  const { content, isExiting, key } = state;
  // Children that return during their exit get a new key, because a sheet that was dragged shut would stay shut.
  if (children && (children !== content || isExiting))
    setState({ content: children, isExiting: false, key: isExiting ? key + 1 : key });
  if (!children && content && !isExiting) setState({ ...state, isExiting: true });

  const finishExit = useEffectEvent(() => {
    setState({ content: null, isExiting: false, key });
    onExited?.();
  });
  useEffect(() => {
    if (!isExiting) return;
    const timer = setTimeout(finishExit, motion.exitMs);
    return () => clearTimeout(timer);
  }, [isExiting]);

  return (
    <IsExitingContext key={key} value={isExiting}>
      {content || null}
    </IsExitingContext>
  );
}

/** True while the nearest `Presence` is about to unmount the caller. */
export function useIsExiting(): boolean {
  return use(IsExitingContext);
}
