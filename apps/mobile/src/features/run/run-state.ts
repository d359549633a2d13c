import type { Diagnostic, InlineValue, MessageOf, RunState } from '@twosharp/protocol';

/** The text of each file, by path, as it was sent to a build. Lines and columns refer to it. */
export type Sources = ReadonlyMap<string, string>;

type RunFault = Pick<MessageOf<'runState'>, 'path' | 'line' | 'stackFrames'> & { message: string };

export interface RunSession {
  projectId: string | null;
  isCompilerStarting: boolean;
  engineFailure: MessageOf<'engineUnavailable'> | null;
  isBuilding: boolean;
  /** Of the latest build. */
  diagnostics: Diagnostic[];
  diagnosticSources: Sources;
  /** Of the latest run, as are `runFault` and `runSources`. */
  inlineValues: InlineValue[];
  runSources: Sources;
  runState: RunState;
  /** Why the program crashed or paused. */
  runFault: RunFault | null;
  /** Null until the entry point returns. */
  exitCode: number | null;
  /** True when the values, the console and the view come from other code than the editor shows. */
  isStale: boolean;
  isTimeLimitOff: boolean;
  /** True when the last launch died with this project open. Nothing runs until the user asks. */
  isAutoRunSuspended: boolean;
  hasReadHealthData: boolean;
}

export const EMPTY_SESSION: Omit<RunSession, 'engineFailure'> = {
  projectId: null,
  isCompilerStarting: false,
  isBuilding: false,
  diagnostics: [],
  diagnosticSources: new Map(),
  inlineValues: [],
  runSources: new Map(),
  runState: 'idle',
  runFault: null,
  exitCode: null,
  isStale: false,
  isTimeLimitOff: false,
  isAutoRunSuspended: false,
  hasReadHealthData: false,
};

export type RunStatus =
  'unavailable' | 'starting' | 'building' | 'error' | 'paused' | 'running' | 'stopped' | 'idle';

export function hasErrors({ diagnostics }: RunSession): boolean {
  return diagnostics.some(({ severity }) => severity === 'error');
}

/** Summarises a session for the state indicator. */
export function getRunStatus(session: RunSession): RunStatus {
  if (session.engineFailure) return 'unavailable';
  if (session.isBuilding) return session.isCompilerStarting ? 'starting' : 'building';
  if (hasErrors(session)) return 'error';
  // A stale crash or pause belongs to code that has changed since.
  if (session.isStale && session.runFault) return 'idle';
  return session.runState === 'crashed' ? 'error' : session.runState;
}
