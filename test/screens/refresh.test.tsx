import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { getSettings } from '@/db/repos/settings';
import { useLogbookMutation } from '@/hooks/logbook/use-logbook-mutation';
import { useLogbookQuery } from '@/hooks/logbook/use-logbook-query';
import { updateSettings } from '@/operations/update-settings';
import { changeAppState } from '@test/app-state';
import { renderApp } from '@test/render-app';
import { addCoach, addServiceItem, openTestLogbook } from '@test/test-logbook';
import { setTimeZone } from '@test/time-zone';
import { flushUpdates, pressButton } from '@test/user-actions';

const SLOW_LOAD_MS = 5_000;

const advanceTime = (milliseconds: number) =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));

function SlowReader() {
  const { data } = useLogbookQuery(['slowSettings'], async ({ db }) => {
    const settings = await getSettings(db);
    await new Promise((resolve) => setTimeout(resolve, SLOW_LOAD_MS));
    return settings;
  });
  return (
    <>
      <Text>{data?.currency}</Text>
      <Button label="Open writer" onPress={() => router.push('/writer' as never)} />
    </>
  );
}

function Writer() {
  const saveSettings = useLogbookMutation(updateSettings);
  return <Button label="Write" onPress={() => void saveSettings({ currency: 'EUR' })} />;
}

it('shows a write that was made while a covered screen was still loading', async () => {
  await renderApp({ url: '/reader', extraRoutes: { reader: SlowReader, writer: Writer } });
  await pressButton('Open writer');
  await pressButton('Write');
  await advanceTime(SLOW_LOAD_MS);

  act(() => router.back());
  await advanceTime(SLOW_LOAD_MS);
  await flushUpdates();

  expect(screen.getByText('EUR')).toBeOnTheScreen();
});

it('makes an item Overdue at midnight while the Dashboard is open', async () => {
  const context = await openTestLogbook();
  const { device } = context.services;
  await addServiceItem(context, await addCoach(context), {
    intervalMonths: 12,
    lastDoneDate: '2026-01-11',
  });
  device.now = new Date(2027, 0, 10, 23, 59, 50);
  await renderApp({ services: context.services });

  device.now = new Date(2027, 0, 11);
  await advanceTime(10_000);
  await flushUpdates();

  expect(screen.getByRole('button', { name: /^Engine oil, Overdue/ })).toBeOnTheScreen();
});

describe('after a move from Los Angeles to New York at 22:00 on 10 January', () => {
  async function changeTimeZone(lastDoneDate: string) {
    setTimeZone('America/Los_Angeles');
    const context = await openTestLogbook();
    context.services.device.now = new Date('2027-01-11T06:00Z');
    await addServiceItem(context, await addCoach(context), { intervalMonths: 12, lastDoneDate });
    await renderApp({ services: context.services });

    await changeAppState('background');
    setTimeZone('America/New_York');
    await changeAppState('active');
    return context.services;
  }

  it('an item due on 11 January is Overdue', async () => {
    await changeTimeZone('2026-01-11');

    expect(screen.getByRole('button', { name: /^Engine oil, Overdue/ })).toBeOnTheScreen();
  });

  it('a reminder fires at 09:00 in New York', async () => {
    const { notifier } = await changeTimeZone('2026-01-20');

    expect(notifier.scheduled.map(({ date }) => date.toISOString())).toEqual([
      '2027-01-20T14:00:00.000Z',
    ]);
  });
});

it('follows a change of time zone into the next day within a minute', async () => {
  const context = await openTestLogbook();
  const { device } = context.services;
  await addServiceItem(context, await addCoach(context), {
    intervalMonths: 12,
    lastDoneDate: '2026-01-11',
  });
  device.now = new Date(2027, 0, 10, 23, 10);
  await renderApp({ services: context.services });

  device.now = new Date(2027, 0, 11, 0, 11);
  await advanceTime(60_000);
  await flushUpdates();

  expect(screen.getByRole('button', { name: /^Engine oil, Overdue/ })).toBeOnTheScreen();
});
