import { formatAcres, type RecordPrefill } from '@swathline/domain';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Column, FormNumberInput, FormStep, FormSwitch, Row } from '../ui';
import { AppliedProducts } from './AppliedProducts';
import { RecordTimeInputs } from './RecordTimeInputs';
import type { RecordForm } from './useRecordForm';

/** At 100 % text size. With less room, the inputs move under the thumbnail. */
const MIN_INPUTS_WIDTH = 120;

interface AppliedStepProps {
  form: RecordForm;
  prefill: RecordPrefill;
  /** Beside the acres. */
  thumbnail: ReactNode;
  note?: string;
}

export function AppliedStep({
  form,
  prefill,
  thumbnail,
  note,
}: AppliedStepProps) {
  const { acresApplied, subject } = prefill;
  const flexBasis = MIN_INPUTS_WIDTH * useWindowDimensions().fontScale;
  return (
    <FormStep number={1} title="Applied" note={note}>
      <RecordTimeInputs form={form} />
      <Row canWrap gap="gap" align="flex-start">
        {thumbnail}
        <Column isFlexible gap="none" style={{ flexBasis }}>
          <FormNumberInput
            control={form.control}
            name="acresApplied"
            label="Acres applied"
            hint={
              acresApplied < subject.fieldAcres
                ? `${formatAcres(acresApplied)} of ${formatAcres(subject.fieldAcres)} were left`
                : undefined
            }
          />
          <FormSwitch
            control={form.control}
            name="isPartial"
            label="Leave field open"
          />
        </Column>
      </Row>
      <AppliedProducts form={form} prefill={prefill} />
    </FormStep>
  );
}
