import { recordContentSchema, timestampSchema } from '@swathline/domain';
import { compact, maxBy, pick } from 'es-toolkit';
import type { z } from 'zod';
import type { SqlExecutor, Transaction } from '../database/types';
import { findDraft, saveDraft, type DraftKind } from './draftRepository';
import { findLatestRecord } from './latestRecordRepository';

const enteredWeatherSchema = recordContentSchema
  .pick({ windMph: true, windDir: true })
  .extend({
    /** null when only the wind was entered. */
    tempF: recordContentSchema.shape.tempF.nullable(),
    /** On the server's clock. */
    enteredAt: timestampSchema,
  });
export type EnteredWeather = z.infer<typeof enteredWeatherSchema>;

const LAST_WEATHER: DraftKind<EnteredWeather> = {
  name: 'lastWeather',
  schema: enteredWeatherSchema,
};

export const LAST_WEATHER_TOPICS = [LAST_WEATHER.name, 'record'];

export function saveLastWeather(
  transaction: Transaction,
  memberId: string,
  weather: EnteredWeather,
): Promise<void> {
  return saveDraft(transaction, LAST_WEATHER, memberId, weather);
}

/** The newer of the weather entered on this device and that of the member's latest record, as of its end time. */
export async function findLastWeather(
  executor: SqlExecutor,
  memberId: string,
): Promise<EnteredWeather | null> {
  const storedWeather = await findDraft(executor, LAST_WEATHER, memberId);
  const record = await findLatestRecord(executor, memberId);
  const candidates = compact([
    storedWeather,
    record && {
      ...pick(record, ['windMph', 'windDir', 'tempF']),
      enteredAt: Math.min(record.endAt, record.createdAt),
    },
  ]);
  return maxBy(candidates, weather => weather.enteredAt) ?? null;
}
