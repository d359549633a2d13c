import '@expo/metro-runtime';

import { registerApp } from '@/register-app';

import { createDevCoreServices } from './core-services';
import { createDevDeviceServices } from './device-services';
import { createDevEngineServices } from './engine-services';
import { createFakeEngine, fakeEngineModeSchema } from './fake-engine';
import { createDevFileServices } from './file-services';

const fakeEngineMode = fakeEngineModeSchema.safeParse(new URLSearchParams(location.search).get('engine'));

registerApp({
  ...createDevCoreServices(),
  ...(fakeEngineMode.success ? { engine: createFakeEngine(fakeEngineMode.data) } : createDevEngineServices()),
  ...createDevFileServices(),
  ...createDevDeviceServices(),
});
