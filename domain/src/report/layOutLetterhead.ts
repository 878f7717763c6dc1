import { joinDetails } from '../format/joinDetails';
import type { RecordSubject } from '../model';
import {
  createRule,
  createSpacer,
  layOutColumns,
  layOutText,
  type Block,
} from './blocks';
import type { ReportFonts } from './ReportPage';
import { COLORS, CONTENT_WIDTH, TEXT_STYLES } from './reportStyle';

const TITLE_STYLE = {
  ...TEXT_STYLES.name,
  color: COLORS.primary,
  align: 'right',
} as const;
const SUBTITLE_STYLE = { ...TEXT_STYLES.muted, align: 'right' } as const;

export function layOutLetterhead(
  fonts: ReportFonts,
  { operationName, operationAddress, operationLicenceNo }: RecordSubject,
  { title, subtitle }: { title: string; subtitle: string },
): Block[] {
  const operationDetails = joinDetails([
    operationAddress,
    operationLicenceNo && `License ${operationLicenceNo}`,
  ]);
  return [
    layOutColumns([2, 1], (index, width) =>
      index === 0
        ? [
            ...layOutText(fonts, operationName, TEXT_STYLES.title, width),
            ...layOutText(fonts, operationDetails, TEXT_STYLES.muted, width),
          ]
        : [
            createSpacer(5.5),
            ...layOutText(fonts, title, TITLE_STYLE, width),
            createSpacer(1.8),
            ...layOutText(fonts, subtitle, SUBTITLE_STYLE, width),
          ],
    ),
    createSpacer(7),
    createRule(CONTENT_WIDTH, 2, COLORS.primary),
  ];
}
