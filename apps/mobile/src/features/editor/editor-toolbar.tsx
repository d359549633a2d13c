import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/button';

import { runCommand } from './editor-commands';
import type { EditorController } from './editor-controller';
import { ProblemsButton } from './problems/problems-sheet';
import { TabStrip } from './tab-strip';
import { useKeyboardSpace } from './use-keyboard-space';

interface EditorToolbarProps {
  editor: EditorController;

  /** Present while the window is wide enough for the file sidebar. */
  sidebar?: { isOpen: boolean; toggle: () => void };
}

export function EditorToolbar({ editor, sidebar }: EditorToolbarProps) {
  const { hasKeyboard } = useKeyboardSpace();
  const hasFocus = useStore(editor.store, (state) => state.hasFocus);
  return (
    <View style={styles.toolbar}>
      <IconButton
        label="Files"
        icon="folder-outline"
        isSelected={sidebar?.isOpen}
        onPress={sidebar?.toggle ?? (() => runCommand(editor, 'showFiles'))}
      />
      <TabStrip />
      <ProblemsButton editor={editor} />
      {hasKeyboard && hasFocus ? (
        <IconButton
          label="Hide keyboard"
          icon="chevron-down-circle-outline"
          onPress={() => editor.runAction('blur')}
        />
      ) : (
        <IconButton label="Find and replace" icon="search" onPress={() => runCommand(editor, 'find')} />
      )}
      <IconButton
        label="More"
        icon="ellipsis-horizontal"
        onPress={() => editor.openSheet({ type: 'menu' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', paddingLeft: 2, paddingRight: 8 },
});
