import { createFileName, type FileLabel } from '@swathline/domain';
import { strToU8 } from 'fflate';
import { v4 as createUuid } from 'uuid';
import type { RouteRequest } from '../api/types';
import type { MemberCore } from './createMemberCore';
import { getDownloadDirectory } from './memberPaths';

type ShareContext = Pick<MemberCore, 'adapters' | 'memberId'>;

interface SharedFile extends FileLabel {
  contentType: string;
}

export interface GeneratedFile extends SharedFile {
  content: string | Uint8Array;
}

/** Opens the platform's share sheet with a file that stays in app storage only meanwhile. */
async function shareTemporaryFile(
  { adapters, memberId }: ShareContext,
  file: SharedFile,
  writeFile: (path: string) => Promise<unknown>,
): Promise<void> {
  const directory = `${getDownloadDirectory(memberId)}/shared/${createUuid()}`;
  const path = `${directory}/${createFileName(file)}`;
  try {
    await writeFile(path);
    await adapters.shareSheet.shareFile({
      path,
      contentType: file.contentType,
    });
  } finally {
    await adapters.fileStorage.removePath(directory);
  }
}

export function shareGeneratedFile(
  context: ShareContext,
  { content, ...file }: GeneratedFile,
): Promise<void> {
  const bytes = typeof content === 'string' ? strToU8(content) : content;
  return shareTemporaryFile(context, file, path =>
    context.adapters.fileStorage.writeFile(path, bytes),
  );
}

/** Shares a file that the server generates, without holding it in memory. */
export function shareServerFile(
  context: ShareContext & Pick<MemberCore, 'api'>,
  file: SharedFile,
  request: RouteRequest,
): Promise<void> {
  return shareTemporaryFile(context, file, path =>
    context.api.downloadFile({
      ...request,
      path,
      contentTypePrefix: file.contentType,
    }),
  );
}
