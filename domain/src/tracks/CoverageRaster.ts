import { areaPaths, getBoundsPaths } from 'clipper2-ts';
import { computeRegionAreaM2, type Region } from './SwathClipper';

const FIELD_CELL_COUNT = 20_000;
const MAX_CELL_COUNT = 4_000_000;
/** The grid's slope is the golden ratio, so that evenly spaced north-south or east-west passes do not alias with it. */
const GRID_ROTATION_RAD = Math.atan((Math.sqrt(5) - 1) / 2);

function rotateRegion(region: Region): Region {
  const sine = Math.sin(GRID_ROTATION_RAD);
  const cosine = Math.cos(GRID_ROTATION_RAD);
  return region.map(ring =>
    ring.map(({ x, y }) => ({
      x: Math.round(x * cosine - y * sine),
      y: Math.round(x * sine + y * cosine),
    })),
  );
}

/** Estimates the area of a growing union within a field, at a cost that does not depend on what was added before. */
export class CoverageRaster {
  private readonly origin: { x: number; y: number };
  private readonly cellSize: number;
  private readonly columnCount: number;
  private readonly cells: Uint8Array;
  private readonly cellAreaM2: number;
  private markedCount = 0;

  constructor(boundaryRegion: Region) {
    const { left, top, right, bottom } = getBoundsPaths(
      rotateRegion(boundaryRegion),
    );
    const [width, height] = [right - left, bottom - top];
    this.origin = { x: left, y: top };
    this.cellSize = Math.sqrt(
      Math.max(
        areaPaths(boundaryRegion) / FIELD_CELL_COUNT,
        (width * height) / MAX_CELL_COUNT,
        1,
      ),
    );
    this.columnCount = Math.ceil(width / this.cellSize) + 1;
    this.cells = new Uint8Array(
      this.columnCount * (Math.ceil(height / this.cellSize) + 1),
    );
    // Calibrated so that covering the whole field gives exactly its area.
    this.cellAreaM2 =
      computeRegionAreaM2(boundaryRegion) /
      Math.max(1, this.findUnmarkedCells(boundaryRegion).length);
  }

  /** Even-odd scanline fill. */
  private findUnmarkedCells(region: Region): number[] {
    const { origin, cellSize, columnCount, cells } = this;
    const crossings: number[] = [];
    for (const ring of rotateRegion(region)) {
      ring.forEach((start, index) => {
        const end = ring[(index + 1) % ring.length]!;
        const startRow = (start.y - origin.y) / cellSize;
        const endRow = (end.y - origin.y) / cellSize;
        const rowLimit = Math.max(startRow, endRow);
        for (
          let row = Math.ceil(Math.min(startRow, endRow));
          row < rowLimit;
          row++
        ) {
          const x =
            start.x +
            ((end.x - start.x) * (row - startRow)) / (endRow - startRow);
          crossings.push(
            row * columnCount + Math.ceil((x - origin.x) / cellSize),
          );
        }
      });
    }
    const spanEnds = Int32Array.from(crossings).sort();
    const unmarkedCells: number[] = [];
    for (let index = 0; index < spanEnds.length; index += 2) {
      for (let cell = spanEnds[index]!; cell < spanEnds[index + 1]!; cell++) {
        if (cells[cell] === 0) {
          unmarkedCells.push(cell);
        }
      }
    }
    return unmarkedCells;
  }

  markRegion(region: Region): void {
    for (const cell of this.findUnmarkedCells(region)) {
      this.cells[cell] = 1;
      this.markedCount++;
    }
  }

  /** Area of the union of the marked regions and `pendingRegion`, which is not marked. */
  estimateAreaM2(pendingRegion: Region): number {
    return (
      (this.markedCount + this.findUnmarkedCells(pendingRegion).length) *
      this.cellAreaM2
    );
  }
}
