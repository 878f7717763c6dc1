import { formatAcres, joinDetails, type Field } from '@swathline/domain';
import { FieldThumbnail, ListCard } from '../ui';

interface FieldCardProps {
  field: Field;
  isSelected?: boolean;
  onPress(): void;
}

/** "158.12 ac · Larkin Farms" */
export function formatFieldSummary({ acres, customer }: Field): string {
  return joinDetails([formatAcres(acres), customer]);
}

export function FieldCard({ field, ...cardProps }: FieldCardProps) {
  return (
    <ListCard
      {...cardProps}
      title={field.name}
      subtitle={formatFieldSummary(field)}
      leading={<FieldThumbnail field={field} />}
    />
  );
}
