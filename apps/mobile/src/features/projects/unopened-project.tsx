import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { Button } from '@/components/button';
import { EmptyState, LoadingState } from '@/components/empty-state';

import { useWorkspaceStore } from './workspace-store';

/** Opens the project whenever the calling screen gains the focus, because a screen above may have opened another. */
export function useOpenProjectOnFocus(projectId: string): void {
  const openProject = useWorkspaceStore((state) => state.openProject);
  useFocusEffect(useCallback(() => void openProject(projectId), [openProject, projectId]));
}

export function useProjectStatus(projectId: string) {
  return useWorkspaceStore((state) => (state.projectId === projectId ? state.status : 'loading'));
}

/** What a screen shows until its project's status is `ready`. */
export function UnopenedProject({ projectId }: { projectId: string }) {
  const openError = useWorkspaceStore((state) => state.openError);
  const openProject = useWorkspaceStore((state) => state.openProject);
  switch (useProjectStatus(projectId)) {
    case 'missing':
      return (
        <EmptyState icon="help-circle-outline" title="Project not found" message="It may have been deleted.">
          <Button label="Back to projects" variant="primary" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      );
    case 'failed':
      return (
        <EmptyState icon="alert-circle-outline" title="Couldn’t open this project" message={openError ?? ''}>
          <Button label="Try again" variant="primary" onPress={() => void openProject(projectId)} />
        </EmptyState>
      );
    default:
      return <LoadingState label="Opening project" />;
  }
}
