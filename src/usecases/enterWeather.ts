import {
  saveLastWeather,
  type EnteredWeather,
} from '../repositories/weatherRepository';
import type { UseCaseContext } from './UseCaseContext';

/** Stores `weather` as the member's current weather, for the briefing and the next record. */
export function enterWeather(
  { database, memberId, serverClock }: UseCaseContext,
  weather: Omit<EnteredWeather, 'enteredAt'>,
): Promise<void> {
  return database.runTransaction(transaction =>
    saveLastWeather(transaction, memberId, {
      ...weather,
      enteredAt: serverClock.getTimeMs(),
    }),
  );
}
