import {
  expandBounds,
  METERS_PER_MILE,
  formatAcres,
  formatCount,
  sumFractions,
  type Field,
} from '@swathline/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { buildRouteFeatures, computeFitBounds, MapView } from '../map';
import type { JobFields } from './useJobFields';

/** Keeps the neighboring fields in reach of a tap. */
const FIT_MARGIN_M = 2.5 * METERS_PER_MILE;

export const FIELD_PICKER_HINT = 'Tap a field to add or remove it.';

/** "2 fields · 310.50 ac" */
export function summarizeFields(fields: readonly Field[]): string {
  const acres = sumFractions(fields.map(field => field.acres));
  return `${formatCount(fields.length, 'field')} · ${formatAcres(acres)}`;
}

interface FieldPickerMapProps {
  jobFields: JobFields;
  footer?: ReactNode;
}

export function FieldPickerMap({
  jobFields: { fields, toggleField },
  footer,
}: FieldPickerMapProps) {
  const [pressedIds, setPressedIds] = useState<string[]>([]);
  const route = useMemo(
    () =>
      buildRouteFeatures(
        fields.map((field, index) => ({
          id: field.id,
          field,
          stopNumber: index + 1,
        })),
      ),
    [fields],
  );

  // The map moves to a field that was searched or drawn, and stays still under the user's taps.
  const [fittedFields, setFittedFields] = useState(fields);
  const shownIds = new Set([
    ...pressedIds,
    ...fittedFields.map(({ id }) => id),
  ]);
  if (fields.some(({ id }) => !shownIds.has(id))) {
    setFittedFields(fields);
  }

  function pressField(fieldId: string) {
    setPressedIds([...pressedIds, fieldId]);
    toggleField(fieldId);
  }

  return (
    <MapView
      features={[route]}
      fitBounds={
        fittedFields.length > 0
          ? expandBounds(computeFitBounds(fittedFields), FIT_MARGIN_M)
          : null
      }
      fitLabel="Show the fields"
      initialLayerName="satellite"
      operationLayer={{}}
      footer={footer}
      onPress={(_point, fieldId) => fieldId && pressField(fieldId)}
      onMarkerPress={target => target.kind === 'stop' && pressField(target.id)}
    />
  );
}
