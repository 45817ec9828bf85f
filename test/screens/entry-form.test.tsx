import { screen } from '@testing-library/react-native';

import { findLogEntry, listLogEntries } from '@/db/repos/entries/log-entries';
import { deleteServiceItem } from '@/db/repos/service/service-items';
import { buildCompletion, buildEntry, buildFuelEntry } from '@test/builders';
import { buildPhotoBytes } from '@test/fakes/fake-images';
import { renderApp } from '@test/render-app';
import {
  addCoach,
  addEntry,
  addServiceItem,
  loadReading,
  loadSchedule,
  openTestLogbook,
} from '@test/test-logbook';
import { pressButton, pressControl, typeInto } from '@test/user-actions';

/** The coach starts at 10,000 mi and 100 h. */
async function createCoach(overrides: Parameters<typeof addCoach>[1] = {}) {
  const context = await openTestLogbook();
  const coachId = await addCoach(context, overrides);
  return {
    context,
    coachId,
    openUrl: (url: string) => renderApp({ services: context.services, url }),
    listEntries: () => listLogEntries(context.db, { coachId }),
    pickDate: (date: string) => {
      context.services.device.datePickerResults.push(date);
      return pressButton(/^Date, /);
    },
  };
}

describe('a fuel stop', () => {
  it('shows the economy since the last full tank', async () => {
    const { context, coachId, openUrl } = await createCoach();
    await addEntry(context, coachId, buildFuelEntry({ date: '2027-01-01', odometer: 10_000 }));
    await openUrl('/entries/new?type=fuel');
    await typeInto('Volume', '50');
    await typeInto('Odometer', '10,420');
    expect(screen.getByText('8.4 mpg since the last full tank')).toBeOnTheScreen();
  });

  it('is not saved when a large jump is declined', async () => {
    const { openUrl, listEntries } = await createCoach();
    await openUrl('/entries/new?type=fuel');
    await typeInto('Volume', '50');
    await typeInto('Odometer', '104,200');
    await pressButton('Save');
    await pressButton('Cancel');
    expect(await listEntries()).toEqual([]);
    expect(screen.getByLabelText('Odometer')).toHaveDisplayValue('104,200');
  });

  it('lowers the current reading after the correction is confirmed', async () => {
    const { context, coachId, openUrl } = await createCoach({ odometer: 42_000 });
    await openUrl(
      `/entries/${await addEntry(context, coachId, buildFuelEntry({ odometer: 425_000 }))}`,
    );
    await typeInto('Odometer', '42,500');
    await pressButton('Save');
    await pressButton('Confirm correction');
    expect(await loadReading(context, coachId)).toBe(42_500);
  });

  it("takes the tow vehicle's odometer without moving the trailer's distance", async () => {
    const { context, coachId, openUrl, listEntries } = await createCoach({ isTowable: true });
    await openUrl('/entries/new?type=fuel');
    await typeInto('Volume', '20');
    await typeInto('Tow vehicle odometer', '88,000');
    await pressButton('Save');
    expect(await listEntries()).toMatchObject([{ odometer: 88_000 }]);
    expect(await loadReading(context, coachId)).toBe(10_000);
  });
});

describe('Mark done', () => {
  async function openMarkDone(overrides: Parameters<typeof addCoach>[1] = {}) {
    const coach = await createCoach({ odometer: 15_200, ...overrides });
    const itemId = await addServiceItem(coach.context, coach.coachId);
    await addServiceItem(coach.context, coach.coachId, { name: 'Tire rotation' });
    await coach.openUrl(`/entries/new?type=maintenance&serviceItemId=${itemId}`);
    return coach;
  }

  it('completes several items in one entry', async () => {
    const { context, coachId } = await openMarkDone();
    await pressButton('Add another item');
    await pressControl('checkbox', 'Tire rotation');
    await pressButton('Done');
    await pressButton('Save');
    const { items } = await loadSchedule(context, coachId);
    expect(items.map(({ nextDistance }) => nextDistance)).toEqual([20_200, 20_200]);
  });

  it('plays the success haptic', async () => {
    const { context } = await openMarkDone();
    await pressButton('Save');
    expect(context.services.device.playedHaptics).toContain('success');
  });

  it('asks for the odometer of a past date', async () => {
    const { pickDate, listEntries } = await openMarkDone();
    await pickDate('2026-12-01');
    await pressButton('Save');
    expect(screen.getByText('Enter this reading to set the next service')).toBeOnTheScreen();
    expect(await listEntries()).toEqual([]);
  });

  it('has no hours without a generator', async () => {
    await openMarkDone({ hasGenerator: false });
    expect(screen.getByLabelText('Odometer')).toHaveDisplayValue('15,200');
    expect(screen.queryByLabelText('Generator hours')).not.toBeOnTheScreen();
  });
});

