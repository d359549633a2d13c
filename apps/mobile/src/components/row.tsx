import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { metrics, useTheme } from '@/theme';

import { addBreakHints } from './break-hints';
import { playSelectionHaptic } from './haptics';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { IconTile } from './tile';
import { Touchable, TouchableOverlay, type TouchableProps } from './touchable';

interface RowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces the tile of `icon`. */
  leading?: ReactNode;
  /** Trailing text, such as the current choice. */
  value?: string;
  hasChevron?: boolean;
  isDestructive?: boolean;
  /** Draws the title as code. */
  isCode?: boolean;
  /** A trailing control. */
  children?: ReactNode;
}

/** A row of a `Group`. With `onPress`, the whole row is one button. */
export function Row({
  title,
  subtitle,
  icon,
  leading,
  value,
  hasChevron,
  isDestructive,
  isCode,
  children,
  style,
  ...props
}: RowProps) {
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} color={isDestructive ? 'errorForeground' : undefined} />)}
      <View style={styles.titles}>
        <Text
          variant={isCode ? 'code' : 'body'}
          color={isDestructive ? 'errorForeground' : 'defaultForeground'}
        >
          {isCode ? addBreakHints(title) : title}
        </Text>
        {subtitle && (
          <Text variant="label" color="tertiaryForeground">
            {subtitle}
          </Text>
        )}
      </View>
      {value && <Text color="tertiaryForeground">{value}</Text>}
      {children}
      {hasChevron && <Icon name="chevron-forward" size={16} color="tertiaryForeground" />}
    </>
  );
  return props.onPress ? (
    <Touchable feedback="fill" style={[styles.row, style]} {...props}>
      {content}
    </Touchable>
  ) : (
    <View testID={props.testID} style={[styles.row, style]}>
      {content}
    </View>
  );
}

// The second property is react-native-web's.
const THUMB_COLORS = { thumbColor: 'white', activeThumbColor: 'white' };

type ToggleRowProps = Pick<
  RowProps,
  'title' | 'subtitle' | 'icon' | 'leading' | 'isCode' | 'disabled' | 'testID'
>;

export function SwitchRow({
  isOn,
  onChange,
  disabled,
  ...props
}: ToggleRowProps & { isOn: boolean; onChange: (isOn: boolean) => void }) {
  const { colors } = useTheme();
  return (
    <Row {...props}>
      {/* A switch alone is smaller than a touch target. */}
      <TouchableOverlay
        aria-hidden
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!isOn)}
      />
      <Switch
        aria-label={props.title}
        value={isOn}
        onValueChange={onChange}
        disabled={!!disabled}
        trackColor={{ false: colors.checkboxBorderColor, true: colors.successForeground }}
        {...THUMB_COLORS}
      />
    </Row>
  );
}

export function RadioRow({
  isSelected,
  onSelect,
  ...props
}: ToggleRowProps & { isSelected: boolean; onSelect: () => void }) {
  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      onPress={() => {
        playSelectionHaptic();
        onSelect();
      }}
      {...props}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'defaultForeground' : 'checkboxBorderColor'}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 14,
    paddingRight: metrics.pageMargin,
  },
  titles: { flex: 1, paddingVertical: 8 },
});
