import {
  computeSprayGal,
  findFieldConflict,
  formatAcres,
  formatRecordNumber,
  formatZoneName,
  getReentry,
  isAcreageRepeated,
  isDuplicateRecord,
  METHOD_LABELS,
  toWallClock,
  type ApplicationRecord,
  type ProductTotal,
} from '@swathline/domain';
import { stringify } from 'csv-stringify/sync';
import { groupBy, round } from 'es-toolkit';

type Cell = string | number | boolean | null | undefined;

interface CsvRecord extends ApplicationRecord {
  /** The job's records of the same field. */
  fieldRecords: ApplicationRecord[];
}

/** Text that a spreadsheet would turn into a date, or into a number without its leading or last digits. */
const REINTERPRETED_TEXT =
  /^(0\d+|\d{12,}|\d+e\d+|\d{1,4}[-/]\d{1,2}([-/]\d{1,4})?|\d{1,2}[-/]\d{4})$/i;

/** "2026-07-14 07:00", which spreadsheets of every locale read as a time. */
function formatLocalTime(timestamp: number, timeZone: string): string {
  const { date, hour, minute } = toWallClock(timestamp, timeZone);
  return `${date} ${[hour, minute].map(part => String(part).padStart(2, '0')).join(':')}`;
}

const getCountedAcres = (record: CsvRecord) =>
  isAcreageRepeated(record, record.fieldRecords) ? null : record.acresApplied;

/** Repeated on each row of a record. */
const RECORD_COLUMNS: Record<string, (record: CsvRecord) => Cell> = {
  Record: formatRecordNumber,
  Start: record => formatLocalTime(record.startAt, record.timezone),
  End: record => formatLocalTime(record.endAt, record.timezone),
  'Time zone': record => formatZoneName(record.startAt, record.timezone),
  Customer: record => record.customer,
  Field: record => record.fieldName,
  Partial: record => record.isPartial,
  Duplicate: record => isDuplicateRecord(record, record.fieldRecords),
  'Acres warning': record =>
    getCountedAcres(record) === null
      ? `Repeats another record, so its ${formatAcres(record.acresApplied)} are not counted.`
      : findFieldConflict(record, record.fieldRecords)?.text,
};

/** Filled only on a record's first row, so that each column can be summed. */
const SUM_COLUMNS: Record<string, (record: CsvRecord) => Cell> = {
  Acres: getCountedAcres,
  'Spray gal': record => computeSprayGal(record)?.round(1).valueOf(),
};

const PRODUCT_COLUMNS: Record<
  string,
  (product: ProductTotal, record: CsvRecord) => Cell
> = {
  Product: product => product.name,
  'EPA reg. no.': product => product.epaRegistrationNo,
  'Restricted use': product => product.isRestrictedUse,
  Rate: product => round(product.rate, 6),
  'Rate unit': product => product.rateUnit,
  Total: product => product.amount,
  'Total unit': product => product.unit,
  'Area of product (ac)': (_product, record) => getCountedAcres(record),
  'REI hours': product => product.reiHours,
};

const DETAIL_COLUMNS: Record<string, (record: CsvRecord) => Cell> = {
  'Re-entry': record => {
    const reentry = getReentry(record);
    return reentry.kind === 'restricted'
      ? formatLocalTime(reentry.endsAt, record.timezone)
      : null;
  },
  'Spray gal/ac': ({ sprayGalPerAc }) =>
    sprayGalPerAc && round(sprayGalPerAc, 6),
  Crop: record => record.crop,
  'Target pest': record => record.targetPest,
  Latitude: record => round(record.fieldCentroid[1], 5),
  Longitude: record => round(record.fieldCentroid[0], 5),
  'Customer address': record => record.customerAddress,
  'Field customer': record => record.fieldCustomer,
  'Wind mph': record => record.windMph,
  'Wind from (°T)': record => record.windDir,
  'Temperature (°F)': record => record.tempF,
  Method: record => METHOD_LABELS[record.method],
  Applicator: record => record.applicatorName,
  'Applicator license': record => record.licenceNo,
  'Pilot certificate': record => record.pilotCertificateNo,
  'Aircraft or rig': record => record.rigId,
  Operation: record => record.operationName,
  'Operation license': record => record.operationLicenceNo,
  Notes: record => record.notes,
  Revision: record => record.revision,
  Reviewed: record => record.review?.revision === record.revision,
  'Record ID': record => record.id,
  'Job ID': record => record.jobId,
};

function writeRows(rows: Cell[][], bom = false): string {
  return stringify(rows, {
    bom,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;\t]/,
    escape_formulas: true,
    cast: {
      boolean: value => (value ? 'Yes' : 'No'),
      string: text => (REINTERPRETED_TEXT.test(text) ? `'${text}` : text),
    },
  });
}

function listRecordRows(record: CsvRecord): Cell[][] {
  const readCells = (columns: typeof RECORD_COLUMNS) =>
    Object.values(columns).map(getCell => getCell(record));
  const recordCells = readCells(RECORD_COLUMNS);
  const sumCells = readCells(SUM_COLUMNS);
  const detailCells = readCells(DETAIL_COLUMNS);
  const products = record.productTotals.length ? record.productTotals : [null];
  return products.map((product, index) => [
    ...recordCells,
    ...sumCells.map(cell => (index === 0 ? cell : null)),
    ...Object.values(PRODUCT_COLUMNS).map(
      getCell => product && getCell(product, record),
    ),
    ...detailCells,
  ]);
}

/** With a byte order mark, without which Excel does not read UTF-8. */
export function writeCsvHeader(): string {
  const groups = [RECORD_COLUMNS, SUM_COLUMNS, PRODUCT_COLUMNS, DETAIL_COLUMNS];
  return writeRows([groups.flatMap(Object.keys)], true);
}

/** One row per record and product; a water run has one row. `jobRecords` holds every record of the same jobs. */
export function writeCsvRecords(
  records: readonly ApplicationRecord[],
  jobRecords: readonly ApplicationRecord[],
): string {
  const recordsByFieldId = groupBy(jobRecords, record => record.fieldId);
  return writeRows(
    records.flatMap(record =>
      listRecordRows({
        ...record,
        fieldRecords: recordsByFieldId[record.fieldId] ?? [],
      }),
    ),
  );
}
