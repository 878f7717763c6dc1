import type {
  Entity,
  MutableEntityName,
  Mutation,
  Payload,
} from '@swathline/domain';
import { ApiClient } from '../server/support/ApiClient';
import { buildItem } from '../server/support/items';

/** Writes rows as one member, through the same route and rules as a device. */
export class MemberClient extends ApiClient {
  /** Creates a row, or edits the one that `overrides.entityId` names. Throws unless the server applies it. */
  async upsertRow<Name extends MutableEntityName>(
    entity: Name,
    payload: Payload<Name>,
    overrides?: Partial<Mutation>,
  ): Promise<Entity<Name>> {
    const item = buildItem(entity, payload, {
      createdAt: Date.now(),
      ...overrides,
    });
    const {
      results: [result],
      rows,
    } = await this.push(item);
    const entityRows: Entity<Name>[] = rows[entity] ?? [];
    const row = entityRows.find(({ id }) => id === item.entityId);
    if (result?.status !== 'applied' || !row) {
      throw new Error(
        `${entity} upsert was not applied: ${JSON.stringify(result)}`,
      );
    }
    return row;
  }
}
