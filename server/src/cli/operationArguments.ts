import type { Operation } from '@swathline/domain';
import { Option } from 'commander';
import type { ServiceContext } from '../context';

export interface OperationOption {
  operation?: string;
}

export function createOperationOption(): Option {
  return new Option(
    '--operation <id-or-name>',
    'needed only when the server holds several operations',
  );
}

export function describeOperation({ id, name, timezone }: Operation): string {
  return `${name} (${timezone}), id ${id}`;
}

/** The operation whose id or name is `reference`, or the only operation when `reference` is absent. */
export async function resolveOperation(
  { database }: ServiceContext,
  reference?: string,
): Promise<Operation> {
  const { listOperations } = await import('../repositories/operations');
  const operations = await listOperations(database);
  if (operations.length === 0) {
    throw new Error('There is no operation yet. Run create-operation first.');
  }
  const key = reference?.trim().toLowerCase();
  const [match, secondMatch] = operations.filter(
    ({ id, name }) => !key || id === key || name.toLowerCase() === key,
  );
  if (!match || secondMatch) {
    throw new Error(
      [
        'Set --operation to the id or name of exactly one of:',
        ...operations.map(describeOperation),
      ].join('\n  '),
    );
  }
  return match;
}
