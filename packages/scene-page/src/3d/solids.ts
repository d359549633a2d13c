import {
  type BufferGeometry,
  DoubleSide,
  FrontSide,
  Group,
  Matrix4,
  Mesh,
  MeshStandardMaterial,
  RepeatWrapping,
  SRGBColorSpace,
  Texture,
  Vector3,
} from 'three';

import type { SceneModel, SceneNode } from '../scene-model';
import { type ImageCache, isImageSource } from '../textures/image-cache';
import { rasterizeArtwork } from '../textures/paint-artwork';
import { createOwnGeometry, createUnitGeometries, type SolidDescription } from './geometries';

const ARTWORK_PIXEL_SIZE = 256;

interface Solid {
  description: SolidDescription;
  mesh: Mesh<BufferGeometry, MeshStandardMaterial>;
  /** Scales a unit geometry. Null when the mesh owns its geometry. */
  sizeMatrix: Matrix4 | null;
}

/** Keeps one three.js mesh for each visible shape of the model. */
export class Solids {
  readonly group = new Group();
  private readonly unitGeometries = createUnitGeometries();
  private readonly texturesBySource = new Map<string, Texture>();
  private solids = new Map<SceneNode, Solid>();
  /** The previous draw's solids that this draw has not used so far. */
  private unusedSolids = new Map<SceneNode, Solid>();
  private replacedSolids: Solid[] = [];

  constructor(private readonly images: ImageCache) {}

  beginUpdate(): void {
    [this.unusedSolids, this.solids] = [this.solids, this.unusedSolids];
  }

  update(
    model: SceneModel,
    node: SceneNode,
    description: SolidDescription,
    matrix: Matrix4,
    opacity: number,
  ) {
    let solid = this.unusedSolids.get(node);
    this.unusedSolids.delete(node);
    if (solid?.description !== description) {
      if (solid) this.replacedSolids.push(solid);
      solid = this.createSolid(node, description);
    }
    this.solids.set(node, solid);

    const { mesh, sizeMatrix } = solid;
    const { material } = mesh;
    mesh.matrixWorld.copy(matrix);
    if (sizeMatrix) mesh.matrixWorld.multiply(sizeMatrix);
    material.opacity = opacity * node.colorAlpha;
    if (material.transparent !== material.opacity < 1) {
      material.transparent = !material.transparent;
      material.needsUpdate = true;
    }
    const { glow = 0, textureId, repeat = 1 } = description.material ?? {};
    mesh.castShadow = glow < 1 && material.opacity > 0.5;
    material.color.setHex(node.color).multiplyScalar(1 - glow);
    material.emissive.setHex(node.color).multiplyScalar(glow);

    // An image may finish loading after the mesh was created.
    const texture =
      !material.map && textureId !== undefined && this.getTexture(model.textures[textureId] ?? '');
    if (!texture) return;
    // A clone shares the pixels and has its own repeat count.
    material.map = material.emissiveMap = texture.clone();
    material.map.repeat.setScalar(repeat);
    // Cuts out a picture's transparent parts, which would be black.
    material.alphaTest = 0.05;
    material.needsUpdate = true;
  }

  /** Removes the meshes that were not updated, calls `draw`, and then frees them. */
  endUpdate(model: SceneModel, draw: () => void): void {
    const staleSolids = [...this.replacedSolids.splice(0), ...this.unusedSolids.values()];
    this.unusedSolids.clear();
    if (staleSolids.length > 0) {
      const staleMeshes = new Set<unknown>(staleSolids.map(({ mesh }) => mesh));
      // `remove` searches the array for each mesh, which is quadratic when a scene restarts.
      this.group.children = this.group.children.filter((mesh) => !staleMeshes.has(mesh));
    }
    draw();
    // three.js deletes a shader with its last material, so freeing earlier would recompile it after each edit.
    staleSolids.forEach(disposeSolid);
    for (const source of this.texturesBySource.keys())
      if (!model.textures.includes(source)) this.texturesBySource.delete(source);
  }

  dispose(): void {
    this.solids.forEach(disposeSolid);
    Object.values(this.unitGeometries).forEach((geometry) => geometry.dispose());
  }

  private createSolid(node: SceneNode, description: SolidDescription): Solid {
    const unitGeometry = this.unitGeometries[description.kind];
    const material = new MeshStandardMaterial({
      roughness: description.material?.roughness ?? 0.7,
      flatShading: description.material?.isFaceted ?? false,
      wireframe: description.material?.isWireframe ?? false,
      vertexColors: !!node.geometry?.colors,
      side: description.kind === 'mesh' ? DoubleSide : FrontSide,
    });
    const mesh = new Mesh(unitGeometry ?? createOwnGeometry(description, node.geometry), material);
    mesh.receiveShadow = true;
    mesh.matrixAutoUpdate = mesh.matrixWorldAutoUpdate = false;
    mesh.userData.nodeId = description.id;
    this.group.add(mesh);
    const sizeMatrix = unitGeometry ? new Matrix4().scale(new Vector3(...description.size)) : null;
    return { description, mesh, sizeMatrix };
  }

  private getTexture(source: string): Texture | undefined {
    const cachedTexture = this.texturesBySource.get(source);
    if (cachedTexture) return cachedTexture;
    const picture = isImageSource(source)
      ? this.images.get(source)
      : rasterizeArtwork(source, '#FFFFFF', ARTWORK_PIXEL_SIZE);
    if (!picture) return undefined;
    const texture = new Texture(picture);
    texture.colorSpace = SRGBColorSpace;
    texture.wrapS = texture.wrapT = RepeatWrapping;
    texture.anisotropy = 4;
    texture.needsUpdate = true;
    this.texturesBySource.set(source, texture);
    return texture;
  }
}

function disposeSolid({ mesh, sizeMatrix }: Solid): void {
  mesh.material.map?.dispose();
  mesh.material.dispose();
  if (!sizeMatrix) mesh.geometry.dispose();
}
