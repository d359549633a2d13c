import page from '../generated/page.json';

/** The whole page, with its script and styles. `npm run build:assets` generates it. */
export const SCENE_PAGE_HTML: string = page.html;
