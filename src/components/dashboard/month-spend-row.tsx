import { router } from 'expo-router';

import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { useSettings } from '@/hooks/settings/use-settings';
import { useFormat } from '@/hooks/use-format';
import { useToday } from '@/hooks/use-today';
import { formatMonth } from '@/lib/format/date-format';
import type { MonthSpend } from '@/operations/load-dashboard';
import { resetLogFilter } from '@/stores/log-filter';

export function MonthSpendRow({ monthSpend }: { monthSpend: MonthSpend }) {
  const { range, totals, entryCount } = monthSpend;
  const { formatCount, formatTotals } = useFormat();
  const { currency } = useSettings();
  const [monthName] = formatMonth(useToday()).split(' ');

  function openLog() {
    resetLogFilter(entryCount > 0 ? { range } : {});
    router.navigate('/log');
  }

  return (
    <RowGroup>
      <ListRow
        icon="wallet"
        title={`Spent in ${monthName}`}
        subtitle={entryCount > 0 ? formatCount(entryCount, 'entry', 'entries') : 'No entries yet'}
        value={formatTotals(entryCount > 0 ? totals : [{ costMinor: 0, currency }])}
        onPress={openLog}
      />
    </RowGroup>
  );
}
