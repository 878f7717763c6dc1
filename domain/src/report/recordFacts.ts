import { compact } from 'es-toolkit';
import {
  formatAcres,
  formatDateTime,
  formatNumber,
  formatRate,
  formatWind,
} from '../format';
import { formatDecimalDegrees } from '../geometry';
import type { ApplicationRecord, ProductTotal } from '../model';
import {
  formatProductTotal,
  formatReiHours,
  formatSprayVolume,
  getMethodVocabulary,
  lacksEpaNumber,
  listTypedTotals,
  NOT_RECORDED_LABEL,
} from '../records';
import {
  joinSections,
  layOutColumns,
  layOutHeading,
  layOutText,
  stackBlocks,
  type Block,
} from './blocks';
import { layOutTable, type TableColumn } from './layOutTable';
import type { ReportFonts } from './ReportPage';
import { COLORS, CONTENT_WIDTH, TEXT_STYLES } from './reportStyle';

type Fact = [label: string, value: string];

const PANEL_PADDING = { x: 10, y: 8 };

const PRODUCT_COLUMNS: TableColumn<ProductTotal>[] = [
  { title: 'Product', weight: 150, isBold: true, formatCell: row => row.name },
  {
    title: 'EPA reg. no.',
    weight: 80,
    formatCell: row =>
      lacksEpaNumber(row) ? NOT_RECORDED_LABEL : row.epaRegistrationNo || '—',
  },
  {
    title: 'Restricted use',
    weight: 64,
    formatCell: row => (row.isRestrictedUse ? 'Yes' : 'No'),
  },
  { title: 'REI', weight: 42, align: 'right', formatCell: formatReiHours },
  {
    title: 'Rate',
    weight: 68,
    align: 'right',
    formatCell: row => formatRate(row.rate, row.rateUnit),
  },
  {
    title: 'Total applied',
    weight: 68,
    align: 'right',
    isBold: true,
    formatCell: formatProductTotal,
  },
];

/** The customer, the field and the applicator, side by side. */
export function layOutParties(
  fonts: ReportFonts,
  record: ApplicationRecord,
): Block {
  const parties = [
    {
      title: 'Customer',
      name: record.customer,
      details: [
        record.customerAddress,
        record.fieldCustomer && `Field customer: ${record.fieldCustomer}`,
      ],
    },
    {
      title: 'Field',
      name: record.fieldName,
      details: [
        formatDecimalDegrees(record.fieldCentroid),
        formatAcres(record.fieldAcres),
      ],
    },
    {
      title: 'Applicator',
      name: record.applicatorName,
      details: [
        `License ${record.licenceNo}`,
        record.pilotCertificateNo &&
          `Pilot certificate ${record.pilotCertificateNo}`,
        `${getMethodVocabulary(record).rigLabel} ${record.rigId}`,
      ],
    },
  ];
  return layOutColumns([1, 1, 1], (index, width) => {
    const { title, name, details } = parties[index]!;
    return [
      layOutHeading(fonts, title),
      ...layOutText(fonts, name || NOT_RECORDED_LABEL, TEXT_STYLES.name, width),
      ...compact(details).flatMap(text =>
        layOutText(fonts, text, TEXT_STYLES.body, width),
      ),
    ];
  });
}

function listFactRows(record: ApplicationRecord): Fact[][] {
  return [
    [
      ['Start', formatDateTime(record.startAt, record.timezone)],
      ['End', formatDateTime(record.endAt, record.timezone)],
      ['Wind', formatWind(record)],
      ['Temperature', `${formatNumber(record.tempF, 1, 0)} °F`],
    ],
    [
      ['Crop', record.crop || NOT_RECORDED_LABEL],
      ['Target pest', record.targetPest || NOT_RECORDED_LABEL],
      ['Spray volume', formatSprayVolume(record) ?? '—'],
      ['Acres applied', formatAcres(record.acresApplied)],
    ],
  ];
}

export function layOutFactPanel(
  fonts: ReportFonts,
  record: ApplicationRecord,
): Block {
  const rows = listFactRows(record).map(facts => [
    layOutColumns(
      [5, 5, 5, 3],
      (index, width) => {
        const [label, value] = facts[index]!;
        return [
          ...layOutText(fonts, label, TEXT_STYLES.caption, width),
          ...layOutText(fonts, value, TEXT_STYLES.strong, width),
        ];
      },
      CONTENT_WIDTH - 2 * PANEL_PADDING.x,
    ),
  ]);
  const content = stackBlocks(joinSections(rows, 6));
  const height = content.height + 2 * PANEL_PADDING.y;
  return {
    height,
    draw(page, x, y) {
      const box = { x, y, width: CONTENT_WIDTH, height };
      page.drawBox(box, { fill: COLORS.inset });
      content.draw(page, x + PANEL_PADDING.x, y + PANEL_PADDING.y);
    },
  };
}

/** Explains each row in which the rate does not give the total. */
function layOutTypedTotals(
  fonts: ReportFonts,
  record: ApplicationRecord,
): Block[] {
  const rateText = listTypedTotals(record)
    .flatMap(({ name, effectiveRate, rateUnit }) =>
      effectiveRate
        ? `${name}, ${formatRate(Number(effectiveRate.toPrecision(3)), rateUnit)}`
        : [],
    )
    .join('; ');
  return layOutText(
    fonts,
    rateText &&
      `Totals entered by hand, and the rates they work out to: ${rateText}.`,
    TEXT_STYLES.caption,
  );
}

export function layOutProducts(
  fonts: ReportFonts,
  record: ApplicationRecord,
): Block[] {
  return record.productTotals.length > 0
    ? joinSections(
        [
          layOutTable(fonts, PRODUCT_COLUMNS, record.productTotals),
          layOutTypedTotals(fonts, record),
        ],
        3,
      )
    : [
        layOutHeading(fonts, 'Product'),
        ...layOutText(fonts, 'Water only', TEXT_STYLES.strong),
      ];
}
