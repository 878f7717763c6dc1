import { chunk, compact } from 'es-toolkit';
import { formatAcres, formatDateTime, formatNumber } from '../format';
import type { ApplicationRecord } from '../model';
import { describeVoidOutcome, formatReentry, getReentry } from '../records';
import {
  layOutParagraphs,
  measureBlocks,
  stackBlocks,
  type Block,
} from './blocks';
import type { ReportFonts } from './ReportPage';
import { COLORS, CONTENT_WIDTH, TEXT_STYLES } from './reportStyle';
import type { ReportOptions } from './types';

const PADDING = 5;
const LABEL_WIDTH = 68;
/** A longer text continues in another banner, which may start a page. */
const MAX_LINE_COUNT = 25;

function layOutBanner(
  fonts: ReportFonts,
  tone: 'primary' | 'warning' | 'danger',
  label: string,
  text: string,
): Block[] {
  const textWidth = CONTENT_WIDTH - LABEL_WIDTH - 2 * PADDING;
  const labelStyle = { ...TEXT_STYLES.strong, color: COLORS[tone] };
  return chunk(
    layOutParagraphs(fonts, text, TEXT_STYLES.body, textWidth),
    MAX_LINE_COUNT,
  ).map(lines => {
    const height = measureBlocks(lines) + 2 * PADDING;
    return {
      height,
      draw(page, x, y) {
        const box = { x, y, width: CONTENT_WIDTH, height };
        page.drawBox(box, { fill: COLORS[`${tone}Tint`] });
        page.drawBox({ ...box, width: 3 }, { fill: COLORS[tone] });
        page.drawText(label, [x + 10, y + PADDING + 6], labelStyle);
        stackBlocks(lines).draw(page, x + LABEL_WIDTH, y + PADDING);
      },
    };
  });
}

/** One section for each of void, amended and partial that applies. */
export function layOutStatusBanners(
  fonts: ReportFonts,
  record: ApplicationRecord,
  { members }: ReportOptions,
): Block[][] {
  const { voiding, revision } = record;
  const describeAuthor = (memberId: string, at: number) => {
    const name = members.find(member => member.id === memberId)?.name;
    return `${name ? `by ${name} ` : ''}on ${formatDateTime(at, record.timezone)}`;
  };
  return compact([
    voiding &&
      layOutBanner(
        fonts,
        'danger',
        'VOID',
        `Voided ${describeAuthor(voiding.memberId, voiding.at)}. ${describeVoidOutcome(record)}\nReason: ${voiding.reason}`,
      ),
    !voiding &&
      revision > 1 &&
      layOutBanner(
        fonts,
        'primary',
        'AMENDED',
        `Revision ${revision}, amended ${describeAuthor(record.revisedBy, record.revisedAt)}. It replaces earlier copies.`,
      ),
    record.isPartial &&
      layOutBanner(
        fonts,
        'primary',
        'PARTIAL',
        `This record covers ${formatAcres(record.acresApplied)} of the field’s ${formatAcres(record.fieldAcres)}.`,
      ),
  ]);
}

export function layOutReentryBanner(
  fonts: ReportFonts,
  record: ApplicationRecord,
): Block[] {
  const reentry = getReentry(record);
  const text = formatReentry(reentry, record.timezone);
  return layOutBanner(
    fonts,
    reentry.kind === 'unrestricted' ? 'primary' : 'warning',
    'RE-ENTRY',
    reentry.kind === 'restricted'
      ? `Do not enter until ${text}, ${formatNumber(reentry.reiHours, 2, 0)} h after the application ended.`
      : text,
  );
}
