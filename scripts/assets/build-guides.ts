import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { writeGeneratedJson } from '../support/generated-file';
import { ROOT_DIRECTORY } from '../support/root-directory';

/** Each `##` heading starts a chapter, whose first paragraph describes it in the list. */
async function readChapters(language: string) {
  const guide = await readFile(path.join(ROOT_DIRECTORY, `apps/mobile/guides/${language}.md`), 'utf8');
  const [, ...chapters] = guide.split(/^## /m);
  return chapters.map((chapter) => {
    const [title = '', description = '', ...paragraphs] = chapter.trim().split(/\r?\n\r?\n/);
    return { title, description, markdown: paragraphs.join('\n\n') };
  });
}

await writeGeneratedJson('apps/mobile/src/features/docs/generated/guides.json', {
  csharp: await readChapters('csharp'),
  fsharp: await readChapters('fsharp'),
});
