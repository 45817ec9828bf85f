import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Note } from '@/components/ui/note';
import { ProgressSheet } from '@/components/ui/progress-sheet';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useHistoryCounts, usePdfExport } from '@/hooks/reports/use-pdf-history';
import type { HistoryOptions } from '@/lib/pdf-history/service-history';
import type { Coach } from '@/lib/records/coach';

import { HistoryContents } from './history-contents';

const DEFAULT_OPTIONS: HistoryOptions = { hasCosts: false, hasNotes: false, hasReceipts: false };

export function PdfHistoryScreen({ coach }: { coach: Coach }) {
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const countsQuery = useHistoryCounts(coach.id);
  const { isRunning, fraction, cancel, sharePdf } = usePdfExport(coach);

  return (
    <Screen
      title="PDF history"
      subtitle="For a buyer, dealer or warranty claim"
      footer={
        <>
          <Note icon="lock-closed" text="Stays, meals, wallet and contacts never appear." />
          <Button
            label="Create PDF"
            isDisabled={!countsQuery.isSuccess}
            onPress={() => sharePdf(options)}
          />
        </>
      }
    >
      <QueryView query={countsQuery}>
        {(counts) => (
          <HistoryContents coach={coach} {...counts} options={options} onChange={setOptions} />
        )}
      </QueryView>
      <ProgressSheet
        isOpen={isRunning}
        title="Creating the PDF"
        fraction={fraction}
        onCancel={cancel}
      />
    </Screen>
  );
}
