import type { EngineMessage, Language, MessageOf, Program, RequestOf } from '@twosharp/protocol';
import { AppState } from 'react-native';

import { getWorkspaceStore } from '@/features/projects/workspace-store';
import { getSettingsStore } from '@/features/settings/settings-store';
import { defineStore } from '@/state/define-store';

import { EMPTY_SESSION, hasErrors, type RunSession, type Sources } from './run-state';

export interface RunStoreState extends RunSession {
  /** Builds the workspace's project now and after each edit. `restored` is shown until then. */
  startSession: (projectId: string, restored: Partial<RunSession>) => void;
  endSession: () => void;
  /** Skips the debounce. During a build it waits for the result, so that dragging a number starves no run. */
  buildNow: () => void;
  /** Builds and runs, whatever the auto-run setting. */
  run: () => void;
  /** Runs the code as it is now, unless that was already asked for and has not been stopped. */
  runIfOutdated: () => void;
  rerun: (options?: RerunOptions) => void;
  stop: () => void;
  /** From now until the next run, nothing that the program produced is stored. */
  markHealthDataRead: () => void;
}

type RerunOptions = Omit<RequestOf<'rerun'>, 'type'>;

interface Build {
  buildId: string;
  program: Program;
  sources: Sources;
  shouldRun: boolean;
}

/** A build that takes longer marks the previous program stale. Quicker ones would only make the mark flicker. */
export const STALE_DELAY_MS = 1000;

const ENGINE_CRASH_MESSAGE = 'The system stopped the program, probably because it used too much memory.';

