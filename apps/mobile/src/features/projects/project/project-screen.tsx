import { Redirect, useIsFocused } from 'expo-router';

import { Header, navigateBack, Screen } from '@/components/screen';
import { useIsWideWindow } from '@/theme';

import { useProjectsStore } from '../projects-store';
import { UnopenedProject, useOpenProjectOnFocus, useProjectStatus } from '../unopened-project';
import { useWorkspaceStore } from '../workspace-store';
import { ProjectOverview } from './project-overview';

export function ProjectScreen({ projectId }: { projectId: string }) {
  const status = useProjectStatus(projectId);
  const project = useWorkspaceStore((state) => state.project);
  const name = useProjectsStore((state) => state.projects.find(({ id }) => id === projectId)?.name);
  const isFocused = useIsFocused();
  const isWide = useIsWideWindow();

  useOpenProjectOnFocus(projectId);

  if (status === 'missing' && isFocused) return <Redirect href="/" />;
  return (
    <Screen testID="project-screen">
      {status === 'ready' && project ? (
        <ProjectOverview project={project} />
      ) : (
        <>
          <Header title={name ?? ''} onBack={isWide ? undefined : navigateBack} />
          <UnopenedProject projectId={projectId} />
        </>
      )}
    </Screen>
  );
}
