import {
  formatRecordTitle,
  listRecordPhotos,
  type ApplicationRecord,
} from '@swathline/domain';
import type { ReportEntry } from '@swathline/domain/report';
import { findAllRows, findRowsByIds } from '../repositories/entityRepository';
import { findNearbyHazardsByFieldId } from '../repositories/nearbyHazardRepository';
import {
  readRecordFile,
  readRecordTrack,
} from '../services/records/recordFiles';
import { shareGeneratedFile } from '../services/shareGeneratedFile';
import type { UseCaseContext } from './UseCaseContext';

async function readReportEntry(
  context: UseCaseContext,
  record: ApplicationRecord,
): Promise<ReportEntry> {
  const { database } = context;
  const hazardsByFieldId = await findNearbyHazardsByFieldId(database, [
    { id: record.fieldId, boundary: record.fieldBoundary },
  ]);
  const photoRows = await findRowsByIds(database, 'photo', record.photoIds);
  return {
    record,
    hazards: hazardsByFieldId.get(record.fieldId) ?? [],
    trackFile: await readRecordTrack(context, record),
    photos: await Promise.all(
      listRecordPhotos(record, photoRows).map(async ({ id, photo }) => ({
        photo,
        content: await readRecordFile(context, { kind: 'photos', id }),
      })),
    ),
  };
}

/** Makes the PDF from what the device holds, without a request. */
export async function shareRecordReport(
  context: UseCaseContext,
  record: ApplicationRecord,
): Promise<void> {
  // Deferred, so that start-up evaluates neither the PDF library nor the font.
  const { createReportPdf } = await import('@swathline/domain/report');
  const title = formatRecordTitle(record);
  await shareGeneratedFile(context, {
    title,
    extension: 'pdf',
    contentType: 'application/pdf',
    content: await createReportPdf({
      title,
      entries: [await readReportEntry(context, record)],
      members: await findAllRows(context.database, 'member'),
      createdAt: context.serverClock.getTimeMs(),
      origin: 'device',
    }),
  });
}
