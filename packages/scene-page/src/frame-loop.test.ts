import { SCENE_STARTED_PAYLOAD } from '@twosharp/protocol/scene';
import { expect, test, vi } from 'vitest';

import { FrameLoop } from './frame-loop';

function createLoop() {
  const events: string[] = [];
  const applyFrame = vi.fn();
  const loop = new FrameLoop({ takeInputs: () => [], applyFrame, postEvent: (event) => events.push(event) });
  const getTicks = () =>
    events
      .filter((event) => event.startsWith('tick:'))
      .map((event) => event.slice('tick:'.length).split(' ').map(Number))
      .map(([id, revision, stepCount]) => ({ id, revision, stepCount }));
  const answerTick = (tick = getTicks().at(-1)) =>
    loop.receivePayload(JSON.stringify({ type: 'frame', tickId: tick.id, revision: 7, stepCount: 1 }));
  loop.play();
  loop.startAnimationFrame(0);
  return { loop, events, applyFrame, getTicks, answerTick };
}

test('a program that does not answer gets no second tick', () => {
  const { loop, getTicks } = createLoop();
  for (let time = 16; time < 1000; time += 16) loop.startAnimationFrame(time);
  expect(getTicks()).toMatchObject([{ revision: 0, stepCount: 0 }]);
});

test.each([30, 60, 90, 120])('a second at %i Hz covers 60 steps', (frameRate) => {
  const { loop, getTicks, answerTick } = createLoop();
  for (let index = 1; index <= frameRate; index++) {
    answerTick();
    loop.startAnimationFrame((index * 1000) / frameRate + (index % 3) - 1);
  }
  expect(getTicks().reduce((sum, { stepCount }) => sum + stepCount, 0)).toBe(60);
  expect(getTicks()).toHaveLength(Math.min(frameRate, 60) + 1);
});

test('a late frame is followed by a tick at once, which covers at most four steps', () => {
  const { loop, getTicks, answerTick } = createLoop();
  loop.startAnimationFrame(5000);
  answerTick();
  answerTick();
  expect(getTicks().slice(1)).toMatchObject([{ revision: 7, stepCount: 4 }]);
});

test('a sleeping loop sends nothing, and wakes without a jump in time', () => {
  const { loop, getTicks, answerTick } = createLoop();
  answerTick();
  loop.sleep();
  loop.startAnimationFrame(5000);
  expect(getTicks()).toHaveLength(1);
  loop.play();
  loop.startAnimationFrame(9000);
  expect(getTicks()[1]).toMatchObject({ revision: 0, stepCount: 0 });
});

test('after a restart, the answer to an earlier tick is ignored', () => {
  const { loop, applyFrame, getTicks, answerTick } = createLoop();
  loop.receivePayload(SCENE_STARTED_PAYLOAD);
  loop.startAnimationFrame(16);
  answerTick(getTicks()[0]);
  expect(applyFrame).not.toHaveBeenCalled();
  answerTick(getTicks()[1]);
  expect(applyFrame).toHaveBeenCalledOnce();
});

test('an invalid frame stops the loop until the program restarts', () => {
  const { loop, events, getTicks } = createLoop();
  loop.receivePayload('{"type":"frame"');
  loop.startAnimationFrame(100);
  expect(events.slice(1)).toEqual(['invalidFrame']);
  loop.receivePayload(SCENE_STARTED_PAYLOAD);
  loop.startAnimationFrame(200);
  expect(getTicks()).toHaveLength(2);
});
