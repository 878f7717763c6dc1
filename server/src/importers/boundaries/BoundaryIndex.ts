import type { Field } from '@swathline/domain';

type BoundarySummary = Pick<Field, 'acres' | 'centroid'>;

/** About 2 m, which covers coordinate rounding and the offset between NAD83 and WGS84. */
const CENTROID_TOLERANCE_DEG = 2e-5;
const MIN_ACRES_TOLERANCE = 0.011;
const RELATIVE_ACRES_TOLERANCE = 0.0005;
const NEIGHBOR_OFFSETS = [-1, 0, 1];

function getCellKey(
  { centroid: [lon, lat] }: BoundarySummary,
  columnOffset = 0,
  rowOffset = 0,
): string {
  const column = Math.floor(lon / CENTROID_TOLERANCE_DEG) + columnOffset;
  const row = Math.floor(lat / CENTROID_TOLERANCE_DEG) + rowOffset;
  return `${column},${row}`;
}

/** Finds an equal boundary by centroid and area, so vertex order, format and projection do not matter. */
export class BoundaryIndex<Entry extends BoundarySummary> {
  private readonly entriesByCell = new Map<string, Entry[]>();

  addEntry(entry: Entry): void {
    const key = getCellKey(entry);
    this.entriesByCell.set(key, [
      ...(this.entriesByCell.get(key) ?? []),
      entry,
    ]);
  }

  findMatch(summary: BoundarySummary): Entry | undefined {
    const acresTolerance = Math.max(
      MIN_ACRES_TOLERANCE,
      summary.acres * RELATIVE_ACRES_TOLERANCE,
    );
    return NEIGHBOR_OFFSETS.flatMap(columnOffset =>
      NEIGHBOR_OFFSETS.flatMap(
        rowOffset =>
          this.entriesByCell.get(
            getCellKey(summary, columnOffset, rowOffset),
          ) ?? [],
      ),
    ).find(entry => Math.abs(entry.acres - summary.acres) <= acresTolerance);
  }
}
