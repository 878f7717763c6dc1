import type { Replica } from './environment/Replica';
import type { SavedChange } from './model/SavedChange';
import type { Simulation } from './Simulation';

/** Tells the model of the mutations that `replica` has committed since the previous call. `seenItemIds` is from before them. */
export function registerSavedChanges(
  { log, model }: Simulation,
  replica: Replica,
  seenItemIds = new Map<string, string | null>(),
): SavedChange[] {
  return replica.takeNewMutations().map(mutation => {
    const base = model.savedChanges.get(mutation.baseItemId ?? '');
    const change = {
      index: model.savedChanges.size,
      mutation,
      memberId: replica.account.id,
      operationId: replica.account.operationId,
      replicaName: replica.name,
      isCreation: !seenItemIds.has(mutation.entityId),
      seenItemId: seenItemIds.get(mutation.entityId) ?? null,
      ownBaseItemId:
        base?.replicaName === replica.name ? base.mutation.id : null,
      wasApplied: false,
      isRedundant: false,
      isWithdrawn: false,
    };
    model.savedChanges.set(mutation.id, change);
    log.lines.push(`saved: ${replica.name} ${JSON.stringify(mutation)}`);
    return change;
  });
}
