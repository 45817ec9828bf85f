import { insertAttachments } from '@/db/repos/attachments/attachments';
import { findUnrecognizedAttachment } from '@/db/repos/attachments/recognized-text';
import { openTestLogbook, writeAttachmentDraft } from '@test/test-logbook';

import { recognizeText } from './recognize-text';

const PHOTO = { filePath: 'attachments/photo.jpg' };

afterEach(() => jest.useRealTimers());

it('recognizes one image at a time', async () => {
  const context = await openTestLogbook();
  const events: string[] = [];
  context.services.textRecognizer.recognizeText = async () => {
    events.push('start');
    await new Promise(setImmediate);
    events.push('end');
    return '';
  };

  await Promise.all([recognizeText(context, PHOTO), recognizeText(context, PHOTO)]);

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

it('continues with the next image after one that never finishes', async () => {
  const context = await openTestLogbook();
  jest.useFakeTimers();
  jest
    .spyOn(context.services.textRecognizer, 'recognizeText')
    .mockReturnValueOnce(new Promise(() => undefined))
    .mockResolvedValueOnce('TOTAL 4.25');

  const results = Promise.all([recognizeText(context, PHOTO), recognizeText(context, PHOTO)]);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(await results).toEqual([null, 'TOTAL 4.25']);
});

it.each([
  ['a wallet photo', { parentType: 'wallet', mime: 'image/jpeg' }],
  ['a PDF', { parentType: 'coach', mime: 'application/pdf' }],
] as const)('does not queue %s', async (_, overrides) => {
  const context = await openTestLogbook();
  const draft = await writeAttachmentDraft(context, { ocrText: null });
  await insertAttachments(context.db, [{ ...draft, ...overrides, parentId: 'parent' }]);

  expect(await findUnrecognizedAttachment(context.db, [])).toBeNull();
});
