import {
  useLayoutEffect,
  useRef,
  useState,
  type ComponentProps,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Animated,
  FlatList,
  StyleSheet,
  View,
  type FlatListProps,
} from 'react-native';
import { useStore } from 'zustand';
import { SPACING } from '../../theme';
import { Column, useContentStyle } from '../ui';
import {
  DragContext,
  DragController,
  useDragController,
} from './DragController';
import { getShiftDirection } from './reorderMath';

/** In viewport heights. */
const MIN_WINDOW_SIZE = 9;

interface KeyedRow {
  key: string;
}

interface ReorderableListProps<Row extends KeyedRow> {
  rows: readonly Row[];
  renderRow(row: Row): ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
  emptyState?: ReactElement;
}

/** A virtualised list whose rows can hold a ReorderHandle. */
export function ReorderableList<Row extends KeyedRow>({
  rows,
  renderRow,
  header,
  footer,
  emptyState,
}: ReorderableListProps<Row>) {
  const contentStyle = useContentStyle();
  const frameRef = useRef<ComponentRef<typeof View>>(null);
  const listRef = useRef<FlatList<Row>>(null);
  const [controller] = useState(
    () =>
      new DragController(offset =>
        listRef.current?.scrollToOffset({ offset, animated: false }),
      ),
  );
  const { viewport } = controller;
  const isDragging = useStore(controller.store, ({ drag }) => drag !== null);

  // The dragged row must stay mounted and attached, so the window grows with its distance.
  const windowSize = useStore(
    controller.store,
    ({ drag }) =>
      MIN_WINDOW_SIZE +
      (drag ? 4 * Math.floor(Math.abs(drag.toIndex - drag.fromIndex) / 4) : 0),
  );

  // A drag ends in the render that shows its saved order, or any other new order.
  const orderKey = rows.map(row => row.key).join();
  useLayoutEffect(() => () => controller.resetDrag(), [controller, orderKey]);

  return (
    <DragContext value={controller}>
      <View
        ref={frameRef}
        style={styles.frame}
        onLayout={() =>
          frameRef.current?.measureInWindow((_left, topPx, _width, heightPx) =>
            Object.assign(viewport, { topPx, heightPx }),
          )
        }
      >
        <FlatList
          ref={listRef}
          data={rows}
          renderItem={({ item }) => renderRow(item)}
          CellRendererComponent={ReorderableCell}
          ListHeaderComponent={<Column style={styles.cell}>{header}</Column>}
          ListFooterComponent={<Column>{footer}</Column>}
          ListEmptyComponent={emptyState}
          contentContainerStyle={contentStyle}
          windowSize={windowSize}
          removeClippedSubviews={false}
          scrollEnabled={!isDragging}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => {
            if (!isDragging) {
              viewport.scrollPx = nativeEvent.contentOffset.y;
            }
          }}
          onContentSizeChange={(_width, heightPx) => {
            viewport.contentHeightPx = heightPx;
          }}
        />
      </View>
    </DragContext>
  );
}

type CellProps = ComponentProps<
  NonNullable<FlatListProps<KeyedRow>['CellRendererComponent']>
>;

function ReorderableCell({ cellKey, style, onLayout, children }: CellProps) {
  const { store, offset, rowHeightsPx } = useDragController();
  const isDragged = useStore(store, ({ drag }) => drag?.key === cellKey);
  const shiftPx = useStore(store, ({ drag }) =>
    drag
      ? drag.heightPx *
        getShiftDirection(
          drag.groupKeys.indexOf(cellKey),
          drag.fromIndex,
          drag.toIndex,
        )
      : 0,
  );
  return (
    <Animated.View
      style={[
        style,
        styles.cell,
        isDragged && styles.draggedCell,
        {
          transform: [
            { translateY: isDragged ? offset : shiftPx },
            { scale: isDragged ? 1.02 : 1 },
          ],
        },
      ]}
      onLayout={event => {
        rowHeightsPx.set(cellKey, event.nativeEvent.layout.height);
        onLayout?.(event);
      }}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  cell: { paddingBottom: SPACING.gap },
  draggedCell: { zIndex: 1, opacity: 0.92 },
});
