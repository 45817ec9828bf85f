import { useState } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useReport } from '@/hooks/reports/use-report';
import { ALL_TIME, formatDateRange } from '@/lib/dates/date-range';
import type { Coach } from '@/lib/records/coach';
import type { ReportFilter } from '@/lib/reports/report';

import { EmptyReport } from './empty-report';
import { ExportActions } from './export-actions';
import { CategoryFilterSheet } from './filters/category-filter-sheet';
import { FilterChips } from './filters/filter-chips';
import { ReportSections } from './report-sections';

const NO_FILTER: ReportFilter = { range: ALL_TIME, categoryKeys: [] };

export function ReportsScreen({ coach }: { coach: Coach }) {
  const [filter, setFilter] = useState(NO_FILTER);
  const [selectedCurrency, setSelectedCurrency] = useState<string | null>(null);
  const [hasDetails, setHasDetails] = useState(false);
  const [isCategorySheetOpen, setIsCategorySheetOpen] = useState(false);
  const query = useReport(coach, filter);

  const exportActions = (
    <ExportActions
      coach={coach}
      filter={filter}
      hasDetails={hasDetails}
      onDetailsChange={setHasDetails}
    />
  );

  return (
    <Screen
      title="Reports"
      subtitle={`${coach.name} · ${formatDateRange(filter.range)}`}
      leading="none"
      headerAction={
        <IconButton
          label="Filter by category"
          icon="options-outline"
          onPress={() => setIsCategorySheetOpen(true)}
        />
      }
      toolbar={<FilterChips filter={filter} onChange={setFilter} />}
    >
      <QueryView query={query}>
        {(report) => {
          const { spendings } = report;
          const spending =
            spendings.find(({ currency }) => currency === selectedCurrency) ?? spendings[0];
          return spending ? (
            <ReportSections
              coach={coach}
              report={report}
              spending={spending}
              onCurrencyChange={setSelectedCurrency}
              exportActions={exportActions}
            />
          ) : (
            <>
              <EmptyReport filter={report.filter} onClearFilters={() => setFilter(NO_FILTER)} />
              {exportActions}
            </>
          );
        }}
      </QueryView>
      <CategoryFilterSheet
        isOpen={isCategorySheetOpen}
        coachId={coach.id}
        selectedKeys={filter.categoryKeys}
        onChange={(categoryKeys) => setFilter({ ...filter, categoryKeys })}
        onClose={() => setIsCategorySheetOpen(false)}
      />
    </Screen>
  );
}
