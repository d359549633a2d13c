import Ionicons from '@expo/vector-icons/Ionicons';
import { use } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { IconName } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { metrics, radius, useTheme } from '@/theme';

import {
  ACCENT_COLOR,
  CONTROL_COLOR,
  getContrastingColor,
  useColorResolver,
  useSurfaceStyle,
} from '../view-colors';
import { IsDisabledContext, type RendererProps, useTapEvent } from '../view-context';

const PLAIN_VARIANT = 2;

/** The background of each `ButtonStyle`. */
const variantBackgrounds = [ACCENT_COLOR, CONTROL_COLOR, '#00000000'] as const;

function isIconName(name: string): name is IconName {
  return Object.hasOwn(Ionicons.glyphMap, name);
}

export function ButtonRenderer({ node }: RendererProps<'button'>) {
  const { colors } = useTheme();
  const resolveColor = useColorResolver();
  const surfaceStyle = useSurfaceStyle(node.style);
  const sendEvent = useTapEvent(node.id);
  const isDisabled = use(IsDisabledContext);
  const { text, icon, variant, fontSize, textColor } = node.properties;

  const backgroundColor = resolveColor(node.style.backgroundColor ?? variantBackgrounds[variant]);
  const defaultColor = variant === PLAIN_VARIANT ? resolveColor(ACCENT_COLOR) : colors.defaultForeground;
  const color = textColor ? resolveColor(textColor) : (getContrastingColor(backgroundColor) ?? defaultColor);
  const isCompact = text.length <= 2 || variant === PLAIN_VARIANT;
  return (
    <Touchable
      aria-label={node.style.accessibilityLabel ?? (text || icon)}
      disabled={isDisabled}
      style={[styles.button, !isCompact && styles.paddedButton, { backgroundColor }, surfaceStyle]}
      onPress={() => sendEvent('click')}
    >
      {icon !== '' && (
        <Ionicons
          name={isIconName(icon) ? icon : 'help-outline'}
          size={fontSize * 1.25}
          color={color}
          aria-hidden
        />
      )}
      {text !== '' && (
        <Text maxFontSizeMultiplier={2} style={[styles.text, { fontSize, color }]}>
          {text}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: metrics.touchTarget,
    minHeight: metrics.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.field,
  },
  paddedButton: { paddingHorizontal: 14 },
  text: { flexShrink: 1, fontWeight: '600', textAlign: 'center' },
});
