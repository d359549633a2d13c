import { PENDING_PAGE_VIEW } from '../failing-services';
import { addFrameworks } from '../programs';
import type { DemoStates } from '../state';
import { fill, press, pressShortcut, tapToken, typeCode, waitFor } from '../steps';

const route = '/editor/script';
const SHOP = { route: '/editor/shop' };
const REAL = { route, engine: 'real' } as const;
const TYPING = { ...REAL, hasKeyboard: true };
const FAULTY_SCRIPT = 'var text = new StringBuilder();\nint\u00a0count = "three";\n';

const waitForValues = waitFor(/^Value: /);
const waitForCode = waitFor('var');
const chooseMenuItem = (name: RegExp) => [press('More'), press(name)];
// In a wide window, the Files button toggles the sidebar instead.
const openFiles = [waitForCode, pressShortcut('p')];
const startRename = [waitForValues, tapToken('Cart'), ...chooseMenuItem(/Rename symbol/)];
const lookUpSymbol = [waitForCode, ...chooseMenuItem(/Go to definition/)];
const openHistory = [waitForValues, typeCode(4, '// Edited'), ...chooseMenuItem(/File history/)];

export const EDITOR_STATES = {
  editor: { ...REAL, steps: [waitForValues] },
  'editor-fsharp': { ...REAL, route: '/editor/fsharp', steps: [waitForValues] },
  'editor-empty': { route, engine: 'starting', script: '', hasKeyboard: true, steps: [waitFor('Code')] },
  'editor-loading': { ...SHOP, fault: 'pendingProject', steps: [waitFor(/^Opening/)] },
  'editor-page-loading': { route, services: PENDING_PAGE_VIEW, steps: [waitFor('Opening the editor')] },
  'editor-failed': { ...SHOP, fault: 'newerProject', steps: [waitFor('Try again')] },
  'editor-missing': { route: '/editor/deleted', steps: [waitFor('Project not found')] },
  'editor-building': { route, engine: 'silent', steps: [waitForCode, waitFor('Building')] },
  'editor-errors': { ...REAL, script: FAULTY_SCRIPT, steps: [waitFor(/^Add using/)] },
  'editor-warnings': {
    ...REAL,
    script: 'void Greet()\n{\n    int unused;\n}\n',
    steps: [waitFor('Problems: 1 warning')],
  },
  'editor-crashed': {
    ...REAL,
    script: 'int Divide(int a, int b)\n{\n    return a / b;\n}\n\nDivide(1, 0);\n',
    steps: [waitFor(/DivideByZero/)],
  },
  'editor-paused': { route, engine: 'pausing', steps: [waitForCode, waitFor('Paused')] },
  'editor-paused-typing': {
    route,
    engine: 'pausing',
    hasKeyboard: true,
    steps: [typeCode(4, ''), waitFor('Paused')],
  },
  'editor-no-time-limit': {
    ...REAL,
    script: 'while (true) { }\n',
    steps: [press('Run without time limit'), waitFor('Running without a time limit')],
  },
  'editor-view-no-time-limit': {
    ...REAL,
    script: addFrameworks('App.Show(new Button("Spin", () => { while (true) { } }));'),
    isWatchOpen: true,
    steps: [press('Spin'), press('Run without time limit'), waitFor('Running without a time limit')],
  },
  'editor-stopped': {
    ...REAL,
    steps: [waitForValues, press('More'), press('Stop program'), waitFor('Stopped')],
  },
  'editor-unavailable': { route, engine: 'unavailable', steps: [waitForCode, waitFor('Try again')] },
  'editor-suspended': { route, isGuarded: true, steps: [waitForCode, waitFor('Not running yet')] },
  'editor-auto-run-off': {
    route,
    settings: { autoRun: false, wrapLines: false },
    steps: [waitForCode, waitFor('Not running')],
  },
  'editor-disk-full': { route, fault: 'diskFull', steps: [typeCode(4, '//'), waitFor('Try again')] },
  'editor-large-font': {
    route,
    engine: 'refusing',
    settings: { fontSize: 28 },
    steps: [waitFor('; expected')],
  },
  'editor-long-names': { route: '/editor/long-names', steps: [waitForValues] },
  'editor-image': { ...SHOP, steps: [...openFiles, press('Open logo.jpg'), waitFor('Close logo.jpg')] },
  'editor-no-preview': {
    ...SHOP,
    shopFiles: { 'Strings.resx': 'AAAA' },
    steps: [...openFiles, press('Open Strings.resx'), waitFor('No preview')],
  },
  'editor-no-files': {
    route: '/project/shop',
    steps: [
      press('Actions for Program.cs'),
      press(/Delete$/),
      press('Delete'),
      press('Actions for Models'),
      press(/Delete$/),
      press('Delete'),
      press('Open editor'),
      waitFor('No open files'),
    ],
  },

  'editor-completion': { ...TYPING, steps: [waitForValues, typeCode(4, 'Math.'), waitFor('Abs')] },
  'editor-signature': {
    ...TYPING,
    steps: [waitForValues, typeCode(4, 'Math.Round(rate, '), waitFor(/^Overload /)],
  },
  'editor-number-dial': {
    route,
    hasKeyboard: true,
    steps: [waitForValues, tapToken('0.05m'), waitFor('Increase number')],
  },
  'editor-find': {
    route,
    hasKeyboard: true,
    steps: [
      waitForValues,
      press('Find and replace'),
      fill('Find', 'balance'),
      press('Replace and options'),
      waitFor('Replace all'),
    ],
  },
  'editor-find-invalid': {
    route,
    hasKeyboard: true,
    steps: [
      waitForValues,
      press('Find and replace'),
      press('Replace and options'),
      press('Regular expression'),
      fill('Find', '(year'),
      waitFor('Invalid'),
    ],
  },

  'editor-menu': { route, steps: [waitForValues, press('More'), waitFor('Run again')] },
  'editor-values': { ...REAL, steps: [waitForValues, ...chooseMenuItem(/Values/), waitFor(/^Line 1: /)] },
  'editor-no-values': {
    route,
    engine: 'silent',
    steps: [waitForCode, ...chooseMenuItem(/Values/), waitFor('No values')],
  },
  'editor-problems': {
    ...REAL,
    script: FAULTY_SCRIPT,
    steps: [press(/^Problems: /), waitFor('Close Problems')],
  },
  'editor-no-problems': {
    route,
    steps: [waitForValues, ...chooseMenuItem(/Problems/), waitFor('No problems')],
  },
  'editor-files': { route: '/editor/long-names', steps: [...openFiles, waitFor('Close Files')] },
  'editor-files-errors': {
    ...SHOP,
    engine: 'refusing',
    steps: [waitFor('Error'), ...openFiles, waitFor('Close Files')],
  },
  'editor-new-file': {
    route,
    hasKeyboard: true,
    steps: [waitForValues, press('Files'), press('New file'), fill('Name', 'Tools/Helpers')],
  },
  'editor-search': {
    ...SHOP,
    steps: [
      waitForCode,
      ...chooseMenuItem(/Search project/),
      fill('Search text', 'total'),
      waitFor(/matches$/),
    ],
  },
  'editor-search-empty': {
    ...SHOP,
    hasKeyboard: true,
    steps: [...chooseMenuItem(/Search project/), waitFor('Search every file')],
  },
  'editor-search-no-matches': {
    ...SHOP,
    hasKeyboard: true,
    steps: [...chooseMenuItem(/Search project/), fill('Search text', 'tetris'), waitFor('No matches')],
  },
  'editor-go-to-line': {
    route,
    hasKeyboard: true,
    steps: [
      waitForValues,
      ...chooseMenuItem(/Go to line/),
      fill('Line number', '99'),
      press('Go'),
      waitFor(/^Enter a number/),
    ],
  },
  'editor-lookup-waiting': {
    route,
    engine: 'silent',
    steps: [...lookUpSymbol, waitFor(/^Waiting for the compiler/)],
  },
  'editor-lookup-failed': { route, steps: [...lookUpSymbol, waitFor('Try again')] },
  'editor-references': {
    ...REAL,
    ...SHOP,
    steps: [
      waitForValues,
      tapToken('Cart'),
      ...chooseMenuItem(/Find references/),
      waitFor('References to Cart'),
    ],
  },
  'editor-rename-error': {
    ...TYPING,
    ...SHOP,
    steps: [...startRename, fill('New name', '1st'), press('Rename'), waitFor(/1st/)],
  },
  'editor-renamed': {
    ...REAL,
    ...SHOP,
    steps: [...startRename, fill('New name', 'Basket'), press('Rename'), waitFor('Undo rename')],
  },
  'editor-history': { route, steps: [...openHistory, waitFor(/\d lines/)] },
  'editor-history-version': {
    route,
    steps: [...openHistory, press(/\d lines/), waitFor('Restore this version')],
  },

  'app-error': {
    route,
    services: {
      PageView() {
        throw new Error('The web view is missing.');
      },
    },
    steps: [waitFor('Something went wrong')],
  },
} satisfies DemoStates;
