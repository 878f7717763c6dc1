import {
  formatSelectionTitle,
  type RecordSelection,
  type ReportQueryOptions,
} from '@swathline/domain';
import { PROCESSING_TIMEOUT_MS } from '../api/recordRoutes';
import { shareServerFile } from '../services/shareGeneratedFile';
import type { UseCaseContext } from './UseCaseContext';

const CONTENT_TYPES = { csv: 'text/csv', pdf: 'application/pdf' };
export type ExportFormat = keyof typeof CONTENT_TYPES;

export function exportRecords(
  context: UseCaseContext,
  format: ExportFormat,
  query: RecordSelection & ReportQueryOptions,
): Promise<void> {
  return shareServerFile(
    context,
    {
      title: formatSelectionTitle(query),
      extension: format,
      contentType: CONTENT_TYPES[format],
    },
    {
      route: `/exports/records.${format}`,
      query,
      idleTimeoutMs: PROCESSING_TIMEOUT_MS,
    },
  );
}
