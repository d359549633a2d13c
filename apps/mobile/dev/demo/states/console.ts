import { REFUSING_CLIPBOARD } from '../failing-services';
import { GUESSING_SCRIPT } from '../programs';
import type { DemoStates } from '../state';
import { fill, press, typeCode, waitFor } from '../steps';

const route = '/editor/script';
const REAL = { route, engine: 'real' } as const;

const waitForValues = waitFor(/^Value: /);

/** The Editor's console. */
export const CONSOLE_STATES = {
  'console-input': {
    ...REAL,
    script: GUESSING_SCRIPT,
    steps: [
      fill('Console input', '12'),
      press('Send input'),
      waitFor('Clear input'),
      waitFor('Console input'),
    ],
  },
  'console-keys': {
    ...REAL,
    script: 'Console.WriteLine("Steer!");\nConsole.ReadKey();\n',
    steps: [waitFor('Console input')],
  },
  'console-expanded': { route, steps: [waitForValues, press('Expand console'), waitFor('Shrink console')] },
  'console-collapsed': {
    ...REAL,
    script: GUESSING_SCRIPT,
    steps: [waitFor('Console input'), press('Hide console'), waitFor('needs input')],
  },
  'console-collapsed-stale': {
    ...REAL,
    steps: [waitForValues, press('Hide console'), typeCode(4, '?'), waitFor('stale')],
  },
  'console-empty': {
    route,
    steps: [waitForValues, press('Clear console'), waitFor(/^What your program prints/)],
  },
  'console-copy-refused': {
    route,
    services: REFUSING_CLIPBOARD,
    steps: [waitForValues, press('Copy console'), waitFor('Not copied')],
  },
} satisfies DemoStates;
