import { sortBy } from 'es-toolkit';
import { listOperations } from '../../repositories/operations';
import { describeOperation } from '../operationArguments';
import type { CommandDefinition } from '../types';

export const defineListOperations: CommandDefinition = (program, cli) =>
  program
    .command('list-operations')
    .description('list the operations on this server')
    .action(async () => {
      const { database } = await cli.getContext();
      const operations = sortBy(await listOperations(database), ['name']);
      cli.printLine(
        operations.map(describeOperation).join('\n') || 'No operations.',
      );
    });
