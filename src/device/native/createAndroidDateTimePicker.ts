import type { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePicker, DateTimePickerProps } from '../system';
import { formatPickerValue, parsePickerValue } from './pickerValue';

/** Uses the imperative API: the library's component resets the dialog whenever a callback's identity changes. */
export function createAndroidDateTimePicker(
  dialog: typeof DateTimePickerAndroid,
): DateTimePicker {
  return function AndroidDateTimePicker({
    mode,
    value,
    onConfirm,
    onDismiss,
  }: DateTimePickerProps) {
    const confirmDate = useEffectEvent((date: Date) =>
      onConfirm(formatPickerValue(mode, date)),
    );
    const dismissPicker = useEffectEvent(onDismiss);

    useEffect(() => {
      let isOpen = true;
      dialog.open({
        mode,
        value: parsePickerValue(mode, value),
        onValueChange: (_event, date) => confirmDate(date),
        // dialog.dismiss also calls onDismiss.
        onDismiss: () => isOpen && dismissPicker(),
        onError: () => dismissPicker(),
      });
      return () => {
        isOpen = false;
        void dialog.dismiss(mode);
      };
    }, [mode, value]);

    return null;
  };
}
