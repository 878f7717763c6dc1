import { sumBy } from 'es-toolkit';
import { strToU8 } from 'fflate';

// dBASE III table with UTF-8 text.

const VERSION = 3;
const DESCRIPTOR_BYTES = 32;
const MAX_TEXT_BYTES = 254;
const DECIMAL_COUNT = 2;
const NUMBER_BYTES = 12;
const SPACE = 0x20;
const HEADER_TERMINATOR = 0x0d;
const FILE_TERMINATOR = 0x1a;
/** 1980-01-01 as years since 1900, month and day; constant so that equal input gives equal bytes. */
const UPDATE_DATE = [80, 1, 1];

/** Keys are column names of at most 10 ASCII characters. null is a missing number. */
export type DbfRow = Record<string, string | number | null>;

function isContinuationByte(byte = 0): boolean {
  return byte >= 0x80 && byte < 0xc0;
}

function encodeCell(value: DbfRow[string] = null): Uint8Array {
  if (typeof value !== 'string') {
    return strToU8(
      (value?.toFixed(DECIMAL_COUNT) ?? '').padStart(NUMBER_BYTES),
    );
  }
  const bytes = strToU8(value.replace(/[^\u0020-\uFFFF]+/g, ' '));
  let byteLength = MAX_TEXT_BYTES;
  while (isContinuationByte(bytes[byteLength])) {
    byteLength--;
  }
  return bytes.subarray(0, byteLength);
}

/** The first row determines the columns. Text is truncated to 254 bytes, between characters. */
export function writeDbf(rows: readonly DbfRow[]): Uint8Array {
  const columns = Object.entries(rows[0] ?? {}).map(([name, firstValue]) => {
    const cells = rows.map(row => encodeCell(row[name]));
    const width = cells.reduce((max, cell) => Math.max(max, cell.length), 1);
    return { name, isText: typeof firstValue === 'string', cells, width };
  });
  const headerBytes = DESCRIPTOR_BYTES * (columns.length + 1) + 1;
  // The first byte of a row is its deletion flag.
  const rowBytes = 1 + sumBy(columns, column => column.width);

  const bytes = new Uint8Array(headerBytes + rowBytes * rows.length + 1).fill(
    SPACE,
    headerBytes,
  );
  const view = new DataView(bytes.buffer);
  bytes.set([VERSION, ...UPDATE_DATE]);
  view.setUint32(4, rows.length, true);
  view.setUint16(8, headerBytes, true);
  view.setUint16(10, rowBytes, true);
  bytes[headerBytes - 1] = HEADER_TERMINATOR;
  bytes[bytes.length - 1] = FILE_TERMINATOR;

  let columnOffset = headerBytes + 1;
  columns.forEach(({ name, isText, cells, width }, columnIndex) => {
    const descriptorOffset = DESCRIPTOR_BYTES * (columnIndex + 1);
    bytes.set(strToU8(name), descriptorOffset);
    bytes.set(strToU8(isText ? 'C' : 'N'), descriptorOffset + 11);
    bytes.set([width, isText ? 0 : DECIMAL_COUNT], descriptorOffset + 16);
    cells.forEach((cell, rowIndex) =>
      bytes.set(cell, columnOffset + rowIndex * rowBytes),
    );
    columnOffset += width;
  });
  return bytes;
}
