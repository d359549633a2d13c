import { createReportingPageView, PENDING_PAGE_VIEW, TERMINATING_PAGE_VIEW } from '../failing-services';
import {
  ACTION_SHEET_SCRIPT,
  addFrameworks,
  CONTROLS_SCRIPT,
  CRASHING_GAME_SCRIPT,
  GUESSING_SCRIPT,
} from '../programs';
import type { DemoStates } from '../state';
import { press, typeCode, waitFor } from '../steps';

const route = '/run/script';
const REAL = { route, engine: 'real' } as const;
const CONTROLS = { ...REAL, script: CONTROLS_SCRIPT };
const SCENE = { ...REAL, example: 'first-sprite' };
const HEALTH = { ...REAL, example: 'step-counter' };

const denyPermission = [press('Don’t allow'), press(/^Show console/)];

/** The Run screen, and the permissions that a program asks for. */
export const RUN_STATES = {
  run: { route, steps: [waitFor('Run again')] },
  'run-empty': { ...REAL, script: 'var answer = 42;', steps: [waitFor('Run again')] },
  'run-loading': { route: '/run/shop', fault: 'pendingProject', steps: [waitFor('Opening project')] },
  'run-failed': { route: '/run/shop', fault: 'newerProject', steps: [waitFor('Try again')] },
  'run-starting': { route, engine: 'starting', steps: [waitFor('Starting the compiler')] },
  'run-running': { ...REAL, script: 'await Task.Delay(-1);', steps: [waitFor('Running')] },
  'run-paused': { route, engine: 'pausing', steps: [waitFor('Run without time limit')] },
  'run-unavailable': { route, engine: 'unavailable', steps: [waitFor('Try again')] },
  'run-building': { route, engine: 'silent', steps: [waitFor(/^Building/)] },
  'run-error': { route, engine: 'refusing', steps: [waitFor('Back to the code')] },
  'run-crashed': { route: '/run/long-names', engine: 'crashing', steps: [waitFor(/^DivideByZero/)] },
  'run-missing': { route: '/run/deleted', steps: [waitFor('It may have been deleted.')] },
  'run-input': { ...REAL, script: GUESSING_SCRIPT, hasKeyboard: true, steps: [waitFor('Console input')] },
  'run-controls': { ...CONTROLS, steps: [waitFor('Copies')] },
  'run-picker': { ...CONTROLS, steps: [press(/: Apple$/), waitFor('Pear')] },
  'run-dialog': { ...CONTROLS, steps: [press('Ask'), waitFor('Keep')] },
  'run-console': {
    ...CONTROLS,
    steps: [press('Crash'), waitFor('Run again'), press(/^Show console/), waitFor('Ready.')],
  },
  'run-refused-view': {
    ...REAL,
    script: addFrameworks(
      'View view = new Label();\nfor (var depth = 0; depth < 60; depth++) view = new Card(view);\nApp.Show(view);',
    ),
    steps: [waitFor('This view can’t be shown')],
  },
  'run-action-sheet': { ...REAL, script: ACTION_SHEET_SCRIPT, steps: [waitFor('By date')] },
  'run-stale': {
    ...CONTROLS,
    route: '/editor/script',
    steps: [waitFor(/^Value: /), typeCode(7, '?'), waitFor('Error'), press('Play'), waitFor('Close')],
  },
  'run-pushed-page': {
    ...REAL,
    script: addFrameworks(
      'App.Show(new Label());\nApp.Push(new ListView<string>([], name => new Label(name)) { EmptyText = "No notes yet" });',
    ),
    steps: [waitFor('No notes yet')],
  },
  'run-scene-loading': { ...SCENE, services: PENDING_PAGE_VIEW, steps: [waitFor('Waiting for the scene')] },
  'run-scene-stopped': {
    ...REAL,
    script: CRASHING_GAME_SCRIPT,
    services: PENDING_PAGE_VIEW,
    steps: [waitFor('The game has stopped')],
  },
  'run-scene-no-graphics': {
    ...SCENE,
    services: createReportingPageView('noGraphics'),
    steps: [waitFor('Try again')],
  },
  'run-scene-invalid': {
    ...SCENE,
    services: createReportingPageView('invalidFrame'),
    steps: [waitFor('Try again')],
  },
  'run-scene-out-of-memory': {
    ...SCENE,
    services: TERMINATING_PAGE_VIEW,
    steps: [waitFor('The scene keeps closing')],
  },

  'permission-motion': { ...REAL, example: 'spirit-level', steps: [waitFor('Allow')] },
  'permission-health': { ...HEALTH, steps: [waitFor('Allow')] },
  'permission-sharing': { ...CONTROLS, steps: [press('Share'), waitFor('Allow')] },
  'permission-denied': { ...HEALTH, steps: [...denyPermission, waitFor('Open Settings')] },
  'permission-settings': {
    ...HEALTH,
    steps: [...denyPermission, press('Open Settings'), waitFor('System settings')],
  },
  'permission-disk-full': {
    ...HEALTH,
    fault: 'diskFull',
    steps: [...denyPermission, press('Open Settings'), waitFor('The permissions aren’t saved')],
  },
} satisfies DemoStates;
