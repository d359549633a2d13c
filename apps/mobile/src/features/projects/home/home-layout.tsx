import { Stack, usePathname } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, metrics, useIsWideWindow, useTheme } from '@/theme';

import { HomeDialogs } from './home-dialogs';
import { HomeStateContext, useCreateHomeState } from './home-state';
import { ProjectList } from './project-list';
import { TabBar } from './tab-bar';

const TAB_OPTIONS = { animation: 'none', gestureEnabled: false } as const;

/** The path of the screen in this layout, which stays the same while the Editor covers it. */
function useHomePath(): string {
  const pathname = usePathname();
  const [homePath, setHomePath] = useState('/');
  if (pathname !== homePath && /^\/($|examples|settings|project\/)/.test(pathname)) setHomePath(pathname);
  return homePath;
}

/** A narrow window shows one screen above the tab capsule. A wide one keeps the project list as a sidebar. */
export function HomeLayout() {
  const styles = useStyles();
  const isWide = useIsWideWindow();
  const insets = useSafeAreaInsets();
  const homePath = useHomePath();
  const homeState = useCreateHomeState();
  const selectedProjectId = /^\/project\/(.+)/.exec(homePath)?.[1];
  const contentStyle = { backgroundColor: useTheme().colors.windowBackground };
  return (
    <HomeStateContext value={homeState}>
      <View style={styles.layout}>
        {isWide && (
          <View
            testID="sidebar"
            style={[
              styles.sidebar,
              { width: metrics.sidebarWidth + insets.left, paddingTop: insets.top, paddingLeft: insets.left },
            ]}
          >
            <ProjectList isSidebar selectedProjectId={selectedProjectId} />
            <TabBar path={homePath} isCompact />
          </View>
        )}
        <View style={styles.mainPane}>
          <View style={styles.content}>
            <Stack
              screenOptions={{ headerShown: false, contentStyle, animation: isWide ? 'none' : 'default' }}
            >
              <Stack.Screen name="index" options={TAB_OPTIONS} />
              <Stack.Screen name="examples" options={TAB_OPTIONS} />
              <Stack.Screen name="settings" options={TAB_OPTIONS} />
            </Stack>
            {!isWide && selectedProjectId === undefined && <TabBar path={homePath} />}
          </View>
        </View>
      </View>
      <HomeDialogs />
    </HomeStateContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  layout: { flex: 1, flexDirection: 'row', backgroundColor: colors.windowBackground },
  sidebar: {
    borderRightWidth: metrics.hairline,
    borderRightColor: colors.outlineColor,
    backgroundColor: colors.panelBackground,
  },
  mainPane: { flex: 1, alignItems: 'center' },
  content: { flex: 1, width: '100%', maxWidth: metrics.contentMaxWidth },
}));
