import { useFieldSearch } from '../../hooks/useFieldSearch';
import { formatFieldSummary } from '../fields/FieldCard';
import {
  FieldThumbnail,
  FooterButton,
  SafeAreaOverride,
  SearchPickerSheet,
  Sheet,
} from '../ui';
import {
  FIELD_PICKER_HINT,
  FieldPickerMap,
  summarizeFields,
} from './FieldPickerMap';
import type { JobFields } from './useJobFields';

interface FieldPickerSheetProps {
  jobFields: JobFields;
  onDismiss(): void;
}

export function FieldSearchSheet({
  jobFields,
  onDraw,
  onDismiss,
}: FieldPickerSheetProps & { onDraw(): void }) {
  const { query, setSearchText, loadNextPage } = useFieldSearch();
  return (
    <SearchPickerSheet
      title="Find fields"
      searchLabel="Search by field or customer"
      items={query.data}
      describeItem={field => ({
        key: field.id,
        label: field.name,
        detail: formatFieldSummary(field),
        leading: <FieldThumbnail field={field} size={44} />,
      })}
      selectedKeys={jobFields.fieldIds}
      onSearch={setSearchText}
      onSelect={field => jobFields.toggleField(field.id)}
      createLabel={query.data?.length === 0 ? 'Draw a new field' : undefined}
      onCreate={onDraw}
      onEndReached={loadNextPage}
      onDismiss={onDismiss}
    />
  );
}

export function FieldMapSheet({ jobFields, onDismiss }: FieldPickerSheetProps) {
  const { fields } = jobFields;
  return (
    <Sheet
      title="Pick fields"
      subtitle={fields.length > 0 ? summarizeFields(fields) : FIELD_PICKER_HINT}
      isScrollable={false}
      onDismiss={onDismiss}
      footer={<FooterButton label="Done" onPress={onDismiss} />}
    >
      <SafeAreaOverride bottom={0}>
        <FieldPickerMap jobFields={jobFields} />
      </SafeAreaOverride>
    </Sheet>
  );
}
