import { cleanupAsync } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ComponentType, ReactNode } from 'react';

import { ServicesProvider } from '@/context/services';

import type { FakeServices } from './fakes/fake-services';
import { resetStores } from './resettable-zustand';
import { createTestServices } from './test-services';
import { flushUpdates } from './user-actions';

interface RenderAppOptions {
  /** The default is a fresh install. */
  services?: FakeServices;
  url?: string;
  /** Routes to add, by path, for testing the UI kit on its own. */
  extraRoutes?: Record<string, ComponentType>;
}

/**
 * Launches the real routes, and resolves once the first screen has loaded. Calling it again with
 * the same `services` relaunches the app. Jest's timers are fake from here to the end of the test.
 */
export async function renderApp({
  services = createTestServices(),
  url = '/',
  extraRoutes = {},
}: RenderAppOptions = {}) {
  await cleanupAsync();
  resetStores();

  function Wrapper({ children }: { children: ReactNode }) {
    return <ServicesProvider services={services}>{children}</ServicesProvider>;
  }

  const { getPathname, unmount } = renderRouter(
    { appDir: 'src/app', overrides: extraRoutes as Record<string, () => null> },
    { initialUrl: url, wrapper: Wrapper },
  );
  await flushUpdates();
  return { services, getPathname, unmount };
}
