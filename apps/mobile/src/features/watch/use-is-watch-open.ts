import { useWindowDimensions } from 'react-native';

import { useIsWideWindow } from '@/theme';

import { useWatchStore } from './watch-store';

/** A lower window, such as a phone's in landscape, needs its whole width for the code. */
const MIN_HEIGHT_FOR_DEFAULT_PANE = 500;

/** Until the user opens or closes Watch, it is open wherever it fits beside the code. */
export function useIsWatchOpen(): boolean {
  const isWide = useIsWideWindow();
  const { height } = useWindowDimensions();
  return useWatchStore((state) => state.isOpen) ?? (isWide && height >= MIN_HEIGHT_FOR_DEFAULT_PANE);
}
