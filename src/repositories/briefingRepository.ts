import type { Field, NearbyHazard, PastApplication } from '@swathline/domain';
import { groupBy } from 'es-toolkit';
import type { SqlExecutor } from '../database/types';
import { findRowsByIds } from './entityRepository';
import { findNearbyHazardsByFieldId } from './nearbyHazardRepository';
import { IN_JSON_ARRAY } from './sqlFragments';
import {
  findLastWeather,
  LAST_WEATHER_TOPICS,
  type EnteredWeather,
} from './weatherRepository';

export const BRIEFING_TOPICS = [
  'field',
  'hazard',
  'obstacle',
  'record',
  ...LAST_WEATHER_TOPICS,
];

export interface FieldBriefing {
  field: Field;
  hazards: NearbyHazard[];
  applications: PastApplication[];
}

export interface BriefingData {
  /** The wind by which `hazards` are marked downwind. */
  weather: EnteredWeather | null;
  fields: FieldBriefing[];
}

/** A voided record still counts when its field stayed finished, because the product is on the crop. */
async function findApplicationsByFieldId(
  executor: SqlExecutor,
  fieldIds: readonly string[],
): Promise<Record<string, PastApplication[]>> {
  const rows = await executor.execute<{
    fieldId: string;
    endAt: number;
    productTotals: string;
  }>(
    `SELECT field_id AS fieldId, end_at AS endAt, data -> 'productTotals' AS productTotals
     FROM records WHERE field_id ${IN_JSON_ARRAY} AND data ->> '$.voiding.shouldReapply' IS NOT 1`,
    [JSON.stringify(fieldIds)],
  );
  return groupBy(
    rows.map(row => ({ ...row, productTotals: JSON.parse(row.productTotals) })),
    row => row.fieldId,
  );
}

export async function readBriefing(
  executor: SqlExecutor,
  memberId: string,
  fieldIds: readonly string[],
): Promise<BriefingData> {
  const fields = await findRowsByIds(executor, 'field', fieldIds);
  const weather = await findLastWeather(executor, memberId);
  const hazards = await findNearbyHazardsByFieldId(
    executor,
    fields,
    weather?.windMph ? weather.windDir : null,
  );
  const applications = await findApplicationsByFieldId(executor, fieldIds);
  return {
    weather,
    fields: fields.map(field => ({
      field,
      hazards: hazards.get(field.id) ?? [],
      applications: applications[field.id] ?? [],
    })),
  };
}
