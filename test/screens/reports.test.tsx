import { screen } from '@testing-library/react-native';

import type { LogEntryFields } from '@/lib/records/log-entry';
import { resetLogFilter } from '@/stores/log-filter';
import { buildEntry, buildFuelEntry } from '@test/builders';
import { renderApp } from '@test/render-app';
import { readLastSharedText } from '@test/shared-text';
import { addCoach, addEntry, openTestLogbook } from '@test/test-logbook';
import { pressButton, pressControl } from '@test/user-actions';

const TOLL = buildEntry('expense', { category: 'Tolls', title: 'Bridge', costMinor: 1_450 });
const DINNER = buildEntry('restaurant', { placeName: 'Casa Lucía', costMinor: 4_820 });
const FILLS = [
  buildFuelEntry({ date: '2026-12-20', odometer: 9_680 }),
  buildFuelEntry({ odometer: 10_000 }),
];

async function openScreen(
  entries: LogEntryFields[],
  { url = '/reports', coach = {} }: { url?: string; coach?: Parameters<typeof addCoach>[1] } = {},
) {
  const context = await openTestLogbook();
  const coachId = await addCoach(context, coach);
  for (const fields of entries) await addEntry(context, coachId, fields);
  await renderApp({ services: context.services, url });
  return context.services;
}

afterEach(() => resetLogFilter());

describe('Reports', () => {
  it('explains an empty logbook', async () => {
    await openScreen([]);
    expect(await screen.findByText('Nothing to report yet')).toBeOnTheScreen();
  });

  it('says what each figure needs', async () => {
    await openScreen([TOLL]);
    expect(await screen.findByLabelText('Avg. mpg: Needs two full fills')).toBeOnTheScreen();
    expect(screen.getByLabelText('Per mile: Needs two readings')).toBeOnTheScreen();
    expect(screen.getByLabelText('Per night: Needs a paid stay')).toBeOnTheScreen();
  });

  it('shows the economy and the costs per mile and per night', async () => {
    await openScreen([...FILLS, buildEntry('campground', { nights: 4, costMinor: 14_000 })]);
    expect(await screen.findByLabelText('Avg. mpg: 8.0')).toBeOnTheScreen();
    expect(screen.getByLabelText('Per mile: $1.50')).toBeOnTheScreen();
    expect(screen.getByLabelText('Per night: $35.00')).toBeOnTheScreen();
  });

  it('shows L/100 km beside km/L', async () => {
    await openScreen(FILLS, { coach: { unit: 'km' } });
    expect(await screen.findByText('2.1 km/L (47.3 L/100 km)')).toBeOnTheScreen();
  });

  it('steps through the months', async () => {
    await openScreen(FILLS);
    await pressButton('Previous month');
    expect(screen.getByText('December 2026')).toBeOnTheScreen();
  });

  it('shows one currency at a time', async () => {
    await openScreen([TOLL, DINNER, { ...TOLL, currency: 'CAD', costMinor: 8_000 }]);
    await pressControl('radio', 'CAD');
    expect(screen.getByLabelText('Spending by category: Tolls CA$80.00')).toBeOnTheScreen();
    expect(screen.getByText('Plus $62.70, counted separately')).toBeOnTheScreen();
  });

  it('counts the nights that were paid in another currency', async () => {
    const stay = buildEntry('campground', { nights: 4, costMinor: 14_000 });
    await openScreen([TOLL, stay, { ...stay, nights: 3, currency: 'CAD' }]);
    expect(await screen.findByText('4 paid in USD')).toBeOnTheScreen();
    expect(screen.getByText('7')).toBeOnTheScreen();
  });

  it('opens the Log on a tapped category', async () => {
    await openScreen([TOLL, DINNER]);
    await pressButton(/^Tolls, 1 entry/);
    expect(await screen.findByText('Bridge')).toBeOnTheScreen();
    expect(screen.queryByText('Casa Lucía')).toBeNull();
  });

  it('clears filters that match nothing', async () => {
    await openScreen([TOLL]);
    await pressButton('Last year');
    await pressButton('Clear filters');
    expect(screen.getByText('Total spent')).toBeOnTheScreen();
  });

  it('applies a custom range', async () => {
    const { device } = await openScreen(FILLS);
    device.datePickerResults.push('2026-12-05', '2026-12-25');
    await pressButton('Dates');
    await pressButton(/^From/);
    await pressButton(/^To,/);
    await pressButton('Apply range');
    expect(screen.getByLabelText('Spending by category: Fuel $170.00')).toBeOnTheScreen();
  });

  it('refuses a custom range that ends before it starts', async () => {
    const { device } = await openScreen([TOLL]);
    device.datePickerResults.push('2026-12-25', '2026-12-05');
    await pressButton('Dates');
    await pressButton(/^From/);
    await pressButton(/^To,/);
    expect(screen.getByText('Choose a date on or after the start')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Apply range' })).toBeDisabled();
  });
});

describe('Export CSV', () => {
  it('applies the category filter', async () => {
    const services = await openScreen([TOLL, DINNER]);
    await pressButton('Filter by category');
    await pressControl('checkbox', 'Tolls');
    await pressButton('Done');
    await pressButton('Export CSV');
    expect(readLastSharedText(services)).toMatch(
      /notes\r\n2027-01-10,expense,Tolls,,,,14.50,USD,\r\n$/,
    );
  });

  it('appends the details on request', async () => {
    const services = await openScreen([TOLL]);
    await pressControl('switch', 'Include details');
    await pressButton('Export CSV');
    expect(readLastSharedText(services)).toContain('notes,title,serviceItems');
  });

  it('exports the header of an empty range, and says so', async () => {
    const services = await openScreen([TOLL]);
    await pressButton('Last year');
    await pressButton('Export CSV');
    expect(screen.getByText('No entries in range')).toBeOnTheScreen();
    expect(readLastSharedText(services)).toMatch(/^\uFEFFdate,.*,notes\r\n$/);
  });

  it('reports a failed write', async () => {
    const { files } = await openScreen([TOLL]);
    files.openWriter = () => Promise.reject(new Error('ENOSPC'));
    await pressButton('Export CSV');
    expect(screen.getByText("The CSV file couldn't be exported. Try again.")).toBeOnTheScreen();
  });
});

describe('PDF history', () => {
  it('starts with every optional part off', async () => {
    await openScreen([], { url: '/pdf-history' });
    expect(await screen.findAllByRole('switch', { checked: false })).toHaveLength(3);
  });

  it('shares a PDF with the chosen parts', async () => {
    const repair = buildEntry('maintenance', { costMinor: 58_999 });
    const { device } = await openScreen([repair], { url: '/pdf-history' });
    await pressControl('switch', 'Costs');
    await pressButton('Create PDF');
    expect(device.printedHtml).toEqual([expect.stringContaining('$589.99')]);
    expect(device.sharedFiles).toEqual([
      {
        path: expect.stringMatching(/\/Juniper service history 2027-01-10\.pdf$/),
        mime: 'application/pdf',
      },
    ]);
  });
});
