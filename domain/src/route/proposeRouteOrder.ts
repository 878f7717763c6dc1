import { meanBy } from 'es-toolkit';
import type { Field, LonLat } from '../model';
import {
  computeRouteLengthNm,
  orderByShortestRoute,
  type OrderableStop,
} from './orderByShortestRoute';

/** Half of the 0.1 NM that screens show. */
const MIN_SHOWN_SAVING_NM = 0.05;

/** A job, or one field of a job. Its `fields` stay together and in order. */
export interface RouteItem extends Omit<OrderableStop, 'point'> {
  fields: readonly Pick<Field, 'centroid'>[];
}

export interface RouteProposal<Item> {
  /** groupsMixes: fewer mix changes, on a route that is not shorter. */
  outcome: 'shorter' | 'groupsMixes' | 'unchanged';
  items: readonly Item[];
  previousLengthNm: number;
  lengthNm: number;
}

/** Through the centroid of every field. */
export function computeItemsLengthNm(
  items: readonly Pick<RouteItem, 'fields'>[],
  start: LonLat | null = null,
): number {
  const points = items.flatMap(item =>
    item.fields.map(field => field.centroid),
  );
  return computeRouteLengthNm(start ? [start, ...points] : points);
}

function countMixChanges(items: readonly RouteItem[]): number {
  return items
    .slice(1)
    .filter((item, index) => item.mixKey !== items[index]?.mixKey).length;
}

function computeMeanPoint({ fields }: RouteItem): LonLat {
  return [
    meanBy(fields, field => field.centroid[0]),
    meanBy(fields, field => field.centroid[1]),
  ];
}

/**
 * Orders `items` by their mean points, then measures both routes through every field, so
 * the outcome is "shorter" only if the flown route is. Items without fields keep their indexes.
 */
export function proposeRouteOrder<Item extends RouteItem>(
  start: LonLat | null,
  items: readonly Item[],
): RouteProposal<Item> {
  const locatedItems = items.filter(item => item.fields.length > 0);
  const order = orderByShortestRoute(
    start,
    locatedItems.map(item => ({
      ...item,
      item,
      point: computeMeanPoint(item),
    })),
  );
  const orderedItems = order.stops.map(stop => stop.item);
  const previousLengthNm = computeItemsLengthNm(items, start);
  const lengthNm = computeItemsLengthNm(orderedItems, start);
  const isShorter = previousLengthNm - lengthNm >= MIN_SHOWN_SAVING_NM;
  const groupsMixes =
    countMixChanges(orderedItems) < countMixChanges(locatedItems);
  if (!order.isChanged || !(isShorter || groupsMixes)) {
    return {
      outcome: 'unchanged',
      items,
      previousLengthNm,
      lengthNm: previousLengthNm,
    };
  }
  return {
    outcome: isShorter ? 'shorter' : 'groupsMixes',
    items: items.map(
      item => (item.fields.length > 0 && orderedItems.shift()) || item,
    ),
    previousLengthNm,
    lengthNm,
  };
}
