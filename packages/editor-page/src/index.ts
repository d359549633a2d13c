import page from '../generated/page.json';

/** The whole page, with its script, styles and font. `npm run build:assets` generates it. */
export const EDITOR_PAGE_HTML: string = page.html;
