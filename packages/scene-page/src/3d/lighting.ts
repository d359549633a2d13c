import type { DescriptionOf } from '@twosharp/protocol/scene';
import {
  AmbientLight,
  DirectionalLight,
  Group,
  HemisphereLight,
  MathUtils,
  PointLight,
  SpotLight,
  Vector3,
} from 'three';

import type { CameraRig } from './camera-rig';

/** Each light lengthens every shader, and each shadow draws the scene again. */
const MAXIMUM_LIGHT_COUNT = 8;
const MAXIMUM_SHADOW_COUNT = 2;

const DAYLIGHT_DIRECTION = new Vector3(-4, 8, 5);

export interface LightSource {
  description: DescriptionOf<'light'>;
  position: Vector3;
  color: number;
  opacity: number;
}

type Light = AmbientLight | DirectionalLight | PointLight | SpotLight;

const LIGHT_TYPES = { ambient: AmbientLight, sun: DirectionalLight, point: PointLight, spot: SpotLight };

/** The scene's lights, or daylight while it has none. */
export class Lighting {
  readonly group = new Group();
  private readonly sky = new HemisphereLight(0xffffff, 0x8a8fa8, 0.5 * Math.PI);
  private readonly lights: Light[] = [];

  constructor() {
    this.group.add(this.sky);
  }

  update(allSources: LightSource[], rig: CameraRig): void {
    this.sky.visible = allSources.length === 0;
    const sources = this.sky.visible ? [DAYLIGHT] : allSources.slice(0, MAXIMUM_LIGHT_COUNT);
    this.lights.splice(sources.length).forEach(disposeLight);

    let shadowCount = 0;
    sources.forEach(({ description, position, color, opacity }, index) => {
      const light = this.getLight(index, description);
      light.color.setHex(color);
      // In three.js, a white surface needs an intensity of pi to look white.
      light.intensity = description.intensity * opacity * Math.PI;
      if (light instanceof AmbientLight) return;
      light.castShadow = !!description.castsShadows && ++shadowCount <= MAXIMUM_SHADOW_COUNT;
      light.shadow.normalBias = rig.distance / 400;
      light.shadow.radius = 2;
      if (light instanceof DirectionalLight) return aimSun(light, position, rig);

      light.position.copy(position);
      light.decay = 0;
      if (!(light instanceof SpotLight)) return;
      light.angle = MathUtils.degToRad((description.angle ?? 50) / 2);
      light.penumbra = 0.3;
      light.target.position.set(...(description.target ?? [0, 0, 0]));
      light.target.updateMatrixWorld();
    });
  }

  dispose(): void {
    this.lights.splice(0).forEach(disposeLight);
  }

  private getLight(index: number, { lightType }: DescriptionOf<'light'>): Light {
    const existingLight = this.lights[index];
    if (existingLight?.constructor === LIGHT_TYPES[lightType]) return existingLight;
    if (existingLight) disposeLight(existingLight);
    const light = new LIGHT_TYPES[lightType]();
    if (light instanceof DirectionalLight || light instanceof SpotLight) light.shadow.mapSize.setScalar(1024);
    this.group.add(light);
    return (this.lights[index] = light);
  }
}

const DAYLIGHT: LightSource = {
  description: { id: 0, parentId: 0, kind: 'light', lightType: 'sun', intensity: 0.75, castsShadows: true },
  position: DAYLIGHT_DIRECTION,
  color: 0xfff6e8,
  opacity: 1,
};

/** Fits the sun's shadow map to the region around the camera's target. */
function aimSun(light: DirectionalLight, direction: Vector3, rig: CameraRig): void {
  const radius = rig.distance * 0.8;
  light.target.position.copy(rig.target);
  light.target.updateMatrixWorld();
  light.position
    .copy(direction.lengthSq() > 0 ? direction : DAYLIGHT_DIRECTION)
    .setLength(radius * 2)
    .add(rig.target);
  const { camera } = light.shadow;
  Object.assign(camera, {
    left: -radius,
    right: radius,
    bottom: -radius,
    top: radius,
    near: 0,
    far: radius * 4,
  });
  camera.updateProjectionMatrix();
}

function disposeLight(light: Light): void {
  light.removeFromParent();
  light.dispose();
}
