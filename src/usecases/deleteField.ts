import type { UseCaseContext } from './UseCaseContext';

/** A field on an open job is refused with `in_use`. Its hazards and records remain. */
export async function deleteField(
  { commitMutation }: Pick<UseCaseContext, 'commitMutation'>,
  fieldId: string,
): Promise<void> {
  await commitMutation({ entity: 'field', entityId: fieldId, op: 'delete' });
}
