import type { Example } from './example';
import bundledExamples from './generated/examples.json';

export const EXAMPLES = bundledExamples as Example[];
