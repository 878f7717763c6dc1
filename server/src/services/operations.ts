import { randomUUID } from 'node:crypto';
import {
  isValidTimeZone,
  operationSchema,
  RefusalError,
  type Operation,
} from '@swathline/domain';
import { isUndefined, omitBy } from 'es-toolkit';
import type { ServiceContext } from '../context';
import type { Database } from '../database/tables';
import { findEntity } from '../repositories/entities';
import { insertOperation } from '../repositories/operations';
import { runWriteTransaction } from './runWriteTransaction';

export type OperationInput = Pick<Operation, 'name' | 'timezone'> &
  Partial<Pick<Operation, 'address' | 'licenceNo'>>;

/** Refuses abbreviations such as "CST", which are ambiguous about region and daylight saving. */
function resolveTimeZone(timeZone: string): string {
  if (!/\/|^UTC$/i.test(timeZone) || !isValidTimeZone(timeZone)) {
    throw new RefusalError(
      'invalid_request',
      `"${timeZone}" is not a time zone name. Use one such as America/Chicago.`,
    );
  }
  return new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions()
    .timeZone;
}

function parseOperation(values: Partial<Operation>): Operation {
  const operation = operationSchema.parse({ ...values, updatedAt: Date.now() });
  return { ...operation, timezone: resolveTimeZone(operation.timezone) };
}

export async function getOperation(
  database: Database,
  id: string,
): Promise<Operation> {
  const operation = await findEntity(database, id, 'operation', id);
  if (!operation) {
    throw new RefusalError('not_found');
  }
  return operation;
}

export async function createOperation(
  context: ServiceContext,
  { name, timezone, address = '', licenceNo = '' }: OperationInput,
): Promise<Operation> {
  const operation = parseOperation({
    id: randomUUID(),
    changeSequence: 0,
    name,
    timezone,
    address,
    licenceNo,
  });
  await insertOperation(context.database, operation.id);
  return runWriteTransaction(context, operation.id, store =>
    store.saveRow('operation', operation),
  );
}

export function updateOperation(
  context: ServiceContext,
  operationId: string,
  changes: Partial<OperationInput>,
): Promise<Operation> {
  return runWriteTransaction(context, operationId, async store =>
    store.saveRow(
      'operation',
      parseOperation({
        ...(await getOperation(store.transaction, operationId)),
        ...omitBy(changes, isUndefined),
      }),
    ),
  );
}
