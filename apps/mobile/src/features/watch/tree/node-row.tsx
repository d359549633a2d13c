import type { WatchNode } from '@twosharp/protocol';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { ProgressRing } from '@/components/progress-ring';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { type ColorName, createStyles, metrics } from '@/theme';

import { ColorSwatch } from './value-preview';

const INDENT = 18;

/** Deeper rows are not indented further, so that they stay readable. */
const MAX_INDENTED_DEPTH = 6;

const TEXT_COLORS: Record<WatchNode['kind'], ColorName> = {
  value: 'syntaxLocal',
  deferred: 'tertiaryForeground',
  range: 'tertiaryForeground',
  pending: 'tertiaryForeground',
  error: 'errorForeground',
};

function getDisplayText({ kind, text }: WatchNode): string {
  if (kind === 'deferred') return 'Tap to evaluate';
  return kind === 'pending' ? 'Waiting…' : text;
}

interface NodeRowProps {
  node: WatchNode;
  depth: number;
  isChanged: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
}

export function NodeRow({ node, depth, isChanged, onExpandedChange }: NodeRowProps) {
  const styles = useStyles();
  const isExpanded = node.children !== undefined;
  const text = getDisplayText(node);
  const label = `${node.isPrivate ? 'private ' : ''}${[node.name, text].filter(Boolean).join(' = ')}${isChanged ? ', changed' : ''}`;
  const indent = { paddingLeft: 9 + Math.min(depth, MAX_INDENTED_DEPTH) * INDENT };
  // A lone value lines up with its expression.
  const hasDisclosure = depth > 0 || node.isExpandable || node.kind === 'pending';
  const content = (
    <>
      <View style={hasDisclosure && styles.disclosure}>
        {node.kind === 'pending' && <ProgressRing />}
        {node.isExpandable && (
          <Icon name={isExpanded ? 'chevron-down' : 'chevron-forward'} size={14} color="tertiaryForeground" />
        )}
      </View>
      {node.preview?.kind === 'color' && <ColorSwatch color={node.preview.color} />}
      <Text variant="code" numberOfLines={node.children?.length ? 1 : 4} style={styles.text}>
        <Text variant="code" color={node.kind === 'range' ? 'secondaryForeground' : 'syntaxProperty'}>
          {node.name}
        </Text>
        <Text variant="code" color="tertiaryForeground">
          {node.name && text ? ' = ' : ''}
        </Text>
        <Text variant="code" color={isChanged ? 'warningForeground' : TEXT_COLORS[node.kind]}>
          {text}
        </Text>
      </Text>
      {isChanged && <Icon name="ellipse" size={7} color="warningForeground" />}
      {node.isPrivate && <Icon name="lock-closed" size={11} color="tertiaryForeground" />}
    </>
  );
  return node.isExpandable ? (
    <Touchable
      feedback="fill"
      aria-label={label}
      aria-expanded={isExpanded}
      style={[styles.row, styles.expandableRow, indent]}
      onPress={() => onExpandedChange(!isExpanded)}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={[styles.row, indent]}>
      {content}
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: {
    minHeight: 31,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingRight: 14,
    paddingVertical: 3,
  },
  expandableRow: { minHeight: metrics.touchTarget },
  disclosure: { width: 14 },
  text: { flex: 1 },
}));
