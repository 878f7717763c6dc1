import {
  computeDistanceNm,
  formatDistance,
  formatFieldProgress,
  getCurrentStop,
  getRoleVocabulary,
  isJobOpen,
  isJobUnseenBy,
  isStopFlown,
  type Job,
  type JobDetails,
  type LonLat,
} from '@swathline/domain';
import { memo } from 'react';
import { useCurrentMember } from '../../context/SessionContext';
import { JobCard } from '../job/JobCard';
import { AppText, IconLabel } from '../ui';

interface TodayJobCardProps {
  details: JobDetails;
  isEarlier: boolean;
  isSelected: boolean;
  ownPoint: LonLat | null;
  onOpen(job: Job): void;
}

/** The progress that the job's status alone does not tell. */
function describeProgress({ job, assignee, stops }: JobDetails): string | null {
  const begunStop = stops.find(stop => stop.progress.state !== 'notFlown');
  if (!begunStop || job.status === 'completed') {
    return null;
  }
  const vocabulary = getRoleVocabulary(assignee?.role ?? 'pilot');
  return stops.length === 1
    ? formatFieldProgress(begunStop.progress, vocabulary)
    : `${stops.filter(isStopFlown).length} of ${stops.length} fields ${vocabulary.appliedParticiple}`;
}

export const TodayJobCard = memo(function TodayJobCardContent({
  details,
  isEarlier,
  isSelected,
  ownPoint,
  onOpen,
}: TodayJobCardProps) {
  const member = useCurrentMember();
  const { job } = details;
  const destination = getCurrentStop(details)?.field.centroid;
  const progressText = describeProgress(details);
  return (
    <JobCard
      details={details}
      showsDate={isEarlier}
      isSelected={isSelected}
      onPress={() => onOpen(job)}
      meta={
        <>
          {isJobOpen(job) && isJobUnseenBy(job, member.id) && (
            <AppText color="primary" variant="captionStrong">
              {job.seenNoticeVersion === 0 ? 'New' : 'Updated'}
            </AppText>
          )}
          {ownPoint && destination && (
            <IconLabel
              icon="navigation-variant-outline"
              label={formatDistance(
                computeDistanceNm(ownPoint, destination),
                getRoleVocabulary(member.role).distanceUnit,
              )}
            />
          )}
        </>
      }
    >
      {progressText ? (
        <IconLabel
          icon="progress-check"
          color="secondary"
          variant="captionStrong"
          label={progressText}
        />
      ) : null}
    </JobCard>
  );
});
