import { unzip } from 'es-toolkit';
import { listAccounts, type Account } from '../../repositories/accounts';
import { describeRole } from '../memberArguments';
import {
  createOperationOption,
  resolveOperation,
  type OperationOption,
} from '../operationArguments';
import type { CommandDefinition } from '../types';

function getStatus({ member, passwordHash }: Account): string {
  if (member.isRemoved) {
    return 'removed';
  }
  return passwordHash === null ? 'invited' : 'active';
}

function formatTable(rows: string[][]): string {
  const paddedColumns = unzip(rows).map(cells => {
    const width = Math.max(...cells.map(cell => cell.length));
    return cells.map(cell => cell.padEnd(width));
  });
  return unzip(paddedColumns)
    .map(cells => cells.join('  ').trimEnd())
    .join('\n');
}

export const defineListMembers: CommandDefinition = (program, cli) =>
  program
    .command('list-members')
    .description("list an operation's members")
    .addOption(createOperationOption())
    .action(async (options: OperationOption) => {
      const context = await cli.getContext();
      const { id } = await resolveOperation(context, options.operation);
      const rows = (await listAccounts(context.database, id)).map(account => [
        account.email,
        account.member.name,
        describeRole(account.member),
        getStatus(account),
      ]);
      cli.printLine(
        formatTable([['E-MAIL', 'NAME', 'ROLE', 'STATUS'], ...rows]),
      );
    });
