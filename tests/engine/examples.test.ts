import { getSceneChannel } from '@twosharp/protocol/scene';
import { describe, expect, test } from 'vitest';

import { readExamples } from '../../scripts/assets/read-examples';
import { ScenePlayer } from './games/scene-player';
import { createSharedEngine } from './support';
import { answerDeviceCalls } from './support/program-screen';

const examples = await readExamples();
const engine = createSharedEngine();

const CONSOLE_INPUT: Record<string, string[]> = {
  'guess-the-number': ['many', '0', '101'],
  quiz: ['42', 'Mars', 'var'],
};

describe.each(examples)('$category/$name', ({ name, category, files, entryPath }) => {
  test('builds and runs without an error or a warning', async () => {
    // A program that waits for a permission never returns, so each device call is granted.
    const unsubscribe = answerDeviceCalls(engine, 'ok 5');
    const sourceFiles = files.filter(({ path }) => !path.endsWith('proj'));
    const result = await engine.run({ projectId: name, files: sourceFiles, entryPath }, CONSOLE_INPUT[name]);
    unsubscribe();
    expect(result.diagnostics).toEqual([]);
    expect(result.runState).toMatchObject({ state: 'running', error: null });

    const channels = result.getMessages('programMessage').map(({ channel }) => channel);
    if (category === 'games') {
      expect(channels).toContain(getSceneChannel(1));
      const player = new ScenePlayer(engine);
      const touch = { id: 1, x: 200, y: 300, point: [0, 2, 0], direction: [0, 0, -1] };
      await player.tick(0);
      await player.tick(
        1,
        ['touchDown', 'touchMove', 'touchUp', 'tap'].map((kind) => ({ kind, ...touch })),
      );
      await player.play(2);
      expect(player.model.nodes.size).toBeGreaterThan(5);
    } else if (category === 'basics') expect(result.output).not.toBe('');
    else expect(channels).not.toEqual([]);

    expect(result.getMessages('console').filter(({ stream }) => stream === 'error')).toEqual([]);
  });
});
