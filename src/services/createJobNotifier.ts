import { APP_LINK_PREFIX, type PushMessage } from '@swathline/domain';
import { noop } from 'es-toolkit';
import type { CoreDeviceAdapters, PushMessageSource } from '../device';
import type { SyncCoordinator } from '../sync/SyncCoordinator';
import type { MemberService } from './memberLifecycle';

/** Pulls on each push message, and raises a notification when the in-app banner cannot be seen. */
export function createJobNotifier({
  adapters: { appLifecycle, errorLog, localNotifier },
  pushMessages,
  syncCoordinator,
}: {
  adapters: CoreDeviceAdapters;
  pushMessages: PushMessageSource;
  syncCoordinator: SyncCoordinator;
}): MemberService {
  let unsubscribe = noop;

  function handleMessage({ jobId, title, body }: PushMessage) {
    void syncCoordinator.pullNow();
    if (!appLifecycle.isForeground()) {
      localNotifier
        .showNotification({
          id: jobId,
          title,
          body,
          url: `${APP_LINK_PREFIX}jobs/${jobId}`,
        })
        .catch(error =>
          errorLog.logError(`notification failed: jobId=${jobId}`, error),
        );
    }
  }

  return {
    start() {
      unsubscribe = pushMessages.onMessage(handleMessage);
    },
    stop: () => unsubscribe(),
  };
}
