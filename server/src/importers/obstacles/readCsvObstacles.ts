import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { addCalendarDays, normalizeColumnName } from '@swathline/domain';
import { parse } from 'csv-parse';
import { memoize, noop } from 'es-toolkit';
import { findCsvHeader } from '../formats/findCsvHeader';
import { parseDecimal } from '../logs/logColumns';
import {
  createChangeListRefusal,
  createRowRefusal,
  parseHeightFt,
  validateObstacleRow,
  type ObstacleRow,
} from './obstacleEntry';

const REQUIRED_COLUMNS = ['oas', 'latdec', 'londec', 'agl'];
const CHANGE_LIST_ACTION = /^(OLD|NEW|DISMANTLE|REMOVE)/i;

export function findObstacleCsvHeader(prefix: Buffer) {
  return findCsvHeader(prefix, cells => {
    const names = cells.map(normalizeColumnName);
    return REQUIRED_COLUMNS.every(name => names.includes(name));
  });
}

/** Converts YYYYDDD to YYYY-MM-DD, and other text to the empty string. */
function convertOrdinalDate(text: string): string {
  return /^(19[7-9]|20\d)\d[0-3]\d\d$/.test(text)
    ? addCalendarDays(`${text.slice(0, 4)}-01-01`, Number(text.slice(4)) - 1)
    : '';
}

/** The CSV has no currency date, so each row is dated by its last action. */
export async function* readCsvObstacles(
  path: string,
  header: NonNullable<ReturnType<typeof findObstacleCsvHeader>>,
): AsyncGenerator<ObstacleRow> {
  const names = header.names.map(normalizeColumnName);
  const columnCount = names.findLastIndex(Boolean) + 1;
  const getDate = memoize(convertOrdinalDate);
  // An error of either stream ends the iteration with that error.
  const rows: AsyncIterable<string[]> = pipeline(
    createReadStream(path),
    parse(header.options),
    noop,
  );
  let lineNumber = header.firstRowNumber - 1;
  for await (const cells of rows) {
    lineNumber++;
    const getCell = (name: string) => cells[names.indexOf(name)]?.trim() ?? '';
    if (!cells.some(Boolean) || /^oas$/i.test(getCell('oas'))) {
      continue;
    }
    if (cells.length < columnCount) {
      throw createRowRefusal(lineNumber);
    }
    if (CHANGE_LIST_ACTION.test(getCell('action'))) {
      throw createChangeListRefusal();
    }
    yield validateObstacleRow(
      {
        obstacleNo: getCell('oas'),
        point: [
          parseDecimal(getCell('londec')),
          parseDecimal(getCell('latdec')),
        ],
        type: getCell('type'),
        heightAglFt: parseHeightFt(getCell('agl')),
        heightAmslFt: parseHeightFt(getCell('amsl')),
        lighting: getCell('lighting'),
        date: getDate(getCell('jdate')),
      },
      lineNumber,
    );
  }
}
