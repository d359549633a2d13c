import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';

import { type Services, ServicesContext } from '@/services/services';

const routes = require.context('./app', true, /\.tsx?$/);

export function registerApp(services: Services): void {
  registerRootComponent(function App() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  });
}
