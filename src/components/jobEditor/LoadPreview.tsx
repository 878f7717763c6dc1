import {
  formatAcres,
  formatCount,
  formatTotal,
  isDryMix,
  LOAD_PLAN_PROBLEM_MESSAGES,
  type AmountUnit,
  type LoadGroup,
  type LoadPlan,
} from '@swathline/domain';
import { compact, countBy } from 'es-toolkit';
import { View } from 'react-native';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { AppText, NoticeBanner, SectionRow } from '../ui';

/** "3 loads · 300.0 gal"; undefined while no load can be planned. */
export function summarizeLoadPlan(
  loadPlan: LoadPlan | null,
  unit: AmountUnit,
): string | undefined {
  const total = loadPlan?.amounts.total[unit];
  return total && !loadPlan.problem && loadPlan.loads.length > 0
    ? `${formatCount(loadPlan.loads.length, 'load')} · ${formatTotal(total, unit)}`
    : undefined;
}

/** "3 × 100.0 gal", with one line for each load size. */
function describeLoadSizes({ loads }: LoadGroup): string {
  return Object.entries(
    countBy(loads, ({ mixSnapshot }) =>
      formatTotal(mixSnapshot.amount, mixSnapshot.unit),
    ),
  )
    .map(([size, count]) => `${count} × ${size}`)
    .join('\n');
}

function describeMarkedLoads({ loads }: LoadPlan): string {
  const oversizedCount = loads.filter(load => load.exceedsCapacity).length;
  const differingCount = loads.filter(load => load.mixDiffers).length;
  return compact([
    oversizedCount &&
      `${formatCount(oversizedCount, 'load')} above this capacity.`,
    differingCount &&
      `${formatCount(differingCount, 'load')} with a different mix.`,
  ]).join(' ');
}

interface LoadPreviewProps {
  loadPlan: LoadPlan | null;
  unit: AmountUnit;
  onPlanByWeight(): void;
}

export function LoadPreview({
  loadPlan,
  unit,
  onPlanByWeight,
}: LoadPreviewProps) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  if (loadPlan?.problem === 'missingDensity') {
    const line =
      loadPlan.perAcre.products.find(
        product => product.line.density === null && !product.amount[unit],
      )?.line ?? loadPlan.recipe.lines.find(({ density }) => density === null);
    return isDryMix(loadPlan.recipe) && unit === 'gal' ? (
      <NoticeBanner
        message="A dry mix is loaded by weight."
        actionLabel="Plan in lb"
        onAction={onPlanByWeight}
      />
    ) : (
      <NoticeBanner
        tone="warning"
        message={`The loads need the density of ${line?.name}.`}
        actionLabel="Set density"
        onAction={() =>
          navigation.navigate('ProductEditor', { productId: line?.productId })
        }
      />
    );
  }
  const summary = summarizeLoadPlan(loadPlan, unit);
  if (!loadPlan || !summary) {
    return (
      <AppText variant="detail" color="muted">
        {loadPlan
          ? ((loadPlan.problem &&
              LOAD_PLAN_PROBLEM_MESSAGES[loadPlan.problem]) ??
            'Add a field to work out the loads.')
          : 'Check the numbers above to work out the loads.'}
      </AppText>
    );
  }
  const markedLoadsText = describeMarkedLoads(loadPlan);
  return (
    <>
      <View style={styles.preview}>
        <AppText variant="heading" aria-live="polite">
          {summary}
        </AppText>
        {loadPlan.groups.map(group => (
          <SectionRow
            key={group.fieldId}
            label={group.name}
            detail={formatAcres(group.amounts.acres)}
            value={describeLoadSizes(group)}
          />
        ))}
      </View>
      {markedLoadsText ? (
        <NoticeBanner
          tone="danger"
          title="Already mixed"
          message={markedLoadsText}
        />
      ) : null}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: {
    padding: SPACING.gap,
    paddingBottom: SPACING.xs,
    borderRadius: RADIUS.input,
    backgroundColor: colors.inset,
  },
}));
