import {
  RefusalError,
  type Identity,
  type LoginRequest,
  type SessionResponse,
  type SetPasswordRequest,
} from '@swathline/domain';
import { createToken, type ServerState } from './ServerState';

export type LinkKind = 'invitation' | 'passwordReset';

function getIdentity(state: ServerState, email: string): Identity {
  const member = state.findRow(
    'member',
    state.data.accountsByEmail.get(email)?.memberId ?? '',
  );
  const [operation] = state.listRows('operation');
  if (!member || !operation) {
    throw new RefusalError('not_invited');
  }
  if (member.isRemoved) {
    throw new RefusalError('member_removed');
  }
  return { email, member, operation, serverTime: state.clock.getTimeMs() };
}

function createSession(
  state: ServerState,
  identity: Identity,
): SessionResponse {
  const token = createToken();
  state.data.emailsBySessionToken.set(token, identity.email);
  return { ...identity, token };
}

export function authenticateToken(state: ServerState, token: string): Identity {
  const email = state.data.emailsBySessionToken.get(token);
  if (email === undefined) {
    throw new RefusalError('session_invalid');
  }
  return getIdentity(state, email);
}

export function deleteSessions({ data }: ServerState, email: string): void {
  for (const [token, sessionEmail] of data.emailsBySessionToken) {
    if (sessionEmail === email) {
      data.emailsBySessionToken.delete(token);
    }
  }
}

export function createLinkToken(
  { data }: ServerState,
  email: string,
  kind: LinkKind,
): string {
  const token = createToken();
  data.linksByToken.set(token, { email, kind });
  return token;
}

export function handleLogin(
  state: ServerState,
  { email, password }: LoginRequest,
): SessionResponse {
  const identity = getIdentity(state, email);
  const storedPassword = state.data.accountsByEmail.get(email)?.password;
  if (storedPassword !== password) {
    throw new RefusalError(
      storedPassword ? 'invalid_credentials' : 'invitation_pending',
    );
  }
  return createSession(state, identity);
}

export function handleSetPassword(
  state: ServerState,
  kind: LinkKind,
  { token, password }: SetPasswordRequest,
): SessionResponse {
  const link = state.data.linksByToken.get(token);
  if (link?.kind !== kind) {
    throw new RefusalError('link_expired');
  }
  const identity = getIdentity(state, link.email);
  state.data.linksByToken.delete(token);
  state.data.accountsByEmail.set(link.email, {
    memberId: identity.member.id,
    password,
  });
  deleteSessions(state, link.email);
  return createSession(state, identity);
}
