import { createElement } from 'react';
import { View } from 'react-native';

import type { Services } from '@/services/services';

import { createDevDeviceServices } from '../dev/device-services';
import { createFakeEngine } from '../dev/fake-engine';
import { createMemoryFileStore } from '../dev/file-store';

export function createTestServices(overrides: Partial<Services> = {}): Services {
  return {
    engine: createFakeEngine('canned'),
    PageView: () => createElement(View),
    setSystemAppearance: jest.fn(),
    openSystemSettings: jest.fn(),
    copyText: jest.fn(async () => true),
    subscribeToMemoryWarnings: () => jest.fn(),
    fileStore: createMemoryFileStore(),
    filePicker: { pickFiles: async () => null, pickDirectory: async () => null },
    shareFile: jest.fn(async () => undefined),
    subscribeToIncomingFiles: () => jest.fn(),
    ...createDevDeviceServices(),
    ...overrides,
  };
}
