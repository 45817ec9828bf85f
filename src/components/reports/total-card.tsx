import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import type { Spending } from '@/lib/reports/spending';

import { CategoryChart } from './charts/category-chart';

/** A longer amount does not fit a 320-point screen at the display size. */
const MAX_DISPLAY_LENGTH = 11;

interface TotalCardProps {
  spendings: Spending[];
  spending: Spending;
  onCurrencyChange: (currency: string) => void;
}

export function TotalCard({ spendings, spending, onCurrencyChange }: TotalCardProps) {
  const { formatMoney, formatTotals } = useFormat();
  const otherSpendings = spendings.filter((other) => other !== spending);
  const hasOtherCurrencies = otherSpendings.length > 0;
  const total = formatMoney(spending);

  return (
    <Card>
      {hasOtherCurrencies && (
        <SegmentedControl
          label="Currency"
          options={spendings.map(({ currency }) => ({ value: currency, label: currency }))}
          value={spending.currency}
          onChange={onCurrencyChange}
        />
      )}
      <View accessible>
        <Text variant="caption" color="textSecondary">
          {hasOtherCurrencies ? `Total spent in ${spending.currency}` : 'Total spent'}
        </Text>
        <Text variant={total.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}>{total}</Text>
        {hasOtherCurrencies && (
          <Text variant="label" color="textSecondary">
            {`Plus ${formatTotals(otherSpendings)}, counted separately`}
          </Text>
        )}
      </View>
      {spending.costMinor > 0 ? (
        <CategoryChart spending={spending} />
      ) : (
        <Text color="textSecondary">Add costs to your entries to see them by category.</Text>
      )}
    </Card>
  );
}
