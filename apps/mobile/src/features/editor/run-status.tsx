import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/icon';
import { ProgressRing } from '@/components/progress-ring';
import { Text } from '@/components/text';
import { TransitionView } from '@/components/transition-view';
import { getRunStatus, type RunStatus } from '@/features/run/run-state';
import { useRunStore } from '@/features/run/run-store';
import type { ColorName } from '@/theme';

/** A status without an icon shows the ring. */
const APPEARANCES: Record<RunStatus, { label: string; icon?: IconName; color?: ColorName }> = {
  starting: { label: 'Starting' },
  building: { label: 'Building' },
  running: { label: 'Running', icon: 'play', color: 'secondaryForeground' },
  error: { label: 'Error', icon: 'alert-circle', color: 'errorForeground' },
  paused: { label: 'Paused', icon: 'pause-circle', color: 'warningForeground' },
  stopped: { label: 'Stopped', icon: 'stop' },
  idle: { label: 'Not running', icon: 'stop' },
  unavailable: { label: 'Can’t run', icon: 'close-circle', color: 'errorForeground' },
};

/** Each edit passes through Building and Stopped. Only a status that lasts is worth interrupting the typing for. */
const ANNOUNCEMENT_DELAY_MS = 700;

export function RunStatusIndicator() {
  const status = useRunStore((state) => (state.projectId === null ? 'starting' : getRunStatus(state)));
  const { label, icon, color = 'tertiaryForeground' } = APPEARANCES[status];
  const isStale = useRunStore((state) => state.isStale);

  useEffect(() => {
    const timer = setTimeout(() => AccessibilityInfo.announceForAccessibility(label), ANNOUNCEMENT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [label]);

  return (
    <View accessible aria-label={`Program state: ${label}${isStale ? ', results are stale' : ''}`}>
      <TransitionView key={status} effect="swap" style={styles.row}>
        {icon ? <Icon name={icon} size={12} color={color} /> : <ProgressRing size={12} />}
        <Text testID="run-state" variant="caption" color={color} maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
      </TransitionView>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: 4 } });
