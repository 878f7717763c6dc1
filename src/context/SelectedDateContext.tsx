import { useMemo, useState, type ReactNode } from 'react';
import { useToday } from '../hooks/useClock';
import { createRequiredContext } from './createRequiredContext';

type SelectedDate = readonly [date: string, setDate: (date: string) => void];

const [SelectedDateContext, useSelectedDate] =
  createRequiredContext<SelectedDate>('SelectedDateContext');

export { useSelectedDate };

/** The date that Today and Map show. A selection expires at midnight, so each morning opens on the new day. */
export function SelectedDateProvider({ children }: { children: ReactNode }) {
  const today = useToday();
  const [selection, setSelection] = useState({ date: today, madeOn: today });
  const value = useMemo<SelectedDate>(
    () => [
      selection.madeOn === today ? selection.date : today,
      date => setSelection({ date, madeOn: today }),
    ],
    [selection, today],
  );
  return <SelectedDateContext value={value}>{children}</SelectedDateContext>;
}
