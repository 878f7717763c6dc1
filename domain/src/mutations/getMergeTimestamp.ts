import type { Entity } from '../model';

/**
 * The `createdAt` of a new mutation. It exceeds every timestamp of the row that the author saw,
 * so a slow device clock cannot make an edit lose to the value that it replaces.
 */
export function getMergeTimestamp(
  estimatedServerTimeMs: number,
  visibleRow: Entity | undefined,
): number {
  return Math.max(
    Math.round(estimatedServerTimeMs),
    (visibleRow?.updatedAt ?? 0) + 1,
  );
}
