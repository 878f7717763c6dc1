import { formatNumber, METERS_PER_FOOT } from '@swathline/domain';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { MAX_FIX_ACCURACY_M } from '../../services/recording/FixSampler';
import type { Recording } from '../../services/recording/Recording';
import { LocationNotice } from '../map';
import { Column, NoticeBanner } from '../ui';
import { RecordedJobNotice } from './RecordedJobNotice';
import { useFixProblem } from './useFixProblem';

const MAX_WINDOW_SHARE = 0.3;

const SIGNAL_NOTICES = {
  noSignal: {
    title: 'No GPS signal',
    message:
      'No points are being recorded. Give this device a view of the sky.',
  },
  inaccurate: {
    title: 'GPS is too rough',
    message: `Points worse than ±${formatNumber(MAX_FIX_ACCURACY_M / METERS_PER_FOOT)} ft are left out. Give this device a view of the sky.`,
  },
};

function TrackNotice({ recording }: { recording: Recording }) {
  const state = useStore(recording.store);
  const problem = useFixProblem(recording);
  if (state.hasWriteFailure) {
    return (
      <NoticeBanner
        isFloating
        tone="danger"
        title="New points are not saved yet"
        message="Storage may be full. Free some up, and keep Swathline open: it keeps trying."
      />
    );
  }
  if (problem === 'noSignal' || problem === 'inaccurate') {
    return (
      <NoticeBanner isFloating tone="warning" {...SIGNAL_NOTICES[problem]} />
    );
  }
  return (
    problem && (
      <LocationNotice
        isFloating
        message="No points are recorded until you turn it on."
      />
    )
  );
}

/** Scrolls within a share of the window, so that a long notice leaves part of the map in view. */
export function RecordingNotices({ recording }: { recording: Recording }) {
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_SHARE;
  return (
    <ScrollView style={{ maxHeight }} alwaysBounceVertical={false}>
      <Column gap="sm">
        <RecordedJobNotice jobField={recording.draft} />
        <TrackNotice recording={recording} />
      </Column>
    </ScrollView>
  );
}
