import { findWalletItem } from '@/db/repos/wallet-items';
import { addDays } from '@/lib/dates/calendar-date';
import { addWalletItem } from '@test/personal-records';
import {
  addCoach,
  addServiceItem,
  openTestLogbook,
  writeAttachmentDraft,
  type TestContext,
} from '@test/test-logbook';

import { syncReminders } from '../reminders/sync-reminders';
import { searchLogbook } from '../search/search-logbook';
import { deleteWalletItem } from './write-wallet-item';

let context: TestContext;

beforeEach(async () => {
  context = await openTestLogbook();
});

async function listScheduled() {
  await syncReminders(context);
  return context.services.notifier.scheduled;
}

async function search(text: string) {
  return (await searchLogbook(context, text)).flatMap(({ results }) => results);
}

describe('photos', () => {
  it('lists the front before a back that was added first', async () => {
    const back = await writeAttachmentDraft(context, { side: 'back' });
    const front = await writeAttachmentDraft(context, { side: 'front' });
    const id = await addWalletItem(context, { photos: [back, front] });

    const item = await findWalletItem(context.db, id);
    expect(item?.photos.map(({ side }) => side)).toEqual(['front', 'back']);
  });

  it('removes the files of a deleted item', async () => {
    const photos = [await writeAttachmentDraft(context, { side: 'front' })];
    await deleteWalletItem(context, await addWalletItem(context, { photos }));

    expect(await context.services.files.list('attachments')).toEqual([]);
  });
});

describe('expiry reminders', () => {
  it('fire at 09:00, 30 days before and on the day', async () => {
    const id = await addWalletItem(context, { expires: '2027-03-31' });

    const target = { kind: 'walletItem', id };
    expect(await listScheduled()).toMatchObject([
      { date: new Date(2027, 2, 1, 9), title: 'Fuel card expires in 30 days', target },
      { date: new Date(2027, 2, 31, 9), title: 'Fuel card expires today', target },
    ]);
  });

  it('skip a date that has passed', async () => {
    await addWalletItem(context, { expires: '2027-01-20' });

    expect(await listScheduled()).toMatchObject([{ title: 'Fuel card expires today' }]);
  });

  it('are cancelled with their item', async () => {
    const id = await addWalletItem(context, { expires: '2027-03-31' });
    await syncReminders(context);
    await deleteWalletItem(context, id);

    expect(await listScheduled()).toEqual([]);
  });

  it('share the limit of 60 with service reminders', async () => {
    const coachId = await addCoach(context);
    await addServiceItem(context, coachId, {
      intervalMonths: 1,
      soonDays: 0,
      lastDoneDate: '2027-01-01',
    });
    for (let index = 0; index < 35; index++) {
      await addWalletItem(context, { expires: addDays('2027-06-01', index) });
    }

    const kinds = (await listScheduled()).map(({ target }) => target.kind);
    expect(kinds).toEqual(['serviceItem', ...Array(59).fill('walletItem')]);
  });
});

describe('the number and notes', () => {
  beforeEach(() => addWalletItem(context, { expires: '2027-03-31', notes: 'PIN 2468' }));

  it('reach no notification', async () => {
    const texts = (await listScheduled()).map(({ title, body }) => `${title}: ${body}`);

    expect(texts).toEqual([
      'Fuel card expires in 30 days: Wallet · Expires Mar 31, 2027',
      'Fuel card expires today: Wallet · Expires Mar 31, 2027',
    ]);
  });

  it.each(['7000 1234 5678 7765', '7765', '2468'])(
    'are not found by a search for %j',
    async (text) => {
      expect(await search(text)).toEqual([]);
    },
  );

  it('are not in the result of a search by title', async () => {
    expect(await search('fuel')).toEqual([
      {
        section: 'wallet',
        id: expect.any(String),
        title: expect.stringMatching(/^\D+$/),
        excerpt: null,
      },
    ]);
  });
});
