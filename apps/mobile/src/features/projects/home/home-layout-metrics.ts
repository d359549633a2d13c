import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { metrics, useIsWideWindow } from '@/theme';

export const TAB_BAR_HEIGHT = 62;

/** The distance from the bottom of the window to the tab capsule. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, metrics.floatingInset);
}

/** The padding that keeps the end of a tab's content clear of the tab capsule and the home indicator. */
export function useHomeBottomInset(): number {
  const offset = useTabBarOffset() + metrics.pageMargin;
  return useIsWideWindow() ? offset : offset + TAB_BAR_HEIGHT;
}
