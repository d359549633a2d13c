import type { Language } from '@twosharp/protocol';

export type WorkerRole = Language | 'runner';

/** The built engine directory. Paths are relative to it. */
export interface EngineFiles {
  getUrl(path: string): string;
  read(path: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Available in workers only. */
  readSync(path: string): Uint8Array;
}

export interface WorkerListener<Output> {
  onMessage(message: Output): void;
  /** The worker failed and has been terminated. Called at most once, and never after `terminate`. */
  onError(error: Error): void;
}

/** The host's end of a worker. */
export interface WorkerHandle<Input> {
  postMessage(message: Input, transfer?: ArrayBuffer[]): void;
  /** No listener is called afterwards. */
  terminate(): void;
}

/** What the engine host needs from a web view or from Node. */
export interface HostPlatform {
  files: EngineFiles;
  createWorker<Input, Output>(role: WorkerRole, listener: WorkerListener<Output>): WorkerHandle<Input>;
}

/** The worker's end of a worker. */
export interface WorkerScope<Input = unknown, Output = unknown> {
  files: EngineFiles;
  postMessage(message: Output, transfer?: ArrayBuffer[]): void;
  /** Sets the only listener. Messages that arrived earlier are delivered to it first. */
  onMessage(listener: (message: Input) => void): void;
}

export async function readJsonFile<Content>(files: EngineFiles, path: string): Promise<Content> {
  return JSON.parse(new TextDecoder().decode(await files.read(path))) as Content;
}
