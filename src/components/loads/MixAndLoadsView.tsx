import {
  formatAcres,
  isDryMix,
  joinDetails,
  type JobDetails,
  type LoadPlanField,
} from '@swathline/domain';
import { useState } from 'react';
import { useIsTablet } from '../../hooks/useIsTablet';
import { usePreference } from '../../hooks/usePreference';
import {
  CardList,
  EmptyState,
  Screen,
  SegmentedControl,
  TwoPaneLayout,
} from '../ui';
import { AreaTotalsCard } from './AreaTotalsCard';
import { LoadActionButton } from './LoadActionButton';
import { LoadList } from './LoadList';
import { LoadPlanSummary } from './LoadPlanSummary';
import { describeTank } from './loadTexts';
import { RecipeCard } from './RecipeCard';
import { RecipeChangeBanner } from './RecipeChangeBanner';
import { getLoadListKey } from './shownLoad';
import { useLoadMarks } from './useLoadMarks';
import { useLoadSelection } from './useLoadSelection';

type AmountView = 'loads' | 'totals';

/** The whole job where it has several fields, then each field. Totals of an incomplete job would be too low. */
function listTotalAreas({
  job,
  acres,
  fields,
  loadPlan,
}: JobDetails): LoadPlanField[] {
  if (loadPlan.problem === 'missingRows') {
    return [];
  }
  return fields.length > 1
    ? [{ id: job.id, name: 'Whole job', acres }, ...fields]
    : fields;
}

export function MixAndLoadsView({ details }: { details: JobDetails }) {
  const { job, loadPlan, fields } = details;
  const isTablet = useIsTablet();
  const [preferredUnit] = usePreference('amountUnit');
  const leadingUnit = isDryMix(loadPlan.recipe) ? 'lb' : preferredUnit;
  const [view, setView] = useState<AmountView>(
    loadPlan.loads.length > 0 ? 'loads' : 'totals',
  );
  const marks = useLoadMarks(job);
  const selection = useLoadSelection(details, marks.canMark);
  const { shown } = selection;
  const footer = shown && marks.canMark && (
    <LoadActionButton details={details} selection={selection} marks={marks} />
  );
  const isRecipeInList = !isTablet && view === 'loads';

  const recipe = shown && (
    <>
      <RecipeChangeBanner selection={selection} />
      <RecipeCard
        details={details}
        load={shown.load}
        leadingUnit={leadingUnit}
        marks={marks}
      />
    </>
  );
  const header = (
    <>
      <LoadPlanSummary
        details={details}
        shownLoad={shown?.load}
        leadingUnit={leadingUnit}
      />
      <SegmentedControl<AmountView>
        label="Amounts"
        options={[
          { value: 'loads', label: 'Each load' },
          {
            value: 'totals',
            label: fields.length > 1 ? 'Each field' : 'Whole field',
          },
        ]}
        value={view}
        onChange={setView}
      />
      {isRecipeInList && recipe}
    </>
  );

  return (
    <TwoPaneLayout
      primary={
        <Screen
          title="Mix & loads"
          subtitle={joinDetails([
            details.title,
            formatAcres(details.acres),
            describeTank(details),
          ])}
          isScrollable={false}
          footer={isRecipeInList && footer}
        >
          {view === 'loads' ? (
            <LoadList
              details={details}
              selection={selection}
              marks={marks}
              header={header}
              isRecipeInHeader={isRecipeInList}
            />
          ) : (
            <CardList
              items={listTotalAreas(details)}
              getKey={area => area.id}
              renderItem={area => (
                <AreaTotalsCard
                  area={area}
                  loadPlan={loadPlan}
                  leadingUnit={leadingUnit}
                />
              )}
              header={header}
            />
          )}
        </Screen>
      }
      secondary={
        shown ? (
          <Screen
            key={`${getLoadListKey(shown.load)}/${shown.recipeState}`}
            title="Recipe"
            footer={footer}
          >
            {recipe}
          </Screen>
        ) : (
          <EmptyState
            icon="beaker-outline"
            tone="neutral"
            title="No recipe to show"
            message="A load's amounts show here."
          />
        )
      }
    />
  );
}
