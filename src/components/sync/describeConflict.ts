import {
  CARRIER_BASIS_LABELS,
  computeAcres,
  formatAcres,
  formatCalendarDate,
  formatDecimalDegrees,
  formatNumber,
  formatRate,
  HAZARD_TYPE_LABELS,
  JOB_STATUS_LABELS,
  type Entity,
  type FieldInput,
  type HazardInput,
  type Job,
  type JobPlan,
  type ProductInput,
} from '@swathline/domain';
import { capitalize, isEqual } from 'es-toolkit';

/** Every property that can lose a conflict. */
export type VersionedValues = FieldInput &
  HazardInput &
  JobPlan &
  Pick<Job, 'status'> &
  ProductInput;

/** Returns the name of a field, product or member. */
export type GetName = (id: string) => string | undefined;

export interface ConflictingValue {
  label: string;
  ownText: string;
  currentText: string;
}

function formatScalar(value: unknown): string {
  if (typeof value === 'boolean') {
    return value ? 'Yes' : 'No';
  }
  return typeof value === 'number' ? formatNumber(value, 6, 0) : String(value);
}

type PropertyDescription<Value> = [
  label: string,
  formatValue?: (value: Value, getName: GetName) => string | undefined,
];

const PROPERTY_DESCRIPTIONS: {
  [Name in keyof VersionedValues]: PropertyDescription<
    NonNullable<VersionedValues[Name]>
  >;
} = {
  name: ['Name'],
  status: ['Status', status => JOB_STATUS_LABELS[status]],
  date: ['Date', date => formatCalendarDate(date)],
  assigneeId: ['Assignee', (id, getName) => getName(id)],
  sequence: ['Order'],
  fieldIds: ['Fields', (ids, getName) => ids.map(getName).join(', ')],
  mix: [
    'Mix',
    (mix, getName) =>
      mix
        .map(
          ({ productId, rate, rateUnit }) =>
            `${getName(productId) ?? 'Product'} ${formatRate(rate, rateUnit)}`,
        )
        .join(', '),
  ],
  carrierGalPerAc: ['Spray rate', rate => formatRate(rate, 'gal/ac')],
  carrierBasis: ['Spray rate counts', basis => CARRIER_BASIS_LABELS[basis]],
  capacity: ['Capacity'],
  capacityUnit: ['Capacity unit'],
  combinesFields: ['Fields share loads'],
  customer: ['Customer'],
  customerAddress: ['Customer address'],
  crop: ['Crop'],
  targetPest: ['Target pest'],
  notes: ['Notes'],
  boundary: ['Boundary', boundary => formatAcres(computeAcres(boundary))],
  fieldId: ['Field', (id, getName) => getName(id)],
  type: ['Type', type => HAZARD_TYPE_LABELS[type]],
  point: ['Position', point => formatDecimalDegrees(point)],
  lineGeometry: ['Line', line => `${line.coordinates.length} points`],
  heightFt: ['Height, ft'],
  note: ['Note'],
  form: ['Form', form => capitalize(form)],
  rate: ['Rate'],
  rateUnit: ['Rate unit'],
  density: ['Density, lb/gal'],
  epaRegistrationNo: ['EPA number'],
  isRestrictedUse: ['Restricted use'],
  reiHours: ['REI, hours'],
};

/** The values of a losing edit that differ from the current row's. */
export function describeConflict(
  payload: Record<string, unknown>,
  currentRow: Entity,
  getName: GetName,
): ConflictingValue[] {
  const currentValues: Record<string, unknown> = currentRow;
  return Object.entries(PROPERTY_DESCRIPTIONS)
    .filter(
      ([name]) =>
        name in payload && !isEqual(payload[name], currentValues[name]),
    )
    .map(([name, description]) => {
      const [label, formatValue = formatScalar] =
        description as PropertyDescription<unknown>;
      const getText = (value: unknown = null) =>
        (value !== null && formatValue(value, getName)) || 'None';
      return {
        label,
        ownText: getText(payload[name]),
        currentText: getText(currentValues[name]),
      };
    });
}
