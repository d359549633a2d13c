import { bundlePage } from './bundle-page';

await bundlePage('packages/scene-page/src/main.ts', 'packages/scene-page/generated/page.json');
