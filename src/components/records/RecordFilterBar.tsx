import { formatNumber } from '@swathline/domain';
import { capitalize } from 'es-toolkit';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/useClock';
import { SPACING } from '../../theme';
import { SearchInput } from '../ui';
import { formatDateRange } from './dateRanges';
import { DateRangeSheet } from './DateRangeSheet';
import { FilterChip } from './FilterChip';
import { FilterChoiceSheet, type ChoiceKind } from './FilterChoiceSheet';
import type { RecordFilters, RecordListState } from './useRecordList';

type FilterName = ChoiceKind | 'dates';

export function RecordFilterBar({ list }: { list: RecordListState }) {
  const { filters, attentionCount, canReview } = list;
  const { needsAttention = false } = filters;
  const today = useToday();
  const [openFilter, setOpenFilter] = useState<FilterName | null>(null);
  const changeFilters = (changes: RecordFilters) =>
    list.applyFilters({ ...filters, ...changes });

  const renderChip = (name: FilterName, valueText: string | undefined) => (
    <FilterChip
      label={valueText ?? capitalize(name)}
      aria-label={
        valueText ? `Clear ${name}: ${valueText}` : `Filter by ${name}`
      }
      isActive={valueText !== undefined}
      trailingIcon={valueText ? 'close' : 'chevron-down'}
      onPress={() =>
        valueText ? changeFilters({ [name]: undefined }) : setOpenFilter(name)
      }
    />
  );

  return (
    <View>
      <View style={styles.search}>
        <SearchInput
          label="Search records"
          value={filters.searchText ?? ''}
          onChangeText={searchText => changeFilters({ searchText })}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {(attentionCount > 0 || needsAttention) && (
          <FilterChip
            role="checkbox"
            tone="warning"
            label={`Needs attention · ${formatNumber(attentionCount)}`}
            isActive={needsAttention}
            trailingIcon={needsAttention ? 'close' : undefined}
            onPress={() => changeFilters({ needsAttention: !needsAttention })}
          />
        )}
        {renderChip(
          'dates',
          filters.dates && formatDateRange(filters.dates, today),
        )}
        {renderChip('customer', filters.customer?.name)}
        {canReview && renderChip('applicator', filters.applicator?.name)}
        {renderChip('product', filters.product?.name)}
      </ScrollView>
      {openFilter === 'dates' && (
        <DateRangeSheet
          onClose={dates => {
            setOpenFilter(null);
            changeFilters({ dates });
          }}
        />
      )}
      {openFilter !== null && openFilter !== 'dates' && (
        <FilterChoiceSheet
          kind={openFilter}
          onSelect={choice => changeFilters({ [openFilter]: choice })}
          onDismiss={() => setOpenFilter(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.md, paddingTop: SPACING.gap },
  chips: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
});
