import {
  encodeTick,
  getSceneChannel,
  type SceneFrame,
  sceneFrameSchema,
  type SceneInput,
} from '@twosharp/protocol/scene';

import { SceneModel, type SceneNode } from '../../../packages/scene-page/src/scene-model';
import type { TestEngine } from '../support/test-engine';

/** Pulls frames from a running program and applies them to the scene page's model, without drawing. */
export class ScenePlayer {
  frame!: SceneFrame;
  model!: SceneModel;
  /** The length of the last frame, in bytes. */
  frameLength = 0;
  private tickId = 0;

  constructor(
    private readonly engine: TestEngine,
    private readonly channel = getSceneChannel(1),
  ) {}

  /** Rejects with the program's error if it crashes or pauses instead of answering. */
  requestPayload(stepCount: number, inputs: SceneInput[] = []): Promise<string> {
    const { engine, channel } = this;
    const tick = { id: ++this.tickId, revision: this.frame?.revision ?? 0, stepCount, inputs };
    return new Promise((resolve, reject) => {
      const unsubscribe = engine.subscribe((message) => {
        if (
          message.type === 'programMessage' &&
          message.channel === channel &&
          message.payload.includes('"frame"')
        )
          resolve(message.payload);
        else if (message.type === 'runState' && message.error) reject(new Error(message.error));
        else return;
        unsubscribe();
      });
      void engine.send({ type: 'programEvent', channel, payload: encodeTick(tick) });
    });
  }

  applyPayload(payload: string): SceneFrame {
    this.frameLength = payload.length;
    this.frame = sceneFrameSchema.parse(JSON.parse(payload));
    this.model = SceneModel.fromFrame(this.frame, this.model ?? null);
    return this.frame;
  }

  async tick(stepCount = 1, inputs: SceneInput[] = []): Promise<SceneFrame> {
    return this.applyPayload(await this.requestPayload(stepCount, inputs));
  }

  /** Plays for `seconds`, which must be a multiple of 0.05. */
  async play(seconds: number): Promise<void> {
    for (let index = 0; index < Math.round(seconds * 20); index++) await this.tick(3);
  }

  findNodes(kind: SceneNode['description']['kind']): SceneNode[] {
    return [...this.model.nodes.values()].filter(({ description }) => description.kind === kind);
  }

  getLabelTexts(): string[] {
    return this.findNodes('label').map(({ description }) =>
      description.kind === 'label' ? description.text : '',
    );
  }
}
