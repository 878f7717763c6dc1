import {
  RefusalError,
  type FieldImportResult,
  type FieldImportSelection,
  type Polygon,
} from '@swathline/domain';
import { chunk } from 'es-toolkit';
import type { ServiceContext } from '../context';
import type { Database } from '../database/tables';
import { BoundaryIndex } from '../importers/boundaries/BoundaryIndex';
import type { ParsedBoundaries } from '../importers/importTasks';
import type { BufferedEntityStore } from '../repositories/BufferedEntityStore';
import {
  listFieldSummaries,
  type FieldSummary,
} from '../repositories/fieldSummaries';
import { runWriteTransaction } from './runWriteTransaction';

type ParsedField = ParsedBoundaries['fields'][number];
type SelectedField = ParsedField & FieldImportSelection['fields'][number];

/** Bounds how long one transaction holds the operation's lock and the event loop. */
const BATCH_SIZE = 200;

/** Matches by id too, so a field that was redrawn after its import is still found. */
export async function createExistingFieldFinder(
  database: Database,
  operationId: string,
) {
  const fields = await listFieldSummaries(database, operationId);
  const fieldById = new Map(fields.map(field => [field.id, field]));
  const boundaryIndex = new BoundaryIndex<FieldSummary>();
  fields.forEach(field => boundaryIndex.addEntry(field));
  return (field: ParsedField) =>
    fieldById.get(field.id) ?? boundaryIndex.findMatch(field);
}

/** Returns the count of rows written. The import process has already validated the boundaries. */
async function putMissingFields(
  store: BufferedEntityStore,
  fields: SelectedField[],
  createdBy: string | null,
): Promise<number> {
  await store.preload([{ ids: fields.map(({ id }) => id) }]);
  let addedCount = 0;
  for (const { id, name, customer, acres, centroid, boundaryJson } of fields) {
    const [current] = await store.findRows('field', { ids: [id] });
    if (!current || current.deleted) {
      await store.putRow('field', {
        id,
        operationId: store.operationId,
        name,
        customer,
        boundary: JSON.parse(boundaryJson) as Polygon,
        acres,
        centroid,
        version: (current?.version ?? 0) + 1,
        versionItemId: null,
        createdBy,
        deleted: false,
        updatedAt: Math.max(Date.now(), current?.updatedAt ?? 0),
        changeSequence: 0,
      });
      addedCount++;
    }
  }
  return addedCount;
}

/** Adds the selected fields that the operation lacks. Repeating an interrupted call completes it. */
export async function importFields(
  context: ServiceContext,
  { operationId, memberId }: { operationId: string; memberId: string | null },
  file: ParsedBoundaries,
  selection: FieldImportSelection,
): Promise<FieldImportResult> {
  const selectedFields = selection.fields.map(choice => {
    const field = file.fields[choice.index];
    if (!field) {
      throw new RefusalError(
        'invalid_payload',
        `The file has no field at index ${choice.index}.`,
      );
    }
    return { ...field, ...choice };
  });
  const findExistingField = await createExistingFieldFinder(
    context.database,
    operationId,
  );
  let addedCount = 0;
  for (const batch of chunk(
    selectedFields.filter(field => !findExistingField(field)),
    BATCH_SIZE,
  )) {
    addedCount += await runWriteTransaction(context, operationId, store =>
      putMissingFields(store, batch, memberId),
    );
  }
  return { addedCount, existingCount: selectedFields.length - addedCount };
}
