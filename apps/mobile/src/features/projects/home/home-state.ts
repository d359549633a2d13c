import { createContext, use, useState } from 'react';

import type { ProjectRecord } from '../model/project';
import { useAction } from '../use-action';

export type HomeDialog = { type: 'new' } | { type: 'menu' | 'rename' | 'delete'; project: ProjectRecord };

/** The layout holds this state, because the list moves between the screen and the sidebar when the window resizes. */
export function useCreateHomeState() {
  const [dialog, showDialog] = useState<HomeDialog | null>(null);
  const [query, setQuery] = useState('');
  return { dialog, showDialog, query, setQuery, ...useAction() };
}

type HomeState = ReturnType<typeof useCreateHomeState>;

export const HomeStateContext = createContext<HomeState | null>(null);

export function useHomeState(): HomeState {
  const state = use(HomeStateContext);
  if (!state) throw new Error('useHomeState requires a HomeLayout ancestor.');
  return state;
}
