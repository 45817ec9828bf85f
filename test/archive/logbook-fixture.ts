import { listAllAttachments } from '@/db/repos/archive/backup';
import { insertAttachments } from '@/db/repos/attachments/attachments';
import { countMatches } from '@/db/repos/search/search';
import { insertRows } from '@/db/rows';
import { RECORD_TABLES } from '@/lib/backup/record-tables';
import type { AttachmentDraft, AttachmentParent } from '@/lib/records/attachment';
import type { OperationContext } from '@/operations/context';

import { buildCompletion, buildEntry, buildFuelEntry } from '../builders';
import { buildPhotoBytes } from '../fakes/fake-images';
import {
  addCoach,
  addEntry,
  addServiceItem,
  openTestLogbook,
  writeAttachmentDraft,
} from '../test-logbook';
import { readStoredFile } from './archive-actions';

/** A photo with `text` in its name, its bytes and its recognized text. */
export function writePhoto(context: OperationContext, text: string) {
  const bytes = buildPhotoBytes(text);
  return writeAttachmentDraft(context, { bytes, fileName: `${text}.jpg`, ocrText: text });
}

export async function attachTo(
  context: OperationContext,
  parent: AttachmentParent,
  draft: AttachmentDraft,
) {
  await insertAttachments(context.db, [{ ...draft, ...parent }]);
  return draft;
}

async function addPersonalRecords(context: OperationContext, label: string) {
  const { db, services } = context;
  const card = {
    id: services.crypto.createId(),
    kind: 'card',
    title: `${label}-wallet`,
    number: '4111222233334444',
    notes: '',
  };
  const contact = { id: services.crypto.createId(), name: `${label}-contact`, notes: '' };
  await insertRows(db, 'wallet_items', ['id', 'kind', 'title', 'number', 'notes'], [card]);
  await insertRows(db, 'contacts', ['id', 'name', 'notes'], [contact]);
  const cardPhoto = { ...(await writePhoto(context, `${label}-walletphoto`)), ocrText: null };
  await attachTo(context, { parentType: 'wallet', parentId: card.id }, cardPhoto);
  const contactPhoto = await writePhoto(context, `${label}-contactphoto`);
  await attachTo(context, { parentType: 'contact', parentId: contact.id }, contactPhoto);
}

/** Opens a phone with a row in every record table. All of its text starts with `label`. */
export async function openFilledLogbook(label: string) {
  const context = await openTestLogbook();
  const coachId = await addCoach(context, { name: label, vin: '1FDXE45S' });
  const itemId = await addServiceItem(context, coachId, { intervalMonths: 12 });
  const invoice = await writePhoto(context, `${label}-invoice`);
  const completion = buildCompletion(itemId, { date: '2026-06-10', odometer: 15_200 });
  await addEntry(context, coachId, completion, [invoice]);
  await addEntry(context, coachId, buildFuelEntry({ odometer: 16_000, notes: `${label}-fuel` }), [
    await writePhoto(context, `${label}-fuelphoto`),
  ]);
  for (const type of ['campground', 'restaurant', 'expense'] as const) {
    await addEntry(context, coachId, buildEntry(type, { notes: `${label}-${type}` }));
  }
  const document = await attachTo(
    context,
    { parentType: 'coach', parentId: coachId },
    await writePhoto(context, `${label}-document`),
  );
  await addPersonalRecords(context, label);
  return { context, coachId, invoice, document };
}

/** Resolves to every row of every record table, and to the content of every attachment. */
export async function dumpLogbook({ db, services }: OperationContext) {
  const tables: Record<string, unknown[]> = {};
  for (const name of Object.keys(RECORD_TABLES)) {
    tables[name] = await db.query(`SELECT * FROM ${name} ORDER BY 1, 2`);
  }
  const fileContents: string[] = [];
  for (const { filePath } of await listAllAttachments(db)) {
    fileContents.push(Buffer.from(await readStoredFile(services, filePath)).toString('latin1'));
  }
  return { tables, fileContents };
}

/** Like `dumpLogbook`, as JSON without the generated ids, to compare two imports. */
export async function dumpWithoutIds(context: OperationContext): Promise<string> {
  const { tables, fileContents } = await dumpLogbook(context);
  // Rows that are keyed by a generated id are listed in an order that differs between imports.
  const rows = Object.values(tables)
    .flat()
    .map((row) => JSON.stringify(row).replace(UUID_PATTERN, 'id'));
  return JSON.stringify([rows.sort(), fileContents]);
}

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** Lists the files in app storage that no record refers to. */
export async function listLeftoverFiles({ db, services }: OperationContext): Promise<string[]> {
  const referencedPaths = (await listAllAttachments(db)).map(({ filePath }) => filePath);
  const paths = [
    ...(await services.files.list('attachments')),
    ...(await services.files.list('staging')),
  ];
  return paths.filter((path) => !referencedPaths.includes(path));
}

export function countSearchMatches({ db }: OperationContext, phrase: string) {
  return countMatches(db, 'attachment_search', `"${phrase}"`);
}
