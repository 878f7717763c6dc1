import { formatNumber, METERS_PER_FOOT } from '@swathline/domain';
import { useStore } from 'zustand';
import { MAX_FIX_ACCURACY_M } from '../../services/recording/FixSampler';
import type { Recording } from '../../services/recording/Recording';
import { LocationNotice } from '../map';
import { NoticeBanner } from '../ui';
import { RecordedJobNotice } from './RecordedJobNotice';
import { useFixProblem } from './useFixProblem';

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
        message="No points are being recorded. Turn it on and this track carries on."
      />
    )
  );
}

export function RecordingNotices({ recording }: { recording: Recording }) {
  return (
    <>
      <RecordedJobNotice jobField={recording.draft} />
      <TrackNotice recording={recording} />
    </>
  );
}
