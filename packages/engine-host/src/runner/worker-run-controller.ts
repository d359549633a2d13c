import type { EngineMessage, Language, RequestOf, RunState } from '@twosharp/protocol';

import type { RunController, RunControllerOptions, RunnableBuild } from '../run-controller';
import type { ServiceReply } from '../worker/boot-runtime';
import { RecordedInput } from './recorded-input';
import type { RunStart } from './runner-messages';
import { RunnerProcess, type RunnerFailure } from './runner-process';

/** How long a new run waits for the previous program to yield before it takes another worker. */
export const TAKEOVER_DELAY_MS = 100;

const FAILURE_MESSAGES = {
  silent: 'Program paused: possible infinite loop',
  outOfMemory: 'Out of memory: the program needs more than the 512 MiB that Twosharp allows.',
  died: 'The program crashed the .NET runtime, for example by recursing too deeply inside a library.',
};

interface ActiveRun {
  start: RunStart;
  state: RunState;
}

/** Runs each build in the current runner worker, or in the spare when the current one is busy or needs replacement. */
export class WorkerRunController implements RunController {
  private current: RunnerProcess | undefined;
  private spare: RunnerProcess | undefined;
  private readonly recordedInput = new RecordedInput();
  private language: Language = 'csharp';
  private lastBuild: RunnableBuild | undefined;
  private lastRunId = 0;
  /** The run whose objects the current worker holds. */
  private run: ActiveRun | undefined;
  private takeoverTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: RunControllerOptions) {}

  start(build: RunnableBuild, hasTimeLimit = true): void {
    this.endRun();
    this.lastBuild = build;
    this.language = build.language;
    const { buildId, assembly, dataFiles } = build;
    const seed = this.recordedInput.beginRun(build.projectId);
    const recordedInput = this.recordedInput.lines;
    const runId = ++this.lastRunId;
    const start = {
      type: 'start',
      runId,
      buildId,
      assembly,
      dataFiles,
      seed,
      hasTimeLimit,
      recordedInput,
    } as const;
    this.run = { start, state: 'running' };
    this.options.emit({ type: 'runState', state: 'running', error: null, buildId });

    if (this.current?.needsReplacement) this.retireCurrent();
    this.sendStart(start);
  }

  handleRequest(request: RequestOf<'consoleInput' | 'rerun' | 'stop' | 'programEvent'>): void {
    switch (request.type) {
      case 'rerun':
        if (request.clearInput) this.recordedInput.clear();
        if (this.lastBuild) this.start(this.lastBuild, !request.withoutTimeLimit);
        return;
      case 'stop':
        return this.stop();
      case 'consoleInput':
        if (this.run?.state !== 'running') return;
        for (const text of this.recordedInput.add(request.text)) this.current?.send({ ...request, text });
        return;
      case 'programEvent':
        if (this.run?.state === 'running') this.current?.send(request);
    }
  }

  call(method: string, json: string, payload?: Uint8Array): Promise<ServiceReply> {
    if (!this.run || !this.current) return Promise.reject(new Error('No program is running.'));
    return this.current.call(method, json, payload);
  }

  warmUp(language: Language): void {
    this.language = language;
    this.ensureCurrent().warmUp(language);
  }

  releaseMemory(): void {
    this.spare?.terminate();
    this.spare = undefined;
    if (!this.run) this.retireCurrent();
  }

  dispose(): void {
    clearTimeout(this.takeoverTimer);
    this.current?.terminate();
    this.spare?.terminate();
    this.current = this.spare = this.run = undefined;
  }

  private stop(): void {
    if (!this.run) return;
    this.endRun();
    if (this.current?.isBusy) this.retireCurrent();
    else this.current?.send({ type: 'stop' });
  }

  private endRun(): void {
    clearTimeout(this.takeoverTimer);
    this.current?.rejectPendingCalls();
    const { run } = this;
    this.run = undefined;
    if (run?.state !== 'running') return;
    this.options.emit({ type: 'runState', state: 'stopped', error: null, buildId: run.start.buildId });
  }

  private sendStart(start: RunStart): void {
    const process = this.ensureCurrent();
    process.hasWatchdog = start.hasTimeLimit;
    process.send(start);
    this.scheduleTakeover(process, start);
  }

  private scheduleTakeover(process: RunnerProcess, start: RunStart): void {
    this.takeoverTimer = setTimeout(() => {
      if (process.runId === start.runId) return;
      if (!process.isBusy) return this.scheduleTakeover(process, start);
      this.retireCurrent();
      this.sendStart(start);
    }, TAKEOVER_DELAY_MS);
  }

  private ensureCurrent(): RunnerProcess {
    if (!this.current) [this.current, this.spare] = [this.spare ?? this.createProcess(), undefined];
    return this.current;
  }

  /** A spare costs memory, so it starts only once the current worker is likely to be replaced. */
  private ensureSpare(): void {
    this.spare ??= this.createProcess();
  }

  private retireCurrent(): void {
    this.current?.retire();
    this.current = undefined;
  }

  private createProcess(): RunnerProcess {
    const process = new RunnerProcess(this.options.platform, {
      onMessage: (runId, message) => this.forwardMessage(runId, message),
      onHeartbeat: () => this.ensureSpare(),
      onFailure: (failed, failure) => this.handleFailure(failed, failure),
    });
    process.warmUp(this.language);
    return process;
  }

  private forwardMessage(runId: number, message: EngineMessage): void {
    if (runId !== this.run?.start.runId) return;
    if (message.type === 'runState') {
      this.run.state = message.state;
      this.current?.rejectPendingCalls();
    }
    if (message.type === 'inputRequested') this.recordedInput.isPaused = message.isPolling === true;
    this.options.emit(message);
    if (this.current?.needsReplacement) this.ensureSpare();
  }

  private handleFailure(process: RunnerProcess, failure: RunnerFailure): void {
    if (process === this.spare) this.spare = undefined;
    if (process === this.current) {
      this.current = undefined;
      this.recoverRun(process, failure);
    }
    if (failure.cause === 'silent') this.options.requestRestart();
  }

  private recoverRun(process: RunnerProcess, failure: RunnerFailure): void {
    const { run } = this;
    if (!run) return;
    clearTimeout(this.takeoverTimer);
    // The previous program ended the worker before this one had started in it.
    if (process.runId !== 0 && process.runId !== run.start.runId) return this.sendStart(run.start);

    this.run = undefined;
    if (run.state !== 'running') return;
    const hasFailedToBoot = failure.cause === 'died' && process.runId === 0;
    this.options.emit({
      type: 'runState',
      state: failure.cause === 'silent' ? 'paused' : 'crashed',
      error: hasFailedToBoot
        ? `The program could not start. ${failure.error.message}`
        : FAILURE_MESSAGES[failure.cause],
      buildId: run.start.buildId,
    });
  }
}
