import { z } from 'zod';

/** Text beyond this length is cut off, because laying it out would block the app. */
export const MAX_VIEW_TEXT_LENGTH = 20_000;

const MAX_COORDINATE = 1_000_000;
const PATH_UNITS_PER_POINT = 100;

/** A program may compute any number, so one that is out of range is clamped and not refused. */
export function createClampedSchema(minimum: number, maximum: number) {
  return z.number().overwrite((value) => Math.min(maximum, Math.max(minimum, value)));
}

export const textSchema = z.string().overwrite((text) => text.slice(0, MAX_VIEW_TEXT_LENGTH));

/** `#RRGGBBAA`, followed by a second colour when the dark theme has its own. */
export const colorSchema = z.string().regex(/^(#[0-9A-F]{8}){1,2}$/);

/** A value of `Twosharp.UI.Alignment`: start, centre, end or fill. */
export const alignmentSchema = z.literal([0, 1, 2, 3]);

/** Only inline images are allowed, so that a program cannot reach the network or a file through one. */
export const imageUriSchema = z.string().regex(/^data:image\/(png|jpeg);base64,/);

/** The SVG command and coordinate count of each `DrawingPath.Operation`, in order. */
const pathOperations = [
  { command: 'M', coordinateCount: 2 },
  { command: 'L', coordinateCount: 2 },
  { command: 'Q', coordinateCount: 4 },
  { command: 'C', coordinateCount: 6 },
  { command: 'Z', coordinateCount: 0 },
  { command: 'ellipse', coordinateCount: 4 },
];

function formatEllipse([x = 0, y = 0, radiusX = 0, radiusY = 0]: number[]): string {
  const arc = `A${Math.abs(radiusX)} ${Math.abs(radiusY)} 0 1 1 ${x}`;
  const top = (y - radiusY).toFixed(2);
  return `M${x} ${top}${arc} ${(y + radiusY).toFixed(2)}${arc} ${top}Z`;
}

function isCoordinate(value: unknown): value is number {
  return Number.isInteger(value) && Math.abs(value as number) <= MAX_COORDINATE * PATH_UNITS_PER_POINT;
}

/**
 * Converts operations and their coordinates to SVG path data, or returns null if they are malformed.
 * Path data is never taken from a program as text, because the native parsers throw on invalid data.
 */
function formatPathData(values: unknown[]): string | null {
  let data = '';
  for (let index = 0; index < values.length;) {
    const code = values[index++];
    const operation = typeof code === 'number' ? pathOperations[code] : undefined;
    if (!operation) return null;
    const coordinates = values.slice(index, (index += operation.coordinateCount));
    if (coordinates.length < operation.coordinateCount || !coordinates.every(isCoordinate)) return null;
    const points = coordinates.map((coordinate) => coordinate / PATH_UNITS_PER_POINT);
    data += operation.command === 'ellipse' ? formatEllipse(points) : operation.command + points.join(' ');
  }
  return data === '' || data.startsWith('M') ? data : null;
}

const pathSchema = z.array(z.unknown()).transform((values, context) => {
  const data = formatPathData(values);
  if (data === null) context.addIssue('Expected operations, each followed by its integer coordinates');
  return data ?? z.NEVER;
});

const coordinate = createClampedSchema(-MAX_COORDINATE, MAX_COORDINATE);
const extent = createClampedSchema(0, 10_000);

const commonAttributes = { color: colorSchema, transform: z.array(coordinate).length(6).optional() };

const gradientSchema = z.object({
  isRadial: z.boolean(),
  angle: z.number(),
  colors: z.array(colorSchema).min(2).max(32),
});
export type Gradient = z.infer<typeof gradientSchema>;

export const shapeSchema = z.object({
  attributes: z.discriminatedUnion('kind', [
    z.object({ ...commonAttributes, kind: z.literal('stroke'), size: extent }),
    z.object({ ...commonAttributes, kind: z.literal('fill'), gradient: gradientSchema.optional() }),
    z.object({
      ...commonAttributes,
      kind: z.literal('text'),
      text: textSchema,
      x: coordinate,
      y: coordinate,
      size: createClampedSchema(0.01, 1000),
      alignment: alignmentSchema,
    }),
    z.object({
      ...commonAttributes,
      kind: z.literal('image'),
      uri: imageUriSchema,
      x: coordinate,
      y: coordinate,
      width: extent,
      height: extent,
    }),
  ]),
  path: pathSchema,
});
export type Shape = z.infer<typeof shapeSchema>;
