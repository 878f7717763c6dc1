import { hasServerErrorCode, isApiError } from '../api/errors';
import { postPhotoFile, putTrackFile } from '../api/syncRoutes';
import type { FileStorage } from '../device';
import type { SyncCheckpoint } from '../repositories/checkpointRepository';
import type { FileEntry } from '../repositories/outboxEntry';
import {
  acknowledgeEntries,
  setDeliveryStatus,
} from '../repositories/outboxWriteRepository';
import { exchangeWithServer } from './exchangeWithServer';
import { createRejectedStatus, recordFailedAttempt } from './retryPolicy';
import type { SyncContext } from './types';

const FILE_MISSING = {
  code: 'file_missing',
  message: 'The file is no longer on this device, or cannot be read.',
};

/** Resolves null for a missing, empty or unreadable file, which Android would upload as an empty part. */
async function getFileDigest(fileStorage: FileStorage, path: string) {
  try {
    const byteLength = await fileStorage.getByteLength(path);
    return byteLength
      ? { byteLength, sha256: await fileStorage.computeSha256(path) }
      : null;
  } catch {
    return null;
  }
}

/** Makes one attempt, and stores its outcome on `entry`. */
export async function uploadAttachment(
  context: SyncContext,
  checkpoint: SyncCheckpoint,
  entry: FileEntry,
): Promise<void> {
  const { adapters, api, database, signal } = context;
  const rejectEntry = (reason: { code: string; message: string }) =>
    database.runTransaction(transaction =>
      setDeliveryStatus(transaction, entry.id, createRejectedStatus(reason)),
    );

  const startedAtMs = adapters.clock.getTimeMs();
  const digest = await getFileDigest(adapters.fileStorage, entry.content.path);
  if (!digest) {
    return rejectEntry(FILE_MISSING);
  }
  const sendFile = entry.entity === 'track' ? putTrackFile : postPhotoFile;
  try {
    await exchangeWithServer(context, {
      checkpoint,
      sendRequest: lastWrite =>
        sendFile(
          api,
          { id: entry.entityId, ...entry.content, ...digest, lastWrite },
          signal,
        ),
      storeResponse: (transaction, { serverTime }) =>
        acknowledgeEntries(transaction, [entry.id], serverTime),
    });
  } catch (error) {
    if (
      isApiError(error) &&
      hasServerErrorCode(
        error,
        'file_unreadable',
        'payload_too_large',
        'forbidden',
      )
    ) {
      return rejectEntry(error);
    }
    await recordFailedAttempt(context, [entry], startedAtMs, error);
  }
}
