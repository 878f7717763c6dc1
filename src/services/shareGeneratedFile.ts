import { deburr } from 'es-toolkit';
import { strToU8 } from 'fflate';
import type { MemberCore } from './createMemberCore';
import { getDownloadDirectory } from './memberPaths';

const MAX_BASE_NAME_LENGTH = 60;

export interface GeneratedFile {
  /** Any text; the file name keeps its ASCII letters and digits, which every guidance unit can list. */
  title: string;
  extension: string;
  contentType: string;
  content: string | Uint8Array;
}

function createFileName({ title, extension }: GeneratedFile): string {
  const words = deburr(title)
    .replace(/['’]/g, '')
    .match(/[a-z0-9]+/gi) ?? ['Swathline'];
  return `${words.join('-').slice(0, MAX_BASE_NAME_LENGTH)}.${extension}`;
}

/** Opens the platform's share sheet with a file that stays in app storage only meanwhile. */
export async function shareGeneratedFile(
  { adapters, memberId }: Pick<MemberCore, 'adapters' | 'memberId'>,
  file: GeneratedFile,
): Promise<void> {
  const { content, contentType } = file;
  const directory = `${getDownloadDirectory(memberId)}/shared`;
  const path = `${directory}/${createFileName(file)}`;
  try {
    await adapters.fileStorage.writeFile(
      path,
      typeof content === 'string' ? strToU8(content) : content,
    );
    await adapters.shareSheet.shareFile({ path, contentType });
  } finally {
    await adapters.fileStorage.removePath(directory);
  }
}
