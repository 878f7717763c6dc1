import {
  computeHazardBounds,
  computeHazardSearchBounds,
  getParentId,
  isDispatcherOnlyRow,
  isJobOpen,
  type Bounds,
  type Entity,
} from '@swathline/domain';

/**
 * For a field, the area in which it shows hazards and obstacles; for a hazard or obstacle, its extent.
 * A field can show only those whose bounds overlap its own.
 */
function getSearchBounds(row: Entity): Bounds | null {
  if ('boundary' in row) {
    return computeHazardSearchBounds(row.boundary);
  }
  return 'point' in row && !row.deleted
    ? computeHazardBounds({ lineGeometry: null, ...row })
    : null;
}

/** The queryable columns of `entities`. */
export function getEntityColumns(row: Entity) {
  const isJob = 'sentAt' in row;
  return {
    id: row.id,
    change_sequence: row.changeSequence,
    parent_id: getParentId(row),
    is_dispatcher_only: isDispatcherOnlyRow(row),
    is_open_job: isJob && isJobOpen(row),
    job_date: isJob && !row.deleted ? row.date : null,
    start_at: 'startAt' in row ? row.startAt : null,
    search_bounds: getSearchBounds(row)?.join(',') ?? null,
  };
}
