import { fileURLToPath } from 'node:url';

/** The root of the repository. */
export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
