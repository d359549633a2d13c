import type { EngineMessage, Language, ProgramFile, RequestOf } from '@twosharp/protocol';

import type { ServiceReply } from '../worker/boot-runtime';

export interface RunStart {
  type: 'start';
  runId: number;
  buildId: string;
  assembly: Uint8Array;
  dataFiles: ProgramFile[];
  /** Determines the program's random numbers. */
  seed: number;
  hasTimeLimit: boolean;
  /** The console lines that the program reads before it asks for more. */
  recordedInput: (string | null)[];
}

/** From the run controller to a runner worker. */
export type RunnerInput =
  | RunStart
  | RequestOf<'consoleInput' | 'programEvent'>
  | { type: 'stop' }
  | { type: 'warmUp'; language: Language }
  | { type: 'call'; callId: number; method: string; json: string; payload?: Uint8Array };

/** From a runner worker to the run controller. */
export type RunnerOutput =
  /** The worker runs the program, and will report again within `remainingMs` unless it is stuck. */
  | { type: 'busy'; runId: number; remainingMs: number; heapSize: number }
  | { type: 'idle'; runId: number; heapSize: number }
  | { type: 'message'; runId: number; message: EngineMessage }
  /** A program has changed the process in a way that the next run would notice. */
  | { type: 'processChanged' }
  | { type: 'reply'; callId: number; reply: ServiceReply }
  | { type: 'failure'; callId: number; error: string };

/** How long a program may compute without yielding. `Guard.TimeLimitMs` enforces it inside .NET. */
export const TIME_LIMIT_MS = 5000;
