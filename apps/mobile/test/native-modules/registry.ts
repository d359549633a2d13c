import { Platform } from 'react-native';

export const isAndroid = Platform.OS === 'android';

const expoModulesCore = jest.requireMock('expo-modules-core');
const modules = new Map<string, object>();

for (const functionName of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const requireDefaultMock = expoModulesCore[functionName];
  expoModulesCore[functionName] = (name: string) => modules.get(name) ?? requireDefaultMock(name);
}

// Each native view renders as a host element of this name.
expoModulesCore.requireNativeViewManager = (moduleName: string, viewName: string) =>
  `${moduleName}.${viewName}`;

/** Replaces a library's Swift or Kotlin, and leaves its JavaScript. Call it before the library is imported. */
export function defineExpoModule<Members extends object>(name: string, members: Members) {
  const module = Object.assign(new expoModulesCore.NativeModule(), members);
  modules.set(name, module);
  return module;
}

export function createCodedError(code: string, message: string): Error {
  return Object.assign(new Error(message), { code });
}
