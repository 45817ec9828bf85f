import { strFromU8, unzipSync, zipSync } from 'fflate';

import { listCoachAttachments } from '@/db/repos/attachments/attachments';
import { listCoaches } from '@/db/repos/coaches';
import { listLogEntries } from '@/db/repos/entries/log-entries';
import { listMeterReadings } from '@/db/repos/readings/readings';
import { createLongTask } from '@/lib/tasks/long-task';
import type { TransferData, TransferManifest } from '@/lib/transfer/transfer-format';
import { DEFAULT_TRANSFER_SELECTION } from '@/lib/transfer/transfer-selection';
import { replaceMeter } from '@/operations/readings/replace-meter';
import { updateReading } from '@/operations/readings/update-reading';
import { exportTransfer } from '@/operations/transfer/export-transfer';

import { buildEntry, buildFuelEntry } from '../builders';
import {
  addCoach,
  addEntry,
  addServiceItem,
  loadFirstItem,
  loadReading,
  openTestLogbook,
  writeAttachmentDraft,
  type TestContext,
} from '../test-logbook';
import {
  createTransferBytes,
  FULL_SELECTION,
  importBytes,
  readStoredFile,
} from './archive-actions';
import { readJsonMember, unpackToText } from './edit-archive';
import { countSearchMatches, dumpLogbook, openFilledLogbook, writePhoto } from './logbook-fixture';

async function openCoach(overrides: Parameters<typeof addCoach>[1] = {}) {
  const context = await openTestLogbook();
  return { context, coachId: await addCoach(context, overrides) };
}

async function transferToNewPhone(
  seller: { context: TestContext; coachId: string },
  overrides: Parameters<typeof createTransferBytes>[2] = {},
) {
  const context = await openTestLogbook();
  const bytes = await createTransferBytes(seller.context, seller.coachId, overrides);
  return { context, coachId: await importBytes(context, bytes) };
}

describe('what leaves the phone', () => {
  it('holds no text from the wallet, contacts, another coach, or anything excluded', async () => {
    const { context } = await openFilledLogbook('SECRET');
    const coachId = await addCoach(context);
    const deselectedPhoto = await writePhoto(context, 'SECRET-deselected');
    const invoice = await writePhoto(context, 'included-invoice');
    await addEntry(context, coachId, buildEntry('maintenance'), [invoice, deselectedPhoto]);
    for (const type of ['fuel', 'campground', 'restaurant', 'expense'] as const) {
      const text = `SECRET-${type}`;
      const fields = buildEntry(type, {
        title: text,
        notes: text,
        category: text,
        placeName: text,
      });
      await addEntry(context, coachId, fields, [await writePhoto(context, text)]);
    }

    const text = unpackToText(
      await createTransferBytes(context, coachId, {
        entryTypes: [],
        excludedAttachmentIds: new Set([deselectedPhoto.id]),
      }),
    );

    expect(text).toContain('included-invoice');
    expect(text).not.toMatch(/SECRET|4111222233334444/);
  });

  it('holds no id or storage path from the phone', async () => {
    const { context, coachId } = await openFilledLogbook('seller');

    const text = unpackToText(await createTransferBytes(context, coachId));

    expect(text).not.toMatch(/[0-9a-f]{8}-[0-9a-f]{4}-|file:/);
  });

  it('holds only service and maintenance by default', async () => {
    const { context, coachId } = await openFilledLogbook('seller');

    const members = unzipSync(
      await createTransferBytes(context, coachId, DEFAULT_TRANSFER_SELECTION),
    );

    expect(Object.keys(members)).toEqual(['data.json', 'manifest.json']);
    expect(readJsonMember<TransferManifest>(members, 'manifest.json')).toMatchObject({
      formatVersion: 1,
      counts: {
        serviceItems: 1,
        entries: { maintenance: 1, fuel: 0, campground: 0, restaurant: 0, expense: 0 },
        attachments: 0,
        documents: 0,
      },
    });
  });

  it('leaves coach documents out of "Select all"', async () => {
    const { context, coachId } = await openFilledLogbook('seller');

    expect(unpackToText(await createTransferBytes(context, coachId))).not.toContain(
      'seller-document',
    );
  });

  it('does not reveal the date or the corrected reading of an excluded entry', async () => {
    const { context, coachId } = await openCoach();
    await addEntry(context, coachId, buildFuelEntry({ date: '2026-12-24', odometer: 425_000 }));
    await updateReading(context, { coachId, meter: 'odometer', value: 12_000 });
    await addEntry(context, coachId, buildFuelEntry({ date: '2026-12-25', odometer: 12_500 }));

    const members = unzipSync(await createTransferBytes(context, coachId, { entryTypes: [] }));

    expect(readJsonMember<TransferData>(members, 'data.json')).toMatchObject({
      meterEvents: [],
      currentReadings: { date: '2027-01-10', odometer: 12_500, genHours: 100 },
    });
  });

  it("leaves the sender's records as they were", async () => {
    const { context, coachId } = await openFilledLogbook('seller');
    const dump = await dumpLogbook(context);

    await createTransferBytes(context, coachId);

    expect(await dumpLogbook(context)).toEqual(dump);
  });

  it('names an attachment that is missing from storage', async () => {
    const { context, coachId, invoice } = await openFilledLogbook('seller');
    await context.services.files.remove(invoice.filePath);

    const archive = await exportTransfer(
      context,
      { coachId, selection: FULL_SELECTION },
      createLongTask(),
    );

    expect(archive.missingFileNames).toEqual(['seller-invoice.jpg']);
  });
});

