import { compact } from 'es-toolkit';

/** "158.12 ac · Corn". Falsy items of `details` are omitted. */
export function joinDetails(
  details: readonly (string | false | 0 | null | undefined)[],
): string {
  return compact(details).join(' · ');
}
