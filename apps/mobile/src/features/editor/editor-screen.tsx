import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { Button } from '@/components/button';
import { EmptyState, LoadingState } from '@/components/empty-state';
import { Header, navigateBack, Screen } from '@/components/screen';
import { useWorkspaceStore } from '@/features/projects/workspace-store';
import { useRunSession } from '@/features/run/use-run-session';

import { EditorLayout } from './editor-layout';

export function EditorScreen({ projectId }: { projectId: string }) {
  const status = useWorkspaceStore((state) => (state.projectId === projectId ? state.status : 'loading'));
  const openError = useWorkspaceStore((state) => state.openError);
  const openProject = useWorkspaceStore((state) => state.openProject);

  useFocusEffect(useCallback(() => void openProject(projectId), [openProject, projectId]));
  useRunSession(projectId);

  if (status === 'ready') {
    return (
      <Screen testID="editor-screen">
        <EditorLayout key={projectId} projectId={projectId} />
      </Screen>
    );
  }
  return (
    <Screen testID="editor-screen">
      <Header title="Editor" onBack={navigateBack} />
      {status === 'missing' ? (
        <EmptyState icon="help-circle-outline" title="Project not found" message="It may have been deleted.">
          <Button label="Go back" variant="primary" onPress={navigateBack} />
        </EmptyState>
      ) : status === 'failed' ? (
        <EmptyState icon="alert-circle-outline" title="Couldn’t open this project" message={openError ?? ''}>
          <Button label="Try again" variant="primary" onPress={() => void openProject(projectId)} />
        </EmptyState>
      ) : (
        <LoadingState label="Opening project" />
      )}
    </Screen>
  );
}
