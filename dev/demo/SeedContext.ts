import type { Entity, EntityName, Operation } from '@swathline/domain';
import type { DemoCrew } from './seedDemoMembers';

export interface SeedContext {
  operation: Operation;
  crew: DemoCrew;
  nowMs: number;
  /** A stable id for `name`, by which a later run recognises the rows that it has already written. */
  getRowId(name: string): string;
  /** Includes deleted rows. */
  listRows<Name extends EntityName>(entity: Name): Promise<Entity<Name>[]>;
}
