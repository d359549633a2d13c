import type { DemoStates } from '../state';
import { fill, press, waitFor } from '../steps';

const route = '/project/shop';
const openMenu = press('Actions for Models/Cart.cs');

export const PROJECT_STATES = {
  project: { route, steps: [waitFor('Open editor')] },
  'project-loading': { route, fault: 'pendingProject', steps: [waitFor(/^Opening/)] },
  'project-failed': { route, fault: 'newerProject', steps: [waitFor('Try again')] },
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
  'project-file-menu': { route, steps: [openMenu, waitFor('Export file')] },
  'project-rename': { route, hasKeyboard: true, steps: [openMenu, press(/Rename$/), waitFor('Rename file')] },
  'project-move': { route, steps: [openMenu, press(/Move$/), waitFor(/^Close Move/)] },
  'project-delete': { route, steps: [press('Actions for Models'), press(/Delete$/), waitFor('Cancel')] },
  'project-history-empty': { route, steps: [openMenu, press(/History$/), waitFor('No earlier versions')] },
  'project-image': { route, steps: [press('logo.jpg'), waitFor('Close logo.jpg')] },
} satisfies DemoStates;
