import { expect, test } from 'vitest';
import {
  buildObstacleDat,
  buildZip,
} from '../../../../test/builders/importFiles';
import { createTemporaryFileWriter } from '../../../../test/support/createTemporaryFileWriter';
import { describeError } from '../../describeError';
import type { ObstacleEntry } from './obstacleEntry';
import { readObstacleFiles } from './readObstacleFiles';

const writeTemporaryFile = createTemporaryFileWriter();
const DAT = buildObstacleDat('02/01/27', [
  ['01-000001', '30 14 43.32N 087 42 12.20W', 1049],
]);
const CSV =
  'OAS,CITY,LATDEC,LONDEC,TYPE,AGL,AMSL,LIGHTING,ACTION,JDATE\n01-000001,PEÑA "N"  ,30.245367,-87.703389,TOWER   ,01049,02300,R,A,2027032 \n';

async function readContent(content: Uint8Array | string) {
  const entries: ObstacleEntry[] = [];
  const summary = await readObstacleFiles(
    [writeTemporaryFile('obstacles', content)],
    batch => void entries.push(...batch),
  );
  return { ...summary, entries };
}

test.each(
  Object.entries({
    '.DAT with CRLF': DAT,
    '.DAT with LF and no final newline': DAT.replaceAll('\r', '').trimEnd(),
    'Latin-1 CSV': Buffer.from(CSV, 'latin1'),
    'CSV with a title, semicolons and decimal commas': `\uFEFFObstacles\n${CSV.replaceAll(',', ';').replaceAll('.', ',')}`,
  }),
)('reads the same obstacle from %s', async (_name, content) => {
  expect(await readContent(content)).toMatchObject({
    obstacleCount: 1,
    fileDate: '2027-02-01',
    entries: [
      {
        obstacleNo: '01-000001',
        type: 'TOWER',
        point: [expect.closeTo(-87.703389, 6), expect.closeTo(30.245367, 6)],
        heightAglFt: 1049,
        heightAmslFt: 2300,
        lighting: 'R',
      },
    ],
  });
});

test.each<[string, Uint8Array | string, string]>([
  [
    'a .DAT change list',
    DAT.replace('OAS#', 'ACTION    OAS#').replace('01-', 'OLD       01-'),
    'change list',
  ],
  ['a CSV change list', CSV.replace(',A,', ',OLD,'), 'change list'],
  [
    'a .DAT cut within a height',
    DAT.slice(0, -45),
    'Line 5 is damaged or cut short',
  ],
  [
    'a CSV cut within a height',
    CSV.slice(0, -22),
    'Line 2 is damaged or cut short',
  ],
  [
    'a header without rows',
    buildObstacleDat('02/01/27', []),
    'lists no obstacles',
  ],
  ['a zip', buildZip({ 'DOF.DAT': DAT }), 'Unzip the download'],
])('refuses %s', async (_name, content, expectedMessage) => {
  expect(await readContent(content).catch(describeError)).toContain(
    expectedMessage,
  );
});
