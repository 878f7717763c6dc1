import { useIsFocused } from '@react-navigation/native';
import { getSelectionTimeRange, isDispatcher } from '@swathline/domain';
import { useState } from 'react';
import { useCurrentMember, useOperation } from '../../context/SessionContext';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import {
  findRecordDetails,
  readRecordDetails,
  RECORD_DETAILS_TOPICS,
} from '../../repositories/recordRepository';
import {
  findAttentionRecordIds,
  searchRecords,
  type RecordSearch,
} from '../../repositories/recordSearchRepository';
import type { DateRange } from './dateRanges';

const PAGE_SIZE = 30;
const PINNED_RECORD_COUNT = 5;

export interface FilterChoice {
  id: string;
  name: string;
}

export interface RecordFilters {
  searchText?: string;
  needsAttention?: boolean;
  dates?: DateRange;
  customer?: FilterChoice;
  applicator?: FilterChoice;
  product?: FilterChoice;
}

export type RecordListState = ReturnType<typeof useRecordList>;

/** A dispatcher lists everyone's records; without filters, the newest that need attention are pinned first. */
export function useRecordList() {
  const member = useCurrentMember();
  const { timezone } = useOperation();
  const isFocused = useIsFocused();
  const canReview = isDispatcher(member);
  const [filters, setFilters] = useState<RecordFilters>({});
  const [limit, setLimit] = useState(PAGE_SIZE);
  const search: RecordSearch = {
    searchText: filters.searchText,
    needsAttention: canReview && filters.needsAttention,
    timeRange: filters.dates && getSelectionTimeRange(filters.dates, timezone),
    customer: filters.customer?.name,
    applicatorId: canReview ? filters.applicator?.id : member.id,
    productId: filters.product?.id,
  };
  const query = useLocalQuery({
    queryKey: ['recordSearch', search, limit],
    topics: RECORD_DETAILS_TOPICS,
    enabled: isFocused,
    keepsPreviousData: true,
    read: async ({ database }) =>
      readRecordDetails(database, await searchRecords(database, search, limit)),
  });
  const attentionQuery = useLocalQuery({
    queryKey: ['attentionRecords', canReview],
    topics: RECORD_DETAILS_TOPICS,
    enabled: isFocused && canReview,
    async read({ database }) {
      const { ids, totalCount } = await findAttentionRecordIds(
        database,
        PINNED_RECORD_COUNT,
      );
      return { totalCount, rows: await findRecordDetails(database, ids) };
    },
  });

  const isFiltered = Object.values(filters).some(Boolean);
  const pinnedRows = (!isFiltered && attentionQuery.data?.rows) || [];
  const pinnedIds = pinnedRows.map(({ record }) => record.id);
  const otherRows = attentionQuery.isLoading
    ? undefined
    : query.data?.filter(({ record }) => !pinnedIds.includes(record.id));
  return {
    query: {
      data: otherRows && [...pinnedRows, ...otherRows],
      isError: query.isError,
      refetch: query.refetch,
    },
    pinnedIds,
    attentionCount: attentionQuery.data?.totalCount ?? 0,
    canReview,
    filters,
    isFiltered,
    applyFilters(nextFilters: RecordFilters): void {
      setFilters(nextFilters);
      setLimit(PAGE_SIZE);
    },
    loadNextPage(): void {
      // Doubling keeps the total of rows read linear in the rows listed.
      if (query.data?.length === limit) {
        setLimit(2 * limit);
      }
    },
  };
}
