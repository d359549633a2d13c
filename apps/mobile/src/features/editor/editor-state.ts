import type { Position, Range } from '@twosharp/protocol';
import type { EditorEventOf } from '@twosharp/protocol/editor-page';
import { createStore, type StoreApi } from 'zustand';

import type { Tone } from '@/theme';

/** The modal sheet that is open over the Editor. */
export type EditorSheet =
  | { type: 'menu' | 'files' | 'newFile' | 'problems' | 'goToLine' }
  | { type: 'history'; fileId: string }
  | { type: 'values'; path: string }
  | { type: 'search'; initialQuery: string }
  | { type: 'references'; name: string; references: Range[] }
  | { type: 'rename'; name: string; position: Position };

/** The progress or outcome of a command, shown until the next edit. */
export interface Notice {
  tone: Tone;
  title: string;
  action?: { label: string; onPress: () => void };
  /** The number of `changed` events that the command itself will cause, which leave the notice up. */
  pendingChangeCount?: number;
}

interface EditorState {
  isPageReady: boolean;
  hasFocus: boolean;
  canUndo: boolean;
  canRedo: boolean;
  sheet: EditorSheet | null;
  /** A new object on each request, so that the find bar takes the focus again. */
  findRequest: { initialText: string } | null;
  searchResult: EditorEventOf<'searchResult'> | null;
  notice: Notice | null;
}

export type EditorStore = StoreApi<EditorState>;

export function createEditorStore(): EditorStore {
  return createStore<EditorState>(() => ({
    isPageReady: false,
    hasFocus: false,
    canUndo: false,
    canRedo: false,
    sheet: null,
    findRequest: null,
    searchResult: null,
    notice: null,
  }));
}
