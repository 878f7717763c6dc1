import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { calendarDateSchema, roundLonLat } from '@swathline/domain';
import { createImportRefusal } from '../createImportRefusal';
import {
  createChangeListRefusal,
  createRowRefusal,
  parseHeightFt,
  validateObstacleRow,
  type ObstacleRow,
} from './obstacleEntry';

const HEADER_LINE = /CURRENCY DATE|LATITUDE\s+LONGITUDE|^O[AR]S ?#|^\W*$/;
const ANGLE_PATTERN = /^ ?(\d{2,3}) ([0-5]\d) ([0-6]\d\.\d\d)([NSEW])$/;
/** Up to and including the lighting column. */
const MIN_ROW_LENGTH = 96;

/** "087 42 12.20W" gives -87.70338…; other text gives NaN. */
function parseAngle(text: string): number {
  const [, degrees, minutes, seconds, hemisphere] =
    text.match(ANGLE_PATTERN) ?? [];
  const sign = hemisphere === 'S' || hemisphere === 'W' ? -1 : 1;
  return (
    sign * (Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600)
  );
}

function parseCurrencyDate(prefix: string): string {
  if (
    /^(ACTION\s+O[AR]S|(OLD|NEW|ADD|DISMANTLE|REMOVE)\s+\w\w-\w{6} )/m.test(
      prefix,
    )
  ) {
    throw createChangeListRefusal();
  }
  const [, month, day, year] =
    prefix.match(/CURRENCY DATE\s*=\s*(\d\d)\/(\d\d)\/(\d+)/) ?? [];
  const date = calendarDateSchema.safeParse(
    `${year?.padStart(4, '20')}-${month}-${day}`,
  ).data;
  if (!date) {
    throw createImportRefusal(
      'This is not an FAA Digital Obstacle File: it has neither a CURRENCY DATE line nor the columns OAS, LATDEC, LONDEC and AGL. Unzip the download and import its .DAT or .CSV file.',
    );
  }
  return date;
}

/** `prefix` is the start of the file. */
export async function* readDatObstacles(
  path: string,
  prefix: Buffer,
): AsyncGenerator<ObstacleRow> {
  const date = parseCurrencyDate(prefix.toString('latin1'));
  const input = createReadStream(path, 'latin1');
  let lineNumber = 0;
  let lastRow = { lineNumber, length: 0, isShorterThanPrevious: false };
  try {
    for await (const line of createInterface({ input, crlfDelay: Infinity })) {
      lineNumber++;
      if (HEADER_LINE.test(line)) {
        continue;
      }
      const { length } = line.trimEnd();
      if (length < MIN_ROW_LENGTH) {
        throw createRowRefusal(lineNumber);
      }
      lastRow = {
        lineNumber,
        length,
        isShorterThanPrevious: length < lastRow.length,
      };
      yield validateObstacleRow(
        {
          obstacleNo: line.slice(0, 9).trim(),
          point: roundLonLat([
            parseAngle(line.slice(48, 61)),
            parseAngle(line.slice(35, 47)),
          ]),
          type: line.slice(62, 81).trim(),
          heightAglFt: parseHeightFt(line.slice(83, 88)),
          heightAmslFt: parseHeightFt(line.slice(89, 94)),
          lighting: line.slice(95, 96).trim(),
          date,
        },
        lineNumber,
      );
    }
  } finally {
    input.destroy();
  }
  if (lastRow.isShorterThanPrevious) {
    throw createRowRefusal(lastRow.lineNumber);
  }
}
