import { View } from 'react-native';

import { Pill } from '@/components/chip';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { TouchableOverlay } from '@/components/touchable';
import { ProgramView } from '@/features/program-view/program-view';
import { useHasProgramView } from '@/features/program-view/program-view-store';
import { useRunStore } from '@/features/run/run-store';
import { createStyles, metrics, radius } from '@/theme';

import { useWatchRefresh } from './use-watch-refresh';
import { useWatchStore, type WatchEntry } from './watch-store';

const VIEW_SCALE = 0.45;
const VIEW_HEIGHT_RATIO = 0.27;
const MAX_ENTRY_COUNT = 2;

interface WatchStripProps {
  /** The height that the keyboard leaves. */
  availableHeight: number;
  onPress: () => void;
}

export function useHasWatchStripContent(): boolean {
  const hasEntries = useWatchStore((state) => state.entries.length > 0);
  return useHasProgramView() || hasEntries;
}

/** Replaces the Watch sheet while the keyboard leaves no room for it: the program's view and the first values. */
export function WatchStrip({ availableHeight, onPress }: WatchStripProps) {
  const styles = useStyles();
  const hasView = useHasProgramView();
  const entries = useWatchStore((state) => state.entries);
  const isStale = useRunStore((state) => state.isStale);
  useWatchRefresh(entries.length > 0);
  return (
    <View
      testID="watch-strip"
      style={[styles.strip, hasView && { height: Math.round(availableHeight * VIEW_HEIGHT_RATIO) }]}
    >
      {hasView && (
        <View aria-hidden style={styles.viewFrame}>
          <View style={styles.scaledView}>
            <ProgramView />
          </View>
        </View>
      )}
      {entries.length > 0 && (
        <View style={styles.entries}>
          {entries.slice(0, MAX_ENTRY_COUNT).map((entry) => (
            <EntrySummary key={entry.entryId} entry={entry} lineCount={hasView ? 2 : 1} />
          ))}
        </View>
      )}
      <View style={[styles.marks, hasView && styles.floatingMarks]}>
        {isStale && <Pill label="stale" tone="warning" />}
        <Icon name="chevron-up" size={15} color="tertiaryForeground" />
      </View>
      <TouchableOverlay aria-label="Show Watch" onPress={onPress} />
    </View>
  );
}

function EntrySummary({
  entry: { entryId, name, expression },
  lineCount,
}: {
  entry: WatchEntry;
  lineCount: number;
}) {
  const result = useWatchStore((state) => state.results[entryId]);
  return (
    <Text
      variant="codeSmall"
      color="tertiaryForeground"
      numberOfLines={lineCount}
      maxFontSizeMultiplier={1.2}
    >
      {`${name ?? expression} = `}
      <Text variant="codeSmall" color={result?.error ? 'errorForeground' : 'defaultForeground'}>
        {result?.error ?? result?.node?.text ?? '…'}
      </Text>
    </Text>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    marginHorizontal: metrics.floatingInset,
    marginVertical: 4,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: metrics.hairline,
    borderColor: colors.outlineColor,
    backgroundColor: colors.groupBackground,
  },
  viewFrame: { flex: 1, overflow: 'hidden', pointerEvents: 'none' },
  scaledView: {
    position: 'absolute',
    width: `${100 / VIEW_SCALE}%`,
    height: `${100 / VIEW_SCALE}%`,
    transform: [{ scale: VIEW_SCALE }],
    transformOrigin: 'top left',
  },
  entries: { flex: 1, minHeight: metrics.touchTarget, justifyContent: 'center', paddingHorizontal: 12 },
  marks: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingRight: 12 },
  floatingMarks: { position: 'absolute', top: 6, right: 0 },
}));
