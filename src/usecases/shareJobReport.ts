import {
  formatJobReportTitle,
  REPORT_LIMITS,
  type ApplicationRecord,
  type ReportQueryOptions,
} from '@swathline/domain';
import { sumBy } from 'es-toolkit';
import { PROCESSING_TIMEOUT_MS } from '../api/recordRoutes';
import { findRowsByParentIds } from '../repositories/entityRepository';
import { shareServerFile } from '../services/shareGeneratedFile';
import type { UseCaseContext } from './UseCaseContext';

/** The server's PDF of the job that `record` belongs to; without photos when they exceed REPORT_LIMITS. */
export async function shareJobReport(
  context: UseCaseContext,
  record: ApplicationRecord,
): Promise<void> {
  const { jobId } = record;
  const photoCount = sumBy(
    await findRowsByParentIds(context.database, 'record', [jobId]),
    ({ photoIds }) => photoIds.length,
  );
  const query: ReportQueryOptions = {
    photos: photoCount > REPORT_LIMITS.photos ? 'omit' : 'include',
  };
  await shareServerFile(
    context,
    {
      title: formatJobReportTitle(record),
      extension: 'pdf',
      contentType: 'application/pdf',
    },
    {
      route: `/jobs/${jobId}/report`,
      query,
      idleTimeoutMs: PROCESSING_TIMEOUT_MS,
    },
  );
}
