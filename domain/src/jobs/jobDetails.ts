import { round, sumBy, uniqBy } from 'es-toolkit';
import type { NearbyHazard } from '../geometry';
import { computeLoadPlan, type LoadPlan } from '../loads';
import type {
  ApplicationRecord,
  Field,
  Job,
  Load,
  Member,
  Product,
  Track,
} from '../model';
import { getFieldProgress, type FieldProgress } from '../records';

/** One field of one job. */
export interface JobStop {
  field: Field;
  /** One-based position in the assignee's route; undefined on a canceled job and on a draft ahead of a sent job. */
  stopNumber: number | undefined;
  progress: FieldProgress;
  /** Without wind, so none is marked downwind. */
  hazards: NearbyHazard[];
}

interface JobRows {
  job: Job;
  assignee: Member | undefined;
  /** In mixing order. */
  products: Product[];
  loads: Load[];
  records: ApplicationRecord[];
  tracks: Track[];
}

/** A job with the rows that it refers to. A field or product that has not downloaded is absent. */
export interface JobDetails extends JobRows {
  /** "River Bottom", or "River Bottom + 2" for three fields. */
  title: string;
  acres: number;
  /** In the job's order, like `stops`. */
  fields: Field[];
  stops: JobStop[];
  /** The hazards of all stops, each once. */
  hazards: NearbyHazard[];
  loadPlan: LoadPlan;
}

interface JobDetailsInput extends JobRows {
  firstStopNumber: number | undefined;
  /** At least the fields of the job and of its loads. */
  fieldsById: Record<string, Field>;
  hazardsByFieldId: ReadonlyMap<string, NearbyHazard[]>;
}

function formatJobTitle(job: Job, [firstField]: Field[]): string {
  if (!firstField) {
    return job.customer || 'Job without fields';
  }
  return job.fieldIds.length > 1
    ? `${firstField.name} + ${job.fieldIds.length - 1}`
    : firstField.name;
}

export function createJobDetails({
  firstStopNumber,
  fieldsById,
  hazardsByFieldId,
  ...rows
}: JobDetailsInput): JobDetails {
  const { job, loads, assignee } = rows;
  const fields = job.fieldIds.flatMap(id => fieldsById[id] ?? []);
  const loadFields = loads.flatMap(load => fieldsById[load.fieldId] ?? []);
  const stops = fields.map((field, index) => ({
    field,
    stopNumber: firstStopNumber && firstStopNumber + index,
    progress: getFieldProgress(job, field, rows),
    hazards: hazardsByFieldId.get(field.id) ?? [],
  }));
  return {
    ...rows,
    title: formatJobTitle(job, fields),
    acres: round(
      sumBy(fields, field => field.acres),
      2,
    ),
    fields,
    stops,
    hazards: uniqBy(
      stops.flatMap(stop => stop.hazards),
      hazard => hazard.id,
    ),
    loadPlan: computeLoadPlan({
      ...rows,
      fields: [...fields, ...loadFields],
      rigId: assignee?.rigId,
    }),
  };
}

/** True while the field has acres that nobody has flown and no recording is open on it. */
export function isStopUnflown({ progress }: JobStop): boolean {
  return progress.state === 'notFlown' || progress.state === 'partial';
}

/** The stop that the crew is at or goes to next; the first stop once all are flown. */
export function getCurrentStop({
  stops,
}: Pick<JobDetails, 'stops'>): JobStop | undefined {
  return (
    stops.find(stop => stop.progress.state === 'beingFlown') ??
    stops.find(isStopUnflown) ??
    stops[0]
  );
}

/** A driver works every sent job; any other member works the sent jobs assigned to them. */
export function isJobWorkedBy(
  job: Pick<Job, 'sentAt' | 'assigneeId'>,
  member: Pick<Member, 'id' | 'role'>,
): boolean {
  return (
    job.sentAt !== null &&
    (member.role === 'driver' || job.assigneeId === member.id)
  );
}
