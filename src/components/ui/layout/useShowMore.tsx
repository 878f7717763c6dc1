import { formatCount } from '@swathline/domain';
import { useState } from 'react';
import { Button } from '../Button';

const EXPANSION_COUNT = 20;

/** Limits a list that cannot be virtualised. `showMoreButton` is null once all `items` are visible. */
export function useShowMore<Item>(
  items: readonly Item[],
  initialCount: number,
  itemNoun: string,
) {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const hiddenCount = items.length - visibleCount;
  return {
    visibleItems: items.slice(0, visibleCount),
    showMoreButton:
      hiddenCount > 0 ? (
        <Button
          variant="text"
          icon="chevron-down"
          label={formatCount(hiddenCount, `more ${itemNoun}`)}
          onPress={() => setVisibleCount(visibleCount + EXPANSION_COUNT)}
        />
      ) : null,
  };
}
