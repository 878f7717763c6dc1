import assert from 'node:assert/strict';
import { groupBy, sumBy } from 'es-toolkit';
import { z } from 'zod';
import { assertWithin } from './assertWithin';
import type { CorpusCheck } from './types';

/** Each field is rounded to 0.01 ac, and each reference value to 0.0001 ac. */
const ACRES_TOLERANCE_PER_FIELD = 0.0052;

const referenceSchema = z.object({
  assumed_crs: z.string().default('EPSG:4326'),
  area_feature_count: z.number(),
  total_acres: z.number(),
  multipart_feature_count: z.number(),
  feature_with_holes_count: z.number(),
  first_feature_acres: z.array(z.number().nullable()),
});

function assertAcres(
  name: string,
  fields: { acres: number }[],
  expectedAcres: number,
): void {
  assertWithin(
    name,
    sumBy(fields, field => field.acres),
    expectedAcres,
    fields.length * ACRES_TOLERANCE_PER_FIELD,
  );
}

export const checkBoundaryFile: CorpusCheck = async ({
  path,
  entry,
  importRunner,
}) => {
  const reference = referenceSchema.parse(entry);
  const parsing = importRunner.runTask('parseBoundaries', { path });
  if (reference.assumed_crs !== 'EPSG:4326') {
    await assert.rejects(parsing, /projected coordinates and no \.prj/);
    return 'refused: projected, without a .prj';
  }
  const { fields, skipped } = await parsing;
  const fieldsByFeature = groupBy(fields, field => field.featureNumber);
  const features = Object.values(fieldsByFeature);
  assert.deepEqual(
    {
      areaFeatureCount: features.length,
      skippedAreaCount: skipped.filter(
        ({ reason }) => !reason.includes('a point'),
      ).length,
      multipartCount: features.filter(parts => parts.length > 1).length,
      withHolesCount: features.filter(parts =>
        parts.some(
          part => JSON.parse(part.boundaryJson).coordinates.length > 1,
        ),
      ).length,
    },
    {
      areaFeatureCount: reference.area_feature_count,
      skippedAreaCount: 0,
      multipartCount: reference.multipart_feature_count,
      withHolesCount: reference.feature_with_holes_count,
    },
  );
  assertAcres('total acres', fields, reference.total_acres);
  reference.first_feature_acres.forEach((acres, index) =>
    assertAcres(
      `feature ${index + 1} acres`,
      fieldsByFeature[index + 1] ?? [],
      acres ?? 0,
    ),
  );
  return `${fields.length} fields, ${sumBy(fields, field => field.acres).toFixed(2)} ac, ${skipped.length} skipped`;
};
