import { useEffect, useRef, useState } from 'react';
import { type LayoutRectangle, ScrollView, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { playSelectionHaptic } from '@/components/haptics';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { getBaseName } from '@/features/projects/model/paths';
import { useWorkspaceStore } from '@/features/projects/workspace-store';
import { createStyles, metrics, radius } from '@/theme';

import { useHasErrors } from './problems/use-problems';

/** How much of the previous tab stays in view when the strip scrolls to the active one. */
const SCROLL_MARGIN = 40;

interface TabProps {
  fileId: string;
  canClose: boolean;
  maxWidth: number | undefined;
  onActiveLayout: (layout: LayoutRectangle) => void;
}

function Tab({ fileId, canClose, maxWidth, onActiveLayout }: TabProps) {
  const styles = useStyles();
  const path = useWorkspaceStore(({ files }) => files.find(({ id }) => id === fileId)?.path ?? '');
  const isActive = useWorkspaceStore((state) => state.activeFileId === fileId);
  const openFile = useWorkspaceStore((state) => state.openFile);
  const closeTab = useWorkspaceStore((state) => state.closeTab);
  const hasErrors = useHasErrors(path);
  const color = isActive ? 'primaryButtonForeground' : 'secondaryForeground';
  const hasCloseButton = isActive && canClose;
  return (
    // The close button changes a tab's width, so a tab that becomes active always reports its layout.
    <View
      onLayout={({ nativeEvent }) => isActive && onActiveLayout(nativeEvent.layout)}
      style={[styles.tab, { maxWidth }]}
    >
      <View style={[styles.chip, isActive && styles.activeChip]} />
      <Touchable
        role="tab"
        aria-label={hasErrors ? `${path}, has errors` : path}
        aria-selected={isActive}
        onPress={() => {
          playSelectionHaptic();
          openFile(fileId);
        }}
        style={[styles.label, hasCloseButton && styles.labelBeforeClose]}
      >
        {hasErrors && <Icon name="alert-circle" size={14} color={isActive ? color : 'errorForeground'} />}
        <Text
          variant="codeSmall"
          color={color}
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={1.4}
          style={styles.name}
        >
          {getBaseName(path)}
        </Text>
      </Touchable>
      {hasCloseButton && (
        <Touchable aria-label={`Close ${path}`} onPress={() => closeTab(fileId)} style={styles.close}>
          <Icon name="close" size={15} color={color} />
        </Touchable>
      )}
    </View>
  );
}

export function TabStrip() {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const fileIds = useWorkspaceStore(useShallow(({ tabs }) => tabs.map(({ fileId }) => fileId)));
  const [activeTab, setActiveTab] = useState({ x: 0, width: 0 });
  const [stripWidth, setStripWidth] = useState(0);

  useEffect(() => {
    const margin = Math.min(SCROLL_MARGIN, stripWidth - activeTab.width);
    scrollRef.current?.scrollTo({ x: Math.max(0, activeTab.x - margin), animated: false });
  }, [activeTab, stripWidth]);

  return (
    <ScrollView
      ref={scrollRef}
      onLayout={({ nativeEvent }) => setStripWidth(nativeEvent.layout.width)}
      role="tablist"
      aria-label="Open files"
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.strip}
    >
      {fileIds.map((fileId) => (
        <Tab
          key={fileId}
          fileId={fileId}
          canClose={fileIds.length > 1}
          maxWidth={stripWidth > 0 ? stripWidth : undefined}
          onActiveLayout={setActiveTab}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: { gap: 6 },
  tab: { height: metrics.touchTarget, flexDirection: 'row' },
  chip: {
    position: 'absolute',
    top: 6,
    bottom: 6,
    left: 0,
    right: 0,
    borderRadius: radius.capsule,
    backgroundColor: colors.controlBackground,
  },
  activeChip: { backgroundColor: colors.primaryButtonBackground },
  label: {
    flexShrink: 1,
    minWidth: metrics.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 12,
  },
  labelBeforeClose: { paddingRight: 0, marginRight: -12 },
  name: { flexShrink: 1, maxWidth: 160 },
  close: { width: metrics.touchTarget, alignItems: 'flex-end', justifyContent: 'center', paddingRight: 10 },
}));
