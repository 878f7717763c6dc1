import type {
  MutableEntityName,
  Mutation,
  MutationInput,
  Payload,
} from '@swathline/domain';
import { v4 as createId } from 'uuid';
import { TEST_TIME_MS } from './defaults';

/** Without `entityId` the upsert creates a row. */
export function buildUpsert<Name extends MutableEntityName>(
  entity: Name,
  payload: Payload<Name>,
  entityId: string = createId(),
): MutationInput {
  return { entity, entityId, op: 'upsert', payload } as MutationInput;
}

export function buildDelete(
  entity: MutableEntityName,
  entityId: string,
): MutationInput {
  return { entity, entityId, op: 'delete' };
}

/** The wire form of `input`, with a new item id. */
export function buildMutation(
  input: MutationInput,
  overrides: Partial<Mutation> = {},
): Mutation {
  return {
    id: createId(),
    payload: {},
    createdAt: TEST_TIME_MS,
    ...input,
    ...overrides,
  };
}
