import { runInNewContext } from 'node:vm';
import { build } from 'esbuild';
import { range } from 'es-toolkit';
import { getDocumentProxy } from 'unpdf';
import { describe, expect, it } from 'vitest';
import {
  buildHazard,
  buildMember,
  buildPhoto,
  buildProductTotal,
  buildTrack,
  TEST_CENTER,
  TEST_TIME_MS,
} from '../../../test/builders';
import {
  buildOrientedJpeg,
  buildPassTrackFile,
  buildReportEntry,
  extractPageTexts,
  listImagePlacements,
} from '../../../test/support/reportSamples';
import { findNearbyHazards } from '../geometry';
import type { Track } from '../model';
import { createReportPdf } from './createReportPdf';
import type { ReportEntry, ReportInput } from './types';

const DISPATCHER = buildMember({ name: 'Dana Whitlock' });

const buildInput = (...entries: ReportEntry[]): ReportInput => ({
  title: 'Report',
  entries,
  createdAt: TEST_TIME_MS,
  origin: 'device',
  members: [DISPATCHER],
});
const renderPages = async (...entries: ReportEntry[]) =>
  extractPageTexts(await createReportPdf(buildInput(...entries)));

function buildTrackedEntry(overrides: Partial<Track>) {
  const track = buildTrack(overrides);
  return buildReportEntry(
    track.source === 'phone'
      ? { trackId: track.id }
      : { importedTrackId: track.id },
    { trackFile: { track, content: buildPassTrackFile() } },
  );
}

function expectTexts(text: string | undefined, expectedTexts: string[]) {
  expect(expectedTexts.filter(expected => !text?.includes(expected))).toEqual(
    [],
  );
}

