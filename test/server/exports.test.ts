import type { ApplicationRecord } from '@swathline/domain';
import { parse } from 'csv-parse/sync';
import { range, sumBy } from 'es-toolkit';
import { extractImages } from 'unpdf';
import { v4 as createId } from 'uuid';
import { describe, expect, test } from 'vitest';
import {
  buildBoundary,
  buildField,
  buildHazard,
  buildPhoto,
  buildProduct,
  buildProductTotal,
  buildRecord,
  buildTrack,
  TEST_CENTER,
  TEST_TIME_MS,
} from '../builders';
import {
  buildOrientedJpeg,
  buildPassTrackFile,
  extractPageTexts,
  listImagePlacements,
} from '../support/reportSamples';
import { startServerFixture } from './support/startServerFixture';

const { createCrew } = await startServerFixture();
const VOIDING = {
  reason: 'Wrong field',
  shouldReapply: false,
  memberId: createId(),
  at: 1,
};

async function createOffice(records: Partial<ApplicationRecord>[]) {
  const crew = await createCrew();
  await crew.insertRows({
    record: records.map((overrides, index) =>
      buildRecord({ startAt: TEST_TIME_MS + index, ...overrides }),
    ),
  });
  const { api } = crew.dispatcher;
  return {
    ...crew,
    api,
    readCsv: async (query = '') =>
      parse<Record<string, string>>(
        (await api.get(`/exports/records.csv?${query}`)).content,
        { bom: true, columns: true },
      ),
    readPdf: async (path: string) =>
      extractPageTexts((await api.get(path)).content),
  };
}

describe('GET /exports/records.csv', () => {
  test('has one row per record and product, with acres on the first only and no void record', async () => {
    const { readCsv } = await createOffice([
      {
        productTotals: [
          buildProductTotal(),
          buildProductTotal({ name: 'Lambda 1EC', amount: 3.75 }),
        ],
      },
      { productTotals: [], acresApplied: 40.25 },
      { voiding: VOIDING },
    ]);
    expect(await readCsv()).toMatchObject([
      {
        Product: 'Azoxy 2SC',
        Total: '150',
        Acres: '150',
        'Spray gal': '450',
        Start: '2026-07-14 07:00',
        'Time zone': 'CDT',
        'Re-entry': '2026-07-14 12:00',
      },
      {
        Product: 'Lambda 1EC',
        Total: '3.75',
        Acres: '',
        'Spray gal': '',
        'Area of product (ac)': '150',
      },
      { Product: '', Acres: '40.25', Duplicate: 'No' },
    ]);
  });

  test('flags duplicates and counts their field once, also across date ranges', async () => {
    const repeated = { jobId: createId(), fieldId: createId() };
    const shared = { ...repeated, fieldId: createId(), acresApplied: 75 };
    const resumed = { ...repeated, fieldId: createId() };
    const { readCsv } = await createOffice([
      repeated,
      shared,
      shared,
      { ...resumed, isPartial: true, acresApplied: 60 },
      { ...resumed, acresApplied: 90 },
      { ...repeated, startAt: TEST_TIME_MS + 86_400_000 },
    ]);
    expect(
      (await readCsv()).map(row => `${row.Duplicate} ${row.Acres}`),
    ).toEqual(['Yes 150', 'Yes 75', 'Yes 75', 'No 60', 'No 90', 'Yes ']);
    expect(await readCsv('from=2026-07-15')).toMatchObject([
      {
        Duplicate: 'Yes',
        'Acres warning':
          'Repeats another record, so its 150.00 ac are not counted.',
        Acres: '',
        'Area of product (ac)': '',
      },
    ]);
  });

  test('warns when a partial and a whole record exceed their field', async () => {
    const work = { jobId: createId(), fieldId: createId() };
    const { readCsv } = await createOffice([
      { ...work, isPartial: true, acresApplied: 60 },
      work,
      {},
    ]);
    const warning = '210.00 ac are recorded on a field of 150.00 ac.';
    expect((await readCsv()).map(row => row['Acres warning'])).toEqual([
      warning,
      warning,
      '',
    ]);
  });

  test('keeps text as text and negative numbers as numbers, in UTF-8 with a BOM', async () => {
    const notes = 'Said "go",\nthen left';
    const { api, readCsv } = await createOffice([
      {
        customer: '=1+1',
        crop: '-2+3',
        fieldName: '12-30-5',
        applicatorName: 'Trần Đức',
        tempF: -4,
        notes,
      },
    ]);
    expect(await readCsv()).toMatchObject([
      {
        Customer: "'=1+1",
        Crop: "'-2+3",
        Field: "'12-30-5",
        'Pilot certificate': "'0000123",
        'EPA reg. no.': '00000-101',
        Applicator: 'Trần Đức',
        Longitude: '-98.5',
        'Temperature (°F)': '-4',
        Notes: notes,
      },
    ]);
    const { content } = await api.get('/exports/records.csv');
    expect(`${content}`).toMatch(/^\uFEFFRecord,.*\r\n/);
  });

  test("selects whole days in the operation's time zone, and a customer in any letter case", async () => {
    const { api, readCsv } = await createOffice([
      ...['14T04:59', '14T05:00', '15T04:59', '15T05:00'].map(time => ({
        startAt: Date.parse(`2026-07-${time}Z`),
      })),
      { customer: 'Larkin Farms East' },
    ]);
    const rows = await readCsv(
      'from=2026-07-14&to=2026-07-14&customer=larkin+FARMS',
    );
    expect(rows.map(row => row.Start)).toEqual([
      '2026-07-14 00:00',
      '2026-07-14 23:59',
    ]);
    const reversed = await api.get(
      '/exports/records.csv?from=2026-07-15&to=2026-07-14',
    );
    expect(reversed.status).toBe(400);
  });

  test('streams 450 records, which one PDF refuses', async () => {
    const { api, readCsv } = await createOffice(
      range(450).map(index => ({ acresApplied: index + 1 })),
    );
    expect(sumBy(await readCsv(), row => Number(row.Acres))).toBe(
      (450 * 451) / 2,
    );
    const { headers } = await api.get('/exports/records.csv');
    expect(headers.get('transfer-encoding')).toBe('chunked');
    expect((await api.get('/exports/records.pdf')).json).toMatchObject({
      message: expect.stringContaining(
        'up to 300 records, and this would have 450',
      ),
    });
  });
});

