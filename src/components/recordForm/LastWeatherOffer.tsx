import {
  formatNumber,
  formatTimeAgo,
  formatTypedNumber,
  formatWind,
  joinDetails,
} from '@swathline/domain';
import { millisecondsInHour } from 'date-fns/constants';
import { useWatch } from 'react-hook-form';
import { useNowMs } from '../../hooks/useClock';
import { useLastWeather } from '../../hooks/useLastWeather';
import { useLocale } from '../../hooks/useLocale';
import { NoticeBanner } from '../ui';
import type { RecordForm } from './useRecordForm';

const WEATHER_NAMES = ['windMph', 'windDir', 'tempF'] as const;
/** Longer than any working day. */
const MAX_WEATHER_AGE_MS = 18 * millisecondsInHour;
const AGE_REFRESH_INTERVAL_MS = 30_000;

/** Weather is never pre-filled: the member confirms the last values, or types new ones. */
export function LastWeatherOffer({ form }: { form: RecordForm }) {
  const locale = useLocale();
  const nowMs = useNowMs(AGE_REFRESH_INTERVAL_MS);
  const weather = useLastWeather().data;
  const texts = useWatch({ control: form.control, name: WEATHER_NAMES });
  if (
    !weather ||
    nowMs - weather.enteredAt > MAX_WEATHER_AGE_MS ||
    texts.some(Boolean)
  ) {
    return null;
  }
  const summary = joinDetails([
    formatWind(weather),
    weather.tempF !== null && `${formatNumber(weather.tempF, 1, 0)} °F`,
  ]);
  return (
    <NoticeBanner
      icon="weather-windy"
      title={summary}
      message={`Your last weather, ${formatTimeAgo(weather.enteredAt, nowMs)}`}
      actionLabel="Still right"
      onAction={() =>
        WEATHER_NAMES.forEach(name =>
          form.setValue(name, formatTypedNumber(weather[name], locale), {
            shouldValidate: true,
          }),
        )
      }
    />
  );
}
