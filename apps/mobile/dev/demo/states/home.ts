import { FAILING_SHARE_SHEET, PENDING_SHARE_SHEET } from '../failing-services';
import type { DemoStates } from '../state';
import { fill, press, scrollTo, swipeLeft, waitFor } from '../steps';

const openMenu = press(/^Actions for An inventory/);
const swipeRow = [swipeLeft(/^Shop, /), waitFor('Delete Shop')];
const openExample = [press('Language basics'), press('Only F#'), press(/^Unions/)];
const createProject = [press('New project'), press('Create')];
const createBackup = [scrollTo('Backup'), press(/Back up all/)];

/** The three tabs of Home, and their sheets. */
export const HOME_STATES = {
  home: { route: '/', steps: [waitFor('Shop')] },
  'home-empty': { route: '/', isEmpty: true, steps: [waitFor('No projects yet')] },
  'home-loading': { route: '/', fault: 'pendingList', steps: [waitFor('Loading projects')] },
  'home-failed': { route: '/', fault: 'failedList', steps: [waitFor('Try again')] },
  'home-damaged': { route: '/', fault: 'damagedProject', steps: [waitFor('Damaged data was set aside')] },
  'home-disk-full': {
    route: '/',
    fault: 'diskFull',
    steps: [openMenu, press(/Duplicate$/), waitFor('Dismiss')],
  },
  'home-busy': {
    route: '/',
    fault: 'pendingWrite',
    steps: [openMenu, press(/Duplicate$/), waitFor('Working')],
  },
  'home-example-disk-full': {
    route: '/',
    layout: 'wide',
    fault: 'diskFull',
    steps: [press(/^Calculator/), waitFor('Dismiss')],
  },
  'home-swiped': { route: '/', layout: 'narrow', steps: swipeRow },
  'home-sidebar-swiped': { route: '/', layout: 'wide', steps: swipeRow },
  'home-no-matches': { route: '/', steps: [fill('Search projects', 'tetris'), waitFor('No matches')] },
  'home-menu': { route: '/', steps: [openMenu, waitFor('Duplicate')] },
  'home-rename': {
    route: '/',
    hasKeyboard: true,
    steps: [openMenu, press(/Rename$/), waitFor('Rename project')],
  },
  'home-delete': { route: '/', steps: [openMenu, press(/Delete$/), waitFor('Cancel')] },

  'new-project': { route: '/', steps: [press('New project'), waitFor('Create')] },
  'new-project-error': {
    route: '/',
    hasKeyboard: true,
    steps: [press('New project'), fill('Name', 'Shop'), waitFor(/already/)],
  },
  'new-project-saving': { route: '/', fault: 'pendingWrite', steps: createProject },
  'new-project-disk-full': {
    route: '/',
    hasKeyboard: true,
    fault: 'diskFull',
    steps: [...createProject, waitFor(/out of storage/)],
  },

  examples: { route: '/examples', steps: [waitFor('Counter')] },
  'examples-games': { route: '/examples', steps: [press('Games'), waitFor(/^Games, /)] },
  'examples-disk-full': {
    route: '/examples',
    fault: 'diskFull',
    steps: [...openExample, waitFor('Try again')],
  },
  'examples-opening': { route: '/examples', fault: 'pendingWrite', steps: openExample },

  settings: { route: '/settings', steps: [waitFor('Appearance')] },
  'settings-large-font': { route: '/settings', settings: { fontSize: 28 }, steps: [waitFor('28')] },
  'settings-disk-full': {
    route: '/settings',
    fault: 'diskFull',
    steps: [press('Auto-run'), waitFor('Try again')],
  },
  'settings-auto-run-off': { route: '/settings', settings: { autoRun: false }, steps: [scrollTo('Running')] },
  'settings-backup-busy': { route: '/settings', services: PENDING_SHARE_SHEET, steps: createBackup },
  'settings-backup-failed': {
    route: '/settings',
    services: FAILING_SHARE_SHEET,
    steps: [...createBackup, waitFor('The backup failed')],
  },
  'settings-about': { route: '/settings', steps: [scrollTo('Licences')] },
  'settings-licences': { route: '/settings', steps: [press(/Licences/), waitFor('Close Licences')] },
  'settings-licence': {
    route: '/settings',
    steps: [press(/Licences/), press(/^\.NET runtime/), waitFor('Previous page')],
  },
  privacy: { route: '/privacy', steps: [waitFor('Back')] },
} satisfies DemoStates;
