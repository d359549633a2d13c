import { writeGeneratedJson } from '../support/generated-file';
import { readMarkdownSections } from './markdown-sections';

/** Each `##` heading starts a chapter, whose first paragraph describes it in the list. */
async function readChapters(language: string) {
  const [, ...chapters] = await readMarkdownSections(`apps/mobile/guides/${language}.md`);
  return chapters.map(({ title, paragraphs: [description = '', ...paragraphs] }) => ({
    title,
    description,
    markdown: paragraphs.join('\n\n'),
  }));
}

await writeGeneratedJson('apps/mobile/src/features/docs/generated/guides.json', {
  csharp: await readChapters('csharp'),
  fsharp: await readChapters('fsharp'),
});
