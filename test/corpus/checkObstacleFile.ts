import assert from 'node:assert/strict';
import { countBy } from 'es-toolkit';
import { z } from 'zod';
import type { ObstacleEntry } from '../../server/src/importers/obstacles/obstacleEntry';
import { readObstacleFiles } from '../../server/src/importers/obstacles/readObstacleFiles';
import { assertWithin } from './assertWithin';
import type { CorpusCheck } from './types';

const referenceSchema = z.object({
  record_count: z.number(),
  type_counts: z.record(z.string(), z.number()).optional(),
  first_records: z
    .array(
      z.object({
        oas: z.string(),
        latitude: z.number(),
        longitude: z.number(),
        type: z.string(),
        agl_feet: z.number(),
        amsl_feet: z.number(),
      }),
    )
    .default([]),
});

export const checkObstacleFile: CorpusCheck = async ({ path, entry }) => {
  const reference = referenceSchema.parse(entry);
  const obstacles: ObstacleEntry[] = [];
  const reading = readObstacleFiles(
    [path],
    batch => void obstacles.push(...batch),
  );
  if (entry.file.includes('change_list')) {
    await assert.rejects(reading, ({ cause }: Error) =>
      /is an FAA change list/.test(String(cause)),
    );
    return 'refused: a change list';
  }
  const { obstacleCount, fileDate } = await reading;
  assert.equal(obstacleCount, reference.record_count);
  if (reference.type_counts) {
    assert.deepEqual(
      countBy(obstacles, ({ type }) => type),
      reference.type_counts,
    );
  }
  reference.first_records.forEach((expected, index) => {
    const { obstacleNo, type, heightAglFt, heightAmslFt, point } =
      obstacles[index]!;
    assert.deepEqual(
      [obstacleNo, type, heightAglFt, heightAmslFt],
      [expected.oas, expected.type, expected.agl_feet, expected.amsl_feet],
    );
    assertWithin(`${obstacleNo} longitude`, point[0], expected.longitude, 1e-7);
    assertWithin(`${obstacleNo} latitude`, point[1], expected.latitude, 1e-7);
  });
  return `${obstacleCount} obstacles as of ${fileDate}`;
};
