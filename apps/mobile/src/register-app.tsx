import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { type Services, ServicesContext } from '@/services/services';

const routes = require.context('./app', true, /\.tsx?$/);

export function registerApp(services: Services): void {
  // The splash screen stays until the settings and the fonts have loaded.
  void preventAutoHideAsync();
  registerRootComponent(function App() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  });
}
