import type { Field } from '@swathline/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  DestinationSheet,
  type Destination,
} from '../../components/fieldEditor/DestinationSheet';
import { EditorMap } from '../../components/fieldEditor/EditorMap';
import { EditorPanel } from '../../components/fieldEditor/EditorPanel';
import { HazardSheet } from '../../components/fieldEditor/HazardSheet';
import {
  useFieldForm,
  type FieldEditorParams,
} from '../../components/fieldEditor/useFieldForm';
import {
  DraftStatusLabel,
  FooterButton,
  IconButton,
  QueryView,
  SafeAreaOverride,
  Screen,
} from '../../components/ui';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useIsWindowShort } from '../../hooks/useIsWindowShort';
import { usePermission } from '../../hooks/usePermission';
import { useRow } from '../../hooks/useRow';
import type { MemberScreenProps } from '../../navigation/useAppNavigation';

export function FieldEditorScreen({
  route: { params = {} },
}: MemberScreenProps<'FieldEditor'>) {
  const query = useRow('field', params.fieldId);
  return params.fieldId ? (
    <QueryView query={query} screenTitle="Field">
      {field => (
        <FieldEditorForm key={field.id} field={field} params={params} />
      )}
    </QueryView>
  ) : (
    <FieldEditorForm field={null} params={params} />
  );
}

interface FieldEditorFormProps {
  field: Field | null;
  params: FieldEditorParams;
}

function FieldEditorForm({ field, params }: FieldEditorFormProps) {
  const { form, editor, draftStatus, isSaving, submitForm } = useFieldForm(
    field,
    params,
  );
  const isTablet = useIsTablet();
  const isSaveInTitleBar =
    useIsWindowShort() && !isTablet && editor.canEditField;
  const { ensurePermission } = usePermission('location');
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [destinations, setDestinations] = useState<Destination[]>([]);
  const existingFieldTitle = editor.canEditField ? 'Edit field' : 'Hazards';

  async function goToDestination(destination: Destination): Promise<void> {
    setIsSearchOpen(false);
    if (destination.kind !== 'ownPosition' || (await ensurePermission())) {
      setDestinations(previous => [...previous, destination]);
    }
  }

  return (
    <Screen
      title={field ? existingFieldTitle : 'New field'}
      subtitle={field?.name}
      isScrollable={false}
      right={
        <>
          {(isTablet || draftStatus === 'failed') && (
            <DraftStatusLabel status={draftStatus} />
          )}
          <IconButton
            icon="magnify"
            label="Go to a place"
            onPress={() => setIsSearchOpen(true)}
          />
          <IconButton
            icon="undo"
            label="Undo"
            disabled={!editor.canUndo}
            onPress={editor.undoChange}
          />
          {isSaveInTitleBar && (
            <IconButton
              variant="filled"
              icon="check"
              label="Save field"
              disabled={isSaving}
              onPress={submitForm}
            />
          )}
        </>
      }
    >
      <View style={isTablet ? styles.sideBySide : styles.stacked}>
        <SafeAreaOverride bottom={isTablet ? undefined : 0}>
          <EditorMap
            key={destinations.length}
            editor={editor}
            destination={destinations.at(-1)}
          />
        </SafeAreaOverride>
        <EditorPanel
          form={form}
          editor={editor}
          footer={
            !isSaveInTitleBar && (
              <FooterButton
                label={editor.canEditField ? 'Save field' : 'Save hazards'}
                isLoading={isSaving}
                onPress={submitForm}
              />
            )
          }
        />
      </View>
      <HazardSheet form={form} editor={editor} />
      {isSearchOpen && (
        <DestinationSheet
          onSelect={destination => void goToDestination(destination)}
          onDismiss={() => setIsSearchOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stacked: { flex: 1 },
  sideBySide: { flex: 1, flexDirection: 'row-reverse' },
});
