import { z } from 'zod';

import { languageSchema, positionSchema, programSchema } from './program';

const diagnosticSchema = positionSchema.extend({
  endLine: z.int().optional(),
  endColumn: z.int().optional(),
  severity: z.enum(['error', 'warning', 'info']),
  code: z.string(),
  message: z.string(),
});
export type Diagnostic = z.infer<typeof diagnosticSchema>;

export const inlineValueSchema = z.object({
  path: z.string(),
  line: z.int(),
  /** At most 80 characters. */
  text: z.string(),
  /** The recorded values in full, when `text` omits some. */
  detail: z.string().optional(),
  /** The name of the line's top-level variable, when Watch can evaluate it. */
  watchExpression: z.string().optional(),
});
export type InlineValue = z.infer<typeof inlineValueSchema>;

export const buildRequestSchemas = [
  programSchema.extend({
    type: z.literal('compile'),
    /** Returned as the `buildId` of the replies. The engine generates one when it is absent. */
    buildId: z.string().optional(),
    /** False builds for diagnostics only, and leaves the running program as it is. */
    run: z.boolean().optional(),
    /** True compiles everything, and neither reads nor changes the state of incremental builds. */
    fullBuild: z.boolean().optional(),
  }),
  /** Starts the compiler for `language` before the first request needs it. */
  z.object({ type: z.literal('warmUp'), language: languageSchema }),
  /** Ends the workers that the running program does not need, after a memory warning. */
  z.object({ type: z.literal('releaseMemory') }),
] as const;

export const buildMessageSchemas = [
  z.object({
    type: z.literal('built'),
    buildId: z.string(),
    diagnostics: z.array(diagnosticSchema),
    inlineValues: z.array(inlineValueSchema),
    assemblyRef: z.string().nullable(),
    /** How much the compiler reused, such as `full`, `unchanged`, `literalPatch` or `partial`. */
    strategy: z.string().optional(),
  }),
  /** Errors that are known before the build has finished. Its `built` follows. */
  z.object({ type: z.literal('diagnostics'), buildId: z.string(), diagnostics: z.array(diagnosticSchema) }),
  /** Replaces the earlier list. */
  z.object({
    type: z.literal('inlineValues'),
    buildId: z.string(),
    inlineValues: z.array(inlineValueSchema),
  }),
  z.object({
    type: z.literal('compilerState'),
    language: languageSchema,
    state: z.enum(['starting', 'ready']),
  }),
  /** The engine's web view was recreated: it has no running program and has lost every pending request. */
  z.object({
    type: z.literal('engineRestarted'),
    /** `busyWorker`: a terminated worker kept a core busy. `crashed`: the system ended the web view. */
    reason: z.enum(['busyWorker', 'crashed']).optional(),
  }),
  /** The engine cannot run on this device. `detail` is the technical cause. */
  z.object({
    type: z.literal('engineUnavailable'),
    reason: z.enum(['noWebAssembly', 'outdatedWebView', 'startFailed']),
    detail: z.string(),
  }),
  /** A request was malformed or could not be served. */
  z.object({ type: z.literal('requestFailed'), requestId: z.string().optional(), error: z.string() }),
] as const;
