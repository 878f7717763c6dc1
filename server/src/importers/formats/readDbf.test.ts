import { expect, test } from 'vitest';
import { writeDbf } from '../../../../domain/src/cockpit/writeDbf';
import { readDbf } from './readDbf';

test.each([
  [undefined, 'Peña'],
  ['System', 'Peña'],
  ['88591', 'Peña'],
  ['ANSI 1250', 'Peńa'],
  ['1251\r\n', 'Pe\u0441a'],
])('decodes the byte 0xF1 with codePage=%j', (codePage, expectedName) => {
  const dbf = Buffer.from(writeDbf([{ NAME: 'Pe?a' }]));
  dbf.write('Peña', dbf.indexOf('Pe?a'), 'latin1');
  expect(readDbf(dbf, codePage)).toEqual([{ NAME: expectedName }]);
});

test('reads numbers, dates and deletion flags after a padded header', () => {
  const row = { DATE: '20270701', NAME: 'North', RATE: 12.5 };
  const source = Buffer.from(writeDbf([row, row]));
  const headerLength = source.readUInt16LE(8);
  const padding = Buffer.alloc(263);
  source.write('D', 32 + 11);
  source.write('*', headerLength);
  source.writeUInt16LE(headerLength + padding.length, 8);
  expect(
    readDbf(
      Buffer.concat([
        source.subarray(0, headerLength),
        padding,
        source.subarray(headerLength),
      ]),
    ),
  ).toEqual([null, { ...row, DATE: '2027-07-01' }]);
});
