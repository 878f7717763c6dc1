import { noop } from 'es-toolkit';
import { findOpenJobs } from '../../repositories/entityRepository';
import {
  findPartialRecords,
  readRecordDetails,
} from '../../repositories/recordRepository';
import { CoalescingTask } from '../../sync/CoalescingTask';
import type { MemberCore } from '../createMemberCore';
import type { MemberService } from '../memberLifecycle';
import {
  downloadRecordFiles,
  listUploadedFiles,
  trimPhotoCache,
} from './recordFiles';

const TRIGGER_TOPICS = ['job', 'record', 'track'];

/** Bounds the downloaded photos, and fetches the tracks of partial records on the member's open jobs for use without signal. */
export function createRecordFileCache(
  core: MemberCore,
): MemberService & Pick<CoalescingTask, 'waitUntilIdle'> {
  const { adapters, database, memberId, syncCoordinator } = core;
  const controller = new AbortController();
  let subscriptions = [noop];
  let isComplete = false;

  async function downloadPartialTracks() {
    const jobIds = (await findOpenJobs(database))
      .filter(job => job.assigneeId === memberId)
      .map(job => job.id);
    const records = await findPartialRecords(database, jobIds);
    const files = (await readRecordDetails(database, records)).flatMap(
      ({ tracks }) => listUploadedFiles({ tracks, photos: [] }),
    );
    isComplete = await downloadRecordFiles(core, files, controller.signal);
  }
  const task = new CoalescingTask(downloadPartialTracks, {
    onError: error =>
      adapters.errorLog.logError('partial track download failed', error),
  });

  return {
    waitUntilIdle: () => task.waitUntilIdle(),
    start() {
      subscriptions = [
        database.subscribe(topics => {
          if (TRIGGER_TOPICS.some(topic => topics.has(topic))) {
            void task.requestRun();
          }
        }),
        syncCoordinator.statusStore.subscribe((status, previous) => {
          if (!isComplete && status.lastSyncedAt !== previous.lastSyncedAt) {
            void task.requestRun();
          }
        }),
      ];
      return trimPhotoCache(core);
    },
    stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      controller.abort();
      return task.waitUntilIdle();
    },
  };
}
