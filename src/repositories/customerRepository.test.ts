import { expect, it } from 'vitest';
import {
  buildFieldInput,
  buildJobPlan,
  buildUpsert,
} from '../../test/builders';
import { startCrew } from '../../test/inMemoryServer/startCrew';
import {
  findKnownFieldValues,
  searchKnownCustomers,
} from './customerRepository';

it('known values come from the latest job that has them, and a crop only from the same field and year', async () => {
  const { dispatcher, job } = await startCrew();
  const { database, commitMutation } = dispatcher.member;
  await commitMutation([
    buildUpsert('field', buildFieldInput({ customer: 'Peña Farms' })),
    buildUpsert(
      'job',
      buildJobPlan({
        date: '2026-08-01',
        customerAddress: '9 Elm Street',
        crop: 'Alfalfa',
      }),
    ),
    buildUpsert(
      'job',
      buildJobPlan({ date: '2026-09-01', customerAddress: '' }),
    ),
  ]);

  expect(
    await findKnownFieldValues(database, job.fieldId, '2026-09-10'),
  ).toEqual({
    customer: 'Larkin Farms',
    customerAddress: '9 Elm Street',
    crop: 'Corn',
  });
  expect(
    await findKnownFieldValues(database, job.fieldId, '2027-06-01'),
  ).toMatchObject({ crop: '' });
  expect(await searchKnownCustomers(database, 'FARMS', 3)).toEqual([
    { name: 'Peña Farms', address: '' },
    { name: 'Larkin Farms', address: '9 Elm Street' },
  ]);
  expect(await searchKnownCustomers(database, 'far pena', 3)).toHaveLength(1);
});
