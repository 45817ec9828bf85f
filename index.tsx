import { registerRootComponent } from 'expo';

import { AppRoot } from '@/app-root';
import { createNativeServices } from '@/services/native/native-services';

const services = createNativeServices();

function PhoneApp() {
  return <AppRoot services={services} />;
}

registerRootComponent(PhoneApp);