describe('PDF reports', () => {
  test('a report has the track and an upright photo, and survives a renamed product and a redrawn field', async () => {
    const { api, pilot, insertRows, readPdf } = await createOffice([]);
    const [field, product] = [buildField(), buildProduct()];
    const track = buildTrack({ createdBy: pilot.id, swathWidthFt: 100 });
    const photo = buildPhoto({ createdBy: pilot.id });
    const record = buildRecord({
      id: photo.recordId,
      fieldId: field.id,
      trackId: track.id,
      photoIds: [photo.id],
      productTotals: [buildProductTotal({ productId: product.id })],
    });
    const hazard = buildHazard({
      type: 'tower',
      heightFt: 190,
      point: TEST_CENTER,
    });
    await insertRows({
      field: [field],
      product: [product],
      track: [track],
      photo: [photo],
      record: [record],
      hazard: [hazard],
    });
    const path = `/records/${record.id}/report`;
    const readText = async () =>
      (await readPdf(path)).join().replace(/Printed .*? with/g, '');
    expect(await readText()).toMatch(
      /The track has not reached.*This photo has not reached/,
    );

    await pilot.api.uploadTrack(track.id, buildPassTrackFile());
    await pilot.api.uploadPhoto(photo.id, await buildOrientedJpeg(6));
    const text = await readText();
    expect(text).toMatch(
      /Home Quarter.*Azoxy 2SC.*about 5.9 ac.*Tower, 190 ft · Mid-field/,
    );
    const { content } = await api.get(path);
    expect(await extractImages(new Uint8Array(content), 2)).toMatchObject([
      { width: 40, height: 80 },
    ]);
    expect(await listImagePlacements(content)).toEqual(['top left']);
    const gpx = await api.get(`/tracks/${track.id}/export?format=gpx`);
    expect(`${gpx.content}`.match(/<trkpt/g)).toHaveLength(21);

    await insertRows({
      product: [{ ...product, name: 'Renamed' }],
      field: [
        {
          ...field,
          name: 'Redrawn',
          acres: 40,
          boundary: buildBoundary(40, [-97, 41]),
        },
      ],
    });
    expect(await readText()).toBe(text);
  });

  test("a job's or customer's report sums its records and leaves out void ones", async () => {
    const jobId = createId();
    const { api, readPdf } = await createOffice([
      { jobId },
      { jobId, acresApplied: 40.25, customer: 'Cedar Bend Ag' },
      { jobId, voiding: VOIDING },
      { acresApplied: 10 },
    ]);
    const jobPages = await readPdf(`/jobs/${jobId}/report`);
    expect(jobPages).toHaveLength(3);
    expect(jobPages[0]).toContain('2 records · 190.25 ac');
    const [summary] = await readPdf(
      '/exports/records.pdf?customer=Larkin+Farms',
    );
    expect(summary).toContain('2 records · 160.00 ac');
    expect((await api.get('/exports/records.pdf?to=2020-01-01')).outcome).toBe(
      'not_found',
    );
  });
});
