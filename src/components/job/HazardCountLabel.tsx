import { formatCount } from '@swathline/domain';
import { IconLabel } from '../ui';

export function HazardCountLabel({ count }: { count: number }) {
  return count === 0 ? null : (
    <IconLabel
      icon="alert"
      color="danger"
      variant="captionStrong"
      label={String(count)}
      accessibilityLabel={formatCount(count, 'hazard')}
    />
  );
}
