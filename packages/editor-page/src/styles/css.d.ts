// esbuild bundles the page's style sheets.
declare module '*.css';
