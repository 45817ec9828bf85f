import { MAX_ATTACHMENT_BYTES } from '@/constants/limits';
import { buildEntry } from '@test/builders';
import { buildPhotoBytes } from '@test/fakes/fake-images';
import { createPickedFile, createPickedPdf, createPickedPhoto } from '@test/picked-files';
import { addCoach, addEntry, openTestLogbook, type TestContext } from '@test/test-logbook';

import { removeUnreferencedFiles } from './attachment-transactions';
import { stageAttachment } from './stage-attachment';

let context: TestContext;
let services: TestContext['services'];

beforeEach(async () => {
  context = await openTestLogbook();
  services = context.services;
});

it('stores a file under a generated, relative path', async () => {
  const draft = await stageAttachment(context, createPickedPdf(services, '../../warranty.pdf'));
  expect(await services.files.list('attachments')).toEqual([`attachments/${draft.id}.pdf`]);
});

it('identifies a PDF by its content and not its name', async () => {
  const draft = await stageAttachment(context, createPickedPdf(services, 'scan.jpg'));
  expect(draft).toMatchObject({ mime: 'application/pdf', fileName: 'scan.pdf' });
});

it('re-encodes every photo to at most 4 megapixels', async () => {
  const encodeJpeg = jest.spyOn(services.imageEncoder, 'encodeJpeg');
  const photo = createPickedPhoto(services, 'IMG_0042.HEIC');
  await stageAttachment(context, photo);
  expect(encodeJpeg).toHaveBeenCalledWith(photo.uri, { maxPixelCount: 4_000_000, quality: 0.8 });
});

it('applies the size limit after re-encoding', async () => {
  services.imageEncoder.encodeJpeg = async () =>
    services.device.writeTemporaryFile(buildPhotoBytes());
  const photo = createPickedPhoto(services, 'large.jpg', ' '.repeat(MAX_ATTACHMENT_BYTES));
  expect(await stageAttachment(context, photo)).toMatchObject({ sizeBytes: 4 });
});

it('names a camera photo for its day', async () => {
  const draft = await stageAttachment(context, createPickedPhoto(services, null));
  expect(draft.fileName).toBe('Photo 2027-01-10.jpg');
});

it('shortens a long name to 120 characters', async () => {
  const draft = await stageAttachment(context, createPickedPdf(services, `${'a'.repeat(200)}.pdf`));
  expect(draft.fileName).toHaveLength(120);
});

it('removes the temporary files', async () => {
  await stageAttachment(context, createPickedPhoto(services, 'receipt.jpg'));
  expect(await services.files.list('cache')).toEqual([]);
});

it('accepts a file of exactly 20 MB', async () => {
  const draft = await stageAttachment(context, createPickedPdf(services, 'manual.pdf', 20_971_520));
  expect(draft.sizeBytes).toBe(20_971_520);
});

it('refuses a file over 20 MB', async () => {
  await expect(
    stageAttachment(context, createPickedPdf(services, 'manual.pdf', 20_971_521)),
  ).rejects.toMatchObject({
    userMessage: 'This file is larger than 20 MB.',
  });
});

it('refuses a text file that is named as a photo', async () => {
  await expect(
    stageAttachment(context, createPickedFile(services, 'notes.jpg', 'Hello')),
  ).rejects.toMatchObject({
    userMessage: "This file can't be read. Attach a photo or a PDF.",
  });
});

it('refuses an image that cannot be decoded', async () => {
  const file = createPickedFile(services, 'damaged.png', Buffer.from('\x89PNG', 'latin1'));
  await expect(stageAttachment(context, file)).rejects.toMatchObject({
    userMessage: "This photo can't be read. It may be damaged.",
  });
});

it('refuses a file when the disk is full', async () => {
  services.files.getAvailableBytes = async () => 1_000;
  await expect(
    stageAttachment(context, createPickedPhoto(services, 'receipt.jpg')),
  ).rejects.toMatchObject({
    userMessage: 'Your phone is out of storage. Free some space and try again.',
  });
});

it('leaves no partial file when the copy fails', async () => {
  services.files.copy = async (_, path) => {
    await services.files.writeBytes(path, new Uint8Array(1));
    throw new Error('ENOSPC');
  };
  await expect(stageAttachment(context, createPickedPdf(services, 'manual.pdf'))).rejects.toThrow();
  expect(await services.files.list('attachments')).toEqual([]);
});

it('discards only the files that were not saved', async () => {
  const savedDraft = await stageAttachment(context, createPickedPhoto(services, 'saved.jpg'));
  const unsavedDraft = await stageAttachment(context, createPickedPhoto(services, 'unsaved.jpg'));
  await addEntry(context, await addCoach(context), buildEntry('expense'), [savedDraft]);

  await removeUnreferencedFiles(context, [savedDraft.filePath, unsavedDraft.filePath]);

  expect(await services.files.list('attachments')).toEqual([savedDraft.filePath]);
});
