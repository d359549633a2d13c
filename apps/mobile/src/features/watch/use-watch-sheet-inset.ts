import { getHalfSheetHeight } from '@/components/panel-sheet';
import { useIsWideWindow } from '@/theme';

import { useWatchStore } from './watch-store';

/** The height that the half-open sheet covers. The editor gives it up, so that the edited line stays visible. */
export function useWatchSheetInset(): number {
  const inset = useWatchStore((state) => (state.isOpen ? getHalfSheetHeight(state.containerHeight) : 0));
  return useIsWideWindow() ? 0 : inset;
}
