import { StyleSheet, View } from 'react-native';

import { type ColorName, metrics, radius, useTheme } from '@/theme';

import { Icon, type IconName } from './icon';
import { ProgressRing } from './progress-ring';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

const variantColors = {
  primary: { foreground: 'primaryButtonForeground', background: 'primaryButtonBackground' },
  secondary: { foreground: 'defaultForeground', background: 'controlBackground' },
  destructive: { foreground: 'errorForeground', background: 'errorBackground' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

const heights = { large: 50, medium: 46, small: 34 };

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof variantColors;
  size?: keyof typeof heights;
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'secondary',
  size = 'large',
  isBusy,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const { foreground, background } = variantColors[variant];
  const isSmall = size === 'small';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.target, style]}
      {...props}
    >
      <View
        style={[
          styles.capsule,
          {
            minHeight: heights[size],
            paddingHorizontal: isSmall ? 14 : 20,
            backgroundColor: colors[background],
          },
        ]}
      >
        {isBusy ? (
          <ProgressRing size={18} color={foreground} />
        ) : (
          icon && <Icon name={icon} size={isSmall ? 16 : 20} color={foreground} />
        )}
        <Text variant={isSmall ? 'detailStrong' : 'bodyStrong'} color={foreground} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon: IconName;
  /** `plain` draws the glyph alone. */
  variant?: keyof typeof variantColors | 'plain';
  /** The circle's diameter. The target is never under 44. */
  size?: number;
  iconSize?: number;
  /** Makes the button a toggle. */
  isSelected?: boolean;
}

export function IconButton({
  label,
  icon,
  variant = 'plain',
  size = 34,
  iconSize = size > 50 ? 26 : variant === 'plain' || size >= 44 ? 21 : 17,
  isSelected,
  style,
  ...props
}: IconButtonProps) {
  const { colors } = useTheme();
  const { foreground, background } = variantColors[variant === 'plain' ? 'secondary' : variant];
  const isFilled = variant !== 'plain' || isSelected;
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      style={[styles.target, styles.centered, style]}
      {...props}
    >
      <View
        style={[
          styles.centered,
          { width: size, height: size, borderRadius: radius.capsule },
          isFilled && { backgroundColor: colors[background] },
        ]}
      >
        <Icon name={icon} size={iconSize} color={foreground} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: metrics.touchTarget, minWidth: metrics.touchTarget, justifyContent: 'center' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: 6,
    borderRadius: radius.capsule,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
