import type { SqlExecutor } from '@/db/database';
import { listLogEntries, sumEntryCosts } from '@/db/repos/entries/log-entries';
import { listMeterEvents } from '@/db/repos/readings/readings';
import { listMaintenanceAttachments } from '@/db/repos/reports';
import { buildFileName } from '@/lib/format/file-name';
import { getPageSize, renderHistoryDocument } from '@/lib/pdf-history/history-document';
import {
  MAX_HISTORY_PHOTOS,
  type HistoryOptions,
  type HistoryReceipts,
  type ReceiptPhoto,
  type ServiceHistory,
} from '@/lib/pdf-history/service-history';
import { isImage, type Attachment } from '@/lib/records/attachment';
import type { Coach } from '@/lib/records/coach';
import type { LogEntry } from '@/lib/records/log-entry';
import { sumField } from '@/lib/reports/spending';
import { createSubtask, type LongTask } from '@/lib/tasks/long-task';
import type { StoragePath } from '@/services/types';

import { getToday, runBestEffort, type OperationContext } from '../context';
import { loadServiceSchedule } from '../service/load-service-schedule';
import { writeExport } from '../write-export';

/** Above 300 dots per inch at the printed size. */
const PHOTO_ENCODING = { maxPixelCount: 1_200_000, quality: 0.6 };
/** The share of the progress bar that preparing the photos takes. */
const PHOTOS_PROGRESS = 0.8;

/** Resolves to the counts that the PDF history screen shows before the export. */
export async function countHistoryRecords(db: SqlExecutor, coachId: string) {
  const totals = await sumEntryCosts(db, { coachId, types: ['maintenance'] });
  const attachments = await listMaintenanceAttachments(db, coachId);
  return {
    entryCount: sumField(totals, 'entryCount'),
    photoCount: attachments.filter(isImage).length,
  };
}

async function encodePhoto({ services }: OperationContext, { filePath }: Attachment) {
  const { files, imageEncoder } = services;
  const uri = await imageEncoder.encodeJpeg(files.getUri(filePath), PHOTO_ENCODING);
  try {
    return await files.readBase64(uri);
  } finally {
    await files.removeTemporaryFile(uri);
  }
}

async function loadReceipts(
  context: OperationContext,
  coach: Coach,
  entries: LogEntry[],
  task: LongTask,
): Promise<HistoryReceipts> {
  const attachments = await listMaintenanceAttachments(context.db, coach.id);
  const images = attachments.filter(isImage);
  const latestImages = entries
    .filter(({ attachmentCount }) => attachmentCount > 0)
    .flatMap((entry) =>
      images.filter(({ parentId }) => parentId === entry.id).map((image) => ({ entry, image })),
    )
    .slice(-MAX_HISTORY_PHOTOS);

  const photos: ReceiptPhoto[] = [];
  for (const [index, { entry, image }] of latestImages.entries()) {
    await task.reportProgress(index / latestImages.length);
    // The document states how many photos could not be read.
    await runBestEffort(context, `encode attachment id=${image.id}`, async () => {
      photos.push({ entry, jpegBase64: await encodePhoto(context, image) });
    });
  }
  return { photos, photoCount: images.length, documentCount: attachments.length - images.length };
}

async function loadServiceHistory(
  context: OperationContext,
  coach: Coach,
  hasReceipts: boolean,
  task: LongTask,
): Promise<ServiceHistory> {
  const { db } = context;
  const today = getToday(context);
  const entries = await listLogEntries(db, { coachId: coach.id, types: ['maintenance'] });
  return {
    ...(await loadServiceSchedule(db, coach, today)),
    today,
    entries,
    meterEvents: {
      odometer: await listMeterEvents(db, coach.id, 'odometer'),
      genHours: await listMeterEvents(db, coach.id, 'genHours'),
    },
    receipts: hasReceipts ? await loadReceipts(context, coach, entries, task) : null,
  };
}

export async function exportPdfHistory(
  context: OperationContext,
  coach: Coach,
  options: HistoryOptions,
  task: LongTask,
): Promise<StoragePath> {
  const { printer, region } = context.services;
  const loadTask = createSubtask(task, 0, PHOTOS_PROGRESS);
  const history = await loadServiceHistory(context, coach, options.hasReceipts, loadTask);
  await task.reportProgress(PHOTOS_PROGRESS);

  const documentHtml = renderHistoryDocument(history, options, region.locale);
  const fileName = buildFileName([coach.name, 'service history', history.today], 'pdf');
  return writeExport(context, fileName, async (path) => {
    await printer.printToPdf(documentHtml, path, getPageSize(region.countryCode));
    // Printing cannot be interrupted, so a cancellation during it takes effect here.
    task.setProgress(1);
  });
}
