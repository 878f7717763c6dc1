import type { Linking } from 'react-native';
import type * as NotifyKit from 'react-native-notify-kit';
import type { LinkHandler } from '../system';

export type LinkingLibrary = Pick<
  typeof Linking,
  'canOpenURL' | 'openURL' | 'getInitialURL' | 'addEventListener'
>;

export interface NotificationEventLibrary {
  default: Pick<
    typeof NotifyKit.default,
    'getInitialNotification' | 'onForegroundEvent' | 'onBackgroundEvent'
  >;
  EventType: Pick<typeof NotifyKit.EventType, 'PRESS'>;
}

function getNotificationUrl(notification?: NotifyKit.Notification) {
  const url = notification?.data?.url;
  return typeof url === 'string' ? url : null;
}

/** Merges deep links and notification presses into one stream of URLs. */
export function createLinkHandler(
  linking: LinkingLibrary,
  { default: notifications, EventType }: NotificationEventLibrary,
): LinkHandler {
  const listeners = new Set<(url: string) => void>();
  // The last URL that arrived during start-up, before any listener.
  let pendingUrl: string | null = null;

  function deliverUrl(url: string) {
    pendingUrl = listeners.size === 0 ? url : null;
    listeners.forEach(listener => listener(url));
  }

  async function handleNotificationEvent({ type, detail }: NotifyKit.Event) {
    const url = getNotificationUrl(detail.notification);
    if (type === EventType.PRESS && url) {
      deliverUrl(url);
    }
  }

  linking.addEventListener('url', ({ url }) => deliverUrl(url));
  notifications.onForegroundEvent(handleNotificationEvent);
  notifications.onBackgroundEvent(handleNotificationEvent);

  return {
    canOpenUrl: url => linking.canOpenURL(url),
    async openUrl(url) {
      await linking.openURL(url);
    },
    async getInitialUrl() {
      const launchUrl =
        (await linking.getInitialURL()) ??
        getNotificationUrl(
          (await notifications.getInitialNotification())?.notification,
        );
      const url = pendingUrl ?? launchUrl;
      pendingUrl = null;
      return url;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
