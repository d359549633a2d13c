import { z } from 'zod';

export const watchKindSchema = z.enum(['expression', 'instance', 'methodCall']);

const previewSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('color'), color: z.string().regex(/^#[0-9A-F]{8}$/) }),
  z.object({ kind: z.literal('chart'), values: z.array(z.number()), isPartial: z.boolean() }),
  z.object({
    kind: z.literal('table'),
    columns: z.array(z.string()),
    rows: z.array(z.array(z.string())),
    isPartial: z.boolean(),
  }),
  /** The result of `IPreviewable.CreatePreview`. */
  z.object({ kind: z.literal('view'), payload: z.string() }),
]);
export type WatchPreview = z.infer<typeof previewSchema>;

/** One row of a value tree. `resultJson` holds the root. */
export const watchNodeSchema = z.object({
  /** Identifies the node within its entry. The root's path is empty. */
  path: z.string(),
  name: z.string(),
  kind: z.enum([
    'value',
    /** A property or a lazy sequence, which runs only when it is expanded. */
    'deferred',
    /** A page of a long collection. */
    'range',
    /** A task that has not completed. */
    'pending',
    'error',
  ]),
  text: z.string(),
  typeName: z.string().optional(),
  isPrivate: z.boolean().optional(),
  isExpandable: z.boolean(),
  preview: previewSchema.optional(),
  /** Present when the node is expanded. */
  get children() {
    return z.array(watchNodeSchema).optional();
  },
});
export type WatchNode = z.infer<typeof watchNodeSchema>;

const callableSchema = z.object({
  name: z.string(),
  signature: z.string(),
  typeParameters: z.array(z.string()),
  /** `defaultText` is present for a parameter that may be omitted. */
  parameters: z.array(
    z.object({ name: z.string(), typeName: z.string(), defaultText: z.string().optional() }),
  ),
  /**
   * `call` takes a parenthesised list; an F# `curried` function takes `argumentCounts` arguments in each group;
   * an F# `record` takes named fields.
   */
  syntax: z.enum(['call', 'curried', 'record']),
  argumentCounts: z.array(z.int()).optional(),
});
export type Callable = z.infer<typeof callableSchema>;

/** A type to construct, or an object or type to call a method on. */
const callTargetSchema = z.object({
  /** The expression that names the target. Empty for a script's top-level functions. */
  name: z.string(),
  description: z.string(),
  typeParameters: z.array(z.string()),
  callables: z.array(callableSchema),
});
export type CallTarget = z.infer<typeof callTargetSchema>;

export const watchRequestSchemas = [
  /** Evaluates `expression` now and after each later run, in order of arrival. It replaces an entry of that id. */
  z.object({
    type: z.literal('watch'),
    entryId: z.string(),
    kind: watchKindSchema,
    expression: z.string(),
    /** The name by which later entries reach the result. */
    name: z.string().optional(),
  }),
  /** Without `entryId`, removes every entry. */
  z.object({ type: z.literal('removeWatch'), entryId: z.string().optional() }),
  z.object({
    type: z.literal('expandWatch'),
    entryId: z.string(),
    path: z.string(),
    isExpanded: z.boolean(),
  }),
  /** Reads the visible values again. Only a changed entry gets a `watch` message. */
  z.object({ type: z.literal('refreshWatch'), requestId: z.string() }),
  z.object({
    type: z.literal('getCallTargets'),
    requestId: z.string(),
    kind: z.enum(['instance', 'methodCall']),
  }),
  /** Answered by `completions`. */
  z.object({
    type: z.literal('getWatchCompletions'),
    requestId: z.string(),
    expression: z.string(),
    offset: z.int(),
  }),
] as const;

export const watchMessageSchemas = [
  z.object({
    type: z.literal('watch'),
    entryId: z.string(),
    resultJson: z.string().nullable(),
    /** Always null: a preview is part of the root node, so that it needs no file. */
    previewUri: z.string().nullable(),
    error: z.string().nullable(),
  }),
  z.object({ type: z.literal('watchRefreshed'), requestId: z.string() }),
  z.object({ type: z.literal('callTargets'), requestId: z.string(), targets: z.array(callTargetSchema) }),
] as const;
