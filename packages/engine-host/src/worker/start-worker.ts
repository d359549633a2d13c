import type { EngineFiles, WorkerRole, WorkerScope } from '../platform';
import { runRunnerWorker } from '../runner/runner-worker';
import { runCompilerWorker } from './compiler-worker';

/** The message port of a web worker or of a Node worker thread. */
interface WorkerPort {
  postMessage(message: unknown, transfer: ArrayBuffer[]): void;
  addMessageListener(listener: (message: unknown) => void): void;
}

function createScope<Input, Output>(port: WorkerPort, files: EngineFiles): WorkerScope<Input, Output> {
  const earlyMessages: Input[] = [];
  let receiveMessage = (message: Input): void => void earlyMessages.push(message);
  port.addMessageListener((message) => receiveMessage(message as Input));
  return {
    files,
    postMessage: (message, transfer = []) => port.postMessage(message, transfer),
    onMessage(listener) {
      receiveMessage = listener;
      for (const message of earlyMessages.splice(0)) listener(message);
    },
  };
}

export function startWorker(role: WorkerRole, port: WorkerPort, files: EngineFiles): Promise<void> {
  if (role === 'runner') return runRunnerWorker(createScope(port, files));
  return runCompilerWorker(createScope(port, files), role);
}
