import { z } from 'zod';

import { positionSchema, programSchema, rangeSchema } from './program';

const programRequestSchema = programSchema.extend({ requestId: z.string() });
const positionRequestSchema = programRequestSchema.extend(positionSchema.shape);

const symbolKindSchema = z.enum([
  'namespace',
  'module',
  'class',
  'struct',
  'interface',
  'enum',
  'delegate',
  'typeParameter',
  'method',
  'property',
  'field',
  'event',
  'constant',
  'enumMember',
  'local',
  'parameter',
  'keyword',
  'snippet',
]);
export type SymbolKind = z.infer<typeof symbolKindSchema>;

/**
 * A compiler supplies `documentationId` (such as `M:System.Math.Abs(System.Int32)`) for a library symbol, or
 * `documentationXml` for one of the user's. The engine host derives `summary` from them.
 */
const symbolDescriptionSchema = z.object({
  signature: z.string(),
  summary: z.string(),
  documentationId: z.string().optional(),
  documentationXml: z.string().optional(),
});
export type SymbolDescription = z.infer<typeof symbolDescriptionSchema>;

const completionItemSchema = symbolDescriptionSchema.extend({
  label: z.string(),
  kind: symbolKindSchema,
  /** Defaults to `label`. */
  insertText: z.string().optional(),
  /** The number of overloads that the item stands for, when there are several. */
  overloadCount: z.int().optional(),
  /** True for an item that fits the context best, such as a value of the expected enum. */
  isPreferred: z.boolean().optional(),
});
export type CompletionItem = z.infer<typeof completionItemSchema>;

const signatureSchema = symbolDescriptionSchema.extend({
  /** The offsets of each parameter in `signature`. */
  parameters: z.array(z.object({ name: z.string(), start: z.int(), end: z.int() })),
});
export type Signature = z.infer<typeof signatureSchema>;

export const semanticTokenSchema = z.object({
  line: z.int(),
  column: z.int(),
  length: z.int(),
  kind: z.enum(['type', 'method', 'property', 'parameter', 'local']),
});
export type SemanticToken = z.infer<typeof semanticTokenSchema>;

const textEditSchema = rangeSchema.extend({ text: z.string() });
export type TextEdit = z.infer<typeof textEditSchema>;

const quickFixSchema = z.object({ title: z.string(), edits: z.array(textEditSchema) });
export type QuickFix = z.infer<typeof quickFixSchema>;

/** Each request gets one reply with its `requestId`: the message below, or `requestFailed`. */
export const languageRequestSchemas = [
  positionRequestSchema.extend({ type: z.literal('getCompletions') }),
  positionRequestSchema.extend({ type: z.literal('getSignatureHelp') }),
  positionRequestSchema.extend({ type: z.literal('getSymbol') }),
  positionRequestSchema.extend({ type: z.literal('getReferences') }),
  positionRequestSchema.extend({ type: z.literal('getRenameEdits'), newName: z.string() }),
  /** The position is the start of a diagnostic. */
  positionRequestSchema.extend({ type: z.literal('getQuickFixes') }),
  programRequestSchema.extend({
    type: z.literal('getSemanticTokens'),
    path: z.string(),
    startLine: z.int(),
    endLine: z.int(),
  }),
] as const;

export const languageMessageSchemas = [
  /** The list is not filtered by the word at the position: the editor does that. */
  z.object({ type: z.literal('completions'), requestId: z.string(), items: z.array(completionItemSchema) }),
  z.object({
    type: z.literal('signatureHelp'),
    requestId: z.string(),
    signatures: z.array(signatureSchema),
    activeSignature: z.int(),
    activeParameter: z.int(),
  }),
  z.object({
    type: z.literal('symbol'),
    requestId: z.string(),
    /** `definition` is null for a library symbol. */
    symbol: symbolDescriptionSchema
      .extend({ name: z.string(), kind: symbolKindSchema, definition: rangeSchema.nullable() })
      .nullable(),
  }),
  z.object({ type: z.literal('references'), requestId: z.string(), references: z.array(rangeSchema) }),
  /** `error` tells the user why the symbol cannot take the name. */
  z.object({
    type: z.literal('renameEdits'),
    requestId: z.string(),
    edits: z.array(textEditSchema),
    error: z.string().nullable(),
  }),
  z.object({ type: z.literal('quickFixes'), requestId: z.string(), fixes: z.array(quickFixSchema) }),
  z.object({
    type: z.literal('semanticTokens'),
    requestId: z.string(),
    tokens: z.array(semanticTokenSchema),
  }),
] as const;
