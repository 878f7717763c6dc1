import type { ErrorCode } from '../api';
import type {
  Entity,
  EntityName,
  Member,
  MutableEntityName,
  Mutation,
  Payload,
  RowSet,
} from '../model';

export type Actor = Pick<Member, 'id' | 'operationId' | 'role' | 'canDispatch'>;

/** Selects rows of one operation, tombstones included. `parentId` matches `getParentId`. */
export type EntityQuery =
  | { ids: readonly string[] }
  | { parentId: string }
  /** Jobs for which `isJobOpen` holds. */
  | { isOpenJob: true };

export type RelatedQueries = Partial<Record<EntityName, EntityQuery>>;

/** One operation's rows, inside one transaction. */
export interface EntityStore {
  findRows<Name extends EntityName>(
    entity: Name,
    query: EntityQuery,
  ): Promise<Entity<Name>[]>;
  putRow<Name extends EntityName>(
    entity: Name,
    row: Entity<Name>,
  ): Promise<void>;
}

export interface MutationContext {
  actor: Actor;
  relatedEntities: RowSet;
}

export type MutationResult =
  /** `row` is identical (===) to the current row when the mutation changed nothing. */
  | { status: 'applied'; row: Entity<MutableEntityName> }
  | { status: 'conflict' }
  | { status: 'rejected'; code: ErrorCode; message: string };

/** A mutation with its parsed payload, the row that it targets and its context. */
export interface Change<
  Name extends MutableEntityName,
> extends MutationContext {
  mutation: Mutation;
  payload: Payload<Name>;
  current: Entity<Name> | undefined;
}

export interface EntityDefinition<Name extends MutableEntityName> {
  /** The rows to load into `relatedEntities`. */
  getRelatedQueries?(
    change: Omit<Change<Name>, keyof MutationContext>,
  ): RelatedQueries;
  isPermitted(change: Change<Name>): boolean;
  /** True for dispatcher properties: the change needs a current base version and raises `version`. */
  isVersioned?(payload: Payload<Name>): boolean;
  /** Without this flag, op=delete is rejected. */
  isDeletable?: boolean;
  /** Builds the next row without checks. The result may be incomplete; the caller parses it. */
  merge(change: Change<Name>): Partial<Entity<Name>>;
  /** Throws RefusalError when `next` breaks a rule. */
  validate?(next: Entity<Name>, change: Change<Name>): void;
}
