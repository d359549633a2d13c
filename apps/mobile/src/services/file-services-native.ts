import type { FileServices } from './file-services';

export function createNativeFileServices(): FileServices {
  return {};
}
