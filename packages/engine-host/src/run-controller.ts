import type { EngineMessage, Language, ProgramFile, RequestOf } from '@twosharp/protocol';

import type { HostPlatform } from './platform';
import type { ServiceReply } from './worker/boot-runtime';

export interface RunnableBuild {
  buildId: string;
  projectId: string;
  language: Language;
  /** Instrumented and self-describing. */
  assembly: Uint8Array;
  dataFiles: ProgramFile[];
}

export interface RunControllerOptions {
  platform: HostPlatform;
  emit: (message: EngineMessage) => void;
  /** Reports that a worker was terminated inside a loop, which on WebKit continues to occupy a core. */
  requestRestart: () => void;
}

/** Owns the runner workers and the one running program. */
export interface RunController {
  /** Stops the running program and runs `build`. */
  start(build: RunnableBuild): void;
  handleRequest(request: RequestOf<'consoleInput' | 'rerun' | 'stop' | 'programEvent'>): void;
  /** Calls the service in the running program's worker, under the time limit. Rejects when none runs. */
  call(method: string, json: string, payload?: Uint8Array): Promise<ServiceReply>;
  warmUp(language: Language): void;
  releaseMemory(): void;
  dispose(): void;
}
