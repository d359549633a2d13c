import { useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Banner } from '@/components/banner';
import { useWorkspaceStore } from '@/features/projects/workspace-store';
import { ConsoleDrawer } from '@/features/run/console/console-drawer';
import { RunBanner } from '@/features/run/run-banner';
import { useServices } from '@/services/services';
import { createStyles, metrics, radius, useIsWideWindow } from '@/theme';

import { selectActiveFile } from './active-file';
import { CodeArea } from './code-area';
import { EditorController } from './editor-controller';
import { EditorHeader } from './editor-header';
import { EditorSheets } from './editor-sheets';
import { EditorToolbar } from './editor-toolbar';
import { KeyRow } from './key-row/key-row';
import { FileSidebar } from './navigation/file-browser';
import { FindBar } from './navigation/find-bar';

/** While typing, the console collapses below the first height, and the header makes way too below the second. */
const COMPACT_HEIGHT = 620;
const MINIMAL_HEIGHT = 340;
const PANE_GAP = 10;

export function EditorLayout({ projectId }: { projectId: string }) {
  const services = useServices();
  const [editor] = useState(() => new EditorController(services, projectId));
  useEffect(() => editor.connect(), [editor]);

  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideWindow();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const availableHeight = useWindowDimensions().height - keyboardHeight;
  const hasFocus = useStore(editor.store, (state) => state.hasFocus);
  const findRequest = useStore(editor.store, (state) => state.findRequest);
  const notice = useStore(editor.store, (state) => state.notice);
  const language = useWorkspaceStore((state) => state.project?.language);
  const hasTextFile = useWorkspaceStore(
    (state) => (selectActiveFile(state)?.encoding ?? 'base64') !== 'base64',
  );
  const hasSeveralFiles = useWorkspaceStore((state) => state.files.length > 1);
  const [isSidebarOpen, setIsSidebarOpen] = useState(hasSeveralFiles);

  const hasKeyboard = keyboardHeight > 0;
  const isEditing = hasFocus || findRequest !== null;
  const isMinimal = hasKeyboard && availableHeight < MINIMAL_HEIGHT;
  const sidebar = { isOpen: isSidebarOpen, toggle: () => setIsSidebarOpen(!isSidebarOpen) };
  const bottomInset = hasKeyboard ? 4 : Math.max(insets.bottom, 8);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      {!isMinimal && <EditorHeader editor={editor} />}
      <View style={[styles.panes, isWide && [styles.widePanes, { paddingBottom: bottomInset }]]}>
        {isWide && isSidebarOpen && <FileSidebar editor={editor} />}
        <View style={styles.fill}>
          {findRequest ? (
            <FindBar key={findRequest.initialText} editor={editor} request={findRequest} />
          ) : (
            <EditorToolbar
              editor={editor}
              isTypingCode={hasKeyboard && hasFocus}
              sidebar={isWide ? sidebar : undefined}
            />
          )}
          <View style={[styles.codePane, isWide ? styles.wideCodePane : { paddingBottom: bottomInset }]}>
            <CodeArea editor={editor} />
            {notice && (
              <Banner
                {...notice}
                testID="editor-notice"
                onDismiss={() => editor.showNotice(null)}
                style={styles.banner}
              />
            )}
            <RunBanner style={styles.banner} />
            {!(isMinimal && isEditing) && (
              <ConsoleDrawer isCompact={isEditing && availableHeight < COMPACT_HEIGHT} />
            )}
            {language && hasTextFile && (hasFocus || !hasKeyboard) && (
              <View style={styles.keyRow}>
                <KeyRow editor={editor} language={language} />
              </View>
            )}
          </View>
        </View>
      </View>
      <EditorSheets editor={editor} />
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1, minWidth: 0 },
  panes: { flex: 1, flexDirection: 'row', gap: PANE_GAP },
  widePanes: { paddingHorizontal: PANE_GAP },
  codePane: {
    flex: 1,
    borderTopWidth: metrics.hairline,
    borderColor: colors.outlineColor,
    backgroundColor: colors.editorBackground,
  },
  wideCodePane: {
    paddingBottom: PANE_GAP,
    overflow: 'hidden',
    borderWidth: metrics.hairline,
    borderRadius: radius.card,
    borderBottomLeftRadius: radius.pane,
    borderBottomRightRadius: radius.pane,
  },
  banner: { marginHorizontal: metrics.floatingInset, marginVertical: 4 },
  keyRow: { paddingHorizontal: metrics.floatingInset, paddingTop: 2 },
}));
