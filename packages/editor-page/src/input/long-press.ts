const MAX_MOVEMENT = 8;

/**
 * Calls `onLongPress` when the pointer of `start` stays down and still for `delayMs`.
 * Android reports its own long press as `contextmenu` and then cancels the pointer, so that counts too.
 */
export function detectLongPress(start: PointerEvent, delayMs: number, onLongPress: () => void): void {
  if (start.button !== 0) return;
  const listeners = new AbortController();
  const options = { signal: listeners.signal, capture: true };
  const timer = setTimeout(complete, delayMs);

  function cancel() {
    clearTimeout(timer);
    listeners.abort();
  }

  function complete() {
    cancel();
    onLongPress();
  }

  function cancelIfMoved({ clientX, clientY }: PointerEvent) {
    if (Math.hypot(clientX - start.clientX, clientY - start.clientY) > MAX_MOVEMENT) cancel();
  }

  document.addEventListener('pointermove', cancelIfMoved, options);
  document.addEventListener('pointerup', cancel, options);
  document.addEventListener('pointercancel', cancel, options);
  if (start.pointerType === 'touch') document.addEventListener('contextmenu', complete, options);
}
