import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/button';
import { EmptyState, LoadingState } from '@/components/empty-state';
import { FilePreview } from '@/features/projects/file-preview';
import { useWorkspaceStore } from '@/features/projects/workspace-store';
import { createStyles } from '@/theme';

import { selectActiveFile } from './active-file';
import type { EditorController } from './editor-controller';
import { CodeView } from './page/code-view';

/** Shows the active file. The page stays mounted under an image or an empty state, to keep its undo history. */
export function CodeArea({ editor }: { editor: EditorController }) {
  const styles = useStyles();
  const isPageReady = useStore(editor.store, (state) => state.isPageReady);
  const hasFile = useWorkspaceStore((state) => state.activeFileId !== null);
  const image = useWorkspaceStore((state) => {
    const file = selectActiveFile(state);
    return file?.encoding === 'base64' ? file : null;
  });
  const isCovered = !hasFile || image !== null || !isPageReady;

  useEffect(() => {
    if (isCovered) editor.runAction('blur');
  }, [editor, isCovered]);

  return (
    <View style={styles.area}>
      {/* Fabric would flatten this view whenever it is not hidden, and so detach the web view. */}
      <View aria-hidden={isCovered} collapsable={false} style={styles.page}>
        <CodeView editor={editor} />
      </View>
      {isCovered && (
        <View style={styles.cover}>
          {image ? (
            <View style={styles.image}>
              <FilePreview file={image} />
            </View>
          ) : hasFile ? (
            <LoadingState label="Opening the editor" />
          ) : (
            <EmptyState icon="document-text-outline" title="No open files" message="Choose a file to edit.">
              <Button
                label="Open a file"
                variant="primary"
                onPress={() => editor.openSheet({ type: 'files' })}
              />
            </EmptyState>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  area: { flex: 1, minHeight: 64, overflow: 'hidden' },
  page: { flex: 1 },
  cover: { ...StyleSheet.absoluteFill, backgroundColor: colors.editorBackground },
  image: { flex: 1, justifyContent: 'center', padding: 24 },
}));
