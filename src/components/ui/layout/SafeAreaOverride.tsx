import { useMemo, type ReactNode } from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
  type EdgeInsets,
} from 'react-native-safe-area-context';

/** Replaces safe-area insets below a parent that already covers those edges. */
export function SafeAreaOverride({
  children,
  ...overrides
}: Partial<EdgeInsets> & { children: ReactNode }) {
  const parentInsets = useSafeAreaInsets();
  const {
    top = parentInsets.top,
    right = parentInsets.right,
    bottom = parentInsets.bottom,
    left = parentInsets.left,
  } = overrides;
  const insets = useMemo(
    () => ({ top, right, bottom, left }),
    [top, right, bottom, left],
  );
  return (
    <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
  );
}
