import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { createStyles, metrics, radius } from '@/theme';

import type { EditorController } from '../editor-controller';
import { FileList } from './file-list';

function FileBrowser({ editor }: { editor: EditorController }) {
  return (
    <>
      <FileList onOpen={editor.openPath} />
      <View style={styles.actions}>
        <Button
          label="New file"
          icon="add"
          style={styles.action}
          size="small"
          onPress={() => editor.openSheet({ type: 'newFile' })}
        />
        <Button
          label="Project"
          icon="options-outline"
          style={styles.action}
          size="small"
          onPress={editor.openProjectScreen}
        />
      </View>
    </>
  );
}

export function FilesSheet({ editor }: { editor: EditorController }) {
  return (
    <Sheet title="Files" testID="files-sheet" isScrollable={false} onClose={editor.closeSheet}>
      <FileBrowser editor={editor} />
    </Sheet>
  );
}

export function FileSidebar({ editor }: { editor: EditorController }) {
  return (
    <View testID="file-sidebar" role="navigation" aria-label="Project files" style={useStyles().sidebar}>
      <FileBrowser editor={editor} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    paddingHorizontal: metrics.floatingInset,
    paddingBottom: 8,
  },
  action: { flexGrow: 1 },
});

const useStyles = createStyles(({ colors }) => ({
  sidebar: {
    width: metrics.sidebarWidth,
    maxWidth: '38%',
    marginTop: 10,
    paddingTop: 4,
    overflow: 'hidden',
    borderRadius: radius.pane,
    borderWidth: metrics.hairline,
    borderColor: colors.outlineColor,
    backgroundColor: colors.panelBackground,
  },
}));
