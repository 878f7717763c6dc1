import { formatCount } from '@swathline/domain';
import { revokeSessions } from '../../services/sessions';
import {
  createEmailOption,
  resolveMember,
  type EmailOption,
} from '../memberArguments';
import type { CommandDefinition } from '../types';

export const defineRevokeSessions: CommandDefinition = (program, cli) =>
  program
    .command('revoke-sessions')
    .description('sign a member out of every device, as after a lost phone')
    .addOption(createEmailOption())
    .action(async ({ email }: EmailOption) => {
      const context = await cli.getContext();
      const member = await resolveMember(context, email);
      const sessionCount = await revokeSessions(context, member);
      cli.printLine(
        `Ended ${formatCount(sessionCount, 'session')} of ${member.name}.`,
      );
    });
