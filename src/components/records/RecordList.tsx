import {
  formatCalendarDate,
  formatNumber,
  getCalendarDate,
} from '@swathline/domain';
import {
  useCurrentMember,
  useMemberServices,
} from '../../context/SessionContext';
import { useToday } from '../../hooks/useClock';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import type { RecordDetails } from '../../repositories/recordRepository';
import { RecordsToFinish } from '../recordForm/RecordsToFinish';
import { AppText, CardList, EmptyState, QueryView } from '../ui';
import { RecordCard } from './RecordCard';
import type { RecordListState } from './useRecordList';

interface RecordListProps {
  list: RecordListState;
  selectedRecordId: string | undefined;
  onOpenRecord(recordId: string): void;
}

function RecordListEmptyState({ list }: Pick<RecordListProps, 'list'>) {
  const { role } = useCurrentMember();
  const { needsAttention, ...otherFilters } = list.filters;
  const clearAction = {
    actionLabel: 'Show all records',
    onAction: () => list.applyFilters({}),
  };
  if (Object.values(otherFilters).some(Boolean)) {
    return (
      <EmptyState
        {...clearAction}
        icon="magnify"
        title="No records match"
        message="Check the spelling, or use fewer filters."
      />
    );
  }
  if (needsAttention) {
    return (
      <EmptyState
        {...clearAction}
        icon="check-all"
        tone="success"
        title="Nothing needs attention"
      />
    );
  }
  const ownMessage =
    role === 'driver'
      ? 'Only fields that you apply yourself are listed here.'
      : 'Complete a field from Today, and its record and report will be here.';
  return (
    <EmptyState
      icon="clipboard-check-outline"
      title="No records yet"
      message={
        list.canReview
          ? 'Each field that the crew completes is listed here.'
          : ownMessage
      }
    />
  );
}

export function RecordList({
  list,
  selectedRecordId,
  onOpenRecord,
}: RecordListProps) {
  const { pinnedIds, attentionCount } = list;
  const { syncCoordinator } = useMemberServices();
  const currentYear = useToday().slice(0, 4);
  const isDownloadComplete = useSyncStatus(status => status.isDownloadComplete);

  function getGroupTitle({ record }: RecordDetails): string {
    if (pinnedIds.includes(record.id)) {
      return attentionCount > pinnedIds.length
        ? `Needs attention · newest ${pinnedIds.length} of ${formatNumber(attentionCount)}`
        : 'Needs attention';
    }
    const date = getCalendarDate(record.startAt, record.timezone);
    return formatCalendarDate(
      date,
      date.startsWith(currentYear) ? 'weekday' : 'full',
    );
  }

  return (
    <QueryView query={list.query}>
      {rows => (
        <CardList
          items={rows}
          getKey={({ record }) => record.id}
          getGroupTitle={getGroupTitle}
          renderItem={details => (
            <RecordCard
              details={details}
              canReview={list.canReview}
              showsDate={pinnedIds.includes(details.record.id)}
              isSelected={details.record.id === selectedRecordId}
              onOpen={onOpenRecord}
            />
          )}
          header={!list.isFiltered && <RecordsToFinish />}
          footer={
            !isDownloadComplete && (
              <AppText variant="detail" color="muted" align="center">
                Earlier records are still to download. They arrive while you
                have signal.
              </AppText>
            )
          }
          emptyState={
            isDownloadComplete ? (
              <RecordListEmptyState list={list} />
            ) : undefined
          }
          onRefresh={() => syncCoordinator.syncNow()}
          onEndReached={list.loadNextPage}
        />
      )}
    </QueryView>
  );
}
