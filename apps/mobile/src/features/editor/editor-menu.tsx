import { getPathLanguage } from '@twosharp/protocol';
import type { Shortcut } from '@twosharp/protocol/editor-page';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Group } from '@/components/group';
import { Icon, type IconName } from '@/components/icon';
import { Row, SwitchRow } from '@/components/row';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useDocsStore } from '@/features/docs/docs-store';
import { useWorkspaceStore } from '@/features/projects/workspace-store';
import { useRunStore } from '@/features/run/run-store';
import { useSettingsStore } from '@/features/settings/settings-store';
import { createStyles, metrics, radius } from '@/theme';

import { selectActiveFile } from './active-file';
import { runCommand } from './editor-commands';
import type { EditorController } from './editor-controller';

const TILES: { label: string; icon: IconName; command: Shortcut; needs?: 'text' | 'source' }[] = [
  { label: 'Go to definition', icon: 'locate-outline', command: 'goToDefinition', needs: 'source' },
  { label: 'Find references', icon: 'git-network-outline', command: 'findReferences', needs: 'source' },
  { label: 'Rename symbol', icon: 'text-outline', command: 'renameSymbol', needs: 'source' },
  { label: 'Find and replace', icon: 'search', command: 'find', needs: 'text' },
  { label: 'Search project', icon: 'documents-outline', command: 'searchProject' },
  { label: 'Go to line', icon: 'return-down-forward', command: 'goToLine', needs: 'text' },
];

export function EditorMenu({ editor }: { editor: EditorController }) {
  const styles = useStyles();
  const file = useWorkspaceStore(selectActiveFile);
  const wrapLines = useSettingsStore((state) => state.wrapLines);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const openDocs = useDocsStore((state) => state.openSearch);
  const isRunning = useRunStore((state) => state.runState === 'running');
  const stop = useRunStore((state) => state.stop);
  const has = { text: !!file && file.encoding !== 'base64', source: !!file && !!getPathLanguage(file.path) };

  const closeThen = (action: () => void) => () => {
    editor.closeSheet();
    action();
  };

  return (
    <Sheet
      title="More"
      testID="editor-menu"
      onClose={editor.closeSheet}
      footer={
        <View style={styles.runButtons}>
          <Button
            label="Run again"
            icon="refresh"
            size="medium"
            style={styles.runButton}
            onPress={closeThen(() => runCommand(editor, 'run'))}
          />
          <Button
            label="Stop"
            aria-label="Stop program"
            icon="stop"
            size="medium"
            style={styles.runButton}
            disabled={!isRunning}
            onPress={closeThen(stop)}
          />
        </View>
      }
    >
      <View style={styles.tiles}>
        {TILES.map(({ label, icon, command, needs }) => (
          <Touchable
            key={command}
            aria-label={label}
            disabled={needs && !has[needs]}
            onPress={closeThen(() => runCommand(editor, command))}
            style={styles.tile}
          >
            <Icon name={icon} size={21} />
            <Text variant="caption" color="secondaryForeground" style={styles.tileLabel}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
      <Group>
        <Row
          title="Problems"
          icon="alert-circle-outline"
          hasChevron
          onPress={() => runCommand(editor, 'showProblems')}
        />
        {file && has.source && (
          <Row
            title="Values"
            icon="eye-outline"
            hasChevron
            onPress={() => editor.openSheet({ type: 'values', path: file.path })}
          />
        )}
        <Row title="Docs and guide" icon="book-outline" hasChevron onPress={closeThen(openDocs)} />
        {file && has.text && (
          <Row
            title="File history"
            icon="time-outline"
            hasChevron
            onPress={() => editor.openSheet({ type: 'history', fileId: file.id })}
          />
        )}
        <Row title="Project settings" icon="options-outline" hasChevron onPress={editor.openProjectScreen} />
        <SwitchRow
          title="Wrap lines"
          icon="return-down-back"
          isOn={wrapLines}
          onChange={(isOn) => void updateSettings({ wrapLines: isOn })}
        />
      </Group>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 4,
    paddingVertical: 12,
    borderRadius: radius.card,
    borderWidth: metrics.hairline,
    borderColor: colors.outlineColor,
    backgroundColor: colors.groupBackground,
  },
  runButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  runButton: { flexGrow: 1 },
  tileLabel: { textAlign: 'center' },
}));
