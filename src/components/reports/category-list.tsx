import { router } from 'expo-router';

import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import { ENTRY_TYPE_APPEARANCE } from '@/constants/appearance';
import { useFormat } from '@/hooks/use-format';
import type { DateRange } from '@/lib/dates/calendar-date';
import { formatShare } from '@/lib/reports/report-format';
import type { Spending } from '@/lib/reports/spending';
import { resetLogFilter } from '@/stores/log-filter';

export function CategoryList({ spending, range }: { spending: Spending; range: DateRange }) {
  const { locale, formatCount, formatMoney } = useFormat();

  function openLog(category: string) {
    resetLogFilter({ category, range });
    router.navigate('/log');
  }

  return (
    <>
      <SectionHeader title="By category" />
      <RowGroup>
        {spending.categories.map((total) => (
          <ListRow
            key={total.categoryKey}
            icon={ENTRY_TYPE_APPEARANCE[total.type].icon}
            tone={ENTRY_TYPE_APPEARANCE[total.type].tone}
            title={total.category}
            subtitle={formatCount(total.entryCount, 'entry', 'entries')}
            value={formatMoney(total)}
            caption={formatShare(total.costMinor, spending.costMinor, locale)}
            hint="Opens these entries in the Log"
            onPress={() => openLog(total.category)}
          />
        ))}
      </RowGroup>
    </>
  );
}
