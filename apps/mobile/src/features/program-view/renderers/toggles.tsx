import Ionicons from '@expo/vector-icons/Ionicons';
import { type ReactNode, use } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/touchable';
import { useServices } from '@/services/services';
import { createStyles, radius, useTheme } from '@/theme';

import { ACCENT_COLOR, useColorResolver } from '../view-colors';
import { IsDisabledContext, type RendererProps, useInputValue } from '../view-context';
import { ControlRow, controlRowStyle, ControlText } from './control-row';

function useToggle(node: RendererProps<'switch' | 'nativeSwitch' | 'checkBox'>['node']) {
  const [isOn, onChange] = useInputValue(node, 'toggle', node.properties.isOn);
  const isDisabled = use(IsDisabledContext);
  const label = node.style.accessibilityLabel ?? node.properties.text;
  const color = useColorResolver()(ACCENT_COLOR);
  const { checkboxBorderColor } = useTheme().colors;
  return { label, isOn, isDisabled, onChange, color: isOn ? color : checkboxBorderColor };
}

type ToggleRowProps = ReturnType<typeof useToggle> & { role: 'switch' | 'checkbox'; children: ReactNode };

function ToggleRow({ role, label, isOn, isDisabled, onChange, children }: ToggleRowProps) {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      style={controlRowStyle}
      onPress={() => onChange(!isOn)}
    >
      {children}
    </Touchable>
  );
}

export function SwitchRenderer({ node }: RendererProps<'switch'>) {
  const styles = useStyles();
  const toggle = useToggle(node);
  const { isOn, color } = toggle;
  return (
    <ToggleRow role="switch" {...toggle}>
      <ControlText>{node.properties.text}</ControlText>
      <View style={[styles.track, { backgroundColor: color, alignItems: isOn ? 'flex-end' : 'flex-start' }]}>
        <View style={styles.thumb} />
      </View>
    </ToggleRow>
  );
}

export function NativeSwitchRenderer({ node }: RendererProps<'nativeSwitch'>) {
  const { Switch } = useServices().nativeControls;
  const { label, isOn, isDisabled, onChange } = useToggle(node);
  return (
    <ControlRow text={node.properties.text}>
      <Switch label={label} value={isOn} isDisabled={isDisabled} onChange={onChange} />
    </ControlRow>
  );
}

export function CheckBoxRenderer({ node }: RendererProps<'checkBox'>) {
  const toggle = useToggle(node);
  const { isOn, color } = toggle;
  return (
    <ToggleRow role="checkbox" {...toggle}>
      <Ionicons name={isOn ? 'checkmark-circle' : 'ellipse-outline'} size={28} color={color} aria-hidden />
      <ControlText>{node.properties.text}</ControlText>
    </ToggleRow>
  );
}

const useStyles = createStyles(() => ({
  track: { width: 50, padding: 3, borderRadius: radius.capsule },
  thumb: { width: 24, height: 24, borderRadius: radius.capsule, backgroundColor: 'white' },
}));
