import { getDocsStore } from '@/features/docs/docs-store';
import { getRecordPath, getProjectDirectory } from '@/features/projects/storage/layout';
import { getWorkspaceStore } from '@/features/projects/workspace-store';
import { setProjectGuarded } from '@/features/run/launch-guard';
import { getRunStore } from '@/features/run/run-store';
import { getSettingsStore } from '@/features/settings/settings-store';
import { getWatchStore } from '@/features/watch/watch-store';
import type { Services } from '@/services/services';

import type { DemoStorageOptions } from './demo-file-store';
import type { FakeEngineMode } from './fake-engine';

export interface DemoState extends DemoStorageOptions {
  route: string;
  /** Defaults to `canned`. */
  engine?: FakeEngineMode;
  /** Runs before the first render. */
  prepare?: (services: Services) => unknown;
}

/** Returns a `prepare` function that calls `action` once the Editor has started the project's session. */
function afterSessionStart(action: (services: Services) => void) {
  return (services: Services) => {
    const unsubscribe = getRunStore(services).subscribe(({ projectId }) => {
      if (projectId === null) return;
      unsubscribe();
      // The other subscribers reset their state for the new project first.
      setTimeout(() => action(services));
    });
  };
}

const getWorkspace = (services: Services) => getWorkspaceStore(services).getState();

const editScript = afterSessionStart((services) => {
  const { files, setFileContent } = getWorkspace(services);
  for (const { id, content } of files) setFileContent(id, `${content}// Edited\n`);
});

const openImage = afterSessionStart((services) => {
  const { files, openFile } = getWorkspace(services);
  for (const { id, encoding } of files) if (encoding === 'base64') openFile(id);
});

const closeTabs = afterSessionStart((services) => {
  const { tabs, closeTab } = getWorkspace(services);
  for (const { fileId } of tabs) closeTab(fileId);
});

const addWatchEntries = afterSessionStart((services) => {
  const { putEntry } = getWatchStore(services).getState();
  putEntry({ kind: 'instance', name: 'point1', expression: 'new Point(1, 2)' });
  putEntry({ kind: 'expression', expression: 'x' });
});

const setLargestFont = (services: Services) =>
  getSettingsStore(services).getState().updateSettings({ fontSize: 28 });

const SCRIPT_ROUTE = '/editor/script';

/** The states that `?state=<name>` launches, over in-memory storage and the fake engine. */
export const DEMO_STATES: Record<string, DemoState> = {
  home: { route: '/' },
  'home-empty': { route: '/', isEmpty: true },
  'home-loading': { route: '/', fault: 'pendingList' },
  'home-failed': { route: '/', fault: 'failedList' },
  'home-damaged': { route: '/', damagedPath: getRecordPath(getProjectDirectory('shop')) },
  'home-disk-full': { route: '/', fault: 'diskFull' },
  examples: { route: '/examples' },
  guide: { route: '/guide' },
  settings: { route: '/settings' },
  'settings-large-font': { route: '/settings', prepare: setLargestFont },
  project: { route: '/project/shop' },
  'project-long-names': { route: '/project/long-names' },
  editor: { route: SCRIPT_ROUTE },
  'editor-starting': { route: SCRIPT_ROUTE, engine: 'starting' },
  'editor-building': { route: SCRIPT_ROUTE, engine: 'silent' },
  'editor-error': { route: SCRIPT_ROUTE, engine: 'refusing' },
  'editor-paused': { route: SCRIPT_ROUTE, engine: 'pausing' },
  'editor-crashed': { route: SCRIPT_ROUTE, engine: 'crashing' },
  'editor-unavailable': { route: SCRIPT_ROUTE, engine: 'unavailable' },
  'editor-suspended': {
    route: SCRIPT_ROUTE,
    prepare: (services) => setProjectGuarded(services, 'script', true),
  },
  'editor-disk-full': { route: SCRIPT_ROUTE, fault: 'diskFull', prepare: editScript },
  'editor-large-font': { route: SCRIPT_ROUTE, engine: 'refusing', prepare: setLargestFont },
  'editor-long-names': { route: '/editor/long-names' },
  'editor-image': { route: '/editor/shop', prepare: openImage },
  'editor-no-files': { route: '/editor/shop', prepare: closeTabs },
  'editor-missing': { route: '/editor/deleted' },
  watch: { route: SCRIPT_ROUTE, prepare: addWatchEntries },
  docs: {
    route: SCRIPT_ROUTE,
    prepare: afterSessionStart((services) => getDocsStore(services).getState().openSearch()),
  },
  run: { route: '/run/script' },
  'run-error': { route: '/run/script', engine: 'refusing' },
  'run-crashed': { route: '/run/script', engine: 'crashing' },
};
