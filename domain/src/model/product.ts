import { z } from 'zod';
import {
  nameSchema,
  positiveQuantitySchema,
  quantitySchema,
  shortTextSchema,
  versionedRowShape,
} from './primitives';

/** The last three units are relative to the finished spray volume. */
export const rateUnitSchema = z.enum([
  'gal/ac',
  'qt/ac',
  'pt/ac',
  'fl oz/ac',
  'lb/ac',
  'oz/ac',
  'qt/100 gal',
  'lb/100 gal',
  '% v/v',
]);
export type RateUnit = z.infer<typeof rateUnitSchema>;

export const productFormSchema = z.enum(['liquid', 'dry']);
export type ProductForm = z.infer<typeof productFormSchema>;

export const productInputSchema = z.object({
  name: nameSchema,
  form: productFormSchema,
  rate: positiveQuantitySchema,
  rateUnit: rateUnitSchema,
  /** lb/gal. */
  density: positiveQuantitySchema
    .max(100, 'Enter pounds per gallon, 100 or less.')
    .nullable(),
  epaRegistrationNo: shortTextSchema,
  isRestrictedUse: z.boolean(),
  /** Restricted-entry interval; null is unknown and 0 is none. */
  reiHours: quantitySchema.max(8760, 'Enter hours, 8,760 or less.').nullable(),
});
export type ProductInput = z.infer<typeof productInputSchema>;

export const productSchema = productInputSchema.extend(versionedRowShape);
export type Product = z.infer<typeof productSchema>;
