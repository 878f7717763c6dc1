import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppServices } from '../../context/SessionContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePermission } from '../../hooks/usePermission';
import { usePreference } from '../../hooks/usePreference';
import { NoticeBanner } from '../ui';
import { PERMISSION_TEXTS } from './permissionTexts';

/** Offers notifications until the user accepts or dismisses it once on this device. */
export function NotificationOffer() {
  const { permissionMonitor } = useAppServices();
  const { status } = usePermission('notifications');
  const { bottom } = useSafeAreaInsets();
  const [isAnswered, setIsAnswered] = usePreference(
    'hasAnsweredNotificationOffer',
  );
  const acceptOffer = useAsyncAction(async () => {
    await permissionMonitor.requestPermission('notifications');
    await setIsAnswered(true);
  });

  if (isAnswered || status !== 'denied') {
    return null;
  }
  const { icon, explanation } = PERMISSION_TEXTS.notifications;
  return (
    <NoticeBanner
      {...explanation}
      tone="primary"
      icon={icon}
      actionLabel="Turn on alerts"
      onAction={acceptOffer.run}
      onDismiss={() => setIsAnswered(true)}
      style={[styles.banner, { paddingBottom: bottom }]}
    />
  );
}

const styles = StyleSheet.create({ banner: { borderRadius: 0 } });
