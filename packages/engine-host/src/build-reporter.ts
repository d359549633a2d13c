import type { EngineMessage, MessageOf } from '@twosharp/protocol';

import { isRunSettled } from './run-progress';

/** How long `built` waits for the program's first inline values. */
export const MAX_HOLD_MS = 150;

interface HeldBuild {
  built: MessageOf<'built'>;
  laterMessages: EngineMessage[];
  timer: ReturnType<typeof setTimeout>;
  onSent: () => void;
}

/**
 * Delays a successful `built` briefly so that it carries the inline values of a quick program, which then
 * replace the previous ones in a single step. The order of messages is kept.
 */
export class BuildReporter {
  private held: HeldBuild | undefined;

  constructor(private readonly emit: (message: EngineMessage) => void) {}

  reportMessage(message: EngineMessage): void {
    this.flush();
    this.emit(message);
  }

  /** Resolves when `built` has been sent. */
  holdBuild(built: MessageOf<'built'>): Promise<void> {
    this.flush();
    return new Promise((onSent) => {
      this.held = { built, laterMessages: [], timer: setTimeout(() => this.flush(), MAX_HOLD_MS), onSent };
    });
  }

  reportRunMessage(message: EngineMessage): void {
    if (!this.held) return this.emit(message);
    if (message.type === 'inlineValues' && message.buildId === this.held.built.buildId) {
      this.held.built.inlineValues = message.inlineValues;
    }
    this.held.laterMessages.push(message);
    if (message.type === 'inlineValues' || isRunSettled(message)) this.flush();
  }

  private flush(): void {
    if (!this.held) return;
    const { built, laterMessages, timer, onSent } = this.held;
    this.held = undefined;
    clearTimeout(timer);
    for (const message of [built, ...laterMessages]) this.emit(message);
    onSent();
  }
}
