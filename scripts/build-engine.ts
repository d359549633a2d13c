// Usage: npm run build:engine [-- <part>...]
import { buildEngine } from './engine/build-engine';

try {
  await buildEngine(process.argv.slice(2));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
