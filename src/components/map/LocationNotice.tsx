import type { ComponentProps } from 'react';
import { useLocationProblem } from '../../hooks/useOwnPosition';
import { PermissionNotice } from '../permissions/PermissionNotice';

/** Says why there is no position and links to the fix. Renders nothing while location works. */
export function LocationNotice(
  props: Omit<ComponentProps<typeof PermissionNotice>, 'name' | 'problem'>,
) {
  const areServicesDisabled = useLocationProblem() === 'servicesDisabled';
  return (
    <PermissionNotice
      {...props}
      name="location"
      problem={areServicesDisabled ? 'unavailable' : undefined}
    />
  );
}
