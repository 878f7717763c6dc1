import { intersection, isEqual } from 'es-toolkit';
import {
  CARRIER_BASIS_LABELS,
  formatAcres,
  formatCalendarDate,
  formatNumber,
  formatRate,
  HAZARD_TYPE_LABELS,
} from '../format';
import type { JobSnapshot } from './createJobSnapshot';
import { pairByKey } from './pairByKey';

type DescribeChange = (previous: JobSnapshot, next: JobSnapshot) => string[];

/** Describes a change in the text that `formatValue` gives. */
function compareValue(
  label: string,
  formatValue: (job: JobSnapshot) => string,
): DescribeChange {
  return (previous, next) => {
    const [before, after] = [previous, next].map(
      job => formatValue(job) || 'none',
    );
    return before === after ? [] : [`${label}: now ${after}, was ${before}`];
  };
}

const describeHazardChanges: DescribeChange = (previous, next) =>
  pairByKey(previous.hazards, next.hazards, hazard => hazard.id).flatMap(
    ({ latest, before, after }) => {
      const summary = [
        HAZARD_TYPE_LABELS[latest.type],
        latest.heightFt !== null && `${formatNumber(latest.heightFt)} ft`,
        latest.note,
      ]
        .filter(Boolean)
        .join(', ');
      if (!before) {
        return `New hazard: ${summary}`;
      }
      if (!after) {
        return `Hazard no longer listed: ${summary}`;
      }
      if (isEqual(before, after)) {
        return [];
      }
      const hasMoved = !isEqual(
        [before.point, before.lineGeometry],
        [after.point, after.lineGeometry],
      );
      return `Hazard ${hasMoved ? 'moved' : 'changed'}: ${summary}`;
    },
  );

const describeProductChanges: DescribeChange = (previous, next) =>
  pairByKey(
    previous.recipe.lines,
    next.recipe.lines,
    line => line.productId,
  ).flatMap(({ latest, before, after }) => {
    const rateText = formatRate(latest.rate, latest.rateUnit);
    if (!before) {
      return `${latest.name} added at ${rateText}`;
    }
    if (!after) {
      return `${latest.name} taken out of the mix`;
    }
    const previousRateText = formatRate(before.rate, before.rateUnit);
    return rateText === previousRateText
      ? []
      : `${latest.name}: now ${rateText}, was ${previousRateText}`;
  });

const describeMixingOrderChange: DescribeChange = (previous, next) => {
  const [previousIds = [], nextIds = []] = [previous, next].map(job =>
    job.recipe.lines.map(line => line.productId),
  );
  return isEqual(
    intersection(previousIds, nextIds),
    intersection(nextIds, previousIds),
  )
    ? []
    : [
        `Mixing order: now ${next.recipe.lines.map(line => line.name).join(', ')}`,
      ];
};

const describeFieldChanges: DescribeChange = (previous, next) =>
  pairByKey(previous.fields, next.fields, field => field.id).flatMap(
    ({ latest: { name, shape }, before, after }) => {
      if (!before) {
        return `Field added: ${name}${shape ? `, ${formatAcres(shape.acres)}` : ''}`;
      }
      if (!after) {
        return `Field removed: ${name}`;
      }
      return shape && before.shape && !isEqual(shape, before.shape)
        ? `${name} redrawn: now ${formatAcres(shape.acres)}, was ${formatAcres(before.shape.acres)}`
        : [];
    },
  );

const CHANGE_DESCRIBERS = [
  [
    'cancel',
    (previous, next) =>
      next.isCancelled && !previous.isCancelled
        ? ['This job was canceled']
        : [],
  ],
  [
    'assignee',
    (previous, next) =>
      previous.assigneeId === next.assigneeId
        ? []
        : [`Reassigned to ${next.assigneeName ?? 'someone else'}`],
  ],
  ['hazards', describeHazardChanges],
  ['mix', describeProductChanges],
  ['mix', describeMixingOrderChange],
  [
    'mix',
    compareValue(
      'Spray rate',
      ({ recipe }) =>
        `${formatRate(recipe.carrierGalPerAc, 'gal/ac')} ${CARRIER_BASIS_LABELS[recipe.carrierBasis].toLowerCase()}`,
    ),
  ],
  ['fields', describeFieldChanges],
  ['date', compareValue('Date', job => formatCalendarDate(job.date))],
  [
    'loads',
    compareValue('Capacity', ({ capacity, capacityUnit }) =>
      capacity === null
        ? ''
        : `${formatNumber(capacity, 2, 0)} ${capacityUnit}`,
    ),
  ],
  [
    'loads',
    compareValue('Loads', job =>
      job.combinesFields ? 'shared across fields' : 'per field',
    ),
  ],
  ['details', compareValue('Customer', job => job.customer)],
  ['details', compareValue('Customer address', job => job.customerAddress)],
  ['details', compareValue('Crop', job => job.crop)],
  ['details', compareValue('Target pest', job => job.targetPest)],
  [
    'notes',
    (previous, { notes }) =>
      previous.notes === notes
        ? []
        : [notes ? `New notes: ${notes}` : 'Notes removed'],
  ],
] as const satisfies [string, DescribeChange][];

export interface JobChange {
  kind: (typeof CHANGE_DESCRIBERS)[number][0];
  text: string;
}

/** What changed since `previous`, in the crew's words, most urgent first. */
export function describeJobChanges(
  previous: JobSnapshot,
  next: JobSnapshot,
): JobChange[] {
  return CHANGE_DESCRIBERS.flatMap(([kind, describeChange]) =>
    describeChange(previous, next).map(text => ({ kind, text })),
  );
}
