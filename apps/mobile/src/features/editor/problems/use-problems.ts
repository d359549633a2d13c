import type { Diagnostic } from '@twosharp/protocol';

import { useWorkspaceStore } from '@/features/projects/workspace-store';
import type { RunSession } from '@/features/run/run-state';
import { useRunStore } from '@/features/run/run-store';

const SEVERITY_ORDER = { error: 0, warning: 1, info: 2 };

/** Describes the uncaught exception as a diagnostic, unless it belongs to an earlier text than the diagnostics do. */
export function getCrashDiagnostic(
  session: Pick<RunSession, 'runState' | 'runFault' | 'isStale'>,
): Diagnostic | null {
  const { path, line, message = '' } = session.runFault ?? {};
  if (session.runState !== 'crashed' || session.isStale || !path || !line) return null;
  return { path, line, column: 1, severity: 'error', code: '', message };
}

/** Returns the problems of the whole project, errors first. */
export function useProblems(): Diagnostic[] {
  const diagnostics = useRunStore((state) => state.diagnostics);
  const runState = useRunStore((state) => state.runState);
  const runFault = useRunStore((state) => state.runFault);
  const isStale = useRunStore((state) => state.isStale);
  const projectDiagnostics = useWorkspaceStore((state) => state.projectDiagnostics);
  const crash = getCrashDiagnostic({ runState, runFault, isStale });
  return [...(crash ? [crash] : []), ...diagnostics, ...projectDiagnostics].sort(
    (first, second) => SEVERITY_ORDER[first.severity] - SEVERITY_ORDER[second.severity],
  );
}

export function useHasErrors(path: string): boolean {
  return useRunStore(
    (state) =>
      getCrashDiagnostic(state)?.path === path ||
      state.diagnostics.some((diagnostic) => diagnostic.path === path && diagnostic.severity === 'error'),
  );
}
