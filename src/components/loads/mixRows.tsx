import {
  describeProductAmount,
  describeTotal,
  type Amount,
  type AmountUnit,
  type ProductAmount,
} from '@swathline/domain';
import { AmountRow } from './AmountRow';
import { findDensityProductId } from './loadTexts';

interface MixRowProps {
  /** All products of the mix. */
  products: readonly ProductAmount[];
  leadingUnit: AmountUnit;
}

interface ProductAmountRowProps extends MixRowProps {
  product: ProductAmount;
  showsRate?: boolean;
  stepNumber?: number;
}

export function ProductAmountRow({
  product,
  products,
  leadingUnit,
  showsRate,
  stepNumber,
}: ProductAmountRowProps) {
  const { productId, name, rateText, measureText, amountTexts } =
    describeProductAmount(product, leadingUnit);
  return (
    <AmountRow
      stepNumber={stepNumber}
      name={name}
      detail={showsRate ? rateText : undefined}
      mainText={measureText}
      otherTexts={amountTexts}
      densityProductId={findDensityProductId(products, productId)}
    />
  );
}

interface TotalAmountRowProps extends MixRowProps {
  name: string;
  detail?: string | null;
  amount: Amount;
}

/** The water or the finished mix. */
export function TotalAmountRow({
  name,
  detail,
  amount,
  products,
  leadingUnit,
}: TotalAmountRowProps) {
  const [leadingText, otherText] = describeTotal(amount, leadingUnit);
  return (
    <AmountRow
      name={name}
      detail={detail ?? undefined}
      mainText={leadingText}
      otherTexts={[otherText]}
      densityProductId={findDensityProductId(products)}
    />
  );
}
