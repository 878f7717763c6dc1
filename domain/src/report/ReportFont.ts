/// <reference path="./roboto-base64.d.ts" />
import type { PDFDocument, PDFFont } from '@cantoo/pdf-lib';
import fontkit from '@cantoo/fontkit';
import { memoize, sumBy } from 'es-toolkit';
import fontFiles from 'roboto-base64';

const REPLACEMENT_CHARACTER = '\uFFFD';
/** Control and format characters, and variation selectors. */
const INVISIBLE_CHARACTERS = /[\p{Cc}\p{Cf}]|[\uFE00-\uFE0F]/gu;

/** One weight of Roboto, which covers Latin with Vietnamese, Greek and Cyrillic. */
export class ReportFont {
  private readonly codePoints: ReadonlySet<number | undefined>;
  private readonly getUnitWidth = memoize((character: string) =>
    this.pdfFont.widthOfTextAtSize(character, 1),
  );

  private constructor(readonly pdfFont: PDFFont) {
    this.codePoints = new Set(pdfFont.getCharacterSet());
  }

  static async embed(
    pdf: PDFDocument,
    weight: keyof typeof fontFiles,
  ): Promise<ReportFont> {
    pdf.registerFontkit(fontkit);
    // With one glyph per character, widths add up and copied text equals the source.
    const features = { liga: false, ccmp: false, kern: false };
    return new ReportFont(
      await pdf.embedFont(fontFiles[weight], { subset: true, features }),
    );
  }

  measureText(text: string, size: number): number {
    return sumBy([...text], character => this.getUnitWidth(character)) * size;
  }

  /** A character without a glyph becomes U+FFFD. */
  private listPrintableCharacters(text: string): string[] {
    const visibleText = text
      .normalize('NFC')
      .replace(/\s+/g, ' ')
      .replace(INVISIBLE_CHARACTERS, '');
    return [...visibleText].map(character =>
      this.codePoints.has(character.codePointAt(0))
        ? character
        : REPLACEMENT_CHARACTER,
    );
  }

  /** Breaks at the last space that fits, or within a word that is wider than a line. */
  wrapText(text: string, size: number, maxWidth: number): string[] {
    const maxUnitWidth = maxWidth / size;
    const lines: string[] = [];
    let line = '';
    let unitWidth = 0;
    for (const character of this.listPrintableCharacters(text)) {
      const characterWidth = this.getUnitWidth(character);
      if (character !== ' ' && unitWidth + characterWidth > maxUnitWidth) {
        const breakIndex = line.lastIndexOf(' ') + 1 || line.length;
        lines.push(line.slice(0, breakIndex).trimEnd());
        line = line.slice(breakIndex);
        unitWidth = this.measureText(line, 1);
      }
      line += character;
      unitWidth += characterWidth;
    }
    return [...lines, line];
  }
}
