import {
  formatDecimalDegrees,
  getBoundsCenter,
  parseCoordinates,
  type Field,
  type LonLat,
} from '@swathline/domain';
import { StyleSheet } from 'react-native';
import { useFieldSearch } from '../../hooks/useFieldSearch';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { findOperationBounds } from '../../repositories/mapRepository';
import { SPACING } from '../../theme';
import { FieldCard } from '../fields/FieldCard';
import {
  CardList,
  Column,
  InputMessage,
  QueryView,
  SearchInput,
  SectionRow,
  Sheet,
} from '../ui';

export type Destination =
  | { kind: 'ownPosition' }
  | { kind: 'coordinates'; point: LonLat }
  | { kind: 'field'; field: Field };

interface DestinationSheetProps {
  onSelect(destination: Destination): void;
  onDismiss(): void;
}

export function DestinationSheet({
  onSelect,
  onDismiss,
}: DestinationSheetProps) {
  return (
    <Sheet title="Go to" isScrollable={false} onDismiss={onDismiss}>
      <DestinationSearch onSelect={onSelect} />
    </Sheet>
  );
}

function DestinationSearch({
  onSelect,
}: Pick<DestinationSheetProps, 'onSelect'>) {
  const { query, searchText, setSearchText, loadNextPage } = useFieldSearch();
  const { data: operationBounds } = useLocalQuery({
    queryKey: ['operationBounds'],
    topics: ['field'],
    read: ({ database }) => findOperationBounds(database),
  });
  const coordinates = parseCoordinates(
    searchText,
    operationBounds && getBoundsCenter(operationBounds),
  );
  const isBlank = searchText.trim() === '';

  function getErrorMessage(): string | undefined {
    if (isBlank || coordinates.isValid || query.data?.length !== 0) {
      return undefined;
    }
    return /\d\D+\d/.test(searchText)
      ? coordinates.message
      : 'No field matches. Check the spelling, or type coordinates.';
  }

  function selectCoordinates(): void {
    if (coordinates.isValid) {
      onSelect({ kind: 'coordinates', point: coordinates.point });
    }
  }

  return (
    <>
      <Column gap="xs" style={styles.controls}>
        <SearchInput
          label="Field, customer or coordinates"
          value={searchText}
          onChangeText={setSearchText}
          onSubmitEditing={selectCoordinates}
        />
        <InputMessage error={getErrorMessage()} />
        {isBlank && (
          <SectionRow
            icon="crosshairs-gps"
            label="My position"
            labelColor="primary"
            onPress={() => onSelect({ kind: 'ownPosition' })}
          />
        )}
        {coordinates.isValid && (
          <SectionRow
            icon="map-marker"
            label={formatDecimalDegrees(coordinates.point)}
            labelColor="primary"
            detail="Tap the pin on the map to use this exact spot."
            onPress={selectCoordinates}
          />
        )}
      </Column>
      <QueryView query={query}>
        {fields => (
          <CardList
            items={fields}
            getKey={field => field.id}
            renderItem={field => (
              <FieldCard
                field={field}
                onPress={() => onSelect({ kind: 'field', field })}
              />
            )}
            onEndReached={loadNextPage}
          />
        )}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.md },
});
