import { capitalize } from 'es-toolkit';
import { formatAcres, type RoleVocabulary } from '../format';
import { getRemainingAcres } from '../loads';
import type { Field, Track } from '../model';
import {
  countsTowardJob,
  type JobAssignment,
  type JobWork,
} from '../mutations';

export type FieldState =
  'notFlown' | 'beingFlown' | 'recordToFinish' | 'partial' | 'finished';

export interface FieldProgress {
  state: FieldState;
  /** The acres that no saved record covers. */
  remainingAcres: number;
  /** The field's recordings that have no saved record yet, open or closed. */
  unrecordedTracks: Track[];
}

export function getFieldProgress(
  job: JobAssignment,
  field: Pick<Field, 'id' | 'acres'>,
  work: JobWork,
): FieldProgress {
  const records = work.records.filter(record => record.fieldId === field.id);
  const countedRecords = records.filter(record => countsTowardJob(record, job));
  const unrecordedTracks = work.tracks.filter(
    track =>
      track.fieldId === field.id &&
      track.source === 'phone' &&
      !track.isMistake &&
      !records.some(record => record.trackId === track.id),
  );
  const getState = (): FieldState => {
    if (countedRecords.some(record => !record.isPartial)) {
      return 'finished';
    }
    if (unrecordedTracks.length > 0) {
      return unrecordedTracks.some(track => track.endAt === null)
        ? 'beingFlown'
        : 'recordToFinish';
    }
    return countedRecords.length > 0 ? 'partial' : 'notFlown';
  };
  return {
    state: getState(),
    remainingAcres: getRemainingAcres(job, field, records).valueOf(),
    unrecordedTracks,
  };
}

/** `vocabulary` is the assignee's. */
export function formatFieldProgress(
  { state, remainingAcres }: Pick<FieldProgress, 'state' | 'remainingAcres'>,
  vocabulary: RoleVocabulary,
): string {
  const { appliedParticiple } = vocabulary;
  switch (state) {
    case 'notFlown':
      return `Not ${appliedParticiple}`;
    case 'beingFlown':
      return `Being ${appliedParticiple}`;
    case 'recordToFinish':
      return `${capitalize(appliedParticiple)}, record to finish`;
    case 'partial':
      return `Partly ${appliedParticiple}, ${formatAcres(remainingAcres)} left`;
    case 'finished':
      return 'Finished';
  }
}
