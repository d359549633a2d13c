import type { EngineMessage, Language } from '@twosharp/protocol';

import { getErrorMessage } from '../error-message';
import type { HostPlatform } from '../platform';
import type { ServiceReply } from '../worker/boot-runtime';
import { CompilerExitError, CompilerProcess } from './compiler-process';
import { JobQueue, type CompilerJob, type QueuedJob } from './job-queue';

/** How long a compiler stays after the user has turned to the other language. */
export const RELEASE_DELAY_MS = 30_000;

const WARM_UP_FILES: Record<Language, { path: string; content: string }> = {
  csharp: { path: 'WarmUp.csx', content: 'var sum = 1 + 2;\nConsole.WriteLine($"{sum}");' },
  fsharp: { path: 'WarmUp.fsx', content: 'let sum = 1 + 2\nprintfn "%d" sum' },
};

interface CompilerClientOptions {
  platform: HostPlatform;
  language: Language;
  emit: (message: EngineMessage) => void;
  /** Reports that a worker was terminated inside a loop. */
  requestRestart: () => void;
}

async function runJob(process: CompilerProcess, job: CompilerJob): Promise<ServiceReply> {
  if (job.requiredBuildJson && job.requiredBuildJson !== process.watchedBuildJson) {
    await runJob(process, createWatchedBuildJob(job.requiredBuildJson));
  }
  const reply = await process.call(job, job.onEvent);
  if (job.isWatchedBuild && reply.payload) process.watchedBuildJson = job.json;
  return reply;
}

function createWatchedBuildJob(json: string): CompilerJob {
  return { method: 'compile', json, priority: 'build', isWatchedBuild: true };
}

/** Serves the jobs of one language, and replaces the worker when it has died, fallen silent or grown. */
export class CompilerClient {
  private readonly queue = new JobQueue();
  private process: CompilerProcess | undefined;
  private replacement: { process: CompilerProcess; isReady: boolean } | undefined;
  private isServing = false;
  private releaseTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: CompilerClientOptions) {}

  enqueue(job: CompilerJob): Promise<ServiceReply> {
    clearTimeout(this.releaseTimer);
    const reply = this.queue.enqueue(job);
    void this.serveQueue();
    return reply;
  }

  supersede(supersedeKey: string): void {
    this.queue.supersede(supersedeKey);
  }

  warmUp(): void {
    clearTimeout(this.releaseTimer);
    if (!this.process?.isAlive) void this.serveQueue();
  }

  /** Ends the workers unless a job needs them. The next job starts a new one. */
  releaseMemory(): void {
    this.replacement?.process.terminate();
    if (!this.isServing) this.process?.terminate();
  }

  /** Releases the memory soon, unless a job arrives first. */
  scheduleRelease(): void {
    clearTimeout(this.releaseTimer);
    this.releaseTimer = setTimeout(() => this.releaseMemory(), RELEASE_DELAY_MS);
  }

  dispose(): void {
    clearTimeout(this.releaseTimer);
    this.queue.rejectAll(new Error('The engine was disposed.'));
    this.replacement?.process.terminate();
    this.process?.terminate();
    this.process = undefined;
  }

  private async serveQueue(): Promise<void> {
    if (this.isServing) return;
    this.isServing = true;
    try {
      do {
        // The job is chosen after the start, so that a request that arrives meanwhile can supersede it.
        const process = await this.getStartedProcess();
        const job = this.queue.dequeue();
        if (job) await this.serveJob(process, job);
      } while (!this.queue.isEmpty);
    } catch (error) {
      this.queue.rejectAll(error);
    } finally {
      this.isServing = false;
    }
  }

  private async serveJob(process: CompilerProcess, job: QueuedJob): Promise<void> {
    const isFirstCall = process.callCount === 0;
    try {
      job.resolve(await runJob(process, job));
      this.replaceIfGrown(process);
    } catch (error) {
      const isExit = error instanceof CompilerExitError && process === this.process;
      if (isExit && error.isTimeout) this.options.requestRestart();
      if (!isExit || error.isTimeout || isFirstCall) return job.reject(error);
      // Earlier calls may have caused the exit, so the job gets a second attempt in a new worker.
      await this.getStartedProcess().then((restarted) => this.serveJob(restarted, job), job.reject);
    }
  }

  private async getStartedProcess(): Promise<CompilerProcess> {
    this.adoptReplacement();
    if (this.process?.isAlive) return this.process;

    const { platform, language, emit } = this.options;
    emit({ type: 'compilerState', language, state: 'starting' });
    const process = (this.process = new CompilerProcess(platform, language));
    try {
      const { isRestored } = await process.started;
      if (!isRestored && this.queue.isEmpty) await this.runWarmUpBuild(process);
    } catch (error) {
      process.terminate();
      const detail = getErrorMessage(error);
      emit({ type: 'engineUnavailable', reason: 'startFailed', detail });
      throw new Error(`The ${language} compiler failed to start: ${detail}`);
    }
    emit({ type: 'compilerState', language, state: 'ready' });
    return process;
  }

  private async runWarmUpBuild(process: CompilerProcess): Promise<void> {
    const files = [WARM_UP_FILES[this.options.language]];
    const request = { projectId: 'warm-up', langVersion: 'latest', files, references: [], fullBuild: true };
    await process.call({ method: 'compile', json: JSON.stringify(request) });
    process.callCount = 0;
  }

  /** Prepares a successor, including its state for incremental builds, while `process` keeps serving. */
  private replaceIfGrown(process: CompilerProcess): void {
    if (!process.hasGrown || this.replacement?.process.isAlive) return;

    const successor = new CompilerProcess(this.options.platform, this.options.language);
    const replacement = (this.replacement = { process: successor, isReady: false as boolean });
    successor.started
      .then(async () => {
        const buildJson = process.watchedBuildJson;
        if (buildJson) await runJob(successor, createWatchedBuildJob(buildJson));
        replacement.isReady = true;
        if (!this.isServing) this.adoptReplacement();
      })
      .catch(() => successor.terminate());
  }

  private adoptReplacement(): void {
    if (!this.replacement?.isReady || !this.replacement.process.isAlive) return;
    this.process?.terminate();
    this.process = this.replacement.process;
    this.replacement = undefined;
  }
}
