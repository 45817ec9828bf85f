import { useServices } from '@/context/services';
import { useToast } from '@/context/toast';
import type { Coach } from '@/lib/records/coach';
import { exportCsv, type CsvExportOptions } from '@/operations/reports/export-csv';

import { useOperation } from '../logbook/use-operation';
import { useLongTask } from '../use-long-task';

export function useCsvExport(coach: Coach) {
  const { sharing } = useServices();
  const { showToast, showErrorToast } = useToast();
  const { runTask, ...progress } = useLongTask();
  const writeCsv = useOperation(exportCsv);

  async function writeAndShare(options: CsvExportOptions) {
    const result = await runTask((task) => writeCsv(coach, options, task));
    if (!result) return;
    if (result.entryCount === 0) showToast('No entries in range');
    await sharing.shareFile(result.path, 'text/csv');
  }

  function shareCsv(options: CsvExportOptions) {
    writeAndShare(options).catch((error: unknown) =>
      showErrorToast(error, "The CSV file couldn't be exported. Try again."),
    );
  }

  return { ...progress, shareCsv };
}
