import { useEffect } from 'react';

import type { PageViewProps } from '@/services/core-services';

import { addFrameworks, CONTROLS_SCRIPT, GUESSING_SCRIPT } from '../programs';
import type { DemoStates } from '../state';
import { press, waitFor } from '../steps';

const route = '/run/script';
const REAL = { route, engine: 'real' } as const;
const CONTROLS = { ...REAL, script: CONTROLS_SCRIPT };
const HEALTH = { ...REAL, example: 'step-counter' };

/** A page that reports, as the scene page does, that the device has no WebGL. */
function FailingPageView({ onMessage }: PageViewProps) {
  useEffect(() => onMessage('noGraphics'), [onMessage]);
  return null;
}

const denyPermission = [press('Don’t allow'), press(/^Show console/)];

/** The Run screen, and the permissions that a program asks for. */
export const RUN_STATES = {
  run: { route, steps: [waitFor('Run again')] },
  'run-empty': { ...REAL, script: 'var answer = 42;', steps: [waitFor('Run again')] },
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
  'run-scene-failed': {
    ...REAL,
    example: 'first-sprite',
    services: { PageView: FailingPageView },
    steps: [waitFor('Try again')],
  },

  'permission-motion': { ...REAL, example: 'spirit-level', steps: [waitFor('Allow')] },
  'permission-health': { ...HEALTH, steps: [waitFor('Allow')] },
  'permission-sharing': { ...CONTROLS, steps: [press('Share'), waitFor('Allow')] },
  'permission-denied': { ...HEALTH, steps: [...denyPermission, waitFor('Open Settings')] },
  'permission-settings': {
    ...HEALTH,
    steps: [...denyPermission, press('Open Settings'), waitFor('System settings')],
  },
} satisfies DemoStates;
