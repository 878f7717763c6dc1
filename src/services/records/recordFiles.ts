import {
  getRecordTrackIds,
  type RecordContent,
  type TrackFile,
} from '@swathline/domain';
import { sumBy } from 'es-toolkit';
import { isApiError } from '../../api/errors';
import { findRowsByIds } from '../../repositories/entityRepository';
import type { RecordDetails } from '../../repositories/recordRepository';
import type { MemberCore } from '../createMemberCore';
import {
  getDownloadDirectory,
  getPhotoPath,
  getTrackPath,
} from '../memberPaths';

/** Each changes when a file of its kind has been downloaded. */
export const FILE_TOPICS = { tracks: 'trackFiles', photos: 'photoFiles' };

const PHOTO_CACHE_LIMIT_BYTES = 200_000_000;

const FILE_KINDS = {
  tracks: {
    getOwnPath: getTrackPath,
    suffix: '',
    request: { contentTypePrefix: 'application/octet-stream' },
  },
  photos: {
    getOwnPath: getPhotoPath,
    suffix: '.jpg',
    request: { contentTypePrefix: 'image/', query: { maxEdgePx: 1600 } },
  },
};

export interface RecordFile {
  kind: keyof typeof FILE_KINDS;
  id: string;
}

type FileContext = Pick<
  MemberCore,
  'adapters' | 'api' | 'database' | 'memberId'
>;

const getCachePath = (memberId: string, { kind, id }: RecordFile) =>
  `${getDownloadDirectory(memberId)}/${kind}/${id}${FILE_KINDS[kind].suffix}`;

/** The file as made on this device or as downloaded; null when the device has neither. */
export async function findRecordFilePath(
  { adapters, memberId }: FileContext,
  file: RecordFile,
): Promise<string | null> {
  const ownPath = FILE_KINDS[file.kind].getOwnPath(memberId, file.id);
  for (const path of [ownPath, getCachePath(memberId, file)]) {
    if (await adapters.fileStorage.getByteLength(path)) {
      return path;
    }
  }
  return null;
}

export async function readRecordFile(
  context: FileContext,
  file: RecordFile,
): Promise<Uint8Array | null> {
  const path = await findRecordFilePath(context, file);
  return path ? context.adapters.fileStorage.readFile(path) : null;
}

/** The record's most precise track among those on this device. */
export async function readRecordTrack(
  context: FileContext,
  record: RecordContent,
): Promise<TrackFile | null> {
  const trackIds = getRecordTrackIds(record);
  for (const track of await findRowsByIds(
    context.database,
    'track',
    trackIds,
  )) {
    const content = await readRecordFile(context, {
      kind: 'tracks',
      id: track.id,
    });
    if (content) {
      return { track, content };
    }
  }
  return null;
}

/** The files that a record shows and that the server has. */
export function listUploadedFiles({
  tracks,
  photos,
}: Pick<RecordDetails, 'tracks' | 'photos'>): RecordFile[] {
  return [
    ...tracks
      .filter(track => track.uploaded)
      .slice(0, 1)
      .map(({ id }): RecordFile => ({ kind: 'tracks', id })),
    ...photos
      .filter(photo => photo.remoteUrl)
      .map(({ id }): RecordFile => ({ kind: 'photos', id })),
  ];
}

/** Downloads the files that the device lacks. Resolves false at the first that the server does not deliver. */
export async function downloadRecordFiles(
  context: FileContext,
  files: readonly RecordFile[],
  signal?: AbortSignal,
): Promise<boolean> {
  const { adapters, api, database, memberId } = context;
  for (const file of files) {
    if (await findRecordFilePath(context, file)) {
      continue;
    }
    if (!adapters.connectivityMonitor.isOnline()) {
      return false;
    }
    try {
      await api.downloadFile({
        ...FILE_KINDS[file.kind].request,
        route: `/${file.kind}/${file.id}`,
        path: getCachePath(memberId, file),
        signal,
      });
    } catch (error) {
      if (isApiError(error)) {
        return false;
      }
      throw error;
    }
    await database.runTransaction(async transaction =>
      transaction.markChanged(FILE_TOPICS[file.kind]),
    );
  }
  return true;
}

/** Empties the cache of downloaded photos once it exceeds PHOTO_CACHE_LIMIT_BYTES. */
export async function trimPhotoCache({
  adapters: { fileStorage },
  memberId,
}: FileContext): Promise<void> {
  const directory = `${getDownloadDirectory(memberId)}/photos`;
  const entries = await fileStorage.listDirectory(directory);
  if (sumBy(entries, entry => entry.byteLength) > PHOTO_CACHE_LIMIT_BYTES) {
    await fileStorage.removePath(directory);
  }
}
