import type { EngineMessage, Language } from '@twosharp/protocol';

import type { HostPlatform, WorkerHandle } from '../platform';
import type { ServiceReply } from '../worker/boot-runtime';
import type { RunnerInput, RunnerOutput } from './runner-messages';

export const MAX_HEAP_SIZE = 512 * 2 ** 20;

/** A runner never frees assemblies or shrinks its heap, so one that has grown past this is replaced. */
export const RECYCLE_HEAP_SIZE = 128 * 2 ** 20;

/** A lower limit applies after many runs. Applied at once, it would replace the runner for each run of a large program. */
export const LATE_RECYCLE = { heapSize: 80 * 2 ** 20, runCount: 30 };

/** The time beyond its limit in which a program can still pause by itself, and so report its line. */
export const GRACE_MS = 800;

/** How long a retired worker gets to show that it is not stuck in library code. */
export const RETIREMENT_TIMEOUT_MS = 2000;

/** A timer that fires this late means that the app was suspended, and the worker with it. */
const SUSPENSION_THRESHOLD_MS = 1000;

export type RunnerFailure = { cause: 'silent' | 'outOfMemory' } | { cause: 'died'; error: Error };

interface RunnerProcessListener {
  onMessage(runId: number, message: EngineMessage): void;
  /** The program has been computing or sleeping for a while, and receives no messages meanwhile. */
  onHeartbeat(): void;
  /** The worker has been terminated. */
  onFailure(process: RunnerProcess, failure: RunnerFailure): void;
}

interface PendingCall {
  resolve(reply: ServiceReply): void;
  reject(error: Error): void;
}

/** One runner worker, with the watchdog that ends it when a program is stuck where no guard can reach. */
export class RunnerProcess {
  /** The latest run that the worker has started. */
  runId = 0;
  isBusy = false;
  /** False for a run without time limit, which only the user stops. */
  hasWatchdog = true;

  private readonly worker: WorkerHandle<RunnerInput>;
  private readonly warmLanguages = new Set<Language>();
  private readonly pendingCalls = new Map<number, PendingCall>();
  private heapSize = 0;
  private runCount = 0;
  private lastCallId = 0;
  private watchdog: ReturnType<typeof setTimeout> | undefined;
  private isRetired = false;
  private isProcessChanged = false;

  constructor(
    platform: HostPlatform,
    private readonly listener: RunnerProcessListener,
  ) {
    this.worker = platform.createWorker<RunnerInput, RunnerOutput>('runner', {
      onMessage: (output) => this.receive(output),
      onError: (error) => this.fail({ cause: 'died', error }),
    });
  }

  /** Whether the next run needs another worker. */
  get needsReplacement(): boolean {
    const maxHeapSize = this.runCount >= LATE_RECYCLE.runCount ? LATE_RECYCLE.heapSize : RECYCLE_HEAP_SIZE;
    return this.isProcessChanged || this.heapSize > maxHeapSize;
  }

  send(input: RunnerInput): void {
    if (input.type === 'start') this.runCount++;
    this.worker.postMessage(input);
  }

  warmUp(language: Language): void {
    if (this.warmLanguages.has(language)) return;
    this.warmLanguages.add(language);
    this.send({ type: 'warmUp', language });
  }

  call(method: string, json: string, payload?: Uint8Array): Promise<ServiceReply> {
    return new Promise((resolve, reject) => {
      this.pendingCalls.set(++this.lastCallId, { resolve, reject });
      this.send({ type: 'call', callId: this.lastCallId, method, json, payload });
    });
  }

  /** A call that awaits a task of an ended run would never get its reply. */
  rejectPendingCalls(): void {
    for (const call of this.pendingCalls.values()) call.reject(new Error('The program has ended.'));
    this.pendingCalls.clear();
  }

  /** Terminates the worker, and reports a `silent` failure if it turns out to be stuck in library code. */
  retire(): void {
    if (!this.isBusy) return this.terminate();
    this.isRetired = true;
    this.rejectPendingCalls();
    this.armWatchdog(RETIREMENT_TIMEOUT_MS);
  }

  terminate(): void {
    clearTimeout(this.watchdog);
    this.rejectPendingCalls();
    this.worker.terminate();
  }

  private receive(output: RunnerOutput): void {
    if (this.isRetired) return this.terminate();
    switch (output.type) {
      case 'message':
        return this.listener.onMessage(output.runId, output.message);
      case 'reply':
      case 'failure': {
        const call = this.pendingCalls.get(output.callId);
        this.pendingCalls.delete(output.callId);
        return output.type === 'reply' ? call?.resolve(output.reply) : call?.reject(new Error(output.error));
      }
      case 'processChanged':
        this.isProcessChanged = true;
        return;
      case 'busy':
      case 'idle':
        return this.updateStatus(output);
    }
  }

  private updateStatus(status: Extract<RunnerOutput, { type: 'busy' | 'idle' }>): void {
    const wasBusy = this.isBusy;
    this.runId = status.runId;
    this.heapSize = status.heapSize;
    this.isBusy = status.type === 'busy';
    clearTimeout(this.watchdog);
    if (this.heapSize > MAX_HEAP_SIZE) return this.fail({ cause: 'outOfMemory' });
    if (status.type === 'idle') return;
    if (this.hasWatchdog) this.armWatchdog(status.remainingMs + GRACE_MS);
    if (wasBusy) this.listener.onHeartbeat();
  }

  private armWatchdog(delayMs: number): void {
    const dueTime = Date.now() + delayMs;
    clearTimeout(this.watchdog);
    this.watchdog = setTimeout(() => {
      if (Date.now() - dueTime > SUSPENSION_THRESHOLD_MS) this.armWatchdog(GRACE_MS);
      else this.fail({ cause: 'silent' });
    }, delayMs);
  }

  private fail(failure: RunnerFailure): void {
    this.terminate();
    this.listener.onFailure(this, failure);
  }
}
