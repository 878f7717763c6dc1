import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  FlatList,
  RefreshControl,
  StyleSheet,
  View,
  type FlatListProps,
} from 'react-native';
import { SPACING, useTheme } from '../../../theme';
import { AppText } from '../AppText';
import { Column, Row } from './Stack';
import { useContentStyle } from './useContentStyle';

interface CardListProps<Item> extends Pick<
  FlatListProps<Item>,
  'onEndReached' | 'scrollEnabled'
> {
  ref?: Ref<FlatList<Item>>;
  items: readonly Item[];
  getKey(item: Item): string;
  renderItem(item: Item, index: number): ReactElement | null;
  /** Groups consecutive items: a heading precedes each item whose title differs from the previous item's. */
  getGroupTitle?(item: Item): string | undefined;
  header?: ReactNode;
  footer?: ReactNode;
  emptyState?: ReactElement;
  /** Enables pull to refresh; the spinner shows until the promise settles. */
  onRefresh?(): Promise<unknown>;
}

/** A virtualised list. Its parent must not scroll: use `<Screen isScrollable={false}>`. */
export function CardList<Item>({
  items,
  getKey,
  renderItem,
  getGroupTitle,
  header,
  footer,
  emptyState,
  onRefresh,
  ...listProps
}: CardListProps<Item>) {
  const { colors } = useTheme();
  const contentStyle = useContentStyle();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshItems() {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  function renderGroupHeading(item: Item, index: number) {
    const title = getGroupTitle?.(item);
    const previousItem = items[index - 1];
    const isGroupStart =
      previousItem === undefined || getGroupTitle?.(previousItem) !== title;
    return title && isGroupStart ? <ListHeading title={title} /> : null;
  }

  return (
    <FlatList
      {...listProps}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <Column gap="sm">
          {renderGroupHeading(item, index)}
          {renderItem(item, index)}
        </Column>
      )}
      ItemSeparatorComponent={ItemSeparator}
      ListHeaderComponent={
        header ? <Column style={styles.header}>{header}</Column> : undefined
      }
      ListFooterComponent={
        footer ? <Column style={styles.footer}>{footer}</Column> : undefined
      }
      ListEmptyComponent={emptyState}
      contentContainerStyle={contentStyle}
      keyboardShouldPersistTaps="handled"
      windowSize={9}
      // Without a row to focus, a hardware keyboard cannot scroll the empty state.
      tabIndex={items.length === 0 ? 0 : undefined}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshItems}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.card}
          />
        )
      }
    />
  );
}

export function ListHeading({
  title,
  right,
}: {
  title: string;
  right?: ReactNode;
}) {
  return (
    <Row style={styles.heading}>
      <Column isFlexible>
        <AppText role="heading" variant="overline" color="muted">
          {title}
        </AppText>
      </Column>
      {right}
    </Row>
  );
}

function ItemSeparator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.gap },
  footer: { paddingTop: SPACING.gap },
  heading: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.xs },
  separator: { height: SPACING.gap },
});
