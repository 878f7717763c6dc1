import { z } from 'zod';
import {
  nameSchema,
  positiveQuantitySchema,
  propertyTimestampsSchema,
  shortTextSchema,
  syncedRowShape,
} from './primitives';

export const operationSchema = z
  .object({
    ...syncedRowShape,
    name: nameSchema,
    /** IANA time zone name. */
    timezone: nameSchema,
    address: shortTextSchema,
    licenceNo: shortTextSchema,
  })
  .omit({ operationId: true });
export type Operation = z.infer<typeof operationSchema>;

export const roleSchema = z.enum([
  'pilot',
  'applicator',
  'driver',
  'dispatcher',
]);
export type Role = z.infer<typeof roleSchema>;

/** The properties that a member edits on their own row. */
export const memberProfileSchema = z.object({
  name: nameSchema,
  licenceNo: shortTextSchema,
  pilotCertificateNo: shortTextSchema,
  rigId: shortTextSchema,
  capacityGal: positiveQuantitySchema.nullable(),
  capacityLb: positiveQuantitySchema.nullable(),
  swathWidthFt: positiveQuantitySchema
    .max(500, 'Enter 500 ft or less.')
    .nullable(),
  shareLocation: z.boolean(),
});
export type MemberProfile = z.infer<typeof memberProfileSchema>;

export const EMPTY_MEMBER_PROFILE: Omit<MemberProfile, 'name'> = {
  licenceNo: '',
  pilotCertificateNo: '',
  rigId: '',
  capacityGal: null,
  capacityLb: null,
  swathWidthFt: null,
  shareLocation: false,
};

export const memberSchema = memberProfileSchema.extend({
  ...syncedRowShape,
  role: roleSchema,
  canDispatch: z.boolean(),
  isRemoved: z.boolean(),
  propertyTimestamps: propertyTimestampsSchema,
});
export type Member = z.infer<typeof memberSchema>;

export function isDispatcher(
  member: Pick<Member, 'role' | 'canDispatch'>,
): boolean {
  return member.role === 'dispatcher' || member.canDispatch;
}
