import { readFile } from 'node:fs/promises';
import subsetFont from 'subset-font';

import { writeGeneratedFile } from '../support/generated-file';

const SOURCE_URL = import.meta
  .resolve('@expo-google-fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf');

// JetBrains Mono draws `=>` as one arrow, which hides what a learner must type. React Native's renderer ignores the
// `fontVariant` values that turn ligatures off, so the font keeps only the features that position accents.
const font = await subsetFont(await readFile(new URL(SOURCE_URL)), null, {
  keepAllGlyphs: true,
  keepFeatures: ['ccmp', 'mark', 'mkmk'],
});
await writeGeneratedFile('apps/mobile/src/theme/generated/code-font.ttf', font);
