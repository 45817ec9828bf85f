import { screen } from '@testing-library/react-native';

import { addCoachDocument } from '@/operations/attachments/coach-documents';
import { buildEntry } from '@test/builders';
import { buildPhotoBytes } from '@test/fakes/fake-images';
import { renderApp } from '@test/render-app';
import {
  addCoach,
  addEntry,
  openTestLogbook,
  writeAttachmentDraft,
  type TestContext,
} from '@test/test-logbook';
import { pressButton, typeInto } from '@test/user-actions';

let context: TestContext;
let coachId: string;

beforeEach(async () => {
  context = await openTestLogbook();
  coachId = await addCoach(context);
});

async function searchFor(text: string) {
  const app = await renderApp({ services: context.services, url: '/search' });
  await typeInto('Search your logbook', text);
  return app;
}

async function addUnrecognizedReceipt(title: string, bytes: Uint8Array) {
  const receipt = await writeAttachmentDraft(context, { bytes, ocrText: null });
  return addEntry(context, coachId, buildEntry('expense', { title }), [receipt]);
}

it('opens the entry of a photo that an earlier launch left unrecognized', async () => {
  const entryId = await addUnrecognizedReceipt('Spare parts', buildPhotoBytes('inverter fuse'));
  const { getPathname } = await searchFor('inverter');

  await pressButton(/^Spare parts/);

  expect(getPathname()).toBe(`/entries/${entryId}`);
});

it('tries a failing photo once and recognizes the others', async () => {
  await addUnrecognizedReceipt('Spare parts', buildPhotoBytes('inverter fuse'));
  await addUnrecognizedReceipt('Damaged', new Uint8Array(4));

  await searchFor('inverter');

  expect(screen.getByRole('button', { name: /^Spare parts/ })).toBeOnTheScreen();
  expect(context.services.device.loggedErrors).toHaveLength(1);
});

it('opens the documents of a coach that is not selected', async () => {
  const manual = await writeAttachmentDraft(context, {
    mime: 'application/pdf',
    fileName: 'Manual.pdf',
  });
  await addCoachDocument(context, await addCoach(context, { name: 'Willow' }), manual);
  await searchFor('manual');

  await pressButton('Manual.pdf, Documents · Willow');

  expect(screen.getByText('Willow · 1 file')).toBeOnTheScreen();
});

it("opens another coach's entry in that entry's currency", async () => {
  const otherCoachId = await addCoach(context, { name: 'Willow' });
  const ferry = buildEntry('expense', { title: 'Ferry', currency: 'EUR', costMinor: 9_085 });
  await addEntry(context, otherCoachId, ferry);
  await searchFor('ferry');

  await pressButton('Ferry, Jan 10, 2027 · Willow, €90.85');

  expect(screen.getByText('Willow')).toBeOnTheScreen();
  expect(screen.getByText('€')).toBeOnTheScreen();
});

it('shows the remaining matches on request', async () => {
  for (let day = 1; day <= 9; day++) {
    await addEntry(
      context,
      coachId,
      buildEntry('expense', { title: 'Toll', date: `2027-01-0${day}` }),
    );
  }
  await searchFor('toll');

  await pressButton('Show more entries');

  expect(screen.getByRole('button', { name: 'Toll, Jan 1, 2027, $0.00' })).toBeOnTheScreen();
});

it('says so when nothing matches', async () => {
  await searchFor('5" AND %');
  expect(screen.getByText('No results')).toBeOnTheScreen();
});
