import '@expo/metro-runtime';

import { registerApp } from '@/register-app';
import type { Services } from '@/services/services';

import { createDevCoreServices } from './core-services';
import { launchDemoState } from './demo/launch';
import { DEMO_STATES } from './demo/states';
import { createDevDeviceServices } from './device-services';
import { createDevEngineServices } from './engine-services';
import { createFakeEngine, fakeEngineModeSchema } from './fake-engine';
import { createDevFileServices } from './file-services';
import { setTextScale } from './text-scale';

const query = new URLSearchParams(location.search);

/** Any `engine` that is not a mode of the fake selects the real engine. */
function createServices(engine: string | null): Services {
  const engineMode = fakeEngineModeSchema.safeParse(engine).data;
  return {
    ...createDevCoreServices(),
    ...(engineMode ? { engine: createFakeEngine(engineMode) } : createDevEngineServices()),
    ...createDevFileServices(),
    ...createDevDeviceServices(),
  };
}

function showStateLinks(): void {
  const links = Object.keys(DEMO_STATES).map((name) => `<li><a href="/?state=${name}">${name}</a></li>`);
  document.body.style.overflow = 'auto';
  document.body.innerHTML = `<ul style="columns: 14em; font: 16px/2 sans-serif">${links.join('')}</ul>`;
}

async function showState(name: string): Promise<void> {
  const state = DEMO_STATES[name];
  if (!state) return showStateLinks();
  // The router reads the address when its module loads, so another route needs a new page load.
  if (location.pathname !== state.route) return location.replace(state.route + location.search);
  await launchDemoState(state, createServices(state.engine ?? 'canned'));
  // Tests wait for this attribute.
  document.documentElement.dataset.state = name;
}

if (query.has('textScale')) setTextScale(Number(query.get('textScale')));

const stateName = query.get('state');
if (stateName === null) registerApp(createServices(query.get('engine')));
else void showState(stateName);
