import {
  BANK_SCRIPT,
  CONTROLS_SCRIPT,
  GENERIC_SCRIPT,
  LIVE_VALUES_SCRIPT,
  SPECIAL_VALUES_SCRIPT,
} from '../programs';
import type { DemoStates } from '../state';
import { fill, press, scrollTo, typeCode, waitFor } from '../steps';

const route = '/editor/script';
const REAL = { route, engine: 'real', isWatchOpen: true } as const;
const BANK = { ...REAL, script: BANK_SCRIPT };

/** As many as Watch holds. */
const MAX_EXPRESSIONS = Array.from({ length: 100 }, (_, index) => `years + ${index}`);

const waitForValues = waitFor(/^Value: /);
const addEntries = (...expressions: string[]) => [
  waitForValues,
  ...expressions.flatMap((expression) => [fill('Watch expression', expression), press('Add expression')]),
];
const chooseTarget = (name: RegExp) => [waitForValues, press('Call method'), press(name)];
const chooseGenericType = [waitForValues, press('New instance'), press(/^Box/)];
const chooseMethod = [...chooseTarget(/^account/), press(/^decimal Deposit/)];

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
  'watch-pictures': {
    ...REAL,
    script: CONTROLS_SCRIPT,
    watchExpressions: ['bitmap', 'Color.FromHsl(200, 0.7, 0.5)'],
    steps: [waitFor('Preview'), waitFor(/^Colour /), scrollTo('Actions for bitmap')],
  },
  'watch-special-values': {
    ...REAL,
    script: SPECIAL_VALUES_SCRIPT,
    watchExpressions: ['download', 'order'],
    steps: [waitFor('Waiting…'), press(/^Highest/), waitFor(/no elements/), scrollTo('Actions for download')],
  },
  'watch-live-values': {
    ...REAL,
    script: LIVE_VALUES_SCRIPT,
    watchExpressions: ['tick', 'wave'],
    steps: [waitFor(/, changed$/), waitFor(/^The first \d+ items$/), scrollTo('Actions for tick')],
  },
  'watch-game-object': {
    ...REAL,
    example: 'first-sprite',
    watchExpressions: ['scene.Camera'],
    steps: [press('CameraNode'), waitFor('Zoom = 1'), scrollTo('Actions for scene.Camera')],
  },
  'watch-suggestions': {
    ...BANK,
    hasKeyboard: true,
    steps: [waitForValues, fill('Watch expression', 'account.'), waitFor('Deposit')],
  },
  'watch-disk-full': {
    route,
    isWatchOpen: true,
    fault: 'diskFull',
    steps: [...addEntries('years'), scrollTo('The entries aren’t saved')],
  },
  'watch-limit': {
    route,
    isWatchOpen: true,
    watchExpressions: MAX_EXPRESSIONS,
    steps: [waitFor(/^Watch holds/)],
  },
  'watch-editing': {
    route,
    steps: [press('Value: 5'), press(/^Actions for /), press(/Edit$/), waitFor('Cancel editing')],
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
  'watch-methods': { ...BANK, steps: [...chooseTarget(/^account/), waitFor('Choose a method')] },
  'watch-methods-no-matches': {
    ...REAL,
    steps: [...chooseTarget(/^squares/), fill('Filter', 'zzzz'), waitFor('Nothing has this name.')],
  },
  'watch-form-loading': {
    route,
    engine: 'silent',
    isWatchOpen: true,
    steps: [waitFor('1000m'), press('Call method'), waitFor('Waiting for the program')],
  },
  'watch-form-empty': {
    ...REAL,
    script: 'Console.WriteLine("Ready");',
    steps: [waitFor('Ready'), press('Call method'), waitFor('Nothing to call yet')],
  },
  'watch-constructors': {
    ...REAL,
    script: GENERIC_SCRIPT,
    steps: [...chooseGenericType, waitFor('Choose a constructor')],
  },
  'watch-type-argument-error': {
    ...REAL,
    script: GENERIC_SCRIPT,
    steps: [...chooseGenericType, press(/T item/), press('Create instance'), waitFor('Enter a type.')],
  },
  'watch-call-result': {
    ...BANK,
    steps: [...chooseMethod, fill(/^amount/, '30m'), press('Call'), waitFor(/^Call .* again$/)],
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
  'watch-typing-view': {
    ...REAL,
    script: CONTROLS_SCRIPT,
    hasKeyboard: true,
    steps: [waitFor('Copies'), typeCode(7, '')],
  },
  'watch-typing-stale': {
    ...BANK,
    hasKeyboard: true,
    watchExpressions: ['account', 'rain'],
    steps: [waitFor('int[]'), typeCode(13, '?'), waitFor('stale')],
  },
} satisfies DemoStates;
