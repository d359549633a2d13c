import '@expo/metro-runtime';

import { registerApp } from '@/register-app';
import type { Services } from '@/services/services';

import { createDevCoreServices } from './core-services';
import { createDemoFileStore } from './demo-file-store';
import { DEMO_STATES } from './demo-states';
import { createDevDeviceServices } from './device-services';
import { createDevEngineServices } from './engine-services';
import { createFakeEngine, fakeEngineModeSchema } from './fake-engine';
import { createDevFileServices } from './file-services';
import { setTextScale } from './text-scale';

const query = new URLSearchParams(location.search);

function createServices(engineMode = fakeEngineModeSchema.safeParse(query.get('engine')).data): Services {
  return {
    ...createDevCoreServices(),
    ...(engineMode ? { engine: createFakeEngine(engineMode) } : createDevEngineServices()),
    ...createDevFileServices(),
    ...createDevDeviceServices(),
  };
}

async function launchDemoState(name: string): Promise<void> {
  const state = DEMO_STATES[name];
  if (!state) {
    const links = Object.keys(DEMO_STATES).map((other) => `<li><a href="/?state=${other}">${other}</a></li>`);
    document.body.innerHTML = `<ul style="columns: 12em; font: 16px/2 sans-serif">${links.join('')}</ul>`;
    return;
  }
  // The router reads the address when its module loads, so another route needs a new page load.
  if (location.pathname !== state.route) return location.replace(state.route + location.search);
  const services = {
    ...createServices(state.engine ?? 'canned'),
    fileStore: await createDemoFileStore(state),
  };
  await state.prepare?.(services);
  registerApp(services);
}

if (query.has('textScale')) setTextScale(Number(query.get('textScale')));

const stateName = query.get('state');
if (stateName === null) registerApp(createServices());
else void launchDemoState(stateName);
