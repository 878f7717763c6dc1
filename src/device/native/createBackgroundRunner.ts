import type BackgroundService from 'react-native-background-actions';
import type { BackgroundNotice, BackgroundRunner } from '../location';
import type { Clock } from '../system';
import {
  NOTIFICATION_COLOR,
  NOTIFICATION_ICON_NAME,
} from './notificationStyle';

export type BackgroundLibrary = Pick<
  typeof BackgroundService,
  'start' | 'stop' | 'updateNotification'
>;

const START_TIMEOUT_MS = 10_000;

function convertNotice({ title, body }: BackgroundNotice) {
  return { taskTitle: title, taskDesc: body };
}

/** A foreground service on Android. On iOS the location watch itself keeps the app running. */
export function createBackgroundRunner(
  service: BackgroundLibrary,
  clock: Clock,
): BackgroundRunner {
  return {
    async start(notice) {
      let cancelTimeout = () => {};
      // service.start resolves before the Android service calls startForeground, and stopping
      // the service in that interval crashes the process. The task starts after that call.
      await new Promise<void>((resolve, reject) => {
        cancelTimeout = clock.startTimer(
          () =>
            reject(
              new Error(
                `background task did not start within ${START_TIMEOUT_MS} ms`,
              ),
            ),
          START_TIMEOUT_MS,
        );
        const startRequest = service.start(
          () => {
            resolve(startRequest);
            // Never settles: the library stops the current service when any task resolves.
            return new Promise(() => {});
          },
          {
            ...convertNotice(notice),
            taskName: 'SwathlineLocation',
            taskIcon: { name: NOTIFICATION_ICON_NAME, type: 'drawable' },
            color: NOTIFICATION_COLOR,
            foregroundServiceType: ['location'],
          },
        );
        startRequest.catch(reject);
      })
        .catch(async (error: unknown) => {
          await service.stop();
          throw error;
        })
        .finally(() => cancelTimeout());
    },
    updateNotice: notice => service.updateNotification(convertNotice(notice)),
    stop: () => service.stop(),
  };
}
