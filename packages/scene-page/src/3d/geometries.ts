import type { DescriptionOf } from '@twosharp/protocol/scene';
import {
  BoxGeometry,
  BufferAttribute,
  BufferGeometry,
  Color,
  ConeGeometry,
  CylinderGeometry,
  SphereGeometry,
  TorusGeometry,
} from 'three';

import type { SceneNode } from '../scene-model';

export type SolidDescription = DescriptionOf<'box' | 'sphere' | 'cylinder' | 'cone' | 'torus' | 'mesh'>;

/** Shapes that fill a unit cube, which all nodes of a kind share and scale to their size. */
export function createUnitGeometries(): Partial<Record<SolidDescription['kind'], BufferGeometry>> {
  return {
    box: new BoxGeometry(),
    sphere: new SphereGeometry(0.5, 32, 20),
    cylinder: new CylinderGeometry(0.5, 0.5, 1, 48),
    // The physics engine puts a cone's origin at its centre of mass.
    cone: new ConeGeometry(0.5, 1, 24).translate(0, 0.25, 0),
  };
}

/** Creates the geometry of a torus or a mesh, at its real size. */
export function createOwnGeometry({ size }: SolidDescription, data: SceneNode['geometry']): BufferGeometry {
  const [width, height, depth] = size;
  if (!data?.indices) return new TorusGeometry((width - height) / 2, height / 2, 10, 80).rotateX(Math.PI / 2);

  const geometry = new BufferGeometry();
  const positions = new BufferAttribute(data.vertices, 3);
  geometry.setAttribute('position', positions).setIndex(new BufferAttribute(data.indices, 1));
  geometry.computeVertexNormals();

  const textureCoordinates = new BufferAttribute(new Float32Array(positions.count * 2), 2);
  for (let index = 0; index < positions.count; index++) {
    const u = positions.getX(index) / (width || 1);
    const v = -positions.getZ(index) / (depth || 1);
    textureCoordinates.setXY(index, u + 0.5, v + 0.5);
  }
  geometry.setAttribute('uv', textureCoordinates);

  if (data.colors) {
    const srgbColors = new BufferAttribute(data.colors, 3, true);
    const linearColors = new BufferAttribute(new Float32Array(data.colors.length), 3);
    const color = new Color();
    for (let index = 0; index < positions.count; index++) {
      color.fromBufferAttribute(srgbColors, index).convertSRGBToLinear();
      linearColors.setXYZ(index, color.r, color.g, color.b);
    }
    geometry.setAttribute('color', linearColors);
  }
  return geometry;
}
