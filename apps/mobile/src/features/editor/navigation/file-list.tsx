import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { getFileIcon } from '@/features/projects/project/file-row';
import { getTreeRows, type TreeRow } from '@/features/projects/project/file-tree';
import { useWorkspaceStore } from '@/features/projects/workspace-store';
import { createStyles, metrics, radius } from '@/theme';

import { useActivePath } from '../active-file';
import { useHasErrors } from '../problems/use-problems';

const INDENT_WIDTH = 18;

function FileRow({ row, onPress }: { row: TreeRow; onPress: () => void }) {
  const { path, name, depth, isDirectory, isExpanded } = row;
  const styles = useStyles();
  const isActive = useActivePath() === path;
  const hasErrors = useHasErrors(path);
  return (
    <Touchable
      aria-label={isDirectory ? `Folder ${path}` : `Open ${path}${hasErrors ? ', has errors' : ''}`}
      aria-selected={isActive}
      aria-expanded={isDirectory ? isExpanded : undefined}
      feedback="fill"
      onPress={onPress}
      style={[styles.row, isActive && styles.activeRow]}
    >
      <View style={{ marginLeft: depth * INDENT_WIDTH }}>
        <Icon
          name={isDirectory ? 'folder-outline' : getFileIcon(path)}
          size={17}
          color="tertiaryForeground"
        />
      </View>
      <Text variant="code" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
        {name}
      </Text>
      {hasErrors && <Icon name="alert-circle" size={16} color="errorForeground" />}
      {isDirectory && (
        <Icon name={isExpanded ? 'chevron-down' : 'chevron-forward'} size={13} color="tertiaryForeground" />
      )}
    </Touchable>
  );
}

/** The project's file tree, in the order of the Project screen. */
export function FileList({ onOpen }: { onOpen: (path: string) => void }) {
  const styles = useStyles();
  const paths = useWorkspaceStore(useShallow(({ files }) => files.map(({ path }) => path)));
  const [collapsedPaths, setCollapsedPaths] = useState<string[]>([]);

  function pressRow({ path, isDirectory, isExpanded }: TreeRow): void {
    if (!isDirectory) onOpen(path);
    else if (isExpanded) setCollapsedPaths([...collapsedPaths, path]);
    else setCollapsedPaths(collapsedPaths.filter((other) => other !== path));
  }

  return (
    <FlatList
      data={getTreeRows(paths, (directory) => !collapsedPaths.includes(directory))}
      keyExtractor={({ path }) => path}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.list}
      renderItem={({ item }) => <FileRow row={item} onPress={() => pressRow(item)} />}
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
  activeRow: { backgroundColor: colors.selectionBackground },
  name: { flex: 1 },
}));
