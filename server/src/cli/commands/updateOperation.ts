import {
  updateOperation,
  type OperationInput,
} from '../../services/operations';
import {
  createOperationOption,
  describeOperation,
  resolveOperation,
  type OperationOption,
} from '../operationArguments';
import type { CommandDefinition } from '../types';

type Options = OperationOption & Partial<OperationInput>;

export const defineUpdateOperation: CommandDefinition = (program, cli) =>
  program
    .command('update-operation')
    .description('change an operation; existing records keep their values')
    .addOption(createOperationOption())
    .option('--name <name>')
    .option('--timezone <name>')
    .option('--address <address>')
    .option('--licence-no <number>')
    .action(async ({ operation: reference, ...changes }: Options) => {
      if (Object.keys(changes).length === 0) {
        throw new Error('Give --name, --timezone, --address or --licence-no.');
      }
      const context = await cli.getContext();
      const { id } = await resolveOperation(context, reference);
      const operation = await updateOperation(context, id, changes);
      cli.printLine(`Updated ${describeOperation(operation)}`);
    });
