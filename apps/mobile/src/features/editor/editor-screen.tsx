import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { Header, navigateBack, Screen } from '@/components/screen';
import { UnopenedProject, useProjectStatus } from '@/features/projects/unopened-project';
import { useWorkspaceStore } from '@/features/projects/workspace-store';
import { useRunSession } from '@/features/run/use-run-session';

import { EditorLayout } from './editor-layout';

export function EditorScreen({ projectId }: { projectId: string }) {
  const status = useProjectStatus(projectId);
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
      <UnopenedProject projectId={projectId} />
    </Screen>
  );
}
