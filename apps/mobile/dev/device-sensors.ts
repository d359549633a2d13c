import type { SensorName } from '@twosharp/protocol/devices';

import type { Sensors, Vector } from '@/services/device-services';

const PAD_SIZE = 76;
const MAX_TILT = 0.6;
const ZERO: Vector = { x: 0, y: 0, z: 0 };

/** In microteslas, for a device that lies flat. */
const MAGNETIC_FIELD = { horizontal: 20, vertical: -44 };

interface Tilt {
  x: number;
  y: number;
}

/** Adds a pad to the page whose knob the user drags to tilt the device. Returns a function that removes it. */
function showTiltPad(tilt: Tilt): () => void {
  const pad = document.createElement('div');
  const knob = pad.appendChild(document.createElement('div'));
  pad.dataset.testid = 'simulated-tilt';
  pad.title = 'Drag to simulate tilt';
  pad.style.cssText = `position: fixed; left: 8px; bottom: 64px; width: ${PAD_SIZE}px; height: ${PAD_SIZE}px;
    display: grid; place-items: center; border-radius: 50%; background: #80808038; touch-action: none; user-select: none`;
  knob.textContent = 'tilt';
  knob.style.cssText = `width: 32px; border-radius: 50%; font: 11px/32px system-ui; text-align: center;
    color: white; background: #555; pointer-events: none`;

  function moveKnob(): void {
    const scale = PAD_SIZE / 2 / MAX_TILT;
    knob.style.translate = `${tilt.x * scale}px ${-tilt.y * scale}px`;
  }

  function followPointer(event: PointerEvent): void {
    if (event.buttons === 0) return;
    pad.setPointerCapture(event.pointerId);
    const toTilt = (offset: number) => MAX_TILT * Math.max(-1, Math.min(1, (2 * offset) / PAD_SIZE - 1));
    Object.assign(tilt, { x: toTilt(event.offsetX), y: -toTilt(event.offsetY) });
    moveKnob();
  }

  pad.addEventListener('pointerdown', followPointer);
  pad.addEventListener('pointermove', followPointer);
  moveKnob();
  document.body.append(pad);
  return () => pad.remove();
}

function createReading(sensor: SensorName, { x, y }: Tilt, previous: Tilt, intervalMs: number): Vector[] {
  const gravity = { x, y, z: -Math.sqrt(1 - x * x - y * y) };
  switch (sensor) {
    case 'accelerometer':
      return [gravity];
    case 'motion':
      return [gravity, ZERO];
    case 'gyroscope':
      return [{ x: ((previous.y - y) * 1000) / intervalMs, y: ((x - previous.x) * 1000) / intervalMs, z: 0 }];
    case 'magnetometer': {
      // The device faces the direction of the knob.
      const heading = Math.atan2(x, y);
      const { horizontal, vertical } = MAGNETIC_FIELD;
      return [{ x: -horizontal * Math.sin(heading), y: horizontal * Math.cos(heading), z: vertical }];
    }
  }
}

/** Sensors that follow a pad, which shows on the page while any of them runs. */
export function createSimulatedSensors({ hasGyroscope }: { hasGyroscope: boolean }): Sensors {
  const tilt: Tilt = { x: 0, y: 0 };
  const timers = new Set<ReturnType<typeof setInterval>>();
  let removePad: (() => void) | undefined;
  // Both platforms need a gyroscope to separate gravity from acceleration.
  const hasSensor = (sensor: SensorName) => hasGyroscope || (sensor !== 'gyroscope' && sensor !== 'motion');
  return {
    isAvailable: (sensor) => Promise.resolve(hasSensor(sensor)),
    subscribe(sensor, intervalMs, listener) {
      if (timers.size === 0) removePad = showTiltPad(tilt);
      let previous = { ...tilt };
      const timer = setInterval(() => {
        if (hasSensor(sensor)) listener(createReading(sensor, tilt, previous, intervalMs));
        previous = { ...tilt };
      }, intervalMs);
      timers.add(timer);
      return () => {
        clearInterval(timer);
        if (timers.delete(timer) && timers.size === 0) removePad?.();
      };
    },
  };
}
