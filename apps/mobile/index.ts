import { registerApp } from '@/register-app';
import { createNativeCoreServices } from '@/services/core-services-native';
import { createNativeDeviceServices } from '@/services/device-services-native';
import { createNativeEngineServices } from '@/services/engine-services-native';
import { createNativeFileServices } from '@/services/file-services-native';

registerApp({
  ...createNativeCoreServices(),
  ...createNativeEngineServices(),
  ...createNativeFileServices(),
  ...createNativeDeviceServices(),
});
