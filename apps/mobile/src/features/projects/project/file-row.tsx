import { View } from 'react-native';

import { IconButton } from '@/components/button';
import { Pill } from '@/components/chip';
import { Separator } from '@/components/group';
import { Icon, type IconName } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { createStyles, metrics, radius } from '@/theme';

import { getFileType } from '../model/paths';
import type { TreeRow } from './file-tree';

const INDENT = 18;
const MAX_INDENT_DEPTH = 5;

export function getFileIcon(path: string): IconName {
  const fileType = getFileType(path);
  if (fileType === 'image') return 'image-outline';
  return fileType === 'source' || fileType === 'script' ? 'code-slash-outline' : 'document-text-outline';
}

interface FileRowProps {
  row: TreeRow;
  tag?: string;
  isFirst: boolean;
  onPress: (row: TreeRow) => void;
  onShowMenu: (row: TreeRow) => void;
}

/** A row of the file card. The list is virtualized, so each row draws its own part of the card. */
export function FileRow({ row, tag, isFirst, onPress, onShowMenu }: FileRowProps) {
  const styles = useStyles();
  const paddingLeft = metrics.pageMargin + INDENT * Math.min(row.depth, MAX_INDENT_DEPTH);
  const directoryIcon = row.isExpanded ? 'folder-open' : 'folder';
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment]}>
      <Touchable
        testID="file-row"
        feedback="fill"
        aria-label={tag ? `${row.path}, ${tag}` : row.path}
        aria-expanded={row.isDirectory ? row.isExpanded : undefined}
        onPress={() => onPress(row)}
        onLongPress={() => onShowMenu(row)}
        style={[styles.button, { paddingLeft }]}
      >
        <Icon
          name={row.isDirectory ? directoryIcon : getFileIcon(row.path)}
          size={18}
          color="tertiaryForeground"
        />
        <Text variant="code" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
          {row.name}
        </Text>
        {row.isDirectory && (
          <Icon
            name={row.isExpanded ? 'chevron-down' : 'chevron-forward'}
            size={13}
            color="tertiaryForeground"
          />
        )}
        {tag && <Pill label={tag} />}
      </Touchable>
      <IconButton
        label={`Actions for ${row.path}`}
        icon="ellipsis-horizontal"
        onPress={() => onShowMenu(row)}
        style={styles.menuButton}
      />
      <Separator inset={paddingLeft + 28} />
    </View>
  );
}

interface FileCardFooterProps {
  actions: { label: string; icon: IconName; onPress: () => void }[];
  isFirst: boolean;
}

export function FileCardFooter({ actions, isFirst }: FileCardFooterProps) {
  const styles = useStyles();
  return (
    <View style={[styles.segment, styles.lastSegment, isFirst && styles.firstSegment]}>
      {actions.map(({ label, icon, onPress }, index) => (
        <View key={label}>
          {index > 0 && <Separator inset={metrics.pageMargin + 28} />}
          <Touchable feedback="fill" aria-label={label} onPress={onPress} style={styles.button}>
            <Icon name={icon} size={18} color="linkForeground" />
            <Text color="linkForeground">{label}</Text>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  segment: {
    justifyContent: 'center',
    borderLeftWidth: metrics.hairline,
    borderRightWidth: metrics.hairline,
    borderColor: colors.outlineColor,
    backgroundColor: colors.groupBackground,
    overflow: 'hidden',
  },
  firstSegment: {
    borderTopWidth: metrics.hairline,
    borderTopLeftRadius: radius.group,
    borderTopRightRadius: radius.group,
  },
  lastSegment: {
    borderBottomWidth: metrics.hairline,
    borderBottomLeftRadius: radius.group,
    borderBottomRightRadius: radius.group,
  },
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: metrics.pageMargin,
    paddingRight: 52,
  },
  name: { flexShrink: 1 },
  menuButton: { position: 'absolute', right: 4 },
}));
