import {
  describeDirectCourse,
  joinDetails,
  type LonLat,
} from '@swathline/domain';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useMemberServices } from '../../context/SessionContext';
import {
  useLocationProblem,
  type OwnPosition,
} from '../../hooks/useOwnPosition';
import { MAP_COLORS, SIZES, SPACING } from '../../theme';
import { AppText, Card, Column, IconButton } from '../ui';

interface DirectToBarProps {
  name: string;
  point: LonLat;
  ownPosition: OwnPosition | null;
  onEnd(): void;
}

export function DirectToBar({
  name,
  point,
  ownPosition,
  onEnd,
}: DirectToBarProps) {
  const { locationWatcher } = useMemberServices();
  const isFixCurrent = useStore(
    locationWatcher.store,
    state => state.isFixCurrent,
  );
  const noFixText = useLocationProblem()
    ? 'Location is off'
    : 'Waiting for GPS';
  const course =
    ownPosition &&
    describeDirectCourse(ownPosition.point, point, ownPosition.speedMps ?? 0);
  return (
    <Card isFloating style={styles.bar}>
      <Column isFlexible gap="none" accessible>
        <AppText variant="captionStrong" color="muted" numberOfLines={1}>
          Direct to {name}
        </AppText>
        <AppText variant="heading" color={isFixCurrent ? 'text' : 'muted'}>
          {course
            ? joinDetails([course.text, isFixCurrent && course.timeEnRouteText])
            : noFixText}
        </AppText>
        {course && !isFixCurrent && (
          <AppText variant="captionStrong" color="warning">
            No GPS. From your last known position.
          </AppText>
        )}
      </Column>
      <IconButton icon="close" label="End Direct to" onPress={onEnd} />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.gap,
    paddingRight: SPACING.xs,
    borderLeftWidth: SIZES.statusEdge,
    borderLeftColor: MAP_COLORS.directTo,
  },
});
