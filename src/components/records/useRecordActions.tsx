import { isDispatcher, type TrackFormat } from '@swathline/domain';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useCurrentMember } from '../../context/SessionContext';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useUseCase } from '../../hooks/useUseCase';
import type { RecordDetails } from '../../repositories/recordRepository';
import { attachAsAppliedLog } from '../../usecases/attachAsAppliedLog';
import { markRecordReviewed } from '../../usecases/markRecordReviewed';
import { shareJobReport } from '../../usecases/shareJobReport';
import { shareRecordTrack } from '../../usecases/shareRecordTrack';
import {
  useActionSheet,
  useDialog,
  useToast,
  type NoticeBannerProps,
  type SheetAction,
} from '../ui';
import { VoidRecordSheet } from './VoidRecordSheet';

const TRACK_FORMAT_ACTIONS: SheetAction<TrackFormat>[] = [
  { value: 'kml', label: 'KML', detail: 'For Google Earth' },
  { value: 'gpx', label: 'GPX', detail: 'For GPS units and flight apps' },
  { value: 'geojson', label: 'GeoJSON', detail: 'For GIS programs' },
];

export function useRecordActions({ record, review, tracks }: RecordDetails) {
  const member = useCurrentMember();
  const isOnline = useSyncStatus(status => status.isOnline);
  const showActionSheet = useActionSheet();
  const showDialog = useDialog();
  const showToast = useToast();
  const markReviewed = useUseCase(markRecordReviewed);
  const jobReport = useUseCase(shareJobReport);
  const trackExport = useUseCase(shareRecordTrack);
  const logUpload = useUseCase(attachAsAppliedLog, { errorDisplay: 'inline' });
  const [isRefusalVisible, setIsRefusalVisible] = useState(false);
  const canReview = !record.voiding && isDispatcher(member);
  const canAmend =
    canReview || (!record.voiding && record.completedBy === member.id);

  const requireSignal = (runAction: () => unknown) => () =>
    isOnline
      ? runAction()
      : showToast({
          message: 'That needs signal. Try again when you have it.',
        });

  async function exportTrack() {
    const format = await showActionSheet({
      title: 'Share the track',
      actions: TRACK_FORMAT_ACTIONS,
    });
    if (format) {
      await trackExport.run(record, format);
    }
  }

  async function attachLog() {
    const outcome = await logUpload.run(record.id);
    setIsRefusalVisible(!outcome.isSuccess);
    if (outcome.isSuccess && outcome.result) {
      showToast({ message: 'GPS log attached.' });
    }
  }

  const menuActions: (SheetAction<() => unknown> | false)[] = [
    {
      value: requireSignal(() => jobReport.run(record)),
      icon: 'file-document-multiple-outline',
      label: 'Share the job’s report',
      detail: 'All its records in one PDF. Needs signal.',
    },
    tracks.length > 0 && {
      value: exportTrack,
      icon: 'map-marker-path',
      label: 'Share the track',
    },
    canAmend && {
      value: requireSignal(attachLog),
      icon: 'paperclip',
      label: record.importedTrackId
        ? 'Replace the GPS log'
        : 'Attach a GPS log',
      detail: 'GPX, KML, CSV or a zipped shapefile. Needs signal.',
    },
    canReview &&
      !review.isReviewed && {
        value: () => markReviewed.run(record),
        icon: 'check',
        label: 'Mark reviewed',
      },
    canReview && {
      value: () =>
        showDialog<void>(close => (
          <VoidRecordSheet record={record} onClose={close} />
        )),
      icon: 'cancel',
      label: 'Void record',
      isDestructive: true,
    },
  ];

  const notices: (NoticeBannerProps | false)[] = [
    logUpload.isPending && {
      icon: 'progress-upload',
      tone: 'info',
      message: 'Attaching the GPS log…',
    },
    jobReport.isPending && {
      icon: 'progress-download',
      tone: 'info',
      message: 'Getting the job’s report…',
    },
    isRefusalVisible &&
      logUpload.errorMessage !== undefined && {
        tone: 'danger',
        title: 'The log was not attached',
        message: logUpload.errorMessage,
        onDismiss: () => setIsRefusalVisible(false),
      },
  ];

  return {
    canAmend,
    notice: compact(notices)[0],
    markReviewed: () => void markReviewed.run(record),
    async openMenu() {
      const runAction = await showActionSheet({
        title: record.fieldName,
        actions: compact(menuActions),
      });
      runAction?.();
    },
  };
}
