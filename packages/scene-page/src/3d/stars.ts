import { BufferGeometry, Float32BufferAttribute, Points, PointsMaterial, Vector3 } from 'three';

const STAR_COUNT = 1400;

/** Creates stars on a unit sphere, to be centred on the camera. They are drawn behind everything else. */
export function createStars(): Points<BufferGeometry, PointsMaterial> {
  const directions = Array.from({ length: STAR_COUNT }, () => new Vector3().randomDirection());
  const colors = directions.flatMap(() => {
    const brightness = 0.08 + Math.random() ** 3;
    return [brightness, brightness, brightness * 1.15];
  });
  const geometry = new BufferGeometry().setFromPoints(directions);
  geometry.setAttribute('color', new Float32BufferAttribute(colors, 3));
  const stars = new Points(
    geometry,
    new PointsMaterial({
      size: 1.6,
      sizeAttenuation: false,
      vertexColors: true,
      fog: false,
      depthWrite: false,
    }),
  );
  stars.renderOrder = -1;
  return stars;
}
