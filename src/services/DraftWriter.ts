import { createStore } from 'zustand/vanilla';
import type { LocalDatabase } from '../database/types';
import type { ErrorLog } from '../device';
import {
  deleteDraft,
  saveDraft,
  type DraftKind,
} from '../repositories/draftRepository';
import { CoalescingTask } from '../sync/CoalescingTask';

export type DraftStatus = 'empty' | 'saved' | 'failed';

/** Stores the latest value of one draft without delay; changes made during a write cause one more write. */
export class DraftWriter<Value> {
  readonly statusStore = createStore<DraftStatus>(() => 'empty');
  private readonly writeTask: CoalescingTask;
  private latestValue: Value | undefined;
  private isClosed = false;

  constructor(
    { database, errorLog }: { database: LocalDatabase; errorLog: ErrorLog },
    kind: DraftKind<Value>,
    key: string,
  ) {
    const writeLatestValue = async () => {
      const value = this.latestValue;
      await database.runTransaction(transaction =>
        value === undefined
          ? deleteDraft(transaction, kind, key)
          : saveDraft(transaction, kind, key, value),
      );
      this.statusStore.setState(value === undefined ? 'empty' : 'saved');
    };
    this.writeTask = new CoalescingTask(writeLatestValue, {
      onError: error => {
        this.statusStore.setState('failed');
        errorLog.logError(`draft write failed: key=${key}`, error);
      },
    });
  }

  /** undefined deletes the draft. Never rejects. */
  async writeValue(value: Value | undefined): Promise<void> {
    if (!this.isClosed) {
      this.latestValue = value;
      await this.writeTask.requestRun();
    }
  }

  /** Deletes the draft and ignores later values. */
  closeDraft(): Promise<void> {
    const deletion = this.writeValue(undefined);
    this.isClosed = true;
    return deletion;
  }
}
