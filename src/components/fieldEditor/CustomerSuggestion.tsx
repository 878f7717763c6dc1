import { useFormState, useWatch } from 'react-hook-form';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { searchKnownCustomers } from '../../repositories/customerRepository';
import { SectionRow } from '../ui';
import type { FieldForm } from './fieldForm';

/** Completes a typed customer to a known one, so that one customer keeps one spelling. */
export function CustomerSuggestion({
  form: { control, setValue },
}: {
  form: FieldForm;
}) {
  const searchText = useWatch({ control, name: 'customer' }).trim();
  const isTyped = useFormState({ control, name: 'customer' }).dirtyFields
    .customer;
  const { data: [customer] = [] } = useLocalQuery({
    queryKey: ['closestCustomer', isTyped, searchText],
    topics: ['job', 'field'],
    read: async ({ database }) =>
      isTyped && searchText
        ? searchKnownCustomers(database, searchText, 1)
        : [],
    keepsPreviousData: true,
  });
  return customer && customer.name !== searchText ? (
    <SectionRow
      icon="account-arrow-left-outline"
      label={customer.name}
      labelColor="primary"
      hasChevron={false}
      onPress={() => setValue('customer', customer.name)}
    />
  ) : null;
}
