export interface StackRoute {
  name: string;
  params?: { id?: string };
  /** Of a layout that has rendered. */
  state?: { routes: StackRoute[] };
}

/**
 * Returns the root stack without the screens that its top one makes obsolete. The Project screen opens above the
 * Editor inside a second Home layout, from where the user can go anywhere, so screens would otherwise accumulate.
 */
export function pruneRoutes<Route extends StackRoute>(routes: Route[]): Route[] {
  const top = routes.at(-1);
  const findEditorIndex = (projectId?: string) =>
    routes.findIndex(({ name, params }) => name === 'editor/[id]' && params?.id === projectId);

  if (top?.name === 'editor/[id]') return [...routes.slice(0, findEditorIndex(top.params?.id)), top];
  const homeScreen = top?.name === '(home)' ? top.state?.routes.at(-1) : undefined;
  if (!top || !homeScreen) return routes;
  const isAboveItsEditor = homeScreen.name === 'project/[id]' && findEditorIndex(homeScreen.params?.id) >= 0;
  return isAboveItsEditor ? routes : [top];
}
