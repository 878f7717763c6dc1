import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../../theme';
import { SectionRow, SectionRowContent } from '../cards/SectionRow';
import { EmptyState } from '../feedback/EmptyState';
import { LoadingState } from '../feedback/LoadingState';
import { Icon } from '../Icon';
import { SearchInput } from '../inputs/SearchInput';
import { FooterButton } from '../layout/ScreenFooter';
import { PressableSurface } from '../PressableSurface';
import { Sheet } from './Sheet';

interface PickerRow {
  key: string;
  label: string;
  detail?: string;
  leading?: ReactNode;
}

interface SearchPickerSheetProps<Item> {
  title: string;
  searchLabel: string;
  /** The matches for the latest search text; undefined while they load. */
  items: readonly Item[] | undefined;
  describeItem(item: Item): PickerRow;
  /** Also called with "" when the sheet closes. */
  onSearch(searchText: string): void;
  onSelect(item: Item): void;
  /** Called on cancel, on Done, and after a single choice. */
  onDismiss(): void;
  /** When set, rows are checkboxes and the sheet stays open until Done. */
  selectedKeys?: readonly string[];
  /** Adds a first row that creates an item. */
  createLabel?: string;
  onCreate?(searchText: string): void;
  onEndReached?(): void;
}

export function SearchPickerSheet<Item>(props: SearchPickerSheetProps<Item>) {
  const { title, selectedKeys, onSearch, onDismiss } = props;
  function closeSheet() {
    onSearch('');
    onDismiss();
  }
  return (
    <Sheet
      title={title}
      subtitle={selectedKeys && `${selectedKeys.length} selected`}
      isScrollable={false}
      onDismiss={closeSheet}
      footer={
        selectedKeys && <FooterButton label="Done" onPress={closeSheet} />
      }
    >
      <SearchPickerContent {...props} onDismiss={closeSheet} />
    </Sheet>
  );
}

// The search text lives inside the portal: state passed through it arrives a render late and moves the caret.
function SearchPickerContent<Item>({
  searchLabel,
  items,
  describeItem,
  onSearch,
  onSelect,
  onDismiss,
  selectedKeys,
  createLabel,
  onCreate,
  onEndReached,
}: SearchPickerSheetProps<Item>) {
  const [searchText, setSearchText] = useState('');

  function renderRow(item: Item) {
    const { key, ...content } = describeItem(item);
    const isChecked = selectedKeys?.includes(key);
    return (
      <PressableSurface
        role={selectedKeys ? 'checkbox' : 'button'}
        aria-checked={isChecked}
        style={styles.row}
        onPress={() => {
          onSelect(item);
          if (!selectedKeys) {
            onDismiss();
          }
        }}
      >
        <SectionRowContent {...content} />
        {isChecked !== undefined && <CheckboxIcon isChecked={isChecked} />}
      </PressableSurface>
    );
  }

  return (
    <>
      <View style={styles.controls}>
        <SearchInput
          label={searchLabel}
          value={searchText}
          onChangeText={text => {
            setSearchText(text);
            onSearch(text);
          }}
        />
        {createLabel && onCreate ? (
          <SectionRow
            icon="plus"
            label={createLabel}
            labelColor="primary"
            hasChevron={false}
            onPress={() => {
              onDismiss();
              onCreate(searchText.trim());
            }}
          />
        ) : null}
      </View>
      <FlatList
        data={items}
        keyExtractor={item => describeItem(item).key}
        renderItem={({ item }) => renderRow(item)}
        onEndReached={onEndReached}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          items ? (
            <EmptyState
              icon="magnify"
              title={searchText ? 'No matches' : 'Nothing to choose yet'}
              message={searchText && 'Check the spelling, or type less.'}
            />
          ) : (
            <LoadingState />
          )
        }
      />
    </>
  );
}

export function CheckboxIcon({ isChecked }: { isChecked: boolean }) {
  return isChecked ? (
    <Icon name="checkbox-marked" size={24} color="primary" />
  ) : (
    <Icon name="checkbox-blank-outline" size={24} color="muted" />
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.xs, paddingHorizontal: SPACING.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: SIZES.largeTouchTarget,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
