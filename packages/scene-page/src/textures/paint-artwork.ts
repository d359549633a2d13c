import { ARTWORK, ARTWORK_SIZE, MAIN } from './artwork';

const layersByName = new Map(
  Object.entries(ARTWORK).map(([name, layers]) => [
    name,
    layers.map(([fill, path]) => ({ fill, path: new Path2D(path) })),
  ]),
);

export const toCssColor = (packedColor: number) => `#${packedColor.toString(16).padStart(6, '0')}`;

/** Paints a built-in texture over the square from 0 to `ARTWORK_SIZE`. An unknown name paints nothing. */
export function paintArtwork(context: CanvasRenderingContext2D, name: string, mainColor: string): void {
  for (const { fill, path } of layersByName.get(name) ?? []) {
    context.fillStyle = fill === MAIN ? mainColor : fill;
    context.fill(path);
  }
}

export function rasterizeArtwork(name: string, mainColor: string, pixelSize: number): HTMLCanvasElement {
  const canvas = Object.assign(document.createElement('canvas'), { width: pixelSize, height: pixelSize });
  const context = canvas.getContext('2d');
  if (context) {
    context.scale(pixelSize / ARTWORK_SIZE, pixelSize / ARTWORK_SIZE);
    paintArtwork(context, name, mainColor);
  }
  return canvas;
}
