import type {
  MutableEntityName,
  PropertyTimestamps,
  VersionedRow,
} from '../model';
import type { Change } from './types';

/** Far below the bound of `counterSchema`, so no `baseVersion` can leave a row without a next version. */
const MAX_RESTORED_VERSION = 1_000_000;

type ChangeOf<Row> = Pick<Change<MutableEntityName>, 'mutation' | 'actor'> & {
  current: Row | undefined;
};

export function getSyncedProperties({
  mutation,
  actor,
  current,
}: ChangeOf<Pick<VersionedRow, 'updatedAt' | 'changeSequence'>>) {
  return {
    id: mutation.entityId,
    operationId: actor.operationId,
    updatedAt: Math.max(mutation.createdAt, current?.updatedAt ?? 0),
    changeSequence: current?.changeSequence ?? 0,
  };
}

/** An upsert on a tombstone restores the row, which is how a deletion is undone. */
export function getVersionedProperties(
  change: ChangeOf<VersionedRow>,
): VersionedRow {
  const { mutation, actor, current } = change;
  return {
    ...getSyncedProperties(change),
    // baseVersion exceeds the stored version when the device replayed an edit that the server had already applied.
    version:
      Math.max(
        current?.version ?? 0,
        Math.min(mutation.baseVersion ?? 0, MAX_RESTORED_VERSION),
      ) + 1,
    versionItemId: mutation.id,
    createdBy: current ? current.createdBy : actor.id,
    deleted: mutation.op === 'delete',
  };
}

/** Latest timestamp wins per property; a tie goes to `values`, the later arrival. */
export function selectLatestValues<Values extends object>(
  values: Values,
  timestamp: number,
  currentTimestamps: PropertyTimestamps,
): Partial<Values> & { propertyTimestamps: PropertyTimestamps } {
  const latestValues: Partial<Values> = {};
  const propertyTimestamps = { ...currentTimestamps };
  for (const property of Object.keys(values) as (keyof Values & string)[]) {
    if (timestamp >= (currentTimestamps[property] ?? 0)) {
      latestValues[property] = values[property];
      propertyTimestamps[property] = timestamp;
    }
  }
  return { ...latestValues, propertyTimestamps };
}
