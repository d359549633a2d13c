import { writeGeneratedJson } from '../support/generated-file';
import { readMarkdownSections } from './markdown-sections';

const [introduction, ...sections] = (await readMarkdownSections('docs/privacy.md')).map(
  ({ title, paragraphs }) => ({ title, markdown: paragraphs.join('\n\n') }),
);
await writeGeneratedJson('apps/mobile/src/features/privacy/generated/privacy-policy.json', {
  summary: introduction?.markdown.replace(/\s+/g, ' '),
  sections,
});
