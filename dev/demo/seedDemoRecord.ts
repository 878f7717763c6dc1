import {
  computeAppliedMix,
  createRecordPrefill,
  encodeTrack,
  type ApplicationRecord,
  type Job,
} from '@swathline/domain';
import { pick, round } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { renderJpeg } from '../environment/renderJpeg';
import { SPRAY_PROFILES } from '../simulator/planTrips';
import { computeNoise } from '../tiles/landscape';
import { drawFieldPhoto } from './drawFieldPhoto';
import type { SeedContext } from './SeedContext';
import type { DemoCrew } from './seedDemoMembers';
import { simulateTrack } from './simulateTrack';

interface RecordSeed {
  assignee: DemoCrew[keyof DemoCrew];
  job: Job;
  fieldId: string;
  startAt: number;
  isPartial: boolean;
}

const PARTIAL_FIELD_RATIO = 0.4;

/** Writes one field's track, record and photo. */
export async function seedDemoRecord(
  { operation, listRows }: SeedContext,
  { assignee: { member, api }, job, fieldId, startAt, isPartial }: RecordSeed,
): Promise<ApplicationRecord> {
  const field = (await listRows('field')).find(({ id }) => id === fieldId)!;
  const prefill = createRecordPrefill({
    operation,
    job,
    field,
    member,
    products: await listRows('product'),
    loads: [],
    records: [],
  });
  const fieldPoints = simulateTrack(
    field.boundary,
    SPRAY_PROFILES[prefill.subject.method],
    startAt,
  );
  const fieldRatio = isPartial ? PARTIAL_FIELD_RATIO : 1;
  const points = fieldPoints.slice(0, fieldPoints.length * fieldRatio);
  const acresApplied = round(prefill.acresApplied * fieldRatio, 2);
  const endAt = points.at(-1)!.t;
  const work = { jobId: job.id, fieldId, startAt, endAt };
  const [lon, lat] = field.centroid;
  const variation = computeNoise(lon, lat, 0);
  const photoId = randomUUID();

  const track = await api.upsertRow(
    'track',
    { ...work, pointCount: points.length, swathWidthFt: member.swathWidthFt },
    { createdAt: endAt },
  );
  const record = await api.upsertRow(
    'record',
    {
      ...work,
      ...prefill.subject,
      ...pick(prefill, ['rigId', 'licenceNo']),
      ...computeAppliedMix(prefill, acresApplied),
      acresApplied,
      windMph: isPartial ? 12 : Math.round(4 + variation * 5),
      windDir: 140 + 10 * Math.round(variation * 5),
      tempF: Math.round(71 + variation * 9),
      isPartial,
      trackId: track.id,
      importedTrackId: null,
      photoIds: [photoId],
      notes: isPartial ? 'Stopped for wind.' : '',
    },
    { createdAt: endAt },
  );
  await api.upsertRow(
    'photo',
    { recordId: record.id, takenAt: endAt, lon, lat },
    { entityId: photoId, createdAt: endAt },
  );
  await api.uploadTrack(track.id, encodeTrack(points));
  await api.uploadPhoto(photoId, await renderJpeg(drawFieldPhoto(variation)));
  return record;
}
