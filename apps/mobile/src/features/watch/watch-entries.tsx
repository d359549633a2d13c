import { useIsFocused } from 'expo-router';
import { useRef, useState } from 'react';
import { type ScrollView, StyleSheet } from 'react-native';

import { Banner } from '@/components/banner';
import { PanelScrollView } from '@/components/panel-scroll-view';
import { Presence } from '@/components/presence';

import { EntryCard } from './entry-card';
import { ProgramCard } from './program-card';
import { RecordedValuesCard } from './recorded-values-card';
import { useWatchRefresh } from './use-watch-refresh';
import { WatchFooter } from './watch-footer';
import { useWatchStore } from './watch-store';
import { WatchSuggestions } from './watch-suggestions';

export function WatchEntries() {
  const entries = useWatchStore((state) => state.entries);
  const inspectedLine = useWatchStore((state) => state.inspectedLine);
  const saveError = useWatchStore((state) => state.saveError);
  const saveEntries = useWatchStore((state) => state.saveEntries);
  const revealedEntryId = useWatchStore((state) => state.revealedEntryId);
  const hasRevealedResult = useWatchStore(
    (state) => state.results[state.revealedEntryId ?? ''] !== undefined,
  );
  const update = useWatchStore((state) => state.update);
  const [visibleHeight, setVisibleHeight] = useState(0);
  const scrollRef = useRef<ScrollView>(null);
  useWatchRefresh(useIsFocused() && entries.length > 0);

  function revealEntry(offset: number): void {
    scrollRef.current?.scrollTo({ y: offset - 8 });
    // The card grows when its result arrives, which calls this again.
    if (hasRevealedResult) update({ revealedEntryId: null });
  }

  return (
    <>
      <PanelScrollView
        ref={scrollRef}
        onLayout={({ nativeEvent }) => setVisibleHeight(nativeEvent.layout.height)}
        contentContainerStyle={styles.content}
      >
        <Presence>
          {!!saveError && (
            <Banner
              tone="error"
              title="The entries aren’t saved"
              message={saveError}
              action={{ label: 'Try again', onPress: saveEntries }}
            />
          )}
        </Presence>
        {inspectedLine && <RecordedValuesCard {...inspectedLine} />}
        <ProgramCard visibleHeight={visibleHeight} hasEntries={entries.length > 0} />
        {entries.map((entry) => (
          <EntryCard
            key={entry.entryId}
            entry={entry}
            onLayout={({ nativeEvent }) =>
              entry.entryId === revealedEntryId && revealEntry(nativeEvent.layout.y)
            }
          />
        ))}
        {entries.length === 0 && <WatchSuggestions />}
      </PanelScrollView>
      <WatchFooter />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8, padding: 10, paddingTop: 4 },
});
