import { isJobOpen } from '@swathline/domain';
import { omit } from 'es-toolkit';
import { deleteField } from '../../../src/usecases/deleteField';
import { deleteProduct } from '../../../src/usecases/deleteProduct';
import { restoreRows } from '../../../src/usecases/restoreRows';
import { saveField } from '../../../src/usecases/saveField';
import { saveProduct } from '../../../src/usecases/saveProduct';
import {
  buildFieldInput,
  buildHazardInput,
  buildProductInput,
} from '../../builders';
import { canDispatch } from '../model/ModelState';
import { drawRow, takeEditedRow } from './editors';
import type { Action, ActionTable, Actor } from './types';

const buildHazardValues = (note: string) =>
  omit(buildHazardInput({ note }), ['fieldId']);

function createDeleteAction(
  entity: 'field' | 'product',
  deleteRow: (context: Actor['context'], id: string) => Promise<void>,
): Action {
  return {
    weight: 3,
    prepare(actor) {
      const openJobsJson = JSON.stringify(
        actor.replica.listRows('job').filter(isJobOpen),
      );
      const row = drawRow(
        actor,
        entity,
        ({ id }) => !openJobsJson.includes(id),
      );
      return (
        row && {
          intents: [{ entity, entityId: row.id, values: { deleted: true } }],
          run: () => deleteRow(actor.context, row.id),
        }
      );
    },
  };
}

/** Open to every member. */
export const FIELD_ACTIONS: ActionTable = {
  createField: {
    weight: 1,
    prepare({ context, random }) {
      const [fieldId, id] = [random.drawUuid(), random.drawUuid()];
      const changes = buildFieldInput({ name: random.drawText() });
      const hazard = buildHazardValues(random.drawText());
      const hazardEdits = [{ ...hazard, id, isRemoved: false }];
      return {
        intents: [
          { entity: 'field', entityId: fieldId, values: changes },
          { entity: 'hazard', entityId: id, values: { ...hazard, fieldId } },
        ],
        run: () => saveField(context, { fieldId, changes, hazardEdits }),
      };
    },
  },
  editHazard: {
    weight: 2,
    prepare(actor) {
      const { context, member, random } = actor;
      const hazard = takeEditedRow(
        actor,
        'hazard',
        row => row.createdBy === member.id || canDispatch(member),
      );
      if (!hazard) {
        return undefined;
      }
      const { id, fieldId } = hazard;
      const note = random.drawText();
      const isRemoved = random.drawBoolean(0.2);
      const values = isRemoved ? { deleted: true } : { note };
      const hazardEdits = [
        { ...buildHazardValues(note), id, isRemoved, openedVersion: hazard },
      ];
      return {
        openedRow: hazard,
        intents: [{ entity: 'hazard', entityId: id, values }],
        run: () => saveField(context, { fieldId, changes: {}, hazardEdits }),
      };
    },
  },
};

/** Open to dispatchers. */
export const CATALOG_ACTIONS: ActionTable = {
  editField: {
    weight: 2,
    prepare(actor) {
      const field = takeEditedRow(actor, 'field');
      const changes = { name: actor.random.drawText() };
      return (
        field && {
          openedRow: field,
          intents: [{ entity: 'field', entityId: field.id, values: changes }],
          run: () =>
            saveField(actor.context, {
              fieldId: field.id,
              openedVersion: field,
              changes,
              hazardEdits: [],
            }),
        }
      );
    },
  },
  saveProduct: {
    weight: 3,
    prepare(actor) {
      const openedProduct = takeEditedRow(actor, 'product');
      const productId = openedProduct?.id ?? actor.random.drawUuid();
      const name = actor.random.drawText();
      const values = buildProductInput({ name });
      return {
        openedRow: openedProduct,
        intents: [{ entity: 'product', entityId: productId, values: { name } }],
        run: () =>
          saveProduct(actor.context, { productId, openedProduct, values }),
      };
    },
  },
  deleteField: createDeleteAction('field', deleteField),
  deleteProduct: createDeleteAction('product', deleteProduct),
  undoDeletion: {
    weight: 3,
    prepare({ context, random, replica }) {
      const entity = random.drawItem(['job', 'field', 'product', 'hazard']);
      const row = replica.listRows(entity).find(({ deleted }) => deleted);
      return (
        row && {
          intents: [{ entity, entityId: row.id, values: { deleted: false } }],
          run: () => restoreRows(context, entity, [row.id]),
        }
      );
    },
  },
};
