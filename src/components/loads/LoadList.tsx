import type { JobDetails, PlannedLoad } from '@swathline/domain';
import { keyBy } from 'es-toolkit';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import type { FlatList } from 'react-native';
import { CardList, EmptyState } from '../ui';
import { LoadCard } from './LoadCard';
import { getLoadListKey } from './shownLoad';
import type { LoadMarks } from './useLoadMarks';
import type { LoadSelectionControls } from './useLoadSelection';

interface LoadListProps {
  details: JobDetails;
  selection: LoadSelectionControls;
  marks: LoadMarks;
  header: ReactNode;
  /** The list then scrolls to its header whenever the recipe changes. */
  isRecipeInHeader: boolean;
}

export function LoadList({
  details,
  selection: { shown, openLoad },
  marks,
  header,
  isRecipeInHeader,
}: LoadListProps) {
  const { loads, groups, problem } = details.loadPlan;
  const listRef = useRef<FlatList<PlannedLoad>>(null);
  const groupsByFieldId = keyBy(groups, group => group.fieldId);
  const hasGroupTitles = groups.length > 1 || details.job.combinesFields;
  const shownKey = shown && getLoadListKey(shown.load);

  function scrollToRecipe(): void {
    if (isRecipeInHeader) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }
  const revealRecipe = useEffectEvent(scrollToRecipe);
  useEffect(() => revealRecipe(), [shownKey, shown?.recipeState]);

  return (
    <CardList<PlannedLoad>
      ref={listRef}
      items={loads}
      getKey={getLoadListKey}
      getGroupTitle={load =>
        hasGroupTitles ? groupsByFieldId[load.fieldId]?.name : undefined
      }
      renderItem={load => (
        <LoadCard
          details={details}
          load={load}
          marks={marks}
          isSelected={getLoadListKey(load) === shownKey}
          onPress={() => {
            if (getLoadListKey(load) !== shownKey) {
              openLoad(load);
            }
            scrollToRecipe();
          }}
        />
      )}
      header={header}
      emptyState={
        <EmptyState
          icon="beaker-outline"
          tone="neutral"
          title={problem ? 'No loads yet' : 'No loads to mix'}
          message={
            problem
              ? 'The notice above says what they need.'
              : 'This job has no acres left to load for.'
          }
        />
      }
    />
  );
}
