import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button } from '../ui';

export function DayTotalsButton({ date }: { date: string }) {
  const navigation = useAppNavigation();
  return (
    <Button
      variant="outlined"
      icon="truck-outline"
      label="Day totals"
      onPress={() => navigation.navigate('DayTotals', { date })}
    />
  );
}
