import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/button';
import { Card } from '@/components/card';
import { Pill } from '@/components/chip';
import { Text } from '@/components/text';
import { ProgramView } from '@/features/program-view/program-view';
import { useHasProgramView } from '@/features/program-view/program-view-store';
import { getLineText } from '@/features/run/console/console-lines';
import { useConsoleStore } from '@/features/run/console/console-store';
import type { RunSession } from '@/features/run/run-state';
import { useRunStore } from '@/features/run/run-store';

const OUTPUT_LINE_COUNT = 3;
const MIN_VIEW_HEIGHT = 180;
const HEADER_AND_MARGINS_HEIGHT = 60;

const STATE_LABELS: Record<RunSession['runState'], string> = {
  idle: 'Not run yet',
  running: 'Running',
  paused: 'Paused',
  crashed: 'Crashed',
  stopped: 'Stopped',
};

/** The view takes the room above the footer, and leaves some for entries when there are any. */
function getViewHeight(visibleHeight: number, hasEntries: boolean): number {
  return Math.max(MIN_VIEW_HEIGHT, (visibleHeight - HEADER_AND_MARGINS_HEIGHT) * (hasEntries ? 0.6 : 1));
}

interface ProgramCardProps {
  /** The height of the list that holds the card. */
  visibleHeight: number;
  hasEntries: boolean;
}

/** The running program: its live view, or else its last output. */
export function ProgramCard({ visibleHeight, hasEntries }: ProgramCardProps) {
  const runState = useRunStore((state) => state.runState);
  const isStale = useRunStore((state) => state.isStale);
  const hasView = useHasProgramView();
  const rerun = useRunStore((state) => state.rerun);
  return (
    <Card testID="program-card">
      <View style={styles.header}>
        <Text role="heading" variant="labelStrong">
          Program
        </Text>
        <Text variant="label" color="tertiaryForeground" numberOfLines={1} style={styles.state}>
          {STATE_LABELS[runState]}
        </Text>
        {isStale && <Pill label="stale" tone="warning" />}
        <IconButton label="Restart the program" icon="refresh" iconSize={18} onPress={() => rerun()} />
      </View>
      {hasView ? (
        <View style={{ height: getViewHeight(visibleHeight, hasEntries) }}>
          <ProgramView />
        </View>
      ) : (
        <LastOutput />
      )}
    </Card>
  );
}

function LastOutput() {
  const output = useConsoleStore((state) =>
    state.lines.slice(-OUTPUT_LINE_COUNT).map(getLineText).join('\n'),
  );
  return output === '' ? null : (
    <Text
      variant="codeSmall"
      color="secondaryForeground"
      numberOfLines={OUTPUT_LINE_COUNT}
      style={styles.output}
    >
      {output}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: 14 },
  state: { flex: 1, marginHorizontal: 8 },
  output: { marginHorizontal: 14, marginBottom: 12 },
});
