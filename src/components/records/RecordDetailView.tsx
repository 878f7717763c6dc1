import { formatDate, joinDetails, listRecordPhotos } from '@swathline/domain';
import { StyleSheet } from 'react-native';
import { usePhotoUris } from '../../hooks/usePhotoUris';
import { useUseCase } from '../../hooks/useUseCase';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { RecordDetails } from '../../repositories/recordRepository';
import { SPACING } from '../../theme';
import { shareRecordReport } from '../../usecases/shareRecordReport';
import { PhotoGrid } from '../recordForm/PhotoGrid';
import {
  AppText,
  FooterButton,
  IconButton,
  NoticeBanner,
  QueryView,
  Screen,
  ScreenScrollView,
  SectionCard,
  useConfirm,
} from '../ui';
import { RecordHistorySection } from './RecordHistorySection';
import { RecordMap } from './RecordMap';
import { RecordNotices } from './RecordNotices';
import {
  RecordFactsSection,
  RecordProductsSection,
  RecordStats,
} from './RecordSections';
import { RecordSyncPill } from './RecordSyncPill';
import { useRecordActions } from './useRecordActions';
import { useRecordDetails } from './useRecordDetails';
import { useRecordDownload } from './useRecordMedia';

interface RecordContentProps {
  details: RecordDetails;
  download: ReturnType<typeof useRecordDownload>;
}

function RecordContent({ details, download }: RecordContentProps) {
  const { record } = details;
  const { isDownloading, hasFailed, retryDownload } = download;
  const photos = usePhotoUris(
    listRecordPhotos(record, details.photos).map(({ id }) => id),
  );
  return (
    <>
      {hasFailed && (
        <NoticeBanner
          tone="neutral"
          icon="cloud-off-outline"
          message="The track or a photo is not on this device. It downloads when you have signal."
          actionLabel={retryDownload && 'Try again'}
          onAction={retryDownload}
        />
      )}
      <RecordStats record={record} />
      <RecordMap details={details} isDownloading={isDownloading} />
      <RecordProductsSection record={record} />
      <RecordFactsSection record={record} />
      {photos.length > 0 && (
        <SectionCard title="Photos" layout="content">
          <PhotoGrid photos={photos} />
        </SectionCard>
      )}
      {record.notes ? (
        <SectionCard title="Notes" layout="content">
          <AppText selectable>{record.notes}</AppText>
        </SectionCard>
      ) : null}
      <RecordHistorySection record={record} />
    </>
  );
}

function LoadedRecord({ details }: { details: RecordDetails }) {
  const { record } = details;
  const navigation = useAppNavigation();
  const actions = useRecordActions(details);
  const shareReport = useUseCase(shareRecordReport);
  const download = useRecordDownload(details);
  const confirm = useConfirm();

  async function confirmAndShare() {
    const shouldShare =
      !download.isDownloading ||
      (await confirm({
        title: 'Still downloading',
        message:
          'A report shared now will be missing the track or some photos.',
        confirmLabel: 'Share now',
        cancelLabel: 'Wait',
      }));
    if (shouldShare) {
      await shareReport.run(record);
    }
  }

  return (
    <Screen
      title={record.fieldName}
      subtitle={joinDetails([
        record.customer,
        formatDate(record.startAt, record.timezone, 'full'),
      ])}
      right={<RecordSyncPill syncState={details.syncState} />}
      isScrollable={false}
      footer={
        <>
          <IconButton
            variant="outlined"
            size="large"
            icon="dots-horizontal"
            label="More actions"
            onPress={actions.openMenu}
          />
          {actions.canAmend && (
            <FooterButton
              variant="outlined"
              label="Amend"
              onPress={() =>
                navigation.navigate('RecordAmendment', { recordId: record.id })
              }
            />
          )}
          <FooterButton
            label="Share report"
            isLoading={shareReport.isPending}
            onPress={confirmAndShare}
          />
        </>
      }
    >
      {actions.notice && (
        <NoticeBanner {...actions.notice} style={styles.notice} />
      )}
      <ScreenScrollView>
        <RecordNotices
          details={details}
          onMarkReviewed={actions.markReviewed}
        />
        <RecordContent details={details} download={download} />
      </ScreenScrollView>
    </Screen>
  );
}

/** A whole screen, or the pane beside a tablet's list. */
export function RecordDetailView({ recordId }: { recordId: string }) {
  return (
    <QueryView query={useRecordDetails(recordId)} screenTitle="Record">
      {details => <LoadedRecord key={recordId} details={details} />}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.md, marginTop: SPACING.gap },
});
