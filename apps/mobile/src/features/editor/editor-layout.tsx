import { useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { DocsPanel, WIDE_DOCS_WIDTH } from '@/features/docs/docs-panel';
import { useDocsStore } from '@/features/docs/docs-store';
import { useWorkspaceStore } from '@/features/projects/workspace-store';
import { EntryMenu } from '@/features/watch/entry-menu';
import { useIsWatchOpen } from '@/features/watch/use-is-watch-open';
import { WatchPanel } from '@/features/watch/watch-panel';
import { useWatchStore } from '@/features/watch/watch-store';
import { useServices } from '@/services/services';
import { createStyles, metrics, useIsWideWindow } from '@/theme';

import { CodePane } from './code-pane';
import { EditorController } from './editor-controller';
import { EditorHeader } from './editor-header';
import { EditorSheets } from './editor-sheets';
import { EditorToolbar } from './editor-toolbar';
import { FileSidebar } from './navigation/file-browser';
import { FindBar } from './navigation/find-bar';
import { useIsWatchMinimized } from './use-is-watch-minimized';
import { useKeyboardSpace } from './use-keyboard-space';

const THREE_PANE_BREAKPOINT = 1100;
const PANE_GAP = 10;
const MIN_CODE_WIDTH = 340;

/** The file sidebar and Watch take turns until the window has room for both. */
function useFileSidebar() {
  const hasSeveralFiles = useWorkspaceStore((state) => state.files.length > 1);
  const [isRequested, setIsRequested] = useState(hasSeveralFiles);
  const hasRoomForBoth = useWindowDimensions().width >= THREE_PANE_BREAKPOINT;
  const isWatchOpen = useIsWatchOpen();
  const setWatchOpen = useWatchStore((state) => state.setOpen);
  const isOpen = isRequested && (hasRoomForBoth || !isWatchOpen);

  function toggle() {
    setIsRequested(!isOpen);
    if (!isOpen && !hasRoomForBoth) setWatchOpen(false);
  }

  return useIsWideWindow() ? { isOpen, toggle } : undefined;
}

export function EditorLayout({ projectId }: { projectId: string }) {
  const services = useServices();
  const [editor] = useState(() => new EditorController(services, projectId));
  useEffect(() => editor.connect(), [editor]);

  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideWindow();
  const sidebar = useFileSidebar();
  const { hasKeyboard, isMinimal } = useKeyboardSpace();
  const findRequest = useStore(editor.store, (state) => state.findRequest);
  const isWatchOpen = useIsWatchOpen();
  const isWatchMinimized = useIsWatchMinimized(editor);
  const isDocsOpen = useDocsStore((state) => state.isOpen);
  const isDocsFull = useDocsStore((state) => state.isFull);
  const mainWidthBesideDocs =
    useWindowDimensions().width - WIDE_DOCS_WIDTH - (sidebar?.isOpen ? metrics.sidebarWidth : 0);
  const isDocsBesideCode = isDocsOpen && (isDocsFull || isWatchOpen) && mainWidthBesideDocs >= MIN_CODE_WIDTH;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      {!(isMinimal && hasKeyboard) && <EditorHeader editor={editor} />}
      <View style={styles.row}>
        <View
          style={[
            styles.row,
            isWide && styles.wideMain,
            isWide && isWatchOpen && !isDocsBesideCode && styles.mainBeforeWatch,
          ]}
        >
          {sidebar?.isOpen && <FileSidebar editor={editor} />}
          <View style={styles.fill}>
            {findRequest ? (
              <FindBar key={findRequest.initialText} editor={editor} request={findRequest} />
            ) : (
              <EditorToolbar editor={editor} sidebar={sidebar} />
            )}
            <CodePane editor={editor} />
          </View>
        </View>
        {/* Docs covers this column, and Watch with it. */}
        <View style={[styles.sideColumn, isDocsBesideCode && styles.docsColumn]}>
          {isWide && <WatchPanel />}
        </View>
        {!isWide && !isWatchMinimized && <WatchPanel />}
        <DocsPanel />
      </View>
      {/* Continues the surface above it under the home indicator. */}
      <View
        style={[
          { height: hasKeyboard ? 0 : insets.bottom },
          !isWide && (isWatchOpen || isDocsOpen ? styles.sheetSurface : styles.codeSurface),
        ]}
      />
      <EditorSheets editor={editor} />
      <EntryMenu />
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1, minWidth: 0 },
  row: { flex: 1, minWidth: 0, flexDirection: 'row' },
  wideMain: { gap: PANE_GAP, paddingHorizontal: PANE_GAP, paddingBottom: PANE_GAP },
  // Watch brings its own margin.
  mainBeforeWatch: { paddingRight: 0 },
  sideColumn: { flexDirection: 'row', justifyContent: 'flex-end' },
  docsColumn: { width: WIDE_DOCS_WIDTH },
  codeSurface: { backgroundColor: colors.editorBackground },
  sheetSurface: { backgroundColor: colors.panelBackground },
}));
