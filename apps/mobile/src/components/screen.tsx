import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type Edge, SafeAreaView } from 'react-native-safe-area-context';

import { createStyles, metrics } from '@/theme';

import { IconButton } from './button';
import { Text } from './text';

const DEFAULT_EDGES: Edge[] = ['top', 'left', 'right'];

interface ScreenProps {
  testID: string;
  /** The bottom inset is left to scrolling content by default. */
  edges?: Edge[];
  children: ReactNode;
}

export function Screen({ testID, edges = DEFAULT_EDGES, children }: ScreenProps) {
  return (
    <SafeAreaView testID={testID} edges={edges} style={useStyles().screen}>
      {children}
    </SafeAreaView>
  );
}

/** Returns to the previous route, or to Home after a deep link. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface HeaderProps {
  title: string;
  subtitle?: ReactNode;
  /** Shows a back button, and the smaller title of a pushed screen. */
  onBack?: () => void;
  leading?: ReactNode;
  /** The trailing buttons. */
  children?: ReactNode;
}

export function Header({ title, subtitle, onBack, leading, children }: HeaderProps) {
  const styles = useStyles();
  return (
    <View style={[styles.header, onBack && styles.pushedHeader]}>
      {onBack && <IconButton label="Back" icon="chevron-back" onPress={onBack} />}
      {leading && <View style={styles.leading}>{leading}</View>}
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={onBack ? 'headline' : 'screenTitle'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="caption" color="tertiaryForeground" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.windowBackground },
  header: {
    minHeight: metrics.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: metrics.pageMargin,
    paddingRight: 8,
  },
  pushedHeader: { paddingLeft: 2 },
  leading: { marginRight: 8 },
  titles: { flex: 1, marginRight: 4 },
}));
