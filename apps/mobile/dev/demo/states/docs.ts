import type { DemoStates } from '../state';
import { fill, press, pressShortcut, scrollTo, tapToken, waitFor } from '../steps';

const route = '/editor/script';
const REAL = { route, engine: 'real' } as const;

const waitForValues = waitFor(/^Value: /);
const openDocs = [waitFor('var'), press('More'), press(/Docs and guide/)];
const searchDocs = (query: string) => [...openDocs, fill('Search the docs', query)];
const openSymbol = [...searchDocs('substring'), press(/^String\.Substring/)];

export const DOCS_STATES = {
  docs: { route, steps: [...openDocs, waitFor('C# guide')] },
  'docs-chapter': { route, steps: [...openDocs, press(/Decisions/), waitFor('Open as script')] },
  'docs-results': { ...REAL, steps: [...searchDocs('substring'), waitFor('String.Substring')] },
  'docs-no-results': { ...REAL, steps: [...searchDocs('zzzz'), waitFor('No results')] },
  'docs-searching': { route, engine: 'silent', steps: [...searchDocs('substring'), waitFor('Searching')] },
  'docs-failed': { route, steps: [...searchDocs('substring'), waitFor('Try again')] },
  'docs-symbol': {
    ...REAL,
    steps: [...openSymbol, waitFor('Exceptions')],
  },
  'docs-symbol-loading': {
    ...REAL,
    lostRequest: { type: 'getDocumentation' },
    steps: [...openSymbol, waitFor('Loading the documentation')],
  },
  'docs-symbol-failed': {
    ...REAL,
    lostRequest: { type: 'getDocumentation', error: 'The engine is not running.' },
    steps: [...openSymbol, waitFor('Try again')],
  },
  'docs-type': { ...REAL, steps: [...openSymbol, press(/^String/), scrollTo(/^Show more/)] },
  'docs-undocumented': {
    ...REAL,
    steps: [waitForValues, tapToken('years'), pressShortcut('i'), waitFor(/^There is no documentation/)],
  },
  'docs-half': {
    ...REAL,
    steps: [
      waitForValues,
      tapToken('Range'),
      press('More'),
      press('Go to definition'),
      waitFor('System.Linq'),
    ],
  },

  guide: { route: '/guide', steps: [waitFor('C# guide')] },
  'guide-chapter': { route: '/guide', steps: [press(/Loops/), waitFor('Open as script')] },
  'guide-disk-full': {
    route: '/guide',
    fault: 'diskFull',
    steps: [press(/Loops/), press('Open as script'), waitFor('Dismiss')],
  },
} satisfies DemoStates;
