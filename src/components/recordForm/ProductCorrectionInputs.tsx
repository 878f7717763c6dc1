import {
  formatTypedNumber,
  RATE_UNITS,
  rateUnitSchema,
  type ProductCorrection,
  type ProductCorrectionErrors,
  type ProductTotal,
  type RateUnit,
} from '@swathline/domain';
import { useLocale } from '../../hooks/useLocale';
import {
  Button,
  Column,
  EqualColumns,
  LabeledTextInput,
  Row,
  SelectInput,
} from '../ui';

const RATE_UNIT_OPTIONS = rateUnitSchema.options.map(unit => ({
  value: unit,
  label: unit,
}));

interface ProductCorrectionInputsProps {
  total: ProductTotal;
  correction: ProductCorrection;
  errors: ProductCorrectionErrors;
  onChange(changes: ProductCorrection): void;
  onRemove(): void;
}

export function ProductCorrectionInputs({
  total,
  correction,
  errors,
  onChange,
  onRemove,
}: ProductCorrectionInputsProps) {
  const locale = useLocale();
  const {
    amountText,
    rate = {
      text: formatTypedNumber(total.rate, locale),
      unit: total.rateUnit,
    },
  } = correction;
  const { amountUnit } = RATE_UNITS[rate.unit];

  function changeRateUnit(unit: RateUnit) {
    const keepsAmountUnit = RATE_UNITS[unit].amountUnit === amountUnit;
    onChange({
      rate: { ...rate, unit },
      // A total typed in gal must not be reread as lb.
      amountText: keepsAmountUnit ? amountText : undefined,
    });
  }

  return (
    <Column gap="xs">
      <EqualColumns minColumnWidth={120}>
        <LabeledTextInput
          label="Rate"
          aria-label={`Rate of ${total.name}`}
          keyboardType="decimal-pad"
          returnKeyType="done"
          value={rate.text}
          error={errors.rate}
          onChangeText={text => onChange({ rate: { ...rate, text } })}
        />
        <SelectInput
          label="Unit"
          options={RATE_UNIT_OPTIONS}
          value={rate.unit}
          onChange={changeRateUnit}
        />
        <LabeledTextInput
          label={`Total, ${amountUnit}`}
          aria-label={`Total of ${total.name}, ${amountUnit}`}
          keyboardType="decimal-pad"
          returnKeyType="done"
          value={amountText ?? formatTypedNumber(total.amount, locale)}
          error={errors.amount}
          onChangeText={text => onChange({ amountText: text })}
        />
      </EqualColumns>
      <Row canWrap justify="space-between">
        <Button
          variant="text"
          tone="danger"
          label="Remove"
          accessibilityLabel={`Remove ${total.name}`}
          onPress={onRemove}
        />
        {amountText !== undefined && (
          <Button
            variant="text"
            label="Use rate × acres"
            onPress={() => onChange({ amountText: undefined })}
          />
        )}
      </Row>
    </Column>
  );
}
