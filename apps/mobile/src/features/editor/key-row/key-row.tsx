import type { Language } from '@twosharp/protocol';
import type { EditorCommand } from '@twosharp/protocol/editor-page';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/button';
import { FloatingSurface } from '@/components/floating-surface';
import { playSelectionHaptic } from '@/components/haptics';
import { createStyles, metrics } from '@/theme';

import type { EditorController } from '../editor-controller';
import { CursorPad } from './cursor-pad';
import { getKeys } from './keys';
import { SymbolKey } from './symbol-key';

/** The bar above the keyboard. It stays when the keyboard closes, for undo and redo. */
export function KeyRow({ editor, language }: { editor: EditorController; language: Language }) {
  const styles = useStyles();
  const canUndo = useStore(editor.store, (state) => state.canUndo);
  const canRedo = useStore(editor.store, (state) => state.canRedo);

  function pressKey(command: EditorCommand) {
    playSelectionHaptic();
    editor.focusCode();
    editor.send(command);
  }

  return (
    <FloatingSurface role="toolbar" aria-label="Editing keys" testID="key-row" style={styles.bar}>
      <IconButton
        label="Undo"
        icon="arrow-undo"
        disabled={!canUndo}
        onPress={() => editor.runAction('undo')}
      />
      <IconButton
        label="Redo"
        icon="arrow-redo"
        disabled={!canRedo}
        onPress={() => editor.runAction('redo')}
      />
      <View style={styles.divider} />
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="always">
        {getKeys(language).map((definition) => (
          <SymbolKey
            key={definition.primary.label}
            definition={definition}
            onPress={({ command }) => pressKey(command)}
          />
        ))}
      </ScrollView>
      <View style={styles.divider} />
      <CursorPad onMove={(action) => pressKey({ type: 'runAction', action })} />
    </FloatingSurface>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { height: 48, flexDirection: 'row', alignItems: 'center' },
  divider: { width: metrics.hairline, height: 24, backgroundColor: colors.outlineColor },
}));
