import { Header, navigateBack, Screen } from '@/components/screen';
import {
  UnopenedProject,
  useOpenProjectOnFocus,
  useProjectStatus,
} from '@/features/projects/unopened-project';
import { useRunSession } from '@/features/run/use-run-session';

import { EditorLayout } from './editor-layout';

export function EditorScreen({ projectId }: { projectId: string }) {
  const status = useProjectStatus(projectId);

  useOpenProjectOnFocus(projectId);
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
