import {
  RefusalError,
  type Photo,
  type Track,
  type UploadParameters,
} from '@swathline/domain';
import { computeSha256 } from '../auth/secrets';

export function assertContentIntact(
  content: Uint8Array,
  { byteLength, sha256 }: UploadParameters,
): void {
  if (content.length !== byteLength || computeSha256(content) !== sha256) {
    throw new RefusalError('upload_corrupt');
  }
}

/** A file is uploaded after its row, by the member who created that row. */
export function assertUploadPermitted(
  row: Photo | Track | undefined,
  memberId: string,
): asserts row {
  if (!row) {
    throw new RefusalError('entity_missing');
  }
  if (row.createdBy !== memberId) {
    throw new RefusalError('forbidden');
  }
}
