import { compact } from 'es-toolkit';
import {
  formatAcres,
  formatDate,
  formatNumber,
  getCalendarDate,
} from '../format';
import type { Photo, RecordContent, Track } from '../model';
import { computeCoverage, decodeTrack, type Coverage } from '../tracks';

export const NO_TRACK_LABEL = 'No track was recorded';

export interface TrackFile {
  track: Track;
  /** The output of `encodeTrack`. */
  content: Uint8Array;
}

export interface RecordCoverage extends Coverage {
  track: Track;
  /** The log holds swath polygons, so `track.swathWidthFt` was not used. */
  hasLoggedSwaths: boolean;
}

/** In order of preference: an imported log is more precise than a phone's track. */
export function getRecordTrackIds({
  importedTrackId,
  trackId,
}: Pick<RecordContent, 'importedTrackId' | 'trackId'>): string[] {
  return compact([importedTrackId, trackId]);
}

/** The record's photos, except discarded ones. `photo` is undefined until its row arrives. */
export function listRecordPhotos(
  { photoIds }: Pick<RecordContent, 'photoIds'>,
  photos: readonly Photo[],
): { id: string; photo: Photo | undefined }[] {
  return photoIds
    .map(id => ({ id, photo: photos.find(photo => photo.id === id) }))
    .filter(({ photo }) => !photo?.deleted);
}

/** Clipped to the boundary that the record copied, so a later edit of the field changes nothing. */
export function computeRecordCoverage(
  { fieldBoundary }: Pick<RecordContent, 'fieldBoundary'>,
  { track, content }: TrackFile,
): RecordCoverage {
  const log = decodeTrack(content);
  const coverage = computeCoverage({
    ...log,
    boundary: fieldBoundary,
    swathWidthFt: track.swathWidthFt,
    source: track.source,
  });
  return { ...coverage, track, hasLoggedSwaths: log.swaths.length > 0 };
}

function describeCoveredAcres(coverage: RecordCoverage): string {
  const { track, coveredAcres, passes, hasLoggedSwaths } = coverage;
  if (coveredAcres === null) {
    return passes.length > 0
      ? 'No swath width was set, so coverage is not shown.'
      : 'Spray on and off was not logged, so only the track is shown.';
  }
  const swathText = `a swath of ${formatNumber(track.swathWidthFt ?? 0, 1, 0)} ft`;
  return track.source === 'import'
    ? `${formatAcres(coveredAcres)} covered inside the boundary${hasLoggedSwaths ? '' : `, with ${swathText}`}.`
    : `Estimate: about ${formatNumber(coveredAcres, coveredAcres < 10 ? 1 : 0)} ac covered, from phone positions and ${swathText}.`;
}

/** A log of an earlier application of the same field passes the distance check, so its date is stated. */
function describeImportedLog(track: Track, record: RecordContent): string {
  const getDate = (time: number) => getCalendarDate(time, record.timezone);
  const isOtherDay =
    getDate(track.startAt) > getDate(record.endAt) ||
    getDate(track.endAt ?? track.startAt) < getDate(record.startAt);
  const dateText = isOtherDay
    ? `, from another day (${formatDate(track.startAt, record.timezone, 'full')})`
    : '';
  return `Imported log: ${track.fileName}${dateText}`;
}

export function describeCoverage(
  coverage: RecordCoverage,
  record: RecordContent,
): { sourceText: string; coverageText: string } {
  const { track } = coverage;
  return {
    sourceText:
      track.source === 'import'
        ? describeImportedLog(track, record)
        : 'Phone GPS track',
    coverageText: describeCoveredAcres(coverage),
  };
}
