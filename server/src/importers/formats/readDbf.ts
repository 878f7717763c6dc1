import { isUtf8 } from 'node:buffer';
import { normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';

const OFFSETS = {
  recordCount: 4,
  headerLength: 8,
  recordLength: 10,
  languageDriver: 29,
};
const DESCRIPTOR_OFFSETS = { type: 11, length: 16 };
const DESCRIPTOR_LENGTH = 32;
const HEADER_TERMINATOR = 0x0d;
const DELETED_FLAG = 0x2a;
const ENCODING_BY_LANGUAGE_DRIVER: Record<number, string> = {
  0x13: 'shift_jis',
  0x4d: 'gbk',
  0xc8: 'windows-1250',
  0xc9: 'windows-1251',
};

/** Many writers leave the language driver at its default whatever the encoding, so valid UTF-8 overrides it. */
function getEncoding(dbf: Buffer, records: Buffer, codePage: string): string {
  const label = codePage
    .trim()
    .replace(/^(ISO)?\W?8859\W?/i, 'iso-8859-')
    .replace(/^(ANSI )?(?=\d)/i, 'windows-');
  return (
    normalizeEncoding(label) ??
    (isUtf8(records)
      ? 'utf-8'
      : (ENCODING_BY_LANGUAGE_DRIVER[dbf.readUInt8(OFFSETS.languageDriver)] ??
        'windows-1252'))
  );
}

function parseCell(type: string, text: string): string | number {
  if (type === 'N' || type === 'F') {
    return Number.parseFloat(text);
  }
  return type === 'D'
    ? (text
        .match(/^([12]\d{3})(\d\d)(\d\d)$/)
        ?.slice(1)
        .join('-') ?? '')
    : text;
}

/** `start` and `end` are byte offsets in a record, whose first byte is its deletion flag. */
function readColumns(header: Buffer, decodeText: (bytes: Buffer) => string) {
  const columns: { name: string; type: string; start: number; end: number }[] =
    [];
  for (
    let descriptor = header.subarray(DESCRIPTOR_LENGTH);
    descriptor.length >= DESCRIPTOR_LENGTH &&
    descriptor[0] !== HEADER_TERMINATOR;
    descriptor = descriptor.subarray(DESCRIPTOR_LENGTH)
  ) {
    const start = columns.at(-1)?.end ?? 1;
    columns.push({
      name: decodeText(descriptor.subarray(0, DESCRIPTOR_OFFSETS.type)),
      type: String.fromCharCode(descriptor.readUInt8(DESCRIPTOR_OFFSETS.type)),
      start,
      end: start + descriptor.readUInt8(DESCRIPTOR_OFFSETS.length),
    });
  }
  return columns;
}

/**
 * `codePage` is the text of the .cpg file. A record that is flagged as deleted is null.
 * shpjs's parser shifts every cell after a padded header, and creates a decoder per cell.
 */
export function readDbf(dbf: Buffer, codePage = '') {
  const headerLength = dbf.readUInt16LE(OFFSETS.headerLength);
  const records = dbf.subarray(headerLength);
  const recordCount = dbf.readUInt32LE(OFFSETS.recordCount);
  const recordLength = Math.max(dbf.readUInt16LE(OFFSETS.recordLength), 1);
  if (records.length < recordCount * recordLength) {
    throw new RangeError(
      `.dbf records length: expected ${recordCount * recordLength}, received ${records.length}`,
    );
  }
  const decoder = new TextDecoder(getEncoding(dbf, records, codePage));
  const decodeText = (bytes: Buffer) =>
    decoder.decode(bytes).split('\0', 1)[0]!.trim();
  const columns = readColumns(dbf.subarray(0, headerLength), decodeText);
  return Array.from({ length: recordCount }, (_value, index) => {
    const offset = index * recordLength;
    const row: Record<string, string | number> = {};
    for (const { name, type, start, end } of columns) {
      row[name] = parseCell(
        type,
        decodeText(records.subarray(offset + start, offset + end)),
      );
    }
    return records[offset] === DELETED_FLAG ? null : row;
  });
}
