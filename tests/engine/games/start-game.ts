import { createCSharpScript } from '../support/programs';
import type { TestEngine } from '../support/test-engine';
import { ScenePlayer } from './scene-player';

/** The line of the script at which the `body` of `runGame` starts. */
export const BODY_LINE = 3;

/** Runs `body` as a C# script in which `scene` is a new scene of the framework. */
export function runGame(engine: TestEngine, framework: 'Game2D' | 'Game3D', body: string) {
  const source = `using System.Numerics; using Twosharp.${framework}; using Twosharp.Scenes; using Twosharp.UI;
var scene = new Scene(); scene.Show();
${body}`;
  return engine.run(createCSharpScript(source, { references: [`Twosharp.${framework}`] }));
}

/** Like `runGame`, and also pulls the first frame. Throws if the script does not build or run. */
export async function startGame(engine: TestEngine, framework: 'Game2D' | 'Game3D', body: string) {
  const result = await runGame(engine, framework, body);
  const error = result.errors[0]?.message ?? result.runState?.error;
  if (error) throw new Error(error);
  const player = new ScenePlayer(engine);
  await player.tick(0);
  return player;
}
