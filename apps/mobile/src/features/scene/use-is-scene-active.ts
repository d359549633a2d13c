import { useEffect, useId, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { defineStore } from '@/state/define-store';

interface SceneViewersState {
  /** The mounted scene views, newest first. */
  viewers: { viewerId: string; sceneId: number }[];
  /** Returns a function that removes the viewer. */
  addViewer: (viewerId: string, sceneId: number) => () => void;
}

const [useSceneViewersStore] = defineStore<SceneViewersState>(() => (set, get) => ({
  viewers: [],
  addViewer: (viewerId, sceneId) => {
    set({ viewers: [{ viewerId, sceneId }, ...get().viewers] });
    return () => set({ viewers: get().viewers.filter((viewer) => viewer.viewerId !== viewerId) });
  },
}));

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/**
 * Whether a view should play its scene: the app is in the foreground, and no newer view shows the same scene.
 * Two playing views would advance the game twice as fast.
 */
export function useIsSceneActive(sceneId: number): boolean {
  const viewerId = useId();
  const addViewer = useSceneViewersStore((state) => state.addViewer);
  const isNewestViewer = useSceneViewersStore(
    ({ viewers }) => viewers.find((viewer) => viewer.sceneId === sceneId)?.viewerId === viewerId,
  );
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );
  useEffect(() => addViewer(viewerId, sceneId), [addViewer, viewerId, sceneId]);
  return isNewestViewer && !isInBackground;
}
