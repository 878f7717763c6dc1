import type { UseCaseContext } from './UseCaseContext';

/** Deletes a field or restores it. A field on an open job is refused with `in_use`. */
export async function setFieldDeleted(
  { commitMutation }: Pick<UseCaseContext, 'commitMutation'>,
  fieldId: string,
  isDeleted: boolean,
): Promise<void> {
  const target = { entity: 'field', entityId: fieldId } as const;
  await commitMutation(
    isDeleted
      ? { ...target, op: 'delete' }
      : { ...target, op: 'upsert', payload: {} },
  );
}
