import { IconButton } from '@/components/button';
import { Header, navigateBack } from '@/components/screen';
import { useWorkspaceStore } from '@/features/projects/workspace-store';
import { useRunStore } from '@/features/run/run-store';
import { useSettingsStore } from '@/features/settings/settings-store';

import type { EditorController } from './editor-controller';
import { RunStatusIndicator } from './run-status';

export function EditorHeader({ editor }: { editor: EditorController }) {
  const name = useWorkspaceStore((state) => state.project?.name ?? '');
  const isAutoRunOn = useSettingsStore((state) => state.autoRun);
  const run = useRunStore((state) => state.run);
  const needsRun = useRunStore((state) => state.isStale || state.runState === 'idle');

  function play() {
    if (!isAutoRunOn && needsRun) run();
    editor.openRoute(`/run/${editor.projectId}`);
  }

  return (
    <Header title={name} subtitle={<RunStatusIndicator />} onBack={navigateBack}>
      {!isAutoRunOn && <IconButton label="Run" icon="flash" variant="secondary" onPress={run} />}
      <IconButton label="Play" icon="play" variant="primary" onPress={play} />
    </Header>
  );
}
