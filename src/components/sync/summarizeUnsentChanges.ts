import type {
  ApplicationRecord,
  Load,
  MutableEntityName,
  Photo,
} from '@swathline/domain';
import { compact, partition, uniqBy } from 'es-toolkit';
import type { SqlExecutor } from '../../database/types';
import { findRowsByIds } from '../../repositories/entityRepository';
import {
  listUnsentChanges,
  type UnsentChange,
} from '../../sync/listUnsentChanges';
import {
  describeConflict,
  type ConflictingValue,
  type GetName,
  type VersionedValues,
} from './describeConflict';

export interface ChangeSummary extends Omit<
  UnsentChange,
  'content' | 'visibleRow'
> {
  /** The kind of change: "Application record". */
  title: string;
  /** What it belongs to: "River Bottom". */
  subject: string | undefined;
  conflictingValues: ConflictingValue[];
}

type ChangeValues = Partial<
  Omit<VersionedValues, 'status' | 'type'> &
    Pick<ApplicationRecord, 'fieldName'> &
    Pick<Load, 'index'> &
    Pick<Photo, 'recordId'>
>;

const TITLES: Record<
  MutableEntityName,
  { created: string; edited?: string; deleted?: string }
> = {
  member: { created: 'Profile change' },
  field: {
    created: 'New field',
    edited: 'Field change',
    deleted: 'Field deletion',
  },
  hazard: {
    created: 'New hazard',
    edited: 'Hazard change',
    deleted: 'Hazard deletion',
  },
  product: {
    created: 'New product',
    edited: 'Product change',
    deleted: 'Product deletion',
  },
  job: { created: 'New job', edited: 'Job change', deleted: 'Job deletion' },
  load: { created: 'Load' },
  track: { created: 'GPS track' },
  record: { created: 'Application record', edited: 'Record change' },
  photo: { created: 'Photo', deleted: 'Photo removal' },
};

/** A refused new row has no visible row, so its payload supplies the values. */
function getChangeValues(change: UnsentChange): ChangeValues {
  const payload = change.kind === 'row' ? change.content.payload : {};
  return { ...payload, ...change.visibleRow };
}

function listReferencedIds(values: ChangeValues = {}): string[] {
  return compact([
    values.fieldId,
    values.recordId,
    values.assigneeId,
    ...(values.fieldIds ?? []),
    ...(values.mix ?? []).map(line => line.productId),
  ]);
}

async function loadNames(
  executor: SqlExecutor,
  changes: readonly UnsentChange[],
): Promise<GetName> {
  const ids = changes.flatMap(change => [
    ...listReferencedIds(getChangeValues(change)),
    ...(change.kind === 'row' ? listReferencedIds(change.content.payload) : []),
  ]);
  const namesById = new Map<string, string>();
  for (const entity of ['field', 'product', 'member', 'record'] as const) {
    for (const row of await findRowsByIds(executor, entity, ids)) {
      namesById.set(row.id, 'fieldName' in row ? row.fieldName : row.name);
    }
  }
  return id => namesById.get(id);
}

function getTitle(change: UnsentChange, { index }: ChangeValues): string {
  const { created, edited = created, deleted = edited } = TITLES[change.entity];
  if (index !== undefined) {
    return `${created} ${index + 1}`;
  }
  if (change.kind === 'row' && change.content.op === 'delete') {
    return deleted;
  }
  return change.purpose === 'create' ? created : edited;
}

function summarizeChange(
  change: UnsentChange,
  getName: GetName,
): ChangeSummary {
  const { content, visibleRow, ...status } = change;
  const values = getChangeValues(change);
  const subjectIds = values.fieldIds ?? [values.recordId ?? values.fieldId];
  return {
    ...status,
    title: getTitle(change, values),
    subject:
      values.name ??
      (compact(compact(subjectIds).map(getName)).join(', ') ||
        values.fieldName),
    conflictingValues:
      change.state === 'conflict' && 'payload' in content && visibleRow
        ? describeConflict(content.payload, visibleRow, getName)
        : [],
  };
}

/** Changes that need a decision come first, one by one. The rest appear once per row, as the sync badge counts them. */
export async function summarizeUnsentChanges(
  executor: SqlExecutor,
): Promise<ChangeSummary[]> {
  const [pendingChanges, stalledChanges] = partition(
    await listUnsentChanges(executor),
    change => change.state === 'pending',
  );
  const changes = uniqBy([...stalledChanges, ...pendingChanges], change =>
    change.canDiscard ? change.id : `row ${change.entityId}`,
  );
  const getName = await loadNames(executor, changes);
  return changes.map(change => summarizeChange(change, getName));
}
