import {
  describeNearbyHazard,
  isDriftSensitive,
  type NearbyHazard,
} from '@swathline/domain';
import { StyleSheet } from 'react-native';
import { HAZARD_ICONS } from '../map';
import { AppText, Column, SectionRow, StatusPill } from '../ui';

export function HazardRow({ hazard }: { hazard: NearbyHazard }) {
  const { type, title, detail } = describeNearbyHazard(hazard);
  return (
    <SectionRow
      icon={HAZARD_ICONS[type]}
      iconColor={isDriftSensitive(hazard) ? 'warning' : 'danger'}
      label={title}
      labelColor={hazard.isDownwind ? 'warning' : undefined}
      detail={detail}
      badge={
        <Column gap="xs" align="flex-end" style={styles.location}>
          <AppText variant="detail" color="muted" align="right">
            {hazard.locationLabel}
          </AppText>
          {hazard.isDownwind && (
            <StatusPill tone="warning" icon="weather-windy" label="Downwind" />
          )}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({ location: { maxWidth: '45%' } });
