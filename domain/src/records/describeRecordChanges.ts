import { isEqual } from 'es-toolkit';
import {
  formatAcres,
  formatCount,
  formatDateTime,
  formatNumber,
  formatRate,
} from '../format';
import type { ApplicationRecord, ProductTotal, RecordContent } from '../model';
import { formatProductTotal, formatReiHours } from './formatRecord';
import { pairByKey } from './pairByKey';
import { RECORD_TEXT_LABELS } from './recordLabels';

type RecordRevision = RecordContent & Pick<ApplicationRecord, 'voiding'>;

export interface RecordChange {
  label: string;
  before: string;
  after: string;
}

/** A displayed value of `Source`, with the properties from which it is formatted. */
type DisplayedValue<Source> = [
  label: string,
  properties: (keyof Source)[],
  formatValue: (source: Source) => string | false,
];

const EMPTY_VALUE_TEXT = 'None';
const TEXT_PROPERTIES = Object.keys(
  RECORD_TEXT_LABELS,
) as (keyof typeof RECORD_TEXT_LABELS)[];

const RECORD_VALUES: DisplayedValue<RecordRevision>[] = [
  [
    'Void',
    ['voiding'],
    ({ voiding }) =>
      voiding
        ? `${voiding.reason}${voiding.shouldReapply ? ' (to be applied again)' : ''}`
        : 'No',
  ],
  [
    'Start',
    ['startAt'],
    record => formatDateTime(record.startAt, record.timezone),
  ],
  ['End', ['endAt'], record => formatDateTime(record.endAt, record.timezone)],
  [
    'Acres applied',
    ['acresApplied'],
    record => formatAcres(record.acresApplied),
  ],
  [
    'Field finished',
    ['isPartial'],
    record => (record.isPartial ? 'No' : 'Yes'),
  ],
  [
    'Spray volume',
    ['sprayGalPerAc'],
    ({ sprayGalPerAc }) =>
      sprayGalPerAc !== null && formatRate(sprayGalPerAc, 'gal/ac'),
  ],
  [
    'Wind speed',
    ['windMph'],
    record => `${formatNumber(record.windMph, 1, 0)} mph`,
  ],
  [
    'Wind from',
    ['windDir'],
    ({ windDir }) => windDir !== null && `${windDir}°`,
  ],
  [
    'Temperature',
    ['tempF'],
    record => `${formatNumber(record.tempF, 1, 0)} °F`,
  ],
  [
    'Field boundary',
    ['fieldBoundary', 'fieldCentroid', 'fieldAcres'],
    record => formatAcres(record.fieldAcres),
  ],
  ...TEXT_PROPERTIES.map((property): DisplayedValue<RecordRevision> => [
    RECORD_TEXT_LABELS[property],
    [property],
    record => record[property],
  ]),
  ['Phone track', ['trackId'], record => record.trackId !== null && 'Attached'],
  [
    'As-applied log',
    ['importedTrackId'],
    record => record.importedTrackId !== null && 'Attached',
  ],
  [
    'Photos',
    ['photoIds'],
    record => formatCount(record.photoIds.length, 'photo'),
  ],
];

const formatProductRate = (product: ProductTotal) =>
  formatRate(product.rate, product.rateUnit);

const PRODUCT_VALUES: DisplayedValue<ProductTotal>[] = [
  ['name', ['name'], product => product.name],
  ['rate', ['rate', 'rateUnit'], formatProductRate],
  ['total', ['amount', 'unit'], formatProductTotal],
  ['EPA number', ['epaRegistrationNo'], product => product.epaRegistrationNo],
  [
    'restricted use',
    ['isRestrictedUse'],
    product => (product.isRestrictedUse ? 'Yes' : 'No'),
  ],
  ['REI', ['reiHours'], formatReiHours],
];

function compareValues<Source>(
  values: DisplayedValue<Source>[],
  previous: Source,
  next: Source,
): RecordChange[] {
  return values
    .filter(([, properties]) =>
      properties.some(property => !isEqual(previous[property], next[property])),
    )
    .map(([label, , formatValue]) => {
      const before = formatValue(previous) || EMPTY_VALUE_TEXT;
      const after = formatValue(next) || EMPTY_VALUE_TEXT;
      return {
        label,
        before,
        after: after === before ? `${after} (changed)` : after,
      };
    });
}

const summarizeProduct = (product: ProductTotal | undefined) =>
  product
    ? `${formatProductTotal(product)} at ${formatProductRate(product)}`
    : EMPTY_VALUE_TEXT;

/** Every value that differs between two revisions of a record. */
export function describeRecordChanges(
  previous: RecordRevision,
  next: RecordRevision,
): RecordChange[] {
  const productChanges = pairByKey(
    previous.productTotals,
    next.productTotals,
    product => product.productId,
  ).flatMap(({ latest, before, after }) =>
    before && after
      ? compareValues(PRODUCT_VALUES, before, after).map(change => ({
          ...change,
          label: `${latest.name} ${change.label}`,
        }))
      : {
          label: latest.name,
          before: summarizeProduct(before),
          after: summarizeProduct(after),
        },
  );
  return [...compareValues(RECORD_VALUES, previous, next), ...productChanges];
}
