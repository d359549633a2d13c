import { useState } from 'react';
import { Switch } from 'react-native';

import { Group } from '@/components/group';
import { Row } from '@/components/row';
import { SegmentedControl } from '@/components/segmented-control';
import { Sheet } from '@/components/sheet';
import { Touchable } from '@/components/touchable';
import { SheetPicker } from '@/features/program-view/sheet-picker';
import { TintedSlider } from '@/features/program-view/tinted-slider';
import type {
  ActionSheetProps,
  ControlProps,
  DateTimeProps,
  MenuProps,
  NativeControls,
  SelectionProps,
} from '@/services/device-controls';
import { metrics, radius, useTheme } from '@/theme';

function BrowserSwitch({ label, value, isDisabled, onChange }: ControlProps<boolean>) {
  return <Switch aria-label={label} value={value} disabled={isDisabled} onValueChange={onChange} />;
}

function BrowserSegmentedControl({ label, items, value, isDisabled, onChange }: SelectionProps) {
  return (
    <SegmentedControl
      label={label}
      options={items.map((item, index) => ({ value: String(index), label: item }))}
      value={String(value)}
      style={isDisabled && { opacity: 0.4, pointerEvents: 'none' }}
      onChange={(index) => onChange(Number(index))}
    />
  );
}

function BrowserDateTimePicker({ mode, label, value, isDisabled, onChange }: DateTimeProps) {
  const { colors, scheme } = useTheme();
  const localTime = new Date(value.getTime() - value.getTimezoneOffset() * 60_000).toISOString();
  const [date, time] = [localTime.slice(0, 10), localTime.slice(11, 16)];
  return (
    <input
      type={mode}
      aria-label={label}
      value={mode === 'date' ? date : time}
      disabled={isDisabled}
      style={{
        padding: 8,
        border: 0,
        borderRadius: radius.code,
        font: '16px system-ui',
        colorScheme: scheme,
        color: colors.defaultForeground,
        background: colors.selectionBackground,
      }}
      onChange={({ target }) => {
        const nextValue = new Date(mode === 'date' ? `${target.value}T${time}` : `${date}T${target.value}`);
        if (!Number.isNaN(nextValue.getTime())) onChange(nextValue);
      }}
    />
  );
}

function BrowserActionSheet({ title, actions, onSelect }: ActionSheetProps) {
  return (
    <Sheet title={title} onClose={() => onSelect(null)}>
      <Group separatorInset={metrics.pageMargin}>
        {actions.map((action, index) => (
          <Row key={index} title={action} onPress={() => onSelect(index)} />
        ))}
      </Group>
    </Sheet>
  );
}

function BrowserMenu({ label, items, onSelect, children }: MenuProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={label} onPress={() => setIsOpen(true)}>
        {children}
      </Touchable>
      {isOpen && (
        <BrowserActionSheet
          title={label}
          actions={items.map(({ text }) => text)}
          onSelect={(index) => {
            setIsOpen(false);
            if (index !== null) onSelect(index);
          }}
        />
      )}
    </>
  );
}

export const browserControls: NativeControls = {
  Switch: BrowserSwitch,
  Slider: TintedSlider,
  Picker: SheetPicker,
  SegmentedControl: BrowserSegmentedControl,
  DateTimePicker: BrowserDateTimePicker,
  Menu: BrowserMenu,
  ActionSheet: BrowserActionSheet,
};
