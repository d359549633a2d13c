import { type ReactNode, type Ref, useState } from 'react';
import { Platform, type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';

import { createStyles, radius, typography, useTheme } from '@/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

/** iOS ties curly quotes to spell checking, and Android keyboards keep predicting unless the field is a visible password. */
export const CODE_INPUT_PROPS: TextInputProps = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
  keyboardType: Platform.select({ ios: 'ascii-capable', android: 'visible-password' }),
};

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Leaves the label to screen readers, for a field whose placeholder explains it. */
  isLabelHidden?: boolean;
  error?: string | null;
  icon?: IconName;
  /** Monospace, without autocorrection or curly quotes. */
  isCode?: boolean;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  icon,
  isCode,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  return (
    <View style={[styles.container, style]}>
      {!isLabelHidden && (
        <Text variant="labelStrong" color="tertiaryForeground" style={styles.caption}>
          {label}
        </Text>
      )}
      <View style={[styles.field, isFocused && styles.focusedField, !!error && styles.invalidField]}>
        {icon && <Icon name={icon} size={18} color="tertiaryForeground" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.tertiaryForeground}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          style={[styles.input, isCode && styles.codeInput]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...(isCode && CODE_INPUT_PROPS)}
          {...props}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {!!error && (
        <Text role="alert" variant="label" color="errorForeground" style={styles.caption}>
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { gap: 8 },
  caption: { paddingHorizontal: 14 },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.controlBackground,
  },
  focusedField: { borderColor: colors.checkboxBorderColor },
  invalidField: { borderColor: colors.errorForeground },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    padding: 0,
    fontSize: typography.body.fontSize,
    color: colors.defaultForeground,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  codeInput: {
    fontFamily: typography.code.fontFamily,
    fontSize: 14,
  },
  trailing: { flexDirection: 'row', marginRight: -13 },
}));
