import type { DemoStates } from '../state';
import { CONSOLE_STATES } from './console';
import { DOCS_STATES } from './docs';
import { EDITOR_STATES } from './editor';
import { HOME_STATES } from './home';
import { IMPORT_STATES } from './import';
import { PROJECT_STATES } from './project';
import { RUN_STATES } from './run';
import { WATCH_STATES } from './watch';

const BASE_STATES = {
  ...HOME_STATES,
  ...PROJECT_STATES,
  ...IMPORT_STATES,
  ...EDITOR_STATES,
  ...CONSOLE_STATES,
  ...WATCH_STATES,
  ...DOCS_STATES,
  ...RUN_STATES,
};

/** The largest text size of iOS outside its accessibility sizes, and about Android's 130%. */
const LARGE_TEXT_SCALE = 1.35;

const LARGE_TEXT_NAMES: (keyof typeof BASE_STATES)[] = [
  'home',
  'home-empty',
  'home-delete',
  'new-project',
  'examples',
  'settings',
  'privacy',
  'project',
  'import-clash',
  'editor-paused',
  'editor-menu',
  'watch',
  'docs',
  'guide-chapter',
  'run',
  'permission-motion',
];

/** The states that `?state=<name>` launches, over projects in memory. */
export const DEMO_STATES: DemoStates = {
  ...BASE_STATES,
  ...Object.fromEntries(
    LARGE_TEXT_NAMES.map((name) => [
      `${name}-large-text`,
      { ...BASE_STATES[name], textScale: LARGE_TEXT_SCALE },
    ]),
  ),
};
