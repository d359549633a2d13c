import { use } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useServices } from '@/services/services';
import { metrics, radius } from '@/theme';

import { CONTROL_COLOR, useColorResolver } from '../view-colors';
import { IsDisabledContext, type RendererProps, useInputValue, useTapEvent } from '../view-context';
import { ControlRow } from './control-row';

/** Dates and times travel as local calendar fields, so that no time zone is involved. */
const calendarFields = {
  date: {
    format: (date: Date) => `${date.getFullYear()} ${date.getMonth() + 1} ${date.getDate()}`,
    apply: (date: Date, [year = 1, month = 1, day = 1]: number[]) => date.setFullYear(year, month - 1, day),
  },
  time: {
    format: (date: Date) => `${date.getHours()} ${date.getMinutes()}`,
    apply: (date: Date, [hour = 0, minute = 0]: number[]) => date.setHours(hour, minute),
  },
};

export function DateTimePickerRenderer({ node }: RendererProps<'datePicker' | 'timePicker'>) {
  const { DateTimePicker } = useServices().nativeControls;
  const { properties } = node;
  const mode = 'year' in properties ? 'date' : 'time';
  const programFields =
    'year' in properties
      ? [properties.year, properties.month, properties.day]
      : [properties.hour, properties.minute];
  const [fields, sendFields] = useInputValue(node, mode, programFields.join(' '));

  // Noon on a day without a daylight-saving change, so that every date and every time exists.
  const date = new Date(2001, 0, 15, 12);
  calendarFields[mode].apply(date, fields.split(' ').map(Number));
  return (
    <ControlRow text={properties.text}>
      <DateTimePicker
        mode={mode}
        label={node.style.accessibilityLabel ?? properties.text}
        value={date}
        isDisabled={use(IsDisabledContext)}
        onChange={(nextDate) => sendFields(calendarFields[mode].format(nextDate))}
      />
    </ControlRow>
  );
}

export function MenuRenderer({ node }: RendererProps<'menu'>) {
  const { Menu } = useServices().nativeControls;
  const resolveColor = useColorResolver();
  const sendEvent = useTapEvent(node.id);
  const { text, items } = node.properties;
  const button = (
    <View style={[styles.menuButton, { backgroundColor: resolveColor(CONTROL_COLOR) }]}>
      <Text variant="headline">{text}</Text>
      <Icon name="chevron-down" size={16} />
    </View>
  );
  if (use(IsDisabledContext)) return <View style={styles.disabled}>{button}</View>;
  return (
    <Menu
      label={node.style.accessibilityLabel ?? text}
      items={items}
      onSelect={(index) => sendEvent('command', index)}
    >
      {button}
    </Menu>
  );
}

const styles = StyleSheet.create({
  menuButton: {
    minHeight: metrics.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.field,
  },
  disabled: { opacity: 0.4 },
});
