import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../support/root-directory';

/** Splits a Markdown file at each `#` and `##` heading. `filePath` is relative to the repository. */
export async function readMarkdownSections(filePath: string) {
  const markdown = await readFile(path.join(ROOT_DIRECTORY, filePath), 'utf8');
  return markdown
    .replace(/^# /, '')
    .split(/^## /m)
    .map((section) => {
      const [title = '', ...paragraphs] = section.trim().split(/\r?\n\r?\n/);
      return { title, paragraphs };
    });
}
