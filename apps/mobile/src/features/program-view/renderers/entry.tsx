import { MAX_VIEW_TEXT_LENGTH } from '@twosharp/protocol/drawing';
import { use } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { CODE_INPUT_PROPS } from '@/components/text-field';
import { metrics, radius, useTheme } from '@/theme';

import {
  ACCENT_COLOR,
  CONTROL_COLOR,
  getContrastingColor,
  useColorResolver,
  useSurfaceStyle,
} from '../view-colors';
import { IsDisabledContext, type RendererProps, useInputValue, useTapEvent } from '../view-context';

/** The input properties of each `Twosharp.UI.Keyboard`. */
const keyboards: TextInputProps[] = [
  {},
  CODE_INPUT_PROPS,
  { inputMode: 'decimal' },
  { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
];

export function EntryRenderer({ node }: RendererProps<'entry'>) {
  const { colors, scheme } = useTheme();
  const resolveColor = useColorResolver();
  const surfaceStyle = useSurfaceStyle(node.style);
  const sendEvent = useTapEvent(node.id);
  const isDisabled = use(IsDisabledContext);
  const { placeholder, keyboard, isPassword } = node.properties;
  const [text, sendText] = useInputValue(node, 'text', node.properties.text);

  const backgroundColor = resolveColor(node.style.backgroundColor ?? CONTROL_COLOR);
  const color = getContrastingColor(backgroundColor) ?? colors.defaultForeground;
  return (
    <TextInput
      aria-label={node.style.accessibilityLabel ?? placeholder}
      value={text}
      placeholder={placeholder}
      placeholderTextColor={colors.tertiaryForeground}
      selectionColor={resolveColor(ACCENT_COLOR)}
      keyboardAppearance={scheme}
      secureTextEntry={isPassword}
      readOnly={isDisabled}
      maxLength={MAX_VIEW_TEXT_LENGTH}
      maxFontSizeMultiplier={2}
      returnKeyType="done"
      style={[styles.input, { backgroundColor, color }, isDisabled && styles.disabled, surfaceStyle]}
      onChangeText={sendText}
      onSubmitEditing={() => sendEvent('submit')}
      // Android's plain keyboard would reveal a password.
      {...(isPassword ? { autoCapitalize: 'none' } : keyboards[keyboard])}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flexGrow: 1,
    minHeight: metrics.touchTarget,
    paddingHorizontal: 14,
    fontSize: 17,
    borderRadius: radius.field,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  disabled: { opacity: 0.4 },
});
