import {
  findNearbyHazards,
  findReportSizeProblem,
  formatJobReportTitle,
  formatRecordTitle,
  formatSelectionTitle,
  getRecordTrackIds,
  listRecordPhotos,
  RefusalError,
  type ApplicationRecord,
  type RecordSelection,
  type ReportQueryOptions,
  type TrackFile,
} from '@swathline/domain';
import type {
  ReportEntry,
  ReportInput,
  ReportPhoto,
} from '@swathline/domain/report';
import { sortBy, sumBy } from 'es-toolkit';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import { findEntities, findEntity } from '../repositories/entities';
import { getPhotoPath, readMediaFile } from '../repositories/mediaFiles';
import { findHazardCandidates } from '../repositories/records';
import { findTrackFile } from '../repositories/trackFiles';
import { renderUprightJpeg } from './photoImages';
import { findSelectedRecordIds } from './recordExports';

/** 250 dpi in the report's photo frame. */
const PHOTO_EDGE_PX = 900;

export interface ReportScope {
  operationId: string;
  title: string;
  records: ApplicationRecord[];
}

function assertReportSize(recordCount: number, photoCount: number): void {
  if (recordCount === 0) {
    throw new RefusalError(
      'not_found',
      'The office has no records for this report.',
    );
  }
  const problem = findReportSizeProblem(recordCount, photoCount);
  if (problem) {
    throw new RefusalError('invalid_payload', problem);
  }
}

export async function findRecordScope(
  database: Database,
  operationId: string,
  recordId: string,
): Promise<ReportScope> {
  const record = await findEntity(database, operationId, 'record', recordId);
  if (!record) {
    throw new RefusalError('not_found');
  }
  return { operationId, title: formatRecordTitle(record), records: [record] };
}

export async function findJobScope(
  database: Database,
  operationId: string,
  jobId: string,
): Promise<ReportScope> {
  const records = (
    await findEntities(database, operationId, 'record', { parentId: jobId })
  ).filter(record => !record.voiding);
  assertReportSize(records.length, 0);
  return { operationId, title: formatJobReportTitle(records[0]!), records };
}

export async function findSelectionScope(
  database: Database,
  operationId: string,
  selection: RecordSelection,
): Promise<ReportScope> {
  const ids = await findSelectedRecordIds(database, operationId, selection);
  assertReportSize(ids.length, 0);
  return {
    operationId,
    title: formatSelectionTitle(selection),
    records: await findEntities(database, operationId, 'record', { ids }),
  };
}

/** The first of `trackIds` whose points have been uploaded. */
export async function findUploadedTrack(
  database: Database,
  operationId: string,
  trackIds: readonly string[],
): Promise<TrackFile | null> {
  for (const trackId of trackIds) {
    const track = await findEntity(database, operationId, 'track', trackId);
    const content = await findTrackFile(database, operationId, trackId);
    if (track && content) {
      return { track, content };
    }
  }
  return null;
}

async function loadPhotos(
  { config, database }: ServerContext,
  record: ApplicationRecord,
): Promise<ReportPhoto[]> {
  const { operationId, photoIds: ids } = record;
  const rows = await findEntities(database, operationId, 'photo', { ids });
  const photos: ReportPhoto[] = [];
  // One at a time, because sharp shares its thread pool with file access and password hashing.
  for (const { id, photo } of listRecordPhotos(record, rows)) {
    const path = getPhotoPath(config.mediaDirectory, operationId, id);
    const original = await readMediaFile(path);
    const content =
      original && (await renderUprightJpeg(original, PHOTO_EDGE_PX));
    photos.push({ photo, content: content ?? null });
  }
  return photos;
}

export async function loadReportInput(
  context: ServerContext,
  { operationId, title, records }: ReportScope,
  options: ReportQueryOptions,
): Promise<ReportInput> {
  const { database } = context;
  const countPhotos = (record: ApplicationRecord) =>
    options.photos === 'include' ? record.photoIds.length : 0;
  assertReportSize(records.length, sumBy(records, countPhotos));
  const entries: ReportEntry[] = [];
  for (const record of sortBy(records, ['startAt', 'id'])) {
    entries.push({
      record,
      hazards: findNearbyHazards(
        { id: record.fieldId, boundary: record.fieldBoundary },
        await findHazardCandidates(database, record),
      ),
      trackFile: await findUploadedTrack(
        database,
        operationId,
        getRecordTrackIds(record),
      ),
      photos: countPhotos(record) > 0 ? await loadPhotos(context, record) : [],
    });
  }
  const members = await findEntities(database, operationId, 'member');
  return { title, entries, members, origin: 'server', createdAt: Date.now() };
}
