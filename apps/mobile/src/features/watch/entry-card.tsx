import { StyleSheet, View, type ViewProps } from 'react-native';

import { IconButton } from '@/components/button';
import { Card } from '@/components/card';
import { Separator } from '@/components/group';
import { HighlightedCode } from '@/components/highlighted-code';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';

import { flattenTree } from './tree/changed-paths';
import { NodeRow } from './tree/node-row';
import { ValuePreview } from './tree/value-preview';
import { useWatchStore, type WatchEntry } from './watch-store';

export function EntryCard({ entry, onLayout }: { entry: WatchEntry; onLayout: ViewProps['onLayout'] }) {
  const { entryId, expression, name } = entry;
  const result = useWatchStore((state) => state.results[entryId]);
  const putEntry = useWatchStore((state) => state.putEntry);
  const setExpanded = useWatchStore((state) => state.setExpanded);
  const update = useWatchStore((state) => state.update);
  const root = result?.node;

  return (
    <Card testID="watch-entry" onLayout={onLayout}>
      <View style={styles.header}>
        <HighlightedCode
          code={name ? `${name} = ${expression}` : expression}
          numberOfLines={3}
          style={styles.expression}
        />
        {!!root?.typeName && entry.kind === 'expression' && (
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
          onPress={() => update({ menuEntryId: entryId })}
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
            <Text variant="label" color="errorForeground" style={styles.errorText}>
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
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: 14 },
  expression: { flex: 1, minWidth: 0, marginVertical: 8 },
  typeName: { maxWidth: '35%', marginLeft: 8 },
  body: { paddingVertical: 3 },
  message: { paddingHorizontal: 14, paddingVertical: 7 },
  error: { flexDirection: 'row', gap: 6 },
  errorText: { flex: 1 },
});
