import { formatTimeAgo, formatWind } from '@swathline/domain';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { useState } from 'react';
import { useNowMs } from '../../hooks/useClock';
import type { EnteredWeather } from '../../repositories/weatherRepository';
import { SectionRow } from '../ui';
import { WindSheet } from './WindSheet';

const STALE_AGE_MS = 2 * millisecondsInHour;

function describeWeather(weather: EnteredWeather | null, nowMs: number) {
  if (!weather) {
    return {
      label: 'Enter the wind',
      labelColor: 'primary',
      detail: 'To see what is downwind',
    } as const;
  }
  const isStale = nowMs - weather.enteredAt >= STALE_AGE_MS;
  const ageText = `Entered ${formatTimeAgo(weather.enteredAt, nowMs)}`;
  return {
    label:
      weather.windMph === 0
        ? 'Calm: drift can go any way'
        : `Wind ${formatWind(weather)}`,
    iconColor: isStale ? 'warning' : 'muted',
    detail: isStale ? `${ageText}. Check it again.` : ageText,
  } as const;
}

export function WindRow({ weather }: { weather: EnteredWeather | null }) {
  const nowMs = useNowMs(millisecondsInMinute / 2);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <SectionRow
        icon="windsock"
        {...describeWeather(weather, nowMs)}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <WindSheet wind={weather} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
