import { useState } from 'react';
import { useToday } from '../../hooks/useClock';
import { FooterButton, Sheet } from '../ui';
import { DateRangeInputs } from './DateRangeInputs';
import type { DateRange } from './dateRanges';

interface DateRangeSheetProps {
  /** Receives undefined on cancel. */
  onClose(range: DateRange | undefined): void;
}

export function DateRangeSheet({ onClose }: DateRangeSheetProps) {
  const today = useToday();
  const [range, setRange] = useState({ from: today, to: today });
  return (
    <Sheet
      title="Dates"
      onDismiss={() => onClose(undefined)}
      footer={
        <FooterButton label="Show records" onPress={() => onClose(range)} />
      }
    >
      <DateRangeInputs
        range={range}
        onChange={setRange}
        onPresetSelect={onClose}
      />
    </Sheet>
  );
}
