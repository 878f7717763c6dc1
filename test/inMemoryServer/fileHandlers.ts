import { createHash } from 'node:crypto';
import {
  RefusalError,
  type Member,
  type SyncResponse,
  type UploadParameters,
} from '@swathline/domain';
import type { WireResponse } from '../adapters/serverEndpoint';
import type { ServerState } from './ServerState';

export function handleUpload(
  state: ServerState,
  member: Member,
  entity: 'track' | 'photo',
  { id, byteLength, sha256, lastWrite }: UploadParameters & { id: string },
  bytes: Uint8Array = new Uint8Array(),
): SyncResponse {
  state.assertKnownWrite(lastWrite);
  const row = state.findRow(entity, id);
  if (!row) {
    throw new RefusalError('entity_missing');
  }
  if (row.createdBy !== member.id) {
    throw new RefusalError('forbidden');
  }
  if (
    bytes.byteLength !== byteLength ||
    createHash('sha256').update(bytes).digest('hex') !== sha256
  ) {
    throw new RefusalError('upload_corrupt');
  }
  if (!state.data.files.has(id)) {
    state.data.files.set(id, bytes);
    state.putRow(
      entity,
      'uploaded' in row
        ? { ...row, uploaded: true }
        : { ...row, remoteUrl: `/photos/${id}` },
    );
  }
  return state.createSyncResponse(
    member,
    state
      .findRows(entity, { ids: [id] })
      .map(stored => ({ entity, row: stored })),
  );
}

export function handleDownload(
  state: ServerState,
  id: string,
  contentType: string,
): WireResponse {
  const body = state.data.files.get(id);
  if (!body) {
    throw new RefusalError('not_found');
  }
  return {
    status: 200,
    headers: {
      'content-type': contentType,
      'content-length': String(body.byteLength),
    },
    body,
  };
}
