import { router } from 'expo-router';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { ProgressSheet } from '@/components/ui/progress-sheet';
import { RowGroup } from '@/components/ui/row-group';
import { SwitchRow } from '@/components/ui/switch-row';
import { useCsvExport } from '@/hooks/reports/use-csv-export';
import type { Coach } from '@/lib/records/coach';
import type { ReportFilter } from '@/lib/reports/report';

interface ExportActionsProps {
  coach: Coach;
  filter: ReportFilter;
  hasDetails: boolean;
  onDetailsChange: (hasDetails: boolean) => void;
}

export function ExportActions({ coach, filter, hasDetails, onDetailsChange }: ExportActionsProps) {
  const { isRunning, fraction, cancel, shareCsv } = useCsvExport(coach);
  return (
    <>
      <ButtonRow>
        <Button
          label="Export CSV"
          icon="share-outline"
          variant="tinted"
          isLoading={isRunning}
          onPress={() => shareCsv({ ...filter, hasDetails })}
        />
        <Button
          label="PDF history"
          icon="document-text-outline"
          variant="tinted"
          onPress={() => router.push('/pdf-history')}
        />
      </ButtonRow>
      <RowGroup>
        <SwitchRow
          label="Include details"
          description="Fuel, stay and service CSV columns"
          value={hasDetails}
          onChange={onDetailsChange}
        />
      </RowGroup>
      {/* An export of one batch reports no progress above 0, so the sheet does not flash. */}
      <ProgressSheet
        isOpen={isRunning && Boolean(fraction)}
        title="Exporting CSV"
        fraction={fraction}
        onCancel={cancel}
      />
    </>
  );
}
