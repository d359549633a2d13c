import { FlatList, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { getBaseName, getDirectory, getFileType } from '@/features/projects/model/paths';
import { useWorkspaceStore } from '@/features/projects/workspace-store';
import { createStyles, metrics, radius } from '@/theme';

import { useActivePath } from '../active-file';
import { useHasErrors } from '../problems/use-problems';

function FileRow({ path, onPress }: { path: string; onPress: () => void }) {
  const styles = useStyles();
  const isActive = useActivePath() === path;
  const hasErrors = useHasErrors(path);
  return (
    <Touchable
      aria-label={hasErrors ? `Open ${path}, has errors` : `Open ${path}`}
      aria-selected={isActive}
      feedback="fill"
      onPress={onPress}
      style={[styles.row, getDirectory(path) !== '' && styles.nestedRow, isActive && styles.activeRow]}
    >
      <Icon
        name={getFileType(path) === 'image' ? 'image-outline' : 'document-text-outline'}
        size={17}
        color="tertiaryForeground"
      />
      <Text variant="code" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
        {getBaseName(path)}
      </Text>
      {hasErrors && <Icon name="alert-circle" size={16} color="errorForeground" />}
    </Touchable>
  );
}

const collator = new Intl.Collator();

function comparePaths(first: string, second: string): number {
  return collator.compare(getDirectory(first), getDirectory(second)) || collator.compare(first, second);
}

/** The project's files, under a heading for each directory. */
export function FileList({ onOpen }: { onOpen: (path: string) => void }) {
  const styles = useStyles();
  const unsortedPaths = useWorkspaceStore(useShallow(({ files }) => files.map(({ path }) => path)));
  const paths = [...unsortedPaths].sort(comparePaths);
  return (
    <FlatList
      data={paths}
      keyExtractor={(path) => path}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.list}
      renderItem={({ item: path, index }) => (
        <View>
          {getDirectory(path) !== getDirectory(paths[index - 1] ?? '') && (
            <View style={[styles.row, styles.directoryRow]}>
              <Icon name="folder-outline" size={17} color="tertiaryForeground" />
              <Text
                role="heading"
                variant="codeSmall"
                color="tertiaryForeground"
                numberOfLines={1}
                style={styles.name}
              >
                {getDirectory(path)}
              </Text>
            </View>
          )}
          <FileRow path={path} onPress={() => onOpen(path)} />
        </View>
      )}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { padding: 8 },
  row: {
    minHeight: metrics.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    borderRadius: radius.field,
  },
  directoryRow: { minHeight: 34 },
  nestedRow: { paddingLeft: 30 },
  activeRow: { backgroundColor: colors.selectionBackground },
  name: { flex: 1 },
}));
