import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { buildField } from '../../test/builders';
import { openDatabaseWithRows } from '../../test/support/openDatabaseWithRows';
import type { SqlExecutor } from '../database/types';
import { putVisibleRow, revertToServerRows } from './entityWriteRepository';
import { searchFields } from './fieldRepository';

async function searchNames(
  executor: SqlExecutor,
  searchText: string,
  page = { limit: 50, offset: 0 },
) {
  const fields = await searchFields(executor, { searchText, ...page });
  return fields.map(field => field.name);
}

const FIELDS = [
  buildField({ name: 'north 10', customer: 'Larkin Farms' }),
  buildField({ name: 'North 9', customer: 'Peña Brothers' }),
  buildField({ name: 'Østergård', customer: "O'Brien" }),
  buildField({ name: '50% share', customer: '' }),
  buildField({ name: 'T_12 "Home"', customer: '' }),
  buildField({ name: 'North 1', customer: '', deleted: true }),
];

describe('searchFields', () => {
  it.each([
    ['  ', ['50% share', 'North 9', 'north 10', 'Østergård', 'T_12 "Home"']],
    ['NORTH', ['North 9', 'north 10']],
    ['far, 10 nor', ['north 10']],
    ['north9', ['North 9']],
    ['12', ['T_12 "Home"']],
    ['pena', ['North 9']],
    ['PEÑA', ['North 9']],
    ['ostergard', ['Østergård']],
    ['o’brien', ['Østergård']],
    ['%', ['50% share']],
    ['_', ['T_12 "Home"']],
    ['"home', ['T_12 "Home"']],
    ['n_rth', []],
    ['north brien', []],
  ])('matches searchText=%j', async (searchText, expectedNames) => {
    const database = await openDatabaseWithRows({ field: FIELDS });
    expect(await searchNames(database, searchText)).toEqual(expectedNames);
  });

  it.each([
    ['tract', ['Tract 98', 'Tract 99', 'Tract 100']],
    ['even', ['Tract 196', 'Tract 198', 'Tract 200']],
  ])('pages in natural order for searchText=%j', async (text, expected) => {
    const database = await openDatabaseWithRows({
      field: range(399, -1, -1).map(index =>
        buildField({
          name: `Tract ${index}`,
          customer: index % 2 ? 'Odd' : 'Even',
        }),
      ),
    });
    expect(await searchNames(database, text, { limit: 3, offset: 98 })).toEqual(
      expected,
    );
  });

  it('follows a rename, an insert and their reversal', async () => {
    const field = buildField({ name: 'Alfalfa' });
    const addedField = buildField({ name: 'Barley east' });
    const database = await openDatabaseWithRows({ field: [field] });
    await database.runTransaction(async transaction => {
      await putVisibleRow(transaction, 'field', { ...field, name: 'Barley' });
      await putVisibleRow(transaction, 'field', addedField);
    });
    expect(await searchNames(database, 'alfalfa')).toEqual([]);
    expect(await searchNames(database, 'barley')).toEqual([
      'Barley',
      'Barley east',
    ]);

    await database.runTransaction(transaction =>
      revertToServerRows(transaction, 'field', 'id', [field.id, addedField.id]),
    );
    expect(await searchNames(database, 'alfalfa')).toEqual(['Alfalfa']);
    expect(await searchNames(database, 'barley')).toEqual([]);
  });
});