describe('what arrives', () => {
  it('is a new coach each time, beside the existing ones', async () => {
    const { context, coachId } = await openFilledLogbook('Juniper');
    const bytes = await createTransferBytes(context, coachId);

    await importBytes(context, bytes);
    await importBytes(context, bytes);

    expect(await listCoaches(context.db)).toHaveLength(3);
    expect(await listLogEntries(context.db, { coachId })).toHaveLength(5);
  });

  it('marks every entry as from the previous owner', async () => {
    const { context, coachId } = await transferToNewPhone(await openFilledLogbook('seller'));

    const entries = await listLogEntries(context.db, { coachId });

    expect(entries.map((entry) => entry.isFromPreviousOwner)).toEqual([
      true,
      true,
      true,
      true,
      true,
    ]);
  });

  it('can be searched by the text of a receipt', async () => {
    const { context } = await transferToNewPhone(await openFilledLogbook('seller'));

    expect(await countSearchMatches(context, 'invoice')).toBe(1);
  });

  it('attaches a selected document to the new coach', async () => {
    const seller = await openFilledLogbook('seller');

    const { context, coachId } = await transferToNewPhone(seller, {
      includesAttachments: false,
      includedDocumentIds: new Set([seller.document.id]),
    });

    expect(await listCoachAttachments(context.db, coachId)).toMatchObject([
      { parentType: 'coach', fileName: 'seller-document.jpg' },
    ]);
  });

  it('keeps the bytes of an attachment that is itself a zip', async () => {
    const seller = await openCoach();
    const bytes = await createTransferBytes(seller.context, seller.coachId);
    const nestedZip = zipSync({ 'inner.zip': bytes }, { level: 0 });
    const draft = await writeAttachmentDraft(seller.context, { bytes: nestedZip });
    await addEntry(seller.context, seller.coachId, buildEntry('maintenance'), [draft]);

    const { context, coachId } = await transferToNewPhone(seller);

    const [attachment] = await listCoachAttachments(context.db, coachId);
    const content = await readStoredFile(context.services, attachment?.filePath ?? '');
    expect(strFromU8(content, true)).toBe(strFromU8(nestedZip, true));
  });

  it('has the current reading of an excluded entry as one manual reading', async () => {
    const seller = await openFilledLogbook('seller');

    const { context, coachId } = await transferToNewPhone(seller, { entryTypes: [] });

    const readings = await listMeterReadings(context.db, coachId, 'odometer');
    expect(readings.filter(({ source }) => source === 'manual')).toMatchObject([{ value: 16_000 }]);
  });

  it("does not move a towable's distance with the tow vehicle's odometer", async () => {
    const seller = await openCoach({ isTowable: true, odometer: 3_000 });
    await addEntry(seller.context, seller.coachId, buildFuelEntry({ odometer: 88_000 }));

    const { context, coachId } = await transferToNewPhone(seller);

    expect(await loadReading(context, coachId)).toBe(3_000);
  });

  it('keeps a typed baseline that a correction lowered', async () => {
    const seller = await openCoach({ odometer: 100_000 });
    await addServiceItem(seller.context, seller.coachId, { lastDoneOdometer: 100_000 });
    await updateReading(seller.context, {
      coachId: seller.coachId,
      meter: 'odometer',
      value: 10_000,
    });

    const { context, coachId } = await transferToNewPhone(seller);

    expect(await loadFirstItem(context, coachId)).toMatchObject({
      nextDistance: 15_000,
      baseline: { correctedMeters: ['odometer'] },
    });
  });

  it('carries due hours across a replaced meter', async () => {
    const seller = await openCoach({ genHours: 1_240 });
    await addServiceItem(seller.context, seller.coachId, {
      intervalGenHours: 150,
      lastDoneGenHours: 1_200,
    });
    await replaceMeter(seller.context, {
      coachId: seller.coachId,
      meter: 'genHours',
      date: '2027-01-10',
      oldMeterValue: 1_240,
      newMeterValue: 0,
      value: 0,
    });

    const { context, coachId } = await transferToNewPhone(seller);

    expect((await loadFirstItem(context, coachId)).nextHours).toBe(110);
  });
});
