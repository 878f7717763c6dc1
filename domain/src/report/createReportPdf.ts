import { PDFDocument } from '@cantoo/pdf-lib';
import { formatDateTime } from '../format';
import { formatRecordNumber } from '../records';
import { joinSections, paginateBlocks, type Block } from './blocks';
import { layOutPhotos } from './layOutPhotos';
import { layOutRecord } from './layOutRecord';
import { layOutSummary } from './layOutSummary';
import { ReportFont } from './ReportFont';
import { ReportPage, type ReportFonts } from './ReportPage';
import { PAGE, SECTION_GAP, TEXT_STYLES } from './reportStyle';
import type { ReportInput } from './types';

const FOOTER_Y = PAGE.height - PAGE.margin + 4;

/** Starts on a new page, and numbers the added pages from 1. */
function addPages(
  pdf: PDFDocument,
  fonts: ReportFonts,
  blocks: readonly Block[],
  footerText: string,
): ReportPage[] {
  return paginateBlocks(blocks).map((content, index, { length: pageCount }) => {
    const page = new ReportPage(pdf.addPage([PAGE.width, PAGE.height]), fonts);
    content.draw(page, PAGE.margin, PAGE.margin);
    page.drawText(footerText, [PAGE.margin, FOOTER_Y], TEXT_STYLES.caption);
    page.drawText(
      `Page ${index + 1} of ${pageCount}`,
      [PAGE.width - PAGE.margin, FOOTER_Y],
      { ...TEXT_STYLES.caption, align: 'right' },
    );
    return page;
  });
}

/** One application report per entry, after a summary when there are several. */
export async function createReportPdf({
  title,
  entries,
  ...options
}: ReportInput): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(title);
  pdf.setCreator('Swathline');
  pdf.setCreationDate(new Date(options.createdAt));
  pdf.setLanguage('en-US');
  const fonts = {
    normal: await ReportFont.embed(pdf, 'normal'),
    bold: await ReportFont.embed(pdf, 'bold'),
  };
  const records = entries.map(entry => entry.record);
  const formatPrintTime = (timeZone: string) =>
    `Printed ${formatDateTime(options.createdAt, timeZone)} with Swathline`;

  if (records.length > 1) {
    const footerText = `Summary · ${formatPrintTime(records[0]!.timezone)}`;
    addPages(pdf, fonts, layOutSummary(fonts, records), footerText);
  }
  for (const entry of entries) {
    const { record } = entry;
    const sections = [
      layOutRecord(fonts, entry, options),
      await layOutPhotos(pdf, fonts, entry, options),
    ];
    const pages = addPages(
      pdf,
      fonts,
      joinSections(sections, SECTION_GAP),
      `Record ${formatRecordNumber(record)} · Revision ${record.revision} · ${formatPrintTime(record.timezone)}`,
    );
    if (record.voiding) {
      pages.forEach(page => page.drawVoidWatermark());
    }
  }
  return pdf.save();
}
