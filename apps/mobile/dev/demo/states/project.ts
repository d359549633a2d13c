import { MAX_PROJECT_FILE_COUNT } from '../../../src/features/projects/model/limits';

import { FAILING_SHARE_SHEET } from '../failing-services';
import type { DemoStates } from '../state';
import { fill, press, scrollTo, waitFor } from '../steps';

const route = '/project/shop';
const openMenu = press('Actions for Models/Cart.cs');
const openMove = [openMenu, press(/Move$/)];
const openHistory = [openMenu, press(/History$/)];
const createFiles = (count: number) =>
  Object.fromEntries(Array.from({ length: count }, (_, index) => [`Step${index + 1}.cs`, '']));

export const PROJECT_STATES = {
  project: { route, steps: [waitFor('Open editor')] },
  'project-loading': { route, fault: 'pendingProject', steps: [waitFor(/^Opening/)] },
  'project-failed': { route, fault: 'newerProject', steps: [waitFor('Try again')] },
  'project-script': { route: '/project/script', steps: [scrollTo(/^Each one is an #r line/)] },
  'project-many-files': { route, shopFiles: createFiles(24), steps: [scrollTo(/^Show \d+ more$/)] },
  'project-export-failed': {
    route,
    services: FAILING_SHARE_SHEET,
    steps: [press('Export'), waitFor('The export failed')],
  },
  'project-disk-full': { route, fault: 'diskFull', steps: [press('C# 7'), waitFor('Try again')] },
  'project-long-names': { route: '/project/long-names', steps: [waitFor('Open editor')] },
  'project-warnings': { route: '/project/long-names', steps: [press('Show all'), waitFor('Close Warnings')] },
  'project-compile-order': {
    route: '/project/parser',
    steps: [press(/Compile order/), waitFor('Close Compile order')],
  },
  'project-new-file-error': {
    route,
    hasKeyboard: true,
    steps: [press('Add file'), fill('Name', 'program'), waitFor(/exists/)],
  },
  'project-file-limit': {
    route,
    hasKeyboard: true,
    shopFiles: createFiles(MAX_PROJECT_FILE_COUNT - 3),
    steps: [press('Add file'), fill('Name', 'Extra'), waitFor(/^A project can hold/)],
  },
  'project-file-menu': { route, steps: [openMenu, waitFor('Export file')] },
  'project-rename': { route, hasKeyboard: true, steps: [openMenu, press(/Rename$/), waitFor('Rename file')] },
  'project-move': { route, steps: [...openMove, waitFor(/^Close Move/)] },
  'project-move-clash': {
    route,
    shopFiles: { 'Cart.cs': '' },
    steps: [...openMove, press(/Top level$/), waitFor('It can’t go there')],
  },
  'project-new-folder': {
    route,
    hasKeyboard: true,
    steps: [...openMove, press(/New folder$/), waitFor('Close New folder')],
  },
  'project-delete': { route, steps: [press('Actions for Models'), press(/Delete$/), waitFor('Cancel')] },
  'project-history-empty': { route, steps: [...openHistory, waitFor('No earlier versions')] },
  'project-history-loading': {
    route,
    fault: 'pendingHistory',
    steps: [...openHistory, waitFor('Loading history')],
  },
  'project-history-failed': { route, fault: 'failedHistory', steps: [...openHistory, waitFor('Try again')] },
  'project-image': { route, steps: [press('logo.jpg'), waitFor('Close logo.jpg')] },
} satisfies DemoStates;
