import {
  formatDate,
  formatDecimalDegrees,
  formatDegreesMinutes,
  formatNumber,
  getCalendarDate,
  isDispatcher,
  type Field,
} from '@swathline/domain';
import type { ReactNode } from 'react';
import { useCurrentMember } from '../../context/SessionContext';
import { useToday } from '../../hooks/useClock';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { findRecordsOfField } from '../../repositories/fieldRepository';
import { Briefing } from '../briefing/Briefing';
import { QueryView, SectionCard, SectionRow, StatTiles } from '../ui';
import { FieldHistory } from './FieldHistory';
import { FieldJobs } from './FieldJobs';
import { RepeatJobButton } from './RepeatJobButton';

interface FieldFactsProps {
  field: Field;
  /** Follows the figures, where the map is not beside them. */
  map: ReactNode;
}

export function FieldFacts({ field, map }: FieldFactsProps) {
  const currentYear = useToday().slice(0, 4);
  const recordsQuery = useLocalQuery({
    queryKey: ['fieldRecords', field.id],
    topics: ['record'],
    read: ({ database }) => findRecordsOfField(database, field.id),
  });
  const validRecords =
    recordsQuery.data?.filter(record => !record.voiding) ?? [];
  const [lastRecord] = validRecords;
  const canRepeat = isDispatcher(useCurrentMember()) && !field.deleted;

  function formatLastApplication(): string {
    if (!lastRecord) {
      return '—';
    }
    const year = getCalendarDate(lastRecord.startAt, lastRecord.timezone).slice(
      0,
      4,
    );
    return year === currentYear
      ? formatDate(lastRecord.startAt, lastRecord.timezone, 'short')
      : year;
  }

  return (
    <>
      <StatTiles
        stats={[
          { value: formatNumber(field.acres, 2), label: 'Acres' },
          { value: formatNumber(validRecords.length), label: 'Applications' },
          { value: formatLastApplication(), label: 'Last applied' },
        ]}
      />
      {map}
      <Briefing fields={[field]} />
      {canRepeat && lastRecord && <RepeatJobButton jobId={lastRecord.jobId} />}
      <SectionCard title="Center of the field">
        <SectionRow
          icon="map-marker-outline"
          label={formatDecimalDegrees(field.centroid)}
          detail={formatDegreesMinutes(field.centroid)}
        />
      </SectionCard>
      <FieldJobs fieldId={field.id} />
      <QueryView query={recordsQuery}>
        {records => <FieldHistory records={records} />}
      </QueryView>
    </>
  );
}
