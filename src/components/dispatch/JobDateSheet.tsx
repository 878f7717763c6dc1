import { addCalendarDays, type JobDetails } from '@swathline/domain';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../hooks/useClock';
import { DateTimeInput, SegmentedControl, Sheet } from '../ui';

/** Today for jobs of earlier dates, else the day after the latest job. */
function suggestDate(jobs: readonly JobDetails[], today: string): string {
  const latestDate = jobs.reduce(
    (latest, { job }) => (job.date > latest ? job.date : latest),
    '',
  );
  return latestDate < today ? today : addCalendarDays(latestDate, 1);
}

interface JobDateSheetProps {
  title: string;
  subtitle: string;
  jobs: readonly JobDetails[];
  renderFooter(date: string): ReactNode;
  onDismiss(): void;
}

/** Asks for a new date: one tap for today or tomorrow, and the date picker for any other. */
export function JobDateSheet({
  jobs,
  renderFooter,
  ...sheetProps
}: JobDateSheetProps) {
  const today = useToday();
  const [date, setDate] = useState(() => suggestDate(jobs, today));
  return (
    <Sheet {...sheetProps} footer={renderFooter(date)}>
      <SegmentedControl
        label="Day"
        options={[
          { value: today, label: 'Today' },
          { value: addCalendarDays(today, 1), label: 'Tomorrow' },
        ]}
        value={date}
        onChange={setDate}
      />
      <DateTimeInput
        label="Date"
        mode="date"
        value={date}
        hint={date < today ? 'This day has passed.' : undefined}
        onChange={setDate}
      />
    </Sheet>
  );
}
