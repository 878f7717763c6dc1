import axios from 'axios';
import {
  APP_LINK_PREFIX,
  AUTH_LINK_PATHS,
  type PushMessage,
  type Role,
  type SessionResponse,
} from '@swathline/domain';

/** The harness origin proxies this prefix to the API server. */
export const API_PATH_PREFIX = '/api';
export const ENVIRONMENT_PATH = '/harness-api/environment';
export const INBOX_PATH = '/harness-api/inbox';
export const TILES_PATH = '/harness-api/tiles';

export interface DemoLogin {
  /** The value of the `member` query parameter. */
  key: string;
  name: string;
  role: Role;
  email: string;
  password: string;
}

export interface HarnessEnvironment {
  /** Namespace of all browser storage; it changes when the database is recreated. */
  storageId: string;
  logins: DemoLogin[];
  /** Announces one of the demo jobs. */
  samplePushMessage: PushMessage;
}

export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
}

export async function fetchEnvironment(): Promise<HarnessEnvironment> {
  return (await axios.get(ENVIRONMENT_PATH)).data;
}

export async function fetchInbox(): Promise<InboxMessage[]> {
  return (await axios.get(INBOX_PATH)).data;
}

export async function fetchDemoSession(
  { logins }: HarnessEnvironment,
  memberKey: string,
): Promise<SessionResponse> {
  const login = logins.find(({ key }) => key === memberKey);
  if (!login) {
    throw new Error(
      `member must be one of ${logins.map(({ key }) => key).join(', ')}; received ${memberKey}`,
    );
  }
  const { email, password } = login;
  return (
    await axios.post(`${API_PATH_PREFIX}/auth/login`, { email, password })
  ).data;
}

/** The swathline:// link that the page behind the message's invitation or reset link opens. */
export function findAppLink({ text }: InboxMessage): string | null {
  const paths = Object.values(AUTH_LINK_PATHS).join('|');
  const [, path] = new RegExp(`/((?:${paths})/[\\w-]+)`).exec(text) ?? [];
  return path ? APP_LINK_PREFIX + path : null;
}
