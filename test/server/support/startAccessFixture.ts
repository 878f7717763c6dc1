import { removeMember } from '../../../server/src/services/members';
import type { ApiClient } from './ApiClient';
import { startServerFixture } from './startServerFixture';

export const DISPATCHERS = ['dispatcher', 'crewLead'] as const;
export const MEMBERS = [
  ...DISPATCHERS,
  'pilot',
  'applicator',
  'driver',
] as const;
export type MemberName = (typeof MEMBERS)[number];
export type CallerName =
  MemberName | 'otherOperation' | 'removed' | 'anonymous';

/** One caller of every kind. `otherOperation` and `removed` have the dispatcher role. */
export async function startAccessFixture() {
  const { server, anonymous, createCrew, createCaller } =
    await startServerFixture();
  const { operationId, dispatcher, pilot, insertRows } = await createCrew();
  const removed = await createCaller(operationId, { role: 'dispatcher' });
  await removeMember(server.context, removed.member);
  const clients: Record<CallerName, ApiClient> = {
    dispatcher: dispatcher.api,
    crewLead: (await createCaller(operationId, { canDispatch: true })).api,
    pilot: pilot.api,
    applicator: (await createCaller(operationId, { role: 'applicator' })).api,
    driver: (await createCaller(operationId, { role: 'driver' })).api,
    otherOperation: (await createCrew()).dispatcher.api,
    removed: removed.api,
    anonymous,
  };

  async function collectOutcomes(
    getOutcome: (api: ApiClient) => Promise<unknown>,
  ) {
    const outcomes: Record<string, unknown> = {};
    for (const [callerName, api] of Object.entries(clients)) {
      outcomes[callerName] = await getOutcome(api);
    }
    return outcomes;
  }

  return { server, operationId, pilot, clients, insertRows, collectOutcomes };
}

/** The outcomes of an authenticated action that only `permittedMembers` may perform. */
export function buildExpectedOutcomes(
  permittedMembers: readonly MemberName[],
  success: unknown,
  otherOperation: unknown,
) {
  return {
    ...Object.fromEntries(
      MEMBERS.map(name => [
        name,
        permittedMembers.includes(name) ? success : 'forbidden',
      ]),
    ),
    otherOperation,
    removed: 'member_removed',
    anonymous: 'session_invalid',
  };
}
