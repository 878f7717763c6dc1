import { productFormSchema, type ProductForm } from '@swathline/domain';
import { capitalize } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import {
  Button,
  DraftStatusLabel,
  FooterButton,
  FormNumberInput,
  FormStep,
  FormSwitch,
  FormTextInput,
  Screen,
  SegmentedControl,
} from '../ui';
import { RateInputs } from './RateInputs';
import { useProductForm, type ProductFormOptions } from './useProductForm';

const FORM_OPTIONS = productFormSchema.options.map(value => ({
  value,
  label: capitalize(value),
}));

export function ProductEditorForm(options: ProductFormOptions) {
  const { form, draftStatus, submitProduct, removeProduct } =
    useProductForm(options);
  const { control, getValues, setValue } = form;
  const productForm = useWatch({ control, name: 'form' });

  function changeForm(newForm: ProductForm) {
    setValue('form', newForm);
    // The unit of a typed rate never changes by itself.
    if (getValues('rate') === '') {
      setValue('rateUnit', newForm === 'dry' ? 'lb/ac' : 'gal/ac');
    }
  }

  return (
    <Screen
      title={options.product ? 'Edit product' : 'New product'}
      subtitle={options.product?.name}
      right={<DraftStatusLabel status={draftStatus} />}
      footer={
        <FooterButton
          label="Save product"
          isLoading={form.formState.isSubmitting}
          onPress={submitProduct}
        />
      }
    >
      <FormStep number={1} title="Product">
        <FormTextInput
          control={control}
          name="name"
          label="Product name"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <SegmentedControl
          label="Form"
          options={FORM_OPTIONS}
          value={productForm}
          onChange={changeForm}
        />
      </FormStep>
      <FormStep number={2} title="Usual rate">
        <RateInputs control={control} name="rate" unitName="rateUnit" />
      </FormStep>
      <FormStep number={3} title="From the label" note="Optional">
        <FormNumberInput
          control={control}
          name="density"
          label="Density"
          unit="lb/gal"
          hint="Converts between gallons and pounds."
        />
        <FormTextInput
          control={control}
          name="epaRegistrationNo"
          label="EPA registration no."
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormNumberInput
          control={control}
          name="reiHours"
          label="Restricted-entry interval"
          unit="hours"
          hint="Enter 0 if there is none. Left empty, records state no re-entry time."
        />
        <FormSwitch
          control={control}
          name="isRestrictedUse"
          label="Restricted-use pesticide"
        />
      </FormStep>
      {options.product && (
        <Button
          variant="outlined"
          tone="danger"
          icon="delete-outline"
          label="Delete product"
          onPress={removeProduct}
        />
      )}
    </Screen>
  );
}
