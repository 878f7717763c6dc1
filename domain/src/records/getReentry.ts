import { millisecondsInHour } from 'date-fns/constants';
import { formatDateTime } from '../format';
import type { RecordContent } from '../model';

export type Reentry =
  /** A product's restricted-entry interval is unknown, so no time can be stated. */
  | { kind: 'unknown' }
  | { kind: 'unrestricted' }
  | { kind: 'restricted'; reiHours: number; endsAt: number };

export function getReentry({
  endAt,
  productTotals,
}: Pick<RecordContent, 'endAt' | 'productTotals'>): Reentry {
  const intervalsHours = productTotals.map(product => product.reiHours);
  if (!intervalsHours.every(hours => hours !== null)) {
    return { kind: 'unknown' };
  }
  const reiHours = Math.max(0, ...intervalsHours);
  return reiHours === 0
    ? { kind: 'unrestricted' }
    : {
        kind: 'restricted',
        reiHours,
        endsAt: endAt + Math.round(reiHours * millisecondsInHour),
      };
}

export function formatReentry(reentry: Reentry, timeZone: string): string {
  switch (reentry.kind) {
    case 'unknown':
      return 'Not known. See the product labels.';
    case 'unrestricted':
      return 'No restricted-entry interval';
    case 'restricted':
      return formatDateTime(reentry.endsAt, timeZone);
  }
}
