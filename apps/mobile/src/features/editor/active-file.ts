import type { SourceFile } from '@/features/projects/model/project';
import { useWorkspaceStore, type WorkspaceState } from '@/features/projects/workspace-store';

export function selectActiveFile({ files, activeFileId }: WorkspaceState): SourceFile | undefined {
  return files.find(({ id }) => id === activeFileId);
}

/** Returns the active file's path. Unlike the file, it does not change with each keystroke. */
export function useActivePath(): string | undefined {
  return useWorkspaceStore((state) => selectActiveFile(state)?.path);
}
