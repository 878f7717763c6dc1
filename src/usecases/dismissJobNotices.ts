import { createJobAcknowledgement } from '@swathline/domain';
import {
  saveAcknowledgements,
  type JobChangeNotice,
} from '../repositories/jobNoticeRepository';
import { markJobSeen } from './markJobSeen';
import type { UseCaseContext } from './UseCaseContext';

/** Acknowledges the jobs as `notices` displayed them, so a change that arrived since raises a new notice. */
export function dismissJobNotices(
  context: UseCaseContext,
  notices: readonly JobChangeNotice[],
): Promise<void> {
  return context.database.runTransaction(async transaction => {
    await saveAcknowledgements(
      transaction,
      notices.map(({ details }) => createJobAcknowledgement(details)),
    );
    for (const { details } of notices) {
      await markJobSeen(context, details.job, transaction);
    }
  });
}
