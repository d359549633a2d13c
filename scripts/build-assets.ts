// Generates the files that the app bundles. Each `assets/build-*.ts` module builds one when it is imported.
// Arguments select modules by name: `npm run build:assets -- editor-page`.
import { glob } from 'tinyglobby';

const names = process.argv.length > 2 ? process.argv.slice(2) : ['*'];
const modulePaths = await glob(
  names.map((name) => `assets/build-${name}.ts`),
  { cwd: import.meta.dirname, ignore: ['**/*.test.ts'] },
);
await Promise.all(modulePaths.map((modulePath) => import(`./${modulePath}`)));