export const [useRunStore, getRunStore] = defineStore<RunStoreState>((services) => (set, get) => {
  const { engine } = services;
  const workspaceStore = getWorkspaceStore(services);
  const settingsStore = getSettingsStore(services);

  const readyLanguages = new Set<Language | undefined>();
  let buildCount = 0;
  let latestBuild: Build | undefined;
  let runningBuild: Build | undefined;
  let observedProgram: Program | null = null;
  let programThatCrashedEngine: Program | undefined;
  let isBuildQueued = false;
  let isRunQueued = false;
  let queuedRerun: RerunOptions | undefined;
  let isNextRunUnlimited = false;
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;
  let staleTimer: ReturnType<typeof setTimeout> | undefined;

  const isAutoRunOn = () => settingsStore.getState().autoRun && !get().isAutoRunSuspended;
  const isCompilerStarting = () => !readyLanguages.has(workspaceStore.getState().project?.language);
  const markStale = () => set({ isStale: get().isStale || get().runState !== 'idle' });

  function getSessionProgram(): Program | null {
    const program = workspaceStore.getState().getProgram();
    return program?.projectId === get().projectId ? program : null;
  }

  function cancelBuild(): void {
    clearTimeout(debounceTimer);
    clearTimeout(staleTimer);
    latestBuild = undefined;
    isBuildQueued = false;
    queuedRerun = undefined;
  }

  function startBuild(shouldRun = isAutoRunOn()): void {
    const program = (observedProgram = getSessionProgram());
    if (!program) return;
    cancelBuild();
    const buildId = `build-${++buildCount}`;
    const sources = new Map(program.files.map(({ path, content }) => [path, content]));
    latestBuild = { buildId, program, sources, shouldRun };
    staleTimer = setTimeout(markStale, STALE_DELAY_MS);
    set({ isBuilding: true, isCompilerStarting: isCompilerStarting() });
    engine.compile({ ...program, buildId, run: shouldRun });
  }

  function handleBuilt({ diagnostics, inlineValues, assemblyRef }: MessageOf<'built'>, build: Build): void {
    clearTimeout(staleTimer);
    const buildResult = {
      isBuilding: false,
      engineFailure: null,
      diagnostics,
      diagnosticSources: build.sources,
    };
    if (assemblyRef !== null && build.shouldRun) {
      runningBuild = build;
      isNextRunUnlimited = false;
      set({ ...buildResult, inlineValues, runSources: build.sources, runFault: null, isStale: false });
      if (queuedRerun) rerun(queuedRerun);
    } else {
      set(buildResult);
      if (build.program !== runningBuild?.program) markStale();
    }
    queuedRerun = undefined;
    if (isBuildQueued) startBuild();
  }

  function handleRunState({ state, error, path, line, stackFrames }: MessageOf<'runState'>): void {
    const runFault = error === null ? null : { message: error, path, line, stackFrames };
    if (state !== 'running') return set({ runState: state, runFault, isTimeLimitOff: false });
    const inlineValues = get().hasReadHealthData ? [] : get().inlineValues;
    set({
      runState: state,
      runFault,
      inlineValues,
      exitCode: null,
      hasReadHealthData: false,
      isTimeLimitOff: isNextRunUnlimited,
    });
  }

  function handleEngineRestart(reason: MessageOf<'engineRestarted'>['reason']): void {
    readyLanguages.clear();
    runningBuild = undefined;
    const program = getSessionProgram() ?? undefined;
    if (reason === 'busyWorker' && !get().isBuilding && get().runState !== 'running') return;
    // The system routinely terminates a web view in the background, whatever runs in it.
    const isProgramSuspected = reason !== 'busyWorker' && AppState.currentState === 'active';
    if (isProgramSuspected && program === programThatCrashedEngine) {
      cancelBuild();
      return set({ isBuilding: false, runState: 'crashed', runFault: { message: ENGINE_CRASH_MESSAGE } });
    }
    if (isProgramSuspected) programThatCrashedEngine = program;
    if (get().runState === 'running') set({ runState: 'stopped' });
    startBuild();
  }

  function handleMessage(message: EngineMessage): void {
    if (message.type === 'compilerState') {
      if (message.state === 'ready') readyLanguages.add(message.language);
      else readyLanguages.delete(message.language);
      set({ isCompilerStarting: isCompilerStarting(), engineFailure: null });
    } else if (message.type === 'engineUnavailable') {
      cancelBuild();
      set({ engineFailure: message, isBuilding: false });
    } else if (get().projectId) {
      handleSessionMessage(message);
    }
  }

  function handleSessionMessage(message: EngineMessage): void {
    switch (message.type) {
      case 'built':
        if (message.buildId === latestBuild?.buildId) handleBuilt(message, latestBuild);
        break;
      case 'diagnostics':
        if (message.buildId === latestBuild?.buildId)
          set({ diagnostics: message.diagnostics, diagnosticSources: latestBuild.sources });
        break;
      case 'inlineValues':
        if (message.buildId === runningBuild?.buildId) set({ inlineValues: message.inlineValues });
        break;
      case 'runState':
        if (runningBuild) handleRunState(message);
        break;
      case 'entryPointReturned':
        set({ exitCode: message.exitCode });
        break;
      case 'engineRestarted':
        handleEngineRestart(message.reason);
        break;
    }
  }

  function run(): void {
    programThatCrashedEngine = undefined;
    // The Editor is already on screen while the session's stored results load.
    isRunQueued = get().projectId === null;
    set({ isAutoRunSuspended: false, engineFailure: null });
    startBuild(true);
  }

  function rerun(options: RerunOptions = {}): void {
    // Changed code is built first. While it has errors, only the previous build can run.
    if (runningBuild && (runningBuild.program === getSessionProgram() || hasErrors(get()))) {
      isNextRunUnlimited = options.withoutTimeLimit === true;
      engine.send({ type: 'rerun', ...options });
    } else {
      run();
      queuedRerun = options;
    }
  }

  engine.subscribe(handleMessage);
  workspaceStore.subscribe(() => {
    const program = getSessionProgram();
    if (!program || program === observedProgram) return;
    observedProgram = program;
    clearTimeout(debounceTimer);
    debounceTimer = setTimeout(() => startBuild(), settingsStore.getState().debounceMs);
  });
  settingsStore.subscribe(({ autoRun }, previous) => {
    if (autoRun && !previous.autoRun) startBuild();
  });

  return {
    ...EMPTY_SESSION,
    engineFailure: null,
    startSession(projectId, restored) {
      set({ ...EMPTY_SESSION, ...restored, projectId });
      if (isRunQueued) run();
      else startBuild();
    },
    endSession() {
      cancelBuild();
      runningBuild = undefined;
      isRunQueued = false;
      engine.send({ type: 'stop' });
      set(EMPTY_SESSION);
    },
    buildNow() {
      if (getSessionProgram() === latestBuild?.program) return;
      if (get().isBuilding) isBuildQueued = true;
      else startBuild();
    },
    run,
    runIfOutdated() {
      if (getSessionProgram() !== latestBuild?.program || !latestBuild.shouldRun) run();
    },
    rerun,
    stop() {
      cancelBuild();
      engine.send({ type: 'stop' });
      set({ isBuilding: false });
    },
    markHealthDataRead: () => set({ hasReadHealthData: true }),
  };
});
