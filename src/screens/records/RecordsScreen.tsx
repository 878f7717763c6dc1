import { useCallback, useState } from 'react';
import { RecordDetailView } from '../../components/records/RecordDetailView';
import { RecordFilterBar } from '../../components/records/RecordFilterBar';
import { RecordList } from '../../components/records/RecordList';
import { useRecordList } from '../../components/records/useRecordList';
import { SyncBadge } from '../../components/sync/SyncBadge';
import {
  EmptyState,
  IconButton,
  Screen,
  TwoPaneLayout,
} from '../../components/ui';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function RecordsScreen() {
  const navigation = useAppNavigation();
  const isTablet = useIsTablet();
  const list = useRecordList();
  const [selectedId, setSelectedId] = useState<string>();
  const firstId = list.query.data?.[0]?.record.id;
  // Fixing the first selection keeps a synced record from replacing the one being read.
  if (!selectedId && firstId) {
    setSelectedId(firstId);
  }

  const openRecord = useCallback(
    (recordId: string) =>
      isTablet
        ? setSelectedId(recordId)
        : navigation.navigate('RecordDetail', { recordId }),
    [isTablet, navigation],
  );

  return (
    <TwoPaneLayout
      primary={
        <Screen
          title="Records"
          subtitle={list.canReview ? 'The whole crew' : 'Your applications'}
          isScrollable={false}
          right={
            <>
              <SyncBadge />
              {list.canReview && (
                <IconButton
                  icon="export-variant"
                  label="Export records"
                  onPress={() => navigation.navigate('RecordExport')}
                />
              )}
            </>
          }
        >
          <RecordFilterBar list={list} />
          <RecordList
            list={list}
            selectedRecordId={isTablet ? selectedId : undefined}
            onOpenRecord={openRecord}
          />
        </Screen>
      }
      secondary={
        selectedId ? (
          <RecordDetailView recordId={selectedId} />
        ) : (
          <EmptyState
            icon="file-document-outline"
            tone="neutral"
            title="No record open"
            message="A record's map, totals and photos show here."
          />
        )
      }
    />
  );
}
