import type NativeDateTimePicker from '@react-native-community/datetimepicker';
import type { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createAndroidDateTimePicker } from '../../src/device/native/createAndroidDateTimePicker';
import { createIosDateTimePicker } from '../../src/device/native/createIosDateTimePicker';

const SELECTED_DATE = new Date(2027, 6, 14, 23, 5);
const CHANGE_EVENT = {
  nativeEvent: { timestamp: SELECTED_DATE.getTime(), utcOffset: 0 },
};

function buildProps() {
  return {
    title: 'Start',
    isDark: false,
    onConfirm: jest.fn(),
    onDismiss: jest.fn(),
  };
}

test('the Android dialog opens once, confirms to the latest callback and closes on unmount', async () => {
  const open = jest.fn<typeof DateTimePickerAndroid.open>();
  const dismiss = jest.fn(async () => {
    open.mock.lastCall?.[0].onDismiss?.();
    return true;
  });
  const Picker = createAndroidDateTimePicker({ open, dismiss });
  const props = buildProps();
  await render(<Picker mode="date" value="2027-07-13" {...buildProps()} />);
  await screen.rerender(<Picker mode="date" value="2027-07-13" {...props} />);
  expect(open.mock.calls.map(([{ value }]) => value)).toEqual([
    new Date(2027, 6, 13, 12),
  ]);

  open.mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, SELECTED_DATE);
  await screen.unmount();
  expect(props.onConfirm.mock.calls).toEqual([['2027-07-14']]);
  expect(dismiss).toHaveBeenCalledTimes(1);
  expect(props.onDismiss).not.toHaveBeenCalled();
});

test('the iOS dialog confirms a changed time only on Done', async () => {
  const PickerView = jest.fn<typeof NativeDateTimePicker>(() => null);
  const Picker = createIosDateTimePicker(PickerView);
  const props = buildProps();
  await render(<Picker mode="time" value="02:30" {...props} />);
  const [pickerProps] = PickerView.mock.lastCall!;
  expect(pickerProps.value.toTimeString()).toMatch(/^02:30:00/);

  await act(() => pickerProps.onValueChange?.(CHANGE_EVENT, SELECTED_DATE));
  expect(props.onConfirm).not.toHaveBeenCalled();
  await fireEvent.press(screen.getByText('Done'));
  expect(props.onConfirm.mock.calls).toEqual([['23:05']]);
});
