import type { JobDetails } from '@swathline/domain';
import { replaceEqualDeep } from '@tanstack/react-query';

/**
 * Structural sharing that returns `previous` when no row changed. The default comparison never does,
 * because `loadPlan` holds Fraction instances, and it evaluates the plan's lazy properties.
 */
export function shareJobDetails(
  previous: JobDetails | null | undefined,
  next: JobDetails,
): JobDetails {
  if (!previous) {
    return next;
  }
  const shared = replaceEqualDeep(previous, {
    ...next,
    loadPlan: previous.loadPlan,
  });
  return shared === previous
    ? previous
    : { ...shared, loadPlan: next.loadPlan };
}
