import {
  createTypedNumberSchema,
  fieldInputSchema,
  hazardInputSchema,
  type Field,
  type Polygon,
} from '@swathline/domain';
import { isEqual, pick } from 'es-toolkit';
import type { UseFormReturn } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { pickChangedValues } from '../../sync/pickChangedValues';
import type { FieldEdit, HazardEdit } from '../../usecases/saveField';
import type { Outline } from './outline';

/** The id and version are stored with the outline, so a restored draft is checked against the boundary that it began from. */
type FieldOutline = Outline & Pick<FieldEdit, 'fieldId' | 'openedVersion'>;

export function createFieldFormSchema(locale: string) {
  return fieldInputSchema.omit({ boundary: true }).extend({
    outline: z.custom<FieldOutline>(),
    hazardEdits: z.custom<HazardEdit[]>(),
    /** The hazard whose sheet is open; `hazardDetails` holds the sheet's inputs. */
    openHazard: z.custom<HazardEdit | null>(),
    hazardDetails: hazardInputSchema.pick({ type: true, note: true }).extend({
      heightFt: createTypedNumberSchema(
        hazardInputSchema.shape.heightFt,
        locale,
      ),
    }),
  });
}

type FieldFormSchema = ReturnType<typeof createFieldFormSchema>;
export type FieldFormValues = z.input<FieldFormSchema>;
export type FieldForm = UseFormReturn<
  FieldFormValues,
  unknown,
  z.output<FieldFormSchema>
>;

export const EMPTY_HAZARD_DETAILS: FieldFormValues['hazardDetails'] = {
  type: 'tower',
  note: '',
  heightFt: '',
};

/** `customer` pre-fills a new field. */
export function createFieldFormValues(
  field: Field | null,
  customer = '',
): FieldFormValues {
  return {
    name: field?.name ?? '',
    customer: field?.customer ?? customer,
    outline: {
      fieldId: field?.id ?? createUuid(),
      ...(field && {
        openedVersion: pick(field, ['version', 'versionItemId']),
      }),
      rings: field?.boundary.coordinates.map(ring => ring.slice(0, -1)) ?? [[]],
      openRingIndex: null,
      pivot: null,
    },
    hazardEdits: [],
    openHazard: null,
    hazardDetails: EMPTY_HAZARD_DETAILS,
  };
}

/** The edit holds only the properties that differ from `initialValues`. `boundary` is the validated outline. */
export function createFieldEdit(
  values: Pick<
    FieldFormValues,
    'name' | 'customer' | 'outline' | 'hazardEdits'
  >,
  initialValues: FieldFormValues,
  boundary: Polygon,
): FieldEdit {
  const { name, customer, outline, hazardEdits } = values;
  return {
    fieldId: outline.fieldId,
    openedVersion: outline.openedVersion,
    changes: {
      ...pickChangedValues(
        { name, customer },
        outline.openedVersion && initialValues,
      ),
      ...(!isEqual(outline.rings, initialValues.outline.rings) && { boundary }),
    },
    hazardEdits,
  };
}
