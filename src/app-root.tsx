import { ExpoRoot } from 'expo-router';

import { ServicesProvider } from '@/context/services';
import type { Services } from '@/services/types';

const routeContext = require.context('./app');

/** The whole app. Each entry point supplies its own implementation of the device. */
export function AppRoot({ services }: { services: Services }) {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routeContext} />
    </ServicesProvider>
  );
}
