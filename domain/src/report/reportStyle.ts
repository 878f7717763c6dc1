import { rgb, type Color } from '@cantoo/pdf-lib';

/** US Letter. Every length in this directory is in PDF points, from the top left corner. */
export const PAGE = { width: 612, height: 792, margin: 40, footerHeight: 14 };
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;
export const CONTENT_HEIGHT = PAGE.height - 2 * PAGE.margin - PAGE.footerHeight;
export const SECTION_GAP = 10;

const createColor = (red: number, green: number, blue: number) =>
  rgb(red / 255, green / 255, blue / 255);

export const COLORS = {
  text: createColor(15, 23, 42),
  muted: createColor(82, 96, 119),
  border: createColor(203, 213, 225),
  inset: createColor(241, 245, 249),
  paper: createColor(255, 255, 255),
  primary: createColor(29, 78, 216),
  primaryTint: createColor(229, 237, 255),
  warning: createColor(146, 64, 14),
  warningTint: createColor(254, 243, 199),
  danger: createColor(185, 28, 28),
  dangerTint: createColor(254, 226, 226),
  mapGround: createColor(248, 250, 252),
  swath: createColor(140, 226, 242),
  pass: createColor(14, 116, 144),
  track: createColor(148, 163, 184),
};

export interface TextStyle {
  size: number;
  isBold?: boolean;
  color?: Color;
  align?: 'left' | 'center' | 'right';
}

export const TEXT_STYLES = {
  title: { size: 17, isBold: true },
  name: { size: 11.5, isBold: true },
  strong: { size: 9, isBold: true },
  body: { size: 9 },
  muted: { size: 9, color: COLORS.muted },
  caption: { size: 7.5, color: COLORS.muted },
  overline: { size: 7.5, isBold: true, color: COLORS.primary },
} satisfies Record<string, TextStyle>;
