import { compact } from 'es-toolkit';
import { formatAcres, formatNumber } from '../format';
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
  const coverage = computeCoverage({
    ...decodeTrack(content),
    boundary: fieldBoundary,
    swathWidthFt: track.swathWidthFt,
    source: track.source,
  });
  return { ...coverage, track };
}

function describeCoveredAcres({ track, coveredAcres, passes }: RecordCoverage) {
  if (coveredAcres === null) {
    return passes.length > 0
      ? 'No swath width was set, so coverage is not shown.'
      : 'Spray on and off was not logged, so only the track is shown.';
  }
  return track.source === 'import'
    ? `${formatAcres(coveredAcres)} covered inside the boundary.`
    : `Estimate: about ${formatNumber(coveredAcres, coveredAcres < 10 ? 1 : 0)} ac covered, from phone positions and a swath of ${formatNumber(track.swathWidthFt ?? 0, 1, 0)} ft.`;
}

export function describeCoverage(coverage: RecordCoverage): {
  sourceText: string;
  coverageText: string;
} {
  const { source, fileName } = coverage.track;
  return {
    sourceText:
      source === 'import' ? `Imported log: ${fileName}` : 'Phone GPS track',
    coverageText: describeCoveredAcres(coverage),
  };
}
