import type { EngineMessage } from '@twosharp/protocol';

/** True when the program has returned, waits for input or has ended, so that it may stay silent from now on. */
export function isRunSettled(message: EngineMessage): boolean {
  if (message.type === 'runState') return message.state === 'crashed' || message.state === 'paused';
  return message.type === 'entryPointReturned' || message.type === 'inputRequested';
}
