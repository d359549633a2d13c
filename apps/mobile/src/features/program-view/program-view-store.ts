import type { EngineMessage } from '@twosharp/protocol';
import { applyViewPatch, ViewPatchError, type ViewTree } from '@twosharp/protocol/view-tree';
import { formatViewEvent, type ViewEvent, VIEWS_CHANNEL } from '@twosharp/protocol/views';

import { getRunStore } from '@/features/run/run-store';
import { defineStore } from '@/state/define-store';

/** How long the previous view stays when the new run has shown none and is still busy. */
export const BUSY_RUN_TIMEOUT_MS = 3000;

/** How long it stays after the entry point returns, since a continuation may still show a view. */
export const RETURNED_RUN_TIMEOUT_MS = 300;

const USER_ACTIVATION_TIMEOUT_MS = 10_000;

export interface ProgramViewState {
  /** What is on screen. It belongs to an earlier run until the current one draws. */
  tree: ViewTree | null;
  /** Changes when `tree` starts to come from another run. */
  treeVersion: number;
  /** Whether a running program receives the events of `tree`. */
  isLive: boolean;
  /** Why the current run's view was refused. */
  error: string | null;
  /** The focused screen's `ProgramView`s, oldest first. Only the newest one draws. */
  hostIds: readonly string[];
  /** Returns a function that removes the host. */
  addHost: (hostId: string) => () => void;
  sendEvent: (event: ViewEvent) => void;
  /** Records that the user tapped something in the program. */
  recordUserActivation: () => void;
  /** Returns true once for a recent tap in this run. System sheets need it, so that a rerun never opens one. */
  consumeUserActivation: () => boolean;
}

export const [useProgramViewStore, getProgramViewStore] = defineStore<ProgramViewState>(
  (services) => (set, get) => {
    const { engine } = services;
    let runPhase: 'ended' | 'awaitingView' | 'drawn' = 'ended';
    let clearTimer: ReturnType<typeof setTimeout> | undefined;
    let activationTime = -Infinity;

    function scheduleClear(delayMs: number): void {
      clearTimeout(clearTimer);
      clearTimer = setTimeout(() => set({ tree: null, error: null }), delayMs);
    }

    function enterPhase(phase: typeof runPhase): void {
      clearTimeout(clearTimer);
      runPhase = phase;
      activationTime = -Infinity;
      set({ isLive: false });
      if (phase === 'awaitingView' && (get().tree || get().error)) scheduleClear(BUSY_RUN_TIMEOUT_MS);
    }

    function receivePatch(payload: string): void {
      const isFirstPatch = runPhase === 'awaitingView';
      try {
        const tree = applyViewPatch(isFirstPatch ? null : get().tree, payload);
        clearTimeout(clearTimer);
        runPhase = 'drawn';
        set({ tree, isLive: true, error: null, treeVersion: get().treeVersion + Number(isFirstPatch) });
      } catch (error) {
        if (!(error instanceof ViewPatchError)) throw error;
        // Later patches build on the refused one, so the rest of the run is ignored.
        enterPhase('ended');
        set({ tree: null, error: error.message });
      }
    }

    function receiveMessage(message: EngineMessage): void {
      if (message.type === 'programMessage') {
        if (message.channel === VIEWS_CHANNEL && runPhase !== 'ended') receivePatch(message.payload);
      } else if (message.type === 'runState') {
        enterPhase(message.state === 'running' ? 'awaitingView' : 'ended');
      } else if (message.type === 'engineRestarted') {
        enterPhase('ended');
      } else if (message.type === 'entryPointReturned' || message.type === 'inputRequested') {
        if (runPhase === 'awaitingView' && (get().tree || get().error))
          scheduleClear(RETURNED_RUN_TIMEOUT_MS);
      }
    }

    engine.subscribe(receiveMessage);
    getRunStore(services).subscribe(({ projectId }, previous) => {
      if (projectId === previous.projectId) return;
      enterPhase('ended');
      set({ tree: null, error: null });
    });

    return {
      tree: null,
      treeVersion: 0,
      isLive: false,
      error: null,
      hostIds: [],
      addHost(hostId) {
        set({ hostIds: [...get().hostIds, hostId] });
        return () => set({ hostIds: get().hostIds.filter((id) => id !== hostId) });
      },
      sendEvent(event) {
        if (get().isLive)
          engine.send({ type: 'programEvent', channel: VIEWS_CHANNEL, payload: formatViewEvent(event) });
      },
      recordUserActivation() {
        if (get().isLive) activationTime = Date.now();
      },
      consumeUserActivation() {
        const isActive = Date.now() - activationTime < USER_ACTIVATION_TIMEOUT_MS;
        activationTime = -Infinity;
        return isActive;
      },
    };
  },
);

/** Whether `ProgramView` has anything to show. */
export function useHasProgramView(): boolean {
  return useProgramViewStore((state) => state.tree !== null || state.error !== null);
}
