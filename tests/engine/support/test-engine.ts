import { createEngineHost } from '@twosharp/engine-host';
import {
  engineMessageSchema,
  type EngineMessage,
  type EngineRequest,
  type LanguageReplyTypes,
  type MessageOf,
} from '@twosharp/protocol';

import { createNodePlatform } from '../../../packages/engine-host/src/node/node-platform';
import { isRunSettled } from '../../../packages/engine-host/src/run-progress';
import { createProgram, extractCursor, type ProgramInput } from './programs';
import { RunResult } from './run-result';

/** The real engine under Node. It starts no worker before the first request, and needs no test framework. */
export class TestEngine {
  /** The messages since the latest `build` or `run`. */
  messages: EngineMessage[] = [];

  private readonly listeners = new Set<(message: EngineMessage) => void>();
  private readonly host;
  private requestCount = 0;

  constructor(platform = createNodePlatform()) {
    this.host = createEngineHost({
      platform,
      emit: (message) => {
        // The app rejects a message that breaks the protocol, so every test checks that too.
        engineMessageSchema.parse(message);
        this.messages.push(message);
        for (const listener of [...this.listeners]) listener(message);
      },
    });
  }

  /** Resolves when the request has its reply, if it gets one. */
  send(request: EngineRequest): Promise<void> {
    return this.host.handleRequest(request);
  }

  subscribe(listener: (message: EngineMessage) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Resolves with the next matching message. Call it before the request that causes the message. */
  waitForMessage<Type extends EngineMessage['type']>(
    type: Type,
    isMatch: (message: MessageOf<Type>) => boolean = () => true,
  ): Promise<MessageOf<Type>> {
    const isExpected = (message: EngineMessage) =>
      message.type === type && isMatch(message as MessageOf<Type>);
    return this.waitUntil(isExpected) as Promise<MessageOf<Type>>;
  }

  /** Compiles without running. */
  async build(program: ProgramInput): Promise<RunResult> {
    const result = this.beginResult();
    await this.send({ type: 'compile', ...createProgram(program), run: false });
    return result;
  }

  /**
   * Compiles and runs until the program returns, crashes or pauses, or asks for more lines than `input` has.
   * Returns after `built` when the build fails.
   */
  async run(program: ProgramInput, input: (string | null)[] = []): Promise<RunResult> {
    const result = this.beginResult();
    await this.send({ type: 'compile', ...createProgram(program) });
    if (!result.getMessages('built').length) throw new Error(`No build: ${JSON.stringify(result.messages)}`);

    const startIndex = result.messages.findIndex(
      (message) => message.type === 'runState' && message.state === 'running',
    );
    if (startIndex < 0) return result;
    let settled =
      result.messages.slice(startIndex).find(isRunSettled) ?? (await this.waitUntil(isRunSettled));
    for (const text of input) {
      if (settled.type === 'inputRequested') settled = await this.resume({ type: 'consoleInput', text });
    }
    return result;
  }

  /** Sends `consoleInput` or `rerun`, and resolves with the message at which the program settles again. */
  resume(request: EngineRequest): Promise<EngineMessage> {
    const settled = this.waitUntil(isRunSettled);
    void this.send(request);
    return settled;
  }

  /** Sends a language request for the position of `$$` in `program`, with any further `fields`. */
  async request<Type extends keyof LanguageReplyTypes>(
    type: Type,
    program: ProgramInput,
    fields: object = {},
  ) {
    const requestId = `request-${++this.requestCount}`;
    const pendingReply = this.waitUntil(
      (message) => 'requestId' in message && message.requestId === requestId,
    );
    void this.send({ type, requestId, ...extractCursor(createProgram(program)), ...fields } as EngineRequest);
    const reply = await pendingReply;
    if (reply.type === 'requestFailed') throw new Error(reply.error);
    return reply as MessageOf<LanguageReplyTypes[Type]>;
  }

  dispose(): void {
    this.host.dispose();
  }

  private beginResult(): RunResult {
    this.messages = [];
    return new RunResult(this.messages);
  }

  private waitUntil(isMatch: (message: EngineMessage) => boolean): Promise<EngineMessage> {
    return new Promise((resolve) => {
      const unsubscribe = this.subscribe((message) => {
        if (!isMatch(message)) return;
        unsubscribe();
        resolve(message);
      });
    });
  }
}
