import { router } from 'expo-router';
import { View } from 'react-native';

import { BottomFade } from '@/components/bottom-fade';
import { IconButton } from '@/components/button';
import { FloatingSurface } from '@/components/floating-surface';
import { playSelectionHaptic } from '@/components/haptics';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { createStyles, metrics, radius } from '@/theme';

import { TAB_BAR_HEIGHT, useTabBarOffset } from './home-layout-metrics';
import { useHomeState } from './home-state';

const TABS = [
  { path: '/', label: 'Projects', icon: 'folder' },
  { path: '/examples', label: 'Examples', icon: 'shapes' },
  { path: '/settings', label: 'Settings', icon: 'settings' },
] as const;

/** How far content shows behind the capsule before it has faded out. */
const FADE_OVERLAP = 16;

interface TabBarProps {
  path: string;
  /** Fits the sidebar. */
  isCompact?: boolean;
}

export function TabBar({ path, isCompact }: TabBarProps) {
  const styles = useStyles();
  const bottom = useTabBarOffset();
  const { showDialog } = useHomeState();
  const selectedTab = TABS.find((tab) => tab.path === path) ?? TABS[0];

  function selectTab(tabPath: string): void {
    if (tabPath === path) return;
    playSelectionHaptic();
    if (tabPath === '/') router.dismissTo('/');
    else if (path === '/') router.push(tabPath);
    else router.replace(tabPath);
  }

  return (
    <>
      <BottomFade
        solidHeight={bottom + TAB_BAR_HEIGHT - FADE_OVERLAP}
        color={isCompact ? 'panelBackground' : 'windowBackground'}
      />
      <View style={[styles.bar, { bottom }, isCompact && styles.compactBar]}>
        <FloatingSurface role="tablist" style={[styles.capsule, isCompact && styles.compactCapsule]}>
          {TABS.map((tab) => {
            const isSelected = tab === selectedTab;
            const color = isSelected ? 'defaultForeground' : 'tertiaryForeground';
            return (
              <Touchable
                key={tab.path}
                role="tab"
                aria-label={tab.label}
                aria-selected={isSelected}
                onPress={() => selectTab(tab.path)}
                style={[styles.tab, isSelected && styles.selectedTab]}
              >
                <Icon
                  name={isSelected ? tab.icon : `${tab.icon}-outline`}
                  size={isCompact ? 19 : 22}
                  color={color}
                />
                <Text
                  variant="micro"
                  color={color}
                  numberOfLines={1}
                  maxFontSizeMultiplier={isCompact ? 1 : 1.2}
                >
                  {tab.label}
                </Text>
              </Touchable>
            );
          })}
        </FloatingSurface>
        <IconButton
          label="New project"
          testID="new-project"
          icon="add"
          variant="primary"
          size={isCompact ? 52 : TAB_BAR_HEIGHT}
          onPress={() => showDialog({ type: 'new' })}
        />
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    left: metrics.floatingInset,
    right: metrics.floatingInset,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    pointerEvents: 'box-none',
  },
  compactBar: { left: 'auto', right: 8, width: metrics.sidebarWidth - 16, gap: 6 },
  capsule: { flex: 1, height: TAB_BAR_HEIGHT, flexDirection: 'row', padding: 4 },
  compactCapsule: { height: 54, padding: 3 },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1, borderRadius: radius.capsule },
  selectedTab: { backgroundColor: colors.selectionBackground },
}));