describe('createReportPdf', () => {
  it('prints every value of a liquid record on one page', async () => {
    const entry = buildReportEntry({
      id: '3f2a9c1e-0000-4000-8000-000000000000',
      notes: 'Held a buffer on the east side.',
      productTotals: [
        buildProductTotal({ rate: 12, rateUnit: 'fl oz/ac', amount: 14.06 }),
        buildProductTotal({
          name: 'Lambda 1EC',
          isRestrictedUse: true,
          reiHours: 24,
        }),
      ],
    });
    const hazards = findNearbyHazards(
      { id: entry.record.fieldId, boundary: entry.record.fieldBoundary },
      {
        hazards: [
          buildHazard({ type: 'tower', heightFt: 190, point: TEST_CENTER }),
        ],
      },
    );
    const pages = await renderPages({ ...entry, hazards });
    expect(pages).toHaveLength(1);
    expectTexts(pages[0], [
      'Prairie Air Service 1 Airport Road, Alder, NE · License OP-000100',
      'Aerial Application Report Record 3F2A9C1E',
      'Larkin Farms 410 County Road 12, Alder, NE',
      'Home Quarter 40.80000, -98.50000 150.00 ac',
      'Sam Reyes License CA-000123 Pilot certificate 0000123 Aircraft N000AG',
      'Start Jul 14, 2026, 7:00 AM CDT End Jul 14, 2026, 8:00 AM CDT',
      'Wind 6 mph from 160° SSE Temperature 74 °F',
      'Crop Corn Target pest Gray leaf spot',
      '3 gal/ac, 450.0 gal in all',
      'Azoxy 2SC 00000-101 No 4 h 12 fl oz/ac 14.06 gal',
      'Lambda 1EC 00000-101 Yes 24 h 1 gal/ac 150.00 gal',
      'Do not enter until Jul 15, 2026, 8:00 AM CDT',
      'No track was recorded',
      'Tower, 190 ft · Mid-field',
      'Held a buffer on the east side.',
      'Applicator’s signature',
    ]);
    expect(pages[0]).not.toMatch(/AMENDED|VOID|PARTIAL/);
  });

  it('states no re-entry time for a dry product with reiHours=null', async () => {
    const urea = buildProductTotal({
      name: 'Urea',
      rate: 150,
      rateUnit: 'lb/ac',
      amount: 22_500,
      unit: 'lb',
      reiHours: null,
    });
    const [text] = await renderPages(
      buildReportEntry({ productTotals: [urea], sprayGalPerAc: null }),
    );
    expectTexts(text, ['Unknown 150 lb/ac 22,500.0 lb', 'RE-ENTRY Not known']);
  });

  it('fits an amended partial record with 6 products on one page, and labels it', async () => {
    const pages = await renderPages(
      buildReportEntry({
        isPartial: true,
        acresApplied: 60,
        revision: 3,
        revisedBy: DISPATCHER.id,
        notes: 'The wind picked up.',
        productTotals: range(6).map(() => buildProductTotal()),
      }),
    );
    expect(pages).toHaveLength(1);
    expectTexts(pages[0], [
      'AMENDED Revision 3, amended by Dana Whitlock',
      'PARTIAL This record covers 60.00 ac of the field’s 150.00 ac.',
    ]);
  });

  it('states the effective rate of a total that differs from rate × acres', async () => {
    const rate = { rate: 12, rateUnit: 'fl oz/ac' } as const;
    const [text] = await renderPages(
      buildReportEntry({
        productTotals: [
          buildProductTotal({ ...rate, name: 'Computed', amount: 14.06 }),
          buildProductTotal({ ...rate, name: 'Typed', amount: 20 }),
        ],
      }),
    );
    // 20 gal × 128 / 150 ac
    expect(text).toContain('they work out to: Typed, 17.1 fl oz/ac.');
  });

  it('marks every page of a void record', async () => {
    const reason = 'Wrong field. '.repeat(700);
    const voiding = {
      reason,
      shouldReapply: true,
      memberId: DISPATCHER.id,
      at: TEST_TIME_MS,
    };
    const pages = await renderPages(buildReportEntry({ voiding, revision: 2 }));
    expectTexts(pages[0], [
      'Voided by Dana Whitlock',
      'is to be flown again',
      'Reason: Wrong field.',
    ]);
    expect(pages.map(text => text.endsWith('VOID'))).toEqual([
      true,
      true,
      true,
    ]);
  });

  // 150 ac is a square of 2,556 ft, so one pass 100 ft wide covers 5.87 ac.
  it.each([
    [{}, 'Phone GPS track Estimate: about 5.9 ac covered'],
    [
      { source: 'import', fileName: 'log.zip' },
      'Imported log: log.zip 5.87 ac covered inside the boundary, with a swath of 100 ft.',
    ],
    [
      {
        source: 'import',
        startAt: Date.parse('2026-07-14T04:00Z'),
        endAt: Date.parse('2026-07-14T04:59Z'),
      },
      'from another day (Jul 13, 2026)',
    ],
    [{ swathWidthFt: null }, 'No swath width was set'],
  ] as const)(
    'labels the coverage of a track with %j',
    async (track, expected) => {
      const [text] = await renderPages(
        buildTrackedEntry({ swathWidthFt: 100, ...track }),
      );
      expect(text).toContain(expected);
    },
  );

  it('explains an unavailable track, an unavailable photo and a damaged photo', async () => {
    const photos = [null, new Uint8Array([0xff, 0xd8, 1])].map(content => ({
      photo: undefined,
      content,
    }));
    const pages = await renderPages(
      buildReportEntry({ trackId: buildTrack().id }, { photos }),
    );
    expectTexts(pages.join(), [
      'The track is not on the device that made this report.',
      'This photo is not on the device that made this report. Photo 1',
      'This photo cannot be read. Photo 2',
    ]);
  });

  it('keeps accented names, and replaces a character without a glyph', async () => {
    const [text] = await renderPages(
      buildReportEntry({
        customer: 'Nguyễn Thị Phương'.normalize('NFD'),
        applicatorName: 'Łukasz Dvořák-Őry',
        fieldName: 'Cañada 农\u200B🌽',
      }),
    );
    expectTexts(text, [
      'Nguyễn Thị Phương',
      'Łukasz Dvořák-Őry',
      'Cañada \uFFFD\uFFFD',
    ]);
  });

  it('prints all text of a record at every limit inside the margins', async () => {
    const name = 'Ж'.repeat(200);
    const entry = buildReportEntry({
      operationName: name,
      customer: name,
      targetPest: name,
      notes: `${'Ж'.repeat(999)}\n`.repeat(10),
      productTotals: range(100).map(() => buildProductTotal({ name })),
    });
    const pdf = await getDocumentProxy(
      await createReportPdf(buildInput(entry)),
    );
    let characterCount = 0;
    for (const pageNumber of range(1, pdf.numPages + 1)) {
      const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
      for (const { str, transform, width } of items.filter(
        item => 'str' in item,
      )) {
        const [, , , , x, y] = transform;
        expect([
          x >= 39.9,
          x + width <= 572.1,
          y >= 30,
          y <= 752,
        ]).not.toContain(false);
        characterCount += str.split('Ж').length - 1;
      }
    }
    expect(characterCount).toBe(103 * 200 + 9990);
  });

  it('draws a photo upright for each EXIF orientation', async () => {
    const photos = await Promise.all(
      range(1, 9).map(async orientation => ({
        photo: buildPhoto(),
        content: await buildOrientedJpeg(orientation),
      })),
    );
    const pdf = await createReportPdf(
      buildInput(buildReportEntry({}, { photos })),
    );
    // The EXIF standard's table: the visual sides of the first stored row and column.
    expect(await listImagePlacements(pdf)).toEqual([
      'top left',
      'top right',
      'bottom right',
      'bottom left',
      'left top',
      'right top',
      'right bottom',
      'left bottom',
    ]);
  });

  it('opens several records with a summary that counts a repeated field once', async () => {
    const first = buildReportEntry();
    const { jobId, fieldId } = first.record;
    const repeat = buildReportEntry({
      jobId,
      fieldId,
      startAt: TEST_TIME_MS + 1,
    });
    const pages = await renderPages(
      first,
      repeat,
      buildReportEntry({ acresApplied: 40.25 }),
    );
    expect(pages).toHaveLength(4);
    expectTexts(pages[0], [
      'Application Summary',
      'Duplicate',
      '3 records · 190.25 ac',
    ]);
  });

  it('runs with only the globals of React Native, without Buffer or process', async () => {
    const { outputFiles } = await build({
      entryPoints: ['domain/src/report/index.ts'],
      bundle: true,
      write: false,
      globalName: 'report',
    });
    const input = JSON.stringify(
      buildInput(buildReportEntry({ customer: 'Trần Đức' })),
    );
    const pdf = await runInNewContext(
      `${outputFiles[0]!.text}; report.createReportPdf(${input})`,
      { TextDecoder, TextEncoder, atob, setTimeout, structuredClone },
    );
    expect((await extractPageTexts(pdf))[0]).toContain('Trần Đức');
  });
});
