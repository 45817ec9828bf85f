import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { formatMonth } from '@/lib/format/date-format';
import { getMonthPage } from '@/lib/reports/chart-series';
import type { MonthTotal } from '@/lib/reports/spending';

import { MonthChart } from './charts/month-chart';

export function MonthSection({ months }: { months: MonthTotal[] }) {
  const { formatMoney } = useFormat();
  const [selectedStart, setSelectedStart] = useState<string | null>(null);
  const selectedMonth =
    months.find(({ monthStart }) => monthStart === selectedStart) ?? months.at(-1);
  const maxCostMinor = Math.max(...months.map(({ costMinor }) => costMinor));
  if (!selectedMonth || maxCostMinor === 0) return null;

  const selectedIndex = months.indexOf(selectedMonth);
  const selectMonth = (month?: MonthTotal) => setSelectedStart(month?.monthStart ?? null);

  return (
    <>
      <SectionHeader title="Spend by month" />
      <Card>
        <View style={styles.header}>
          <View accessible aria-live="polite" style={styles.readout}>
            <Text variant="headline">{formatMoney(selectedMonth)}</Text>
            <Text variant="caption" color="textSecondary">
              {formatMonth(selectedMonth.monthStart)}
            </Text>
          </View>
          <View style={styles.buttons}>
            <IconButton
              label="Previous month"
              icon="chevron-back"
              isDisabled={selectedIndex === 0}
              onPress={() => selectMonth(months[selectedIndex - 1])}
            />
            <IconButton
              label="Next month"
              icon="chevron-forward"
              isDisabled={selectedIndex === months.length - 1}
              onPress={() => selectMonth(months[selectedIndex + 1])}
            />
          </View>
        </View>
        <MonthChart
          months={getMonthPage(months, selectedIndex)}
          selectedMonth={selectedMonth}
          maxCostMinor={maxCostMinor}
          onSelect={selectMonth}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  readout: { flexGrow: 1 },
  buttons: { flexDirection: 'row', gap: spacing.sm },
});
