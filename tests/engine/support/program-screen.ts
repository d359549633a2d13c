import { DEVICES_CHANNEL } from '@twosharp/protocol/devices';
import { applyViewPatch, type ViewTree } from '@twosharp/protocol/view-tree';
import {
  formatViewEvent,
  type ViewEvent,
  type ViewNode,
  type ViewNodeOf,
  VIEWS_CHANNEL,
  type ViewType,
} from '@twosharp/protocol/views';

import type { ProgramInput } from './programs';
import type { RunResult } from './run-result';
import type { TestEngine } from './test-engine';

/** Plays the app's part for a program with a view: validates its patches and sends it events. */
export class ProgramScreen {
  private tree: ViewTree | null = null;
  private appliedPatchCount = 0;

  private constructor(
    private readonly engine: TestEngine,
    readonly result: RunResult,
  ) {}

  /** Runs `program` until its entry point returns. */
  static async open(engine: TestEngine, program: ProgramInput): Promise<ProgramScreen> {
    const result = await engine.run(program);
    if (result.errors.length > 0) throw new Error(result.errors.map(({ message }) => message).join('\n'));
    return new ProgramScreen(engine, result);
  }

  get patches(): string[] {
    return this.getPayloads(VIEWS_CHANNEL);
  }

  /** The text of every label, in order. */
  get labels(): string[] {
    return this.findAll('label').map(({ properties }) => properties.text);
  }

  getPayloads(channel: string): string[] {
    return this.result
      .getMessages('programMessage')
      .filter((message) => message.channel === channel)
      .map(({ payload }) => payload);
  }

  findAll<Type extends ViewType>(type: Type): ViewNodeOf<Type>[] {
    const { patches } = this;
    this.tree = patches.slice(this.appliedPatchCount).reduce(applyViewPatch, this.tree);
    this.appliedPatchCount = patches.length;
    const nodes: ViewNode[] = [...(this.tree?.nodes.values() ?? [])];
    return nodes.filter((node): node is ViewNodeOf<Type> => node.type === type);
  }

  /** Returns the first view of a type, or the first with the given text. */
  find<Type extends ViewType>(type: Type, text?: string): ViewNodeOf<Type> {
    const node = this.findAll(type).find(
      ({ properties }) => text === undefined || ('text' in properties && properties.text === text),
    );
    if (!node)
      throw new Error(
        `The screen has no ${type} ${text ?? ''}. Run state: ${JSON.stringify(this.result.runState)}`,
      );
    return node;
  }

  /** Resolves when the program next sends a patch, or stops running. */
  waitForPatch(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = this.engine.subscribe((message) => {
        if (
          message.type !== 'runState' &&
          !(message.type === 'programMessage' && message.channel === VIEWS_CHANNEL)
        )
          return;
        unsubscribe();
        resolve();
      });
    });
  }

  /** Sends an event, and waits for the patch that it causes. */
  send(view: { id: number }, name: string, value?: ViewEvent['value'], sequence?: number): Promise<void> {
    return this.sendOnChannel(VIEWS_CHANNEL, formatViewEvent({ viewId: view.id, name, value, sequence }));
  }

  sendOnChannel(channel: string, payload: string): Promise<void> {
    const patch = this.waitForPatch();
    void this.engine.send({ type: 'programEvent', channel, payload });
    return patch;
  }

  tap(buttonText: string): Promise<void> {
    return this.send(this.find('button', buttonText), 'click');
  }
}

/** Answers each device call with `reply`. Returns a function that stops answering. */
export function answerDeviceCalls(engine: TestEngine, reply: string): () => void {
  return engine.subscribe((message) => {
    if (message.type === 'programMessage' && message.channel === DEVICES_CHANNEL && message.callId)
      void engine.send({
        type: 'programEvent',
        channel: DEVICES_CHANNEL,
        payload: reply,
        callId: message.callId,
      });
  });
}
