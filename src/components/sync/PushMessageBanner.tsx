import type { PushMessage } from '@swathline/domain';
import { useEffect, useState } from 'react';
import { useMemberServices } from '../../context/SessionContext';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { TransientBanner } from '../ui';

const BANNER_DURATION_MS = 8_000;

const MESSAGE_APPEARANCE = {
  jobSent: { tone: 'primary', icon: 'send' },
  jobChanged: { tone: 'warning', icon: 'pencil' },
  jobCancelled: { tone: 'danger', icon: 'cancel' },
} as const;

/** Shows the latest push message that arrives in the foreground. */
export function PushMessageBanner() {
  const navigation = useAppNavigation();
  const { pushMessages, adapters } = useMemberServices();
  const [message, setMessage] = useState<PushMessage & { index: number }>();
  const closeBanner = () => setMessage(undefined);

  useEffect(
    () =>
      pushMessages.onMessage(received => {
        if (adapters.appLifecycle.isForeground()) {
          adapters.haptics.playFeedback('warning');
          setMessage(shown => ({
            ...received,
            index: (shown?.index ?? 0) + 1,
          }));
        }
      }),
    [adapters, pushMessages],
  );

  return message ? (
    <TransientBanner
      key={message.index}
      {...MESSAGE_APPEARANCE[message.kind]}
      edge="top"
      durationMs={BANNER_DURATION_MS}
      title={message.title}
      message={message.body}
      actionLabel="View"
      onAction={() => {
        closeBanner();
        navigation.navigate('JobDetail', { jobId: message.jobId });
      }}
      onDismiss={closeBanner}
      onExpire={closeBanner}
    />
  ) : null;
}
