import { useState } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Group } from '@/components/group';
import { Icon } from '@/components/icon';
import { RadioRow } from '@/components/row';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { SelectionProps } from '@/services/device-controls';
import { metrics, radius } from '@/theme';

import { CONTROL_COLOR, useColorResolver } from './view-colors';

/** A field that opens its choices in a sheet. */
export function SheetPicker({
  label,
  items,
  value,
  isDisabled,
  onChange,
  style,
}: SelectionProps & { style?: StyleProp<ViewStyle> }) {
  const resolveColor = useColorResolver();
  const [isOpen, setIsOpen] = useState(false);
  const selectedItem = items[value] ?? '';
  return (
    <>
      <Touchable
        aria-label={`${label}: ${selectedItem}`}
        disabled={isDisabled}
        style={[styles.field, { backgroundColor: resolveColor(CONTROL_COLOR) }, style]}
        onPress={() => setIsOpen(true)}
      >
        <Text numberOfLines={1} style={styles.text}>
          {selectedItem}
        </Text>
        <Icon name="chevron-expand" size={16} color="tertiaryForeground" />
      </Touchable>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <Group separatorInset={metrics.pageMargin}>
            {items.map((item, index) => (
              <RadioRow
                key={index}
                title={item}
                isSelected={index === value}
                onSelect={() => {
                  setIsOpen(false);
                  onChange(index);
                }}
              />
            ))}
          </Group>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    flexGrow: 1,
    minHeight: metrics.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderRadius: radius.field,
  },
  text: { flexGrow: 1, flexShrink: 1, fontSize: 17 },
});
