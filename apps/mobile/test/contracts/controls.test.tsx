import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { findNativeViews, nativeInput } from '../native-modules/expo-ui';
import { isAndroid } from '../native-modules/registry';

import { nativeControls } from '@/services/device-controls-native';

import { browserControls } from '../../dev/device-controls';
import { createTestServices } from '../create-test-services';
import { renderWithServices } from '../render-with-services';

// An icon loads its font after the test has ended.
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');

const ITEMS = ['Small', 'Medium', 'Large'];

const onChange = jest.fn();
const props = { label: 'Size', isDisabled: false, onChange };
beforeEach(() => onChange.mockClear());

const renderControl = (element) => renderWithServices(element, createTestServices());

/** Presses the button that opens the control, where it has one. */
function openControl(): void {
  screen.queryAllByRole('button', { name: /^Size/ }).forEach((button) => fireEvent.press(button));
}

const pressItem = (index: number) => fireEvent.press(screen.getByText(ITEMS[index]));

const browserInput: typeof nativeInput = {
  turnSwitchOn: () => fireEvent(screen.getByLabelText('Size'), 'valueChange', true),
  dragSlider: (value) => fireEvent(screen.getByLabelText('Size'), 'valueChange', value),
  selectAction: (title) => fireEvent.press(screen.getByText(title)),
  cancelActionSheet: () => fireEvent.press(screen.getByRole('button', { name: 'Close Size' })),
  selectSegment: pressItem,
  selectPickerItem: pressItem,
  selectMenuItem: pressItem,
  selectDate: (date) =>
    fireEvent(screen.getByLabelText('Size'), 'change', { target: { value: date.toLocaleDateString('sv') } }),
};

describe.each([
  ['the native adapter', nativeControls, nativeInput],
  ['the stand-in', browserControls, browserInput],
])('%s', (_, { Switch, Slider, SegmentedControl, Picker, Menu, DateTimePicker, ActionSheet }, input) => {
  test('a switch reports its new state', () => {
    renderControl(<Switch {...props} value={false} />);
    input.turnSwitchOn();

    expect(onChange.mock.calls).toEqual([[true]]);
  });

  test('a slider reports a fraction', () => {
    renderControl(<Slider {...props} value={0.5} />);
    input.dragSlider(0.25);

    expect(onChange.mock.calls).toEqual([[0.25]]);
  });

  test.each([
    ['switch', Switch, false],
    ['slider', Slider, 0.5],
  ])('a %s has a label for screen readers', (_name, Control, value) => {
    renderControl(<Control {...props} value={value} />);

    expect(screen.queryByLabelText('Size')).not.toBeNull();
  });

  test('a segmented control reports an index', () => {
    renderControl(<SegmentedControl {...props} items={ITEMS} value={0} />);
    input.selectSegment(2);

    expect(onChange.mock.calls).toEqual([[2]]);
  });

  test('a picker without a selection reports an index', () => {
    renderControl(<Picker {...props} items={ITEMS} value={-1} />);
    openControl();
    input.selectPickerItem(0);

    expect(onChange.mock.calls).toEqual([[0]]);
  });

  test('a menu reports an index', () => {
    const items = ITEMS.map((text) => ({ text, isDestructive: false }));
    renderControl(
      <Menu label="Size" items={items} onSelect={onChange}>
        <Text>Open</Text>
      </Menu>,
    );
    openControl();
    input.selectMenuItem(1);

    expect(onChange.mock.calls).toEqual([[1]]);
  });

  test('an action sheet reports an index', () => {
    renderControl(<ActionSheet title="Size" actions={ITEMS} onSelect={onChange} />);
    input.selectAction('Large');

    expect(onChange.mock.calls).toEqual([[2]]);
  });

  test('a cancelled action sheet reports null', () => {
    renderControl(<ActionSheet title="Size" actions={ITEMS} onSelect={onChange} />);
    input.cancelActionSheet();

    expect(onChange.mock.calls).toEqual([[null]]);
  });

  test('a date picker reports the local day, with the time of day that it had', () => {
    renderControl(<DateTimePicker {...props} mode="date" value={new Date(2026, 0, 15, 12)} />);
    openControl();
    input.selectDate(new Date(2026, 6, 4, 12));

    expect(onChange.mock.calls).toEqual([[new Date(2026, 6, 4, 12)]]);
  });
});

describe('the native adapter', () => {
  test.each([
    [nativeControls.Switch, false, 'activate', true],
    [nativeControls.Slider, 0.95, 'increment', 1],
    [nativeControls.Slider, 0.5, 'decrement', 0.4],
  ])('lets a screen reader change %p from %p with %s', (Control, value, actionName, expectedValue) => {
    renderControl(<Control {...props} value={value} />);
    fireEvent(screen.getByLabelText('Size'), 'accessibilityAction', { nativeEvent: { actionName } });

    expect(onChange.mock.calls).toEqual([[expectedValue]]);
  });

  if (!isAndroid) {
    test('gives the wheel a row for no selection', () => {
      renderControl(<nativeControls.Picker {...props} items={ITEMS} value={-1} />);

      expect(findNativeViews('TextView').map((view) => view.props.text)).toEqual(['Choose', ...ITEMS]);
    });
  }
});
