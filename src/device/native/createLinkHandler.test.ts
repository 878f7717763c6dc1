import type { Event, EventType } from 'react-native-notify-kit';
import { expect, test, vi } from 'vitest';
import { createLinkHandler } from './createLinkHandler';

const DISMISSED = 0 as EventType.DISMISSED;
const PRESS = 1 as EventType.PRESS;

function buildEvent(type: EventType, url: string): Event {
  return { type, detail: { notification: { data: { url } } } };
}

function createFixture(launchNotificationUrl?: string) {
  const addEventListener = vi.fn();
  const onForegroundEvent = vi.fn();
  const onBackgroundEvent = vi.fn();
  const getInitialNotification = async () =>
    launchNotificationUrl
      ? {
          notification: { data: { url: launchNotificationUrl } },
          pressAction: { id: 'default' },
        }
      : null;
  const handler = createLinkHandler(
    {
      addEventListener,
      canOpenURL: vi.fn(),
      openURL: vi.fn(),
      getInitialURL: async () => null,
    },
    {
      EventType: { PRESS },
      default: { getInitialNotification, onForegroundEvent, onBackgroundEvent },
    },
  );
  return {
    handler,
    emitLink: (url: string) => addEventListener.mock.lastCall?.[1]({ url }),
    emitForegroundEvent: (event: Event) =>
      onForegroundEvent.mock.lastCall?.[0](event),
    emitBackgroundEvent: (event: Event) =>
      onBackgroundEvent.mock.lastCall?.[0](event),
  };
}

test('a listener receives deep links and notification presses, but no dismissals', () => {
  const { handler, emitLink, emitForegroundEvent, emitBackgroundEvent } =
    createFixture();
  const urls: string[] = [];
  handler.subscribe(url => urls.push(url));
  emitLink('swathline://jobs/1');
  emitForegroundEvent(buildEvent(PRESS, 'swathline://jobs/2'));
  emitBackgroundEvent(buildEvent(DISMISSED, 'swathline://jobs/3'));
  emitBackgroundEvent(buildEvent(PRESS, 'swathline://jobs/4'));
  expect(urls).toEqual([
    'swathline://jobs/1',
    'swathline://jobs/2',
    'swathline://jobs/4',
  ]);
});

test('getInitialUrl returns the URL of the notification that launched the app', async () => {
  expect(
    await createFixture('swathline://jobs/1').handler.getInitialUrl(),
  ).toBe('swathline://jobs/1');
});

test('getInitialUrl returns a press that preceded every listener, once', async () => {
  const { handler, emitForegroundEvent } = createFixture();
  emitForegroundEvent(buildEvent(PRESS, 'swathline://jobs/2'));
  expect(await handler.getInitialUrl()).toBe('swathline://jobs/2');
  expect(await handler.getInitialUrl()).toBeNull();
});
