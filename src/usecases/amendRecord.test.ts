import {
  createAmendmentFormSchema,
  getAmendmentDefaults,
  type RecordFormValues,
} from '@swathline/domain';
import { describe, expect, it } from 'vitest';
import type { TestDevice } from '../../test/adapters';
import { saveTestRecord } from '../../test/adapters/workflows';
import { startCrew } from '../../test/inMemoryServer/startCrew';
import { getRowById } from '../repositories/entityRepository';
import { amendRecord } from './amendRecord';
import { voidRecord } from './voidRecord';

async function startAmendingCrew() {
  const crew = await startCrew();
  const { pilot, dispatcher, job } = crew;
  const { id } = await saveTestRecord(pilot.member, job);
  async function getSyncedRecord() {
    for (const device of [pilot, dispatcher, pilot]) {
      await device.syncNow();
    }
    return getRowById(pilot.member.database, 'record', id);
  }
  const record = await getSyncedRecord();
  const schema = createAmendmentFormSchema(record, {
    locale: 'en-US',
    getNowMs: () => record.endAt,
  });
  const amendValues = (device: TestDevice, values: Partial<RecordFormValues>) =>
    amendRecord(
      device.member,
      record,
      schema.parse({ ...getAmendmentDefaults(record, 'en-US'), ...values }),
    );
  return { ...crew, record, amendValues, getSyncedRecord };
}

describe('amendRecord', () => {
  it('keeps both of two amendments made from the same revision, and adds none for an unedited form', async () => {
    const { pilot, dispatcher, record, amendValues, getSyncedRecord } =
      await startAmendingCrew();
    expect(await amendValues(pilot, {})).toBe(false);
    await amendValues(pilot, { tempF: '80' });
    await amendValues(dispatcher, { acresApplied: '140' });
    expect(await getSyncedRecord()).toMatchObject({
      revision: 3,
      tempF: 80,
      acresApplied: 140,
      productTotals: [{ amount: 140 }],
      photoIds: record.photoIds,
    });
  });

  it('refuses a record that was voided while the form was open', async () => {
    const { pilot, dispatcher, record, amendValues, getSyncedRecord } =
      await startAmendingCrew();
    await voidRecord(dispatcher.member, record.id, {
      reason: 'Wrong field',
      shouldReapply: true,
    });
    await getSyncedRecord();
    await expect(amendValues(pilot, { tempF: '80' })).rejects.toThrow(
      'has been voided',
    );
  });
});
