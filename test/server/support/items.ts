import { randomUUID } from 'node:crypto';
import {
  encodeTrack,
  type JobPlan,
  type MutableEntityName,
  type Mutation,
  type Payload,
} from '@swathline/domain';
import sharp from 'sharp';
import {
  buildFieldInput,
  buildJobPlan,
  buildMutation,
  buildRecordContent,
  buildUpsert,
  TEST_TIME_MS,
} from '../../builders';

export function buildItem<Name extends MutableEntityName>(
  entity: Name,
  payload: Payload<Name>,
  overrides?: Partial<Mutation>,
): Mutation {
  return buildMutation(buildUpsert(entity, payload), overrides);
}

export const buildFieldItem = (overrides?: Payload<'field'>) =>
  buildItem('field', buildFieldInput(overrides));

/** A field and a sent job on it. */
export function buildSentJobItems(assigneeId: string, plan?: Partial<JobPlan>) {
  const field = buildFieldItem();
  const job = buildItem('job', {
    ...buildJobPlan({ assigneeId, fieldIds: [field.entityId], ...plan }),
    status: 'sent',
  });
  return [field, job] as const;
}

export const buildRecordItem = (overrides?: Payload<'record'>) =>
  buildItem('record', {
    ...buildRecordContent(),
    jobId: randomUUID(),
    fieldId: randomUUID(),
    ...overrides,
  });

export const buildTrackItem = () =>
  buildItem('track', {
    jobId: randomUUID(),
    fieldId: randomUUID(),
    startAt: TEST_TIME_MS,
  });

export const buildPhotoItem = () =>
  buildItem('photo', { recordId: randomUUID(), takenAt: TEST_TIME_MS });

export function buildTrackFile(pointCount = 60): Buffer {
  const points = Array.from({ length: pointCount }, (_, index) => ({
    t: TEST_TIME_MS + index * 1000,
    lat: 40.8,
    lon: -98.5 + index * 1e-5,
    alt: 600,
    spd: 60,
    spraying: true,
  }));
  return Buffer.from(encodeTrack(points));
}

export function buildImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'green' } });
}
