import { z } from 'zod';

import {
  alignmentSchema,
  createClampedSchema,
  colorSchema,
  imageUriSchema,
  shapeSchema,
  textSchema,
} from './drawing';

/** Carries patches from the program, and events from the app. */
export const VIEWS_CHANNEL = 'views';

const MAX_LIST_ITEM_COUNT = 100_000;
const MAX_CHOICE_COUNT = 1000;

const length = createClampedSchema(0, 10_000);
const offset = createClampedSchema(-10_000, 10_000);
const fontSize = createClampedSchema(1, 400);
const choices = z.array(textSchema).max(MAX_CHOICE_COUNT);

/** The properties that every view has. An absent one is at its default. */
const styleSchema = z
  .object({
    width: length,
    height: length,
    grow: length,
    columnSpan: createClampedSchema(1, 64),
    cornerRadius: length,
    opacity: createClampedSchema(0, 1),
    rotation: createClampedSchema(-1e9, 1e9),
    scale: createClampedSchema(-100, 100),
    translationX: offset,
    translationY: offset,
    /** How long this patch's change of opacity and transform is animated. */
    transitionMs: createClampedSchema(0, 600_000),
    /** Left, top, right and bottom. */
    margin: z.tuple([offset, offset, offset, offset]),
    padding: z.tuple([length, length, length, length]),
    isHidden: z.boolean(),
    isDisabled: z.boolean(),
    handlesTap: z.boolean(),
    handlesLongPress: z.boolean(),
    handlesDrag: z.boolean(),
    backgroundColor: colorSchema,
    accessibilityLabel: textSchema,
  })
  .partial();
export type ViewNodeStyle = z.infer<typeof styleSchema>;

function defineView<Type extends string, Properties extends z.ZodRawShape>(
  type: Type,
  properties: Properties,
) {
  return z.object({
    id: z.int(),
    type: z.literal(type),
    /** The sequence number of the last input event that the view has handled. */
    sequence: z.int().default(0),
    style: styleSchema,
    properties: z.object(properties),
    childIds: z.array(z.int()),
  });
}

const toggle = { text: textSchema, isOn: z.boolean() };
const range = { minimum: z.number(), maximum: z.number(), increment: z.number(), value: z.number() };
const selection = { items: choices, selectedIndex: z.int().min(-1) };
const dialog = { title: textSchema, message: textSchema, buttons: choices };

const viewNodeSchema = z.discriminatedUnion('type', [
  defineView('window', {}),
  defineView('page', { title: textSchema }),
  defineView('dialog', dialog),
  defineView('content', {}),
  defineView('scroll', { isHorizontal: z.boolean() }),
  defineView('stack', {
    spacing: length,
    isHorizontal: z.boolean(),
    horizontalAlignment: alignmentSchema,
    verticalAlignment: alignmentSchema,
  }),
  defineView('grid', { spacing: length, columnCount: z.int().min(1).max(64) }),
  defineView('list', {
    itemCount: z.int().min(0).max(MAX_LIST_ITEM_COUNT),
    /** The index of the item that the first child shows. */
    firstIndex: z.int().min(0).max(MAX_LIST_ITEM_COUNT),
    rowHeight: createClampedSchema(16, 1000),
    emptyText: textSchema,
    handlesItemTap: z.boolean(),
  }),
  defineView('label', {
    text: textSchema,
    fontSize,
    textColor: colorSchema,
    isBold: z.boolean(),
    isItalic: z.boolean(),
    isStrikethrough: z.boolean(),
    isMonospaced: z.boolean(),
    textAlignment: alignmentSchema,
    maxLines: length,
  }),
  defineView('button', {
    text: textSchema,
    icon: textSchema,
    variant: z.literal([0, 1, 2]),
    fontSize,
    textColor: colorSchema.optional(),
  }),
  defineView('entry', {
    text: textSchema,
    placeholder: textSchema,
    keyboard: z.literal([0, 1, 2, 3]),
    isPassword: z.boolean(),
  }),
  defineView('switch', toggle),
  defineView('checkBox', toggle),
  defineView('slider', range),
  defineView('stepper', range),
  defineView('picker', selection),
  defineView('progressBar', { progress: createClampedSchema(0, 1), color: colorSchema }),
  defineView('image', { uri: imageUriSchema, aspect: z.literal([0, 1, 2]) }),

  defineView('nativeSwitch', toggle),
  defineView('nativeSlider', range),
  defineView('nativePicker', selection),
  defineView('segmentedControl', selection),
  defineView('datePicker', {
    text: textSchema,
    year: z.int().min(1).max(9999),
    month: z.int().min(1).max(12),
    day: z.int().min(1).max(31),
  }),
  defineView('timePicker', {
    text: textSchema,
    hour: z.int().min(0).max(23),
    minute: z.int().min(0).max(59),
  }),
  defineView('menu', {
    text: textSchema,
    items: z.array(z.object({ text: textSchema, isDestructive: z.boolean() })).max(MAX_CHOICE_COUNT),
  }),
  defineView('actionSheet', dialog),

  defineView('canvas', { width: createClampedSchema(0.01, 1e6), height: createClampedSchema(0.01, 1e6) }),
  defineView('canvasLayer', { shapes: z.array(shapeSchema) }),
  defineView('scene', { sceneId: z.int() }),
]);
export type ViewNode = z.infer<typeof viewNodeSchema>;
export type ViewType = ViewNode['type'];
export type ViewNodeOf<Type extends ViewType> = Extract<ViewNode, { type: Type }>;

/** The complete state of each view that changed. A view that the root no longer reaches is removed. */
export const viewPatchSchema = z.object({ rootId: z.int(), views: z.array(viewNodeSchema) });

export interface ViewEvent {
  viewId: number;
  name: string;
  value?: string | number | boolean;
  /** Set for input, which the view acknowledges in its next patch. */
  sequence?: number;
}

export function formatViewEvent({ viewId, sequence = 0, name, value = '' }: ViewEvent): string {
  return `${viewId} ${sequence} ${name} ${value}`;
}
