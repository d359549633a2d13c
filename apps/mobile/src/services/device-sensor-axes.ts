import type { Vector } from './device-services';

export function scaleVector({ x, y, z }: Vector, factor: number): Vector {
  return { x: x * factor, y: y * factor, z: z * factor };
}

export function subtractVectors(left: Vector, right: Vector): Vector {
  return { x: left.x - right.x, y: left.y - right.y, z: left.z - right.z };
}

/** Converts a vector from the device's axes to the screen's, with the device turned `degrees` anticlockwise. */
export function rotateToScreen({ x, y, z }: Vector, degrees: number): Vector {
  const cosine = Math.round(Math.cos((degrees * Math.PI) / 180));
  const sine = Math.round(Math.sin((degrees * Math.PI) / 180));
  return { x: x * cosine - y * sine, y: x * sine + y * cosine, z };
}
