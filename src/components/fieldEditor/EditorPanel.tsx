import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useIsTablet } from '../../hooks/useIsTablet';
import { createThemedStyles, SPACING } from '../../theme';
import type { HazardEdit } from '../../usecases/saveField';
import { HAZARD_ICONS } from '../map';
import {
  Column,
  EqualColumns,
  FormTextInput,
  ScreenFooter,
  ScreenScrollView,
  SectionCard,
  SectionRow,
} from '../ui';
import { CustomerSuggestion } from './CustomerSuggestion';
import { formatHazardTitle } from './describeEditorStatus';
import type { FieldForm } from './fieldForm';
import type { FieldEditor } from './useFieldEditor';

/** On a shorter phone the inputs share one line, which leaves more of the map. */
const MIN_HEIGHT_FOR_STACKED_INPUTS_PX = 780;

interface EditorPanelProps {
  form: FieldForm;
  editor: FieldEditor;
  /** Without it, the inputs take the footer's position. */
  footer: ReactElement | false;
}

function describeHazardChange({
  isRemoved,
  openedVersion,
}: HazardEdit): string {
  if (isRemoved) {
    return 'Removed';
  }
  return openedVersion ? 'Changed' : 'New';
}

/** The inputs and the Save button: under the map on a phone, beside it on a tablet. */
export function EditorPanel({ form, editor, footer }: EditorPanelProps) {
  const { control } = form;
  const styles = useStyles();
  const isTablet = useIsTablet();
  const isStacked =
    useWindowDimensions().height >= MIN_HEIGHT_FOR_STACKED_INPUTS_PX ||
    isTablet;
  const inputs = editor.canEditField && (
    <>
      <EqualColumns minColumnWidth={isStacked ? 240 : 90}>
        <FormTextInput
          control={control}
          name="name"
          label="Field name"
          autoCapitalize="words"
        />
        <FormTextInput
          control={control}
          name="customer"
          label="Customer"
          autoCapitalize="words"
        />
      </EqualColumns>
      <CustomerSuggestion form={form} />
    </>
  );
  return (
    <View style={isTablet && styles.sidePanel}>
      {isTablet ? (
        <ScreenScrollView>
          {inputs}
          <SectionCard title="Hazards to save">
            {editor.hazardEdits.map(edit => (
              <SectionRow
                key={edit.id}
                icon={HAZARD_ICONS[edit.type]}
                iconColor="danger"
                label={formatHazardTitle(edit)}
                detail={edit.note}
                value={describeHazardChange(edit)}
                valueEmphasis="muted"
                onPress={
                  edit.isRemoved
                    ? undefined
                    : () => editor.selectHazard(edit.id)
                }
              />
            ))}
            <SectionRow
              icon="plus"
              label="Mark a hazard"
              labelColor="primary"
              detail="Towers, power lines, houses, bees and water"
              hasChevron={false}
              onPress={() => editor.selectHazard()}
            />
          </SectionCard>
        </ScreenScrollView>
      ) : (
        footer && inputs && <View style={styles.inputs}>{inputs}</View>
      )}
      <ScreenFooter>
        {footer || (
          <Column isFlexible gap="none">
            {inputs}
          </Column>
        )}
      </ScreenFooter>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sidePanel: {
    width: 340,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  inputs: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.gap,
    backgroundColor: colors.card,
  },
}));
