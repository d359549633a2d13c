import { View } from 'react-native';

import { Button } from '@/components/button';
import { Pill } from '@/components/chip';
import { EmptyState, LoadingState } from '@/components/empty-state';
import { Text } from '@/components/text';
import { ProgramView } from '@/features/program-view/program-view';
import { useHasProgramView } from '@/features/program-view/program-view-store';
import { useWorkspaceStore } from '@/features/projects/workspace-store';
import { useConsoleStore } from '@/features/run/console/console-store';
import { ConsoleView } from '@/features/run/console/console-view';
import { RunBanner } from '@/features/run/run-banner';
import { getRunStatus } from '@/features/run/run-state';
import { useRunStore } from '@/features/run/run-store';
import { createStyles, metrics, radius } from '@/theme';

import { PlayConsole } from './play-console';

/** The room that the close button and the console capsule take. */
const CONTROL_INSETS = { top: 44, bottom: 40 };

/** The program's view with a console drawer, or the console alone for a program without a view. */
export function PlayContent({ onClose }: { onClose: () => void }) {
  const styles = useStyles();
  const hasView = useHasProgramView();
  const isStale = useRunStore((state) => state.isStale);
  const projectName = useWorkspaceStore((state) => state.project?.name);

  if (hasView) {
    return (
      <>
        <ProgramView contentInsets={CONTROL_INSETS} />
        <PlayConsole>{isStale && <Pill label="stale" tone="warning" />}</PlayConsole>
        <View style={styles.floatingBanner}>
          <RunBanner isFullScreen style={styles.banner} />
        </View>
      </>
    );
  }
  return (
    <View style={styles.column}>
      <Text role="heading" variant="screenTitle" numberOfLines={1} style={styles.title}>
        {projectName}
      </Text>
      <RunBanner isFullScreen />
      <ConsoleOrStatus onClose={onClose} />
    </View>
  );
}

function ConsoleOrStatus({ onClose }: { onClose: () => void }) {
  const styles = useStyles();
  const status = useRunStore(getRunStatus);
  const hasSession = useRunStore((state) => state.projectId !== null);
  const hasRun = useRunStore((state) => state.runState !== 'idle');
  const hasReturned = useRunStore((state) => state.exitCode !== null);
  const firstError = useRunStore((state) => state.diagnostics.find(({ severity }) => severity === 'error'));
  const run = useRunStore((state) => state.run);
  const hasOutput = useConsoleStore((state) => state.lines.length > 0 || state.inputKind !== null);

  if (!hasSession) return <LoadingState label="Opening project" />;
  // The banner above says why nothing runs.
  if (status === 'unavailable' && !hasOutput) return null;
  if (!(hasRun && hasOutput) && firstError && status === 'error') {
    const message = `${firstError.path}, line ${firstError.line}\n${firstError.message}`;
    return (
      <EmptyState icon="alert-circle-outline" title="The code has an error" message={message}>
        <Button label="Back to the code" variant="primary" onPress={onClose} />
      </EmptyState>
    );
  }
  if (!hasRun && (status === 'starting' || status === 'building'))
    return <LoadingState label={status === 'starting' ? 'Starting the compiler' : 'Building'} />;
  if (!hasOutput && status === 'running' && !hasReturned) return <LoadingState label="Running" />;

  const runButton = <Button label={hasRun ? 'Run again' : 'Run'} icon="play" size="medium" onPress={run} />;
  if (hasOutput) {
    return (
      <>
        <ConsoleView style={styles.console} />
        {hasReturned && runButton}
      </>
    );
  }
  return (
    <EmptyState
      icon="terminal-outline"
      title="Nothing to show yet"
      message="Write to the console, or show a view with App.Show, and it will appear here."
    >
      {runButton}
    </EmptyState>
  );
}

const useStyles = createStyles(({ colors }) => ({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: metrics.contentMaxWidth,
    alignSelf: 'center',
    gap: 10,
    paddingHorizontal: metrics.floatingInset,
    paddingBottom: metrics.floatingInset,
  },
  title: { marginTop: 14, marginBottom: 4, marginLeft: 4, marginRight: 52 },
  console: {
    overflow: 'hidden',
    borderRadius: radius.group,
    borderWidth: metrics.hairline,
    borderColor: colors.outlineColor,
  },
  floatingBanner: {
    position: 'absolute',
    top: 58,
    left: metrics.floatingInset,
    right: metrics.floatingInset,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  banner: { width: '100%', maxWidth: metrics.sheetWidth, boxShadow: `0 6px 24px ${colors.backdropColor}` },
}));
