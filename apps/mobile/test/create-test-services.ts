import { createElement } from 'react';
import { View } from 'react-native';

import type { Services } from '@/services/services';

import { createDevDeviceServices } from '../dev/device-services';
import { createFakeEngine } from '../dev/fake-engine';
import { createMemoryFileServices } from '../dev/file-services';

export function createTestServices(overrides: Partial<Services> = {}): Services {
  return {
    engine: createFakeEngine('canned'),
    PageView: () => createElement(View),
    setSystemAppearance: jest.fn(),
    openSystemSettings: jest.fn(),
    ...createMemoryFileServices(),
    ...createDevDeviceServices(),
    ...overrides,
  };
}
