// Sends the events of the SwiftUI and Compose views of @expo/ui.
import { act, screen } from '@testing-library/react-native';

import { defineExpoModule, isAndroid } from './registry';
import { pressActionSheetOption } from './system-sheets';

class ObservableState extends globalThis.expo.SharedObject {
  setValue() {}
}

defineExpoModule('ExpoUI', { ObservableState, getMaterialColors: () => ({}) });

export function findNativeViews(name: string) {
  return screen.UNSAFE_getAllByType(`ExpoUI.${name}`);
}

function sendEvent(viewName: string, eventName: string, nativeEvent = {}, index = 0): void {
  act(() => findNativeViews(viewName)[index].props[eventName]({ nativeEvent }));
}

const swiftUiInput = {
  selectAction: pressActionSheetOption,
  cancelActionSheet: () => pressActionSheetOption('Cancel'),
  turnSwitchOn: () => sendEvent('ToggleView', 'onIsOnChange', { isOn: true }),
  dragSlider: (value: number) => sendEvent('SliderView', 'onValueChanged', { value }),
  selectSegment: (index: number) => sendEvent('PickerView', 'onSelectionChange', { selection: index }),
  /** The wheel reports the tag of its row, which is a string. */
  selectPickerItem: (index: number) =>
    sendEvent('PickerView', 'onSelectionChange', { selection: String(index) }),
  selectMenuItem: (index: number) => sendEvent('Button', 'onButtonPress', {}, index),
  selectDate: (date: Date) => sendEvent('DatePickerView', 'onDateChange', { date: date.getTime() }),
};

const selectDropdownItem = (index: number) => sendEvent('DropdownMenuItemView', 'onItemPressed', {}, index);

const composeInput = {
  /** The sheet's own window dispatches touches, so its host's `pointerEvents` does not apply as in `fireEvent`. */
  selectAction: (title: string) => act(() => screen.UNSAFE_getByProps({ title }).props.onPress()),
  cancelActionSheet: () => sendEvent('ModalBottomSheetView', 'onDismissRequest'),
  turnSwitchOn: () => sendEvent('SwitchView', 'onCheckedChange', { value: true }),
  dragSlider: (value: number) => sendEvent('SliderView', 'onValueChange', { value }),
  selectSegment: (index: number) => sendEvent('SegmentedButtonView', 'onButtonPressed', {}, index),
  selectPickerItem: selectDropdownItem,
  selectMenuItem: selectDropdownItem,
  /** Material reports a day as its midnight in UTC. */
  selectDate: (date: Date) =>
    sendEvent('DatePickerDialogView', 'onDateSelected', {
      date: Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()),
    }),
};

export const nativeInput = isAndroid ? composeInput : swiftUiInput;
