import { lightFormat, parseISO } from 'date-fns';
import type { DateTimePickerProps } from '../system';

type PickerMode = DateTimePickerProps['mode'];

/** Noon, and a date without a daylight saving change, so that every `value` exists in the device's time zone. */
export function parsePickerValue(mode: PickerMode, value: string): Date {
  return parseISO(mode === 'date' ? `${value}T12:00` : `2024-01-17T${value}`);
}

export function formatPickerValue(mode: PickerMode, date: Date): string {
  return lightFormat(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}
