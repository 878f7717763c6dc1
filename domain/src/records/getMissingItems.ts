import type { ProductTotal, RecordContent } from '../model';
import { RATE_UNITS } from '../quantities';
import { RECORD_TEXT_LABELS } from './recordLabels';

const EXPECTED_PROPERTIES = [
  'operationAddress',
  'operationLicenceNo',
  'customer',
  'customerAddress',
  'crop',
  'targetPest',
] as const;

/** Adjuvants and fertilizers have no registration; they are told apart by an REI of 0 and unrestricted use. */
export function lacksEpaNumber(product: ProductTotal): boolean {
  return (
    product.epaRegistrationNo === '' &&
    (product.reiHours !== 0 || product.isRestrictedUse)
  );
}

/** The labels of what an application record usually holds and `record` lacks. None of them blocks saving. */
export function getMissingItems(record: RecordContent): string[] {
  const hasLiquid = record.productTotals.some(
    ({ unit, rateUnit }) =>
      unit === 'gal' || RATE_UNITS[rateUnit].basis === 'sprayGal',
  );
  return [
    ...EXPECTED_PROPERTIES.map(
      property => record[property] === '' && RECORD_TEXT_LABELS[property],
    ),
    record.method === 'aerial' &&
      record.pilotCertificateNo === '' &&
      RECORD_TEXT_LABELS.pilotCertificateNo,
    record.windMph > 0 && record.windDir === null && 'Wind direction',
    hasLiquid && record.sprayGalPerAc === null && 'Spray volume',
    ...record.productTotals.flatMap(product => [
      product.amount === null && `Total of ${product.name}`,
      lacksEpaNumber(product) && `EPA number of ${product.name}`,
      product.reiHours === null && `REI of ${product.name}`,
    ]),
  ].filter(label => label !== false);
}
