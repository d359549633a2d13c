import { useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { IconButton } from '@/components/button';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { LANGUAGE_NAMES, LanguageTile } from '@/components/tile';
import { Touchable } from '@/components/touchable';
import { createStyles, metrics } from '@/theme';

import { formatAge } from '../format';
import { getBaseName } from '../model/paths';
import type { ProjectRecord } from '../model/project';
import { showProject } from '../navigation';
import type { HomeDialog } from './home-state';

interface ProjectRowProps {
  project: ProjectRecord;
  now: number;
  isSelected: boolean;
  isSidebar?: boolean;
  onShowDialog: (dialog: HomeDialog) => void;
}

export function ProjectRow({ project, now, isSelected, isSidebar, onShowDialog }: ProjectRowProps) {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const age = formatAge(project.updatedAt, now);
  const showMenu = () => onShowDialog({ type: 'menu', project });

  function renderDeleteButton() {
    return (
      <Touchable
        aria-label={`Delete ${project.name}`}
        aria-hidden={!isSwiped}
        focusable={isSwiped}
        style={styles.deleteButton}
        onPress={() => {
          swipeableRef.current?.close();
          onShowDialog({ type: 'delete', project });
        }}
      >
        <Icon name="trash" color="errorForeground" />
        <Text variant="micro" color="errorForeground">
          Delete
        </Text>
      </Touchable>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <View style={[styles.row, isSidebar && styles.sidebarRow, isSelected && styles.selectedRow]}>
        <Touchable
          testID="project-row"
          feedback="fill"
          aria-label={`${project.name}, ${LANGUAGE_NAMES[project.language]} ${project.kind}, edited ${age}`}
          aria-selected={isSelected}
          // The release of a swipe also counts as a press.
          onPress={() => isSwiped || showProject(project)}
          onLongPress={() => isSwiped || showMenu()}
          style={styles.button}
        >
          <LanguageTile language={project.language} />
          <View style={styles.texts}>
            <Text variant="bodyStrong" numberOfLines={1}>
              {project.name}
            </Text>
            <View style={styles.details}>
              <Text variant="codeSmall" color="tertiaryForeground" numberOfLines={1} style={styles.path}>
                {getBaseName(project.entryPath) || project.projectFileName}
              </Text>
              <Text variant="caption" color="tertiaryForeground" numberOfLines={1}>
                {age}
              </Text>
            </View>
          </View>
        </Touchable>
        <IconButton
          label={`Actions for ${project.name}`}
          icon="ellipsis-horizontal"
          onPress={showMenu}
          style={styles.menuButton}
        />
      </View>
    </Swipeable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { justifyContent: 'center', backgroundColor: colors.windowBackground },
  sidebarRow: { backgroundColor: colors.panelBackground },
  selectedRow: { backgroundColor: colors.selectionBackground },
  button: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: metrics.pageMargin,
    paddingRight: 54,
    paddingVertical: 8,
  },
  texts: { flex: 1, gap: 1 },
  details: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  path: { flex: 1 },
  menuButton: { position: 'absolute', right: 8 },
  deleteButton: {
    width: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    backgroundColor: colors.errorBackground,
  },
}));
