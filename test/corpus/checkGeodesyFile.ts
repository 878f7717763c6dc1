import {
  computeAcres,
  computeBearingDeg,
  computeDistanceM,
  lonLatSchema,
  polygonSchema,
} from '@swathline/domain';
import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { assertWithin } from './assertWithin';
import type { CorpusCheck } from './types';

const vectorsSchema = z.object({
  polygons: z.array(
    z.object({
      name: z.string(),
      acres_rounded: z.number(),
      geometry: polygonSchema,
    }),
  ),
  point_pairs: z.array(
    z.object({
      name: z.string(),
      from: lonLatSchema,
      to: lonLatSchema,
      initial_true_bearing_degrees: z.number(),
      metres: z.number(),
    }),
  ),
});

export const checkGeodesyFile: CorpusCheck = async ({ path }) => {
  const vectors = vectorsSchema.parse(JSON.parse(await readFile(path, 'utf8')));
  for (const polygon of vectors.polygons) {
    assertWithin(
      `${polygon.name} acres`,
      computeAcres(polygon.geometry),
      polygon.acres_rounded,
      0,
    );
  }
  for (const pair of vectors.point_pairs) {
    assertWithin(
      `${pair.name} distanceM`,
      computeDistanceM(pair.from, pair.to),
      pair.metres,
      0.001,
    );
    assertWithin(
      `${pair.name} bearingDeg`,
      computeBearingDeg(pair.from, pair.to),
      pair.initial_true_bearing_degrees,
      1e-5,
    );
  }
  return `${vectors.polygons.length} areas, ${vectors.point_pairs.length} distances and bearings`;
};
