import { listLogEntries } from '@/db/repos/entries/log-entries';
import { getAttachmentPath, JPEG_MIME, PDF_MIME } from '@/lib/attachments/file-type';
import { formatDate } from '@/lib/format/date-format';
import type { AttachmentDraft } from '@/lib/records/attachment';
import type { LogEntry } from '@/lib/records/log-entry';
import { addCoachDocument } from '@/operations/attachments/coach-documents';
import type { OperationContext } from '@/operations/context';
import { saveLogEntry } from '@/operations/entries/save-log-entry';

import { drawDocumentPhoto } from '../services/document-photo';
import type { SampleCoach } from './sample-coach';

async function writeDraft(
  { services }: OperationContext,
  bytes: Uint8Array,
  file: Pick<AttachmentDraft, 'fileName' | 'mime' | 'ocrText'>,
): Promise<AttachmentDraft> {
  const id = services.crypto.createId();
  const filePath = getAttachmentPath(id, file.mime);
  await services.files.writeBytes(filePath, bytes);
  const addedAt = services.clock.getNow().toISOString();
  return { ...file, id, filePath, sizeBytes: bytes.length, side: null, addedAt };
}

/** The text is stored as recognized already, so that loading the sample starts no recognition. */
function writePhoto(context: OperationContext, fileName: string, lines: string[]) {
  const [, base64 = ''] = drawDocumentPhoto(lines, 'receipt').split(',');
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  return writeDraft(context, bytes, { fileName, mime: JPEG_MIME, ocrText: lines.join('\n') });
}

/** Writes a one-page PDF that shows `title`. Viewers rebuild its missing cross-reference table. */
function writePdf(context: OperationContext, fileName: string, title: string) {
  const content = `BT /F1 24 Tf 72 700 Td (${title}) Tj ET`;
  const source = `%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 612 792]/Contents 4 0 R
/Resources<</Font<</F1<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>>>>> endobj
4 0 obj <</Length ${content.length}>> stream
${content}
endstream endobj
trailer <</Root 1 0 R>>
%%EOF`;
  const bytes = new TextEncoder().encode(source);
  return writeDraft(context, bytes, { fileName, mime: PDF_MIME, ocrText: null });
}

function writeReceipt(context: OperationContext, entry: LogEntry, itemLines: string[]) {
  return writePhoto(context, 'Receipt.jpg', [
    (entry.vendor ?? entry.placeName ?? '').toUpperCase(),
    formatDate(entry.date),
    '',
    ...itemLines,
    '',
    `TOTAL                 $${(entry.costMinor / 100).toFixed(2)}`,
  ]);
}

/** Attaches receipts to three recent entries, and documents to the coach. */
export async function addSampleAttachments({ context, coachId }: SampleCoach) {
  const entries = (await listLogEntries(context.db, { coachId })).reverse();

  async function attachToNewest(
    isTarget: (entry: LogEntry) => boolean,
    writeFiles: (entry: LogEntry) => Promise<AttachmentDraft>[],
  ) {
    const entry = entries.find(isTarget);
    if (!entry) throw new Error(`No sample entry matches ${isTarget.toString()}`);
    const attachments = await Promise.all(writeFiles(entry));
    await saveLogEntry(context, { id: entry.id, coachId, fields: entry, attachments });
  }

  await attachToNewest(
    ({ fuelKind }) => fuelKind === 'diesel',
    (entry) => [
      writeReceipt(context, entry, ['PUMP 7 DIESEL', `GALLONS ${entry.fuelVolume?.toFixed(3)}`]),
    ],
  );
  await attachToNewest(
    ({ vendor }) => vendor === 'Harbor Hardware',
    (entry) => [
      writeReceipt(context, entry, [
        '2 x 300A inverter fuse 24.98',
        'Lap sealant            27.98',
        'O-ring kit              6.49',
        'TAX                     4.73',
      ]),
    ],
  );
  await attachToNewest(
    ({ title }) => title === 'Inverter replaced',
    (entry) => [
      writeReceipt(context, entry, [
        'Parts                 391.99',
        'Labor                 198.00',
      ]),
      writePdf(context, 'inverter-warranty.pdf', 'Two-year limited warranty'),
    ],
  );

  const documents = await Promise.all([
    writePdf(context, "Owner's manual.pdf", 'Allegro Red manual'),
    writePdf(context, 'Extended warranty.pdf', 'Extended warranty'),
    writePhoto(context, 'Registration.jpg', [
      'VEHICLE REGISTRATION',
      'South Dakota',
      '2021 Tiffin motorhome',
      'Plate 1RV 482',
    ]),
    writePhoto(context, 'Insurance card.jpg', [
      'OPEN ROAD MUTUAL',
      'Proof of insurance',
      'Policy RV-204417',
    ]),
  ]);
  for (const draft of documents) await addCoachDocument(context, coachId, draft);
}
