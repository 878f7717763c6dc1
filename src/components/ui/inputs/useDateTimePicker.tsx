import { Keyboard } from 'react-native';
import { useDeviceAdapters } from '../../../context/DeviceAdaptersContext';
import type { DateTimePickerProps } from '../../../device';
import { useTheme } from '../../../theme';
import { useDialog } from '../overlays/DialogProvider';

/** The returned function opens the platform's picker, and resolves null when it is dismissed. */
export function useDateTimePicker() {
  const { DateTimePicker } = useDeviceAdapters();
  const { isDark } = useTheme();
  const showDialog = useDialog();
  return (options: Pick<DateTimePickerProps, 'mode' | 'title' | 'value'>) => {
    Keyboard.dismiss();
    return showDialog<string | null>(close => (
      <DateTimePicker
        {...options}
        isDark={isDark}
        onConfirm={close}
        onDismiss={() => close(null)}
      />
    ));
  };
}
