import { IconButton } from '@/components/button';
import { playImpactHaptic } from '@/components/haptics';
import { Header, navigateBack } from '@/components/screen';
import { useWorkspaceStore } from '@/features/projects/workspace-store';
import { useRunStore } from '@/features/run/run-store';
import { useSettingsStore } from '@/features/settings/settings-store';
import { useIsWatchOpen } from '@/features/watch/use-is-watch-open';
import { useWatchStore } from '@/features/watch/watch-store';
import { useIsWideWindow } from '@/theme';

import type { EditorController } from './editor-controller';
import { RunStatusIndicator } from './run-status';

export function EditorHeader({ editor }: { editor: EditorController }) {
  const name = useWorkspaceStore((state) => state.project?.name ?? '');
  const isAutoRunOn = useSettingsStore((state) => state.autoRun);
  const isWide = useIsWideWindow();
  const isWatchOpen = useIsWatchOpen();
  const setWatchOpen = useWatchStore((state) => state.setOpen);
  const run = useRunStore((state) => state.run);
  const runIfOutdated = useRunStore((state) => state.runIfOutdated);

  function toggleWatch() {
    if (!isWide) editor.runAction('blur');
    setWatchOpen(!isWatchOpen);
  }

  function play() {
    playImpactHaptic();
    runIfOutdated();
    editor.openRoute(`/run/${editor.projectId}`);
  }

  return (
    <Header title={name} subtitle={<RunStatusIndicator />} onBack={navigateBack}>
      {!isAutoRunOn && <IconButton label="Run" icon="flash" variant="secondary" onPress={run} />}
      <IconButton
        label="Watch"
        icon={isWatchOpen ? 'eye' : 'eye-outline'}
        isSelected={isWatchOpen}
        onPress={toggleWatch}
      />
      <IconButton label="Play" icon="play" variant="primary" onPress={play} />
    </Header>
  );
}