describe('a new entry', () => {
  it('shows each error beside its field', async () => {
    await (await createCoach()).openUrl('/entries/new?type=campground');
    await typeInto('Total cost', '12abc');
    await pressButton('Save');
    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
    expect(screen.getByText('Enter an amount like 125.00')).toBeOnTheScreen();
  });

  it('saves a stay with a suggested name, nights and a rating', async () => {
    const { context, coachId, openUrl, listEntries } = await createCoach();
    await addEntry(context, coachId, buildEntry('campground', { placeName: 'Saguaro Flats' }));
    await openUrl('/entries/new?type=campground');
    await pressButton('Saguaro Flats');
    await pressButton('Increase Nights');
    await pressControl('radio', '4 stars');
    await pressButton('Save');
    expect((await listEntries())[1]).toMatchObject({
      placeName: 'Saguaro Flats',
      nights: 2,
      rating: 4,
    });
  });

  it('takes a typed category', async () => {
    const { openUrl, listEntries } = await createCoach();
    await openUrl('/entries/new?type=expense');
    await pressButton('Category, Other');
    await typeInto('Find or add a category', 'Ferry');
    await pressButton('Add “Ferry”');
    await pressButton('Save');
    expect(await listEntries()).toMatchObject([{ category: 'Ferry' }]);
  });

  it('keeps only the type and date for "Save and add another"', async () => {
    const { openUrl, pickDate, listEntries } = await createCoach();
    await openUrl('/entries/new?type=expense');
    await pickDate('2026-03-02');
    await typeInto('Cost', '14.50');
    await pressButton('Save and add another');
    await pressButton('Save');
    expect(await listEntries()).toMatchObject([
      { type: 'expense', date: '2026-03-02', costMinor: 1_450 },
      { type: 'expense', date: '2026-03-02', costMinor: 0 },
    ]);
  });
});

describe('a scanned receipt', () => {
  const PUMP_RECEIPT =
    'DESERT TRAVEL PLAZA\n01/08/2027\nDIESEL\nGALLONS  40.000\nPRICE/GAL  $4.250\nTOTAL  $170.00';

  async function scanPumpReceipt() {
    const coach = await createCoach();
    const { camera, device } = coach.context.services;
    camera.photoUris.push(device.writeTemporaryFile(buildPhotoBytes(PUMP_RECEIPT)));
    await coach.openUrl('/entries/new?scan=1');
    await pressButton('Take photo');
    await pressButton('Use photo');
    return coach;
  }

  it('becomes a fuel stop with one tap', async () => {
    const { listEntries } = await scanPumpReceipt();
    await pressButton('Use these values');
    await pressButton('Save');
    expect(await listEntries()).toMatchObject([
      { type: 'fuel', date: '2027-01-08', fuelVolume: 40, costMinor: 17_000, attachmentCount: 1 },
    ]);
  });

  it('leaves a typed cost', async () => {
    await scanPumpReceipt();
    await typeInto('Cost', '165');
    await pressButton('Use these values');
    expect(screen.getByLabelText('Cost')).toHaveDisplayValue('165');
  });
});

describe('a stored entry', () => {
  it('keeps its own coach and currency', async () => {
    const { context, openUrl } = await createCoach({ name: 'Aspen' });
    const otherCoachId = await addCoach(context, { name: 'Willow' });
    const id = await addEntry(context, otherCoachId, buildEntry('expense', { currency: 'JPY' }));
    await openUrl(`/entries/${id}`);
    await typeInto('Cost', '5,000');
    await pressButton('Save');
    expect(await findLogEntry(context.db, id)).toMatchObject({
      coachId: otherCoachId,
      currency: 'JPY',
      costMinor: 5_000,
    });
  });

  it('keeps the name of a deleted service item', async () => {
    const { context, coachId, openUrl, listEntries } = await createCoach();
    const itemId = await addServiceItem(context, coachId);
    const id = await addEntry(context, coachId, buildCompletion(itemId, { odometer: 10_000 }));
    await deleteServiceItem(context.db, itemId);
    await openUrl(`/entries/${id}`);
    await typeInto('Notes', 'Synthetic');
    await pressButton('Save');
    expect(await listEntries()).toMatchObject([
      { notes: 'Synthetic', completedItems: [{ serviceItemId: null, name: 'Engine oil' }] },
    ]);
  });

  it('is deleted from its form', async () => {
    const { context, coachId, openUrl } = await createCoach();
    await addEntry(context, coachId, buildEntry('expense', { title: 'Bridge toll' }));
    await openUrl('/log');
    await pressButton(/^Bridge toll/);
    await pressButton('Delete entry');
    await pressButton('Delete');
    expect(screen.getByText('Nothing logged yet')).toBeOnTheScreen();
  });

  it('says so when it no longer exists', async () => {
    await (await createCoach()).openUrl('/entries/unknown');
    expect(screen.getByText('This entry was deleted')).toBeOnTheScreen();
  });
});
