import { use } from 'react';

import { useServices } from '@/services/services';

import { SheetPicker } from '../sheet-picker';
import { useSurfaceStyle } from '../view-colors';
import { IsDisabledContext, type RendererProps, useInputValue } from '../view-context';

function useSelectionProps(node: RendererProps<'picker' | 'nativePicker' | 'segmentedControl'>['node']) {
  const [value, onChange] = useInputValue(node, 'select', node.properties.selectedIndex);
  const label = node.style.accessibilityLabel ?? 'Choose';
  return { label, items: node.properties.items, value, isDisabled: use(IsDisabledContext), onChange };
}

export function PickerRenderer({ node }: RendererProps<'picker'>) {
  return <SheetPicker {...useSelectionProps(node)} style={useSurfaceStyle(node.style)} />;
}

export function NativeSelectionRenderer({ node }: RendererProps<'nativePicker' | 'segmentedControl'>) {
  const { Picker, SegmentedControl } = useServices().nativeControls;
  const Control = node.type === 'nativePicker' ? Picker : SegmentedControl;
  return <Control {...useSelectionProps(node)} />;
}
