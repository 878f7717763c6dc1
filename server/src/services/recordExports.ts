import { Readable } from 'node:stream';
import {
  getSelectionTimeRange,
  type ApplicationRecord,
  type RecordSelection,
} from '@swathline/domain';
import { chunk, keyBy } from 'es-toolkit';
import type { Database } from '../database/tables';
import { writeCsvHeader, writeCsvRecords } from '../reports/recordCsv';
import { findEntity } from '../repositories/entities';
import { findJobRecords, findRecordIds } from '../repositories/records';

// A batch of 100 parsed records survives into V8's old generation, which more than doubles the memory growth.
const BATCH_RECORD_COUNT = 25;

export async function findSelectedRecordIds(
  database: Database,
  operationId: string,
  selection: RecordSelection,
): Promise<string[]> {
  const operation = await findEntity(
    database,
    operationId,
    'operation',
    operationId,
  );
  return findRecordIds(database, operationId, {
    timeRange: getSelectionTimeRange(selection, operation!.timezone),
    customer: selection.customer,
  });
}

/**
 * Reads a batch only when the client has taken the previous one, and holds no connection in between.
 * The ids are fixed first, so a record amended during the export still appears exactly once.
 */
export async function streamRecordCsv(
  database: Database,
  operationId: string,
  selection: RecordSelection,
): Promise<Readable> {
  const recordIds = await findSelectedRecordIds(
    database,
    operationId,
    selection,
  );
  async function* generateCsv() {
    yield writeCsvHeader();
    for (const batchIds of chunk(recordIds, BATCH_RECORD_COUNT)) {
      const jobRecords = await findJobRecords(database, operationId, batchIds);
      const recordsById = keyBy(jobRecords, record => record.id);
      const records = batchIds
        .map(id => recordsById[id])
        .filter(
          (record): record is ApplicationRecord => record?.voiding === null,
        );
      yield writeCsvRecords(records, jobRecords);
    }
  }
  return Readable.from(generateCsv(), { objectMode: false });
}
