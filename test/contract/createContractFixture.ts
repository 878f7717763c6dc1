import type { Role } from '@swathline/domain';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { postAcceptInvite } from '../../src/api/authRoutes';
import { createHttpClient } from '../../src/api/httpClient';
import { createTestDevice } from '../adapters';
import { generateEmail, generatePassword } from '../support/startTestServer';
import type { ContractServer } from './contractServers';

/** Starts one server for the enclosing `describe`. Clients are the app's own. */
export function createContractFixture(
  startServer: () => Promise<ContractServer>,
) {
  let server: ContractServer;
  beforeAll(async () => {
    server = await startServer();
  });
  afterAll(() => server.close());

  function addDevice() {
    const device = createTestDevice({ server: server.endpoint });
    onTestFinished(() => device.dispose());
    return device;
  }

  function createClient(token: string | null = null) {
    return createHttpClient(addDevice().adapters, { getToken: () => token });
  }

  async function addMember(role: Role, email = generateEmail()) {
    const password = generatePassword();
    const token = await server.inviteMember(email, role);
    const session = await postAcceptInvite(createClient(), { token, password });
    return { ...session, password, api: createClient(session.token) };
  }

  return { getServer: () => server, addDevice, createClient, addMember };
}

export type ContractFixture = ReturnType<typeof createContractFixture>;
