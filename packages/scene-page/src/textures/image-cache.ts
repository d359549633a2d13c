/** Larger images are not drawn: a small file can decode to gigabytes. */
const MAXIMUM_IMAGE_SIDE = 4096;
const MAXIMUM_TOTAL_PIXEL_COUNT = 32_000_000;

export const isImageSource = (source: string) => source.startsWith('data:');

/** Decodes a program's own images. They survive a restart that uses them again, so an edit does not flash. */
export class ImageCache {
  /** The value is null while an image loads, and if it is refused. */
  private readonly images = new Map<string, HTMLImageElement | null>();

  constructor(private readonly onLoad: () => void) {}

  get(source: string): HTMLImageElement | null {
    return this.images.get(source) ?? null;
  }

  retainOnly(sources: string[]): void {
    for (const source of this.images.keys()) if (!sources.includes(source)) this.images.delete(source);
    for (const source of sources) if (isImageSource(source) && !this.images.has(source)) this.load(source);
  }

  private load(source: string): void {
    this.images.set(source, null);
    const image = new Image();
    image.onload = () => {
      const pixelCount = [...this.images.values(), image].reduce(
        (sum, other) => sum + (other ? other.width * other.height : 0),
        0,
      );
      const isWithinLimits =
        Math.max(image.width, image.height) <= MAXIMUM_IMAGE_SIDE && pixelCount <= MAXIMUM_TOTAL_PIXEL_COUNT;
      if (!this.images.has(source) || !isWithinLimits) return;
      this.images.set(source, image);
      this.onLoad();
    };
    image.src = source;
  }
}
