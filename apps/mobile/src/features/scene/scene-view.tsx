import type { SceneFailure } from '@twosharp/protocol/scene';
import { SCENE_PAGE_HTML } from '@twosharp/scene-page';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { EmptyState, LoadingState } from '@/components/empty-state';
import { useRunStore } from '@/features/run/run-store';
import type { PageViewHandle } from '@/services/core-services';
import { useServices } from '@/services/services';
import { createStyles } from '@/theme';

import { startSceneRelay } from './scene-relay';
import { useIsSceneActive } from './use-is-scene-active';

/** A page that dies this often within the window is killed by the scene itself, so it is not recreated again. */
const TERMINATION_LIMIT = { count: 3, windowMs: 30_000 };

type Failure = SceneFailure | 'outOfMemory';

const FAILURE_TEXTS: Record<Failure, { title: string; message: string }> = {
  invalidFrame: {
    title: 'Can’t draw this scene',
    message: 'It is too large or damaged. Use fewer or smaller meshes and images.',
  },
  noGraphics: {
    title: 'Can’t start the graphics',
    message: '3D scenes need WebGL 2. Close other apps, or update the system.',
  },
  outOfMemory: {
    title: 'The scene keeps closing',
    message: 'It may need too much memory. Use fewer nodes or smaller images.',
  },
};

/** Draws the running program's scene, and sends it touches and keys. It fills its parent. */
export function SceneView({ sceneId }: { sceneId: number }) {
  const styles = useStyles();
  const { engine, PageView } = useServices();
  const isActive = useIsSceneActive(sceneId);
  const [pageKey, setPageKey] = useState(0);
  // Counts `ready` events, because a page may also reload without being remounted.
  const [loadCount, setLoadCount] = useState(0);
  const [status, setStatus] = useState<'loading' | 'drawn' | Failure>('loading');
  const pageRef = useRef<PageViewHandle>(null);
  const relayRef = useRef<ReturnType<typeof startSceneRelay>>(null);
  const terminationTimes = useRef<number[]>([]);

  useEffect(() => {
    if (!isActive || loadCount === 0) return;
    const page = pageRef.current;
    const postCommand = (command: string) => page?.postMessage(command);
    const relay = startSceneRelay({ engine, sceneId, postCommand, onFailure: setStatus });
    relayRef.current = relay;
    return () => {
      relayRef.current = null;
      relay.stop();
    };
  }, [engine, sceneId, isActive, loadCount]);

  function handlePageEvent(event: string): void {
    if (event === 'ready') setLoadCount((count) => count + 1);
    else if (event === 'drawn' || event === 'invalidFrame' || event === 'noGraphics') setStatus(event);
    else relayRef.current?.receivePageEvent(event);
  }

  function recreatePage(): void {
    setPageKey((key) => key + 1);
    setLoadCount(0);
    setStatus('loading');
  }

  function handleTermination(): void {
    const now = Date.now();
    const recentTimes = terminationTimes.current.filter((time) => now - time < TERMINATION_LIMIT.windowMs);
    terminationTimes.current = [...recentTimes, now];
    recreatePage();
    if (terminationTimes.current.length >= TERMINATION_LIMIT.count) setStatus('outOfMemory');
  }

  return (
    <View testID="scene-view" style={styles.container}>
      {status !== 'outOfMemory' && (
        <PageView
          key={pageKey}
          ref={pageRef}
          html={SCENE_PAGE_HTML}
          label="Game scene"
          testID="scene-page"
          onMessage={handlePageEvent}
          onTerminated={handleTermination}
        />
      )}
      {status !== 'drawn' && (
        <ScrollView style={styles.overlay} contentContainerStyle={styles.overlayContent}>
          {status === 'loading' ? (
            <PendingScene />
          ) : (
            <EmptyState icon="game-controller-outline" {...FAILURE_TEXTS[status]}>
              <Button size="small" label="Try again" onPress={recreatePage} />
            </EmptyState>
          )}
        </ScrollView>
      )}
    </View>
  );
}

/** A new page has no picture until the program answers, which an ended program never does. */
function PendingScene() {
  const hasEnded = useRunStore(({ runState }) => runState !== 'running' && runState !== 'idle');
  return hasEnded ? (
    <EmptyState
      icon="game-controller-outline"
      title="The game has stopped"
      message="Edit the code or restart the program to play again."
    />
  ) : (
    <LoadingState label="Waiting for the scene" />
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, minHeight: 160, overflow: 'hidden' },
  overlay: { ...StyleSheet.absoluteFill, backgroundColor: colors.editorBackground },
  overlayContent: { flexGrow: 1 },
}));
