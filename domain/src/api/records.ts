import { z } from 'zod';
import {
  applicationRecordSchema,
  calendarDateSchema,
  shortTextSchema,
} from '../model';

/** GET /records/:id/revisions. Oldest first; the last entry is the current record. */
export const recordRevisionsSchema = z.object({
  revisions: z.array(applicationRecordSchema),
});
export type RecordRevisions = z.infer<typeof recordRevisionsSchema>;

/** The size of one PDF from the server. */
export const REPORT_LIMITS = { records: 300, photos: 400 } as const;

/** Dates are those of a record's start in the operation's time zone, both inclusive. */
export const recordSelectionSchema = z
  .object({
    from: calendarDateSchema.optional(),
    to: calendarDateSchema.optional(),
    /** The whole name, in any letter case. */
    customer: shortTextSchema.optional(),
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    message: 'The last day is before the first day.',
  });
export type RecordSelection = z.infer<typeof recordSelectionSchema>;

export const reportOptionsSchema = z.object({
  photos: z.enum(['include', 'omit']).default('include'),
});
export type ReportQueryOptions = z.infer<typeof reportOptionsSchema>;
