import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useToday } from '../../hooks/useClock';
import { DateTimeInput, EqualColumns, Row } from '../ui';
import { getPresetRanges, type DateRange } from './dateRanges';
import { FilterChip } from './FilterChip';

interface DateRangeInputsProps {
  range: DateRange;
  onChange(range: DateRange): void;
  /** Defaults to `onChange`. */
  onPresetSelect?(range: DateRange): void;
}

/** A day moved past the other end takes that end along, so the range is never reversed. */
export function DateRangeInputs({
  range,
  onChange,
  onPresetSelect = onChange,
}: DateRangeInputsProps) {
  const presets = Object.entries(getPresetRanges(useToday()));
  const [chosenLabel, setChosenLabel] = useState('This month');
  // Early in a month or a year, several presets are the same range.
  const matchingLabels = presets
    .filter(([, preset]) => isEqual(preset, range))
    .map(([label]) => label);
  const activeLabel = matchingLabels.includes(chosenLabel)
    ? chosenLabel
    : matchingLabels[0];
  return (
    <>
      <Row canWrap role="radiogroup" aria-label="Period">
        {presets.map(([label, preset]) => (
          <FilterChip
            key={label}
            role="radio"
            label={label}
            isActive={label === activeLabel}
            onPress={() => {
              setChosenLabel(label);
              onPresetSelect(preset);
            }}
          />
        ))}
      </Row>
      <EqualColumns minColumnWidth={140}>
        <DateTimeInput
          label="First day"
          mode="date"
          dateStyle="full"
          value={range.from}
          onChange={from =>
            onChange({ from, to: from > range.to ? from : range.to })
          }
        />
        <DateTimeInput
          label="Last day"
          mode="date"
          dateStyle="full"
          value={range.to}
          onChange={to =>
            onChange({ from: to < range.from ? to : range.from, to })
          }
        />
      </EqualColumns>
    </>
  );
}
