import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/banner';
import { Presence } from '@/components/presence';
import { useHasProgramView } from '@/features/program-view/program-view-store';
import { StorageBanners } from '@/features/projects/storage-banners';
import { useWorkspaceStore } from '@/features/projects/workspace-store';
import { ConsoleCapsule, ConsoleDrawer } from '@/features/run/console/console-drawer';
import { useConsoleStore } from '@/features/run/console/console-store';
import { RunBanner } from '@/features/run/run-banner';
import { useWatchSheetInset } from '@/features/watch/use-watch-sheet-inset';
import { useWatchStore } from '@/features/watch/watch-store';
import { useHasWatchStripContent, WatchStrip } from '@/features/watch/watch-strip';
import { createStyles, metrics, radius, useIsWideWindow } from '@/theme';

import { selectActiveFile } from './active-file';
import { CodeArea } from './code-area';
import type { EditorController } from './editor-controller';
import { KeyRow } from './key-row/key-row';
import { useIsWatchMinimized } from './use-is-watch-minimized';
import { useKeyboardSpace } from './use-keyboard-space';

/** The code, with the banners, the console and the key row beneath it, where they never move a line. */
export function CodePane({ editor }: { editor: EditorController }) {
  const styles = useStyles();
  const isWide = useIsWideWindow();
  const isWatchMinimized = useIsWatchMinimized(editor);
  const watchSheetInset = useWatchSheetInset();
  const hasWatchStripContent = useHasWatchStripContent();
  const { availableHeight, hasKeyboard, isCompact, isLow, isMinimal } = useKeyboardSpace();
  const hasFocus = useStore(editor.store, (state) => state.hasFocus);
  const isEditing = useStore(editor.store, (state) => state.hasFocus || state.findRequest !== null);
  const notice = useStore(editor.store, (state) => state.notice);
  const language = useWorkspaceStore((state) => state.project?.language);
  const hasTextFile = useWorkspaceStore(
    (state) => (selectActiveFile(state)?.encoding ?? 'base64') !== 'base64',
  );

  const hasWatchSheet = watchSheetInset > 0 && !isWatchMinimized;
  const hasWatchStrip = isWatchMinimized && hasWatchStripContent && !isMinimal;
  const hasConsole = !hasWatchSheet && !hasWatchStrip && !(isLow && isEditing);
  // Without a keyboard the row stays for undo and redo. Above one that another field opened, it would mislead.
  const hasKeyRow = hasTextFile && (hasFocus || !(hasKeyboard || hasWatchSheet));

  return (
    <View
      style={[styles.pane, isWide && styles.widePane, hasWatchSheet && { paddingBottom: watchSheetInset }]}
    >
      <CodeArea editor={editor} />
      {/* The banners scroll when they would push the key row under the keyboard. */}
      <ScrollView keyboardShouldPersistTaps="always" alwaysBounceVertical={false} style={styles.banners}>
        <Presence>
          {notice && (
            <Banner
              {...notice}
              testID="editor-notice"
              onDismiss={() => editor.showNotice(null)}
              style={styles.banner}
            />
          )}
        </Presence>
        <StorageBanners style={styles.banner} />
        <RunBanner style={styles.banner} />
      </ScrollView>
      {hasWatchStrip && (
        <WatchStrip availableHeight={availableHeight} onPress={() => editor.runAction('blur')} />
      )}
      {hasWatchSheet && <HiddenConsoleCapsule />}
      {hasConsole && <ConsoleDrawer isCompact={isEditing && isCompact} />}
      {hasKeyRow && language && (
        <View style={styles.keyRow}>
          <KeyRow editor={editor} language={language} />
        </View>
      )}
    </View>
  );
}

/** Leads from the Watch sheet to the console, when that has output or a prompt that the sheet does not show. */
function HiddenConsoleCapsule() {
  const hasView = useHasProgramView();
  const isNeeded = useConsoleStore(
    (state) => state.inputKind !== null || (hasView && state.lines.length > 0),
  );
  const setDrawerOpen = useConsoleStore((state) => state.setDrawerOpen);
  const setWatchOpen = useWatchStore((state) => state.setOpen);

  function showConsole(): void {
    setWatchOpen(false);
    setDrawerOpen(true);
  }

  return isNeeded && <ConsoleCapsule onPress={showConsole} />;
}

const useStyles = createStyles(({ colors }) => ({
  pane: {
    flex: 1,
    borderTopWidth: metrics.hairline,
    borderColor: colors.outlineColor,
    backgroundColor: colors.editorBackground,
  },
  widePane: {
    paddingBottom: 6,
    overflow: 'hidden',
    borderWidth: metrics.hairline,
    borderRadius: radius.card,
    borderBottomLeftRadius: radius.pane,
    borderBottomRightRadius: radius.pane,
  },
  banners: { flexGrow: 0 },
  banner: { marginHorizontal: metrics.floatingInset, marginVertical: 4 },
  keyRow: { paddingHorizontal: metrics.floatingInset, paddingTop: 2, paddingBottom: 6 },
}));
