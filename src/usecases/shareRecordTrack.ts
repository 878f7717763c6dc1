import {
  createTrackExport,
  formatRecordTitle,
  RefusalError,
  type ApplicationRecord,
  type TrackFormat,
} from '@swathline/domain';
import { readRecordTrack } from '../services/records/recordFiles';
import { shareGeneratedFile } from '../services/shareGeneratedFile';
import type { UseCaseContext } from './UseCaseContext';

export async function shareRecordTrack(
  context: UseCaseContext,
  record: ApplicationRecord,
  format: TrackFormat,
): Promise<void> {
  const file = await readRecordTrack(context, record);
  if (!file) {
    throw new RefusalError(
      'not_found',
      'The track is not on this device yet. Get signal and try again.',
    );
  }
  await shareGeneratedFile(
    context,
    createTrackExport(formatRecordTitle(record), file, format),
  );
}
