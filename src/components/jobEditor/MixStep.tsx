import {
  CARRIER_BASIS_LABELS,
  carrierBasisSchema,
  describeMixRates,
  findExcessiveRates,
  LIMITS,
  MISSING_DENSITY_LABEL,
  type LoadPlan,
} from '@swathline/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { RateInputs } from '../products/RateInputs';
import {
  AppText,
  Button,
  Column,
  FormNumberInput,
  FormStep,
  IconLabel,
  Row,
  SegmentedControl,
} from '../ui';
import type { JobForm } from './jobFormSchema';
import { OrderedItemButtons } from './OrderedItemButtons';
import { ProductSearchSheet } from './ProductSearchSheet';
import type { JobMix } from './useJobMix';

const CARRIER_OPTIONS = carrierBasisSchema.options.map(value => ({
  value,
  label: CARRIER_BASIS_LABELS[value],
}));

interface MixStepProps {
  form: JobForm;
  jobMix: JobMix;
  loadPlan: LoadPlan | null;
}

function describeRates(loadPlan: LoadPlan | null): string | undefined {
  if (!loadPlan || loadPlan.problem === 'emptyMix') {
    return undefined;
  }
  if (loadPlan.perAcre.exceedsTotal) {
    return 'The products alone come to more than the total spray.';
  }
  const { waterRateText, totalRateText } = describeMixRates(loadPlan.recipe);
  return `Water ${waterRateText ?? MISSING_DENSITY_LABEL} · Total ${totalRateText ?? MISSING_DENSITY_LABEL}`;
}

export function MixStep(props: MixStepProps) {
  const { form, jobMix, loadPlan } = props;
  const { control, setValue } = form;
  const [isSearching, setIsSearching] = useState(false);
  const carrierBasis = useWatch({ control, name: 'carrierBasis' });
  const lineCount = jobMix.lines.length;
  return (
    <FormStep
      number={3}
      title="Mix"
      note={lineCount > 1 ? 'In mixing order' : undefined}
    >
      <MixLines {...props} />
      <Button
        variant="outlined"
        icon="plus"
        label={
          lineCount < LIMITS.jobProducts
            ? 'Add product'
            : `At most ${LIMITS.jobProducts} products`
        }
        disabled={lineCount >= LIMITS.jobProducts}
        onPress={() => setIsSearching(true)}
      />
      <SegmentedControl
        label="The rate below is"
        options={CARRIER_OPTIONS}
        value={carrierBasis}
        onChange={basis => {
          setValue('carrierBasis', basis);
          void form.trigger('carrierGalPerAc');
        }}
      />
      <FormNumberInput
        control={control}
        name="carrierGalPerAc"
        label={CARRIER_BASIS_LABELS[carrierBasis]}
        unit="gal/ac"
        hint={describeRates(loadPlan)}
      />
      {isSearching && (
        <ProductSearchSheet
          jobMix={jobMix}
          onDismiss={() => setIsSearching(false)}
        />
      )}
    </FormStep>
  );
}

function MixLines({ form, jobMix, loadPlan }: MixStepProps) {
  const { lines, products, moveLine, removeLine } = jobMix;
  const excessiveRates = loadPlan
    ? findExcessiveRates(loadPlan.recipe, products)
    : [];
  return lines.map(({ id, productId }, index) => {
    const product = products.find(row => row.id === productId);
    const name = product?.name ?? 'Product';
    const warning = product?.deleted
      ? 'This product was deleted.'
      : excessiveRates.find(rate => rate.productId === productId)?.message;
    return (
      <Column key={id} gap="xs" role="group" aria-label={name}>
        <Row>
          <Column isFlexible>
            <AppText variant="bodyStrong">{name}</AppText>
          </Column>
          <OrderedItemButtons
            name={name}
            index={index}
            onMove={moveLine}
            onRemove={() => removeLine(index)}
          />
        </Row>
        <RateInputs
          control={form.control}
          name={`mix.${index}.rate`}
          unitName={`mix.${index}.rateUnit`}
        />
        {warning ? (
          <IconLabel
            icon="alert"
            color="warning"
            variant="detail"
            label={warning}
          />
        ) : null}
      </Column>
    );
  });
}
