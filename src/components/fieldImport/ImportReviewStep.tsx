import {
  formatCount,
  formatNumber,
  type FieldImportPreview,
} from '@swathline/domain';
import { pick, sumBy } from 'es-toolkit';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useUseCase } from '../../hooks/useUseCase';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { confirmFieldImport } from '../../usecases/confirmFieldImport';
import {
  AppText,
  FooterButton,
  NoticeBanner,
  Screen,
  StatTiles,
  TwoPaneLayout,
  useConfirm,
  useToast,
} from '../ui';
import { ImportFieldList } from './ImportFieldList';
import { ImportMap, MAX_DRAWN_FIELD_COUNT } from './ImportMap';
import { ImportNamingInputs } from './ImportNamingInputs';
import { SkippedShapesNotice } from './SkippedShapesNotice';
import { useImportChoices } from './useImportChoices';

const RESTART_PROMPT = {
  title: 'Choose another file?',
  message: 'What you picked for this file will be lost.',
  confirmLabel: 'Choose another',
};

interface ImportReviewStepProps {
  preview: FieldImportPreview;
  onRestart(): void;
}

export function ImportReviewStep({
  preview,
  onRestart,
}: ImportReviewStepProps) {
  const navigation = useAppNavigation();
  const isTablet = useIsTablet();
  const isOnline = useSyncStatus(status => status.isOnline);
  const confirm = useConfirm();
  const showToast = useToast();
  const choices = useImportChoices(preview);
  const confirmation = useUseCase(confirmFieldImport);
  const disableLeaveGuard = useLeaveGuard(choices.hasChanges);
  const selectedRows = [...choices.selectedRows];
  const existingCount = preview.fields.filter(
    field => field.existingName !== null,
  ).length;

  async function addFields() {
    const fields = selectedRows.map(row =>
      pick(row, ['index', 'name', 'customer']),
    );
    const outcome = await confirmation.run(preview.id, { fields });
    if (outcome.isSuccess) {
      const { addedCount } = outcome.result;
      showToast({
        message:
          addedCount > 0
            ? `Added ${formatCount(addedCount, 'field')}.`
            : 'These fields were already added.',
      });
      disableLeaveGuard();
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }
  }

  async function restartImport() {
    if (!choices.hasChanges || (await confirm(RESTART_PROMPT))) {
      onRestart();
    }
  }

  const header = (
    <>
      {!isOnline && (
        <NoticeBanner
          tone="warning"
          message="Adding fields needs signal. Stay on this screen to keep your choices."
        />
      )}
      {!isTablet && <ImportMap choices={choices} isCompact />}
      {preview.fields.length > MAX_DRAWN_FIELD_COUNT && (
        <AppText variant="detail" color="muted">
          {`The map shows the ${MAX_DRAWN_FIELD_COUNT} largest fields in view. Zoom in to see the others.`}
        </AppText>
      )}
      <StatTiles
        stats={[
          {
            value: `${formatNumber(selectedRows.length)} of ${formatNumber(preview.fields.length)}`,
            label: 'Selected',
          },
          {
            value: formatNumber(
              sumBy(selectedRows, row => row.acres),
              2,
            ),
            label: 'Acres',
          },
        ]}
      />
      {existingCount > 0 && (
        <NoticeBanner
          tone="success"
          message={`You already have ${formatCount(existingCount, 'field')} from this file.`}
        />
      )}
      {preview.skipped.length > 0 && (
        <SkippedShapesNotice skipped={preview.skipped} />
      )}
      <ImportNamingInputs
        preview={preview}
        naming={choices.naming}
        onChange={choices.updateNaming}
      />
    </>
  );
  const footer = (
    <>
      <FooterButton
        label="Other file"
        variant="outlined"
        disabled={confirmation.isPending}
        onPress={restartImport}
      />
      <FooterButton
        label={`Add ${formatCount(selectedRows.length, 'field')}`}
        disabled={!isOnline || selectedRows.length === 0}
        isLoading={confirmation.isPending}
        onPress={addFields}
      />
    </>
  );
  return (
    <TwoPaneLayout
      primary={
        <Screen
          title="Import fields"
          subtitle={preview.fileName}
          isScrollable={false}
          footer={footer}
        >
          <ImportFieldList choices={choices} header={header} />
        </Screen>
      }
      secondary={<ImportMap choices={choices} />}
    />
  );
}
