import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { ENTRY_TYPE_APPEARANCE } from '@/constants/appearance';
import { useFormat } from '@/hooks/use-format';
import { getMeterLabel } from '@/lib/readings/meter-labels';
import type { Coach } from '@/lib/records/coach';
import type { CsvImportPlan } from '@/operations/csv-import/plan-csv-import';

const METER_ICONS = { odometer: 'speedometer', genHours: 'flash' } as const;

/** The entries of each type, and the current readings that they raise. */
export function ImportTotals({ coach, plan }: { coach: Coach; plan: CsvImportPlan }) {
  const { formatCount, formatReading, formatTotals } = useFormat();
  return (
    <RowGroup>
      {plan.summary.types.map(({ type, entryCount, totals }) => {
        const { label, icon, tone } = ENTRY_TYPE_APPEARANCE[type];
        return (
          <ListRow
            key={type}
            icon={icon}
            tone={tone}
            title={label}
            subtitle={formatCount(entryCount, 'entry', 'entries')}
            value={formatTotals(totals)}
          />
        );
      })}
      {plan.readingIncreases.map(({ meter, previousValue, nextValue }) => (
        <ListRow
          key={meter}
          icon={METER_ICONS[meter]}
          title={getMeterLabel(meter, coach)}
          subtitle={
            previousValue === null
              ? 'First reading'
              : `Up from ${formatReading(previousValue, meter, coach.unit)}`
          }
          value={formatReading(nextValue, meter, coach.unit)}
        />
      ))}
    </RowGroup>
  );
}
