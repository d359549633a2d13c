import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { OverlayHost } from '@/components/overlay';
import { DeviceHost } from '@/features/devices/device-host';
import { ImportSheet } from '@/features/import-export/import-sheet';
import { useSettingsStore } from '@/features/settings/settings-store';
import { useServices } from '@/services/services';
import { MONOSPACE_FONT, ThemeProvider, useTheme } from '@/theme';
import codeFont from '@/theme/generated/code-font.ttf';

import { pruneRoutes } from './prune-routes';
import { useEngineLifecycle } from './use-engine-lifecycle';

export function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts({
    [MONOSPACE_FONT]: codeFont,
    ...Ionicons.font,
  });
  const themePreference = useSettingsStore((state) => state.theme);
  const areSettingsLoaded = useSettingsStore((state) => state.isLoaded);
  const { setSystemAppearance } = useServices();
  useEffect(() => setSystemAppearance(themePreference), [setSystemAppearance, themePreference]);
  useEngineLifecycle();
  if (!areSettingsLoaded || (!areFontsLoaded && !fontError)) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <ThemeProvider preference={themePreference}>
          <OverlayHost>
            <Navigator />
            <ImportSheet />
            <DeviceHost />
          </OverlayHost>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function Navigator() {
  const { colors, statusBarStyle } = useTheme();
  useEffect(() => void setBackgroundColorAsync(colors.windowBackground), [colors]);
  useEffect(() => hideSplashScreen(), []);
  return (
    <>
      <StatusBar style={statusBarStyle} />
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.windowBackground } }}
        screenListeners={({ navigation }) => ({
          state() {
            const state = navigation.getState();
            const routes = pruneRoutes(state.routes);
            if (routes.length < state.routes.length)
              navigation.reset({ ...state, routes, index: routes.length - 1 });
          },
        })}
      />
    </>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
