import type { Options } from 'csv-parse';
import { parse } from 'csv-parse/sync';

const DELIMITERS = [',', ';', '\t', '|'];
export const HEADER_SEARCH_BYTES = 64 * 1024;

const BASE_OPTIONS = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  trim: true,
} satisfies Options;

/**
 * Finds the delimiter and the first row that satisfies `isHeader`, below any title rows.
 * The returned `options` make csv-parse emit the rows that follow it.
 */
export function findCsvHeader(
  content: Buffer,
  isHeader: (cells: string[]) => boolean,
) {
  for (const delimiter of DELIMITERS) {
    const options = { ...BASE_OPTIONS, delimiter };
    const rows = parse(content.subarray(0, HEADER_SEARCH_BYTES), {
      ...options,
      skip_records_with_error: true,
      to: 200,
    });
    const index = rows.findIndex(isHeader);
    if (index >= 0) {
      return {
        names: rows[index]!,
        firstRowNumber: index + 2,
        options: { ...options, from: index + 2 },
      };
    }
  }
  return null;
}
