import {
  encodeTick,
  SCENE_LIMITS,
  SCENE_STARTED_PAYLOAD,
  type SceneFrame,
  sceneFrameSchema,
  type SceneInput,
  type ScenePageEvent,
  STEP_SECONDS,
} from '@twosharp/protocol/scene';

const STEP_MS = STEP_SECONDS * 1000;

/** Animation frames jitter around 1/60 s. A step is due this much early, so that each gets exactly one. */
const STEP_TOLERANCE = 0.25;

interface FrameLoopOptions {
  takeInputs: () => SceneInput[];
  /** Throws if the frame contradicts the scene. */
  applyFrame: (frame: SceneFrame) => void;
  postEvent: (event: ScenePageEvent) => void;
}

/**
 * Pulls frames from the program. At most one tick is unanswered and at most one is sent for each animation
 * frame, so neither a slow program nor a slow renderer builds a queue: the next tick covers more steps.
 */
export class FrameLoop {
  isPlaying = false;

  private revision = 0;
  // A random start keeps a frame that was meant for another page of the same scene from matching.
  private tickId = Math.floor(Math.random() * 1e9);
  private isAwaitingFrame = false;
  private hasFailed = false;
  private animationTime = 0;
  /** The animation time up to which steps have been requested. Null before the first tick. */
  private simulatedTime: number | null = null;

  constructor(private readonly options: FrameLoopOptions) {}

  play(): void {
    this.isPlaying = true;
    this.restart();
  }

  sleep(): void {
    this.isPlaying = false;
  }

  startAnimationFrame(time: number): void {
    this.animationTime = time;
    this.sendTickIfDue();
  }

  receivePayload(payload: string): void {
    if (payload === SCENE_STARTED_PAYLOAD) return this.restart();
    if (!this.isAwaitingFrame) return;
    try {
      const frame = sceneFrameSchema.parse(JSON.parse(payload), { jitless: true });
      if (frame.tickId !== this.tickId) return;
      this.options.applyFrame(frame);
      this.revision = frame.revision;
    } catch {
      this.hasFailed = true;
      this.options.postEvent('invalidFrame');
    }
    this.isAwaitingFrame = false;
    // A late frame has already missed an animation frame, so the next tick does not wait for another.
    this.sendTickIfDue();
  }

  /** Abandons any unanswered tick. The next one asks for a full frame. */
  private restart(): void {
    this.revision = 0;
    this.isAwaitingFrame = false;
    this.hasFailed = false;
    this.simulatedTime = null;
  }

  private sendTickIfDue(): void {
    if (!this.isPlaying || this.isAwaitingFrame || this.hasFailed) return;
    const isFirstTick = this.simulatedTime === null;
    const startTime = this.simulatedTime ?? this.animationTime;
    const dueStepCount = Math.floor((this.animationTime - startTime) / STEP_MS + STEP_TOLERANCE);
    if (dueStepCount < 1 && !isFirstTick) return;

    // Time beyond the limit is dropped: the game slows down and does not jump.
    const stepCount = Math.min(dueStepCount, SCENE_LIMITS.stepsPerTick);
    this.simulatedTime = stepCount < dueStepCount ? this.animationTime : startTime + stepCount * STEP_MS;
    this.isAwaitingFrame = true;
    // Input from before a restart refers to nodes that no longer exist.
    const inputs = this.options.takeInputs();
    const tick = { id: ++this.tickId, revision: this.revision, stepCount, inputs: isFirstTick ? [] : inputs };
    this.options.postEvent(`tick:${encodeTick(tick)}`);
  }
}
