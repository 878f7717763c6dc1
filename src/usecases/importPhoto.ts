import { LIMITS, RefusalError, type FormPhoto } from '@swathline/domain';
import { v4 as createUuid } from 'uuid';
import { getPhotoPath } from '../services/memberPaths';
import type { UseCaseContext } from './UseCaseContext';

export type PhotoSource = 'camera' | 'library';

const MAX_POSITION_AGE_MS = 2 * 60_000;

/** Copies a picker's temporary file into app storage. */
export async function importPhoto(
  { adapters, locationWatcher, memberId, serverClock }: UseCaseContext,
  uri: string,
  source: PhotoSource,
): Promise<FormPhoto> {
  const { clock, fileStorage } = adapters;
  const id = createUuid();
  const path = getPhotoPath(memberId, id);
  await fileStorage.copyFromUri(uri, path);
  const byteLength = await fileStorage.getByteLength(path);
  if (!byteLength || byteLength > LIMITS.photoBytes) {
    await fileStorage.removePath(path);
    throw byteLength
      ? new RefusalError('payload_too_large', 'That photo is over 25 MB.')
      : new RefusalError('file_unreadable', 'That photo cannot be read.');
  }
  const { latestFix } = locationWatcher.store.getState();
  const isFixUsable =
    source === 'camera' &&
    latestFix !== null &&
    Math.abs(clock.getTimeMs() - latestFix.timestampMs) < MAX_POSITION_AGE_MS;
  return {
    id,
    contentType: /\.png$/i.test(uri) ? 'image/png' : 'image/jpeg',
    takenAt: Math.round(serverClock.getTimeMs()),
    lat: isFixUsable ? latestFix.lat : null,
    lon: isFixUsable ? latestFix.lon : null,
  };
}
