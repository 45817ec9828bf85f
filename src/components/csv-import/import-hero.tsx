import { StyleSheet, View } from 'react-native';

import { HeroCard } from '@/components/art/hero-card';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import type { ImportSummary } from '@/lib/csv-import/convert/summarize-rows';
import { formatDateRange } from '@/lib/dates/date-range';

export function ImportHero({ caption, summary }: { caption: string; summary: ImportSummary }) {
  const { formatCount, formatTotals } = useFormat();
  return (
    <HeroCard>
      <View style={styles.text}>
        <Text variant="label" color="onHero">
          {caption}
        </Text>
        <Text variant="display" color="onHero" maxFontSizeMultiplier={1.4}>
          {formatCount(summary.entryCount, 'entry', 'entries')}
        </Text>
        <Text variant="bodyStrong" color="onHero">
          {`${formatTotals(summary.totals)} in total`}
        </Text>
        <Text variant="caption" color="onHero">
          {formatDateRange({ from: summary.firstDate, to: summary.lastDate })}
        </Text>
      </View>
    </HeroCard>
  );
}

// The bottom padding keeps the text above the ridge.
const styles = StyleSheet.create({ text: { gap: 2, paddingBottom: spacing.xxl } });
