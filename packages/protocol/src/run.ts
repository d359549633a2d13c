import { z } from 'zod';

const runStateSchema = z.enum(['idle', 'running', 'paused', 'crashed', 'stopped']);
export type RunState = z.infer<typeof runStateSchema>;

const stackFrameSchema = z.object({ method: z.string(), path: z.string(), line: z.int() });
export type StackFrame = z.infer<typeof stackFrameSchema>;

/** A value of `System.ConsoleColor`. */
const consoleColorSchema = z.int().min(0).max(15);

export const runRequestSchemas = [
  /** A `text` of null is the end of the input, for one read. */
  z.object({ type: z.literal('consoleInput'), text: z.string().nullable() }),
  /** Runs the last successful build again. */
  z.object({
    type: z.literal('rerun'),
    withoutTimeLimit: z.boolean().optional(),
    /** Forgets the recorded console input first. */
    clearInput: z.boolean().optional(),
  }),
  /** Stops the program and cancels any pending build. */
  z.object({ type: z.literal('stop') }),
  /** Input for a bundled framework. With `callId`, it answers the `programMessage` of that id. */
  z.object({
    type: z.literal('programEvent'),
    channel: z.string(),
    payload: z.string(),
    callId: z.string().optional(),
  }),
] as const;

export const runMessageSchemas = [
  /** `running` starts a new run: it precedes all output of that run, and a replay of input does not repeat it. */
  z.object({
    type: z.literal('runState'),
    state: runStateSchema,
    error: z.string().nullable(),
    buildId: z.string().optional(),
    path: z.string().optional(),
    line: z.int().optional(),
    stackFrames: z.array(stackFrameSchema).optional(),
  }),
  z.object({
    type: z.literal('console'),
    text: z.string(),
    /** Absent for standard output. */
    stream: z.literal('error').optional(),
    foreground: consoleColorSchema.optional(),
    background: consoleColorSchema.optional(),
  }),
  z.object({ type: z.literal('consoleCleared') }),
  z.object({
    type: z.literal('inputRequested'),
    kind: z.enum(['line', 'key']).optional(),
    /** The program keeps running, and takes keys as they come. They are not recorded. */
    isPolling: z.boolean().optional(),
  }),
  /** The program read this input, newly typed or recorded. It is not part of the program's output. */
  z.object({ type: z.literal('inputConsumed'), text: z.string().nullable() }),
  z.object({ type: z.literal('entryPointReturned'), buildId: z.string(), exitCode: z.int() }),
  /** Output of a bundled framework. The payload is untrusted: its receiver validates it. */
  z.object({
    type: z.literal('programMessage'),
    channel: z.string(),
    payload: z.string(),
    callId: z.string().optional(),
  }),
] as const;
