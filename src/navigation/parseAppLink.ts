import { AUTH_LINK_PATHS, idSchema } from '@swathline/domain';

export type AppLink =
  | { screen: 'Invitation' | 'ResetPassword'; token: string }
  | { screen: 'JobDetail'; jobId: string };

const { invitation, passwordReset } = AUTH_LINK_PATHS;
const LINK_PATTERN = new RegExp(
  `/(${invitation}|${passwordReset}|jobs?)/([\\w-]+)/?(?![\\w/-])`,
);

/** Reads a swathline:// link or an e-mailed https link, also inside pasted text or a mail scanner's redirect. */
export function parseAppLink(text: string): AppLink | null {
  const [, path, value] = LINK_PATTERN.exec(text.replace(/%2F/gi, '/')) ?? [];
  if (value === undefined) {
    return null;
  }
  if (path === invitation || path === passwordReset) {
    const screen = path === invitation ? 'Invitation' : 'ResetPassword';
    return { screen, token: value };
  }
  const jobId = idSchema.safeParse(value).data;
  return jobId ? { screen: 'JobDetail', jobId } : null;
}
