import { BANK_SCRIPT } from '../programs';
import type { DemoStates } from '../state';
import { fill, press, scrollTo, typeCode, waitFor } from '../steps';

const route = '/editor/script';
const BANK = { route, engine: 'real', script: BANK_SCRIPT, isWatchOpen: true } as const;

const waitForValues = waitFor(/^Value: /);
const addEntries = (...expressions: string[]) => [
  waitForValues,
  ...expressions.flatMap((expression) => [fill('Watch expression', expression), press('Add expression')]),
];
const chooseMethod = [waitForValues, press('Call method'), press(/^account/), press(/^decimal Deposit/)];

export const WATCH_STATES = {
  watch: { route, steps: [press('Value: 5'), waitFor('int')] },
  'watch-empty': { ...BANK, steps: [waitFor('Watch rain')] },
  'watch-waiting': {
    route,
    engine: 'silent',
    isWatchOpen: true,
    steps: [
      waitFor('1000m'),
      fill('Watch expression', 'balance'),
      press('Add expression'),
      waitFor('Waiting for the program'),
    ],
  },
  'watch-tree': { ...BANK, steps: [...addEntries('account', 'acount'), waitFor(/does not exist/)] },
  'watch-previews': {
    ...BANK,
    steps: [...addEntries('rain', 'planets'), waitFor('Planet[]'), scrollTo('Actions for rain')],
  },
  'watch-long-names': {
    route,
    isWatchOpen: true,
    steps: [
      ...addEntries('WarehouseStockLevelRepository.Default.FindAll().OrderBy(Quantity).Count()'),
      waitFor('int'),
    ],
  },
  'watch-stale': { ...BANK, steps: [press('Watch account'), typeCode(13, '?'), waitFor('stale')] },
  'watch-line-values': {
    route,
    engine: 'real',
    steps: [press(/^Value: .*1276/), waitFor('Hide these values')],
  },
  'watch-menu': { route, steps: [press('Value: 5'), press(/^Actions for /), waitFor('Copy value')] },
  'watch-types': { ...BANK, steps: [waitForValues, press('New instance'), waitFor('Choose a type')] },
  'watch-new-instance': {
    ...BANK,
    steps: [waitForValues, press('New instance'), press(/^Accountclass/), waitFor('Create instance')],
  },
  'watch-arguments-error': { ...BANK, steps: [...chooseMethod, press('Call'), waitFor(/^Enter a value/)] },
  'watch-form-failed': {
    route,
    engine: 'refusing',
    isWatchOpen: true,
    steps: [waitFor('; expected'), press('Call method'), waitFor('Try again')],
  },
  'watch-view': {
    route,
    engine: 'real',
    example: 'to-do-list',
    steps: [waitFor('Restart the program'), waitFor('Add')],
  },
  'watch-typing': { route, hasKeyboard: true, steps: [press('Value: 5'), waitFor('int'), typeCode(4, '')] },
} satisfies DemoStates;
