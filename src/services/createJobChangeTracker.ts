import {
  addCalendarDays,
  canRaiseNotice,
  createJobAcknowledgement,
  getCalendarDate,
  isJobOpen,
  isJobUnseenBy,
  isJobWorkedBy,
  type JobAcknowledgement,
  type JobDetails,
} from '@swathline/domain';
import { keyBy, noop } from 'es-toolkit';
import type { Transaction } from '../database/types';
import { findRowById } from '../repositories/entityRepository';
import {
  ACKNOWLEDGEMENT_TOPIC,
  deleteAcknowledgementsExcept,
  findAcknowledgedJobs,
  findUnacknowledgedJobs,
  saveAcknowledgements,
  type AcknowledgedJob,
} from '../repositories/jobNoticeRepository';
import { readJobDetails } from '../repositories/jobRepository';
import { CoalescingTask } from '../sync/CoalescingTask';
import type { MemberCore } from './createMemberCore';
import type { MemberService } from './memberLifecycle';

const TRIGGER_TOPICS = ['job', 'field', 'product', ACKNOWLEDGEMENT_TOPIC];
/** A job that arrives already canceled raises a notice only if its date is this recent. */
const CANCELLED_JOB_MAX_AGE_DAYS = 7;

/** True only if no other member's edit lies between, because adopting would hide it. */
const isOwnEdit = ({ job, acknowledgement, isOwnVersion }: AcknowledgedJob) =>
  isOwnVersion && job.version === acknowledgement.version + 1;

/** A cancellation, or a hazard that `previous` lacks, is acknowledged only by dismissing its notice. */
function createBaseline(
  details: JobDetails,
  previous: JobAcknowledgement | undefined,
): JobAcknowledgement {
  const current = createJobAcknowledgement(details);
  const { hazards } = (previous ?? current).snapshot;
  const isCancelled = previous?.snapshot.isCancelled ?? false;
  return {
    ...current,
    snapshot: { ...current.snapshot, hazards, isCancelled },
  };
}

async function updateBaselines(
  transaction: Transaction,
  memberId: string,
  nowMs: number,
): Promise<void> {
  const member = await findRowById(transaction, 'member', memberId);
  if (!member) {
    return;
  }
  const entries = await findAcknowledgedJobs(transaction);
  const retainedEntries = entries.filter(
    ({ job, acknowledgement, hasUnsentChanges }) =>
      hasUnsentChanges || canRaiseNotice(job, acknowledgement, member),
  );
  if (retainedEntries.length < entries.length) {
    await deleteAcknowledgementsExcept(
      transaction,
      retainedEntries.map(({ job }) => job.id),
    );
  }

  const minCancelledDate = addCalendarDays(
    getCalendarDate(nowMs, 'UTC'),
    -CANCELLED_JOB_MAX_AGE_DAYS,
  );
  const newJobs = (
    await findUnacknowledgedJobs(transaction, minCancelledDate)
  ).filter(job =>
    isJobOpen(job) ? isJobWorkedBy(job, member) : isJobUnseenBy(job, memberId),
  );
  const ownEdits = retainedEntries.filter(isOwnEdit);
  const ownEditsByJobId = keyBy(ownEdits, ({ job }) => job.id);
  const baselines = (
    await readJobDetails(transaction, [
      ...newJobs,
      ...ownEdits.map(({ job }) => job),
    ])
  )
    .filter(details => details.loadPlan.problem !== 'missingRows')
    .map(details =>
      createBaseline(details, ownEditsByJobId[details.job.id]?.acknowledgement),
    );
  if (baselines.length > 0) {
    await saveAcknowledgements(transaction, baselines);
  }
}

/** Stores each job that the member works as it first arrives, so that a later change can be described. */
export function createJobChangeTracker({
  adapters,
  database,
  memberId,
  serverClock,
}: MemberCore): MemberService & Pick<CoalescingTask, 'waitUntilIdle'> {
  let unsubscribe = noop;
  const task = new CoalescingTask(
    () =>
      database.runTransaction(transaction =>
        updateBaselines(transaction, memberId, serverClock.getTimeMs()),
      ),
    {
      onError: error =>
        adapters.errorLog.logError('job baseline update failed', error),
    },
  );

  return {
    waitUntilIdle: () => task.waitUntilIdle(),
    start() {
      unsubscribe = database.subscribe(topics => {
        if (TRIGGER_TOPICS.some(topic => topics.has(topic))) {
          void task.requestRun();
        }
      });
      void task.requestRun();
    },
    async stop(reason) {
      unsubscribe();
      await task.waitUntilIdle();
      if (reason === 'memberRemoved') {
        await database.runTransaction(transaction =>
          deleteAcknowledgementsExcept(transaction, []),
        );
      }
    },
  };
}
