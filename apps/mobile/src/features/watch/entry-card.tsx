import { useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { ActionSheet, type SheetAction } from '@/components/action-sheet';
import { IconButton } from '@/components/button';
import { Card } from '@/components/card';
import { Separator } from '@/components/group';
import { HighlightedCode } from '@/components/highlighted-code';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useServices } from '@/services/services';

import { flattenTree } from './tree/changed-paths';
import { NodeRow } from './tree/node-row';
import { ValuePreview } from './tree/value-preview';
import { useWatchStore, type WatchEntry } from './watch-store';

export function EntryCard({ entry, onLayout }: { entry: WatchEntry; onLayout: ViewProps['onLayout'] }) {
  const { entryId, expression, name } = entry;
  const { copyText } = useServices();
  const result = useWatchStore((state) => state.results[entryId]);
  const putEntry = useWatchStore((state) => state.putEntry);
  const removeEntry = useWatchStore((state) => state.removeEntry);
  const setExpanded = useWatchStore((state) => state.setExpanded);
  const update = useWatchStore((state) => state.update);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const root = result?.node;

  const actions: SheetAction[] = [
    { label: 'Evaluate again', icon: 'refresh', onPress: () => putEntry(entry) },
    { label: 'Edit', icon: 'pencil', onPress: () => update({ draft: { expression, entryId } }) },
    {
      label: 'Copy value',
      icon: 'copy-outline',
      disabled: !root,
      onPress: () => void copyText(root?.text ?? ''),
    },
    { label: 'Remove', icon: 'trash-outline', isDestructive: true, onPress: () => removeEntry(entryId) },
  ];

  return (
    <Card testID="watch-entry" onLayout={onLayout}>
      <View style={styles.header}>
        <HighlightedCode
          code={name ? `${name} = ${expression}` : expression}
          numberOfLines={3}
          style={styles.expression}
        />
        {!!root?.typeName && entry.kind !== 'instance' && (
          <Text variant="codeSmall" color="tertiaryForeground" numberOfLines={1} style={styles.typeName}>
            {root.typeName}
          </Text>
        )}
        {entry.kind === 'methodCall' && (
          <IconButton
            label={`Call ${expression} again`}
            icon="refresh"
            iconSize={18}
            onPress={() => putEntry(entry)}
          />
        )}
        <IconButton
          label={`Actions for ${name ?? expression}`}
          icon="ellipsis-horizontal"
          iconSize={18}
          onPress={() => setIsMenuOpen(true)}
        />
      </View>
      <Separator />
      <View style={styles.body}>
        {!result && (
          <Text variant="label" color="tertiaryForeground" style={styles.message}>
            Waiting for the program
          </Text>
        )}
        {!!result?.error && (
          <View role="alert" style={[styles.message, styles.error]}>
            <Icon name="alert-circle" size={17} color="errorForeground" />
            <Text variant="label" color="errorForeground" style={styles.expression}>
              {result.error}
            </Text>
          </View>
        )}
        {root &&
          flattenTree(root).map(({ node, depth }) => (
            <NodeRow
              key={node.path}
              node={node}
              depth={depth}
              isChanged={result.changedPaths.has(node.path)}
              onExpandedChange={(isExpanded) => setExpanded(entryId, node.path, isExpanded)}
            />
          ))}
      </View>
      {root?.preview && <ValuePreview preview={root.preview} />}
      {isMenuOpen && (
        <ActionSheet title={name ?? expression} actions={actions} onClose={() => setIsMenuOpen(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: 14 },
  expression: { flex: 1 },
  typeName: { maxWidth: '35%', marginLeft: 8 },
  body: { paddingVertical: 3 },
  message: { paddingHorizontal: 14, paddingVertical: 7 },
  error: { flexDirection: 'row', gap: 6 },
});
