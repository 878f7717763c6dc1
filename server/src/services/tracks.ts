import {
  decodeTrack,
  LIMITS,
  type SyncResponse,
  type UploadParameters,
} from '@swathline/domain';
import type { ServiceContext } from '../context';
import type { Session } from '../repositories/sessions';
import { upsertTrackFile } from '../repositories/trackFiles';
import { assertWritesKnown } from './assertWritesKnown';
import { runWriteTransaction } from './runWriteTransaction';
import { assertContentIntact, assertUploadPermitted } from './uploads';

// Twice the point count of the longest recording at 1 Hz, which allows for timestamp jitter.
const PHONE_TRACK_LIMITS = {
  maxPointCount: (2 * LIMITS.trackDurationMs) / 1000,
  maxSwathVertexCount: 0,
};

export async function storeTrack(
  context: ServiceContext,
  session: Session,
  parameters: UploadParameters & { id: string },
  content: Uint8Array,
): Promise<SyncResponse> {
  const { id: memberId, operationId } = session.member;
  await assertWritesKnown(context.database, session, [parameters.lastWrite]);
  assertContentIntact(content, parameters);
  decodeTrack(content, PHONE_TRACK_LIMITS);
  return runWriteTransaction(context, operationId, async store => {
    const [track] = await store.findRows('track', { ids: [parameters.id] });
    assertUploadPermitted(track, memberId);
    await upsertTrackFile(store.transaction, operationId, track.id, content);
    const row = track.uploaded
      ? track
      : await store.saveRow('track', { ...track, uploaded: true });
    return {
      rows: { track: [row] },
      lastWrite: store.getWriteToken(),
      serverTime: Date.now(),
    };
  });
}
