import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { useWorkspaceStore } from '@/features/projects/workspace-store';
import { metrics } from '@/theme';

import type { EditorController } from '../editor-controller';
import { LocationList } from './location-list';
import { MAX_SEARCH_RESULT_COUNT, searchFiles } from './text-search';

function describeCount(count: number): string {
  if (count === MAX_SEARCH_RESULT_COUNT) return `First ${count} matches`;
  return count === 1 ? '1 match' : `${count} matches`;
}

export function SearchSheet({ editor, initialQuery }: { editor: EditorController; initialQuery: string }) {
  const files = useWorkspaceStore((state) => state.files);
  const [query, setQuery] = useState(initialQuery);
  const searchedQuery = useDeferredValue(query);
  const textFiles = files.filter(({ encoding }) => encoding !== 'base64');
  const ranges = searchFiles(textFiles, searchedQuery);
  return (
    <Sheet
      title="Search project"
      testID="search-sheet"
      isFullHeight
      isScrollable={false}
      onClose={editor.closeSheet}
    >
      <View style={styles.form}>
        <TextField
          label="Search text"
          placeholder="Search all files"
          icon="search"
          isLabelHidden
          isCode
          autoFocus
          returnKeyType="search"
          defaultValue={initialQuery}
          onChangeText={setQuery}
          trailing={
            <Text aria-live="polite" variant="caption" color="tertiaryForeground" style={styles.count}>
              {ranges.length > 0 && describeCount(ranges.length)}
            </Text>
          }
        />
      </View>
      {ranges.length > 0 ? (
        <LocationList ranges={ranges} onSelect={editor.revealRange} />
      ) : (
        <EmptyState
          icon="search"
          title={searchedQuery === '' ? 'Search every file' : 'No matches'}
          message="Lower-case text matches any case. A capital letter makes the search exact."
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { paddingHorizontal: metrics.pageMargin, paddingTop: 8 },
  count: { paddingRight: 12 },
});
