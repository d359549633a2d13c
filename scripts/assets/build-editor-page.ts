import { bundlePage } from './bundle-page';

await bundlePage('packages/editor-page/src/main.ts', 'packages/editor-page/generated/page.json');
