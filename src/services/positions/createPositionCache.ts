import type { PositionPing } from '@swathline/domain';
import { getLatestPositions } from '../../api/positionRoutes';
import { replacePositions } from '../../repositories/positionRepository';
import type { MemberCore } from '../createMemberCore';
import type { StopReason } from '../memberLifecycle';

/** Keeps the crew's latest positions in the database, so that a map shows them offline and after a restart. */
export function createPositionCache({ adapters, api, database }: MemberCore) {
  const controller = new AbortController();
  const storePositions = (positions: PositionPing[]) =>
    database.runTransaction(transaction =>
      replacePositions(transaction, positions),
    );

  return {
    /** Resolves with the server's time minus the device's. */
    async refreshPositions(): Promise<{ serverOffsetMs: number }> {
      const { positions, serverTime } = await getLatestPositions(
        api,
        controller.signal,
      );
      const serverOffsetMs = serverTime - adapters.clock.getTimeMs();
      await storePositions(positions);
      return { serverOffsetMs };
    },
    async stop(reason: StopReason): Promise<void> {
      controller.abort();
      if (reason === 'memberRemoved') {
        await storePositions([]);
      }
    },
  };
}
