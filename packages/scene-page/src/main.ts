import './page.css';

import type { ScenePageEvent } from '@twosharp/protocol/scene';

import { FrameLoop } from './frame-loop';
import { InputQueue, listenForInput } from './input';
import { SoundPlayer } from './sounds';
import { Stage } from './stage';

const PROGRAM_PREFIX = 'program:';

const bridge = window as unknown as { ReactNativeWebView: { postMessage(text: string): void } };
const postEvent = (event: ScenePageEvent) => bridge.ReactNativeWebView.postMessage(event);

const sounds = new SoundPlayer();
const stage = new Stage(document.body, sounds, postEvent);
const inputs = new InputQueue();
const loop = new FrameLoop({
  takeInputs: () => inputs.take((x, y) => stage.pick(x, y)),
  applyFrame: (frame) => stage.applyFrame(frame),
  postEvent,
});

function runAnimationFrame(time: number): void {
  if (!loop.isPlaying) {
    isAnimating = false;
    return;
  }
  requestAnimationFrame(runAnimationFrame);
  // A view that is collapsed or not laid out has no size.
  if (innerWidth === 0 || innerHeight === 0) return;
  // The tick goes first, so that the program computes the next frame while this one is drawn.
  loop.startAnimationFrame(time);
  stage.draw();
}

let isAnimating = false;

function receiveCommand(event: Event): void {
  const command: unknown = (event as MessageEvent).data;
  if (typeof command !== 'string') return;
  if (command === 'play') loop.play();
  else if (command === 'sleep') loop.sleep();
  else if (command.startsWith(PROGRAM_PREFIX)) loop.receivePayload(command.slice(PROGRAM_PREFIX.length));

  if (!loop.isPlaying) sounds.suspend();
  else if (!isAnimating) {
    isAnimating = true;
    requestAnimationFrame(runAnimationFrame);
  }
}

listenForInput(document.body, inputs, () => sounds.unlock());
// react-native-webview dispatches on `window` on iOS, and on `document` on Android.
window.addEventListener('message', receiveCommand);
document.addEventListener('message', receiveCommand);
postEvent('ready');
