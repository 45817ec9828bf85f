import { addDays } from '@/lib/dates/calendar-date';
import type { AttachmentDraft } from '@/lib/records/attachment';
import type { ContactFields } from '@/lib/records/contact';
import type { WalletItemFields } from '@/lib/records/wallet-item';
import { stageAttachment } from '@/operations/attachments/stage-attachment';
import { saveContact } from '@/operations/contacts/write-contact';
import { getToday, type OperationContext } from '@/operations/context';
import { saveWalletItem } from '@/operations/wallet/write-wallet-item';

import { drawDocumentPhoto } from '../services/document-photo';
import { writeTemporaryBlob } from '../services/files';

const BLANK_WALLET_FIELDS = { number: null, expires: null, phone: null, notes: '' };
const BLANK_CONTACT_FIELDS = {
  company: null,
  phone: null,
  email: null,
  website: null,
  metPlace: null,
  metDate: null,
  notes: '',
};

async function stageCardPhoto(
  context: OperationContext,
  name: string,
  lines: string[],
  overrides: Partial<AttachmentDraft>,
): Promise<AttachmentDraft> {
  const response = await fetch(drawDocumentPhoto(lines, 'card'));
  const uri = writeTemporaryBlob(await response.blob());
  return { ...(await stageAttachment(context, { uri, name, mime: null })), ...overrides };
}

export async function addSampleWallet(context: OperationContext) {
  const today = getToday(context);
  const addItem = (
    fields: Pick<WalletItemFields, 'kind' | 'title'> & Partial<WalletItemFields>,
    photos: AttachmentDraft[] = [],
  ) => saveWalletItem(context, { fields: { ...BLANK_WALLET_FIELDS, ...fields }, photos });

  await addItem(
    {
      kind: 'membership',
      title: 'Trail Ridge Camping Club',
      number: 'TR-2204-4821',
      expires: addDays(today, 23),
      phone: '(800) 555-0117',
      notes: 'Half price Sunday to Thursday, up to three nights.',
    },
    [
      await stageCardPhoto(
        context,
        'Front',
        ['TRAIL RIDGE CAMPING CLUB', 'Member since 2022', '', 'TR-2204-4821'],
        { side: 'front' },
      ),
    ],
  );
  await addItem({
    kind: 'membership',
    title: 'National parks pass',
    number: '2610550937',
    expires: addDays(today, 263),
  });
  await addItem({
    kind: 'emergency',
    title: 'Roadside assistance',
    phone: '(800) 555-0142',
    number: 'RV-204417',
    notes: 'Tell them: 38 ft diesel pusher, 32,000 lb.',
  });
  await addItem(
    {
      kind: 'card',
      title: 'Fuel discount card',
      number: '7083055512347765',
      phone: '(888) 555-0190',
      notes: 'Truck lanes only. Pump PIN 2468.',
    },
    [
      await stageCardPhoto(
        context,
        'Front',
        ['OPEN ROAD FUEL', 'Discount card', '', '7083 0555 1234 7765'],
        { side: 'front' },
      ),
      await stageCardPhoto(
        context,
        'Back',
        ['LOST OR STOLEN?', 'Call (888) 555-0190', 'Valid at truck lanes'],
        { side: 'back' },
      ),
    ],
  );
}

export async function addSampleContacts(context: OperationContext) {
  const getDate = (daysAgo: number) => addDays(getToday(context), -daysAgo);
  const addContact = (
    fields: Pick<ContactFields, 'name'> & Partial<ContactFields>,
    photos: AttachmentDraft[] = [],
  ) => saveContact(context, { fields: { ...BLANK_CONTACT_FIELDS, ...fields }, photos });

  const cardLines = [
    'Mesa RV Electric',
    'Marcus Webb, Owner',
    '(480) 555-0142',
    'marcus@mesarv.example',
    'www.mesarv.example',
  ];
  await addContact(
    {
      name: 'Marcus Webb',
      company: 'Mesa RV Electric',
      phone: '(480) 555-0142',
      email: 'marcus@mesarv.example',
      website: 'www.mesarv.example',
      metPlace: 'Mesquite Wells',
      metDate: getDate(7),
      notes: 'Comes to your site. Winters in Arizona, summers in Oregon.',
    },
    [await stageCardPhoto(context, 'Business card', cardLines, { ocrText: cardLines.join('\n') })],
  );
  await addContact({
    name: 'Bob & Linda Henderson',
    phone: '605-555-0121',
    email: 'bobandlinda@example.com',
    metPlace: 'Saguaro Flats',
    metDate: getDate(5),
    notes: 'Site 41, with Biscuit the beagle.',
  });
  await addContact({
    name: 'Bev Underwood',
    phone: '702-555-0198',
    metPlace: 'the Quartzsite rally',
    metDate: getDate(355),
  });
  await addContact({
    name: 'Dana Whitfield',
    company: 'Canyon Diesel',
    phone: '928-555-0187',
    metDate: getDate(120),
  });
  await addContact({
    name: 'Hélène Côté',
    company: 'Camping du Lac Bleu',
    phone: '819-555-0112',
    website: 'lacbleu.example',
  });
  await addContact({
    name: 'Helen Cho',
    company: 'Red Rock Animal Hospital',
    phone: '435-555-0119',
  });
  await addContact({
    name: 'Jim & Carol Novak',
    email: 'novaks@example.net',
    metPlace: 'Gulf Breeze',
    metDate: getDate(290),
  });
}
