import { require as requireTypeScript } from 'tsx/cjs/api';

/** Loads a module of the app. They are CommonJS, whose named exports Playwright's loader cannot import. */
export const requireAppModule = (path: string) =>
  requireTypeScript(`../../apps/mobile/${path}.ts`, import.meta.url);
