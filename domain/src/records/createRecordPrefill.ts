import { uniqBy } from 'es-toolkit';
import Fraction from 'fraction.js';
import { z } from 'zod';
import { isGroundRole, toFraction } from '../format';
import { getRemainingAcres, getUpcomingMixes } from '../loads';
import {
  mixRecipeSchema,
  mixSnapshotSchema,
  productTotalSchema,
  quantitySchema,
  recordSubjectSchema,
  shortTextSchema,
  type ApplicationRecord,
  type Field,
  type Job,
  type Load,
  type Member,
  type Operation,
  type Product,
  type RecordSubject,
} from '../model';
import { getFinishedFieldIds } from '../mutations';
import { createMixRecipe, sumFractions } from '../quantities';

/** A product as a record names it, before it has an amount. */
export const recordProductSchema = productTotalSchema.omit({
  amount: true,
  unit: true,
});
export type RecordProduct = z.infer<typeof recordProductSchema>;

/** Everything that a record copies when recording starts. It is plain JSON, to be stored with the draft. */
export const recordPrefillSchema = z.object({
  subject: recordSubjectSchema,
  /** The field's acres less its partial records. */
  acresApplied: quantitySchema,
  rigId: shortTextSchema,
  licenceNo: shortTextSchema,
  /** The marked loads that are applied first; empty when they hold the job's mix. */
  markedMixes: z.array(mixSnapshotSchema.pick({ acres: true, recipe: true })),
  /** The mix of the acres beyond `markedMixes`. */
  recipe: mixRecipeSchema,
  /** Every product of `markedMixes` and `recipe`. */
  products: z.array(recordProductSchema),
});
export type RecordPrefill = z.infer<typeof recordPrefillSchema>;

export interface RecordPrefillInput {
  operation: Operation;
  job: Job;
  field: Field;
  /** The applicator. */
  member: Member;
  /** At least the products of the job and of its marked loads, deleted ones included. */
  products: readonly Product[];
  /** The job's stored loads. */
  loads: readonly Load[];
  /** The job's records. */
  records: readonly ApplicationRecord[];
}

export function createRecordProduct(product: Product): RecordProduct {
  return recordProductSchema.parse({ ...product, productId: product.id });
}

function createRecordSubject({
  operation,
  job,
  field,
  member,
}: RecordPrefillInput): RecordSubject {
  const customer = job.customer || field.customer;
  const isGround = isGroundRole(member.role);
  return {
    operationName: operation.name,
    operationAddress: operation.address,
    operationLicenceNo: operation.licenceNo,
    timezone: operation.timezone,
    customer,
    customerAddress: job.customerAddress,
    fieldCustomer:
      field.customer.toLowerCase() === customer.toLowerCase()
        ? ''
        : field.customer,
    fieldName: field.name,
    fieldBoundary: field.boundary,
    fieldCentroid: field.centroid,
    fieldAcres: field.acres,
    crop: job.crop,
    targetPest: job.targetPest,
    method: isGround ? 'ground' : 'aerial',
    applicatorName: member.name,
    pilotCertificateNo: isGround ? '' : member.pilotCertificateNo,
  };
}

export function createRecordPrefill(input: RecordPrefillInput): RecordPrefill {
  const { job, field, member, products, records } = input;
  const acres = getFinishedFieldIds(job, records).has(field.id)
    ? toFraction(field.acres)
    : getRemainingAcres(job, field, records);
  const markedMixes = getUpcomingMixes(input, field.id);
  const lastMix = markedMixes.at(-1);
  // When marked loads cover the field, no load of the job's current mix exists, even for overlap acres.
  const recipe =
    lastMix &&
    sumFractions(markedMixes.map(mix => new Fraction(mix.acres))).gte(acres)
      ? lastMix.recipe
      : createMixRecipe(job, products);
  const lines = uniqBy(
    [...markedMixes.flatMap(mix => mix.recipe.lines), ...recipe.lines],
    line => line.productId,
  );
  return {
    subject: createRecordSubject(input),
    acresApplied: acres.valueOf(),
    rigId: member.rigId,
    licenceNo: member.licenceNo,
    markedMixes,
    recipe,
    products: lines.map(({ productId, name, rate, rateUnit }) => {
      const product = products.find(({ id }) => id === productId);
      return {
        productId,
        name,
        rate,
        rateUnit,
        epaRegistrationNo: product?.epaRegistrationNo ?? '',
        isRestrictedUse: product?.isRestrictedUse ?? false,
        reiHours: product?.reiHours ?? null,
      };
    }),
  };
}
