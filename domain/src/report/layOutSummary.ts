import { uniq } from 'es-toolkit';
import { formatAcres, formatCount, formatDate, formatNumber } from '../format';
import type { ApplicationRecord } from '../model';
import { formatProductSummary, sumFractions } from '../quantities';
import { formatRecordNumber, isAcreageRepeated } from '../records';
import { joinSections, layOutText, type Block } from './blocks';
import { layOutLetterhead } from './layOutLetterhead';
import { layOutTable, type TableColumn } from './layOutTable';
import type { ReportFonts } from './ReportPage';
import { SECTION_GAP, TEXT_STYLES } from './reportStyle';

type SummaryRow = ApplicationRecord & { isRepeated: boolean };

const formatRecordDate = ({ startAt, timezone }: ApplicationRecord) =>
  formatDate(startAt, timezone, 'full');

const SUMMARY_COLUMNS: TableColumn<SummaryRow>[] = [
  { title: 'Date', weight: 58, formatCell: formatRecordDate },
  { title: 'Record', weight: 52, formatCell: formatRecordNumber },
  {
    title: 'Field',
    weight: 110,
    isBold: true,
    formatCell: row => row.fieldName,
  },
  { title: 'Customer', weight: 100, formatCell: row => row.customer },
  {
    title: 'Products',
    weight: 104,
    formatCell: row => formatProductSummary(row.productTotals),
  },
  {
    title: 'Acres',
    weight: 48,
    align: 'right',
    isBold: true,
    formatCell: row =>
      row.isRepeated ? 'Duplicate' : formatNumber(row.acresApplied, 2),
  },
];

/** The cover of a report of several records, which are in time order. */
export function layOutSummary(
  fonts: ReportFonts,
  records: readonly ApplicationRecord[],
): Block[] {
  const latestRecord = records.at(-1)!;
  const rows = records.map(record => ({
    ...record,
    isRepeated: isAcreageRepeated(record, records),
  }));
  const totalAcres = sumFractions(
    rows.map(row => (row.isRepeated ? 0 : row.acresApplied)),
  );
  const dates = uniq([records[0]!, latestRecord].map(formatRecordDate));
  return joinSections(
    [
      layOutLetterhead(fonts, latestRecord, {
        title: 'Application Summary',
        subtitle: dates.join(' – '),
      }),
      layOutTable(fonts, SUMMARY_COLUMNS, rows),
      layOutText(
        fonts,
        `${formatCount(rows.length, 'record')} · ${formatAcres(totalAcres)}`,
        { ...TEXT_STYLES.name, align: 'right' },
      ),
    ],
    SECTION_GAP,
  );
}
