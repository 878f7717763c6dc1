import { isEqual, pickBy } from 'es-toolkit';

/**
 * The payload of an edit: the entries of `values` that differ from `previous`, or all of them for a new row.
 * The properties of each of `groups` are included together, so that an edit applied again after a
 * conflict never pairs its number with another member's unit.
 */
export function pickChangedValues<Values extends object>(
  values: Values,
  previous: NoInfer<Values> | undefined,
  groups: readonly (readonly (keyof Values)[])[] = [],
): Partial<Values> {
  return pickBy(values, (_value, key) => {
    const name = key as keyof Values;
    return (groups.find(group => group.includes(name)) ?? [name]).some(
      property => !previous || !isEqual(values[property], previous[property]),
    );
  });
}
