import assert from 'node:assert/strict';
import { decodeTrack } from '@swathline/domain';
import { z } from 'zod';
import { assertWithin } from './assertWithin';
import type { CorpusCheck } from './types';

const referenceSchema = z.object({
  record_count: z.number(),
  timing: z.object({ start_time: z.string(), end_time: z.string() }).optional(),
});

export const checkLogFile: CorpusCheck = async ({
  path,
  entry,
  importRunner,
}) => {
  const { record_count: recordCount, timing } = referenceSchema.parse(entry);
  const log = await importRunner.runTask('parseLog', { path });
  const { points, swaths } = decodeTrack(log.encodedTrack);
  assert.equal(points.length + log.swathCount, recordCount);
  if (timing && points.length > 0) {
    const times = points.map(point => point.t ?? NaN);
    assertWithin(
      'startAt',
      Math.min(...times),
      Date.parse(timing.start_time),
      1,
    );
    assertWithin('endAt', Math.max(...times), Date.parse(timing.end_time), 1);
  }
  await assert.rejects(importRunner.runTask('parseBoundaries', { path }), {
    code: 'import_refused',
  });
  const sprayingCount = points.filter(point => point.spraying).length;
  return `${points.length} points (${sprayingCount} spraying), ${swaths.length} sprayed swaths, swathWidthFt=${log.swathWidthFt}; refused as boundaries`;
};
