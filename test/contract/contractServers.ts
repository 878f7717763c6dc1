import type { Member, SessionResponse } from '@swathline/domain';
import {
  inviteMember,
  removeMember,
  setMemberRole,
} from '../../server/src/services/members';
import {
  createHttpEndpoint,
  ScriptedClock,
  type ServerEndpoint,
} from '../adapters';
import { InMemoryServer } from '../inMemoryServer';
import { startTestServer } from '../support/startTestServer';

type Role = Member['role'];

/** A server with one operation, and the actions that its admin and its mail perform. */
export interface ContractServer {
  endpoint: ServerEndpoint;
  /** Resolves with the invitation's token. */
  inviteMember(email: string, role: Role): Promise<string>;
  /** Resolves with the token of the link that `requestReset` causes to be mailed. */
  captureResetToken(
    email: string,
    requestReset: () => Promise<unknown>,
  ): Promise<string>;
  setRole(session: SessionResponse, role: Role): Promise<unknown>;
  removeMember(session: SessionResponse): Promise<void>;
  close(): Promise<void>;
}

async function startInMemoryServer(): Promise<ContractServer> {
  const server = new InMemoryServer(new ScriptedClock(Date.now()));
  return {
    endpoint: server,
    inviteMember: async (email, role) => server.inviteMember(email, { role }),
    async captureResetToken(email, requestReset) {
      await requestReset();
      return server.findLinkToken(email, 'passwordReset') ?? '';
    },
    setRole: async ({ email }, role) => server.updateMember(email, { role }),
    removeMember: async ({ email }) =>
      server.updateMember(email, { isRemoved: true }),
    close: async () => {},
  };
}

async function startRealServer(): Promise<ContractServer> {
  const { url, context, mail, createOperation, close } =
    await startTestServer();
  const { id: operationId } = await createOperation();

  async function captureLinkToken(
    email: string,
    sendMail: () => Promise<unknown>,
  ) {
    const firstIndex = mail.messages.length;
    await sendMail();
    const { text } = await mail.waitForMessage(
      ({ to }, index) => to === email && index >= firstIndex,
    );
    return /\/(?:invite|reset)\/([\w-]+)/.exec(text)?.[1] ?? '';
  }

  return {
    endpoint: createHttpEndpoint(url),
    inviteMember: (email, role) =>
      captureLinkToken(email, () =>
        inviteMember(context, { operationId, email, role, name: 'Sam Reyes' }),
      ),
    captureResetToken: captureLinkToken,
    setRole: ({ member }, role) => setMemberRole(context, member, { role }),
    removeMember: ({ member }) => removeMember(context, member),
    close,
  };
}

export const CONTRACT_SERVERS = [
  ['in-memory server', startInMemoryServer],
  ['real server', startRealServer],
] as const;
