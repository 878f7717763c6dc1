import type { Color } from '@cantoo/pdf-lib';
import { noop, sum, sumBy } from 'es-toolkit';
import {
  getAlignmentRatio,
  selectFont,
  type ReportFonts,
  type ReportPage,
} from './ReportPage';
import {
  COLORS,
  CONTENT_HEIGHT,
  CONTENT_WIDTH,
  TEXT_STYLES,
  type TextStyle,
} from './reportStyle';

/** Measured content that a page break never splits. */
export interface Block {
  height: number;
  draw(page: ReportPage, x: number, y: number): void;
  /** Precedes the block when it starts a page. */
  continuationHeader?: Block;
}

const LINE_HEIGHT_RATIO = 1.32;
const COLUMN_GAP = 12;

export const measureBlocks = (blocks: readonly Block[]) =>
  sumBy(blocks, block => block.height);

export const createSpacer = (height: number): Block => ({ height, draw: noop });

export function createRule(
  width = CONTENT_WIDTH,
  height = 0.5,
  fill: Color = COLORS.border,
): Block {
  return {
    height,
    draw: (page, x, y) => page.drawBox({ x, y, width, height }, { fill }),
  };
}

/** One block per line; none for empty text. */
export function layOutText(
  fonts: ReportFonts,
  text: string,
  style: TextStyle,
  width = CONTENT_WIDTH,
): Block[] {
  const height = style.size * LINE_HEIGHT_RATIO;
  const offsetX = width * getAlignmentRatio(style);
  const lines = text
    ? selectFont(fonts, style).wrapText(text, style.size, width)
    : [];
  return lines.map(line => ({
    height,
    draw: (page, x, y) =>
      page.drawText(line, [x + offsetX, y + height / 2], style),
  }));
}

/** Unlike `layOutText`, keeps line breaks. Consecutive blank lines become one. */
export function layOutParagraphs(
  fonts: ReportFonts,
  text: string,
  style: TextStyle,
  width?: number,
): Block[] {
  const paragraphs = text ? text.replace(/\n\s*\n/g, '\n\n').split('\n') : [];
  return paragraphs.flatMap(paragraph =>
    layOutText(fonts, paragraph || ' ', style, width),
  );
}

export function stackBlocks(blocks: readonly Block[]): Block {
  return {
    height: measureBlocks(blocks),
    draw(page, x, y) {
      let blockY = y;
      for (const block of blocks) {
        block.draw(page, x, blockY);
        blockY += block.height;
      }
    },
  };
}

/** Divides `totalWidth` in proportion to `weights`. */
export function layOutColumns(
  weights: readonly number[],
  layOutColumn: (index: number, width: number) => Block[],
  totalWidth = CONTENT_WIDTH,
): Block {
  const unitWidth =
    (totalWidth - COLUMN_GAP * (weights.length - 1)) / sum(weights);
  const columns = weights.map((weight, index) => ({
    offsetX: sum(weights.slice(0, index)) * unitWidth + index * COLUMN_GAP,
    content: stackBlocks(layOutColumn(index, weight * unitWidth)),
  }));
  return {
    height: Math.max(...columns.map(({ content }) => content.height)),
    draw: (page, x, y) =>
      columns.forEach(({ offsetX, content }) =>
        content.draw(page, x + offsetX, y),
      ),
  };
}

export function layOutHeading(fonts: ReportFonts, title: string): Block {
  return stackBlocks([
    ...layOutText(fonts, title.toUpperCase(), TEXT_STYLES.overline),
    createSpacer(2),
  ]);
}

/** `header` stays with the first block, and repeats after each page break. */
export function attachHeader(header: Block, blocks: readonly Block[]): Block[] {
  return blocks.map((block, index) =>
    index === 0
      ? stackBlocks([header, block])
      : { ...block, continuationHeader: header },
  );
}

/** Separates the sections that have content by `gap`. */
export function joinSections(sections: Block[][], gap: number): Block[] {
  return sections
    .filter(blocks => blocks.length > 0)
    .flatMap(blocks => [createSpacer(gap), ...blocks])
    .slice(1);
}

/** One block per page. */
export function paginateBlocks(blocks: readonly Block[]): Block[] {
  const pages: Block[][] = [];
  let freeHeight = -1;
  for (const block of blocks) {
    const isSpacer = block.draw === noop;
    if (block.height > freeHeight && !isSpacer) {
      const header = block.continuationHeader ?? createSpacer(0);
      pages.push([header]);
      freeHeight = CONTENT_HEIGHT - header.height;
    }
    pages.at(-1)?.push(block);
    freeHeight -= block.height;
  }
  return pages.map(stackBlocks);
}
