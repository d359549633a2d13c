import { useStore } from 'zustand';

import { useIsWatchOpen } from '@/features/watch/use-is-watch-open';
import { useIsWideWindow } from '@/theme';

import type { EditorController } from './editor-controller';
import { useKeyboardSpace } from './use-keyboard-space';

/** True while the user types in a window that has no room for both the code and the open Watch sheet. */
export function useIsWatchMinimized(editor: EditorController): boolean {
  const hasFocus = useStore(editor.store, (state) => state.hasFocus);
  const isOpen = useIsWatchOpen();
  const isWide = useIsWideWindow();
  return useKeyboardSpace().isCompact && hasFocus && isOpen && !isWide;
}
