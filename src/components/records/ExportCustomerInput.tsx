import { useState } from 'react';
import { Column, IconButton, PickerInput, Row } from '../ui';
import { FilterChoiceSheet } from './FilterChoiceSheet';

interface ExportCustomerInputProps {
  /** undefined selects every customer. */
  customer: string | undefined;
  onChange(customer: string | undefined): void;
}

export function ExportCustomerInput({
  customer,
  onChange,
}: ExportCustomerInputProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Row>
      <Column isFlexible>
        <PickerInput
          label="Customer"
          valueText={customer ?? 'All customers'}
          onPress={() => setIsOpen(true)}
        />
      </Column>
      {customer !== undefined && (
        <IconButton
          icon="close"
          label="Export all customers"
          onPress={() => onChange(undefined)}
        />
      )}
      {isOpen && (
        <FilterChoiceSheet
          kind="customer"
          onSelect={({ name }) => onChange(name)}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Row>
  );
}
