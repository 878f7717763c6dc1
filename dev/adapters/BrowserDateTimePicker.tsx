import { useState } from 'react';
import type { DateTimePickerProps } from '../../src/device';
import { SystemDialog } from '../device/SystemDialog';

export function BrowserDateTimePicker({
  mode,
  title,
  value,
  isDark,
  onConfirm,
  onDismiss,
}: DateTimePickerProps) {
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <SystemDialog
      title={title}
      cancelLabel="Cancel"
      confirmLabel="OK"
      colorScheme={isDark ? 'dark' : 'light'}
      onCancel={onDismiss}
      onConfirm={() => onConfirm(selectedValue)}
    >
      <input
        required
        type={mode}
        aria-label={title}
        value={selectedValue}
        onChange={event => setSelectedValue(event.target.value)}
      />
    </SystemDialog>
  );
}
