import { compact } from 'es-toolkit';
import type Fraction from 'fraction.js';
import {
  formatAmount,
  formatNumber,
  formatRate,
  formatTotal,
  getCalendarDate,
  getRoleVocabulary,
  toFraction,
  type RoleVocabulary,
} from '../format';
import type { ApplicationRecord, ProductTotal, RecordContent } from '../model';

export const NOT_RECORDED_LABEL = 'Not recorded';

export const METHOD_LABELS: Record<RecordContent['method'], string> = {
  aerial: 'Aerial',
  ground: 'Ground',
};

export function getMethodVocabulary({
  method,
}: Pick<RecordContent, 'method'>): RoleVocabulary {
  return getRoleVocabulary(method === 'aerial' ? 'pilot' : 'applicator');
}

/** The first 8 digits of the id, by which people cite and search a record: "3F2A9C1E". */
export function formatRecordNumber({ id }: { id: string }): string {
  return id.slice(0, 8).toUpperCase();
}

/** Names a record's files: "2026-07-14 Home Quarter Larkin Farms". */
export function formatRecordTitle(record: RecordContent): string {
  return compact([
    getCalendarDate(record.startAt, record.timezone),
    record.fieldName,
    record.customer,
  ]).join(' ');
}

/** Names the report of the job that `record` belongs to. */
export function formatJobReportTitle(record: RecordContent): string {
  return formatRecordTitle({ ...record, fieldName: 'Job' });
}

export function formatProductTotal({ amount, unit }: ProductTotal): string {
  return amount === null ? 'Unknown amount' : formatAmount(amount, unit);
}

export function formatReiHours({ reiHours }: ProductTotal): string {
  return reiHours === null ? 'Unknown' : `${formatNumber(reiHours, 2, 0)} h`;
}

export function computeSprayGal({
  sprayGalPerAc,
  acresApplied,
}: RecordContent): Fraction | null {
  return sprayGalPerAc === null
    ? null
    : toFraction(sprayGalPerAc).mul(toFraction(acresApplied));
}

/** "3 gal/ac, 450.0 gal in all" */
export function formatSprayVolume(record: RecordContent): string | null {
  const sprayGal = computeSprayGal(record);
  return (
    sprayGal &&
    `${formatRate(record.sprayGalPerAc ?? 0, 'gal/ac')}, ${formatTotal(sprayGal, 'gal')} in all`
  );
}

export function describeVoidOutcome(record: ApplicationRecord): string {
  const { appliedParticiple } = getMethodVocabulary(record);
  return `The field is ${record.voiding?.shouldReapply ? '' : 'not '}to be ${appliedParticiple} again.`;
}
