import { use } from 'react';

import { SheetPicker } from '../sheet-picker';
import { useSurfaceStyle } from '../view-colors';
import { IsDisabledContext, type RendererProps, useInputValue } from '../view-context';

export function PickerRenderer({ node }: RendererProps<'picker'>) {
  const [selectedIndex, sendIndex] = useInputValue(node, 'select', node.properties.selectedIndex);
  return (
    <SheetPicker
      label={node.style.accessibilityLabel ?? 'Choose'}
      items={node.properties.items}
      value={selectedIndex}
      isDisabled={use(IsDisabledContext)}
      style={useSurfaceStyle(node.style)}
      onChange={sendIndex}
    />
  );
}
