import {
  describeNearbyHazard,
  formatTimeAgo,
  NO_HAZARDS_LABEL,
  type Field,
  type NearbyHazard,
} from '@swathline/domain';
import { millisecondsInMinute } from 'date-fns/constants';
import { countBy, sumBy } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useNowMs } from '../../hooks/useClock';
import type {
  BriefingData,
  FieldBriefing,
} from '../../repositories/briefingRepository';
import { RADIUS, SIZES, SPACING } from '../../theme';
import { Column, Icon, IconLabel, PressableSurface, Sheet } from '../ui';
import { Briefing } from './Briefing';
import { useBriefing } from './useBriefing';
import { useEntryRestrictions } from './useEntryRestrictions';

const MAX_TITLE_COUNT = 4;

/** "Tower, 190 ft · House × 2 · 3 more" */
function summarizeHazards(hazards: readonly NearbyHazard[]): string {
  const counts = Object.entries(
    countBy(hazards, hazard => describeNearbyHazard(hazard).title),
  );
  const omittedCount = sumBy(
    counts.slice(MAX_TITLE_COUNT),
    ([, count]) => count,
  );
  return [
    ...counts
      .slice(0, MAX_TITLE_COUNT)
      .map(([title, count]) => (count > 1 ? `${title} × ${count}` : title)),
    ...(omittedCount > 0 ? [`${omittedCount} more`] : []),
  ].join(' · ');
}

/** The briefing in a few lines, for a card over the map. A press opens all of it. */
export function BriefingSummary({
  field,
}: {
  field: Pick<Field, 'id' | 'name'>;
}) {
  const { data } = useBriefing([field]);
  const [isOpen, setIsOpen] = useState(false);
  const briefing = data?.fields[0];
  return (
    <>
      <PressableSurface
        accessibilityHint="Opens the briefing"
        onPress={() => setIsOpen(true)}
        style={styles.summary}
      >
        <Column isFlexible gap="xs">
          {briefing ? (
            <SummaryLines {...briefing} weather={data.weather} />
          ) : (
            <IconLabel icon="alert" variant="detail" label="Hazards" />
          )}
        </Column>
        <Icon name="chevron-right" color="muted" />
      </PressableSurface>
      {isOpen && (
        <Sheet
          title="Briefing"
          subtitle={field.name}
          onDismiss={() => setIsOpen(false)}
        >
          <Briefing fields={[field]} />
        </Sheet>
      )}
    </>
  );
}

function SummaryLines({
  hazards,
  applications,
  weather,
}: FieldBriefing & Pick<BriefingData, 'weather'>) {
  const nowMs = useNowMs(millisecondsInMinute);
  const restrictions = useEntryRestrictions(applications);
  const downwindHazards = hazards.filter(hazard => hazard.isDownwind);
  return (
    <>
      {hazards.length > 0 ? (
        <IconLabel
          icon="alert"
          color="danger"
          variant="detail"
          label={summarizeHazards(hazards)}
        />
      ) : (
        <IconLabel
          icon="map-marker-question-outline"
          variant="detail"
          label={NO_HAZARDS_LABEL}
        />
      )}
      {weather && downwindHazards.length > 0 && (
        <IconLabel
          icon="weather-windy"
          color="warning"
          variant="label"
          label={`Downwind: ${summarizeHazards(downwindHazards)} (wind entered ${formatTimeAgo(weather.enteredAt, nowMs)})`}
        />
      )}
      {restrictions.map(text => (
        <IconLabel
          key={text}
          icon="hand-back-right"
          color="warning"
          variant="label"
          label={text}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    borderRadius: RADIUS.input,
  },
});
