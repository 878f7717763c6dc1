import {
  describeMixRates,
  formatAcres,
  scaleMixAmounts,
  toFraction,
  type AmountUnit,
  type LoadPlan,
  type LoadPlanField,
} from '@swathline/domain';
import { AppText, SectionCard } from '../ui';
import { ProductAmountRow, TotalAmountRow } from './mixRows';

interface AreaTotalsCardProps {
  /** One field, or the whole job. */
  area: LoadPlanField;
  loadPlan: LoadPlan;
  leadingUnit: AmountUnit;
}

export function AreaTotalsCard({
  area,
  loadPlan,
  leadingUnit,
}: AreaTotalsCardProps) {
  const { products, water, total } = scaleMixAmounts(
    loadPlan.perAcre,
    toFraction(area.acres),
  );
  const { waterRateText, totalRateText } = describeMixRates(loadPlan.recipe);
  const hasWater = !water.gal?.equals(0);
  const rowProps = { products, leadingUnit };
  return (
    <SectionCard
      title={area.name}
      right={<AppText variant="label">{formatAcres(area.acres)}</AppText>}
    >
      {products.map(product => (
        <ProductAmountRow
          key={product.line.productId}
          product={product}
          showsRate
          {...rowProps}
        />
      ))}
      {hasWater && (
        <TotalAmountRow
          name="Water"
          detail={waterRateText}
          amount={water}
          {...rowProps}
        />
      )}
      <TotalAmountRow
        name={hasWater ? 'Total spray' : 'Total'}
        detail={totalRateText}
        amount={total}
        {...rowProps}
      />
    </SectionCard>
  );
}
