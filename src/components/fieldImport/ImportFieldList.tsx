import { formatAcres, formatCount, joinDetails } from '@swathline/domain';
import { useMemo, useState, type ReactNode } from 'react';
import {
  AppText,
  Button,
  CardList,
  CheckboxIcon,
  FieldThumbnail,
  ListCard,
  ListHeading,
  SearchInput,
} from '../ui';
import type { ImportChoices, ImportRow } from './useImportChoices';

const MIN_SEARCHABLE_ROW_COUNT = 9;

export function ImportFieldList({
  choices,
  header,
}: {
  choices: ImportChoices;
  header: ReactNode;
}) {
  const { rows, selectedRows, setRowsSelected } = choices;
  const [searchText, setSearchText] = useState('');
  const matchingRows = useMemo(() => {
    const query = searchText.trim().toLowerCase();
    return query
      ? rows.filter(({ name, customer }) =>
          `${name} ${customer}`.toLowerCase().includes(query),
        )
      : rows;
  }, [rows, searchText]);
  const selectableRows = matchingRows.filter(row => row.existingName === null);
  const areAllSelected = selectableRows.every(row => selectedRows.has(row));
  return (
    <CardList
      items={matchingRows}
      getKey={row => String(row.index)}
      renderItem={row => (
        <ImportFieldCard
          row={row}
          isChecked={selectedRows.has(row)}
          onPress={() => setRowsSelected([row], !selectedRows.has(row))}
        />
      )}
      header={
        <>
          {header}
          {rows.length >= MIN_SEARCHABLE_ROW_COUNT && (
            <SearchInput
              label="Search this file"
              value={searchText}
              onChangeText={setSearchText}
            />
          )}
          <ListHeading
            title={formatCount(matchingRows.length, 'field')}
            right={
              selectableRows.length > 0 && (
                <Button
                  variant="text"
                  label={areAllSelected ? 'Select none' : 'Select all'}
                  onPress={() =>
                    setRowsSelected(selectableRows, !areAllSelected)
                  }
                />
              )
            }
          />
        </>
      }
      emptyState={
        <AppText color="muted" align="center">
          No field matches. Check the spelling, or type less.
        </AppText>
      }
    />
  );
}

interface ImportFieldCardProps {
  row: ImportRow;
  isChecked: boolean;
  onPress(): void;
}

function ImportFieldCard({ row, isChecked, onPress }: ImportFieldCardProps) {
  const content = {
    title: row.name,
    subtitle: joinDetails([formatAcres(row.acres), row.customer]),
  };
  return row.existingName === null ? (
    <ListCard
      {...content}
      leading={
        <FieldThumbnail field={row} tone={isChecked ? 'primary' : 'neutral'} />
      }
      badge={<CheckboxIcon isChecked={isChecked} />}
      isChecked={isChecked}
      onPress={onPress}
    />
  ) : (
    <ListCard
      {...content}
      tone="success"
      leading={<FieldThumbnail field={row} tone="success" />}
      caption={
        row.existingName === row.name
          ? 'Already in your fields'
          : `Already in your fields as ${row.existingName}`
      }
    />
  );
}
