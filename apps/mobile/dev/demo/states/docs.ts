import type { DemoStates } from '../state';
import { fill, press, tapToken, waitFor } from '../steps';

const route = '/editor/script';
const REAL = { route, engine: 'real' } as const;

const waitForValues = waitFor(/^Value: /);
const openDocs = [waitForValues, press('More'), press(/Docs and guide/)];
const searchDocs = (query: string) => [...openDocs, fill('Search the docs', query)];

export const DOCS_STATES = {
  docs: { route, steps: [...openDocs, waitFor('C# guide')] },
  'docs-chapter': { route, steps: [...openDocs, press(/Decisions/), waitFor('Open as script')] },
  'docs-results': { ...REAL, steps: [...searchDocs('substring'), waitFor('String.Substring')] },
  'docs-no-results': { ...REAL, steps: [...searchDocs('zzzz'), waitFor('No results')] },
  'docs-failed': { route, steps: [...searchDocs('substring'), waitFor('Try again')] },
  'docs-symbol': {
    ...REAL,
    steps: [...searchDocs('substring'), press(/^String\.Substring/), waitFor('Exceptions')],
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
} satisfies DemoStates;
