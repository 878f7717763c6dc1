import { formatAmount, formatRate, type ProductTotal } from '@swathline/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { Icon, SectionRow } from '../ui';

interface AppliedProductRowProps {
  total: ProductTotal;
  isAmountTyped: boolean;
  onPress(): void;
  /** The correction inputs, while the row is expanded. */
  children: ReactNode;
}

function formatProductAmount({ amount, unit }: ProductTotal): string {
  if (amount === null) {
    return 'set density';
  }
  return amount === 0 ? '—' : formatAmount(amount, unit);
}

export function AppliedProductRow({
  total,
  isAmountTyped,
  onPress,
  children,
}: AppliedProductRowProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <SectionRow
        label={total.name}
        detail={formatRate(total.rate, total.rateUnit)}
        value={formatProductAmount(total)}
        valueDetail={isAmountTyped ? 'As you entered it' : undefined}
        badge={
          <Icon
            name={children ? 'chevron-up' : 'pencil-outline'}
            color="muted"
          />
        }
        hasChevron={false}
        onPress={onPress}
      />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { borderBottomWidth: 1, borderBottomColor: colors.border },
}));
