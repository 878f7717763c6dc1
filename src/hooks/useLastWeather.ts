import {
  findLastWeather,
  LAST_WEATHER_TOPICS,
} from '../repositories/weatherRepository';
import { useLocalQuery } from './useLocalQuery';

/** The data is null when the member has never entered any weather. */
export function useLastWeather() {
  return useLocalQuery({
    queryKey: ['lastWeather'],
    topics: LAST_WEATHER_TOPICS,
    read: ({ database, memberId }) => findLastWeather(database, memberId),
  });
}
