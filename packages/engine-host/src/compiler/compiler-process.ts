import type { Language } from '@twosharp/protocol';

import type { HostPlatform, WorkerHandle } from '../platform';
import type { ServiceReply } from '../worker/boot-runtime';
import type { CompilerCall, CompilerOutput } from '../worker/compiler-worker';

const TICK_MS = 1000;
const BASE_TIMEOUT_MS = 90_000;
/** Compile time grows with the program, so the timeout does too. */
const TIMEOUT_MS_PER_CHARACTER = 5;

/** A WebAssembly memory never shrinks, so only a new worker gives back what a heap has grown by. */
export const MAX_HEAP_SIZE = 256 * 2 ** 20;

/** A large project may need more. The heap after this many calls counts as what the project needs. */
export const BASELINE_CALL_COUNT = 5;
const MAX_GROWTH_OVER_BASELINE = 1.25;

/** The worker died or stopped replying, as opposed to an exception that the compiler reported. */
export class CompilerExitError extends Error {
  constructor(
    message: string,
    readonly isTimeout = false,
  ) {
    super(message);
  }
}

interface PendingOutput {
  resolve(output: CompilerOutput): void;
  reject(error: Error): void;
  onEvent?: (json: string) => void;
}

/** One compiler worker, which serves one call at a time. */
export class CompilerProcess {
  /** Resolves when the runtime has started. */
  readonly started: Promise<{ isRestored: boolean }>;
  isAlive = true;
  hasGrown = false;
  callCount = 0;
  /** The request of the build that this compiler evaluates Watch expressions against. */
  watchedBuildJson: string | undefined;

  private readonly worker: WorkerHandle<CompilerCall>;
  private baselineHeapSize = 0;
  private pending: PendingOutput | undefined;

  constructor(platform: HostPlatform, language: Language) {
    this.worker = platform.createWorker<CompilerCall, CompilerOutput>(language, {
      onMessage: (output) =>
        output.type === 'event' ? this.pending?.onEvent?.(output.json) : this.pending?.resolve(output),
      onError: (error) => this.terminate(new CompilerExitError(error.message)),
    });
    this.started = this.waitForOutput(BASE_TIMEOUT_MS).then((output) => ({
      isRestored: output.type === 'ready' && output.isRestored,
    }));
  }

  async call(call: CompilerCall, onEvent?: (json: string) => void): Promise<ServiceReply> {
    if (!this.isAlive) throw new CompilerExitError('The compiler has exited.');
    this.callCount++;
    this.worker.postMessage({ method: call.method, json: call.json });
    const timeoutMs = BASE_TIMEOUT_MS + call.json.length * TIMEOUT_MS_PER_CHARACTER;
    const output = await this.waitForOutput(timeoutMs, onEvent);
    if (output.type !== 'reply') throw new Error(output.type === 'failure' ? output.error : output.type);
    if (this.callCount <= BASELINE_CALL_COUNT) this.baselineHeapSize = output.heapSize;
    this.hasGrown =
      output.heapSize > Math.max(MAX_HEAP_SIZE, this.baselineHeapSize * MAX_GROWTH_OVER_BASELINE);
    return output.reply;
  }

  terminate(reason = new CompilerExitError('The compiler was terminated.')): void {
    this.isAlive = false;
    this.worker.terminate();
    this.pending?.reject(reason);
  }

  private async waitForOutput(timeoutMs: number, onEvent?: (json: string) => void): Promise<CompilerOutput> {
    // Counting ticks instead of reading the clock leaves out the time for which the app was suspended.
    let elapsedMs = 0;
    const watchdog = setInterval(() => {
      elapsedMs += TICK_MS;
      if (elapsedMs < timeoutMs) return;
      this.terminate(new CompilerExitError(`The compiler sent no reply within ${timeoutMs} ms.`, true));
    }, TICK_MS);
    try {
      return await new Promise((resolve, reject) => (this.pending = { resolve, reject, onEvent }));
    } finally {
      clearInterval(watchdog);
      this.pending = undefined;
    }
  }
}
