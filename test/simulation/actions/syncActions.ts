import { discardChange } from '../../../src/usecases/discardChange';
import { reapplyChange } from '../../../src/usecases/reapplyChange';
import { retryChange } from '../../../src/usecases/retryChange';
import { signOutMember } from '../../../src/usecases/signOutMember';
import type { StoredItem } from '../environment/Replica';
import type { Action, ActionTable, Actor } from './types';

function drawItemId({ random, replica }: Actor, states: StoredItem['state'][]) {
  return random.drawItem(
    replica.listUnsentItems().filter(item => states.includes(item.state)),
  )?.id;
}

function createWithdrawal(
  states: StoredItem['state'][],
  withdrawChange: typeof discardChange,
): Action {
  return {
    weight: 4,
    prepare(actor) {
      const itemId = drawItemId(actor, states) ?? '';
      const change = actor.simulation.model.savedChanges.get(itemId);
      return (
        change && {
          intents: [],
          async run() {
            await withdrawChange(actor.context, itemId);
            change.isWithdrawn = true;
          },
        }
      );
    },
  };
}

export const SYNC_ACTIONS: ActionTable = {
  discardChange: createWithdrawal(['conflict', 'rejected'], discardChange),
  reapplyChange: createWithdrawal(['conflict'], reapplyChange),
  retryChange: {
    weight: 4,
    prepare(actor) {
      const itemId = drawItemId(actor, ['failed', 'rejected']);
      return itemId === undefined
        ? undefined
        : { intents: [], run: () => retryChange(actor.context, itemId) };
    },
  },
  pullToRefresh: {
    weight: 1,
    prepare: ({ context }) => ({
      intents: [],
      run: async () => void context.syncCoordinator.syncNow(),
    }),
  },
  signOut: {
    weight: 0.3,
    prepare: ({ device }) => ({
      intents: [],
      run: () => signOutMember(device.app),
    }),
  },
};
