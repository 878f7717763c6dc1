import { isEqual, pickBy } from 'es-toolkit';

/** The payload of an edit: the entries of `values` that differ from `previous`, or all of them for a new row. */
export function pickChangedValues<Values extends object>(
  values: Values,
  previous: NoInfer<Values> | undefined,
): Partial<Values> {
  return pickBy(
    values,
    (value, name) =>
      !previous || !isEqual(value, previous[name as keyof Values]),
  );
}
