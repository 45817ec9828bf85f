import { screen } from '@testing-library/react-native';
import { Profiler, type ComponentType } from 'react';

import DashboardRoute from '@/app/(tabs)/index';
import LogRoute from '@/app/(tabs)/log';
import { buildEntry, buildFuelEntry } from '@test/builders';
import { renderApp } from '@test/render-app';
import { addCoach, addEntry, addServiceItem, openTestLogbook } from '@test/test-logbook';
import { pressButton, typeInto } from '@test/user-actions';

/** Opens a tab with rows in it, and resolves to a mock that is called on each of its renders. */
async function openProfiledTab(url: string, routePath: string, Route: ComponentType) {
  const context = await openTestLogbook();
  const coachId = await addCoach(context);
  await addServiceItem(context, coachId);
  await addEntry(context, coachId, buildFuelEntry({ odometer: 10_000 }));
  await addEntry(context, coachId, buildEntry('expense', { title: 'Bridge toll' }));

  const onRender = jest.fn();
  const ProfiledRoute = () => (
    <Profiler id={routePath} onRender={onRender}>
      <Route />
    </Profiler>
  );
  await renderApp({ services: context.services, url, extraRoutes: { [routePath]: ProfiledRoute } });
  expect(onRender).toHaveBeenCalled();
  return onRender;
}

it('does not render the Log while a fuel stop is typed', async () => {
  const onRender = await openProfiledTab('/log', '(tabs)/log', LogRoute);
  await pressButton('Add entry');
  await pressButton('Fuel');
  onRender.mockClear();

  await typeInto('Volume', '40');
  await typeInto('Odometer', '10,400');
  await typeInto('Station', 'Desert');

  expect(onRender).not.toHaveBeenCalled();
});

it('does not render the Dashboard while a search is typed', async () => {
  const onRender = await openProfiledTab('/', '(tabs)/index', DashboardRoute);
  await pressButton('Search');
  onRender.mockClear();

  await typeInto('Search your logbook', 'bri');
  await typeInto('Search your logbook', 'bridge');

  expect(screen.getByRole('button', { name: /^Bridge toll/ })).toBeOnTheScreen();
  expect(onRender).not.toHaveBeenCalled();
});
