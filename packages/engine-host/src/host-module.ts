import type { EngineMessage, EngineRequest } from '@twosharp/protocol';

import type { EngineFiles } from './platform';
import type { ServiceReply } from './worker/boot-runtime';

/** What the engine host offers to its modules. */
export interface HostContext {
  files: EngineFiles;
  emit: (message: EngineMessage) => void;
  /**
   * Calls the compiler of the running program, which then holds exactly that build for Watch, also after it was
   * replaced. Rejects when nothing has run, and when a later call with the same `supersedeKey` replaces this one.
   */
  callCompiler: (method: string, json: string, supersedeKey?: string) => Promise<ServiceReply>;
  /** Calls the service in the running program's worker. Rejects when no program runs. */
  callRunner: (method: string, json: string, payload?: Uint8Array) => Promise<ServiceReply>;
}

/** A feature that extends the engine host. */
export interface HostModule {
  /** Returns undefined for a request of another module. A rejection is reported as `requestFailed`. */
  handleRequest?(request: EngineRequest): Promise<void> | undefined;
  /** Completes the reply to a language request before it is sent. */
  decorateReply?(reply: EngineMessage): Promise<EngineMessage>;
  /** Sees each message after it was sent. */
  observeMessage?(message: EngineMessage): void;
}
