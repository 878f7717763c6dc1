import { z } from 'zod';
import { applicationRecordSchema } from '../model';

/** GET /records/:id/revisions. Oldest first; the last entry is the current record. */
export const recordRevisionsSchema = z.object({
  revisions: z.array(applicationRecordSchema),
});
export type RecordRevisions = z.infer<typeof recordRevisionsSchema>;
