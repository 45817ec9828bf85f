import { loadContactPage } from '@/db/repos/contacts';
import { addContact } from '@test/personal-records';
import { openTestLogbook, writeAttachmentDraft, type TestContext } from '@test/test-logbook';

import { deleteContact } from './write-contact';

let context: TestContext;

beforeEach(async () => {
  context = await openTestLogbook();
});

async function listNames(text = '') {
  return (await loadContactPage(context.db, text, null)).contacts.map(({ name }) => name);
}

it('sorts names without regard to case or accents', async () => {
  for (const name of ['Zoe', 'Élise', 'bob', '4 Corners Towing', 'Eric'])
    await addContact(context, { name });

  expect(await listNames()).toEqual(['4 Corners Towing', 'bob', 'Élise', 'Eric', 'Zoe']);
});

it('moves a renamed contact to its new position', async () => {
  const id = await addContact(context, { name: 'Ana' });
  await addContact(context, { name: 'Bob' });
  await addContact(context, { id, name: 'Zoe' });

  expect(await listNames()).toEqual(['Bob', 'Zoe']);
});

it('continues a page among contacts that have the same name', async () => {
  for (let index = 0; index < 53; index++) await addContact(context);

  const firstPage = await loadContactPage(context.db, '', null);
  const secondPage = await loadContactPage(context.db, '', firstPage.nextCursor);
  expect(secondPage.contacts.map(({ sequence }) => sequence)).toEqual([51, 52, 53]);
});

it.each(['cote', 'lac bl', '555-0112', 'quartz'])('finds a contact by %j', async (text) => {
  await addContact(context);
  await addContact(context, {
    name: 'Hélène Côté',
    company: 'Camping du Lac Bleu',
    phone: '819-555-0112',
    metPlace: 'Quartzsite',
  });

  expect(await listNames(text)).toEqual(['Hélène Côté']);
});

it('refuses a website with another scheme', async () => {
  await expect(addContact(context, { website: 'javascript:alert(1)' })).rejects.toThrow('website');
});

it('removes the card photo of a deleted contact', async () => {
  const photos = [await writeAttachmentDraft(context)];
  await deleteContact(context, await addContact(context, { photos }));

  expect(await context.services.files.list('attachments')).toEqual([]);
});
