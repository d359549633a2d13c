// The published type definitions predate these two options.
declare module 'subset-font' {
  export default function subsetFont(
    font: Buffer,
    text: string | null,
    options: { keepAllGlyphs?: boolean; keepFeatures?: string[] },
  ): Promise<Buffer>;
}
