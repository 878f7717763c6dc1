import { setPasswordRequestSchema } from '@swathline/domain';
import { z } from 'zod';
import { parseAppLink } from '../../navigation/parseAppLink';

function extractToken(text: string): string {
  const link = parseAppLink(text);
  return link && 'token' in link ? link.token : text.replace(/\s/g, '');
}

/** `token` accepts the e-mailed link or the bare token. */
export const setPasswordFormSchema = setPasswordRequestSchema.extend({
  token: z
    .string()
    .overwrite(extractToken)
    .regex(/^[\w-]{1,200}$/, 'Paste the whole link from the e-mail.'),
});
