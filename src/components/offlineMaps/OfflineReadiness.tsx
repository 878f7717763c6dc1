import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useMemberServices } from '../../context/SessionContext';
import { IconLabel, NoticeBanner } from '../ui';
import { describeReadiness } from './describeReadiness';

/** One line while the open jobs' maps are saved or saving; a banner when something is missing; nothing without open jobs. */
export function OfflineReadiness() {
  const { mapTiles } = useMemberServices();
  const readiness = useStore(mapTiles.store, useShallow(describeReadiness));
  if (!readiness) {
    return null;
  }
  const { tone, icon, title, detail } = readiness;
  return detail ? (
    <NoticeBanner tone={tone} icon={icon} title={title} message={detail} />
  ) : (
    <View role="status">
      <IconLabel icon={icon} label={title} color={tone} variant="label" />
    </View>
  );
}
