import { addCalendarDays, formatCalendarDate } from '@swathline/domain';
import { useFormState, useWatch } from 'react-hook-form';
import { Column, DateTimeInput, EqualColumns, InputMessage } from '../ui';
import type { RecordForm } from './useRecordForm';

/** The three inputs share one message, which the schema reports at `endTime`. */
export function RecordTimeInputs({ form }: { form: RecordForm }) {
  const { control } = form;
  const [date, startTime, endTime] = useWatch({
    control,
    name: ['date', 'startTime', 'endTime'],
  });
  const { errors } = useFormState({ control, name: 'endTime' });

  const bindInput =
    (name: 'date' | 'startTime' | 'endTime') => (value: string) => {
      form.setValue(name, value);
      void form.trigger('endTime');
    };

  return (
    <Column gap="xs">
      <EqualColumns>
        <DateTimeInput
          mode="date"
          dateStyle="short"
          label="Date"
          value={date}
          onChange={bindInput('date')}
        />
        <DateTimeInput
          mode="time"
          label="Start"
          value={startTime}
          onChange={bindInput('startTime')}
        />
        <DateTimeInput
          mode="time"
          label="End"
          value={endTime}
          onChange={bindInput('endTime')}
        />
      </EqualColumns>
      <InputMessage
        error={errors.endTime?.message}
        hint={
          endTime < startTime
            ? `Ends after midnight, on ${formatCalendarDate(addCalendarDays(date, 1), 'short')}.`
            : undefined
        }
      />
    </Column>
  );
}
