import { MAX_TRANSFER_DATA_BYTES } from '@/constants/archive-limits';
import type { SqlExecutor } from '@/db/database';
import {
  listCoachFiles,
  listCoachMeterEvents,
  listReadingsOfEntries,
} from '@/db/repos/archive/transfer';
import { getCoach } from '@/db/repos/coaches';
import { listLogEntries } from '@/db/repos/entries/log-entries';
import { getCurrentReadings } from '@/db/repos/readings/readings';
import { listServiceItems } from '@/db/repos/service/service-items';
import { assertMemberSize } from '@/lib/archive/archive-error';
import { TRANSFER_FORMAT } from '@/lib/archive/archive-kind';
import { encodeJson } from '@/lib/archive/manifest';
import { createSubtask, type LongTask } from '@/lib/tasks/long-task';
import {
  buildTransferData,
  getMemberName,
  type TransferRecords,
} from '@/lib/transfer/build-transfer-data';
import {
  countTransferRecords,
  TRANSFER_DATA_NAME,
  type TransferData,
} from '@/lib/transfer/transfer-format';
import {
  listIncludedFiles,
  listIncludedTypes,
  type TransferSelection,
} from '@/lib/transfer/transfer-selection';

import { createFileSource, locateAttachmentFiles } from '../archive/attachment-files';
import { writeArchive, type CreatedArchive, type MemberSource } from '../archive/write-archive';
import { getToday, type OperationContext } from '../context';

async function loadRecords(
  tx: SqlExecutor,
  coachId: string,
  selection: TransferSelection,
): Promise<TransferRecords> {
  const filter = { coachId, types: listIncludedTypes(selection) };
  return {
    coach: await getCoach(tx, coachId),
    currentReadings: await getCurrentReadings(tx, coachId),
    meterEvents: await listCoachMeterEvents(tx, coachId),
    items: await listServiceItems(tx, coachId),
    entries: await listLogEntries(tx, filter),
    entryReadings: await listReadingsOfEntries(tx, filter),
    attachments: listIncludedFiles(await listCoachFiles(tx, coachId), selection),
  };
}

function createDataSource(data: TransferData): MemberSource {
  const bytes = encodeJson(data);
  const member = { name: TRANSFER_DATA_NAME, sizeBytes: bytes.length };
  assertMemberSize(member, MAX_TRANSFER_DATA_BYTES, 'The records in a transfer');
  return { ...member, isCompressible: true, readBytes: async () => bytes };
}

/** Writes the transfer file of a coach. It changes no record. */
export async function exportTransfer(
  context: OperationContext,
  { coachId, selection }: { coachId: string; selection: TransferSelection },
  task: LongTask,
): Promise<CreatedArchive> {
  const records = await context.db.runTransaction((tx) => loadRecords(tx, coachId, selection));
  const { storedAttachments, missingAttachments } = await locateAttachmentFiles(
    context,
    records.attachments,
    createSubtask(task, 0, 0.02),
  );
  const data = await buildTransferData(
    { ...records, attachments: storedAttachments },
    getToday(context),
    createSubtask(task, 0.02, 0.1),
  );

  const fileSources = storedAttachments.map((attachment, index) =>
    createFileSource(context, getMemberName(attachment, index), attachment),
  );
  const manifest = {
    format: TRANSFER_FORMAT,
    formatVersion: 1,
    createdAt: context.services.clock.getNow().toISOString(),
    coach: data.coach,
    counts: countTransferRecords(data),
  };
  const file = await writeArchive(
    context,
    [data.coach.name, 'transfer'],
    { sources: [createDataSource(data), ...fileSources], manifest, key: null },
    createSubtask(task, 0.1, 1),
  );
  return { ...file, missingFileNames: missingAttachments.map(({ fileName }) => fileName) };
}
