import { removeMember } from '../../services/members';
import {
  createEmailOption,
  resolveMember,
  type EmailOption,
} from '../memberArguments';
import type { CommandDefinition } from '../types';

export const defineRemoveMember: CommandDefinition = (program, cli) =>
  program
    .command('remove-member')
    .description("end a member's access; their records stay")
    .addOption(createEmailOption())
    .action(async ({ email }: EmailOption) => {
      const context = await cli.getContext();
      const member = await resolveMember(context, email);
      await removeMember(context, member);
      cli.printLine(
        `Removed ${member.name}. Unsent work stays on their devices and uploads if you invite them again.`,
      );
    });
