export function moveItem<Item>(
  items: readonly Item[],
  fromIndex: number,
  toIndex: number,
): Item[] {
  const result = [...items];
  result.splice(toIndex, 0, ...result.splice(fromIndex, 1));
  return result;
}

/** The index of the row at `fromIndex` after a drag by `offsetPx`: it passes a row at half that row's height. */
export function findDropIndex(
  heightsPx: readonly number[],
  fromIndex: number,
  offsetPx: number,
): number {
  const step = offsetPx < 0 ? -1 : 1;
  let remainingPx = Math.abs(offsetPx);
  let index = fromIndex;
  for (;;) {
    const heightPx = heightsPx[index + step];
    if (heightPx === undefined || remainingPx < heightPx / 2) {
      return index;
    }
    remainingPx -= heightPx;
    index += step;
  }
}

/** -1 or 1 for a row that gives way to the dragged row, up or down; otherwise 0. */
export function getShiftDirection(
  index: number,
  fromIndex: number,
  toIndex: number,
): number {
  if (index > fromIndex && index <= toIndex) {
    return -1;
  }
  return index < fromIndex && index >= toIndex ? 1 : 0;
}
