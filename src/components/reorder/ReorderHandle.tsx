import { useRef } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useDeviceAdapters } from '../../context/DeviceAdaptersContext';
import { SIZES, SPACING } from '../../theme';
import { Icon } from '../ui';
import { useDragController } from './DragController';
import { moveItem } from './reorderMath';
import { useMoveMenu } from './useMoveMenu';

const MAX_TAP_DISTANCE_PX = 8;

interface ReorderHandleProps {
  name: string;
  rowKey: string;
  /** The keys of the adjacent rows among which this row moves, in order. */
  groupKeys: readonly string[];
  onReorder(orderedKeys: string[]): Promise<{ isSuccess: boolean }>;
}

/** A drag moves the row. A tap, or a screen reader's activation, opens a menu of moves. */
export function ReorderHandle({
  name,
  rowKey,
  groupKeys,
  onReorder,
}: ReorderHandleProps) {
  const { haptics } = useDeviceAdapters();
  const controller = useDragController();
  const askIndex = useMoveMenu();
  const touchRef = useRef({ startPx: 0, isTap: true });

  async function openMenu() {
    const fromIndex = groupKeys.indexOf(rowKey);
    const toIndex = await askIndex(name, fromIndex, groupKeys.length);
    if (toIndex !== null) {
      await onReorder(moveItem(groupKeys, fromIndex, toIndex));
    }
  }

  function startTouch({ nativeEvent }: GestureResponderEvent) {
    touchRef.current = { startPx: nativeEvent.pageY, isTap: true };
    haptics.playFeedback('tap');
    controller.startDrag(rowKey, groupKeys);
    // True keeps Android's scroll view from taking over the touch.
    return true;
  }

  function moveTouch({ nativeEvent: { pageY } }: GestureResponderEvent) {
    const deltaPx = pageY - touchRef.current.startPx;
    touchRef.current.isTap &&= Math.abs(deltaPx) <= MAX_TAP_DISTANCE_PX;
    if (!touchRef.current.isTap) {
      controller.movePointer(deltaPx, pageY);
    }
  }

  async function endTouch() {
    const orderedKeys = controller.dropRow();
    if (!orderedKeys || !(await onReorder(orderedKeys)).isSuccess) {
      controller.resetDrag();
    }
    if (touchRef.current.isTap) {
      await openMenu();
    }
  }

  return (
    <View
      accessible
      role="button"
      aria-label={`Reorder ${name}`}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => void openMenu()}
      style={styles.handle}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startTouch}
      onResponderMove={moveTouch}
      onResponderRelease={endTouch}
      onResponderTerminate={() => controller.resetDrag()}
    >
      <Icon name="drag-vertical" size={24} color="muted" />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.touchTarget,
    height: 64,
    marginLeft: -SPACING.sm,
    marginRight: -SPACING.gap,
    userSelect: 'none',
  },
});
