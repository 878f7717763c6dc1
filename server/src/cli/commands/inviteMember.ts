import { inviteMember, type Invitation } from '../../services/members';
import {
  addPermissionOptions,
  createEmailOption,
  describeRole,
} from '../memberArguments';
import {
  createOperationOption,
  resolveOperation,
  type OperationOption,
} from '../operationArguments';
import type { CommandDefinition } from '../types';

type Options = OperationOption & Omit<Invitation, 'operationId'>;

export const defineInviteMember: CommandDefinition = (program, cli) =>
  addPermissionOptions(program.command('invite-member'))
    .description('invite a new or removed member, or send an invitation again')
    .addOption(createEmailOption())
    .requiredOption('--name <name>', 'the name on jobs and records')
    .addOption(createOperationOption())
    .action(async (options: Options) => {
      const context = await cli.getContext();
      const operation = await resolveOperation(context, options.operation);
      const member = await inviteMember(context, {
        ...options,
        operationId: operation.id,
      });
      cli.printLine(
        `Invited ${member.name} to ${operation.name} as ${describeRole(member)}. The running server e-mails the link to ${options.email}.`,
      );
    });
