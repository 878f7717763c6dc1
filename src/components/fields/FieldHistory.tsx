import {
  formatAcres,
  formatDate,
  formatProductSummary,
  joinDetails,
  type ApplicationRecord,
} from '@swathline/domain';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { SectionCard, SectionRow, useShowMore } from '../ui';

const INITIAL_RECORD_COUNT = 5;

export function FieldHistory({
  records,
}: {
  records: readonly ApplicationRecord[];
}) {
  const navigation = useAppNavigation();
  const { visibleItems, showMoreButton } = useShowMore(
    records,
    INITIAL_RECORD_COUNT,
    'record',
  );
  return (
    <SectionCard title="Application history">
      {visibleItems.map(record => (
        <SectionRow
          key={record.id}
          label={formatDate(record.startAt, record.timezone, 'full')}
          detail={joinDetails([
            formatProductSummary(record.productTotals),
            record.applicatorName,
          ])}
          value={record.voiding ? 'Void' : formatAcres(record.acresApplied)}
          valueEmphasis={record.voiding ? 'muted' : 'strong'}
          valueDetail={record.isPartial ? 'Part of the field' : undefined}
          onPress={() =>
            navigation.push('RecordDetail', { recordId: record.id })
          }
        />
      ))}
      {showMoreButton}
      {records.length === 0 && (
        <SectionRow
          icon="clipboard-text-outline"
          label="No applications yet"
          detail="Each saved record shows here."
        />
      )}
    </SectionCard>
  );
}
