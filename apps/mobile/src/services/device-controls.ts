import type { ComponentType, ReactNode } from 'react';

export interface ControlProps<Value> {
  /** For screen readers. */
  label: string;
  value: Value;
  isDisabled: boolean;
  onChange: (value: Value) => void;
}

/** `value` is an index into `items`, or -1 for none. */
export interface SelectionProps extends ControlProps<number> {
  items: string[];
}

export interface DateTimeProps extends ControlProps<Date> {
  mode: 'date' | 'time';
}

export interface MenuProps {
  label: string;
  items: { text: string; isDestructive: boolean }[];
  onSelect: (index: number) => void;
  /** What opens the menu. */
  children: ReactNode;
}

export interface ActionSheetProps {
  title: string;
  actions: string[];
  /** Receives null when the user cancels. */
  onSelect: (index: number | null) => void;
}

/** The platform's own controls, which draw `Twosharp.NativeUI`. */
export interface NativeControls {
  Switch: ComponentType<ControlProps<boolean>>;
  /** Runs from 0 to 1. */
  Slider: ComponentType<ControlProps<number>>;
  Picker: ComponentType<SelectionProps>;
  SegmentedControl: ComponentType<SelectionProps>;
  DateTimePicker: ComponentType<DateTimeProps>;
  Menu: ComponentType<MenuProps>;
  /** Open while it is mounted. */
  ActionSheet: ComponentType<ActionSheetProps>;
}
