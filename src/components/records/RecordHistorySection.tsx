import {
  describeRecordChanges,
  formatDateTime,
  type ApplicationRecord,
} from '@swathline/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { getRecordRevisions } from '../../api/recordRoutes';
import { useMemberServices } from '../../context/SessionContext';
import { useAllRows } from '../../hooks/useRow';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { SPACING } from '../../theme';
import { SectionCard, SectionRow } from '../ui';
import { RecordChangeList } from './RecordChangeList';

/** Oldest first, ending with `record`, which can hold changes that the server does not have yet. */
function useRevisions(record: ApplicationRecord) {
  const { api } = useMemberServices();
  const isOnline = useSyncStatus(status => status.isOnline);
  const query = useQuery({
    queryKey: ['recordRevisions', record.id, record.changeSequence],
    queryFn: ({ signal }) => getRecordRevisions(api, record.id, signal),
    enabled: isOnline && record.revision > 1 && record.changeSequence > 0,
    placeholderData: keepPreviousData,
  });
  const earlierRevisions = (query.data?.revisions ?? []).filter(
    ({ revision }) => revision < record.revision,
  );
  return { revisions: [...earlierRevisions, record], query };
}

export function RecordHistorySection({
  record,
}: {
  record: ApplicationRecord;
}) {
  const members = useAllRows('member').data;
  const { revisions, query } = useRevisions(record);
  const describeEvent = (action: string, memberId: string, at: number) => ({
    label: `${action} by ${members?.find(({ id }) => id === memberId)?.name ?? 'the office'}`,
    detail: formatDateTime(at, record.timezone),
  });

  function renderRevision(revision: ApplicationRecord, index: number) {
    const previous = revisions[index - 1];
    const isVoiding = revision.voiding?.at === revision.revisedAt;
    return (
      revision.revision > 1 && (
        <View key={revision.revision}>
          <SectionRow
            icon={isVoiding ? 'cancel' : 'pencil-outline'}
            {...describeEvent(
              isVoiding ? 'Voided' : 'Amended',
              revision.revisedBy,
              revision.revisedAt,
            )}
            value={`Rev. ${revision.revision}`}
            valueEmphasis="muted"
          />
          {previous && (
            <View style={styles.changes}>
              <RecordChangeList
                changes={describeRecordChanges(previous, revision)}
              />
            </View>
          )}
        </View>
      )
    );
  }

  return (
    <SectionCard title="History">
      <SectionRow
        icon="content-save-outline"
        {...describeEvent('Saved', record.completedBy, record.createdAt)}
      />
      {revisions.map(renderRevision)}
      {record.review?.revision === record.revision && (
        <SectionRow
          icon="check-circle-outline"
          iconColor="success"
          {...describeEvent(
            'Reviewed',
            record.review.memberId,
            record.review.at,
          )}
        />
      )}
      {record.revision > 1 && revisions.length === 1 && (
        <SectionRow
          icon="cloud-download-outline"
          label={query.isFetching ? 'Loading changes…' : 'Load what changed'}
          labelColor="primary"
          detail="Earlier revisions need signal."
          hasChevron={false}
          onPress={() => void query.refetch()}
        />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  changes: { paddingLeft: SPACING.xl, paddingBottom: SPACING.sm },
});
