import { writeGeneratedJson } from '../support/generated-file';
import { readExamples } from './read-examples';

await writeGeneratedJson('apps/mobile/src/features/examples/generated/examples.json', await readExamples());
