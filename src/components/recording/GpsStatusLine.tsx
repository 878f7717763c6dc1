import { formatNumber, METERS_PER_FOOT, MPS_PER_MPH } from '@swathline/domain';
import { useStore } from 'zustand';
import { useMemberServices } from '../../context/SessionContext';
import { MAX_FIX_ACCURACY_M } from '../../services/recording/FixSampler';
import type { Recording } from '../../services/recording/Recording';
import { AppText, IconLabel, Row } from '../ui';

export function GpsStatusLine({ recording }: { recording: Recording }) {
  const fix = useStore(useMemberServices().locationWatcher.store, state =>
    state.isFixCurrent ? state.latestFix : null,
  );
  const hasWriteFailure = useStore(
    recording.store,
    state => state.hasWriteFailure,
  );
  const { accuracyM = null, speedMps = null } = fix ?? {};
  return (
    <Row canWrap justify="space-between">
      {accuracyM === null ? (
        <IconLabel icon="satellite-variant" label="Waiting for GPS" />
      ) : (
        <IconLabel
          icon="satellite-variant"
          label={`GPS ±${formatNumber(accuracyM / METERS_PER_FOOT)} ft`}
          color={accuracyM > MAX_FIX_ACCURACY_M ? 'warning' : 'muted'}
        />
      )}
      {speedMps !== null && (
        <AppText variant="caption" color="muted">
          {formatNumber(speedMps / MPS_PER_MPH)} mph
        </AppText>
      )}
      {hasWriteFailure ? (
        <IconLabel icon="alert" color="danger" label="Not saved yet" />
      ) : (
        <IconLabel icon="check" label="Saved on this device" />
      )}
    </Row>
  );
}
