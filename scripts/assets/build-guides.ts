import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { REPOSITORY_ROOT, writeGeneratedJson } from './generated-file';

/** Each `##` heading starts a chapter, whose first paragraph describes it in the list. */
async function readChapters(language: string) {
  const guide = await readFile(path.join(REPOSITORY_ROOT, `apps/mobile/guides/${language}.md`), 'utf8');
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
