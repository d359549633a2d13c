import { isFileUrl } from '@/services/file-services';

/** expo-sharing opens this URL when an Android app shares a file. */
const SHARE_URL = 'twosharp://expo-sharing';

/** A file that another app opens or shares is not a route. The import sheet receives it over the current screen. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!isFileUrl(path) && path !== SHARE_URL) return path;
  return initial ? '/' : null;
}
