import { Host, Switch } from '@expo/ui';
import { BottomSheet, BottomSheetView } from '@expo/ui/community/bottom-sheet';
import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { MenuView } from '@expo/ui/community/menu';
import { Picker } from '@expo/ui/community/picker';
import { SegmentedControl } from '@expo/ui/community/segmented-control';
import { Slider } from '@expo/ui/community/slider';
import { useEffect, useEffectEvent, useState } from 'react';
import { type AccessibilityActionEvent, ActionSheetIOS, Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { metrics, useTheme } from '@/theme';

import type {
  ActionSheetProps,
  ControlProps,
  DateTimeProps,
  MenuProps,
  NativeControls,
  SelectionProps,
} from './device-controls';

const SWITCH_ACTIONS = [{ name: 'activate' }];
const SLIDER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const SLIDER_ACTION_STEP = 0.1;

// The switch and the slider of @expo/ui take no accessibility label on Android, so a view speaks for each.

function NativeSwitch({ label, value, isDisabled, onChange }: ControlProps<boolean>) {
  return (
    <View
      accessible
      role="switch"
      aria-label={label}
      aria-checked={value}
      aria-disabled={isDisabled}
      accessibilityActions={SWITCH_ACTIONS}
      onAccessibilityAction={() => isDisabled || onChange(!value)}
    >
      <View aria-hidden>
        <Host matchContents ignoreSafeArea="all" colorScheme={useTheme().scheme}>
          <Switch value={value} disabled={isDisabled} onValueChange={onChange} />
        </Host>
      </View>
    </View>
  );
}

function NativeSlider({ label, value, isDisabled, onChange }: ControlProps<number>) {
  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? SLIDER_ACTION_STEP : -SLIDER_ACTION_STEP;
    if (!isDisabled) onChange(Math.min(1, Math.max(0, value + step)));
  }
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={`${Math.round(value * 100)}%`}
      aria-disabled={isDisabled}
      accessibilityActions={SLIDER_ACTIONS}
      onAccessibilityAction={handleAction}
    >
      <View aria-hidden>
        <Slider value={value} disabled={isDisabled} onValueChange={onChange} />
      </View>
    </View>
  );
}

function NativePicker({ items, value, isDisabled, onChange }: SelectionProps) {
  // The iOS picker tags items with strings, so a numeric value would never match.
  return (
    <Picker
      selectedValue={String(value)}
      enabled={!isDisabled}
      onValueChange={(index) => onChange(Number(index))}
    >
      {/* A wheel always selects a row, so it would show the first item, and never report choosing it. */}
      {value < 0 && Platform.OS === 'ios' && <Picker.Item label="Choose" value={String(value)} />}
      {items.map((item, index) => (
        <Picker.Item key={index} label={item} value={String(index)} />
      ))}
    </Picker>
  );
}

function NativeSegmentedControl({ items, value, isDisabled, onChange }: SelectionProps) {
  return (
    <SegmentedControl
      values={items}
      selectedIndex={value}
      enabled={!isDisabled}
      appearance={useTheme().scheme}
      onChange={(event) => onChange(event.nativeEvent.selectedSegmentIndex)}
    />
  );
}

function IosDateTimePicker({ mode, value, isDisabled, onChange }: DateTimeProps) {
  return (
    <DateTimePicker
      mode={mode}
      display="compact"
      value={value}
      disabled={isDisabled}
      themeVariant={useTheme().scheme}
      style={styles.iosDateTimePicker}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** Android's picker is a dialog that opens when it is mounted. */
function AndroidDateTimePicker({ mode, label, value, isDisabled, onChange }: DateTimeProps) {
  const [isOpen, setIsOpen] = useState(false);
  const text =
    mode === 'date'
      ? value.toLocaleDateString(undefined, { year: 'numeric', month: 'short', day: 'numeric' })
      : value.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
  return (
    <View>
      <Button
        label={text}
        aria-label={`${label}: ${text}`}
        size="small"
        disabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          value={value}
          onDismiss={() => setIsOpen(false)}
          onValueChange={(_event, date) => {
            setIsOpen(false);
            onChange(date);
          }}
        />
      )}
    </View>
  );
}

function NativeMenu({ items, onSelect, children }: MenuProps) {
  const actions = items.map(({ text, isDestructive }, index) => ({
    id: String(index),
    title: text,
    attributes: { destructive: isDestructive },
  }));
  return (
    <MenuView
      actions={actions}
      colorScheme={useTheme().scheme}
      onPressAction={({ nativeEvent }) => onSelect(Number(nativeEvent.event))}
    >
      {children}
    </MenuView>
  );
}

function IosActionSheet({ title, actions, onSelect }: ActionSheetProps) {
  const { scheme } = useTheme();
  const showSheet = useEffectEvent((onAnswer: () => void) =>
    ActionSheetIOS.showActionSheetWithOptions(
      {
        title,
        options: [...actions, 'Cancel'],
        cancelButtonIndex: actions.length,
        userInterfaceStyle: scheme,
      },
      (index) => {
        onAnswer();
        onSelect(index < actions.length ? index : null);
      },
    ),
  );
  useEffect(() => {
    let isOpen = true;
    showSheet(() => (isOpen = false));
    return () => {
      if (isOpen) ActionSheetIOS.dismissActionSheet();
    };
  }, []);
  return null;
}

function AndroidActionSheet({ title, actions, onSelect }: ActionSheetProps) {
  const { colors } = useTheme();
  return (
    <BottomSheet
      enablePanDownToClose
      backgroundStyle={{ backgroundColor: colors.panelBackground }}
      onClose={() => onSelect(null)}
    >
      <BottomSheetView>
        <Text role="heading" variant="headline" style={styles.sheetTitle}>
          {title}
        </Text>
        {actions.map((action, index) => (
          <Row key={index} title={action} onPress={() => onSelect(index)} />
        ))}
      </BottomSheetView>
    </BottomSheet>
  );
}

export const nativeControls: NativeControls = {
  Switch: NativeSwitch,
  Slider: NativeSlider,
  Picker: NativePicker,
  SegmentedControl: NativeSegmentedControl,
  DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  Menu: NativeMenu,
  ActionSheet: Platform.OS === 'ios' ? IosActionSheet : AndroidActionSheet,
};

const styles = StyleSheet.create({
  // The SwiftUI host takes only its height from its content.
  iosDateTimePicker: { width: 160 },
  sheetTitle: { padding: metrics.pageMargin },
});
