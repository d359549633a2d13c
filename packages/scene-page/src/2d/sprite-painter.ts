import { ARTWORK_SIZE } from '../textures/artwork';
import { type ImageCache, isImageSource } from '../textures/image-cache';
import { paintArtwork, rasterizeArtwork, toCssColor } from '../textures/paint-artwork';

/** Bounds the cache at 16 MB. Further colours, and larger sprites, are painted as paths. */
const MAXIMUM_RASTER_COUNT = 256;
const MAXIMUM_RASTER_SIZE = 128;

/** Draws sprites. A built-in texture is rasterized once for each colour and power-of-two size. */
export class SpritePainter {
  private readonly rasters = new Map<string, HTMLCanvasElement>();

  constructor(private readonly images: ImageCache) {}

  clear(): void {
    this.rasters.clear();
  }

  /** Draws over the unit square around the origin, which covers about `pixelSize` device pixels. */
  draw(context: CanvasRenderingContext2D, source: string, color: number, pixelSize: number): void {
    const isImage = isImageSource(source);
    const picture = isImage ? this.images.get(source) : this.getRaster(source, color, pixelSize);
    if (picture) context.drawImage(picture, -0.5, -0.5, 1, 1);
    else if (!isImage) {
      context.transform(1 / ARTWORK_SIZE, 0, 0, 1 / ARTWORK_SIZE, -0.5, -0.5);
      paintArtwork(context, source, toCssColor(color));
    }
  }

  private getRaster(name: string, color: number, pixelSize: number): HTMLCanvasElement | undefined {
    if (!(pixelSize <= MAXIMUM_RASTER_SIZE)) return undefined;
    const rasterSize = 2 ** Math.ceil(Math.log2(Math.max(pixelSize, 16)));
    const key = `${name} ${color} ${rasterSize}`;
    if (!this.rasters.has(key) && this.rasters.size < MAXIMUM_RASTER_COUNT)
      this.rasters.set(key, rasterizeArtwork(name, toCssColor(color), rasterSize));
    return this.rasters.get(key);
  }
}
