/** Owners keep these files for years. When a test here fails, change the code and never the file. */
import fs from 'node:fs';
import path from 'node:path';

import { unzipSync } from 'fflate';

import { listCoachAttachments } from '@/db/repos/attachments/attachments';
import type { TransferManifest } from '@/lib/transfer/transfer-format';

import { loadSchedule, openTestLogbook } from '../../test-logbook';
import { createTransferBytes, importBytes, restoreBytes } from '../archive-actions';
import { readJsonMember } from '../edit-archive';
import { dumpLogbook } from '../logbook-fixture';
import { RELEASE_PASSWORD } from './release-records';

function listAttachmentMembers(members: Record<string, Uint8Array>) {
  const manifest = readJsonMember<TransferManifest>(members, 'manifest.json');
  return manifest.members.filter(({ name }) => name.startsWith('attachments/'));
}

describe.each(['version-1'])('%s', (directoryName) => {
  const readFile = (fileName: string) =>
    fs.readFileSync(path.join(__dirname, directoryName, fileName));

  async function importTransferFile() {
    const context = await openTestLogbook();
    return { context, coachId: await importBytes(context, readFile('transfer.zip')) };
  }

  async function importAndExportAgain() {
    const { context, coachId } = await importTransferFile();
    const attachments = await listCoachAttachments(context.db, coachId);
    const includedDocumentIds = new Set(attachments.map(({ id }) => id));
    return unzipSync(await createTransferBytes(context, coachId, { includedDocumentIds }));
  }

  it.each([
    ['backup.zip', null],
    ['backup-with-password.zip', RELEASE_PASSWORD],
  ])('restores every record and attachment of %s', async (fileName, password) => {
    const context = await openTestLogbook();

    await restoreBytes(context, readFile(fileName), password);

    const expectedRecords = JSON.parse(readFile('records.json').toString()) as object;
    expect(await dumpLogbook(context)).toMatchObject(expectedRecords);
  });

  it('imports every record of the transfer', async () => {
    const expectedData = readJsonMember<object>(unzipSync(readFile('transfer.zip')), 'data.json');

    expect(readJsonMember(await importAndExportAgain(), 'data.json')).toMatchObject(expectedData);
  });

  it('imports every attachment of the transfer', async () => {
    const expectedMembers = listAttachmentMembers(unzipSync(readFile('transfer.zip')));

    expect(listAttachmentMembers(await importAndExportAgain())).toEqual(expectedMembers);
  });

  it('imports the due values of the transfer', async () => {
    const { context, coachId } = await importTransferFile();

    expect((await loadSchedule(context, coachId)).items).toMatchObject([
      { item: { name: 'Engine oil' }, nextDistance: 20_200.5, nextDate: '2027-06-10' },
      { item: { name: 'Generator oil' }, nextHours: 110 },
    ]);
  });
});
