import { useEffect } from 'react';
import { AppState } from 'react-native';

import { ignoreFailure } from '@/features/projects/storage/document-store';
import { getWorkspaceStore, useWorkspaceStore } from '@/features/projects/workspace-store';
import type { Services } from '@/services/services';
import { defineStore } from '@/state/define-store';

import { getConsoleStore } from './console/console-store';
import { loadLastRun, saveLastRun } from './last-run';
import { setProjectGuarded } from './launch-guard';
import { getRunStore } from './run-store';

/** A running program's results are stored at most this often. */
const SAVE_INTERVAL_MS = 3000;

/** Restores the project's last results, starts it and keeps its results stored. Returns a function that ends it. */
function openSession(services: Services, projectId: string): () => void {
  const runStore = getRunStore(services);
  const consoleStore = getConsoleStore(services);
  let isOpen = true;
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  function saveResults(): void {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    void ignoreFailure(saveLastRun(services));
  }

  function scheduleSave(): void {
    saveTimer ??= setTimeout(saveResults, SAVE_INTERVAL_MS);
  }

  async function restoreAndRun(): Promise<void> {
    const program = getWorkspaceStore(services).getState().getProgram();
    if (!program) return;
    const [lastRun, wasGuarded] = await Promise.all([
      loadLastRun(services, program),
      setProjectGuarded(services, projectId, true),
    ]);
    if (!isOpen) return;
    consoleStore.getState().restore(lastRun.consoleLines);
    runStore.getState().startSession(projectId, { ...lastRun.session, isAutoRunSuspended: wasGuarded });
  }

  function releaseGuard(): void {
    if (!runStore.getState().isAutoRunSuspended) void setProjectGuarded(services, projectId, false);
  }

  const unsubscribeFromRun = runStore.subscribe(scheduleSave);
  const unsubscribeFromConsole = consoleStore.subscribe(scheduleSave);
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') return void setProjectGuarded(services, projectId, true);
    releaseGuard();
    saveResults();
  });
  consoleStore.getState().restore([]);
  void restoreAndRun();

  return () => {
    isOpen = false;
    unsubscribeFromRun();
    unsubscribeFromConsole();
    appStateSubscription.remove();
    releaseGuard();
    saveResults();
    runStore.getState().endSession();
  };
}

interface SessionOwner {
  /** Keeps the project's session open until the returned function is called. Screens share one session. */
  retainSession: (projectId: string) => () => void;
}

const [useSessionOwner] = defineStore<SessionOwner>((services) => () => {
  let current: { projectId: string; screenCount: number; close: () => void } | undefined;
  return {
    retainSession(projectId) {
      if (current?.projectId !== projectId) {
        current?.close();
        current = { projectId, screenCount: 0, close: openSession(services, projectId) };
      }
      const session = current;
      session.screenCount++;
      return () => {
        if (--session.screenCount > 0 || session !== current) return;
        session.close();
        current = undefined;
      };
    },
  };
});

/** Builds and runs the project while the calling screen is mounted, once the workspace has opened it. */
export function useRunSession(projectId: string): void {
  const retainSession = useSessionOwner((state) => state.retainSession);
  const isReady = useWorkspaceStore((state) => state.status === 'ready' && state.projectId === projectId);
  useEffect(() => (isReady ? retainSession(projectId) : undefined), [isReady, projectId, retainSession]);
}
