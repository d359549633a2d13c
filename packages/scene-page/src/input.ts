import type { SceneInput } from '@twosharp/protocol/scene';

/** A touch that moves further than this, in CSS pixels, is not a tap. */
const TAP_DISTANCE = 10;

/** While a program does not answer, only the newest events are kept. */
const MAXIMUM_QUEUE_LENGTH = 64;

const KEY_CODES: Record<string, number> = {
  Enter: 13,
  Escape: 27,
  Space: 32,
  ArrowLeft: 37,
  ArrowUp: 38,
  ArrowRight: 39,
  ArrowDown: 40,
};

/** What lies under a point of the view. */
export type PickResult = Omit<SceneInput, 'kind' | 'id'>;

interface QueuedInput extends Pick<SceneInput, 'kind' | 'id'> {
  viewPoint?: { x: number; y: number };
}

/** Collects input between ticks. */
export class InputQueue {
  private queue: QueuedInput[] = [];

  add(input: QueuedInput): void {
    const previous = this.queue.findLast(({ id, viewPoint }) => id === input.id && viewPoint);
    if (input.kind === 'touchMove' && previous?.kind === 'touchMove') previous.viewPoint = input.viewPoint;
    else this.queue.push(input);
    if (this.queue.length > MAXIMUM_QUEUE_LENGTH) this.queue.shift();
  }

  /** Picks now and not when the event occurred, so that node ids belong to the frame that the program last sent. */
  take(pick: (x: number, y: number) => PickResult): SceneInput[] {
    return this.queue
      .splice(0)
      .map(({ kind, id, viewPoint }) => ({ kind, id, ...(viewPoint && pick(viewPoint.x, viewPoint.y)) }));
  }
}

/** Calls `onGesture` inside the events that allow a page to start audio. */
export function listenForInput(element: HTMLElement, queue: InputQueue, onGesture: () => void): void {
  const touches = new Map<number, { id: number; startX: number; startY: number; hasMoved: boolean }>();
  const pressedKeys = new Set<number>();
  // WebKit's pointer ids are arbitrary 32-bit numbers.
  let touchCount = 0;

  const addTouch = (kind: SceneInput['kind'], id: number, event: PointerEvent) =>
    queue.add({ kind, id, viewPoint: { x: event.clientX, y: event.clientY } });

  element.addEventListener('pointerdown', (event) => {
    const id = ++touchCount;
    touches.set(event.pointerId, { id, startX: event.clientX, startY: event.clientY, hasMoved: false });
    addTouch('touchDown', id, event);
  });
  window.addEventListener('pointermove', (event) => {
    const touch = touches.get(event.pointerId);
    if (!touch) return;
    touch.hasMoved ||= Math.hypot(event.clientX - touch.startX, event.clientY - touch.startY) > TAP_DISTANCE;
    addTouch('touchMove', touch.id, event);
  });
  for (const type of ['pointerup', 'pointercancel'] as const) {
    window.addEventListener(type, (event) => {
      const touch = touches.get(event.pointerId);
      if (!touch) return;
      touches.delete(event.pointerId);
      addTouch('touchUp', touch.id, event);
      if (type === 'pointerup' && !touch.hasMoved) addTouch('tap', touch.id, event);
      onGesture();
    });
  }

  function setKeyPressed(id: number, isPressed: boolean): void {
    if (pressedKeys.has(id) === isPressed) return;
    if (isPressed) pressedKeys.add(id);
    else pressedKeys.delete(id);
    queue.add({ kind: isPressed ? 'keyDown' : 'keyUp', id });
  }

  for (const type of ['keydown', 'keyup'] as const) {
    window.addEventListener(type, (event) => {
      const id = /^Key[A-Z]$/.test(event.code) ? event.code.charCodeAt(3) : KEY_CODES[event.code];
      const isPressed = type === 'keydown';
      if (id === undefined || (isPressed && (event.metaKey || event.ctrlKey))) return;
      event.preventDefault();
      setKeyPressed(id, isPressed);
      onGesture();
    });
  }
  window.addEventListener('blur', () => pressedKeys.forEach((id) => setKeyPressed(id, false)));
}
