import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { useState } from 'react';
import { Platform } from 'react-native';

import { Overlay } from '@/components/overlay/overlay';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenList } from '@/components/ui/screen-list';
import { Sheet } from '@/components/ui/sheet';
import { useConfirm } from '@/context/confirm';
import { useToast } from '@/context/toast';
import { renderApp } from '@test/render-app';
import { addCoach, openTestLogbook } from '@test/test-logbook';
import { createTestServices } from '@test/test-services';
import { flushUpdates, pressAndroidBack, pressButton } from '@test/user-actions';

function createServicesThatFailToOpenOnce() {
  const services = createTestServices();
  jest.spyOn(services.database, 'openMain').mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
  return services;
}

describe('start-up', () => {
  it('redirects to the welcome screen without a coach', async () => {
    const { getPathname } = await renderApp();

    expect(getPathname()).toBe('/welcome');
  });

  it('selects the Dashboard tab with a coach', async () => {
    const context = await openTestLogbook();
    await addCoach(context);

    await renderApp({ services: context.services });

    expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
  });

  it('hides the splash screen when the database fails to open', async () => {
    const services = createServicesThatFailToOpenOnce();
    const hideSplashScreen = jest.spyOn(services.splashScreen, 'hide');

    await renderApp({ services });

    expect(screen.getByText("Your logbook didn't open")).toBeOnTheScreen();
    expect(hideSplashScreen).toHaveBeenCalled();
  });

  it('opens the database again after "Try again"', async () => {
    const { getPathname } = await renderApp({ services: createServicesThatFailToOpenOnce() });

    await pressButton('Try again');

    expect(getPathname()).toBe('/welcome');
  });

  it('explains an unknown link', async () => {
    await renderApp({ url: '/unknown' });

    expect(screen.getByText("This page isn't here")).toBeOnTheScreen();
  });

  it('shows an error screen when a route fails to render', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    function FailingRoute(): never {
      throw new Error('Render failure');
    }

    await renderApp({ url: '/fixture', extraRoutes: { fixture: FailingRoute } });

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });
});

describe('overlays', () => {
  function SheetRoute() {
    const [isOpen, setIsOpen] = useState(true);
    const confirm = useConfirm();
    const { showToast } = useToast();

    async function removePhoto() {
      const isConfirmed = await confirm({ title: 'Remove this photo?', confirmLabel: 'Remove' });
      showToast(isConfirmed ? 'Photo removed' : 'Photo kept');
    }

    return (
      <Screen title="Fixture">
        <Sheet isOpen={isOpen} title="Photo" onClose={() => setIsOpen(false)}>
          <Button label="Remove photo" onPress={removePhoto} />
        </Sheet>
      </Screen>
    );
  }

  const renderSheet = () => renderApp({ url: '/fixture', extraRoutes: { fixture: SheetRoute } });

  it('hides the screen from screen readers while a sheet is open', async () => {
    await renderSheet();

    expect(screen.queryByRole('heading', { name: 'Fixture' })).toBeNull();
  });

  it('returns to the screen when the sheet is closed', async () => {
    await renderSheet();

    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Fixture' })).toBeOnTheScreen();
  });

  it('confirms above an open sheet', async () => {
    await renderSheet();

    await pressButton('Remove photo');
    await pressButton('Remove');

    expect(screen.getByText('Photo removed')).toBeOnTheScreen();
  });

  it('uncovers a screen that opens while a full-screen layer is shown', async () => {
    const CameraRoute = () => (
      <Overlay label="Camera" placement="fullscreen">
        <Button label="Take photo" onPress={jest.fn()} />
      </Overlay>
    );
    await renderApp({ url: '/fixture', extraRoutes: { fixture: CameraRoute } });

    act(() => router.push('/about'));
    await flushUpdates();

    expect(screen.getByRole('heading', { name: 'About' })).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    it('dismisses only the topmost layer on Android Back', async () => {
      await renderSheet();
      await pressButton('Remove photo');

      await pressAndroidBack();

      expect(screen.getByRole('heading', { name: 'Photo' })).toBeOnTheScreen();
    });
  }
});

it('offers the swipe action of a list row to screen readers', async () => {
  const onDelete = jest.fn();
  const ListRoute = () => (
    <Screen title="Fixture" isScrollable={false}>
      <ScreenList
        data={['Tolls']}
        renderItem={({ item }) => (
          <ListRow title={item} value="$14.50" onPress={jest.fn()} onDelete={onDelete} />
        )}
      />
    </Screen>
  );
  await renderApp({ url: '/fixture', extraRoutes: { fixture: ListRoute } });

  fireEvent(screen.getByRole('button', { name: 'Tolls, $14.50' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });

  expect(onDelete).toHaveBeenCalledTimes(1);
});
