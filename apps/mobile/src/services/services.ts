import { createContext, use } from 'react';

import type { CoreServices } from './core-services';
import type { DeviceServices } from './device-services';
import type { EngineServices } from './engine-services';
import type { FileServices } from './file-services';

/** Everything that differs between a device and the browser preview. An entry point supplies it. */
export type Services = CoreServices & EngineServices & FileServices & DeviceServices;

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider.');
  return services;
}
