import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { createStyles } from '@/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** Controls fade and shrink while pressed; full-width rows fill. */
  feedback?: 'fade' | 'fill';
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ feedback = 'fade', style, ...props }: TouchableProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles[feedback], props.disabled && styles.disabled]}
      {...props}
    />
  );
}

/** Makes its whole parent a target, without containing the parent's other controls. */
export function TouchableOverlay(props: Omit<TouchableProps, 'children' | 'feedback' | 'style'>) {
  return <Touchable feedback="fill" style={useStyles().overlay} {...props} />;
}

const useStyles = createStyles(({ colors }) => ({
  fade: { opacity: 0.7, transform: [{ scale: 0.98 }] },
  fill: { backgroundColor: colors.selectionBackground },
  overlay: { ...StyleSheet.absoluteFill, opacity: 0.5 },
  disabled: { opacity: 0.4 },
}));
