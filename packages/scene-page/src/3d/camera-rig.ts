import type { DescriptionOf } from '@twosharp/protocol/scene';
import { MathUtils, PerspectiveCamera, type Vector3 } from 'three';
import { OrbitControls } from 'three/addons/controls/OrbitControls.js';

import type { ViewSize } from '../renderer';

/** The camera, which both the program and the user's fingers move. */
export class CameraRig {
  readonly camera = new PerspectiveCamera();
  private readonly controls: OrbitControls;
  private programPose = '';
  private fieldOfView = 45;

  constructor(canvas: HTMLCanvasElement) {
    this.controls = new OrbitControls(this.camera, canvas);
    this.controls.enablePan = false;
    this.controls.enableDamping = true;
    this.controls.dampingFactor = 0.2;
  }

  get target(): Vector3 {
    return this.controls.target;
  }

  get distance(): number {
    return Math.max(this.controls.getDistance(), 0.1);
  }

  /** Returns the height of the horizon in the view: 0 at the top and 1 at the bottom. It may lie outside. */
  getHorizonFraction(): number {
    const downwardAngle = Math.PI / 2 - this.controls.getPolarAngle();
    const offset = Math.tan(downwardAngle) / Math.tan(MathUtils.degToRad(this.camera.fov / 2));
    return MathUtils.clamp((1 - offset) / 2, -1, 2);
  }

  /** Applies the user's orbiting. Returns whether the camera moved. */
  updateOrbit(): boolean {
    return this.controls.update();
  }

  /** The user's orbit stays until the program moves the camera, so it also survives an edit. */
  applyNode(position: [number, number, number], description: DescriptionOf<'camera3d'>): void {
    this.controls.enabled = description.allowsOrbit;
    this.fieldOfView = description.fieldOfView;
    const pose = [...position, ...description.target].join();
    if (pose === this.programPose) return;
    this.programPose = pose;
    this.camera.position.set(...position);
    this.target.set(...description.target);
    this.controls.minDistance = this.distance / 5;
    this.controls.maxDistance = this.distance * 4;
    this.controls.update();
  }

  updateProjection({ width, height }: ViewSize): void {
    const { camera } = this;
    camera.aspect = width / height;
    // three.js takes the vertical angle, and a scene gives the one across the shorter side.
    const halfExtent = Math.tan(MathUtils.degToRad(this.fieldOfView / 2)) / Math.min(camera.aspect, 1);
    camera.fov = 2 * MathUtils.radToDeg(Math.atan(halfExtent));
    camera.near = this.distance / 50;
    camera.far = Math.max(this.distance * 100, 500);
    camera.updateProjectionMatrix();
    camera.updateMatrixWorld();
  }

  dispose(): void {
    this.controls.dispose();
  }
}
