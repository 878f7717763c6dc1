import { addCalendarDays, formatCalendarDate } from '@swathline/domain';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { Column, DateTimeInput, EqualColumns, InputMessage, Row } from '../ui';
import type { RecordForm } from './useRecordForm';

const MIN_INPUT_WIDTH = 94;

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
      <Row canWrap align="stretch">
        <View style={styles.date}>
          <DateTimeInput
            mode="date"
            dateStyle="short"
            label="Date"
            value={date}
            onChange={bindInput('date')}
          />
        </View>
        <View style={styles.times}>
          <EqualColumns minColumnWidth={MIN_INPUT_WIDTH}>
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
        </View>
      </Row>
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

const styles = StyleSheet.create({
  date: { flexGrow: 1, flexBasis: MIN_INPUT_WIDTH },
  times: { flexGrow: 2, flexBasis: 2 * MIN_INPUT_WIDTH + SPACING.sm },
});
