import { expect, it } from 'vitest';
import { buildBoundary, buildField } from '../../../test/builders';
import { createFieldEdit, createFieldFormValues } from './fieldForm';

it('sends only the changed properties of a stored field, with its opened version', () => {
  const field = buildField({ version: 3 });
  const initialValues = createFieldFormValues(field);
  const values = { ...structuredClone(initialValues), name: 'Renamed' };
  expect(createFieldEdit(values, initialValues, field.boundary)).toEqual({
    fieldId: field.id,
    openedVersion: { version: 3, versionItemId: field.versionItemId },
    changes: { name: 'Renamed' },
    hazardEdits: [],
  });
});

it('sends a pre-filled customer with a new field', () => {
  const boundary = buildBoundary();
  const initialValues = createFieldFormValues(null, 'Larkin Farms');
  const values = {
    ...initialValues,
    name: 'North 160',
    outline: { ...initialValues.outline, rings: boundary.coordinates },
  };
  expect(createFieldEdit(values, initialValues, boundary).changes).toEqual({
    name: 'North 160',
    customer: 'Larkin Farms',
    boundary,
  });
});
