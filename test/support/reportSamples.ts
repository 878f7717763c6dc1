import {
  createLocalProjection,
  encodeTrack,
  type ApplicationRecord,
  type TrackPoint,
} from '@swathline/domain';
import type { ReportEntry } from '@swathline/domain/report';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { extractText } from 'unpdf';
import { buildRecord, TEST_CENTER, TEST_TIME_MS } from '../builders';

/** The text of each page, with all white space reduced to single spaces. */
export async function extractPageTexts(pdf: Uint8Array): Promise<string[]> {
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map(pageText => pageText.replace(/\s+/g, ' '));
}

export function buildReportEntry(
  recordOverrides: Partial<ApplicationRecord> = {},
  overrides: Partial<ReportEntry> = {},
): ReportEntry {
  const record = buildRecord(recordOverrides);
  return { record, hazards: [], trackFile: null, photos: [], ...overrides };
}

/** One sprayed pass of 1,200 m, northward through TEST_CENTER. */
export function buildPassTrackFile(): Uint8Array {
  const { unproject } = createLocalProjection(TEST_CENTER);
  return encodeTrack(
    range(21).map((index): TrackPoint => {
      const [lon, lat] = unproject([0, (index - 10) * 60]);
      const t = TEST_TIME_MS + index * 1000;
      return { t, lon, lat, alt: 600, spd: 60, spraying: true };
    }),
  );
}

/** 80 x 40 px as stored. */
export function buildOrientedJpeg(orientation: number): Promise<Buffer> {
  return sharp({
    create: { width: 80, height: 40, channels: 3, background: 'green' },
  })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}
