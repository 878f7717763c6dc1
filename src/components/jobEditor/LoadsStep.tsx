import {
  amountUnitSchema,
  formatCapacity,
  formatTypedNumber,
  getRigCapacity,
  getRoleVocabulary,
  type AmountUnit,
  type LoadPlan,
  type Member,
} from '@swathline/domain';
import { useWatch } from 'react-hook-form';
import { useLocale } from '../../hooks/useLocale';
import {
  Button,
  Column,
  FormNumberInput,
  FormStep,
  FormSwitch,
  Row,
  SegmentedControl,
} from '../ui';
import type { JobForm } from './jobFormSchema';
import { LoadPreview } from './LoadPreview';
import { StyleSheet } from 'react-native';
import { SIZES } from '../../theme';

const UNIT_OPTIONS = amountUnitSchema.options.map(value => ({
  value,
  label: value,
}));

interface LoadsStepProps {
  form: JobForm;
  assignee: Member | undefined;
  loadPlan: LoadPlan | null;
}

export function LoadsStep({ form, assignee, loadPlan }: LoadsStepProps) {
  const { control, setValue } = form;
  const locale = useLocale();
  const [capacityText, unit, fieldIds] = useWatch({
    control,
    name: ['capacity', 'capacityUnit', 'fieldIds'],
  });
  const getCapacity = (capacityUnit: AmountUnit) =>
    assignee ? getRigCapacity(assignee, capacityUnit) : null;
  const rigCapacity = getCapacity(unit);
  const isRigCapacity = capacityText === formatTypedNumber(rigCapacity, locale);
  const tankName =
    assignee &&
    `${assignee.rigId || assignee.name}'s ${getRoleVocabulary(assignee.role).tankNoun}`;
  const hasMarkedLoads = loadPlan?.loads.some(
    load => load.status !== 'planned',
  );

  function fillCapacity(capacityUnit: AmountUnit) {
    setValue('capacity', formatTypedNumber(getCapacity(capacityUnit), locale), {
      shouldValidate: true,
    });
  }

  function changeUnit(newUnit: AmountUnit) {
    setValue('capacityUnit', newUnit);
    if (isRigCapacity || capacityText === '') {
      fillCapacity(newUnit);
    }
  }

  return (
    <FormStep number={5} title="Loads">
      <Row align="flex-start">
        <Column isFlexible>
          <FormNumberInput
            control={control}
            name="capacity"
            label="Capacity"
            unit={unit}
            hint={
              isRigCapacity && rigCapacity ? `From ${tankName}.` : undefined
            }
          />
        </Column>
        <SegmentedControl
          label="Capacity unit"
          options={UNIT_OPTIONS}
          value={unit}
          onChange={changeUnit}
          style={styles.unit}
        />
      </Row>
      {rigCapacity !== null && !isRigCapacity && (
        <Button
          variant="text"
          label={`Use ${tankName}: ${formatCapacity(rigCapacity, unit)}`}
          onPress={() => fillCapacity(unit)}
        />
      )}
      {fieldIds.length > 1 && (
        <FormSwitch
          control={control}
          name="combinesFields"
          label="Combine fields"
          detail={
            hasMarkedLoads
              ? 'Fixed, because a load is already marked.'
              : 'One load can cover several fields.'
          }
          disabled={hasMarkedLoads}
        />
      )}
      <LoadPreview
        loadPlan={loadPlan}
        unit={unit}
        onPlanByWeight={() => {
          setValue('capacityUnit', 'lb');
          fillCapacity('lb');
        }}
      />
    </FormStep>
  );
}

const styles = StyleSheet.create({
  unit: { minWidth: 104, minHeight: SIZES.largeTouchTarget },
});
