import { countBy } from 'es-toolkit';
import type { FieldCandidate, FieldImportSelection } from '../api';
import { LIMITS, sanitizeText } from '../model';

export interface FieldNaming {
  nameColumnIndex: number | null;
  customerColumnIndex: number | null;
  /** For fields without a value in the customer column. */
  customer: string;
}

function appendSuffix(name: string, suffix: string): string {
  return (
    sanitizeText(name.slice(0, LIMITS.nameLength - suffix.length)) + suffix
  );
}

/**
 * A field without a name is named after the file and its feature number. Equal names of one
 * customer, such as the parts of a multi-part feature, are numbered: "North (1)", "North (2)".
 */
export function nameImportedFields(
  fields: readonly Pick<FieldCandidate, 'featureNumber' | 'values'>[],
  fileName: string,
  naming: FieldNaming,
): FieldImportSelection['fields'] {
  const fileStem =
    fileName
      .replace(/\.\w+$/, '')
      .replace(/[_\s]+/g, ' ')
      .trim() || 'Field';
  const hasSeveralFeatures = fields.some(
    field => field.featureNumber !== fields[0]?.featureNumber,
  );
  const entries = fields.map(({ featureNumber, values }) => {
    const name =
      values[naming.nameColumnIndex ?? -1] ||
      appendSuffix(fileStem, hasSeveralFeatures ? ` ${featureNumber}` : '');
    const customer =
      values[naming.customerColumnIndex ?? -1] || naming.customer;
    return { name, customer, key: `${name}\n${customer}` };
  });
  const totalByKey = countBy(entries, entry => entry.key);
  const ordinalByKey = new Map<string, number>();
  return entries.map(({ name, customer, key }, index) => {
    const ordinal = (ordinalByKey.get(key) ?? 0) + 1;
    ordinalByKey.set(key, ordinal);
    return {
      index,
      name: totalByKey[key] === 1 ? name : appendSuffix(name, ` (${ordinal})`),
      customer,
    };
  });
}
