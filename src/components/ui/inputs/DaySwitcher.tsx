import { addCalendarDays, formatCalendarDate } from '@swathline/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SIZES, SPACING } from '../../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../layout/Stack';
import { PressableSurface } from '../PressableSurface';
import { useDateTimePicker } from './useDateTimePicker';

interface DaySwitcherProps {
  /** YYYY-MM-DD */
  date: string;
  today: string;
  onChange(date: string): void;
  right?: ReactNode;
}

export function DaySwitcher({
  date,
  today,
  onChange,
  right,
}: DaySwitcherProps) {
  const pickDateTime = useDateTimePicker();
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  const dateText = formatCalendarDate(date, isThisYear ? 'weekday' : 'full');

  async function pickDate() {
    const pickedDate = await pickDateTime({
      mode: 'date',
      title: 'Choose a day',
      value: date,
    });
    onChange(pickedDate ?? date);
  }

  return (
    <Row gap="none" style={styles.row}>
      <IconButton
        icon="chevron-left"
        label="Previous day"
        onPress={() => onChange(addCalendarDays(date, -1))}
      />
      <PressableSurface
        aria-label={`Day: ${dateText}`}
        onPress={pickDate}
        style={styles.date}
      >
        {date === today && <Icon name="calendar" />}
        <AppText variant="bodyStrong" align="center" style={styles.dateText}>
          {dateText}
        </AppText>
      </PressableSurface>
      {date !== today && (
        <Button
          variant="text"
          label="Today"
          accessibilityLabel="Go to today"
          onPress={() => onChange(today)}
        />
      )}
      <IconButton
        icon="chevron-right"
        label="Next day"
        onPress={() => onChange(addCalendarDays(date, 1))}
      />
      {right}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACING.sm, marginVertical: -SPACING.xs },
  date: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: SIZES.touchTarget,
    borderRadius: RADIUS.card,
  },
  dateText: { flexShrink: 1 },
});
