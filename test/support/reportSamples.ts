import {
  createLocalProjection,
  encodeTrack,
  type ApplicationRecord,
  type TrackPoint,
} from '@swathline/domain';
import type { ReportEntry } from '@swathline/domain/report';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { extractText, getDocumentProxy, getResolvedPDFJS } from 'unpdf';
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

function describeDirection(x = 0, y = 0): string {
  if (Math.abs(x) > Math.abs(y)) {
    return x > 0 ? 'right' : 'left';
  }
  return y > 0 ? 'top' : 'bottom';
}

/** For each image, the sides of the page toward which its first row and its first column lie. */
export async function listImagePlacements(pdf: Uint8Array): Promise<string[]> {
  const { OPS, Util } = await getResolvedPDFJS();
  const document = await getDocumentProxy(new Uint8Array(pdf));
  const placements: string[] = [];
  for (const pageNumber of range(1, document.numPages + 1)) {
    const page = await document.getPage(pageNumber);
    const { fnArray, argsArray } = await page.getOperatorList();
    const matrices = [[1, 0, 0, 1, 0, 0]];
    fnArray.forEach((operator, index) => {
      const matrix = matrices.at(-1)!;
      const [a = 0, b = 0, c, d] = matrix;
      if (operator === OPS.save) {
        matrices.push(matrix);
      } else if (operator === OPS.restore) {
        matrices.pop();
      } else if (operator === OPS.transform) {
        matrices.splice(-1, 1, Util.transform(matrix, argsArray[index]));
      } else if (operator === OPS.paintImageXObject) {
        placements.push(
          `${describeDirection(c, d)} ${describeDirection(-a, -b)}`,
        );
      }
    });
  }
  return placements;
}
