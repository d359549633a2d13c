import { router, useNavigation } from 'expo-router';

import type { ProjectRecord } from './model/project';

export function showEditor(projectId: string): void {
  router.navigate(`/editor/${projectId}`);
}

/** Beside the sidebar, one project takes the place of another instead of covering it. */
export function showProjectScreen(projectId: string): void {
  router.dismissTo('/');
  router.push(`/project/${projectId}`);
}

/** A script opens straight into the Editor. */
export function showProject({ id, kind }: Pick<ProjectRecord, 'id' | 'kind'>): void {
  if (kind === 'script') showEditor(id);
  else showProjectScreen(id);
}

/** Tells whether the calling screen was opened from the Editor of this project. */
export function useIsAboveEditor(projectId: string): boolean {
  const routes = useNavigation().getParent()?.getState()?.routes ?? [];
  return routes.some(
    ({ name, params }) => name === 'editor/[id]' && (params as { id?: string }).id === projectId,
  );
}
