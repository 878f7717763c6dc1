import { getAccount } from '../../server/src/repositories/accounts';
import { insertOperation } from '../../server/src/repositories/operations';
import {
  addMember,
  type MemberPermissions,
} from '../../server/src/services/members';
import { runWriteTransaction } from '../../server/src/services/runWriteTransaction';
import { createSession, getIdentity } from '../../server/src/services/sessions';
import { buildOperation } from '../builders';
import type { Account, Replica } from './environment/Replica';
import { SimulatedDevice } from './environment/SimulatedDevice';
import { runOnDevice } from './runOnDevice';
import type { Simulation } from './Simulation';

/** Unlike `createOperation`, takes the id from the seeded generator. */
async function addOperation({ server }: Simulation): Promise<string> {
  const operation = buildOperation({ id: crypto.randomUUID() });
  await insertOperation(server.context.database, operation.id);
  await runWriteTransaction(server.context, operation.id, store =>
    store.putRow('operation', operation),
  );
  return operation.id;
}

export async function inviteAccount(
  { server, model }: Simulation,
  { operationId, name }: Pick<Account, 'operationId' | 'name'>,
  permissions: MemberPermissions,
): Promise<Account> {
  const account = { operationId, name, email: `${name}@example.test` };
  const member = await addMember(server.context, {
    ...account,
    ...permissions,
  });
  model.setMember(member);
  return { ...account, id: member.id };
}

/** Six devices. The tablet is shared by three members, of two operations; one of them also has a phone. */
export async function createCrew(simulation: Simulation): Promise<void> {
  const { accounts, clock, devices, network } = simulation;
  const mainOperationId = await addOperation(simulation);
  async function addAccount(
    name: string,
    permissions: MemberPermissions,
    operationId = mainOperationId,
  ) {
    const account = await inviteAccount(
      simulation,
      { operationId, name },
      permissions,
    );
    accounts.push(account);
    return account;
  }
  function addDevice(name: string, ...users: [Account, ...Account[]]) {
    const server = network.createEndpoint(name);
    devices.push(new SimulatedDevice(name, users, { server, clock }));
  }
  const crewLead = { role: 'pilot', canDispatch: true } as const;
  const pilot = await addAccount('pilot', { role: 'pilot' });
  const applicator = await addAccount('applicator', { role: 'applicator' });
  const owner = await addAccount(
    'owner',
    crewLead,
    await addOperation(simulation),
  );
  addDevice('office', await addAccount('dispatcher', { role: 'dispatcher' }));
  addDevice('leadPhone', await addAccount('lead', crewLead));
  addDevice('pilotPhone', pilot);
  addDevice('truckPhone', await addAccount('driver', { role: 'driver' }));
  addDevice('tablet', applicator, pilot, owner);
  addDevice('ownerPhone', owner);
}

/** The server issues the session without a password, which would cost an argon2 hash. Does nothing for a removed member. */
export async function signInReplica(
  simulation: Simulation,
  device: SimulatedDevice,
  replica: Replica,
): Promise<void> {
  const { database } = simulation.server.context;
  const account = await getAccount(database, replica.account.id);
  if (account.member.isRemoved) {
    return;
  }
  const token = await createSession(database, account.member.id);
  const identity = await getIdentity(database, account);
  simulation.replicasByToken.set(token, replica);
  simulation.log.countEvent('action', 'signIn', replica.name);
  await runOnDevice(simulation, device, () =>
    device.app.sessionManager.beginSession({ token, ...identity }),
  );
}
