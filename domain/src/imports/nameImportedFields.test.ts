import { expect, test } from 'vitest';
import { findCustomerColumn, findNameColumn } from './importColumns';
import { nameImportedFields } from './nameImportedFields';

test('findNameColumn prefers a field name to a generic name, and ignores other columns', () => {
  const columns = ['OBJECTID', 'Name', 'CLIENT_NAM', 'FIELD_NAME'];
  expect(findNameColumn(columns)).toBe(3);
  expect(findCustomerColumn(columns)).toBe(2);
  expect(findNameColumn(['COUNTYNAME', 'uniqueid'])).toBeNull();
});

test('nameImportedFields numbers unnamed fields and equal names of one customer', () => {
  const fields = [
    { featureNumber: 1, values: ['Home', 'Larkin'] },
    { featureNumber: 1, values: ['Home', 'Larkin'] },
    { featureNumber: 2, values: ['Home', 'Novak'] },
    { featureNumber: 3, values: ['', ''] },
  ];
  const naming = {
    nameColumnIndex: 0,
    customerColumnIndex: 1,
    customer: 'Ruiz',
  };
  expect(nameImportedFields(fields, 'spring_2027.zip', naming)).toEqual([
    { index: 0, name: 'Home (1)', customer: 'Larkin' },
    { index: 1, name: 'Home (2)', customer: 'Larkin' },
    { index: 2, name: 'Home', customer: 'Novak' },
    { index: 3, name: 'spring 2027 3', customer: 'Ruiz' },
  ]);
});

test('nameImportedFields keeps a numbered name within 200 characters', () => {
  const field = { featureNumber: 1, values: ['x'.repeat(200)] };
  const naming = {
    nameColumnIndex: 0,
    customerColumnIndex: null,
    customer: '',
  };
  expect(nameImportedFields([field, field], '', naming)[1]?.name).toBe(
    `${'x'.repeat(196)} (2)`,
  );
});
