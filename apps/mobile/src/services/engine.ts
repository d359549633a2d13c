import type { EngineMessage, EngineRequest, RequestOf } from '@twosharp/protocol';

/** The compilers and the runner. */
export interface Engine {
  /** Builds and runs a program, superseding any earlier compile. */
  compile(request: Omit<RequestOf<'compile'>, 'type'>): void;
  send(request: EngineRequest): void;
  /** Returns a function that removes `listener`. */
  subscribe(listener: (message: EngineMessage) => void): () => void;
}
