import { readFile } from 'node:fs/promises';
import type { SyncResponse, UploadParameters } from '@swathline/domain';
import type { ServerContext } from '../context';
import {
  commitMediaFile,
  getPhotoPath,
  readMediaFile,
  runWithTemporaryFile,
} from '../repositories/mediaFiles';
import type { Session } from '../repositories/sessions';
import { assertWritesKnown } from './assertWritesKnown';
import {
  renderPhotoImage,
  validatePhotoImage,
  type PhotoImage,
} from './photoImages';
import { runWriteTransaction } from './runWriteTransaction';
import { assertContentIntact, assertUploadPermitted } from './uploads';

/** Stores the original bytes. The file is durable before the row that names it commits. */
export function storePhoto(
  context: ServerContext,
  session: Session,
  parameters: UploadParameters & { id: string },
  source: AsyncIterable<Uint8Array>,
): Promise<SyncResponse> {
  const { mediaDirectory } = context.config;
  const { id: memberId, operationId } = session.member;
  return runWithTemporaryFile(mediaDirectory, source, async temporaryPath => {
    await assertWritesKnown(context.database, session, [parameters.lastWrite]);
    const content = await readFile(temporaryPath);
    assertContentIntact(content, parameters);
    await validatePhotoImage(content);
    return runWriteTransaction(context, operationId, async store => {
      const [photo] = await store.findRows('photo', { ids: [parameters.id] });
      assertUploadPermitted(photo, memberId);
      const path = getPhotoPath(mediaDirectory, operationId, photo.id);
      await commitMediaFile(mediaDirectory, temporaryPath, path);
      const remoteUrl = `/photos/${photo.id}`;
      const row = photo.remoteUrl
        ? photo
        : await store.saveRow('photo', { ...photo, remoteUrl, deleted: false });
      return {
        rows: { photo: [row] },
        lastWrite: store.getWriteToken(),
        serverTime: Date.now(),
      };
    });
  });
}

/** The upright photo, or undefined while its file has not been uploaded. */
export async function readPhoto(
  { config }: ServerContext,
  operationId: string,
  photoId: string,
  maxEdgePx?: number,
): Promise<PhotoImage | undefined> {
  const original = await readMediaFile(
    getPhotoPath(config.mediaDirectory, operationId, photoId),
  );
  return original && renderPhotoImage(original, maxEdgePx);
}
