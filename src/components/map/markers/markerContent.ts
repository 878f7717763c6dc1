import type { Tone } from '../../../theme/themes';
import type { IconName } from '../../ui/Icon';

export interface BadgeContent {
  shape: 'badge';
  tone: Tone;
  diameterPx: number;
  icon?: IconName;
  text?: string;
  /** Shown to the right of the badge. */
  caption?: string;
  /** Adds a tip that points to the bottom edge of the marker. */
  isPin?: boolean;
  isSelected?: boolean;
}

export interface OwnPositionContent {
  shape: 'ownPosition';
  vehicle: 'aircraft' | 'ground';
  headingDeg: number | null;
  isStale: boolean;
}

export interface HandleContent {
  shape: 'handle';
  role: 'corner' | 'midpoint';
  isSelected?: boolean;
}

export interface CourseLabelContent {
  shape: 'courseLabel';
  text: string;
  isAbovePoint: boolean;
}

export type MarkerContent =
  BadgeContent | OwnPositionContent | HandleContent | CourseLabelContent;

/** The side of a marker's square, which is also its touch target. */
export const MARKER_SIZE_PX = 44;

const CAPTION_CHARACTER_WIDTH_PX = 7.5;
const COURSE_LABEL_CHARACTER_WIDTH_PX = 8.5;
const LABEL_PADDING_PX = 20;
/** Includes the gap to its point, because a native anchor must lie within the marker. */
export const COURSE_LABEL_HEIGHT_PX = 56;

/** Native markers need their size before layout, so text widths are upper estimates. */
export function getMarkerSize(content: MarkerContent) {
  if (content.shape === 'courseLabel') {
    return {
      widthPx: Math.ceil(
        content.text.length * COURSE_LABEL_CHARACTER_WIDTH_PX +
          LABEL_PADDING_PX,
      ),
      heightPx: COURSE_LABEL_HEIGHT_PX,
    };
  }
  const captionWidthPx =
    content.shape === 'badge' && content.caption
      ? Math.ceil(
          content.caption.length * CAPTION_CHARACTER_WIDTH_PX +
            LABEL_PADDING_PX,
        )
      : 0;
  return { widthPx: MARKER_SIZE_PX + captionWidthPx, heightPx: MARKER_SIZE_PX };
}
