import type { SqlExecutor } from '../../database/types';
import { findKnownFieldValues } from '../../repositories/customerRepository';
import { findRowsByIds } from '../../repositories/entityRepository';
import type { JobForm } from './jobFormSchema';

const KNOWN_VALUE_NAMES = ['customer', 'customerAddress', 'crop'] as const;

/** Fills the empty inputs with what is known of the field. */
export async function fillKnownValues(
  executor: SqlExecutor,
  { getValues, setValue }: JobForm,
  fieldId: string,
): Promise<void> {
  const known = await findKnownFieldValues(
    executor,
    fieldId,
    getValues('date'),
  );
  for (const name of KNOWN_VALUE_NAMES) {
    const isApplicable =
      name !== 'customerAddress' || getValues('customer') === known.customer;
    if (isApplicable && !getValues(name)) {
      setValue(name, known[name]);
    }
  }
}

/** When a customer's last field is removed, the values that came with it give way to those of the first remaining field. */
export async function replaceKnownValues(
  executor: SqlExecutor,
  form: JobForm,
  removedFieldId: string,
): Promise<void> {
  const { getValues, setValue } = form;
  const known = await findKnownFieldValues(
    executor,
    removedFieldId,
    getValues('date'),
  );
  const fields = await findRowsByIds(executor, 'field', getValues('fieldIds'));
  if (fields.some(field => field.customer === known.customer)) {
    return;
  }
  for (const name of KNOWN_VALUE_NAMES) {
    if (getValues(name) === known[name]) {
      setValue(name, '');
    }
  }
  const [firstFieldId] = getValues('fieldIds');
  if (firstFieldId) {
    await fillKnownValues(executor, form, firstFieldId);
  }
}
