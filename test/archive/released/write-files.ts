/**
 * Usage: npx tsx test/archive/released/write-files.ts NAME. Writes the directory NAME beside this
 * file, with backups and a transfer from the current code, and the records that they hold.
 */
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { listCoachAttachments } from '@/db/repos/attachments/attachments';

import { createFakeServices } from '../../fakes/fake-services';
import { openTestLogbook } from '../../test-logbook';
import { createBackupBytes, createTransferBytes } from '../archive-actions';
import { dumpLogbook } from '../logbook-fixture';
import { addReleaseRecords, RELEASE_PASSWORD } from './release-records';

async function writeFiles(outputDirectory: string, storageDirectory: string) {
  const context = await openTestLogbook(createFakeServices(storageDirectory));
  const coachId = await addReleaseRecords(context);
  const attachments = await listCoachAttachments(context.db, coachId);
  const includedDocumentIds = new Set(attachments.map(({ id }) => id));
  const contents = {
    'backup.zip': await createBackupBytes(context),
    'backup-with-password.zip': await createBackupBytes(context, RELEASE_PASSWORD),
    'transfer.zip': await createTransferBytes(context, coachId, { includedDocumentIds }),
    'records.json': JSON.stringify(await dumpLogbook(context)),
  };
  await context.db.close();

  // This throws for an existing directory, since the files of a release never change.
  fs.mkdirSync(outputDirectory);
  for (const [fileName, content] of Object.entries(contents)) {
    fs.writeFileSync(path.join(outputDirectory, fileName), content);
  }
}

const storageDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'coachmile-release-'));
void writeFiles(path.join(__dirname, process.argv[2] ?? ''), storageDirectory).finally(() =>
  fs.rmSync(storageDirectory, { recursive: true }),
);
