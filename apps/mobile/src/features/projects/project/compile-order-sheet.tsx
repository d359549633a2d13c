import { FlatList, StyleSheet } from 'react-native';

import { IconButton } from '@/components/button';
import { Separator } from '@/components/group';
import { playSelectionHaptic } from '@/components/haptics';
import { Row } from '@/components/row';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';

import { setCompilePaths } from '../model/edit-contents';
import { useWorkspaceStore } from '../workspace-store';

export function CompileOrderSheet({ onClose }: { onClose: () => void }) {
  const compilePaths = useWorkspaceStore((state) => state.compilePaths);
  const applyEdit = useWorkspaceStore((state) => state.applyEdit);

  function movePath(path: string, newIndex: number): void {
    const paths = compilePaths.filter((other) => other !== path);
    paths.splice(newIndex, 0, path);
    playSelectionHaptic();
    applyEdit((contents, project) => setCompilePaths(project, contents, paths));
  }

  return (
    <Sheet title="Compile order" testID="compile-order-sheet" isScrollable={false} onClose={onClose}>
      <FlatList
        data={compilePaths}
        keyExtractor={(path) => path}
        renderItem={({ item: path, index }) => (
          <Row
            testID="compile-order-row"
            title={path}
            isCode
            style={styles.row}
            leading={
              <Text variant="codeSmall" color="tertiaryForeground" style={styles.number}>
                {index + 1}
              </Text>
            }
          >
            <IconButton
              label={`Move ${path} up`}
              icon="arrow-up"
              variant="secondary"
              disabled={index === 0}
              onPress={() => movePath(path, index - 1)}
            />
            <IconButton
              label={`Move ${path} down`}
              icon="arrow-down"
              variant="secondary"
              disabled={index === compilePaths.length - 1}
              onPress={() => movePath(path, index + 1)}
            />
          </Row>
        )}
        ItemSeparatorComponent={Separator}
        ListFooterComponent={
          <Text variant="label" color="tertiaryForeground" style={styles.footer}>
            The program starts in the last file.
          </Text>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, paddingLeft: 20, paddingRight: 11 },
  number: { minWidth: 28 },
  footer: { paddingHorizontal: 20, paddingTop: 8, paddingBottom: 20 },
});
