import { router } from 'expo-router';

import type { ProjectRecord } from './model/project';

export function showEditor(projectId: string): void {
  router.navigate(`/editor/${projectId}`);
}

/** Beside the sidebar, one project replaces another instead of covering it. */
export function showProjectScreen(projectId: string): void {
  router.dismissTo('/');
  router.push(`/project/${projectId}`);
}

/** A script opens straight into the Editor. */
export function showProject({ id, kind }: Pick<ProjectRecord, 'id' | 'kind'>): void {
  if (kind === 'script') showEditor(id);
  else showProjectScreen(id);
}
