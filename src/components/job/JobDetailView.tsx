import {
  getCurrentStop,
  isStopFlown,
  joinDetails,
  type JobDetails,
} from '@swathline/domain';
import { compact, sortBy } from 'es-toolkit';
import { Briefing } from '../briefing/Briefing';
import { CockpitShareButton } from '../cockpit/CockpitShareButton';
import { JobActionsButton } from '../dispatch/JobActionsButton';
import { HandOffButton } from '../handoff/HandOffButton';
import { AppText, JobStatusPill, Screen, SectionCard } from '../ui';
import { JobChangeNotices } from './JobChangeNotices';
import { JobDispatchButtons } from './JobDispatchButtons';
import { JobFieldsSection } from './JobFieldsSection';
import { JobInfoSection } from './JobInfoSection';
import { JobMap } from './JobMap';
import { JobMixSection } from './JobMixSection';
import { JobStateBanner } from './JobStateBanner';
import { JobStats } from './JobStats';
import { PrimaryWorkButton, WorkStatusButton } from './JobWorkButtons';

/** "Cedar Bend Ag · Corn · Stop 2" */
function formatSubtitle({ job, stops }: JobDetails): string {
  const firstNumber = stops[0]?.stopNumber;
  const stopText =
    stops.length > 1
      ? `Stops ${firstNumber}–${stops.at(-1)?.stopNumber}`
      : `Stop ${firstNumber}`;
  return joinDetails([job.customer, job.crop, firstNumber && stopText]);
}

interface JobDetailViewProps {
  details: JobDetails;
  onDeleted?(): void;
}

/** A whole screen, or the pane beside a tablet's list. Rendering it sends no "seen" receipt. */
export function JobDetailView({ details, onDeleted }: JobDetailViewProps) {
  const { job, title, stops } = details;
  const hasStops = stops.length > 0;
  const destinations = compact([getCurrentStop(details)?.field]);
  const briefingStops = sortBy(stops, [stop => Number(isStopFlown(stop))]);
  return (
    <Screen
      title={title}
      subtitle={formatSubtitle(details)}
      right={
        <>
          <JobStatusPill status={job.status} />
          <JobActionsButton details={details} onDeleted={onDeleted} />
        </>
      }
      footer={
        <>
          <WorkStatusButton job={job} />
          <HandOffButton isInFooter stops={destinations} />
          <JobDispatchButtons details={details} />
          <PrimaryWorkButton details={details} />
        </>
      }
    >
      <JobChangeNotices jobId={job.id} />
      <JobStateBanner details={details} />
      <JobStats details={details} />
      {hasStops && (
        <Briefing
          fields={briefingStops.map(stop => stop.field)}
          knownHazards={briefingStops}
        />
      )}
      {job.notes ? (
        <SectionCard title="Notes" layout="content">
          <AppText selectable>{job.notes}</AppText>
        </SectionCard>
      ) : null}
      <JobMixSection details={details} />
      {hasStops && <JobFieldsSection details={details} />}
      {hasStops && <JobMap details={details} />}
      <JobInfoSection details={details} />
      <HandOffButton shouldAsk stops={destinations} />
      <CockpitShareButton jobs={[details]} />
    </Screen>
  );
}
