import {
  clipEvenOdd,
  concatTransformationMatrix,
  degrees,
  endPath,
  fillEvenOdd,
  LineCapStyle,
  LineJoinStyle,
  lineTo,
  moveTo,
  popGraphicsState,
  pushGraphicsState,
  setDashPattern,
  setFillingColor,
  setLineCap,
  setLineJoin,
  setLineWidth,
  setStrokingColor,
  stroke,
  type Color,
  type PDFImage,
  type PDFOperator,
  type PDFPage,
} from '@cantoo/pdf-lib';
import { compact, round } from 'es-toolkit';
import type { PlanarPoint } from '../geometry';
import type { ReportFont } from './ReportFont';
import { COLORS, PAGE, type TextStyle } from './reportStyle';

export type ReportFonts = Record<'normal' | 'bold', ReportFont>;

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Paint {
  fill?: Color;
  stroke?: Color;
  strokeWidth?: number;
  dashArray?: number[];
}

/** A PDF transformation matrix that maps the unit square onto itself. */
export type UnitTransform = [number, number, number, number, number, number];

const DEFAULT_STROKE_WIDTH = 0.5;
const ALIGNMENT_RATIOS = { left: 0, center: 0.5, right: 1 };
/** Half of Roboto's cap height, per unit of font size. */
const BASELINE_OFFSET_RATIO = 0.355;

export const selectFont = (fonts: ReportFonts, { isBold }: TextStyle) =>
  isBold ? fonts.bold : fonts.normal;

export const getAlignmentRatio = ({ align = 'left' }: TextStyle) =>
  ALIGNMENT_RATIOS[align];

/** Draws on a PDF page in coordinates whose y grows downward. */
export class ReportPage {
  constructor(
    private readonly page: PDFPage,
    private readonly fonts: ReportFonts,
  ) {
    page.pushOperators(
      setLineJoin(LineJoinStyle.Round),
      setLineCap(LineCapStyle.Round),
    );
  }

  /** One line, aligned at `x` and centered on `y`. Users' text must come from `ReportFont.wrapText`. */
  drawText(text: string, [x, y]: PlanarPoint, style: TextStyle): void {
    const { size, color = COLORS.text } = style;
    const font = selectFont(this.fonts, style);
    this.page.drawText(text, {
      x: x - font.measureText(text, size) * getAlignmentRatio(style),
      y: PAGE.height - y - size * BASELINE_OFFSET_RATIO,
      font: font.pdfFont,
      size,
      color,
    });
  }

  /** Fills the paths as rings, of which nested ones are holes, or else strokes them. */
  drawPaths(paths: readonly PlanarPoint[][], paint: Paint): void {
    if (paths.length === 0) {
      return;
    }
    const style = paint.fill
      ? [setFillingColor(paint.fill)]
      : [
          setStrokingColor(paint.stroke ?? COLORS.text),
          setLineWidth(paint.strokeWidth ?? DEFAULT_STROKE_WIDTH),
          setDashPattern(paint.dashArray ?? [], 0),
        ];
    this.drawWithState(compact(style), () => {
      this.tracePaths(paths);
      this.page.pushOperators(paint.fill ? fillEvenOdd() : stroke());
    });
  }

  drawBox(box: Box, paint: Paint): void {
    this.page.drawRectangle({ ...flipBox(box), ...convertPaint(paint) });
  }

  drawCircle([x, y]: PlanarPoint, radius: number, paint: Paint): void {
    this.page.drawCircle({
      ...convertPaint(paint),
      x,
      y: PAGE.height - y,
      size: radius,
    });
  }

  drawImage(image: PDFImage, box: Box, transform: UnitTransform): void {
    const { x, y, width, height } = flipBox(box);
    this.drawWithState(
      [
        concatTransformationMatrix(width, 0, 0, height, x, y),
        concatTransformationMatrix(...transform),
      ],
      () => this.page.drawImage(image, { x: 0, y: 0, width: 1, height: 1 }),
    );
  }

  /** Limits `drawContent` to the inside of `rings`; nested rings are holes. */
  drawClipped(rings: readonly PlanarPoint[][], drawContent: () => void): void {
    this.drawWithState([], () => {
      this.tracePaths(rings);
      this.page.pushOperators(clipEvenOdd(), endPath());
      drawContent();
    });
  }

  drawVoidWatermark(): void {
    this.page.drawText('VOID', {
      x: 170,
      y: 190,
      size: 210,
      rotate: degrees(38),
      font: this.fonts.bold.pdfFont,
      color: COLORS.danger,
      opacity: 0.14,
    });
  }

  // PDFPage.drawSvgPath passes every operator as an argument of one call, which a long track overflows.
  private tracePaths(paths: readonly PlanarPoint[][]) {
    for (const path of paths) {
      path.forEach(([x, y], index) => {
        const createOperator = index === 0 ? moveTo : lineTo;
        this.page.pushOperators(
          createOperator(round(x, 2), round(PAGE.height - y, 2)),
        );
      });
    }
  }

  private drawWithState(operators: PDFOperator[], drawContent: () => void) {
    this.page.pushOperators(pushGraphicsState(), ...operators);
    drawContent();
    this.page.pushOperators(popGraphicsState());
  }
}

function flipBox(box: Box): Box {
  return { ...box, y: PAGE.height - box.y - box.height };
}

function convertPaint(paint: Paint) {
  return {
    color: paint.fill,
    borderColor: paint.stroke,
    borderWidth: paint.stroke ? (paint.strokeWidth ?? DEFAULT_STROKE_WIDTH) : 0,
  };
}
