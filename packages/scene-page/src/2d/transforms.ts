import type { SceneNode } from '../scene-model';

/** The arguments of the canvas's `setTransform`. `DOMMatrix` is too slow for thousands of nodes a frame. */
export type Transform = readonly [a: number, b: number, c: number, d: number, e: number, f: number];

export const IDENTITY: Transform = [1, 0, 0, 1, 0, 0];

/** Returns the transform that applies `inner` first. */
export function multiplyTransforms(outer: Transform, inner: Transform): Transform {
  return [
    outer[0] * inner[0] + outer[2] * inner[1],
    outer[1] * inner[0] + outer[3] * inner[1],
    outer[0] * inner[2] + outer[2] * inner[3],
    outer[1] * inner[2] + outer[3] * inner[3],
    outer[0] * inner[4] + outer[2] * inner[5] + outer[4],
    outer[1] * inner[4] + outer[3] * inner[5] + outer[5],
  ];
}

/** The result has non-finite values if `transform` has a scale of 0. */
export function invertTransform([a, b, c, d, e, f]: Transform): Transform {
  const determinant = a * d - b * c;
  return [
    d / determinant,
    -b / determinant,
    -c / determinant,
    a / determinant,
    (c * f - d * e) / determinant,
    (b * e - a * f) / determinant,
  ];
}

export function transformPoint([a, b, c, d, e, f]: Transform, x: number, y: number): [number, number] {
  return [a * x + c * y + e, b * x + d * y + f];
}

export function getLocalTransform({ position, rotation, scale }: SceneNode): Transform {
  const radians = (rotation[0] * Math.PI) / 180;
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  return [cosine * scale[0], sine * scale[0], -sine * scale[1], cosine * scale[1], position[0], position[1]];
}

type NodeVisitor = (node: SceneNode, transform: Transform, opacity: number) => void;

/** Visits `node` and its visible descendants from back to front. A child with a negative `zIndex` is behind it. */
export function visitNodes(
  node: SceneNode,
  parentTransform: Transform,
  visit: NodeVisitor,
  parentOpacity = 1,
) {
  const opacity = parentOpacity * node.opacity;
  if (opacity === 0) return;
  const transform = multiplyTransforms(parentTransform, getLocalTransform(node));
  if (node.children.size === 0) return visit(node, transform, opacity);
  const getZIndex = (other: SceneNode) => (other === node ? -0.5 : (other.description.zIndex ?? 0));
  for (const other of [node, ...node.children].sort(
    (first, second) => getZIndex(first) - getZIndex(second),
  )) {
    if (other === node) visit(node, transform, opacity);
    else visitNodes(other, transform, visit, opacity);
  }
}
