import {
  formatCalendarDate,
  formatTime,
  type DateStyle,
} from '@swathline/domain';
import type { InputMessageProps } from './InputFrame';
import { PickerInput } from './PickerInput';
import { useDateTimePicker } from './useDateTimePicker';

interface DateTimeInputProps extends InputMessageProps {
  label: string;
  mode: 'date' | 'time';
  /** Wall-clock text without a time zone: YYYY-MM-DD or HH:mm, by `mode`. */
  value: string;
  onChange(value: string): void;
  dateStyle?: DateStyle;
}

export function DateTimeInput({
  mode,
  value,
  onChange,
  dateStyle,
  ...inputProps
}: DateTimeInputProps) {
  const pickDateTime = useDateTimePicker();

  async function pickValue() {
    const title = inputProps.label;
    const pickedValue = await pickDateTime({ mode, title, value });
    if (pickedValue !== null) {
      onChange(pickedValue);
    }
  }

  return (
    <PickerInput
      {...inputProps}
      icon={null}
      valueText={
        mode === 'date'
          ? formatCalendarDate(value, dateStyle)
          : formatTime(Date.parse(`2000-01-01T${value}:00Z`), 'UTC')
      }
      onPress={pickValue}
    />
  );
}
