import { useServices } from '@/context/services';
import { useToast } from '@/context/toast';
import type { HistoryOptions } from '@/lib/pdf-history/service-history';
import type { Coach } from '@/lib/records/coach';
import { countHistoryRecords, exportPdfHistory } from '@/operations/reports/export-pdf-history';

import { useLogbookQuery } from '../logbook/use-logbook-query';
import { useOperation } from '../logbook/use-operation';
import { useLongTask } from '../use-long-task';

export function useHistoryCounts(coachId: string) {
  return useLogbookQuery(['historyCounts', coachId], ({ db }) => countHistoryRecords(db, coachId));
}

export function usePdfExport(coach: Coach) {
  const { sharing } = useServices();
  const { showErrorToast } = useToast();
  const { runTask, ...progress } = useLongTask();
  const writePdf = useOperation(exportPdfHistory);

  async function writeAndShare(options: HistoryOptions) {
    const path = await runTask((task) => writePdf(coach, options, task));
    if (path !== null) await sharing.shareFile(path, 'application/pdf');
  }

  function sharePdf(options: HistoryOptions) {
    writeAndShare(options).catch((error: unknown) =>
      showErrorToast(error, "The PDF couldn't be created. Try again."),
    );
  }

  return { ...progress, sharePdf };
}
