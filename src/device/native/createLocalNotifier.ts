import { escape as escapeHtml } from 'es-toolkit';
import type * as NotifyKit from 'react-native-notify-kit';
import type { LocalNotifier } from '../system';
import {
  NOTIFICATION_COLOR,
  NOTIFICATION_ICON_NAME,
} from './notificationStyle';
import type { PlatformName } from './types';

export function createLocalNotifier(
  { default: notifications, AndroidImportance }: typeof NotifyKit,
  platform: PlatformName,
): LocalNotifier {
  async function buildAndroidContent(title: string, body: string) {
    const channelId = await notifications.createChannel({
      id: 'jobs',
      name: 'Jobs',
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    return {
      // On Android the library parses both strings as HTML.
      title: escapeHtml(title),
      body: escapeHtml(body),
      android: {
        channelId,
        smallIcon: NOTIFICATION_ICON_NAME,
        color: NOTIFICATION_COLOR,
      },
    };
  }

  return {
    async showNotification({ id, title, body, url }) {
      const content =
        platform === 'android'
          ? await buildAndroidContent(title, body)
          : { title, body, ios: { sound: 'default' } };
      await notifications.displayNotification({
        id,
        data: { url },
        ...content,
      });
    },
  };
}
