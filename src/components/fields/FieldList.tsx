import type { Field } from '@swathline/domain';
import { StyleSheet, View } from 'react-native';
import { useMemberServices } from '../../context/SessionContext';
import type { useFieldSearch } from '../../hooks/useFieldSearch';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { SPACING } from '../../theme';
import { CardList, EmptyState, QueryView, SearchInput } from '../ui';
import { FieldCard } from './FieldCard';

interface FieldListProps {
  search: ReturnType<typeof useFieldSearch>;
  selectedFieldId: string | undefined;
  onSelect(field: Field): void;
}

export function FieldList({
  search,
  selectedFieldId,
  onSelect,
}: FieldListProps) {
  const { syncCoordinator } = useMemberServices();
  return (
    <>
      <View style={styles.search}>
        <SearchInput
          label="Search by field or customer"
          value={search.searchText}
          onChangeText={search.setSearchText}
        />
      </View>
      <QueryView query={search.query}>
        {fields => (
          <CardList
            items={fields}
            getKey={field => field.id}
            renderItem={field => (
              <FieldCard
                field={field}
                isSelected={field.id === selectedFieldId}
                onPress={() => onSelect(field)}
              />
            )}
            emptyState={
              <NoFieldsState isSearching={search.searchText.trim() !== ''} />
            }
            onEndReached={search.loadNextPage}
            onRefresh={() => syncCoordinator.syncNow()}
          />
        )}
      </QueryView>
    </>
  );
}

function NoFieldsState({ isSearching }: { isSearching: boolean }) {
  if (!useSyncStatus(status => status.isFirstDownloadDone)) {
    return (
      <EmptyState
        icon="cloud-download-outline"
        title="Your fields are not here yet"
        message="They download by themselves while you have signal."
      />
    );
  }
  return isSearching ? (
    <EmptyState
      icon="magnify"
      title="No field matches"
      message="Check the spelling, or type less."
    />
  ) : (
    <EmptyState
      icon="vector-polygon"
      title="No fields yet"
      message="Draw the first one on the map. The whole crew will see it."
    />
  );
}

const styles = StyleSheet.create({
  search: {
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.gap,
    paddingBottom: SPACING.xs,
  },
});
