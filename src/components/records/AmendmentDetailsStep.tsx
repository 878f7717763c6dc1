import {
  AMENDABLE_TEXTS,
  LIMITS,
  RECORD_TEXT_LABELS,
  type ApplicationRecord,
} from '@swathline/domain';
import type { RecordForm } from '../recordForm/useRecordForm';
import {
  AppText,
  Column,
  EqualColumns,
  FormNumberInput,
  FormStep,
  FormTextInput,
} from '../ui';

interface AmendmentDetailsStepProps {
  form: RecordForm;
  record: ApplicationRecord;
}

/** Supplies or corrects what the record copied from the job, the products and the profile. */
export function AmendmentDetailsStep({
  form: { control },
  record,
}: AmendmentDetailsStepProps) {
  const textProps = { control, maxLength: LIMITS.nameLength };
  const textNames = AMENDABLE_TEXTS.filter(
    name => name !== 'pilotCertificateNo' || record.method === 'aerial',
  );
  return (
    <FormStep number={5} title="Report details">
      {textNames.map(name => (
        <FormTextInput
          {...textProps}
          key={name}
          name={`details.texts.${name}`}
          label={RECORD_TEXT_LABELS[name]}
        />
      ))}
      <FormNumberInput
        control={control}
        name="details.sprayGalPerAc"
        label="Spray volume"
        unit="gal/ac"
      />
      {record.productTotals.map(({ productId, name }) => (
        <Column key={productId} gap="sm" role="group" aria-label={name}>
          <AppText variant="label">{name}</AppText>
          <EqualColumns minColumnWidth={120}>
            <FormTextInput
              {...textProps}
              name={`details.labels.${productId}.epaRegistrationNo`}
              label="EPA number"
            />
            <FormNumberInput
              control={control}
              name={`details.labels.${productId}.reiHours`}
              label="REI"
              unit="h"
            />
          </EqualColumns>
        </Column>
      ))}
    </FormStep>
  );
}
