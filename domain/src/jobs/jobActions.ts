import { isJobOpen, type Job } from '../model';
import { isStopUnflown, type JobDetails, type JobStop } from './jobDetails';

const STOP_ACTIONS = [
  'continueRecording',
  'startRecording',
  'finishRecord',
] as const;
export type StopAction = (typeof STOP_ACTIONS)[number];

/** Whether the member is offered Start, Pause and new work on `job`. */
export function canWorkOnJob(job: Job, memberId: string): boolean {
  return job.assigneeId === memberId && job.sentAt !== null && isJobOpen(job);
}

/** A member on one device. */
export interface StopActor {
  memberId: string;
  /** The track that this device is recording. */
  openTrackId?: string;
}

/** The member's own recording can be continued and saved whatever has happened to the job. */
export function getStopAction(
  job: Job,
  stop: JobStop,
  { memberId, openTrackId }: StopActor,
): StopAction | null {
  const ownTracks = stop.progress.unrecordedTracks.filter(
    track => track.createdBy === memberId,
  );
  if (ownTracks.length > 0) {
    return ownTracks.some(track => track.id === openTrackId)
      ? 'continueRecording'
      : 'finishRecord';
  }
  return canWorkOnJob(job, memberId) && isStopUnflown(stop)
    ? 'startRecording'
    : null;
}

/** The first of STOP_ACTIONS that any stop offers, with the first stop that offers it. */
export function findPrimaryAction(
  { job, stops }: Pick<JobDetails, 'job' | 'stops'>,
  actor: StopActor,
): { action: StopAction; stop: JobStop } | undefined {
  for (const action of STOP_ACTIONS) {
    const stop = stops.find(
      candidate => getStopAction(job, candidate, actor) === action,
    );
    if (stop) {
      return { action, stop };
    }
  }
  return undefined;
}
