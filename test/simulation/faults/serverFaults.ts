import { subDays } from 'date-fns';
import { cloneDeep } from 'es-toolkit';
import { getAccount } from '../../../server/src/repositories/accounts';
import {
  removeMember,
  setMemberRole,
} from '../../../server/src/services/members';
import { revokeSessions } from '../../../server/src/services/sessions';
import { inviteAccount } from '../crew';
import { canDispatch } from '../model/ModelState';
import type { Simulation } from '../Simulation';
import type { FaultTable, FaultTarget } from './types';

const getTargetAccount = ({ device }: FaultTarget) =>
  device.replicas[0].account;

async function readMember({ server }: Simulation, memberId: string) {
  return (await getAccount(server.context.database, memberId)).member;
}

export async function createBackup(simulation: Simulation): Promise<void> {
  await simulation.server.storage.createBackup();
  simulation.backupState = cloneDeep(simulation.model.state);
  simulation.log.lines.push('backup');
}

export async function reinviteRemovedMembers(simulation: Simulation) {
  for (const account of simulation.accounts) {
    if (simulation.model.state.rows.get(account.id)?.values.isRemoved) {
      const { role, canDispatch: isCrewLead } = await readMember(
        simulation,
        account.id,
      );
      simulation.log.countEvent('fault', 're-invitation', account.name);
      await inviteAccount(simulation, account, {
        role,
        canDispatch: isCrewLead,
      });
    }
  }
}

export const SERVER_FAULTS: FaultTable = {
  'expired session': {
    weight: 1,
    async inject(target) {
      target.countOccurrence();
      await target.simulation.server.context.database
        .updateTable('sessions')
        .set({ last_used_at: subDays(Date.now(), 91) })
        .where('member_id', '=', getTargetAccount(target).id)
        .execute();
    },
  },
  'revoked session': {
    weight: 1,
    async inject(target) {
      target.countOccurrence();
      const { context } = target.simulation.server;
      await revokeSessions(context, getTargetAccount(target));
    },
  },
  'socket disconnected by the server': {
    weight: 1,
    inject(target) {
      target.countOccurrence();
      const { sockets } = target.simulation.server;
      sockets.disconnectRooms([getTargetAccount(target).id]);
    },
  },
  removal: {
    weight: 1.5,
    async inject(target) {
      const { simulation } = target;
      const account = getTargetAccount(target);
      target.countOccurrence();
      await removeMember(simulation.server.context, account);
      simulation.model.setMember(await readMember(simulation, account.id));
      return () => reinviteRemovedMembers(simulation);
    },
  },
  'role change': {
    weight: 2,
    async inject(target) {
      const { model, random, server } = target.simulation;
      const account = getTargetAccount(target);
      target.countOccurrence();
      model.setMember(
        await setMemberRole(server.context, account, {
          role: random.drawItem(['pilot', 'applicator', 'driver']),
          canDispatch: !canDispatch(model.state.rows.get(account.id)?.values),
        }),
      );
    },
  },
  'server restart': {
    weight: 1,
    async inject({ simulation: { network, server }, countOccurrence }) {
      countOccurrence();
      network.isServerDown = true;
      await server.restartApp();
      return () => (network.isServerDown = false);
    },
  },
  'restore from a backup': {
    weight: 2.5,
    async inject({ simulation, countOccurrence }) {
      const { backupState, model, server } = simulation;
      if (backupState) {
        countOccurrence();
        await server.storage.restoreBackup();
        model.state = cloneDeep(backupState);
        server.sockets.closeTransports();
      }
    },
  },
};
