import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType, ReactNode } from 'react';

import { AppProviders } from '@/components/Shell/AppProviders';
import type { Services } from '@/services/types';
import { createStores } from '@/store/createStores';

const routeContext = require.context('../app');

/** Returns the root component. The phone and the browser preview differ only in `services`. */
export function createApp(services: Services): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  const stores = createStores(services);

  return function App(): ReactNode {
    return (
      <AppProviders services={services} stores={stores} onReady={SplashScreen.hide}>
        <ExpoRoot context={routeContext} />
      </AppProviders>
    );
  };
}
