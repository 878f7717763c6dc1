import { union } from 'es-toolkit';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useShortestRoute } from '../dispatch/ShortestRouteSheet';
import { formatFieldSummary } from '../fields/FieldCard';
import { moveItem } from '../reorder/reorderMath';
import {
  Button,
  EqualColumns,
  FieldThumbnail,
  FormStep,
  InputMessage,
  SectionRow,
} from '../ui';
import { summarizeFields } from './FieldPickerMap';
import { FieldMapSheet, FieldSearchSheet } from './FieldPickerSheets';
import type { JobForm } from './jobFormSchema';
import { OrderedItemButtons } from './OrderedItemButtons';
import type { JobFields } from './useJobFields';

interface FieldsStepProps {
  form: JobForm;
  jobFields: JobFields;
}

export function FieldsStep({ form, jobFields }: FieldsStepProps) {
  const { fields } = jobFields;
  const navigation = useAppNavigation();
  const isTablet = useIsTablet();
  const { errors } = useFormState({ control: form.control, name: 'fieldIds' });
  const [picker, setPicker] = useState<'search' | 'map'>();
  const PickerSheet = picker === 'map' ? FieldMapSheet : FieldSearchSheet;
  const drawField = () =>
    navigation.navigate('FieldEditor', {
      returnTo: 'JobEditor',
      customer: form.getValues('customer'),
    });
  return (
    <FormStep
      number={1}
      title="Fields"
      note={fields.length > 0 ? summarizeFields(fields) : undefined}
    >
      {fields.length > 0 && <FieldRows {...jobFields} />}
      <EqualColumns>
        <Button
          variant="outlined"
          icon="magnify"
          label="Find"
          accessibilityLabel="Find fields"
          onPress={() => setPicker('search')}
        />
        {!isTablet && (
          <Button
            variant="outlined"
            icon="map-outline"
            label="Map"
            accessibilityLabel="Pick fields on the map"
            onPress={() => setPicker('map')}
          />
        )}
        <Button
          variant="outlined"
          icon="vector-polygon"
          label="Draw"
          accessibilityLabel="Draw a new field"
          onPress={drawField}
        />
      </EqualColumns>
      <InputMessage error={errors.fieldIds?.message} />
      {picker && (
        <PickerSheet
          jobFields={jobFields}
          onDraw={drawField}
          onDismiss={() => setPicker(undefined)}
        />
      )}
    </FormStep>
  );
}

function FieldRows({ fields, fieldIds, setFieldIds, toggleField }: JobFields) {
  const askShortestRoute = useShortestRoute();

  async function orderFields() {
    const orderedIds = await askShortestRoute(
      fields.map(field => ({
        id: field.id,
        fields: [field],
        mixKey: '',
        status: 'draft',
      })),
      'NM',
    );
    if (orderedIds) {
      setFieldIds(union(orderedIds, fieldIds));
    }
  }

  return (
    <View>
      {fields.map((field, index) => (
        <SectionRow
          key={field.id}
          leading={
            <FieldThumbnail field={field} number={index + 1} size={44} />
          }
          label={field.name}
          labelColor={field.deleted ? 'danger' : undefined}
          detail={
            field.deleted
              ? 'This field was deleted.'
              : formatFieldSummary(field)
          }
          trailing={
            <OrderedItemButtons
              name={field.name}
              index={fieldIds.indexOf(field.id)}
              onMove={(...indexes) =>
                setFieldIds(moveItem(fieldIds, ...indexes))
              }
              onRemove={() => toggleField(field.id)}
            />
          }
        />
      ))}
      {fields.length > 2 && (
        <Button
          variant="text"
          icon="map-marker-path"
          label="Order by shortest route"
          onPress={orderFields}
        />
      )}
    </View>
  );
}
