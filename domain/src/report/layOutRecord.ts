import { formatDate } from '../format';
import type { ApplicationRecord } from '../model';
import { formatRecordNumber, METHOD_LABELS } from '../records';
import {
  attachHeader,
  createRule,
  createSpacer,
  joinSections,
  layOutColumns,
  layOutHeading,
  layOutParagraphs,
  layOutText,
  measureBlocks,
  type Block,
} from './blocks';
import { layOutLetterhead } from './layOutLetterhead';
import { layOutMapSection } from './layOutMapSection';
import { layOutReentryBanner, layOutStatusBanners } from './recordBanners';
import { layOutFactPanel, layOutParties, layOutProducts } from './recordFacts';
import type { ReportFonts } from './ReportPage';
import {
  COLORS,
  CONTENT_HEIGHT,
  SECTION_GAP,
  TEXT_STYLES,
} from './reportStyle';
import type { ReportEntry, ReportOptions } from './types';

const MIN_MAP_HEIGHT = 150;
const MAX_MAP_HEIGHT = 330;

function layOutSignature(
  fonts: ReportFonts,
  { applicatorName }: ApplicationRecord,
): Block {
  const labels = [`Applicator’s signature · ${applicatorName}`, 'Date'];
  return layOutColumns([351, 169], (index, width) => [
    createSpacer(24),
    createRule(width, 0.6, COLORS.text),
    createSpacer(2),
    ...layOutText(fonts, labels[index]!, TEXT_STYLES.caption, width),
  ]);
}

/** The height that keeps the record on one page, else the map on the first page, else the maximum. */
function chooseMapHeight(above: Block[][], below: Block[][]): number {
  const freeHeight = [[...above, ...below], above]
    .map(sections => measureBlocks(joinSections(sections, SECTION_GAP)))
    .map(usedHeight => CONTENT_HEIGHT - Math.ceil(usedHeight) - SECTION_GAP - 1)
    .find(height => height >= MIN_MAP_HEIGHT);
  return Math.min(freeHeight ?? Infinity, MAX_MAP_HEIGHT);
}

/** Everything except the photos. */
export function layOutRecord(
  fonts: ReportFonts,
  entry: ReportEntry,
  options: ReportOptions,
): Block[] {
  const { record } = entry;
  const above = [
    layOutLetterhead(fonts, record, {
      title: `${METHOD_LABELS[record.method]} Application Report`,
      subtitle: `Record ${formatRecordNumber(record)} · ${formatDate(record.startAt, record.timezone, 'full')}`,
    }),
    joinSections(layOutStatusBanners(fonts, record, options), 3),
    [layOutParties(fonts, record)],
    [layOutFactPanel(fonts, record)],
    layOutProducts(fonts, record),
    layOutReentryBanner(fonts, record),
  ];
  const below = [
    attachHeader(
      layOutHeading(fonts, 'Notes'),
      layOutParagraphs(fonts, record.notes, TEXT_STYLES.body),
    ),
    [layOutSignature(fonts, record)],
  ];
  const mapHeight = chooseMapHeight(above, below);
  return joinSections(
    [...above, [layOutMapSection(fonts, entry, options, mapHeight)], ...below],
    SECTION_GAP,
  );
}
