import { z } from 'zod';
import { writeTrackGeoJson, writeTrackGpx, writeTrackKml } from '../cockpit';
import { decodeTrack } from '../tracks';
import type { TrackFile } from './recordMedia';

export const trackFormatSchema = z.enum(['gpx', 'kml', 'geojson']);
export type TrackFormat = z.infer<typeof trackFormatSchema>;

const TRACK_FORMATS = {
  gpx: { contentType: 'application/gpx+xml', writeTrack: writeTrackGpx },
  kml: {
    contentType: 'application/vnd.google-earth.kml+xml',
    writeTrack: writeTrackKml,
  },
  geojson: {
    contentType: 'application/geo+json',
    writeTrack: writeTrackGeoJson,
  },
};

export function createTrackExport(
  title: string,
  { track, content }: TrackFile,
  format: TrackFormat,
) {
  const { contentType, writeTrack } = TRACK_FORMATS[format];
  return {
    title,
    extension: format,
    contentType,
    content: writeTrack(title, {
      ...decodeTrack(content),
      source: track.source,
    }),
  };
}
