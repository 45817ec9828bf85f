import type { ReactNode } from 'react';

import type { Coach } from '@/lib/records/coach';
import type { Report } from '@/lib/reports/report';
import type { Spending } from '@/lib/reports/spending';

import { CategoryList } from './category-list';
import { EconomySection } from './economy-section';
import { MonthSection } from './month-section';
import { SummaryTiles } from './summary-tiles';
import { TotalCard } from './total-card';
import { TravelSection } from './travel-section';

interface ReportSectionsProps {
  coach: Coach;
  report: Report;
  /** The member of `report.spendings` that the charts and rates describe. */
  spending: Spending;
  onCurrencyChange: (currency: string) => void;
  exportActions: ReactNode;
}

export function ReportSections({
  coach,
  report,
  spending,
  onCurrencyChange,
  exportActions,
}: ReportSectionsProps) {
  return (
    <>
      <TotalCard
        spendings={report.spendings}
        spending={spending}
        onCurrencyChange={onCurrencyChange}
      />
      <SummaryTiles coach={coach} report={report} spending={spending} />
      {exportActions}
      <CategoryList spending={spending} range={report.filter.range} />
      {spending.months.length > 1 && <MonthSection months={spending.months} />}
      <EconomySection coach={coach} economy={report.economy} />
      <TravelSection coach={coach} report={report} spending={spending} />
    </>
  );
}
