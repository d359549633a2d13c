import { BlurView } from 'expo-blur';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { createStyles, metrics, radius, useTheme } from '@/theme';

const HAS_BLUR = Platform.OS === 'ios';

/** A capsule that floats over content: blurred on iOS, and a solid outlined card elsewhere. */
export function FloatingSurface({ style, children, ...props }: ViewProps) {
  const { scheme } = useTheme();
  return (
    <View style={[useStyles().surface, style]} {...props}>
      {HAS_BLUR && <BlurView tint={scheme} intensity={80} style={StyleSheet.absoluteFill} />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  surface: {
    borderRadius: radius.capsule,
    borderWidth: metrics.hairline,
    borderColor: colors.outlineColor,
    backgroundColor: HAS_BLUR ? 'transparent' : colors.groupBackground,
    overflow: 'hidden',
  },
}));
