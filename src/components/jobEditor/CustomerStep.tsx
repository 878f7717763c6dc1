import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import {
  searchKnownCustomers,
  type KnownCustomer,
} from '../../repositories/customerRepository';
import { EqualColumns, FormStep, FormTextInput, SectionRow } from '../ui';
import type { JobForm } from './jobFormSchema';

const SUGGESTION_COUNT = 3;

export function CustomerStep({ form }: { form: JobForm }) {
  const { control } = form;
  return (
    <FormStep number={2} title="Customer and crop">
      <FormTextInput
        control={control}
        name="customer"
        label="Customer"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <CustomerSuggestions form={form} />
      <FormTextInput
        control={control}
        name="customerAddress"
        label="Customer address"
        autoCapitalize="words"
      />
      <EqualColumns minColumnWidth={200}>
        <FormTextInput control={control} name="crop" label="Crop" />
        <FormTextInput
          control={control}
          name="targetPest"
          label="Target pest"
        />
      </EqualColumns>
    </FormStep>
  );
}

/** Known customers that match the typed name, until one is entered with all that is known of it. */
function CustomerSuggestions({
  form: { control, setValue },
}: {
  form: JobForm;
}) {
  const [typedName, typedAddress] = useWatch({
    control,
    name: ['customer', 'customerAddress'],
  });
  const searchText = typedName.trim();
  const { data: customers = [] } = useLocalQuery({
    queryKey: ['knownCustomers', searchText],
    topics: ['job', 'field'],
    read: async ({ database }) =>
      searchText
        ? searchKnownCustomers(database, searchText, SUGGESTION_COUNT)
        : [],
    keepsPreviousData: true,
  });
  const isEntered = customers.some(
    ({ name, address }) => name === searchText && (typedAddress || !address),
  );

  function chooseCustomer({ name, address }: KnownCustomer) {
    setValue('customer', name, { shouldValidate: true });
    setValue('customerAddress', address || typedAddress, {
      shouldValidate: true,
    });
  }

  return isEntered || customers.length === 0 ? null : (
    <View>
      {customers.map(customer => (
        <SectionRow
          key={customer.name}
          icon="account-arrow-left-outline"
          label={customer.name}
          labelColor="primary"
          detail={customer.address}
          hasChevron={false}
          onPress={() => chooseCustomer(customer)}
        />
      ))}
    </View>
  );
}
