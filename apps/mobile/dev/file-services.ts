import type { FileServices } from '@/services/file-services';

export function createDevFileServices(): FileServices {
  return {};
}

export function createMemoryFileServices(): FileServices {
  return {};
}
