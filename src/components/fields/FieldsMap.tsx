import { expandBounds, type Field } from '@swathline/domain';
import { useMemo } from 'react';
import { useRow } from '../../hooks/useRow';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { BriefingSummary } from '../briefing/BriefingSummary';
import { buildBoundaryFeatures, computeFitBounds, MapView } from '../map';
import { AppText, Button, Card, Column } from '../ui';
import { formatFieldSummary } from './FieldCard';

const SURROUNDINGS_MARGIN_M = 300;

interface FieldsMapProps {
  /** The field that the map moves to; without it, the map shows all fields. */
  fittedField: Field | undefined;
  selectedFieldId: string | undefined;
  onSelect(fieldId: string | undefined): void;
}

export function FieldsMap({
  fittedField,
  selectedFieldId,
  onSelect,
}: FieldsMapProps) {
  const { data: row } = useRow('field', selectedFieldId);
  const field = row?.deleted ? null : row;
  const selectionFeatures = useMemo(
    () => field && buildBoundaryFeatures([{ ...field, isSelected: true }]),
    [field],
  );
  return (
    <MapView
      features={[selectionFeatures]}
      operationLayer={{ isEmphasized: true }}
      fitBounds={
        fittedField &&
        expandBounds(computeFitBounds([fittedField]), SURROUNDINGS_MARGIN_M)
      }
      fitLabel={fittedField ? 'Show the field' : 'Show all fields'}
      footer={field && <SelectedFieldCard field={field} />}
      onPress={(_, fieldId) => onSelect(fieldId ?? undefined)}
    />
  );
}

function SelectedFieldCard({ field }: { field: Field }) {
  const navigation = useAppNavigation();
  return (
    <Card isFloating>
      <Column gap="none">
        <AppText role="heading" variant="heading" numberOfLines={2}>
          {field.name}
        </AppText>
        <AppText variant="detail" color="secondary" numberOfLines={2}>
          {formatFieldSummary(field)}
        </AppText>
        <BriefingSummary field={field} />
      </Column>
      <Button
        label="Open field"
        onPress={() =>
          navigation.navigate('FieldDetail', { fieldId: field.id })
        }
      />
    </Card>
  );
}
