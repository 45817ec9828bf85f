import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/empty-state';
import { ALL_TIME, isSameRange } from '@/lib/dates/date-range';
import type { ReportFilter } from '@/lib/reports/report';

interface EmptyReportProps {
  filter: ReportFilter;
  onClearFilters: () => void;
}

export function EmptyReport({ filter, onClearFilters }: EmptyReportProps) {
  const isFiltered = filter.categoryKeys.length > 0 || !isSameRange(filter.range, ALL_TIME);
  return isFiltered ? (
    <EmptyState
      illustration="search"
      title="No matching entries"
      message="Try other dates or categories."
      action={{ label: 'Clear filters', onPress: onClearFilters }}
    />
  ) : (
    <EmptyState
      illustration="reports"
      title="Nothing to report yet"
      message="Log fuel, stays and service to see what the road costs."
      action={{ label: 'Open the Log', onPress: () => router.navigate('/log') }}
    />
  );
}
