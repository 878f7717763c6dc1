import {
  createOperation,
  type OperationInput,
} from '../../services/operations';
import { describeOperation } from '../operationArguments';
import type { CommandDefinition } from '../types';

export const defineCreateOperation: CommandDefinition = (program, cli) =>
  program
    .command('create-operation')
    .description('create an operation')
    .requiredOption('--name <name>', 'the name on application reports')
    .requiredOption('--timezone <name>', 'such as America/Chicago')
    .option('--address <address>', 'the address on application reports')
    .option('--licence-no <number>', 'the business license number')
    .action(async (input: OperationInput) => {
      const operation = await createOperation(await cli.getContext(), input);
      cli.printLine(`Created ${describeOperation(operation)}`);
    });
