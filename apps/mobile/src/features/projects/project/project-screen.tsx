import { Redirect, useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback } from 'react';

import { Button } from '@/components/button';
import { EmptyState, LoadingState } from '@/components/empty-state';
import { Header, navigateBack, Screen } from '@/components/screen';

import { useProjectsStore } from '../projects-store';
import { useWorkspaceStore } from '../workspace-store';
import { ProjectOverview } from './project-overview';

export function ProjectScreen({ projectId }: { projectId: string }) {
  const openProject = useWorkspaceStore((state) => state.openProject);
  const status = useWorkspaceStore((state) => (state.projectId === projectId ? state.status : 'loading'));
  const project = useWorkspaceStore((state) => state.project);
  const openError = useWorkspaceStore((state) => state.openError);
  const name = useProjectsStore((state) => state.projects.find(({ id }) => id === projectId)?.name);
  const isFocused = useIsFocused();

  useFocusEffect(useCallback(() => void openProject(projectId), [openProject, projectId]));

  if (status === 'missing' && isFocused) return <Redirect href="/" />;
  return (
    <Screen testID="project-screen">
      {status === 'ready' && project ? (
        <ProjectOverview project={project} />
      ) : (
        <>
          <Header title={name ?? ''} onBack={navigateBack} />
          {status === 'failed' ? (
            <EmptyState
              icon="alert-circle-outline"
              title="This project couldn’t be opened"
              message={openError ?? ''}
            >
              <Button label="Try again" variant="primary" onPress={() => void openProject(projectId)} />
            </EmptyState>
          ) : (
            <LoadingState label="Opening" />
          )}
        </>
      )}
    </Screen>
  );
}
