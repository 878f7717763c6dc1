import type { Entity } from '@swathline/domain';
import type { ActionTable, Actor } from './types';

const EDITABLE_ENTITIES = ['job', 'field', 'hazard', 'product'] as const;
type EditableEntity = (typeof EDITABLE_ENTITIES)[number];

export function drawRow<Name extends EditableEntity>(
  { random, replica }: Actor,
  entity: Name,
  isEligible: (row: Entity<Name>) => boolean = () => true,
): Entity<Name> | undefined {
  return random.drawItem(
    replica.listRows(entity).filter(row => !row.deleted && isEligible(row)),
  );
}

/** The row of the editor that was left open, or else a visible row. */
export function takeEditedRow<Name extends EditableEntity>(
  actor: Actor,
  entity: Name,
  isEligible?: (row: Entity<Name>) => boolean,
): Entity<Name> | undefined {
  const { openedRows } = actor.replica;
  const openedRow = openedRows.get(entity) as Entity<Name> | undefined;
  openedRows.delete(entity);
  return openedRow ?? drawRow(actor, entity, isEligible);
}

export const EDITOR_ACTIONS: ActionTable = {
  openEditors: {
    weight: 2,
    prepare: actor => ({
      intents: [],
      async run() {
        for (const entity of EDITABLE_ENTITIES) {
          const row = drawRow(actor, entity);
          if (row) {
            actor.replica.openedRows.set(entity, row);
          }
        }
      },
    }),
  },
};
