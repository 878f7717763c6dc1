import type { ApplicationRecord, Job, Product, Track } from '@swathline/domain';
import { buildMixLine } from './inputs';
import {
  buildField,
  buildJob,
  buildMember,
  buildOperation,
  buildRecord,
  buildTrack,
} from './rows';

interface JobScenarioOptions extends Partial<Job> {
  /** One field per entry. */
  fieldAcres?: [number, ...number[]];
  /** Mixed at their default rates. */
  products?: Product[];
}

/** A sent job with the rows that it refers to. `field` is its first field and `member` its assignee. */
export function buildJobScenario({
  fieldAcres = [150],
  products = [],
  ...overrides
}: JobScenarioOptions = {}) {
  const member = buildMember();
  const fields = fieldAcres.map((acres, index) =>
    buildField({ acres, name: `Field ${index + 1}` }),
  );
  const field = fields[0]!;
  const job = buildJob({
    assigneeId: member.id,
    fieldIds: fields.map(({ id }) => id),
    mix: products.map(product => buildMixLine(product)),
    ...overrides,
  });
  const workKey = { jobId: job.id, fieldId: field.id };
  return {
    operation: buildOperation(),
    member,
    job,
    field,
    fields,
    products,
    buildJobRecord: (values: Partial<ApplicationRecord> = {}) =>
      buildRecord({ ...workKey, completedBy: member.id, ...values }),
    buildJobTrack: (values: Partial<Track> = {}) =>
      buildTrack({ ...workKey, createdBy: member.id, ...values }),
  };
}
