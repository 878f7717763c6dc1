import type { PDFDocument, PDFImage } from '@cantoo/pdf-lib';
import { attemptAsync, chunk } from 'es-toolkit';
import { imageMeta } from 'image-meta';
import { formatDateTime, joinDetails } from '../format';
import { formatDecimalDegrees } from '../geometry';
import {
  attachHeader,
  createSpacer,
  layOutColumns,
  layOutHeading,
  layOutText,
  type Block,
} from './blocks';
import type { ReportFonts, UnitTransform } from './ReportPage';
import { COLORS, TEXT_STYLES } from './reportStyle';
import type { ReportEntry, ReportOptions, ReportPhoto } from './types';

interface EmbeddedPhoto {
  image: PDFImage;
  transform: UnitTransform;
  /** Width over height, upright. */
  aspectRatio: number;
}

/** Three rows fill a page. */
const FRAME_HEIGHT = 198;
const UPRIGHT_TRANSFORM: UnitTransform = [1, 0, 0, 1, 0, 0];

/** By EXIF orientation, which PDF viewers ignore. */
const ORIENTATION_TRANSFORMS: Record<number, UnitTransform> = {
  2: [-1, 0, 0, 1, 1, 0],
  3: [-1, 0, 0, -1, 1, 1],
  4: [1, 0, 0, -1, 0, 1],
  5: [0, -1, -1, 0, 1, 1],
  6: [0, -1, 1, 0, 0, 1],
  7: [0, 1, 1, 0, 0, 0],
  8: [0, 1, -1, 0, 1, 0],
};

const MISSING_PHOTO_TEXTS = {
  device: 'This photo is not on the device that made this report.',
  server: 'This photo has not reached the office yet.',
};

async function embedPhoto(
  pdf: PDFDocument,
  content: Uint8Array,
): Promise<EmbeddedPhoto> {
  const { type, orientation = 1 } = imageMeta(content);
  const image = await (type === 'png'
    ? pdf.embedPng(content)
    : pdf.embedJpg(content));
  const transform = ORIENTATION_TRANSFORMS[orientation] ?? UPRIGHT_TRANSFORM;
  const storedRatio = image.width / image.height;
  const swapsAxes = transform[0] === 0;
  return {
    image,
    transform,
    aspectRatio: swapsAxes ? 1 / storedRatio : storedRatio,
  };
}

/** `content` is the photo, or the reason for its absence. */
function layOutFrame(content: EmbeddedPhoto | string, width: number): Block {
  return {
    height: FRAME_HEIGHT,
    draw(page, x, y) {
      const centerX = x + width / 2;
      const centerY = y + FRAME_HEIGHT / 2;
      page.drawBox(
        { x, y, width, height: FRAME_HEIGHT },
        { fill: COLORS.inset },
      );
      if (typeof content === 'string') {
        const style = { ...TEXT_STYLES.muted, align: 'center' } as const;
        page.drawText(content, [centerX, centerY], style);
        return;
      }
      const imageWidth = Math.min(width, FRAME_HEIGHT * content.aspectRatio);
      const imageHeight = imageWidth / content.aspectRatio;
      const imageBox = {
        x: centerX - imageWidth / 2,
        y: centerY - imageHeight / 2,
        width: imageWidth,
        height: imageHeight,
      };
      page.drawImage(content.image, imageBox, content.transform);
    },
  };
}

function formatCaption(
  { photo }: ReportPhoto,
  index: number,
  timeZone: string,
) {
  return joinDetails([
    `Photo ${index + 1}`,
    photo && formatDateTime(photo.takenAt, timeZone),
    photo &&
      photo.lon !== null &&
      photo.lat !== null &&
      formatDecimalDegrees([photo.lon, photo.lat]),
  ]);
}

/** Two photos per row. A file that is missing or damaged leaves a frame that says so. */
export async function layOutPhotos(
  pdf: PDFDocument,
  fonts: ReportFonts,
  { record, photos }: ReportEntry,
  { origin }: ReportOptions,
): Promise<Block[]> {
  async function loadFrameContent({ content }: ReportPhoto) {
    if (!content) {
      return MISSING_PHOTO_TEXTS[origin];
    }
    const [, embeddedPhoto] = await attemptAsync(() =>
      embedPhoto(pdf, content),
    );
    return embeddedPhoto ?? 'This photo cannot be read.';
  }
  const cells = await Promise.all(
    photos.map(async (photo, index) => ({
      content: await loadFrameContent(photo),
      caption: formatCaption(photo, index, record.timezone),
    })),
  );
  const rows = chunk(cells, 2).map(rowCells =>
    layOutColumns([1, 1], (index, width) => {
      const cell = rowCells[index];
      return cell
        ? [
            createSpacer(3),
            layOutFrame(cell.content, width),
            createSpacer(3),
            ...layOutText(fonts, cell.caption, TEXT_STYLES.caption, width),
            createSpacer(8),
          ]
        : [];
    }),
  );
  return attachHeader(layOutHeading(fonts, 'Photos'), rows);
}
