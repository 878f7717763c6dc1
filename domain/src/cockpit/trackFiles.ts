import { RefusalError } from '../api';
import type { Track } from '../model';
import {
  findSprayedPasses,
  getLonLat,
  splitPointsAtGaps,
  splitTrackAtGaps,
  type TrackLog,
  type TrackLogPoint,
} from '../tracks';
import { createGpxPosition, writeGpx } from './gpx';
import {
  createKmlLine,
  createKmlPlacemark,
  createKmlPolygon,
  writeKml,
} from './kml';

export interface TrackFileContent extends TrackLog {
  source?: Track['source'];
}

function formatPointTime({ t }: TrackLogPoint): string | undefined {
  return t === null ? undefined : new Date(t).toISOString();
}

/** One segment per run between gaps; a sprayed point has the type "spraying". Throws RefusalError for swaths without points. */
export function writeTrackGpx(
  title: string,
  { points, swaths, source }: TrackFileContent,
): string {
  if (points.length === 0 && swaths.length > 0) {
    throw new RefusalError(
      'invalid_request',
      'This log has only swaths, which GPX cannot hold. Choose KML or GeoJSON.',
    );
  }
  const segments = splitPointsAtGaps(points, source).map(segment => ({
    trkpt: segment.map(point => ({
      ...createGpxPosition(getLonLat(point)),
      ele: point.alt ?? undefined,
      time: formatPointTime(point),
      type: point.spraying ? 'spraying' : undefined,
    })),
  }));
  return writeGpx({ trk: { name: title, trkseg: segments } });
}

export function writeTrackKml(
  title: string,
  { points, swaths, source }: TrackFileContent,
): string {
  return writeKml(title, [
    ...splitTrackAtGaps(points, source).map(line =>
      createKmlPlacemark('Track', 'track', { LineString: createKmlLine(line) }),
    ),
    ...findSprayedPasses(points, source).map((pass, index) =>
      createKmlPlacemark(`Pass ${index + 1}`, 'sprayed', {
        LineString: createKmlLine(pass),
      }),
    ),
    ...swaths.map((swath, index) =>
      createKmlPlacemark(`Swath ${index + 1}`, 'sprayed', {
        Polygon: createKmlPolygon(swath),
      }),
    ),
  ]);
}

/** One Point feature per fix, with all its values, then one Polygon feature per imported swath. */
export function writeTrackGeoJson(
  title: string,
  { points, swaths }: TrackFileContent,
): string {
  return JSON.stringify({
    type: 'FeatureCollection',
    name: title,
    features: [
      ...points.map(point => ({
        type: 'Feature',
        geometry: { type: 'Point', coordinates: getLonLat(point) },
        properties: {
          time: formatPointTime(point) ?? null,
          altitudeM: point.alt,
          speedMps: point.spd,
          spraying: point.spraying,
        },
      })),
      ...swaths.map(geometry => ({
        type: 'Feature',
        geometry,
        properties: { spraying: true },
      })),
    ],
  });
}
