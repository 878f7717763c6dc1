import { clamp, sum } from 'es-toolkit';
import { Animated } from 'react-native';
import { createStore } from 'zustand';
import { createRequiredContext } from '../../context/createRequiredContext';
import { findDropIndex, moveItem } from './reorderMath';

const AUTO_SCROLL_ZONE_PX = 64;
const AUTO_SCROLL_STEP_PX = 12;

interface Drag {
  key: string;
  /** The adjacent rows among which the row moves. */
  groupKeys: readonly string[];
  heightPx: number;
  fromIndex: number;
  toIndex: number;
}

/** The drag of one row of a list. Only a change of `toIndex` renders; the row follows `offset`. */
export class DragController {
  readonly store = createStore<{ drag: Drag | null }>(() => ({ drag: null }));
  readonly offset = new Animated.Value(0);
  readonly rowHeightsPx = new Map<string, number>();
  /** `topPx` is in window coordinates. */
  readonly viewport = {
    topPx: 0,
    heightPx: 0,
    contentHeightPx: 0,
    scrollPx: 0,
  };
  private gesture = { startScrollPx: 0, deltaPx: 0, pointerPx: 0 };
  private frameId: number | undefined;

  constructor(private readonly scrollTo: (offsetPx: number) => void) {}

  startDrag(key: string, groupKeys: readonly string[]): void {
    const fromIndex = groupKeys.indexOf(key);
    const heightPx = this.rowHeightsPx.get(key) ?? 0;
    this.resetDrag();
    this.gesture = {
      startScrollPx: this.viewport.scrollPx,
      deltaPx: 0,
      pointerPx: 0,
    };
    this.store.setState({
      drag: { key, groupKeys, heightPx, fromIndex, toIndex: fromIndex },
    });
    this.scheduleAutoScroll();
  }

  movePointer(deltaPx: number, pointerPx: number): void {
    this.gesture = { ...this.gesture, deltaPx, pointerPx };
    this.updateRow();
  }

  /** The group's new order, or null if it is unchanged. The rows stay as dropped until `resetDrag`. */
  dropRow(): string[] | null {
    const { drag } = this.store.getState();
    this.stopAutoScroll();
    return drag && drag.toIndex !== drag.fromIndex
      ? moveItem(drag.groupKeys, drag.fromIndex, drag.toIndex)
      : null;
  }

  resetDrag(): void {
    this.stopAutoScroll();
    this.offset.setValue(0);
    this.store.setState({ drag: null });
  }

  private updateRow(): void {
    const { drag } = this.store.getState();
    if (!drag) {
      return;
    }
    const { groupKeys, fromIndex, heightPx } = drag;
    const heightsPx = groupKeys.map(
      key => this.rowHeightsPx.get(key) ?? heightPx,
    );
    const offsetPx = clamp(
      this.gesture.deltaPx +
        this.viewport.scrollPx -
        this.gesture.startScrollPx,
      -sum(heightsPx.slice(0, fromIndex)),
      sum(heightsPx.slice(fromIndex + 1)),
    );
    this.offset.setValue(offsetPx);
    const toIndex = findDropIndex(heightsPx, fromIndex, offsetPx);
    if (toIndex !== drag.toIndex) {
      this.store.setState({ drag: { ...drag, toIndex } });
    }
  }

  private getAutoScrollDirection({ toIndex, groupKeys }: Drag): number {
    const { topPx, heightPx } = this.viewport;
    const { deltaPx, pointerPx } = this.gesture;
    if (deltaPx < 0 && toIndex > 0 && pointerPx < topPx + AUTO_SCROLL_ZONE_PX) {
      return -1;
    }
    const isAtBottom = pointerPx > topPx + heightPx - AUTO_SCROLL_ZONE_PX;
    return deltaPx > 0 && toIndex < groupKeys.length - 1 && isAtBottom ? 1 : 0;
  }

  private scheduleAutoScroll(): void {
    this.frameId = requestAnimationFrame(() => {
      const { viewport } = this;
      const { drag } = this.store.getState();
      const direction = drag ? this.getAutoScrollDirection(drag) : 0;
      if (direction !== 0) {
        viewport.scrollPx = clamp(
          viewport.scrollPx + direction * AUTO_SCROLL_STEP_PX,
          0,
          Math.max(0, viewport.contentHeightPx - viewport.heightPx),
        );
        this.scrollTo(viewport.scrollPx);
        this.updateRow();
      }
      this.scheduleAutoScroll();
    });
  }

  private stopAutoScroll(): void {
    if (this.frameId !== undefined) {
      cancelAnimationFrame(this.frameId);
      this.frameId = undefined;
    }
  }
}

export const [DragContext, useDragController] =
  createRequiredContext<DragController>('DragContext');
