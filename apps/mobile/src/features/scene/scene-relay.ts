import {
  getSceneChannel,
  SCENE_LIMITS,
  SCENE_STARTED_PAYLOAD,
  type SceneFailure,
  type ScenePageCommand,
} from '@twosharp/protocol/scene';

import type { Engine } from '@/services/engine';

const TICK_PREFIX = 'tick:';

interface SceneRelayOptions {
  engine: Engine;
  sceneId: number;
  postCommand: (command: ScenePageCommand) => void;
  onFailure: (failure: SceneFailure) => void;
}

/**
 * Passes ticks from the scene page to the program, and frames back, until it is stopped. Frames are not
 * parsed here: the page validates them, outside the app's JavaScript thread.
 */
export function startSceneRelay({ engine, sceneId, postCommand, onFailure }: SceneRelayOptions) {
  const channel = getSceneChannel(sceneId);
  // A program gets no more frames through to the page than the page asked for.
  let unansweredTickCount = 0;

  const unsubscribe = engine.subscribe((message) => {
    if (message.type !== 'programMessage' || message.channel !== channel) return;
    if (message.payload !== SCENE_STARTED_PAYLOAD) {
      if (unansweredTickCount === 0) return;
      unansweredTickCount--;
    }
    if (message.payload.length > SCENE_LIMITS.frameLength) onFailure('invalidFrame');
    else postCommand(`program:${message.payload}`);
  });
  postCommand('play');

  return {
    receivePageEvent(event: string): void {
      if (!event.startsWith(TICK_PREFIX)) return;
      unansweredTickCount++;
      engine.send({ type: 'programEvent', channel, payload: event.slice(TICK_PREFIX.length) });
    },
    stop(): void {
      unsubscribe();
      postCommand('sleep');
    },
  };
}
