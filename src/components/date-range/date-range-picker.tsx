import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/theme';
import { useToday } from '@/hooks/use-today';
import { isSameRange, listRangePresets } from '@/lib/dates/date-range';

import { CustomRangeForm } from './custom-range-form';
import { MonthGrid } from './month-grid';
import type { RangePickerProps } from './range-picker-props';

export function DateRangePicker({ range, onSelect }: RangePickerProps) {
  const today = useToday();
  return (
    <>
      <View style={styles.presets}>
        {listRangePresets(today).map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={isSameRange(preset.range, range)}
            onPress={() => onSelect(preset.range)}
          />
        ))}
      </View>
      <MonthGrid range={range} onSelect={onSelect} />
      <SectionHeader title="Custom range" />
      <CustomRangeForm range={range} onSelect={onSelect} />
    </>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: 2 },
});
