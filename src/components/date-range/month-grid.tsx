import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { ScalePressable } from '@/components/ui/scale-pressable';
import { Text } from '@/components/ui/text';
import { radius, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { useToday } from '@/hooks/use-today';
import { getMonthRange } from '@/lib/dates/calendar-date';
import { formatMonthAbbreviation, isSameRange, listMonthStarts } from '@/lib/dates/date-range';
import { formatMonth } from '@/lib/format/date-format';

import type { RangePickerProps } from './range-picker-props';

/** Picks one month of any year. */
export function MonthGrid({ range, onSelect }: RangePickerProps) {
  const { colors } = useTheme();
  const today = useToday();
  const [year, setYear] = useState(Number((range.to ?? today).slice(0, 4)));

  return (
    <View style={[styles.panel, { backgroundColor: colors.surfaceMuted }]}>
      <View style={styles.header}>
        <IconButton
          label="Previous year"
          icon="chevron-back"
          variant="plain"
          onPress={() => setYear(year - 1)}
        />
        <Text role="heading" aria-live="polite" variant="bodyStrong" isTabular>
          {year}
        </Text>
        <IconButton
          label="Next year"
          icon="chevron-forward"
          variant="plain"
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View style={styles.grid}>
        {listMonthStarts(`${year}-01-01`, `${year}-12-31`).map((monthStart) => {
          const monthRange = getMonthRange(monthStart);
          const isSelected = isSameRange(monthRange, range);
          return (
            <ScalePressable
              key={monthStart}
              label={formatMonth(monthStart)}
              accessibilityState={{ selected: isSelected }}
              onPress={() => onSelect(monthRange)}
              style={[styles.month, isSelected && { backgroundColor: colors.primary }]}
            >
              <Text variant="label" color={isSelected ? 'onPrimary' : 'textPrimary'}>
                {formatMonthAbbreviation(monthStart)}
              </Text>
            </ScalePressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.sm, borderRadius: radius.card },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  month: {
    width: '25%',
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
